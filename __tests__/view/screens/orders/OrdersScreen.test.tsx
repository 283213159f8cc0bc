import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createPage } from '../../../support/fixtures';
import { createLine, createOrder } from '../../../support/orderFixtures';
import {
  advanceTime,
  mockApi,
  renderScreen,
  user,
} from '../../../support/renderApp';

function renderOrders(orders, params?) {
  mockApi.onGet('/orders').reply(200, createPage(orders));
  mockApi.onGet('/orders/counts').reply(200, { toSendCount: 2 });
  return renderScreen('Orders', params);
}

test('an order shows its status in words', async () => {
  await renderOrders([createOrder({ status: 'label_created' })]);

  expect(screen.getByText('Label created')).toBeOnTheScreen();
});

test('a bundle is named after its first item', async () => {
  const items = [createLine(), createLine({ itemId: '11' })];
  await renderOrders([createOrder({ items })]);

  expect(screen.getByText('Leaf print sundress and 1 more')).toBeOnTheScreen();
});

test('To send asks for the unshipped orders', async () => {
  await renderOrders([]);

  await user.press(screen.getByRole('tab', { name: 'To send (2)' }));
  await advanceTime();

  expect(mockApi.history.get.at(-1).params).toMatchObject({
    filter: 'to_send',
  });
});

test.each([
  ['Bought', 0, 0, 0],
  ['Bought', 1, 1, 1],
  ['To send (1)', 0, 1, 1],
  ['Sold', 0, 1, 0],
])(
  '%s opens first with %i purchases and %i sales that need action, and %i to send',
  async (
    expectedTab,
    buyerActionNeededCount,
    sellerActionNeededCount,
    toSendCount,
  ) => {
    mockApi.onGet('/orders').reply(200, createPage([]));
    mockApi.onGet('/orders/counts').reply(200, {
      buyerActionNeededCount,
      sellerActionNeededCount,
      toSendCount,
    });

    await renderScreen('Orders');

    expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected();
  },
);

test('a seller without sales is invited to list an item', async () => {
  await renderOrders([], { tab: 'seller' });

  expect(
    screen.getByRole('button', { name: 'List an item' }),
  ).toBeOnTheScreen();
});
