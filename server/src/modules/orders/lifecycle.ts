import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { endPurchaseLock } from '../items/purchaseLock.ts';
import { addWalletEntry, type WalletEntryKind } from '../wallet/entries.ts';
import { announceOrderChange } from './announcements.ts';
import { getPeriodEnd } from './deadlines.ts';
import {
  incrementSaleCount,
  insertOrder,
  insertOrderEvent,
  type OrderRow,
  updateOrderStatus,
} from './queries.ts';
import { insertRefund } from './refundQueries.ts';
import { scheduleLabelVoid } from './shipmentQueries.ts';
import {
  canApplyEvent,
  type OrderEventType,
  TRANSITIONS,
} from './transitions.ts';

function addSaleEntry(
  transaction: Transaction,
  { id: orderId, sellerId: userId, itemMinor: amountMinor }: OrderRow,
  kind: WalletEntryKind,
  now: Date,
): Promise<void> {
  return addWalletEntry(
    transaction,
    { userId, kind, amountMinor, orderId },
    now,
  );
}

/** Turns a captured checkout into a `paid` order, which takes over its purchase lock. */
export async function createPaidOrder(
  context: Context,
  transaction: Transaction,
  checkoutId: string,
  paymentIntentId: string,
): Promise<void> {
  const now = context.clock.now();
  const order = await insertOrder(
    transaction,
    checkoutId,
    paymentIntentId,
    now,
  );

  await insertOrderEvent(transaction, order.id, {
    type: 'paid',
    actor: 'buyer',
    status: 'paid',
    createdAt: now,
  });
  await addSaleEntry(transaction, order, 'sale_pending', now);
  await announceOrderChange(context, transaction, order, 'paid');
}

async function settleEndedOrder(
  context: Context,
  transaction: Transaction,
  order: OrderRow,
  now: Date,
): Promise<void> {
  const { status } = order;

  if (status === 'completed') {
    await addSaleEntry(transaction, order, 'sale_released', now);
    await endPurchaseLock(context, transaction, order.checkoutId, status);
  }

  if (status === 'cancelled' || status === 'refunded') {
    await addSaleEntry(transaction, order, 'refund_reversal', now);
    await insertRefund(transaction, order.id, now);
    await endPurchaseLock(context, transaction, order.checkoutId, status);
  }

  if (status === 'cancelled') {
    await scheduleLabelVoid(transaction, order.id, now);
  }
}

/**
 * The only code that changes an order's status. `order` comes from `lockOrder`.
 * Further rows are locked in the sequence user, wallet, items, chat thread,
 * which every other transaction also follows.
 */
export async function applyOrderEvent(
  context: Context,
  transaction: Transaction,
  order: OrderRow,
  eventType: OrderEventType,
): Promise<OrderRow> {
  if (!canApplyEvent(order.status, eventType)) {
    throw new Error(
      `order ${order.id}: event ${eventType} is invalid in status ${order.status}`,
    );
  }

  const now = context.clock.now();
  const { actor, to: status } = TRANSITIONS[eventType];
  const updatedOrder = await updateOrderStatus(transaction, order, status, now);
  const isJustShipped = !order.shippedAt && updatedOrder.shippedAt !== null;

  await insertOrderEvent(transaction, order.id, {
    type: eventType,
    actor,
    status,
    createdAt: now,
  });

  if (isJustShipped || eventType === 'shipping_deadline_passed') {
    const isFast = now <= getPeriodEnd('fastShipping', order.paidAt);
    await incrementSaleCount(transaction, order.sellerId, isFast);
  }

  await settleEndedOrder(context, transaction, updatedOrder, now);
  await announceOrderChange(context, transaction, updatedOrder, eventType);

  return updatedOrder;
}
