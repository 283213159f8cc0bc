import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../support/discoveryFixtures';
import { createPage, createUser } from '../../../support/fixtures';
import {
  mockApi,
  navigationRef,
  pressButton,
  renderScreen,
} from '../../../support/renderApp';

function renderFollowing() {
  mockApi.onGet('/follows/ids').reply(200, { ids: ['2'] });
  mockApi.onGet('/follows').replyOnce(200, createPage([createUser()]));
  mockApi.onGet('/follows').reply(200, createPage());

  return renderScreen('Following');
}

test("a row opens the member's profile", async () => {
  await renderFollowing();

  await pressControl('link', /maya_k/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Profile',
    params: { userId: '2' },
  });
});

test('unfollowing the last member shows the empty state', async () => {
  mockApi.onDelete('/users/2/follow').reply(200, createUser());
  await renderFollowing();

  await pressButton('Following maya_k');

  expect(screen.getByText("You're not following anyone")).toBeOnTheScreen();
});
