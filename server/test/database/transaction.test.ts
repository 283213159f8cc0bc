import { expect, test } from 'vitest';
import { withTransaction } from '../../src/database/transaction.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function loseConnection() {
  return withTransaction(server.context.pool, transaction =>
    transaction.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );
}

test('a failed rollback does not hide the original error', async () => {
  await expect(loseConnection()).rejects.toMatchObject({ code: '57P01' });
});

test('a lost connection does not return to the pool', async () => {
  const { pool } = server.context;
  await pool.query('SELECT 1');
  const connectionCount = pool.totalCount;

  await expect(loseConnection()).rejects.toThrow();

  expect(pool.totalCount).toBe(connectionCount - 1);
});
