import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressControl } from '../../support/discoveryFixtures';
import { createItem, createPage, createUser } from '../../support/fixtures';
import {
  advanceTime,
  mockApi,
  pressButton,
  renderApp,
  renderScreen,
} from '../../support/renderApp';

const FAVOURITE_LABEL = 'Favourite Leaf print sundress';
const NETWORK_MESSAGE =
  "We can't reach Rehang. Check your connection and try again.";

function renderFeed() {
  mockApi.onGet('/feeds/personalized').reply(200, createPage([createItem()]));
  return renderApp();
}

function getLastToastMessage() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock
    .lastCall?.[0];
}

test('a favourite outlasts an earlier request for the favourite ids', async () => {
  let sendIds;
  mockApi
    .onGet('/favourites/ids')
    .reply(() => new Promise(resolve => (sendIds = resolve)));
  mockApi.onPut('/items/10/favourite').reply(200, { favouriteCount: 1 });
  await renderFeed();
  await pressControl('checkbox', FAVOURITE_LABEL);

  sendIds([200, { ids: [] }]);
  await advanceTime();

  expect(
    screen.getByRole('checkbox', { name: FAVOURITE_LABEL, checked: true }),
  ).toHaveTextContent('1');
});

test('a favourite that fails offline says why', async () => {
  mockApi.onPut('/items/10/favourite').networkError();
  await renderFeed();

  await pressControl('checkbox', FAVOURITE_LABEL);

  expect(getLastToastMessage()).toBe(NETWORK_MESSAGE);
});

test('a follow that fails offline says why', async () => {
  mockApi.onGet('/users/2').reply(200, createUser());
  mockApi.onGet('/follows/ids').reply(200, { ids: [] });
  mockApi.onPut('/users/2/follow').networkError();
  await renderScreen('Profile', { userId: '2' });

  await pressButton('Follow maya_k');

  expect(getLastToastMessage()).toBe(NETWORK_MESSAGE);
});
