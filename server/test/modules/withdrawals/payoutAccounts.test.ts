import { expect, test } from 'vitest';
import { submitHostedPage } from '../../support/hostedPages.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const LINK_PATH = '/payout-account/onboarding-links';
const server = useTestServer();

async function enterBankAccount(user, accountNumber = '00006789', body = {}) {
  const { url } = (await user.post(LINK_PATH, body)).body;
  await submitHostedPage(server, url, { sortCode: '00-00-00', accountNumber });
}

test('onboarding makes the account ready for payouts', async () => {
  const user = await createUser(server);

  await enterBankAccount(user);

  expect((await user.get('/payout-account')).body).toEqual({
    bankLast4: '6789',
  });
  expect((await user.get('/me')).body.payoutReady).toBe(true);
});

test('returning from an unfinished page adds no account', async () => {
  const user = await createUser(server);
  await user.post(LINK_PATH, {});

  expect((await user.post('/payout-account/refresh')).body).toEqual({
    bankLast4: null,
  });
});

test('a refresh finds the account when no webhook comes', async () => {
  const user = await createUser(server);
  server.context.providers.setWebhookMode('missing');
  await enterBankAccount(user);

  expect((await user.post('/payout-account/refresh')).body).toEqual({
    bankLast4: '6789',
  });
});

test.each([
  [{}, 'password_required'],
  [{ password: 'incorrect' }, 'wrong_password'],
])('changing bank details with %o is refused as %s', async (body, code) => {
  const user = await createUser(server);
  await enterBankAccount(user);

  expect((await user.post(LINK_PATH, body)).body.code).toBe(code);
});

test('a lost webhook does not waive the password', async () => {
  const user = await createUser(server);
  server.context.providers.setWebhookMode('missing');
  await enterBankAccount(user);

  expect((await user.post(LINK_PATH, {})).body.code).toBe('password_required');
});

test('changed bank details are emailed once', async () => {
  const user = await createUser(server);
  await enterBankAccount(user);

  await enterBankAccount(user, '00001234', { password: user.password });
  await user.post('/payout-account/refresh');
  await server.runJobs();

  expect(
    server.context.mailer.outbox.filter(({ text }) =>
      text.includes('ending 1234'),
    ),
  ).toHaveLength(1);
});
