import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createPage } from '../../../support/fixtures';
import {
  CARD,
  createCheckout,
  createLine,
  createQuote,
  mockCheckoutData,
} from '../../../support/orderFixtures';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  navigationRef,
  pressButton,
  renderScreen,
  setOnline,
  user,
} from '../../../support/renderApp';

const PAY_LABEL = 'Pay £16.29';

const PROCESSING_CHECKOUT = createCheckout({
  status: 'processing',
  orderId: null,
});

const CHALLENGED_CHECKOUT = createCheckout({
  status: 'requires_action',
  orderId: null,
  actionUrl: 'https://bank.test/challenge',
});

function renderCheckout(data?, itemIds = ['10']) {
  mockCheckoutData(data);
  return renderScreen('Checkout', { itemIds });
}

function getIdempotencyKeys() {
  return mockApi.history.post
    .filter(request => request.url === '/checkouts')
    .map(request => request.headers['idempotency-key']);
}

test('Pay sends the total that the buyer saw', async () => {
  mockApi.onPost('/checkouts').reply(201, createCheckout());
  await renderCheckout();

  await pressButton(PAY_LABEL);

  expect(getRequestBodies('post', '/checkouts')).toEqual([
    { itemIds: ['10'], addressId: '3', cardId: '4', expectedTotalMinor: 1629 },
  ]);
});

test('a bundle shows its discount and saving', async () => {
  await renderCheckout({
    quote: createQuote({ discountMinor: 240, savingMinor: 621 }),
  });

  expect(screen.getByText('−£2.40')).toBeOnTheScreen();
  expect(screen.getByText('You save £6.21')).toBeOnTheScreen();
});

test('Pay asks for an address when there is none', async () => {
  await renderCheckout({ addresses: [] });

  await pressButton(PAY_LABEL);

  expect(screen.getByLabelText('Postcode')).toBeOnTheScreen();
});

test('a retry after a timeout repeats the idempotency key, even after a restart', async () => {
  mockApi.onPost('/checkouts').timeout();
  await renderCheckout();
  await pressButton(PAY_LABEL);
  screen.unmount();
  await renderCheckout();

  await pressButton(PAY_LABEL);

  const [firstKey, secondKey] = getIdempotencyKeys();
  expect(secondKey).toBe(firstKey);
});

test('a retry after a refusal uses a new idempotency key', async () => {
  mockApi
    .onPost('/checkouts')
    .reply(402, { code: 'card_declined', message: 'Your card was declined.' });
  await renderCheckout();
  await pressButton(PAY_LABEL);

  await pressButton(PAY_LABEL);

  expect(new Set(getIdempotencyKeys()).size).toBe(2);
});

test('choosing another card clears the decline', async () => {
  const message = 'Your card was declined.';
  const otherCard = { ...CARD, id: '5', last4: '3220' };
  mockApi.onPost('/checkouts').reply(402, { code: 'card_declined', message });
  mockCheckoutData();
  mockApi.onGet('/cards').reply(200, createPage([CARD, otherCard]));
  await renderScreen('Checkout', { itemIds: ['10'] });
  await pressButton(PAY_LABEL);
  await screen.findByText(message);

  await pressButton(/Pay with/);
  await user.press(screen.getByRole('radio', { name: /3220/ }));

  expect(screen.queryByText(message)).toBeNull();
});

test('the key of a checkout that ended after a lost response is not repeated', async () => {
  mockApi.onPost('/checkouts').timeout();
  await renderCheckout();
  mockCheckoutData({
    quote: createQuote({ openCheckout: PROCESSING_CHECKOUT }),
  });
  mockApi
    .onGet('/checkouts/6')
    .reply(200, createCheckout({ status: 'failed', orderId: null }));
  await pressButton(PAY_LABEL);

  await pressButton(PAY_LABEL);

  expect(new Set(getIdempotencyKeys()).size).toBe(2);
});

test('a lost response still leads to the order', async () => {
  mockApi.onPost('/checkouts').timeout();
  await renderCheckout();
  mockApi
    .onPost('/checkout-quotes')
    .reply(409, { code: 'already_bought', message: 'Bought.', orderId: '7' });

  await pressButton(PAY_LABEL);

  expect(navigationRef.getCurrentRoute().name).toBe('OrderDetail');
});

test('an unknown outcome is polled until the order exists', async () => {
  mockApi.onPost('/checkouts').reply(202, PROCESSING_CHECKOUT);
  mockApi.onGet('/checkouts/6').reply(200, PROCESSING_CHECKOUT);
  await renderCheckout();
  await pressButton(PAY_LABEL);
  mockApi.onGet('/checkouts/6').reply(200, createCheckout());

  await advanceTime(2500);

  expect(navigationRef.getCurrentRoute().name).toBe('OrderDetail');
});

test('Pay resumes the challenge of an open checkout', async () => {
  mockApi.onGet('/checkouts/6').reply(200, CHALLENGED_CHECKOUT);
  const { services } = await renderCheckout({
    quote: createQuote({ openCheckout: CHALLENGED_CHECKOUT }),
  });

  await pressButton(PAY_LABEL);

  expect(services.hostedPages.openPage).toHaveBeenCalledWith(
    'https://bank.test/challenge',
  );
  expect(getIdempotencyKeys()).toEqual([]);
});

test('a missing payment provider is explained', async () => {
  const message = "Payments aren't available yet.";
  mockApi
    .onPost('/checkouts')
    .reply(503, { code: 'provider_not_configured', message });
  await renderCheckout();

  await pressButton(PAY_LABEL);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('Keep browsing skips the page of the item that was just sold', async () => {
  mockCheckoutData();
  mockApi.onPost('/checkouts').reply(409, {
    code: 'item_unavailable',
    message: 'Just sold',
    itemIds: ['10'],
  });
  await renderScreen('ItemDetail', { itemId: '10' });
  await act(async () =>
    navigationRef.navigate('Checkout', { itemIds: ['10'] }),
  );
  await advanceTime();
  await pressButton(PAY_LABEL);

  await pressButton('Keep browsing');

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

test('a partly sold bundle can continue with its other items', async () => {
  mockApi.onPost('/checkouts').reply(409, {
    code: 'item_unavailable',
    message: 'Just sold',
    itemIds: ['11'],
  });
  const items = [createLine(), createLine({ itemId: '11' })];
  await renderCheckout({ quote: createQuote({ items }) }, ['10', '11']);
  await pressButton(PAY_LABEL);

  await pressButton('Continue with 1 item');

  expect(getRequestBodies('post', '/checkout-quotes').at(-1)).toEqual({
    itemIds: ['10'],
  });
});

test('offline, Pay is disabled with the reason', async () => {
  await renderCheckout();

  await setOnline(false);

  expect(screen.getByRole('button', { name: PAY_LABEL })).toBeDisabled();
  expect(screen.getByText('You need to be online to pay.')).toBeOnTheScreen();
});
