import {
  type Database,
  empty,
  queryRow,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';
import { ITEM_COLUMNS, type ItemRow } from '../items/queries.ts';
import type { Category } from '../taxonomy/vocabulary.ts';
import {
  buildPriceCondition,
  buildTermCondition,
  IS_LISTED,
} from './conditions.ts';
import {
  buildPriceBandScan,
  buildTermIndexScan,
  buildWindowScan,
  type ItemOrder,
  ORDERS,
  type Scan,
} from './scans.ts';

/** How many rows tell a common search from a rare one. */
const SAMPLE_SIZE = 600;
/** The most rows that a common search reads for a page before it uses the term index. */
export const SCAN_WINDOW_SIZE = 8000;
const COUNT_WINDOW_SIZE = 16_000;

interface ItemSelection {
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

interface ItemRange {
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

function buildColumnCondition(selection: ItemSelection): Sql {
  const { minPriceMinor, maxPriceMinor, sellerId } = selection;

  return sql`
    ${IS_LISTED} AND ${buildPriceCondition(minPriceMinor, maxPriceMinor)}
    ${sellerId ? sql`AND items.seller_id = ${sellerId}` : empty}
  `;
}

function selectScannedItems(
  database: Database,
  { sort, rowLimit }: Scan,
  scanQuery: Sql,
): Promise<ItemRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${ITEM_COLUMNS}
      FROM items
      WHERE id = ANY(ARRAY(
        SELECT id FROM (${scanQuery}) AS items ORDER BY ${ORDERS[sort]} LIMIT ${rowLimit}
      ))
      ORDER BY ${ORDERS[sort]}
    `,
  );
}

async function countScannedItems(
  database: Database,
  { rowLimit }: Scan,
  scanQuery: Sql,
): Promise<number> {
  // MATERIALIZED hides the limit, for which the planner would scan the table.
  const { count } = await queryRow<{ count: number }>(
    database,
    sql`
      WITH matches AS MATERIALIZED (${scanQuery})
      SELECT count(*)::integer FROM (SELECT FROM matches LIMIT ${rowLimit}) AS capped
    `,
  );

  return count;
}

/** Whether `windowSize` rows should hold a full page, at the sample's density of matches. */
function isCommon(
  scan: Scan,
  sampleCount: number,
  windowSize: number,
): boolean {
  return sampleCount / SAMPLE_SIZE >= scan.rowLimit / windowSize;
}

/** Samples the newest items, since a common term can be absent at one end of the price range. */
async function hasManyMatches(
  database: Database,
  scan: Scan,
): Promise<boolean> {
  const sample = buildWindowScan({ ...scan, sort: 'newest' }, SAMPLE_SIZE);
  const sampleCount = await countScannedItems(database, scan, sample);

  return isCommon(scan, sampleCount, SCAN_WINDOW_SIZE);
}

/** A bounded scan in sort order fills a page of a common search, and the term index any other. */
export async function selectMatchingItems(
  database: Database,
  selection: ItemSelection,
  range: ItemRange,
): Promise<ItemRow[]> {
  const { termQuery, category } = selection;
  const { sort, rowLimit } = range;
  const condition = sql`${buildColumnCondition(selection)} ${buildKeysetClause(range)}`;
  const scan = { condition, termQuery, category, sort, rowLimit };
  let rows = await selectScannedItems(
    database,
    scan,
    buildWindowScan(scan, SAMPLE_SIZE),
  );

  if (rows.length === rowLimit || termQuery === null) {
    return rows;
  }

  if (isCommon(scan, rows.length, SCAN_WINDOW_SIZE)) {
    rows = await selectScannedItems(
      database,
      scan,
      buildWindowScan(scan, SCAN_WINDOW_SIZE),
    );
  }

  if (rows.length === rowLimit) {
    return rows;
  }

  const isReadByBand =
    sort !== 'newest' && (await hasManyMatches(database, scan));
  const indexScan = isReadByBand
    ? buildPriceBandScan(scan, selection)
    : buildTermIndexScan(scan);

  return selectScannedItems(database, scan, indexScan);
}

/** Stops counting at `maxCount`, which is at most SAMPLE_SIZE. */
export async function countMatchingItems(
  database: Database,
  selection: ItemSelection,
  maxCount: number,
): Promise<number> {
  const { termQuery, category } = selection;
  const condition = buildColumnCondition(selection);
  const scan: Scan = {
    condition,
    termQuery,
    category,
    sort: 'newest',
    rowLimit: maxCount,
  };
  let count = await countScannedItems(
    database,
    scan,
    buildWindowScan(scan, SAMPLE_SIZE),
  );

  if (count === maxCount || termQuery === null) {
    return count;
  }

  if (isCommon(scan, count, COUNT_WINDOW_SIZE)) {
    count = await countScannedItems(
      database,
      scan,
      buildWindowScan(scan, COUNT_WINDOW_SIZE),
    );
  }

  return count === maxCount
    ? count
    : countScannedItems(database, scan, buildTermIndexScan(scan));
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
