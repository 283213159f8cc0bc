import { executeStatement, sql } from '../database/query.ts';
import type { Transaction } from '../database/transaction.ts';
import type { JobName, JobPayloads } from './jobTypes.ts';

/** The job exists if and only if `transaction` commits. */
export async function enqueueJob<Name extends JobName>(
  transaction: Transaction,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await executeStatement(
    transaction,
    sql`SELECT graphile_worker.add_job(${name}, ${JSON.stringify(payload)})`,
  );
}
