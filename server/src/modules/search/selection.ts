import {
  empty,
  hideIdFromPlanner,
  type Sql,
  sql,
} from '../../database/query.ts';
import type { Category } from '../taxonomy/vocabulary.ts';
import { buildPriceCondition, IS_LISTED } from './conditions.ts';
import type { ItemOrder, Scan } from './scans.ts';

export interface ItemSelection {
  termQuery: string | null;
  category?: Category[];
  minPriceMinor?: number;
  maxPriceMinor?: number;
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

function buildKeysetClause({ sort, after }: ItemRange): Sql {
  if (!after) {
    return empty;
  }

  switch (sort) {
    case 'price_asc':
      return sql`AND (items.price_minor, items.id) > (${after.sortKey}, ${after.id})`;
    case 'price_desc':
      return sql`AND (items.price_minor, items.id) < (${after.sortKey}, ${after.id})`;
    default:
      return sql`AND items.id < ${after.id}`;
  }
}

export function createScan(selection: ItemSelection, range: ItemRange): Scan {
  const { termQuery, category, minPriceMinor, maxPriceMinor, sellerId } =
    selection;
  const condition = sql`
    ${IS_LISTED} AND ${buildPriceCondition(minPriceMinor, maxPriceMinor)}
    ${sellerId ? sql`AND items.seller_id = ${hideIdFromPlanner(sellerId)}` : empty}
    ${buildKeysetClause(range)}
  `;

  return {
    condition,
    termQuery,
    category,
    sort: range.sort,
    rowLimit: range.rowLimit,
  };
}
