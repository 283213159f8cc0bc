import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import { permissions } from '../../../src/services/native/permissions';
import type { PermissionName } from '../../../src/services/Permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

test.each<[SystemStatus, string]>([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the system status %s maps to %s', async (systemStatus, expected) => {
  jest.mocked(check).mockResolvedValue(systemStatus);

  expect(await permissions.getStatus('camera')).toBe(expected);
});

test.each<[PermissionName, string, string]>([
  ['camera', 'ios.permission.CAMERA', 'android.permission.CAMERA'],
  [
    'microphone',
    'ios.permission.MICROPHONE',
    'android.permission.RECORD_AUDIO',
  ],
])(
  "a %s request names the platform's permission",
  async (name, ios, android) => {
    await permissions.requestPermission(name);

    expect(request).toHaveBeenCalledWith(
      Platform.select<string>({ ios, android }),
    );
  },
);

test('the notification status comes from the notification settings', async () => {
  jest
    .mocked(checkNotifications)
    .mockResolvedValue({ status: 'denied', settings: {} });

  expect(await permissions.getStatus('notifications')).toBe('requestable');
});

test('a blocked notification request returns denied', async () => {
  jest
    .mocked(requestNotifications)
    .mockResolvedValue({ status: 'blocked', settings: {} });

  expect(await permissions.requestPermission('notifications')).toBe('denied');
});

test("openSettings opens the app's page in the system settings", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
