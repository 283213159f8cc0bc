import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { favouriteChanged } from '../../../src/shared/redux/feedCacheSlice';
import { createStore } from '../../../src/shared/redux/store';
import * as itemLabels from '../../../src/shared/utils/itemLabels';
import { FavouriteButton } from '../../../src/view/elements/FavouriteButton';
import { pressControl, SERVER_ERROR } from '../../support/discoveryFixtures';
import { createFakeServices } from '../../support/fakeServices';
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

test("a recycled button drops the previous item's favourite", () => {
  const item = createItem();
  const store = createStore({
    services: createFakeServices('token'),
    apiUrl: 'https://api.test',
  });
  store.dispatch(favouriteChanged({ item, isFavourite: true }));
  render(<FavouriteButton item={item} />, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });

  screen.rerender(<FavouriteButton item={createItem({ id: '11' })} />);

  expect(getButton()).not.toBeChecked();
});
