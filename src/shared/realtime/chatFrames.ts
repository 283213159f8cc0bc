import type { Message } from '../api/generatedApi';

export interface ReadReceipt {
  threadId: string;
  userId: string;
  lastReadId: string;
  readAt: string;
}

declare module './frames' {
  interface ServerFrames {
    'message.new': Message;
    'message.removed': Message;
    'message.alert': { threadId: string; title: string; body: string };
    'thread.read': ReadReceipt;
  }
}
