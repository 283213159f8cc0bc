import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressControl, SERVER_ERROR } from '../../../support/discoveryFixtures';
import { createPage, createUser } from '../../../support/fixtures';
import { mockApi, pressButton, renderScreen } from '../../../support/renderApp';

function renderProfile(fields = {}, { isBlocked = false } = {}) {
  const member = createUser({ followerCount: 4, ...fields });
  mockApi.onGet(`/users/${member.id}`).reply(200, member);
  mockApi.onGet(`/users/${member.id}/block`).reply(200, { isBlocked });
  mockApi.onGet('/follows/ids').reply(200, { ids: [] });
  mockApi.onGet('/items').reply(200, createPage());

  return renderScreen('Profile', { userId: member.id });
}

test('following raises the follower count', async () => {
  mockApi.onPut('/users/2/follow').reply(200, createUser());
  await renderProfile();

  await pressButton('Follow maya_k');

  expect(screen.getByText(/5 followers/)).toBeOnTheScreen();
});

test('a failed follow is reverted', async () => {
  mockApi.onPut('/users/2/follow').reply(500, SERVER_ERROR);
  await renderProfile();

  await pressButton('Follow maya_k');

  expect(screen.getByRole('button', { name: 'Follow maya_k' })).toBeEnabled();
  expect(screen.getByText(/4 followers/)).toBeOnTheScreen();
});

test('a badge is explained on tap', async () => {
  await renderProfile({ badges: ['fast_shipper'] });

  await pressButton('Fast shipper');

  expect(screen.getByText(/within 2 days/)).toBeOnTheScreen();
});

test("another member's review can be reported", async () => {
  const review = {
    id: '8',
    authorId: '3',
    author: createUser({ id: '3', username: 'tomas' }),
    authorRole: 'buyer',
    stars: 5,
    text: 'Lovely.',
    createdAt: '2027-01-08T09:00:00.000Z',
  };
  mockApi.onGet('/users/2/reviews').reply(200, createPage([review]));
  await renderProfile({ ratingCount: 1, ratingAvg: 5 });
  await pressControl('tab', 'Reviews 1');

  await pressButton("Report tomas's review");

  expect(screen.getByRole('heading', { name: /^Report/ })).toBeOnTheScreen();
});

test('a blocked member cannot be followed', async () => {
  await renderProfile({}, { isBlocked: true });

  expect(screen.getByText(/You've blocked this member/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Follow maya_k' })).toBeNull();
});

test("the user's own profile offers editing", async () => {
  await renderProfile({ id: '1' });

  expect(
    screen.getByRole('button', { name: 'Edit profile' }),
  ).toBeOnTheScreen();
});

test("the user's own profile has no report or block menu", async () => {
  await renderProfile({ id: '1' });

  expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
});

test('a deleted member has no profile', async () => {
  await renderProfile({ deletedAt: '2027-01-08T09:00:00.000Z' });

  expect(screen.getByText('This member has left Rehang')).toBeOnTheScreen();
});
