import { expect, test } from 'vitest';
import { TEST_CARDS } from '../support/cards.ts';
import { openHostedPage, submitHostedPage } from '../support/hostedPages.ts';
import { useTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

const CARD_VALUES = {
  cardNumber: TEST_CARDS.succeeding,
  expiry: '12/99',
  securityCode: '123',
};
const server = useTestServer();

async function createCardPageUrl() {
  const user = await createUser(server);
  return (await user.post('/card-setups')).body.url;
}

test.each([
  [{ cardNumber: '5555 5555 5555 4444' }, 'Use one of the test cards below.'],
  [{ expiry: '01/20' }, 'Enter a future date.'],
  [{ securityCode: '' }, 'Enter any 3 digits.'],
])('the card page refuses %o', async (values, message) => {
  const { body } = await submitHostedPage(server, await createCardPageUrl(), {
    ...CARD_VALUES,
    ...values,
  });

  expect(body).toContain(message);
});

test('a finished page cannot be opened again', async () => {
  const url = await createCardPageUrl();

  await submitHostedPage(server, url, CARD_VALUES);

  expect((await openHostedPage(server, url)).body).toContain(
    'This page has expired',
  );
});

test('a hosted page can be framed by another origin', async () => {
  const { headers } = await openHostedPage(server, await createCardPageUrl());

  expect(headers['x-frame-options']).toBeUndefined();
  expect(headers['content-security-policy']).not.toContain('frame-ancestors');
});

test('an API route still cannot be framed', async () => {
  const { headers } = await server.app.inject('/health');

  expect(headers['x-frame-options']).toBe('SAMEORIGIN');
});
