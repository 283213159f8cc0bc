import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import {
  displayNotification,
  parseNotification,
} from '../../../src/services/native/systemNotifications';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const message = {
  id: '1',
  title: 'New message',
  body: 'M&S <b>coat',
  path: '/threads/7',
};

async function getDisplayedNotification() {
  await displayNotification(message);
  return jest.mocked(notifee.displayNotification).mock.lastCall?.[0] ?? {};
}

test('text is escaped on Android only', async () => {
  expect((await getDisplayedNotification()).body).toBe(
    Platform.select({ ios: 'M&S <b>coat', android: 'M&amp;S &lt;b>coat' }),
  );
});

test('a displayed notification parses to the original message', async () => {
  expect(parseNotification(await getDisplayedNotification())).toEqual(message);
});

test('parseNotification rejects a notification without a message', () => {
  expect(() => parseNotification({ id: '9' })).toThrow('notification 9');
});
