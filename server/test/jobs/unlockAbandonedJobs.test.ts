import { expect, test } from 'vitest';
import { listEmails } from '../support/accounts.ts';
import { useTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

const server = useTestServer();

/** Enqueues an email, and leaves its job as a process that was killed while running it does. */
async function createAbandonedEmail(lockAge) {
  const user = await createUser(server);
  await user.post('/me/email/codes');
  await server.context.pool.query(
    "UPDATE graphile_worker._private_jobs SET locked_by = 'pool-killed', locked_at = now() - $1::interval",
    [lockAge],
  );

  return user.email;
}

test('a job that has been locked for 5 minutes runs again', async () => {
  const address = await createAbandonedEmail('5 minutes');

  expect(await listEmails(server, address)).toHaveLength(1);
});

test('a job that has been locked for 4 minutes is left to its worker', async () => {
  const address = await createAbandonedEmail('4 minutes');

  expect(await listEmails(server, address)).toEqual([]);
});
