import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../support/discoveryFixtures';
import { createItem, createPage } from '../../../support/fixtures';
import {
  mockApi,
  navigationRef,
  pressButton,
  renderScreen,
} from '../../../support/renderApp';

test('a sold favourite is marked', async () => {
  const items = [createItem({ displayStatus: 'sold' })];
  mockApi.onGet('/favourites').reply(200, createPage(items));

  await renderScreen('Favourites');

  expect(screen.getByText('Sold')).toBeOnTheScreen();
});

test('removing the last favourite shows the empty state', async () => {
  mockApi.onGet('/favourites/ids').reply(200, { ids: ['10'] });
  mockApi.onGet('/favourites').replyOnce(200, createPage([createItem()]));
  mockApi.onGet('/favourites').reply(200, createPage());
  mockApi.onDelete('/items/10/favourite').reply(200, { favouriteCount: 0 });
  await renderScreen('Favourites');

  await pressControl('checkbox', 'Favourite Leaf print sundress');

  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

test('Browse items opens Home', async () => {
  mockApi.onGet('/favourites').reply(200, createPage());
  await renderScreen('Favourites');

  await pressButton('Browse items');

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});
