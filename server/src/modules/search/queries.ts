import {
  type Database,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';
import { querySharedRows } from '../../database/sharedQuery.ts';
import { ITEM_COLUMNS, type ItemRow } from '../items/queries.ts';
import { buildTermCondition } from './conditions.ts';
import { isRarePriceRange } from './priceRange.ts';
import { countScannedItems, estimateScanSize } from './sampling.ts';
import {
  buildPriceBandScan,
  buildTermIndexScan,
  buildWindowScan,
  ORDERS,
  type Scan,
} from './scans.ts';
import { createScan, type ItemRange, type ItemSelection } from './selection.ts';

/** The most rows that a common search reads for a page before it uses the term index. */
export const SCAN_WINDOW_SIZE = 8000;
/** Rows in price order lie on separate pages, and a price band is cheap to read. */
const PRICE_WINDOW_SIZE = 1000;
const COUNT_WINDOW_SIZE = 16_000;

export function selectScannedItems(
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

/** The newest feed's pages are the same for every user. */
function selectPage(database: Database, scan: Scan): Promise<ItemRow[]> {
  return querySharedRows(
    database,
    sql`
      SELECT ${ITEM_COLUMNS}
      FROM items
      WHERE ${scan.condition} AND ${scan.priceCondition}
      ORDER BY ${ORDERS[scan.sort]}
      LIMIT ${scan.rowLimit}
    `,
  );
}

/** A bounded scan in sort order fills a page of a common search, and the term index any other. */
export async function selectMatchingItems(
  database: Database,
  selection: ItemSelection,
  range: ItemRange,
): Promise<ItemRow[]> {
  const scan = createScan(selection, range);

  if (scan.termQuery === null) {
    return selectPage(database, scan);
  }

  const scanSize = await estimateScanSize(database, scan);
  const isPriceOrder = scan.sort !== 'newest';
  const windowSize = isPriceOrder ? PRICE_WINDOW_SIZE : SCAN_WINDOW_SIZE;
  // For a rare price range the sample holds every price, so it overstates the scan.
  const maxScanSize = isRarePriceRange(scan.priceRange)
    ? SCAN_WINDOW_SIZE
    : windowSize;

  if (scanSize <= maxScanSize) {
    const rows = await selectScannedItems(
      database,
      scan,
      buildWindowScan(scan, windowSize),
    );

    if (rows.length === scan.rowLimit) {
      return rows;
    }
  }

  const indexScan =
    isPriceOrder && scanSize <= SCAN_WINDOW_SIZE
      ? buildPriceBandScan(scan)
      : buildTermIndexScan(scan);

  return selectScannedItems(database, scan, indexScan);
}

/** Stops counting at `maxCount`, which is at most COUNT_WINDOW_SIZE. */
export async function countMatchingItems(
  database: Database,
  selection: ItemSelection,
  maxCount: number,
): Promise<number> {
  const scan = createScan(selection, { sort: 'newest', rowLimit: maxCount });

  if ((await estimateScanSize(database, scan)) <= COUNT_WINDOW_SIZE) {
    const windowScan = buildWindowScan(scan, COUNT_WINDOW_SIZE);
    const count = await countScannedItems(database, windowScan, maxCount);

    if (count === maxCount || scan.termQuery === null) {
      return count;
    }
  }

  return countScannedItems(database, buildTermIndexScan(scan), maxCount);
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
