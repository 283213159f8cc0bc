import { describe, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { MAX_CACHED_ITEM_COUNT } from '../../../../src/shared/redux/feedCacheSlice';
import {
  getLastParameters,
  pressControl,
  SERVER_ERROR,
} from '../../../support/discoveryFixtures';
import { createItem, createPage } from '../../../support/fixtures';
import {
  advanceTime,
  mockApi,
  pressButton,
  renderApp,
} from '../../../support/renderApp';

const FEED_URL = '/feeds/personalized';

function renderHome(items = [createItem()]) {
  mockApi.onGet(FEED_URL).reply(200, createPage(items));
  return renderApp();
}

test('an empty marketplace offers a first listing', async () => {
  await renderHome([]);

  expect(
    screen.getByRole('button', { name: 'List your first item' }),
  ).toBeOnTheScreen();
});

test('an empty marketplace hides the feed tabs', async () => {
  await renderHome([]);

  expect(screen.queryByText('Following')).toBeNull();
});

test('a category chip filters the feed', async () => {
  await renderHome();

  await pressControl('checkbox', 'Shoes');

  expect(getLastParameters(FEED_URL)).toMatchObject({ category: 'shoes' });
});

test('an empty Following tab suggests following sellers', async () => {
  mockApi.onGet('/feeds/following').reply(200, createPage());
  await renderHome();

  await pressControl('tab', 'Following');

  expect(screen.getByText('Follow sellers you like')).toBeOnTheScreen();
});

test('switching personalisation off shows the newest items', async () => {
  mockApi
    .onGet('/items')
    .reply(200, createPage([createItem({ title: 'New' })]));
  await renderHome();

  await pressButton('Feed settings');
  await pressControl('switch', 'Personalise my feed');

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('Retry loads the feed after an error', async () => {
  mockApi.onGet(FEED_URL).replyOnce(500, SERVER_ERROR);
  await renderHome();

  await pressButton('Retry');

  expect(screen.getByText('Leaf print sundress')).toBeOnTheScreen();
});

test('a restart shows the cached feed before any response', async () => {
  await renderHome();
  await advanceTime();
  screen.unmount();
  mockApi.onGet(FEED_URL).reply(() => new Promise(() => {}));

  await renderApp();

  expect(screen.getByText('Leaf print sundress')).toBeOnTheScreen();
});

test('the persisted feed is bounded', async () => {
  await renderHome(
    Array.from({ length: 60 }, (_, index) => createItem({ id: `${index}` })),
  );
  await advanceTime();

  const cache = JSON.parse(
    await AsyncStorage.getItem('rehang.state.feedCache'),
  );

  expect(cache.items).toHaveLength(MAX_CACHED_ITEM_COUNT);
});

describe('the live banner', () => {
  function renderWithPendingShows() {
    mockApi.onGet('/shows').reply(() => new Promise(() => {}));
    return renderHome();
  }

  test('has a skeleton while the shows load', async () => {
    await renderWithPendingShows();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('has no skeleton after a start without shows', async () => {
    mockApi.onGet('/shows').reply(200, createPage());
    await renderHome();
    await advanceTime();
    screen.unmount();

    await renderWithPendingShows();

    expect(screen.queryByLabelText('Loading')).toBeNull();
  });
});
