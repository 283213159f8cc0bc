import {
  createApiClient,
  type Member,
  unwrapResponse,
} from '../../dev/apiClient.ts';
import type { TestServer } from './testServer.ts';

export async function listEmails(server: TestServer, address: string) {
  await server.runJobs();
  return server.context.mailer.outbox.filter(email => email.to === address);
}

export async function getLatestCode(server: TestServer, address: string) {
  const emails = await listEmails(server, address);
  return emails.flatMap(email => /^\d{6}/.exec(email.subject) ?? []).at(-1);
}

export function postSignIn(server: TestServer, user: Member, fields = {}) {
  const { username, password } = user;
  return server.guest.post('/auth/login', { username, password, ...fields });
}

/** Returns `user` with a session of its own. */
export async function signInAgain(
  server: TestServer,
  user: Member,
  deviceName?,
) {
  const { token } = await unwrapResponse(
    postSignIn(server, user, { deviceName }),
  );
  return { ...user, ...createApiClient(server.app, token), token };
}

/** Finishes the provider's page with `outcome`. Our server is not told. */
export async function submitIdentityCheck(
  server: TestServer,
  user: Member,
  outcome: string,
) {
  await unwrapResponse(user.post('/me/identity/verifications'));
  const { rows } = await server.context.pool.query(
    'SELECT max(id) AS id FROM identity_verifications WHERE user_id = $1',
    [user.id],
  );
  await server.context.providers.identity.completeVerification(
    rows[0].id,
    outcome,
  );

  return rows[0].id;
}

export function requestDeletion(user: Member, password = user.password) {
  return user.delete('/me', { password });
}

export async function deleteAndErase(server: TestServer, user: Member) {
  await unwrapResponse(requestDeletion(user));
  await server.runJobs();
  await server.advanceClock({ hours: 1 });
}

/** Returns "schema.table: value" for each of `values` that any row of any table contains. */
export async function findStoredValues(server: TestServer, values: string[]) {
  const { pool } = server.context;
  const { rows: tables } = await pool.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name
    FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
  `);
  const matches = [];

  for (const { name } of tables) {
    const { rows } = await pool.query(
      `SELECT value FROM unnest($1::text[]) AS value
       WHERE EXISTS (SELECT FROM ${name} AS stored WHERE strpos(lower(stored::text), lower(value)) > 0)`,
      [values],
    );
    matches.push(...rows.map(row => `${name}: ${row.value}`));
  }

  return matches;
}
