import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeServices } from '../../../support/fakeServices';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

const PATH = '/me/notification-preferences';

async function renderSettings({
  status = 'granted',
  requestResult = status,
} = {}) {
  const { permissions } = createFakeServices(null);
  permissions.getStatus.mockResolvedValue(status);
  permissions.requestPermission.mockResolvedValue(requestResult);
  mockApi.onGet(PATH).reply(200, { mutedPushTopics: [], mutedEmailTopics: [] });
  await renderScreen('NotificationSettings', undefined, {
    services: { permissions },
  });

  return permissions;
}

async function pressSwitch(name) {
  await user.press(screen.getByRole('switch', { name }));
  await advanceTime();
}

test('a switch saves its own channel and topic', async () => {
  mockApi.onPatch(PATH).reply(204, '');
  await renderSettings();

  await pressSwitch('Messages by email');

  expect(getRequestBodies('patch', PATH)).toEqual([
    { channel: 'email', topic: 'messages', isEnabled: false },
  ]);
});

test('a switch moves back when saving fails', async () => {
  mockApi.onPatch(PATH).networkError();
  await renderSettings();

  await pressSwitch('Messages by email');

  expect(
    screen.getByRole('switch', { name: 'Messages by email' }),
  ).toBeChecked();
});

test('a denied permission leads to the system settings', async () => {
  const permissions = await renderSettings({ status: 'denied' });

  await pressButton('Open phone settings');

  expect(permissions.openSettings).toHaveBeenCalled();
});

test('a block that only a request reveals is still explained after returning to the app', async () => {
  await renderSettings({ status: 'requestable', requestResult: 'denied' });
  await pressButton('Allow notifications');

  const [, listener] = AppState.addEventListener.mock.calls.at(-1);
  await act(async () => listener('active'));

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});
