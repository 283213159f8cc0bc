import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import {
  type EventPayloads,
  publishAfterCommit,
} from '../../realtime/events.ts';
import type { OrderRow } from './queries.ts';

declare module '../../realtime/events.ts' {
  interface EventPayloads {
    order_updated: { orderId: string; userIds: string[] };
  }
}

/** Makes an open order screen of either party reload. */
export function publishOrderUpdated(
  context: Context,
  transaction: Transaction,
  order: OrderRow,
): void {
  publishAfterCommit(context, transaction, 'order_updated', {
    orderId: order.id,
    userIds: [order.buyerId, order.sellerId],
  });
}

export function pushOrderUpdate(
  context: Context,
  { orderId, userIds }: EventPayloads['order_updated'],
): void {
  for (const userId of userIds) {
    context.sockets.broadcast(`user:${userId}`, {
      type: 'order.updated',
      data: { orderId },
    });
  }
}
