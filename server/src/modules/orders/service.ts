import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import { loadUsers } from '../users/service.ts';
import {
  type OrderDetailRow,
  selectOrderDetails,
  selectOrderPage,
} from './detailQueries.ts';
import { requestLabel } from './labels.ts';
import { applyOrderEvent } from './lifecycle.ts';
import {
  assertOrderRole,
  assertUserCanApplyEvent,
  getOrderRole,
} from './permissions.ts';
import { toOrder } from './presenter.ts';
import { lockOrder } from './queries.ts';
import type { Order, OrderListQuery } from './schemas.ts';
import { syncTracking } from './tracking.ts';
import { type OrderEventType, TRANSITIONS } from './transitions.ts';

export async function getOrderDetailRow(
  context: Context,
  orderId: string,
): Promise<OrderDetailRow> {
  const [row] = await selectOrderDetails(context.pool, [orderId]);

  if (!row) {
    throw createNotFoundError('order');
  }

  return row;
}

export async function getOrder(
  context: Context,
  userId: string,
  orderId: string,
): Promise<Order> {
  const row = await getOrderDetailRow(context, orderId);
  const getUser = await loadUsers(context, [row.buyerId, row.sellerId]);

  return toOrder(context, row, userId, getUser);
}

export async function listOrders(
  context: Context,
  userId: string,
  query: OrderListQuery,
): Promise<Page<Order>> {
  const rows = await selectOrderPage(context.pool, userId, query);
  const getUser = await loadUsers(
    context,
    rows.flatMap(row => [row.buyerId, row.sellerId]),
  );

  return createPage(rows, query, row => toOrder(context, row, userId, getUser));
}

/** Succeeds without a change if the order is already in the event's status, as on a retry. */
async function applyUserEvent(
  context: Context,
  userId: string,
  orderId: string,
  eventType: OrderEventType,
): Promise<Order> {
  const { actor, to: targetStatus } = TRANSITIONS[eventType];

  await withTransaction(context.pool, async transaction => {
    // The row lock serialises this call with claims, courier events and deadlines.
    const order = await lockOrder(transaction, orderId);
    assertOrderRole(order, userId, actor);

    if (order.status !== targetStatus) {
      assertUserCanApplyEvent(order, userId, eventType);
      await applyOrderEvent(context, transaction, order, eventType);
    }
  });

  return getOrder(context, userId, orderId);
}

export async function createOrderLabel(
  context: Context,
  sellerId: string,
  orderId: string,
  senderAddressId: string | undefined,
): Promise<Order> {
  await requestLabel(context, sellerId, orderId, senderAddressId);
  return getOrder(context, sellerId, orderId);
}

export function shipOrder(
  context: Context,
  sellerId: string,
  orderId: string,
): Promise<Order> {
  return applyUserEvent(context, sellerId, orderId, 'seller_shipped');
}

export function confirmOrder(
  context: Context,
  buyerId: string,
  orderId: string,
): Promise<Order> {
  return applyUserEvent(context, buyerId, orderId, 'buyer_confirmed');
}

export async function cancelOrder(
  context: Context,
  userId: string,
  orderId: string,
): Promise<Order> {
  const order = await getOrderDetailRow(context, orderId);
  const role = getOrderRole(order, userId);

  // The parcel may have been scanned without the webhook having arrived.
  if (role === 'seller' && order.status === 'label_created') {
    await syncTracking(context, orderId);
  }

  return applyUserEvent(context, userId, orderId, `${role}_cancelled`);
}
