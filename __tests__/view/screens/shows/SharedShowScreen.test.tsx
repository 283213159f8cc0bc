import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { mockApi, renderScreen } from '../../../support/renderApp';
import { createShow, mockShow } from '../../../support/shows';

test('a share link opens its show', async () => {
  mockApi.onGet(/ab12$/).reply(200, createShow());
  mockShow();

  await renderScreen('SharedShow', { shareSlug: 'ab12' });

  expect(
    await screen.findByRole('button', { name: 'Leave show' }),
  ).toBeOnTheScreen();
});

test('an unknown share link says that the show is gone', async () => {
  await renderScreen('SharedShow', { shareSlug: 'ab12' });

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});
