import { createWebhookRoute } from '../../http/webhookRoute.ts';
import type { Module } from '../../module.ts';
import { advanceDueWithdrawals, handlePayoutWebhook } from './payouts.ts';
import { registerWithdrawalRoutes } from './routes.ts';

export const withdrawalsModule: Module = {
  routes: [
    registerWithdrawalRoutes,
    createWebhookRoute('payouts', handlePayoutWebhook),
  ],
  recurringJobs: [advanceDueWithdrawals],
};
