import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createItem, createItemDetail } from '../../../support/fixtures';
import {
  mockApi,
  navigationRef,
  pressButton,
  renderScreen,
  setOnline,
} from '../../../support/renderApp';

function renderItem(fields = {}) {
  mockApi.onGet('/items/10').reply(200, createItemDetail(fields));
  return renderScreen('ItemDetail', { itemId: '10' });
}

function renderOwnItem() {
  return renderItem({
    sellerId: '1',
    availableActions: ['edit', 'reserve', 'delete'],
  });
}

test("the list's item is rendered before the response", async () => {
  mockApi.onGet('/items/10').reply(() => new Promise(() => {}));

  await renderScreen('ItemDetail', { itemId: '10', preview: createItem() });

  expect(screen.getByText('£16.29 delivered')).toBeOnTheScreen();
});

test('Buy opens Checkout for the item', async () => {
  await renderItem();

  await pressButton('Buy');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Checkout',
    params: { itemIds: ['10'] },
  });
});

test('Buy is disabled offline', async () => {
  await renderItem();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
});

test('the seller is told why the actions are disabled offline', async () => {
  await renderOwnItem();

  await setOnline(false);

  expect(
    screen.getByText("You're offline. Reconnect to change this listing."),
  ).toBeOnTheScreen();
});

test('a sold item cannot be bought', async () => {
  await renderItem({ displayStatus: 'sold', availableActions: ['message'] });

  expect(screen.getByRole('button', { name: 'Sold' })).toBeDisabled();
});

test('the seller confirms before deleting', async () => {
  await renderOwnItem();

  await pressButton('Delete');
  await pressButton('Delete listing');

  expect(mockApi.history.delete).toMatchObject([{ url: '/items/10' }]);
});

test('a photo opens the zoomable gallery', async () => {
  await renderItem();

  await pressButton('Zoom photo 1 of 1');

  expect(
    screen.getByRole('button', { name: 'Close photos' }),
  ).toBeOnTheScreen();
});

test("a 404 replaces the list's stale item", async () => {
  await renderScreen('ItemDetail', { itemId: '10', preview: createItem() });

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});

test('a paused item cannot be bought', async () => {
  await renderItem({ displayStatus: 'paused', availableActions: ['message'] });

  expect(
    screen.getByRole('button', { name: 'The seller is away' }),
  ).toBeDisabled();
});

test('Shop a bundle starts from the item', async () => {
  mockApi
    .onGet('/items/10/related')
    .reply(200, { sellerItems: [createItem({ id: '11' })], similarItems: [] });
  await renderItem();

  await pressButton(/Shop a bundle/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Bundle',
    params: { sellerId: '2', itemId: '10' },
  });
});

test("Copy link copies the item's share URL", async () => {
  const { services } = await renderItem();

  await pressButton('Share');
  await pressButton('Copy link');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    'https://api.test/share/items/10',
  );
});
