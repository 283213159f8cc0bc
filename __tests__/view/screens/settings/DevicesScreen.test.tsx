import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { mockApi, pressButton, renderScreen } from '../../../support/renderApp';

const TIMES = {
  signedInAt: '2027-01-08T09:00:00.000Z',
  lastUsedAt: '2027-01-08T09:00:00.000Z',
};
const CURRENT_DEVICE = { ...TIMES, id: '1', name: 'iPhone', isCurrent: true };
const OTHER_DEVICE = { ...TIMES, id: '2', name: 'Pixel 9', isCurrent: false };

test('a signed-out device leaves the list', async () => {
  mockApi
    .onGet('/me/devices')
    .replyOnce(200, { items: [CURRENT_DEVICE, OTHER_DEVICE] });
  mockApi.onGet('/me/devices').reply(200, { items: [CURRENT_DEVICE] });
  mockApi.onDelete('/me/devices/2').reply(204, '');
  await renderScreen('Devices');

  await pressButton('Sign out of Pixel 9');

  expect(screen.getByText("You're only signed in here.")).toBeOnTheScreen();
});
