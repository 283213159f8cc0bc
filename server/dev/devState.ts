import type { Pool } from 'pg';
import { executeStatement, queryRow, sql } from '../src/database/query.ts';

/** What the dev server remembers across restarts. */
export interface DevState {
  clockOffsetMs: number;
  seedStatus: 'none' | 'started' | 'finished';
}

export async function loadDevState(pool: Pool): Promise<DevState> {
  await pool.query(`
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.state AS
      SELECT 0::float8 AS clock_offset_ms, 'none' AS seed_status;
  `);

  return queryRow(
    pool,
    sql`SELECT clock_offset_ms, seed_status FROM dev.state`,
  );
}

export async function updateDevState(
  pool: Pool,
  changes: Partial<DevState>,
): Promise<void> {
  await executeStatement(
    pool,
    sql`
      UPDATE dev.state
      SET clock_offset_ms = coalesce(${changes.clockOffsetMs}, clock_offset_ms),
        seed_status = coalesce(${changes.seedStatus}, seed_status)
    `,
  );
}
