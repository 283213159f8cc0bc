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
 * Whether `windowSize` rows should hold `scan.rowLimit` matches. It samples the newest
 * items in any order, since a common term can be absent at one end of the price range.
 */
export async function isCommonSearch(
  database: Database,
  scan: Scan,
  windowSize: number,
): Promise<boolean> {
  if (scan.termQuery === null) {
    return true;
  }

  const minCount = Math.ceil((scan.rowLimit * SAMPLE_SIZE) / windowSize);
  const sample = buildWindowScan({ ...scan, sort: 'newest' }, SAMPLE_SIZE);

  return (await countScannedItems(database, sample, minCount)) === minCount;
}
