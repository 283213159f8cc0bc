import { expect, test } from 'vitest';
import { createCard, TEST_CARDS } from '../../support/cards.ts';
import { submitHostedPage } from '../../support/hostedPages.ts';
import { startSecondServer, useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';
import { createApiClient } from '../../../dev/apiClient.ts';

const server = useTestServer();

async function createFinishedSetup(user) {
  const { body: setup } = await user.post('/card-setups');
  await submitHostedPage(server, setup.url, {
    cardNumber: TEST_CARDS.succeeding,
    expiry: '08/45',
    securityCode: '123',
  });

  return `/card-setups/${setup.id}/complete`;
}

test('a card entered on the hosted page is listed without its token', async () => {
  const user = await createUser(server);

  await user.post(await createFinishedSetup(user));

  expect((await user.get('/cards')).body.items).toEqual([
    {
      id: expect.any(String),
      brand: 'Visa',
      last4: '4242',
      expiryMonth: 8,
      expiryYear: 2045,
    },
  ]);
});

test('leaving the hosted page unfinished saves no card', async () => {
  const user = await createUser(server);
  const { body: setup } = await user.post('/card-setups');

  const { body } = await user.post(`/card-setups/${setup.id}/complete`);

  expect(body).toEqual({ card: null });
});

test('completing a set-up twice at once saves one card', async () => {
  const user = await createUser(server);
  const completionPath = await createFinishedSetup(user);

  await Promise.all([user.post(completionPath), user.post(completionPath)]);

  expect((await user.get('/cards')).body.items).toHaveLength(1);
});

test("another user's set-up cannot be completed", async () => {
  const completionPath = await createFinishedSetup(await createUser(server));
  const otherUser = await createUser(server);

  expect((await otherUser.post(completionPath)).status).toBe(404);
});

test('a removed card is not restored by completing its set-up again', async () => {
  const user = await createUser(server);
  const completionPath = await createFinishedSetup(user);
  const { body } = await user.post(completionPath);

  await user.delete(`/cards/${body.card.id}`);
  await user.post(completionPath);

  expect((await user.get('/cards')).body.items).toEqual([]);
});

test("another user's card cannot be removed", async () => {
  const { id } = await createCard(await createUser(server));
  const otherUser = await createUser(server);

  expect((await otherUser.delete(`/cards/${id}`)).status).toBe(404);
});

test('a removal that times out can be repeated', async () => {
  const user = await createUser(server);
  const { id } = await createCard(user);
  server.context.providers.scriptFault('removeCard', 'timeout_after');

  const first = await user.delete(`/cards/${id}`);
  const second = await user.delete(`/cards/${id}`);

  expect([first.status, second.status]).toEqual([503, 204]);
});

test('concurrent set-ups cannot exceed 10 cards', async () => {
  const user = await createUser(server);
  const completionPaths = await Promise.all(
    Array.from({ length: 12 }, () => createFinishedSetup(user)),
  );

  await Promise.all(completionPaths.map(path => user.post(path)));

  expect((await user.get('/cards')).body.items).toHaveLength(10);
});

test('an eleventh card is refused before the hosted page opens', async () => {
  const user = await createUser(server);
  await Promise.all(Array.from({ length: 10 }, () => createCard(user)));

  const { body } = await user.post('/card-setups');

  expect(body.message).toBe('You can save up to 10 cards. Remove one first.');
});

test('without a payment adapter, a set-up answers provider_not_configured', async () => {
  const { token } = await createUser(server);
  const serverWithoutPayments = await startSecondServer(server);
  serverWithoutPayments.context.providers.payments = undefined;

  const response = await createApiClient(serverWithoutPayments.app, token).post(
    '/card-setups',
  );

  expect(response).toMatchObject({
    status: 503,
    body: { code: 'provider_not_configured' },
  });
});
