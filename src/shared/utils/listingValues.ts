import type {
  Category,
  Condition,
  Item,
  Measurements,
  ParcelSize,
} from '../api/generatedApi';
import { formatPriceInput } from './price';

/** A new photo has a `fileName` in `PhotoStorage`, and an uploaded one has a `url`. */
export interface ListingPhoto {
  id: string;
  fileName?: string;
  url?: string;
}

export interface ListingAttributes {
  category: Category | null;
  itemType: string | null;
  brand: string | null;
  size: string | null;
  condition: Condition | null;
  colour: string | null;
  material: string | null;
  styles: string[];
  department: string | null;
  parcelSize: ParcelSize | null;
}

export type AttributeName = keyof ListingAttributes;

/** The Sell form's values, as drafts store them. */
export interface ListingValues extends ListingAttributes {
  photos: ListingPhoto[];
  title: string;
  priceText: string;
  description: string;
  measurements: Measurements | null;
  /** What the seller picked, which a suggestion never overwrites. */
  chosenAttributes: AttributeName[];
  /** A request to publish has been sent, so the item may exist already. */
  wasSent: boolean;
}

export const EMPTY_LISTING_VALUES: ListingValues = {
  photos: [],
  title: '',
  priceText: '',
  description: '',
  measurements: null,
  category: null,
  itemType: null,
  brand: null,
  size: null,
  condition: null,
  colour: null,
  material: null,
  styles: [],
  department: null,
  parcelSize: null,
  chosenAttributes: [],
  wasSent: false,
};

export function pickAttributes(source: ListingAttributes): ListingAttributes {
  const { category, itemType, brand, size, condition } = source;
  const { colour, material, styles, department, parcelSize } = source;

  return {
    category,
    itemType,
    brand,
    size,
    condition,
    colour,
    material,
    styles,
    department,
    parcelSize,
  };
}

export function toListingValues(item: Item): ListingValues {
  const attributes = pickAttributes(item);
  const attributeNames = Object.keys(attributes) as AttributeName[];

  return {
    ...attributes,
    photos: item.photos.map(photo => ({ id: photo.id, url: photo.detailUrl })),
    title: item.title,
    priceText: formatPriceInput(item.priceMinor),
    description: item.description,
    measurements: item.measurements,
    chosenAttributes: attributeNames.filter(name => attributes[name] !== null),
    wasSent: false,
  };
}

export function hasListingContent({
  photos,
  title,
  priceText,
  description,
  chosenAttributes,
}: ListingValues): boolean {
  return [photos, title, priceText, description, chosenAttributes].some(
    value => value.length > 0,
  );
}
