import type { Context } from '../context.ts';
import { executeStatement, sql } from '../database/query.ts';

/** Several times the SMTP and statement timeouts, which bound a running job. */
const ABANDONED_LOCK_MINUTES = 5;

/**
 * Frees the jobs of a killed process, which graphile-worker would keep locked for
 * four hours. `locked_at` follows the database's clock, not the injected one.
 */
export async function unlockAbandonedJobs(context: Context): Promise<void> {
  await executeStatement(
    context.pool,
    sql`
      SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
      FROM graphile_worker.jobs
      WHERE locked_at < now() - make_interval(mins => ${ABANDONED_LOCK_MINUTES})
      HAVING count(*) > 0
    `,
  );
}
