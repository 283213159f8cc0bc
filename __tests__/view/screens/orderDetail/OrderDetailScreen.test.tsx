import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createPage } from '../../../support/fixtures';
import { ADDRESS, createOrder } from '../../../support/orderFixtures';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  setOnline,
  user,
} from '../../../support/renderApp';

function renderOrder(fields = {}) {
  mockApi.onGet('/orders/7').reply(200, createOrder(fields));
  mockApi.onGet('/addresses').reply(200, createPage([ADDRESS]));
  return renderScreen('OrderDetail', { orderId: '7' });
}

test('the next step states its deadline', async () => {
  await renderOrder();

  expect(screen.getByText('Wednesday at 09:00')).toBeOnTheScreen();
});

test('the timeline lists the steps that are still to come', async () => {
  await renderOrder();

  expect(screen.getByLabelText('Shipped, still to come')).toBeOnTheScreen();
});

test("the seller sees their earnings and not the buyer's fees", async () => {
  await renderOrder({ role: 'seller' });

  expect(screen.getByText('You get')).toBeOnTheScreen();
  expect(screen.queryByText('Buyer protection')).toBeNull();
});

test('an order.updated frame reloads the order', async () => {
  const { emitFrame } = await renderOrder();
  mockApi
    .onGet('/orders/7')
    .reply(200, createOrder({ trackingNo: 'RH48201937GB' }));

  await emitFrame('order.updated', { orderId: '7' });
  await advanceTime();

  expect(screen.getByText('RH48201937GB')).toBeOnTheScreen();
});

test("Get label asks for the sender's address only once", async () => {
  mockApi.onPost('/orders/7/label').timeout();
  await renderOrder({ role: 'seller', availableActions: ['get_label'] });
  await pressButton('Get label');
  await user.press(screen.getByRole('radio', { name: /Jo Taylor/ }));
  await advanceTime();

  await pressButton('Get label');

  expect(getRequestBodies('post', '/orders/7/label')).toEqual([
    { senderAddressId: '3' },
    { senderAddressId: '3' },
  ]);
});

test('a refused cancellation shows the reason', async () => {
  const message = 'This order is already on its way.';
  mockApi
    .onPost('/orders/7/cancel')
    .reply(409, { code: 'invalid_order_status', message });
  await renderOrder({ availableActions: ['cancel'] });
  await pressButton('Cancel order');

  await pressButton('Cancel and refund');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('offline, a caption explains the disabled action', async () => {
  await renderOrder({ availableActions: ['confirm'] });

  await setOnline(false);

  expect(screen.getByText(/online to update this order/)).toBeOnTheScreen();
});

test('offline, an order with no disabled action has no caption', async () => {
  await renderOrder({ availableActions: ['view_claim'] });

  await setOnline(false);

  expect(screen.queryByText(/online to update this order/)).toBeNull();
});

test('offline, an open confirmation asks the user to reconnect', async () => {
  await renderOrder({ availableActions: ['confirm'] });
  await pressButton('Confirm received');

  await setOnline(false);

  expect(
    screen.getByRole('button', { name: 'Reconnect to continue' }),
  ).toBeDisabled();
});

test('offline, Confirm received is disabled', async () => {
  await renderOrder({ availableActions: ['confirm'] });

  await setOnline(false);

  expect(
    screen.getByRole('button', { name: 'Confirm received' }),
  ).toBeDisabled();
});
