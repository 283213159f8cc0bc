import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createItem,
  createNotification,
  createPage,
} from '../support/fixtures';
import {
  advanceTime,
  mockApi,
  navigationRef,
  renderApp,
  user,
} from '../support/renderApp';

function mockSearchResults(items) {
  mockApi
    .onGet('/items')
    .reply(200, { ...createPage(items), correctedQuery: null });
  mockApi
    .onGet('/search/count')
    .reply(200, { count: items.length, isCapped: false });
}

async function submitSearch(text) {
  await act(async () => navigationRef.navigate('Tabs', { screen: 'Search' }));
  await advanceTime();
  await user.paste(screen.getByPlaceholderText(/^Search items/), text);
  fireEvent(screen.getByDisplayValue(text), 'submitEditing');
  await advanceTime();
}

test('a saved-search alert reloads the search results', async () => {
  mockSearchResults([]);
  const app = await renderApp();
  await submitSearch('denim');
  mockSearchResults([createItem({ title: 'Cropped denim jacket' })]);

  await app.emitFrame(
    'notification.new',
    createNotification({ type: 'saved_search_match' }),
  );
  await advanceTime();

  expect(screen.getByText('Cropped denim jacket')).toBeOnTheScreen();
  expect(screen.getByText(/^1 item/)).toBeOnTheScreen();
});
