import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  createSavedSearch,
  SERVER_ERROR,
} from '../../../support/discoveryFixtures';
import { createPage } from '../../../support/fixtures';
import { mockApi, pressButton, renderScreen } from '../../../support/renderApp';

function renderSavedSearches(fields = {}) {
  const page = createPage([createSavedSearch(fields)]);
  mockApi.onGet('/saved-searches').replyOnce(200, page);
  mockApi.onGet('/saved-searches').reply(200, createPage());

  return renderScreen('SavedSearches');
}

test.each([
  [3, '3 new'],
  [100, '99+ new'],
])('%i new items read "%s"', async (newItemCount, label) => {
  await renderSavedSearches({ newItemCount });

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('removing the last search shows the empty state', async () => {
  mockApi.onDelete('/saved-searches/5').reply(204);
  await renderSavedSearches();

  await pressButton('Remove Denim');
  await pressButton('Remove search');

  expect(screen.getByText('No saved searches')).toBeOnTheScreen();
});

test('a failed removal is shown in the sheet', async () => {
  mockApi.onDelete('/saved-searches/5').reply(500, SERVER_ERROR);
  await renderSavedSearches();

  await pressButton('Remove Denim');
  await pressButton('Remove search');

  expect(screen.getByText(SERVER_ERROR.message)).toBeOnTheScreen();
});
