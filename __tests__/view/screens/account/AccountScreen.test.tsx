import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createAccount } from '../../../support/fixtures';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  pressButton,
  renderApp,
  user,
} from '../../../support/renderApp';

async function openProfileTab(account = createAccount()) {
  await renderApp({ account });
  await user.press(screen.getByRole('tab', { name: 'Profile' }));
  await advanceTime();
}

test('the wallet card shows the available balance', async () => {
  mockApi
    .onGet('/wallet')
    .reply(200, { availableMinor: 6400, pendingMinor: 0 });

  await openProfileTab();

  expect(screen.getByText('£64.00')).toBeOnTheScreen();
});

test.each([
  ['moderator', 1],
  ['user', 0],
])('a %s sees %i links to the Moderator console', async (role, expected) => {
  await openProfileTab(createAccount({ role }));

  expect(
    screen.queryAllByRole('button', { name: 'Moderator console' }),
  ).toHaveLength(expected);
});

test('holiday mode pauses the listings after a confirmation', async () => {
  await openProfileTab();
  await user.press(screen.getByRole('switch', { name: 'Holiday mode' }));

  await pressButton('Pause my listings');

  expect(getRequestBodies('patch', '/me/inventory')).toEqual([
    { listingsPaused: true },
  ]);
});
