import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { getLastParameters } from '../../../support/discoveryFixtures';
import { createItem, createPage } from '../../../support/fixtures';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  navigationRef,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

const ITEMS = [
  createItem({ sellerId: '1', favouriteCount: 8 }),
  createItem({ id: '11', sellerId: '1', title: 'Wool coat' }),
];

function renderItems({ items = ITEMS, listingsPaused = false } = {}) {
  mockApi.onGet('/users/1/items').reply(200, createPage(items));
  mockApi.onGet('/me/inventory').reply(200, {
    activeCount: items.length,
    reservedCount: 0,
    soldCount: 0,
    listingsPaused,
  });

  return renderScreen('MyItems');
}

async function selectCoat() {
  await pressButton('Select');
  await user.press(screen.getByRole('checkbox', { name: /Wool coat/ }));
}

test('a row shows its favourite count', async () => {
  await renderItems();

  expect(screen.getByLabelText('8 favourites')).toBeOnTheScreen();
});

test('an empty list shows its empty state', async () => {
  await renderItems({ items: [] });

  expect(screen.getByText('Nothing on sale')).toBeOnTheScreen();
});

test('an empty list has no Select button', async () => {
  await renderItems({ items: [] });

  expect(screen.queryByRole('button', { name: 'Select' })).toBeNull();
});

test('To send opens that tab of Orders', async () => {
  await renderItems();

  await pressButton('To send');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Orders',
    params: { tab: 'to_send' },
  });
});

test('a typed price is sent for the selected items', async () => {
  await renderItems();
  await selectCoat();

  await pressButton('Change price');
  await user.press(screen.getByRole('checkbox', { name: 'Set a price' }));
  await user.paste(screen.getByLabelText('New price'), '9.50');
  await pressButton('Save price');

  expect(getRequestBodies('post', '/me/inventory/price-changes')).toEqual([
    { itemIds: ['11'], priceMinor: 950 },
  ]);
});

test('going back ends selection mode and stays on the screen', async () => {
  await renderItems();
  await selectCoat();

  await act(async () => navigationRef.goBack());

  expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

test('a refused deletion shows the reason', async () => {
  mockApi
    .onPost('/me/inventory/removals')
    .reply(409, { code: 'item_locked', message: 'Someone has bought this.' });
  await renderItems();
  await selectCoat();

  await pressButton('Delete');
  await pressButton('Delete 1 listing');

  expect(screen.getByText('Someone has bought this.')).toBeOnTheScreen();
});

test("Duplicate opens Sell with the item's details", async () => {
  await renderItems();

  await pressButton('Options for Wool coat');
  await pressButton(/Duplicate/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Wool coat');
});

test('a duplicate takes suggestions only for its empty attributes', async () => {
  mockApi.onPost('/listing-suggestions').reply(200, {
    category: 'clothing',
    itemType: 'dress',
    brand: 'Zara',
  });
  await renderItems();

  await pressButton('Options for Leaf print sundress');
  await pressButton(/Duplicate/);
  await advanceTime();

  expect(getLastParameters('/price-guidance')).toEqual({
    itemType: 'dress',
    brand: 'Monsoon',
  });
});

test('paused listings can be resumed', async () => {
  await renderItems({ listingsPaused: true });

  await pressButton("I'm back");

  expect(getRequestBodies('patch', '/me/inventory')).toEqual([
    { listingsPaused: false },
  ]);
});

test('an item is relisted after a confirmation', async () => {
  await renderItems();
  await pressButton('Options for Wool coat');
  await pressButton(/^Relist/);

  await pressButton('Relist item');

  expect(mockApi.history.post).toMatchObject([{ url: '/items/11/relist' }]);
});

test('the Drafts tab lists an unpublished listing', async () => {
  await renderItems();
  await pressButton('Options for Wool coat');
  await pressButton(/Duplicate/);
  await pressButton('Close');

  await user.press(screen.getByRole('checkbox', { name: 'Drafts 1' }));

  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
});
