import { expect, test } from 'vitest';
import { submitIdentityCheck } from '../../support/accounts.ts';
import { listNotificationTypes } from '../../support/orders.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();
const START_PATH = '/me/identity/verifications';

async function getStatus(user) {
  return (await user.get('/me/identity')).body.status;
}

async function createCheckedUser(outcome) {
  const user = await createUser(server);
  await submitIdentityCheck(server, user, outcome);
  await server.context.providers.deliverWebhooks();

  return user;
}

test.each([
  ['passed', 'passed', true],
  ['failed', 'failed', false],
  ['needs_review', 'in_review', false],
])(
  'the webhook of outcome %s sets status %s and verified %s',
  async (outcome, status, verified) => {
    const user = await createCheckedUser(outcome);

    expect(await getStatus(user)).toBe(status);
    expect((await user.get('/me')).body.verified).toBe(verified);
  },
);

test('returning from an unfinished page leaves the check processing', async () => {
  const user = await createUser(server);
  await user.post(START_PATH);

  expect((await user.post('/me/identity/refresh')).body.status).toBe(
    'processing',
  );
});

test('the job finds a result whose webhook was lost', async () => {
  const user = await createUser(server);
  await submitIdentityCheck(server, user, 'passed');

  await server.advanceClock({ minutes: 5 });

  expect(await getStatus(user)).toBe('passed');
});

test('a result that arrives three ways at once notifies once', async () => {
  const user = await createUser(server);
  await submitIdentityCheck(server, user, 'passed');

  await Promise.all([
    server.context.providers.deliverWebhooks(),
    user.post('/me/identity/refresh'),
    server.runJobs(),
  ]);

  expect(await listNotificationTypes(user)).toEqual(['identity_passed']);
});

test('two starts at once open the same page', async () => {
  const user = await createUser(server);

  const [first, second] = await Promise.all([
    user.post(START_PATH),
    user.post(START_PATH),
  ]);

  expect(second.body).toEqual({ url: first.body.url });
});

test('a start can be repeated after a provider timeout', async () => {
  const user = await createUser(server);
  server.context.providers.scriptFault('createVerification', 'timeout_after');

  expect((await user.post(START_PATH)).status).toBe(503);
  expect((await user.post(START_PATH)).status).toBe(200);
});

test.each([
  ['failed', 200],
  ['needs_review', 409],
  ['passed', 409],
])('after outcome %s, a new check gets status %i', async (outcome, status) => {
  const user = await createCheckedUser(outcome);

  expect((await user.post(START_PATH)).status).toBe(status);
});

test('an unfinished check fails after 24 hours', async () => {
  const user = await createUser(server);
  await user.post(START_PATH);

  await server.advanceClock({ hours: 24 });

  expect(await getStatus(user)).toBe('failed');
});
