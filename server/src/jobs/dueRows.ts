import { addSeconds } from 'date-fns';
import type { Context } from '../context.ts';
import { queryRows, type Sql, sql } from '../database/query.ts';
import { ApiError } from '../http/errors.ts';

/** How long a row is left to the process that took it, before another tries again. */
const LEASE_SECONDS = 10;
const BATCH_SIZE = 5;

/** A table with a `next_attempt_at` column. */
interface DueRowSource {
  table: Sql;
  idColumn: Sql;
  condition?: Sql;
}

export function getLeaseExpiry(now: Date): Date {
  return addSeconds(now, LEASE_SECONDS);
}

function leaseDueRows(
  context: Context,
  { table, idColumn, condition = sql`true` }: DueRowSource,
  dueAt: Date,
): Promise<{ id: string }[]> {
  return queryRows(
    context.pool,
    sql`
      WITH due AS (
        SELECT ${idColumn} AS due_id
        FROM ${table}
        WHERE next_attempt_at <= ${dueAt} AND ${condition}
        ORDER BY next_attempt_at
        LIMIT ${BATCH_SIZE}
        FOR NO KEY UPDATE SKIP LOCKED
      )
      UPDATE ${table}
      SET next_attempt_at = ${getLeaseExpiry(context.clock.now())}
      FROM due
      WHERE ${idColumn} = due_id
      RETURNING due_id AS id
    `,
  );
}

/**
 * Calls `processRow` for every due row. A row stays due, one lease later, unless
 * `processRow` changes its `next_attempt_at`: a failure or a crash therefore
 * retries it, and holds up no other row. `processRow` must be idempotent.
 */
export async function processDueRows(
  context: Context,
  source: DueRowSource,
  processRow: (context: Context, id: string) => Promise<unknown>,
): Promise<void> {
  const dueAt = context.clock.now();
  let rows;

  do {
    rows = await leaseDueRows(context, source, dueAt);

    await Promise.all(
      rows.map(({ id }) =>
        processRow(context, id).catch((error: unknown) => {
          // An ApiError here is a provider outage, and not a defect.
          const level = error instanceof ApiError ? 'warn' : 'error';
          context.logger[level](error, `${processRow.name} failed for ${id}`);
        }),
      ),
    );
  } while (rows.length === BATCH_SIZE);
}
