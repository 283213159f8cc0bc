import { vi } from 'vitest';
import type { TestServer } from './testServer.ts';

/** Skips the queue's backoff, which follows the database's clock and not the injected one. */
export async function retryFailedJobs(server: TestServer) {
  const { pool } = server.context;

  // graphile-worker records a failure after `runJobs` resolves, and reschedules no locked job.
  await vi.waitUntil(
    async () => {
      const { rowCount } = await pool.query(
        'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
      );
      return rowCount === 0;
    },
    { timeout: 10_000 },
  );

  await pool.query(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs',
  );
  await server.runJobs();
}
