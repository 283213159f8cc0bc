import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createPage } from '../../../support/fixtures';
import { CARD } from '../../../support/orderFixtures';
import { mockApi, pressButton, renderScreen } from '../../../support/renderApp';

function mockCards(cards) {
  mockApi.onGet('/cards').reply(200, createPage(cards));
}

test('a card saved on the hosted page joins the list', async () => {
  mockCards([]);
  mockApi
    .onPost('/card-setups')
    .reply(201, { id: '1', url: 'https://payments.test/card' });
  mockApi.onPost('/card-setups/1/complete').reply(200, { card: CARD });
  const { services } = await renderScreen('Cards');
  mockCards([CARD]);

  await pressButton('Add a card');

  expect(services.hostedPages.openPage).toHaveBeenCalledWith(
    'https://payments.test/card',
  );
  expect(screen.getByText('Visa ending 4242')).toBeOnTheScreen();
});

test("the server's refusal of a new card is shown", async () => {
  const message = 'You can save up to 10 cards. Remove one first.';
  mockCards([CARD]);
  mockApi
    .onPost('/card-setups')
    .reply(409, { code: 'card_limit_reached', message });
  await renderScreen('Cards');

  await pressButton('Add a card');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('removing the last card leaves the empty state', async () => {
  mockCards([CARD]);
  mockApi.onDelete('/cards/4').reply(204, '');
  await renderScreen('Cards');
  mockCards([]);

  await pressButton('Remove Visa ending 4242');
  await pressButton('Remove card');

  expect(screen.getByText('No saved cards')).toBeOnTheScreen();
});

test('a failed removal keeps the sheet open with the cause', async () => {
  mockCards([CARD]);
  mockApi.onDelete('/cards/4').networkError();
  await renderScreen('Cards');

  await pressButton('Remove Visa ending 4242');
  await pressButton('Remove card');

  expect(screen.getByText(/We can't reach Rehang/)).toBeOnTheScreen();
});
