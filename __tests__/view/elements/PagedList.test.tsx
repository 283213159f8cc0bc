import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createItem, createPage } from '../../support/fixtures';
import {
  advanceTime,
  mockApi,
  renderScreen,
  setOnline,
} from '../../support/renderApp';

const FIRST_PAGE = createPage([createItem()], 'next');
const SECOND_PAGE = createPage([createItem({ id: '11', title: 'Wool coat' })]);

function mockPages(getSecondResponse) {
  mockApi
    .onGet('/favourites')
    .reply(({ params }) =>
      params.cursor ? getSecondResponse() : [200, FIRST_PAGE],
    );
}

test('reaching the end loads the next page', async () => {
  mockPages(() => [200, SECOND_PAGE]);

  await renderScreen('Favourites');

  expect(await screen.findByText('Wool coat')).toBeOnTheScreen();
});

test('a next page that failed loads after a reconnection', async () => {
  let response = [500, {}];
  mockPages(() => response);
  await renderScreen('Favourites');
  await screen.findByRole('button', { name: "Couldn't load more. Retry" });
  response = [200, SECOND_PAGE];

  await setOnline(false);
  await setOnline(true);
  await advanceTime();

  expect(await screen.findByText('Wool coat')).toBeOnTheScreen();
});
