import {
  type Database,
  executeStatement,
  queryOptionalRow,
  sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getLeaseExpiry } from '../../jobs/dueRows.ts';
import type { PostalAddress } from '../addresses/schemas.ts';
import type { TrackingEvent } from './schemas.ts';

export interface ShipmentRow {
  orderId: string;
  status: 'requested' | 'refused' | 'tracking' | 'voiding' | 'closed';
  attemptNumber: number;
  requestedAt: Date;
}

export function selectShipment(
  database: Database,
  orderId: string,
): Promise<ShipmentRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT order_id, status, attempt_number, requested_at FROM shipments WHERE order_id = ${orderId}`,
  );
}

/** Records the first request for a label, or the one that follows a refusal. */
export async function insertLabelRequest(
  transaction: Transaction,
  orderId: string,
  senderAddress: PostalAddress,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`UPDATE orders SET sender_address = ${senderAddress} WHERE id = ${orderId}`,
  );
  await executeStatement(
    transaction,
    sql`
      INSERT INTO shipments (order_id, status, requested_at, next_attempt_at)
      VALUES (${orderId}, 'requested', ${now}, ${getLeaseExpiry(now)})
      ON CONFLICT (order_id) DO UPDATE
      SET status = excluded.status,
        attempt_number = shipments.attempt_number + 1,
        requested_at = excluded.requested_at,
        next_attempt_at = excluded.next_attempt_at
    `,
  );
}

export async function updateTrackingNo(
  transaction: Transaction,
  orderId: string,
  trackingNo: string,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`UPDATE orders SET tracking_no = ${trackingNo} WHERE id = ${orderId}`,
  );
}

/** A compare-and-set: it does nothing if the shipment has changed since `shipment` was read. */
export async function updateShipmentStatus(
  database: Database,
  shipment: ShipmentRow,
  status: ShipmentRow['status'],
  nextAttemptAt: Date | null = null,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE shipments
      SET status = ${status}, next_attempt_at = ${nextAttemptAt}
      WHERE order_id = ${shipment.orderId}
        AND status = ${shipment.status}
        AND attempt_number = ${shipment.attemptNumber}
    `,
  );
}

/** Does nothing for an order whose seller never asked for a label. */
export async function scheduleLabelVoid(
  transaction: Transaction,
  orderId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`UPDATE shipments SET status = 'voiding', next_attempt_at = ${now} WHERE order_id = ${orderId}`,
  );
}

/** Returns the number of events that are new. */
export function insertTrackingEvents(
  transaction: Transaction,
  orderId: string,
  events: TrackingEvent[],
): Promise<number> {
  const types = events.map(event => event.type);
  const times = events.map(event => event.occurredAt);

  return executeStatement(
    transaction,
    sql`
      INSERT INTO tracking_events (order_id, type, occurred_at)
      SELECT ${orderId}, * FROM unnest(${types}::text[], ${times}::timestamptz[])
      ON CONFLICT DO NOTHING
    `,
  );
}
