import { addHours } from 'date-fns';
import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { awaitProviderCall } from '../../providers/awaitProviderCall.ts';
import type { Shipment } from '../../providers/CourierProvider.ts';
import { getProvider } from '../../providers/operatorProviders.ts';
import { flagForModerators } from '../audit/moderatorFlags.ts';
import { publishOrderUpdated } from './events.ts';
import { applyOrderEvent } from './lifecycle.ts';
import { lockOrder, selectOrder } from './queries.ts';
import {
  insertTrackingEvents,
  selectShipment,
  type ShipmentRow,
  updateShipmentStatus,
} from './shipmentQueries.ts';
import { canApplyEvent, type OrderStatus } from './transitions.ts';

const TRACKED_STATUSES: OrderStatus[] = [
  'label_created',
  'shipped',
  'disputed',
];

export function getNextPollTime(now: Date): Date {
  return addHours(now, 1);
}

/** Idempotent, and independent of the order in which the courier's events arrive. */
export async function recordTrackingEvents(
  context: Context,
  orderId: string,
  { events }: Shipment,
): Promise<void> {
  if (events.length === 0) {
    return;
  }

  await withTransaction(context.pool, async transaction => {
    let order = await lockOrder(transaction, orderId);

    if ((await insertTrackingEvents(transaction, orderId, events)) > 0) {
      publishOrderUpdated(context, transaction, order);
    }

    for (const { type } of events) {
      const eventType = `courier_${type}` as const;

      if (canApplyEvent(order.status, eventType)) {
        order = await applyOrderEvent(context, transaction, order, eventType);
      }
    }

    if (order.status === 'cancelled') {
      await flagForModerators(
        transaction,
        {
          type: 'scan_after_cancellation',
          subjectType: 'order',
          subjectId: orderId,
          description:
            'The courier took the parcel, although the order was cancelled and refunded.',
        },
        context.clock.now(),
      );
    }
  });
}

/** Reads the courier's state into the order. Throws a 503 while the courier is unavailable. */
export async function syncTracking(
  context: Context,
  orderId: string,
): Promise<void> {
  if (!(await selectShipment(context.pool, orderId))) {
    return;
  }

  const shipment = await awaitProviderCall(
    context,
    getProvider(context, 'courier').getShipment(orderId),
  );

  if (shipment) {
    await recordTrackingEvents(context, orderId, shipment);
  }
}

/** Makes up for lost webhooks, for as long as the order waits for its parcel. */
export async function pollTracking(
  context: Context,
  shipment: ShipmentRow,
): Promise<void> {
  const order = await selectOrder(context.pool, shipment.orderId);

  if (!order || !TRACKED_STATUSES.includes(order.status)) {
    return updateShipmentStatus(context.pool, shipment, 'closed');
  }

  await syncTracking(context, order.id);

  const nextPollAt = getNextPollTime(context.clock.now());
  await updateShipmentStatus(context.pool, shipment, 'tracking', nextPollAt);
}
