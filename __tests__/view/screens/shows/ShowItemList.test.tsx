import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../support/discoveryFixtures';
import { mockFitProfile } from '../../../support/fitFixtures';
import { createItem } from '../../../support/fixtures';
import { mockApi, pressButton, renderScreen } from '../../../support/renderApp';
import { mockShow } from '../../../support/shows';

test('"My sizes" hides the items in other sizes', async () => {
  mockFitProfile({ clothing: ['12'] });
  mockShow({
    items: [createItem(), createItem({ id: '11', title: 'Wool coat' })],
    pinnedItemIds: [],
  });
  mockApi.onGet('/search/size-matches').reply(200, { ids: ['11'] });
  await renderScreen('Show', { showId: '7' });

  await pressButton('All items');
  await pressControl('checkbox', 'My sizes');

  expect(screen.getByText('Wool coat')).toBeOnTheScreen();
  expect(screen.queryByText('Leaf print sundress')).toBeNull();
});
