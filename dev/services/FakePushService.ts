import type {
  PushListener,
  PushMessage,
  PushService,
  PushSource,
  Unsubscribe,
} from '../../src/services/PushService';

/** Delivers every message in the foreground, and emits scripted alerts. */
export class FakePushService implements PushService {
  private readonly messageListeners = new Set<PushListener>();
  private readonly openListeners = new Set<PushListener>();

  register(source: PushSource): Unsubscribe {
    return source.subscribe(message => this.emitMessage(message));
  }

  onMessage(listener: PushListener): Unsubscribe {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  onOpen(listener: PushListener): Unsubscribe {
    this.openListeners.add(listener);
    return () => this.openListeners.delete(listener);
  }

  /** Simulates the arrival of `message` in the foreground. */
  emitMessage(message: PushMessage): void {
    this.messageListeners.forEach(listener => listener(message));
  }

  /** Simulates a tap on the system notification for `message`. */
  emitOpen(message: PushMessage): void {
    this.openListeners.forEach(listener => listener(message));
  }
}

export const fakePushService = new FakePushService();
