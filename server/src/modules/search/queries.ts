import {
  type Database,
  empty,
  queryRow,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';
import { MAX_PRICE_MINOR, MIN_PRICE_MINOR } from '../items/pricing.ts';
import { ITEM_COLUMNS, type ItemRow } from '../items/queries.ts';
import {
  createPriceBandTerm,
  getPriceBand,
  quoteTerm,
} from '../items/searchTerms.ts';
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

function selectItemsById(
  database: Database,
  idQuery: Sql,
  sort: ItemOrder,
): Promise<ItemRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${ITEM_COLUMNS}
      FROM items
      WHERE id = ANY(ARRAY(${idQuery}))
      ORDER BY ${ORDERS[sort]}
    `,
  );
}

function buildWindowScan(
  condition: Sql,
  termQuery: string | null,
  { sort, rowLimit }: ItemRange,
): Sql {
  return sql`
    SELECT id
    FROM (
      SELECT id, price_minor, search_terms FROM items
      WHERE ${condition}
      ORDER BY ${ORDERS[sort]}
      LIMIT ${SCAN_WINDOW_SIZE}
    ) AS items
    WHERE ${buildTermCondition(termQuery)}
    ORDER BY ${ORDERS[sort]}
    LIMIT ${rowLimit}
  `;
}

/** Sorts the matches of each of `termQueries` in turn, until the page is full. */
function buildTermIndexScan(
  condition: Sql,
  termQueries: string[],
  { sort, rowLimit }: ItemRange,
): Sql {
  // OFFSET 0 hides the outer order and limit from the subquery's plan.
  return sql`
    SELECT items.id
    FROM unnest(${termQueries}::tsquery[]) WITH ORDINALITY AS queries (term_query, ordinal),
      LATERAL (
        SELECT id, price_minor FROM items
        WHERE ${condition} AND search_terms @@ term_query
        OFFSET 0
      ) AS items
    ORDER BY ordinal, ${ORDERS[sort]}
    LIMIT ${rowLimit}
  `;
}

/**
 * A common term can be absent at one end of the price range, as coats are at £1.
 * Reading it band by band avoids sorting all of its matches.
 */
function splitByPriceBand(
  termQuery: string,
  { minPriceMinor = 0, maxPriceMinor = Infinity }: ItemSelection,
  sort: ItemOrder,
): string[] {
  const firstBand = getPriceBand(Math.max(minPriceMinor, MIN_PRICE_MINOR));
  const lastBand = getPriceBand(Math.min(maxPriceMinor, MAX_PRICE_MINOR));
  const termQueries = Array.from(
    { length: lastBand - firstBand + 1 },
    (_, index) =>
      `${termQuery} & ${quoteTerm(createPriceBandTerm(firstBand + index))}`,
  );

  return sort === 'price_desc' ? termQueries.toReversed() : termQueries;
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
  const { termQuery } = selection;
  const { sort, rowLimit } = range;
  const condition = sql`${buildColumnCondition(selection)} ${buildKeysetClause(range)}`;
  const windowScan = buildWindowScan(condition, termQuery, range);
  const rows = await selectItemsById(database, windowScan, sort);

  if (rows.length === rowLimit || termQuery === null) {
    return rows;
  }

  const termQueries =
    sort === 'newest'
      ? [termQuery]
      : splitByPriceBand(termQuery, selection, sort);

  return selectItemsById(
    database,
    buildTermIndexScan(condition, termQueries, range),
    sort,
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

/** Includes reserved and sold items, which a show still lists. */
export async function selectMatchingIds(
  database: Database,
  itemIds: string[],
  termQuery: string | null,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    sql`
      SELECT id FROM items
      WHERE id = ANY(${itemIds}) AND status <> 'removed' AND ${buildTermCondition(termQuery)}
      ORDER BY id
    `,
  );

  return rows.map(row => row.id);
}
