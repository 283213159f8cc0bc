import { createWebhookRoute } from '../../http/webhookRoute.ts';
import type { Module } from '../../module.ts';
import { advanceCheckout, advanceDueCheckouts } from './advanceCheckout.ts';
import { registerBundleDiscountRoutes } from './bundleDiscountRoutes.ts';
import { registerCheckoutRoutes } from './routes.ts';

export const checkoutModule: Module = {
  routes: [
    registerCheckoutRoutes,
    registerBundleDiscountRoutes,
    createWebhookRoute('payments', (context, { reference }) =>
      advanceCheckout(context, reference),
    ),
  ],
  recurringJobs: [advanceDueCheckouts],
};
