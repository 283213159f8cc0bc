import { AppState } from 'react-native';
import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type {
  PushListener,
  PushMessage,
  PushService,
  PushSource,
  Unsubscribe,
} from '../PushService';
import { displayNotification, parseNotification } from './systemNotifications';

/**
 * Call this once, while the entry file loads: Android delivers a tap to the
 * background handler before any component mounts.
 */
export function createPushService(): PushService {
  const messageListeners = new Set<PushListener>();
  const openListeners = new Set<PushListener>();
  let lastOpenedId: string | null = null;
  // A tap that starts the app precedes the first onOpen call.
  let pendingOpen: PushMessage | null = null;

  function deliverMessage(message: PushMessage): void {
    if (AppState.currentState === 'background') {
      displayNotification(message).catch(console.error);
    } else {
      messageListeners.forEach(listener => listener(message));
    }
  }

  function deliverOpen(notification: Notification): void {
    const message = parseNotification(notification);

    // A cold start reports one tap as an event and as the initial notification.
    if (message.id === lastOpenedId) {
      return;
    }
    lastOpenedId = message.id;

    if (openListeners.size === 0) {
      pendingOpen = message;
    } else {
      openListeners.forEach(listener => listener(message));
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) {
      deliverOpen(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  notifee
    .getInitialNotification()
    .then(initial => initial && deliverOpen(initial.notification))
    .catch(console.error);

  return {
    register(source: PushSource): Unsubscribe {
      return source.subscribe(deliverMessage);
    },

    onMessage(listener: PushListener): Unsubscribe {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },

    onOpen(listener: PushListener): Unsubscribe {
      openListeners.add(listener);

      if (pendingOpen) {
        listener(pendingOpen);
        pendingOpen = null;
      }

      return () => openListeners.delete(listener);
    },
  };
}
