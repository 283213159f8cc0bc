import { expect, onTestFinished, test } from 'vitest';
import { assertMigrated } from '../../src/database/migrateDatabase.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

/** Returns a connection that sees the effect of `statement`, which is never committed. */
async function connectAfter(statement) {
  const client = await server.context.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`BEGIN; ${statement}`);

  return client;
}

test('a pending migration is refused by name', async () => {
  const client = await connectAfter(
    "DELETE FROM migrations WHERE name = '0023_fit_profiles'",
  );

  await expect(assertMigrated(client)).rejects.toThrow('0023_fit_profiles');
});

test("the next release's migration is accepted", async () => {
  const client = await connectAfter(
    "INSERT INTO migrations (name, run_on) VALUES ('9999_next_release', now())",
  );

  await expect(assertMigrated(client)).resolves.toBeUndefined();
});
