import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  createMessage,
  createOffer,
  renderChat,
} from '../../support/chatFixtures';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  pressButton,
  user,
} from '../../support/renderApp';

async function enterOffer(amountText) {
  await renderChat();
  await pressButton('Make an offer');
  await user.paste(screen.getByLabelText('Your offer'), amountText);
}

test("the server's delivered total follows the typed amount", async () => {
  mockApi
    .onGet('/items/10/offer-quote', { params: { amountMinor: 1000 } })
    .reply(200, {
      itemMinor: 1000,
      shippingMinor: 299,
      protectionMinor: 120,
      totalMinor: 1419,
    });
  await enterOffer('10');

  await advanceTime(500);

  expect(await screen.findByText(/£14.19 delivered/)).toBeOnTheScreen();
});

test('the typed amount is sent in pence', async () => {
  await enterOffer('£10,50');

  await pressButton('Send offer');

  expect(getRequestBodies('post', '/offers')).toEqual([
    { itemId: '10', amountMinor: 1050 },
  ]);
});

test("the server's refusal appears under the field", async () => {
  const message = 'The lowest offer for this item is £7.20.';
  mockApi.onPost('/offers').reply(400, {
    code: 'invalid_request',
    message,
    fieldErrors: { amountMinor: message },
  });
  await enterOffer('2');

  await pressButton('Send offer');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('a counter-offer answers the received offer', async () => {
  await renderChat({
    messages: [createMessage(1, { kind: 'offer', offerId: '30' })],
    offers: [createOffer()],
  });
  await pressButton('Counter');
  await user.press(screen.getByRole('checkbox', { name: '20% off, £9.60' }));

  await pressButton('Send offer');

  expect(getRequestBodies('post', '/offers/30/counter')).toEqual([
    { amountMinor: 960 },
  ]);
});
