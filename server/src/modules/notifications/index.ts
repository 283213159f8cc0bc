import type { Module } from '../../module.ts';
import { registerNotificationRoutes } from './routes.ts';
import { emailNotification, pushNotification } from './service.ts';

export const notificationsModule: Module = {
  routes: [registerNotificationRoutes],
  jobs: { email_notification: emailNotification },
  events: { notification_created: pushNotification },
};
