import type { ErrorBody, Notification } from '../api/generatedApi';

/** Maps each frame type to its data. A feature adds its own by declaration merging. */
export interface ServerFrames {
  /** Arrives on every connection. Frames may have been missed since the last one. */
  ready: object;
  pong: object;
  error: ErrorBody & { request: { type?: string; data?: unknown } | null };
  'notification.new': Notification;
}

export type FrameType = keyof ServerFrames;
