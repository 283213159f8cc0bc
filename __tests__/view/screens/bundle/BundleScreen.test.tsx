import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../support/discoveryFixtures';
import { createItem, createPage } from '../../../support/fixtures';
import { createQuote } from '../../../support/orderFixtures';
import {
  mockApi,
  navigationRef,
  pressButton,
  renderScreen,
} from '../../../support/renderApp';

const BUNDLE_QUOTE = createQuote({
  totalMinor: 2044,
  separateTotalMinor: 2682,
  savingMinor: 638,
});

/** Opens with one item selected, and adds a second whose quote is `response`. */
async function addSecondItem(...response) {
  const items = [createItem(), createItem({ id: '11', title: 'Wool coat' })];
  mockApi.onGet('/items').reply(200, createPage(items));
  mockApi
    .onPost('/checkout-quotes')
    .reply(request =>
      JSON.parse(request.data).itemIds.length > 1
        ? response
        : [200, createQuote()],
    );
  await renderScreen('Bundle', { sellerId: '2', itemId: '10' });
  await pressControl('checkbox', /Wool coat/);
}

test('the total and the saving follow the selection', async () => {
  await addSecondItem(200, BUNDLE_QUOTE);

  expect(screen.getByText('£20.44 delivered')).toBeOnTheScreen();
  expect(screen.getByText('You save £6.38')).toBeOnTheScreen();
});

test('Buy opens Checkout with the selected items', async () => {
  await addSecondItem(200, BUNDLE_QUOTE);

  await pressButton('Buy 2 items');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Checkout',
    params: { itemIds: ['10', '11'] },
  });
});

test('a parcel that is too large shows the reason in place of Buy', async () => {
  const message = "These won't fit in one parcel.";

  await addSecondItem(400, { code: 'bundle_too_large', message });

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('a sold item can be removed from the selection', async () => {
  await addSecondItem(409, {
    code: 'item_unavailable',
    message: 'Just sold',
    itemIds: ['11'],
  });

  await pressButton('Remove unavailable items');

  expect(screen.getByRole('button', { name: 'Buy 1 item' })).toBeEnabled();
});

test('an empty selection cannot be bought', async () => {
  await addSecondItem(400, {
    code: 'already_bought',
    message: 'Already bought.',
  });

  await pressButton('Start a new bundle');

  expect(screen.getByRole('button', { name: 'Buy 0 items' })).toBeDisabled();
});
