import { onTestFinished, vi } from 'vitest';
import type { TestServer } from './testServer.ts';

export function waitForBlockedQueries(server: TestServer, queryCount: number) {
  return vi.waitUntil(
    async () => {
      const { rowCount } = await server.context.pool.query(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      );
      return rowCount === queryCount;
    },
    { timeout: 20_000 },
  );
}

/**
 * Locks every row of `tableName` until each request, sent in order, waits for a
 * lock. Unlike `Promise.all` alone, this guarantees that their transactions overlap.
 */
export async function overlapRequests(
  server: TestServer,
  tableName: string,
  senders,
) {
  const client = await server.context.pool.connect();
  const responses = [];
  onTestFinished(() => client.release(true));
  await client.query(`BEGIN; SELECT FROM ${tableName} FOR UPDATE`);

  for (const sendRequest of senders) {
    responses.push(sendRequest());
    await waitForBlockedQueries(server, responses.length);
  }

  await client.query('COMMIT');
  return Promise.all(responses);
}
