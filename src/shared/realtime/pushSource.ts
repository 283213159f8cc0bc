import type {
  PushListener,
  PushMessage,
  PushSource,
} from '../../services/PushService';

const listeners = new Set<PushListener>();

/** With no push vendor, the socket's frames feed `PushService` through this source. */
export const pushSource: PushSource = {
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export function publishPushMessage(message: PushMessage): void {
  listeners.forEach(listener => listener(message));
}
