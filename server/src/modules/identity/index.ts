import { createWebhookRoute } from '../../http/webhookRoute.ts';
import type { Module } from '../../module.ts';
import { pollDueVerifications, syncVerification } from './outcomes.ts';
import { registerIdentityRoutes } from './routes.ts';

export const identityModule: Module = {
  routes: [
    registerIdentityRoutes,
    createWebhookRoute('identity', (context, { reference }) =>
      syncVerification(context, reference),
    ),
  ],
  recurringJobs: [pollDueVerifications],
};
