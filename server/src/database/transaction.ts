import type { Pool, PoolClient } from 'pg';
import type { Database } from './query.ts';

export interface Transaction extends Database {
  /** Defers `callback` until the commit. A rollback discards it. */
  afterCommit(callback: () => Promise<void>): void;
}

/** Never rejects, so the caller's own error is the one that propagates. */
async function rollBackAndRelease(client: PoolClient): Promise<void> {
  await client.query('ROLLBACK').then(
    () => client.release(),
    // Releasing with an error closes the connection, which also aborts the transaction.
    (error: Error) => client.release(error),
  );
}

/** `operation` must not use the pool: waiting for a second connection can deadlock. */
export async function withTransaction<Result>(
  pool: Pool,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const commitCallbacks: (() => Promise<void>)[] = [];
  let result: Result;

  try {
    await client.query('BEGIN');
    result = await operation({
      query: client.query.bind(client),
      afterCommit: callback => commitCallbacks.push(callback),
    });
    await client.query('COMMIT');
  } catch (error) {
    await rollBackAndRelease(client);
    throw error;
  }

  client.release();

  for (const callback of commitCallbacks) {
    await callback();
  }

  return result;
}
