export interface PushMessage {
  id: string;
  title: string;
  body: string;
  /** The in-app path that the message opens, such as `/orders/42`. */
  path: string;
}

export type PushListener = (message: PushMessage) => void;
export type Unsubscribe = () => void;

/** The app's feed of new notifications, for adapters that have no vendor. */
export interface PushSource {
  subscribe(listener: PushListener): Unsubscribe;
}

export interface PushService {
  /**
   * Starts delivering the messages of `source` until the returned function is
   * called. Does not prompt for the notification permission.
   */
  register(source: PushSource): Unsubscribe;
  /** Calls `listener` for each message that arrives in the foreground. */
  onMessage(listener: PushListener): Unsubscribe;
  /** Calls `listener` when the user taps a system notification. */
  onOpen(listener: PushListener): Unsubscribe;
}
