import { createWebhookRoute } from '../../http/webhookRoute.ts';
import type { Module } from '../../module.ts';
import {
  cancelUnshippedOrders,
  completeDeliveredOrders,
  sendShippingReminders,
} from './deadlineJobs.ts';
import { pushOrderUpdate } from './events.ts';
import { advanceDueShipments } from './labels.ts';
import { attemptDueRefunds } from './refunds.ts';
import { registerOrderRoutes } from './routes.ts';
import { syncTracking } from './tracking.ts';

export const ordersModule: Module = {
  routes: [
    registerOrderRoutes,
    createWebhookRoute('courier', (context, { reference }) =>
      syncTracking(context, reference),
    ),
  ],
  recurringJobs: [
    cancelUnshippedOrders,
    completeDeliveredOrders,
    advanceDueShipments,
    sendShippingReminders,
    attemptDueRefunds,
  ],
  events: { order_updated: pushOrderUpdate },
};
