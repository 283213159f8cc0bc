import {
  type Database,
  queryRow,
  type Sql,
  sql,
} from '../../database/query.ts';
import { buildWindowScan, type Scan } from './scans.ts';

/** How many rows tell a common search from a rare one. */
export const SAMPLE_SIZE = 600;

/** Counts the rows of `scanQuery`, up to `maxCount`. */
export async function countScannedItems(
  database: Database,
  scanQuery: Sql,
  maxCount: number,
): Promise<number> {
  // MATERIALIZED hides the limit, for which the planner would scan the table.
  const { count } = await queryRow<{ count: number }>(
    database,
    sql`
      WITH matches AS MATERIALIZED (${scanQuery})
      SELECT count(*)::integer FROM (SELECT FROM matches LIMIT ${maxCount}) AS capped
    `,
  );

  return count;
}

/**
 * Returns how many items should hold `scan.rowLimit` matches, or Infinity. It samples the
 * newest items for any order, since a common term can be absent at one end of the price range.
 */
export async function estimateScanSize(
  database: Database,
  scan: Scan,
): Promise<number> {
  if (scan.termQuery === null) {
    return scan.rowLimit;
  }

  const sample = buildWindowScan({ ...scan, sort: 'newest' }, SAMPLE_SIZE);
  const matchCount = await countScannedItems(database, sample, scan.rowLimit);

  return (scan.rowLimit * SAMPLE_SIZE) / matchCount;
}
