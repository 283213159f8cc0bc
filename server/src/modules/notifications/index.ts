import type { Module } from '../../module.ts';
import { registerAppLinkRoute } from './appLinks.ts';
import { registerNotificationRoutes } from './routes.ts';
import { emailNotification, pushNotification } from './service.ts';

export const notificationsModule: Module = {
  routes: [registerNotificationRoutes, registerAppLinkRoute],
  jobs: { email_notification: emailNotification },
  events: { notification_created: pushNotification },
};
