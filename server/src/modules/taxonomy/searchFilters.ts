import type { Category, Condition } from './vocabulary.ts';

/** A valid query for `GET /items`. An item must match one value of each array. */
export interface SearchFilters {
  /** Keywords that must all match. */
  query?: string;
  category?: Category[];
  /** Display labels or brand keys. */
  brand?: string[];
  /** Display labels or size keys. */
  size?: string[];
  condition?: Condition[];
  itemType?: string[];
  colour?: string[];
  material?: string[];
  style?: string[];
  department?: string[];
  excludedBrand?: string[];
  excludedItemType?: string[];
  excludedColour?: string[];
  excludedMaterial?: string[];
  minPriceMinor?: number;
  maxPriceMinor?: number;
  /** Unlike `size`, each of these leaves the other categories unfiltered. */
  clothingSize?: string[];
  shoeSize?: string[];
  /** A reference top's and reference trousers' measurements. An item must be close to either. */
  pitToPitMm?: number;
  waistMm?: number;
  insideLegMm?: number;
}
