import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  type Notification,
} from 'react-native-notify-kit';
import type { PushMessage } from '../PushService';

/** The Android module parses text as HTML, and messages quote users' text. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }

  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}

export async function displayNotification(message: PushMessage): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'activity',
    name: 'Orders, messages and alerts',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

  await notifee.displayNotification({
    id: message.id,
    title: escapeText(message.title),
    body: escapeText(message.body),
    data: { ...message },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: '#1E3A8A',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

/** Returns the message that `displayNotification` stored in `notification`. */
export function parseNotification(notification: Notification): PushMessage {
  const { id, title, body, path } = notification.data ?? {};

  if (
    typeof id !== 'string' ||
    typeof title !== 'string' ||
    typeof body !== 'string' ||
    typeof path !== 'string'
  ) {
    throw new Error(
      `notification ${notification.id}: data is not a PushMessage`,
    );
  }

  return { id, title, body, path };
}
