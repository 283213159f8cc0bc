import { addMinutes } from 'date-fns';
import type { Context } from '../../context.ts';
import { sql } from '../../database/query.ts';
import { withTransaction } from '../../database/transaction.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { processDueRows } from '../../jobs/dueRows.ts';
import { awaitProviderCall } from '../../providers/awaitProviderCall.ts';
import type { Label } from '../../providers/CourierProvider.ts';
import { getProvider } from '../../providers/operatorProviders.ts';
import { getPostalAddress } from '../addresses/service.ts';
import { getOrderContents } from './announcements.ts';
import { applyOrderEvent } from './lifecycle.ts';
import { assertOrderRole, assertUserCanApplyEvent } from './permissions.ts';
import { getLabelKey } from './presenter.ts';
import { lockOrder, selectOrder } from './queries.ts';
import {
  insertLabelRequest,
  scheduleLabelVoid,
  selectShipment,
  type ShipmentRow,
  updateShipmentStatus,
  updateTrackingNo,
} from './shipmentQueries.ts';
import {
  getNextPollTime,
  pollTracking,
  recordTrackingEvents,
} from './tracking.ts';

/** How long after a request with an unknown outcome its label can still appear. */
const LATE_LABEL_MINUTES = 15;

async function saveLabel(
  context: Context,
  shipment: ShipmentRow,
  label: Label,
): Promise<void> {
  const { orderId } = shipment;

  // The file comes first, so that `label_created` always has a label to open.
  await context.mediaStorage.writeFile(getLabelKey(orderId), label.pdf);

  await withTransaction(context.pool, async transaction => {
    const order = await lockOrder(transaction, orderId);
    const now = context.clock.now();

    if (order.status === 'cancelled') {
      await scheduleLabelVoid(transaction, orderId, now);
    } else if (order.status === 'paid') {
      const nextPollAt = getNextPollTime(now);
      await updateTrackingNo(transaction, orderId, label.trackingNo);
      await updateShipmentStatus(transaction, shipment, 'tracking', nextPollAt);
      await applyOrderEvent(context, transaction, order, 'label_created');
    }
  });
}

async function fetchLabel(
  context: Context,
  shipment: ShipmentRow,
): Promise<void> {
  const { orderId, attemptNumber } = shipment;
  const order = await selectOrder(context.pool, orderId);
  const { description } = await getOrderContents(context.pool, orderId);

  if (!order?.senderAddress || !order.deliveryAddress) {
    throw new Error(`order ${orderId} lacks an address for its label`);
  }

  const label = await awaitProviderCall(
    context,
    getProvider(context, 'courier').createLabel({
      reference: orderId,
      idempotencyKey: `label-${orderId}-${attemptNumber}`,
      parcelSize: order.parcelSize,
      description,
      sender: order.senderAddress,
      recipient: order.deliveryAddress,
    }),
  );

  if (label.status === 'refused') {
    await updateShipmentStatus(context.pool, shipment, 'refused');
    context.logger.warn(`order ${orderId}: label refused: ${label.reason}`);
    const message =
      "The courier couldn't make this label. Check your address and try again.";
    throw new ApiError(409, 'label_refused', message);
  }

  await saveLabel(context, shipment, label);
}

/** One label per order: a repeated request finishes or keeps the first one. */
export async function requestLabel(
  context: Context,
  sellerId: string,
  orderId: string,
  senderAddressId: string | undefined,
): Promise<void> {
  // Without a courier, refuse before a request is recorded.
  getProvider(context, 'courier');

  const shipment = await withTransaction(context.pool, async transaction => {
    const order = await lockOrder(transaction, orderId);
    const earlierRequest = await selectShipment(transaction, orderId);
    assertOrderRole(order, sellerId, 'seller');

    if (order.trackingNo && order.status !== 'cancelled') {
      return earlierRequest;
    }

    assertUserCanApplyEvent(order, sellerId, 'label_created');

    if (earlierRequest?.status === 'requested') {
      return earlierRequest;
    }

    if (!senderAddressId) {
      const message = "Choose the address that you're sending from.";
      throw createFieldError('senderAddressId', message);
    }

    await insertLabelRequest(
      transaction,
      orderId,
      await getPostalAddress(transaction, sellerId, senderAddressId),
      context.clock.now(),
    );

    return selectShipment(transaction, orderId);
  });

  if (shipment?.status === 'requested') {
    await fetchLabel(context, shipment);
  }
}

async function voidLabel(
  context: Context,
  shipment: ShipmentRow,
): Promise<void> {
  const { orderId: reference, requestedAt } = shipment;
  const courier = getProvider(context, 'courier');
  // Reading first keeps the idempotency key unused until there is a label to void.
  const courierShipment =
    (await awaitProviderCall(context, courier.getShipment(reference))) &&
    (await awaitProviderCall(
      context,
      courier.voidLabel({ reference, idempotencyKey: `void-${reference}` }),
    ));

  if (courierShipment) {
    await recordTrackingEvents(context, reference, courierShipment);
  }

  if (
    courierShipment ||
    context.clock.now() > addMinutes(requestedAt, LATE_LABEL_MINUTES)
  ) {
    await updateShipmentStatus(context.pool, shipment, 'closed');
  }
}

async function advanceShipment(
  context: Context,
  orderId: string,
): Promise<void> {
  const shipment = await selectShipment(context.pool, orderId);

  switch (shipment?.status) {
    case 'requested':
      return fetchLabel(context, shipment);
    case 'tracking':
      return pollTracking(context, shipment);
    case 'voiding':
      return voidLabel(context, shipment);
  }
}

export function advanceDueShipments(context: Context): Promise<void> {
  const source = { table: sql`shipments`, idColumn: sql`order_id` };
  return processDueRows(context, source, advanceShipment);
}
