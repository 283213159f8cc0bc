import {
  empty,
  hideIdFromPlanner,
  type Sql,
  sql,
} from '../../database/query.ts';
import type { Category } from '../taxonomy/vocabulary.ts';
import { buildPriceCondition, IS_LISTED } from './conditions.ts';
import type { PriceRange } from './priceRange.ts';
import type { ItemOrder, Scan } from './scans.ts';

export interface ItemSelection extends PriceRange {
  termQuery: string | null;
  category?: Category[];
  sellerId?: string;
}

export interface Keyset {
  /** The price in a price order, and otherwise the relevance tier. */
  sortKey: number;
  id: string;
}

export interface ItemRange {
  sort: ItemOrder;
  after?: Keyset;
  rowLimit: number;
}

function buildPriceKeysetClause({ sort, after }: ItemRange): Sql {
  if (!after || sort === 'newest') {
    return empty;
  }

  return sort === 'price_asc'
    ? sql`AND (items.price_minor, items.id) > (${after.sortKey}, ${after.id})`
    : sql`AND (items.price_minor, items.id) < (${after.sortKey}, ${after.id})`;
}

/** In a price order, the cursor's price replaces the bound that the list starts from. */
function getRemainingPriceRange(
  { minPriceMinor, maxPriceMinor }: PriceRange,
  { sort, after }: ItemRange,
): PriceRange {
  return {
    minPriceMinor:
      after && sort === 'price_asc' ? after.sortKey : minPriceMinor,
    maxPriceMinor:
      after && sort === 'price_desc' ? after.sortKey : maxPriceMinor,
  };
}

export function createScan(selection: ItemSelection, range: ItemRange): Scan {
  const { termQuery, category, minPriceMinor, maxPriceMinor, sellerId } =
    selection;
  const { sort, after, rowLimit } = range;

  return {
    condition: sql`
      ${IS_LISTED}
      ${sellerId ? sql`AND items.seller_id = ${hideIdFromPlanner(sellerId)}` : empty}
      ${after && sort === 'newest' ? sql`AND items.id < ${after.id}` : empty}
    `,
    priceCondition: sql`
      ${buildPriceCondition(minPriceMinor, maxPriceMinor)} ${buildPriceKeysetClause(range)}
    `,
    priceRange: getRemainingPriceRange(selection, range),
    termQuery,
    category,
    sort,
    rowLimit,
  };
}
