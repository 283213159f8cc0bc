import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createPage } from '../../../support/fixtures';
import {
  advanceTime,
  mockApi,
  pressButton,
  renderApp,
  renderScreen,
} from '../../../support/renderApp';
import { createShow, mockShow } from '../../../support/shows';

test('an empty list offers to host a show', async () => {
  mockApi.onGet('/shows').reply(200, createPage());

  await renderScreen('Shows');

  expect(screen.getByRole('button', { name: 'Host a show' })).toBeOnTheScreen();
});

test('a live show opens from the list', async () => {
  mockApi.onGet('/shows').reply(200, createPage([createShow()]));
  mockShow();
  await renderScreen('Shows');

  await pressButton(/Sunday wardrobe/);

  expect(screen.getByRole('button', { name: 'Leave show' })).toBeOnTheScreen();
});

test("Home's banner appears when a show starts", async () => {
  const { emitFrame } = await renderApp();
  mockApi.onGet('/shows').reply(200, createPage([createShow()]));

  await emitFrame('show.started', { showId: '7' });
  await advanceTime();

  expect(screen.getByText('128 watching')).toBeOnTheScreen();
});
