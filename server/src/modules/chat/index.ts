import type { Module } from '../../module.ts';
import {
  deliverMessage,
  deliverReadReceipt,
  deliverRemoval,
} from './delivery.ts';
import { messageSendHandler, threadReadHandler } from './frames.ts';
import { registerChatRoutes } from './routes.ts';
import { emailUnreadThread, enqueueUnreadEmails } from './unreadEmails.ts';

export const chatModule: Module = {
  routes: [registerChatRoutes],
  frames: [messageSendHandler, threadReadHandler],
  events: {
    message_created: deliverMessage,
    message_removed: deliverRemoval,
    thread_read: deliverReadReceipt,
  },
  jobs: { email_unread_thread: emailUnreadThread },
  recurringJobs: [enqueueUnreadEmails],
};
