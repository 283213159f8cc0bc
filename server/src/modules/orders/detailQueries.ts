import {
  type Database,
  hideIdFromPlanner,
  queryRow,
  queryRows,
  type Sql,
  sql,
} from '../../database/query.ts';
import { buildNewestFirstClause, getRowLimit } from '../../http/pagination.ts';
import type { StoredPhoto } from '../media/schemas.ts';
import { IS_UNSHIPPED, ORDER_COLUMNS, type OrderRow } from './queries.ts';
import type {
  OrderCounts,
  OrderEvent,
  OrderLine,
  OrderListQuery,
  OrderRecord,
  OrderReview,
  OrderRole,
  TrackingEvent,
} from './schemas.ts';

export interface OrderLineRow extends Omit<OrderLine, 'photos'> {
  photos: StoredPhoto[];
}

interface OrderSummaryRow extends OrderRow {
  itemId: string;
  threadId: string | null;
  refundStatus: OrderRecord['refundStatus'];
  /** The party whose action the order waits for. */
  awaitedRole: OrderRole | null;
}

export interface OrderDetailRow extends OrderSummaryRow {
  lines: OrderLineRow[];
  events: OrderEvent[];
  trackingEvents: TrackingEvent[];
  reviews: (OrderReview & { removedAt: Date | null })[];
}

const AWAITED_ROLE = sql`
  CASE
    WHEN ${IS_UNSHIPPED} THEN 'seller'
    WHEN status = 'delivered' THEN 'buyer'
    WHEN status = 'disputed'
      AND (SELECT responded_at IS NULL FROM claims WHERE order_id = orders.id) THEN 'seller'
  END
`;

/** In item id order for each order. The first line stands for a bundle. */
export function selectOrderLines(
  database: Database,
  orderIds: string[],
): Promise<(OrderLineRow & { orderId: string })[]> {
  return queryRows(
    database,
    sql`
      SELECT order_id, item_id, price_minor, title, description, brand, size, condition, photos
      FROM order_items
      WHERE order_id = ANY(${orderIds})
      ORDER BY item_id
    `,
  );
}

/** `clause` is the rest of a WHERE clause over `orders`. */
async function selectDetailRows(
  database: Database,
  clause: Sql,
): Promise<OrderDetailRow[]> {
  const orders = await queryRows<OrderSummaryRow>(
    database,
    sql`
      SELECT ${ORDER_COLUMNS}, first_line.item_id, ${AWAITED_ROLE} AS awaited_role,
        (SELECT status FROM refunds WHERE order_id = orders.id) AS refund_status,
        (
          SELECT id FROM threads WHERE item_id = first_line.item_id AND buyer_id = orders.buyer_id
        ) AS thread_id
      FROM orders,
        LATERAL (SELECT min(item_id) AS item_id FROM order_items WHERE order_id = orders.id) first_line
      WHERE ${clause}
    `,
  );
  const orderIds = orders.map(order => order.id);

  function selectChildRows<Row>(
    table: Sql,
    columns: Sql,
    sortColumn: Sql,
  ): Promise<(Row & { orderId: string })[]> {
    return queryRows(
      database,
      sql`SELECT order_id, ${columns} FROM ${table} WHERE order_id = ANY(${orderIds}) ORDER BY ${sortColumn}`,
    );
  }

  const lines = await selectOrderLines(database, orderIds);
  const events = await selectChildRows<OrderEvent>(
    sql`order_events`,
    sql`type, status, created_at`,
    sql`id`,
  );
  const trackingEvents = await selectChildRows<TrackingEvent>(
    sql`tracking_events`,
    sql`type, occurred_at`,
    sql`occurred_at`,
  );
  const reviews = await selectChildRows<OrderDetailRow['reviews'][number]>(
    sql`reviews`,
    sql`id, author_id, stars, text, created_at, removed_at`,
    sql`id`,
  );

  return orders.map(order => ({
    ...order,
    lines: lines.filter(row => row.orderId === order.id),
    events: events.filter(row => row.orderId === order.id),
    trackingEvents: trackingEvents.filter(row => row.orderId === order.id),
    reviews: reviews.filter(row => row.orderId === order.id),
  }));
}

export function selectOrderDetails(
  database: Database,
  orderIds: string[],
): Promise<OrderDetailRow[]> {
  return selectDetailRows(database, sql`id = ANY(${orderIds})`);
}

export function selectOrderPage(
  database: Database,
  userId: string,
  query: OrderListQuery,
): Promise<OrderDetailRow[]> {
  if (query.filter === 'to_send') {
    // Ids follow payment time, and so does the shipping deadline.
    return selectDetailRows(
      database,
      sql`
        seller_id = ${userId} AND ${IS_UNSHIPPED} AND id > ${query.cursor ?? 0}
        ORDER BY id
        LIMIT ${getRowLimit(query)}
      `,
    );
  }

  const userColumn = query.role === 'seller' ? sql`seller_id` : sql`buyer_id`;

  return selectDetailRows(
    database,
    sql`${userColumn} = ${hideIdFromPlanner(userId)} ${buildNewestFirstClause(sql`id`, query)}`,
  );
}

export function selectOrderCounts(
  database: Database,
  userId: string,
): Promise<OrderCounts> {
  return queryRow(
    database,
    sql`
      SELECT count(*)::integer AS action_needed_count,
        count(*) FILTER (WHERE buyer_id = ${userId})::integer AS buyer_action_needed_count,
        count(*) FILTER (WHERE seller_id = ${userId})::integer AS seller_action_needed_count,
        count(*) FILTER (WHERE ${IS_UNSHIPPED})::integer AS to_send_count
      FROM orders
      WHERE (buyer_id = ${userId} AND ${AWAITED_ROLE} = 'buyer')
        OR (seller_id = ${userId} AND ${AWAITED_ROLE} = 'seller')
    `,
  );
}
