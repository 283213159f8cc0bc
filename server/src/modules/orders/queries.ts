import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { PostalAddress } from '../addresses/schemas.ts';
import { getPeriodEnd, getStatusDeadline } from './deadlines.ts';
import type { Amounts, OrderEvent } from './schemas.ts';
import type { Actor, OrderStatus } from './transitions.ts';

export interface OrderRow extends Amounts {
  id: string;
  checkoutId: string;
  buyerId: string;
  sellerId: string;
  status: OrderStatus;
  paymentIntentId: string;
  deliveryAddress: PostalAddress | null;
  senderAddress: PostalAddress | null;
  trackingNo: string | null;
  paidAt: Date;
  shippedAt: Date | null;
  deliveredAt: Date | null;
  completedAt: Date | null;
  deadlineAt: Date | null;
}

/** The columns of `Amounts`, which `checkouts` and `orders` share. */
export const AMOUNT_COLUMNS = sql`
  parcel_size, item_minor, discount_minor, shipping_minor, protection_minor, total_minor
`;

export const ORDER_COLUMNS = sql`
  id, checkout_id, buyer_id, seller_id, status, payment_intent_id, ${AMOUNT_COLUMNS},
  delivery_address, sender_address, tracking_no, paid_at, shipped_at, delivered_at,
  completed_at, deadline_at
`;

export const IS_UNSHIPPED = sql`status IN ('paid', 'label_created')`;

/** Copies the checkout's amounts and address, and its items' listings. */
export async function insertOrder(
  transaction: Transaction,
  checkoutId: string,
  paymentIntentId: string,
  now: Date,
): Promise<OrderRow> {
  const deadlineAt = getStatusDeadline('paid', now, now);
  const order = await queryRow<OrderRow>(
    transaction,
    sql`
      INSERT INTO orders (
        checkout_id, buyer_id, seller_id, delivery_address, ${AMOUNT_COLUMNS},
        payment_intent_id, paid_at, deadline_at, next_attempt_at, reminder_at
      )
      SELECT id, buyer_id, seller_id, delivery_address, ${AMOUNT_COLUMNS},
        ${paymentIntentId}, ${now}, ${deadlineAt}, ${deadlineAt},
        ${getPeriodEnd('shippingReminder', now)}
      FROM checkouts
      WHERE id = ${checkoutId}
      RETURNING ${ORDER_COLUMNS}
    `,
  );

  await executeStatement(
    transaction,
    sql`
      INSERT INTO order_items
        (order_id, item_id, price_minor, title, description, brand, size, condition, photos)
      SELECT ${order.id}, item_id, checkout_items.price_minor,
        title, description, brand, size, condition, photos
      FROM checkout_items
      JOIN items ON items.id = item_id
      WHERE checkout_items.checkout_id = ${checkoutId}
    `,
  );

  return order;
}

export function selectOrder(
  database: Database,
  orderId: string,
): Promise<OrderRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${ORDER_COLUMNS} FROM orders WHERE id = ${orderId}`,
  );
}

/** Serialises every change to the order and to its shipment, claim and reviews. */
export async function lockOrder(
  transaction: Transaction,
  orderId: string,
): Promise<OrderRow> {
  const order = await queryOptionalRow<OrderRow>(
    transaction,
    sql`SELECT ${ORDER_COLUMNS} FROM orders WHERE id = ${orderId} FOR NO KEY UPDATE`,
  );

  if (!order) {
    throw createNotFoundError('order');
  }

  return order;
}

export function updateOrderStatus(
  transaction: Transaction,
  order: OrderRow,
  status: OrderStatus,
  now: Date,
): Promise<OrderRow> {
  const deadlineAt = getStatusDeadline(status, order.paidAt, now);
  const isSent = status === 'shipped' || status === 'delivered';

  return queryRow(
    transaction,
    sql`
      UPDATE orders
      SET status = ${status},
        shipped_at = ${order.shippedAt ?? (isSent ? now : null)},
        delivered_at = ${status === 'delivered' ? now : order.deliveredAt},
        completed_at = ${status === 'completed' ? now : null},
        deadline_at = ${deadlineAt},
        next_attempt_at = ${deadlineAt},
        reminder_at = CASE WHEN ${status === 'label_created'} THEN reminder_at END
      WHERE id = ${order.id}
      RETURNING ${ORDER_COLUMNS}
    `,
  );
}

export async function insertOrderEvent(
  transaction: Transaction,
  orderId: string,
  { type, actor, status, createdAt }: OrderEvent & { actor: Actor },
): Promise<void> {
  await executeStatement(
    transaction,
    sql`
      INSERT INTO order_events (order_id, type, actor, status, created_at)
      VALUES (${orderId}, ${type}, ${actor}, ${status}, ${createdAt})
    `,
  );
}

/** Clears the reminder of one due order, and returns that order locked. */
export function takeDueReminder(
  transaction: Transaction,
  now: Date,
): Promise<OrderRow | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      UPDATE orders
      SET reminder_at = NULL
      WHERE id = (
        SELECT id FROM orders WHERE reminder_at <= ${now} LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED
      )
      RETURNING ${ORDER_COLUMNS}
    `,
  );
}

export async function incrementSaleCount(
  transaction: Transaction,
  sellerId: string,
  isFastShipment: boolean,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`
      UPDATE users
      SET sale_count = sale_count + 1,
        fast_shipment_count = fast_shipment_count + ${Number(isFastShipment)}
      WHERE id = ${sellerId}
    `,
  );
}
