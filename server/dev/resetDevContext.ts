import type { DevContext } from './devDependencies.ts';

const TRUNCATE_ALL_TABLES = `
  DO $$
  BEGIN
    EXECUTE (
      SELECT coalesce('TRUNCATE ' || string_agg(relid::regclass::text, ', ') || ' CASCADE', '')
      FROM pg_stat_user_tables
      WHERE schemaname <> 'dev'
        AND relname NOT IN ('migrations', '_private_tasks')
        AND pg_relation_size(relid) > 0
    );
  END
  $$
`;

/** Empties the tables of the application, the job queue and the fakes, and resets the fakes. */
export async function resetDevContext({
  clock,
  mailer,
  providers,
  pool,
}: DevContext): Promise<void> {
  clock.offsetMs = 0;
  mailer.outbox = [];
  providers.reset();
  await pool.query(TRUNCATE_ALL_TABLES);
}
