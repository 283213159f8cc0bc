import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  createSavedSearch,
  getLastParameters,
} from '../../../support/discoveryFixtures';
import { mockApi, renderScreen } from '../../../support/renderApp';

test('the saved search runs newest first', async () => {
  const search = createSavedSearch({ filters: { size: ['M'] } });
  mockApi.onPost('/saved-searches/5/seen').reply(200, search);

  await renderScreen('SavedSearch', { savedSearchId: '5' });

  expect(getLastParameters('/items')).toMatchObject({
    query: 'denim',
    size: ['M'],
    sort: 'newest',
  });
});

test('a removed search shows the 404 message', async () => {
  mockApi
    .onPost('/saved-searches/5/seen')
    .reply(404, { code: 'not_found', message: 'That search is gone.' });

  await renderScreen('SavedSearch', { savedSearchId: '5' });

  expect(screen.getByText('That search is gone.')).toBeOnTheScreen();
});
