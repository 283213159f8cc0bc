import {
  type Database,
  empty,
  queryRow,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';
import { ITEM_COLUMNS, type ItemRow } from '../items/queries.ts';
import {
  buildPriceCondition,
  buildTermCondition,
  IS_LISTED,
} from './conditions.ts';
import type { SearchSort } from './schemas.ts';

/** How many rows a search reads in sort order before it uses the term index. */
export const SCAN_WINDOW_SIZE = 4000;

type ItemOrder = Exclude<SearchSort, 'relevance'>;

interface ItemSelection {
  termQuery: string | null;
  minPriceMinor?: number;
  maxPriceMinor?: number;
  sellerId?: string;
}

export interface Keyset {
  /** The price in a price order, and otherwise the relevance tier. */
  sortKey: number;
  id: string;
}

interface ItemRange {
  sort: ItemOrder;
  after?: Keyset;
  rowLimit: number;
}

const ORDERS: Record<ItemOrder, Sql> = {
  newest: sql`items.id DESC`,
  price_asc: sql`items.price_minor, items.id`,
  price_desc: sql`items.price_minor DESC, items.id DESC`,
};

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

/** The conditions that B-tree indexes serve. */
function buildColumnCondition(selection: ItemSelection): Sql {
  const { minPriceMinor, maxPriceMinor, sellerId } = selection;

  return sql`
    ${IS_LISTED} AND ${buildPriceCondition(minPriceMinor, maxPriceMinor)}
    ${sellerId ? sql`AND items.seller_id = ${sellerId}` : empty}
  `;
}

function selectItemsInOrder(
  database: Database,
  candidates: Sql,
  condition: Sql,
  { sort, rowLimit }: ItemRange,
): Promise<ItemRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${ITEM_COLUMNS}
      FROM items
      WHERE id = ANY(ARRAY(
        SELECT id FROM (${candidates}) AS items
        WHERE ${condition}
        ORDER BY ${ORDERS[sort]}
        LIMIT ${rowLimit}
      ))
      ORDER BY ${ORDERS[sort]}
    `,
  );
}

/**
 * The planner misjudges correlated terms, and may then walk a whole index in sort
 * order. So the plan is fixed: a bounded scan in sort order fills a page of common
 * terms, and the term index finds rare ones, whose matches are few enough to sort.
 */
export async function selectMatchingItems(
  database: Database,
  selection: ItemSelection,
  range: ItemRange,
): Promise<ItemRow[]> {
  const termCondition = buildTermCondition(selection.termQuery);
  const candidates = sql`
    SELECT id, price_minor, search_terms
    FROM items
    WHERE ${buildColumnCondition(selection)} ${buildKeysetClause(range)}
  `;

  const rows = await selectItemsInOrder(
    database,
    sql`${candidates} ORDER BY ${ORDERS[range.sort]} LIMIT ${SCAN_WINDOW_SIZE}`,
    termCondition,
    range,
  );

  if (rows.length === range.rowLimit || selection.termQuery === null) {
    return rows;
  }

  // OFFSET 0 hides the outer order and limit from the subquery's plan.
  return selectItemsInOrder(
    database,
    sql`${candidates} AND ${termCondition} OFFSET 0`,
    sql`true`,
    range,
  );
}

/** Stops counting at `maxCount`. */
export async function countMatchingItems(
  database: Database,
  selection: ItemSelection,
  maxCount: number,
): Promise<number> {
  // MATERIALIZED hides the limit, for which the planner would scan the table.
  const { count } = await queryRow<{ count: number }>(
    database,
    sql`
      WITH matches AS MATERIALIZED (
        SELECT FROM items
        WHERE ${buildColumnCondition(selection)} AND ${buildTermCondition(selection.termQuery)}
      )
      SELECT count(*)::integer FROM (SELECT FROM matches LIMIT ${maxCount}) AS capped
    `,
  );

  return count;
}
