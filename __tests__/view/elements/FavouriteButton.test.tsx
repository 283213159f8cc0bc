import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import * as itemLabels from '../../../src/shared/utils/itemLabels';
import { pressControl, SERVER_ERROR } from '../../support/discoveryFixtures';
import { createItem, createPage } from '../../support/fixtures';
import { advanceTime, mockApi, renderApp } from '../../support/renderApp';

const NAME = 'Favourite Leaf print sundress';

function renderFeed(favouriteIds = []) {
  const items = [
    createItem({ favouriteCount: 7 }),
    createItem({ id: '11', title: 'Wool scarf' }),
  ];
  mockApi.onGet('/feeds/personalized').reply(200, createPage(items));
  mockApi.onGet('/favourites/ids').reply(200, { ids: favouriteIds });

  return renderApp();
}

function getButton() {
  return screen.getByRole('checkbox', { name: NAME });
}

test('a tap shows the favourite and its count before the response', async () => {
  let respond;
  mockApi
    .onPut('/items/10/favourite')
    .reply(() => new Promise(resolve => (respond = resolve)));
  await renderFeed();

  await pressControl('checkbox', NAME);

  expect(getButton()).toBeChecked();
  expect(getButton()).toHaveTextContent('8');
  respond([200, { favouriteCount: 8 }]);
  await advanceTime();
});

test('a failed request restores the favourite and its count', async () => {
  mockApi.onDelete('/items/10/favourite').reply(500, SERVER_ERROR);
  await renderFeed(['10']);

  await pressControl('checkbox', NAME);

  expect(getButton()).toBeChecked();
  expect(getButton()).toHaveTextContent('7');
});

test('a tap re-renders no other card', async () => {
  mockApi.onPut('/items/10/favourite').reply(200, { favouriteCount: 8 });
  await renderFeed();
  const formatItemDetails = jest.spyOn(itemLabels, 'formatItemDetails');

  await pressControl('checkbox', NAME);

  expect(formatItemDetails).not.toHaveBeenCalled();
});
