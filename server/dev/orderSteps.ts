import { randomUUID } from 'node:crypto';
import type { Checkout, Quote } from '../src/modules/checkout/schemas.ts';
import type { Order, TrackingEvent } from '../src/modules/orders/schemas.ts';
import { type ApiClient, unwrapResponse } from './apiClient.ts';

export interface PaymentDetails {
  addressId: string;
  cardId: string;
}

/** Pays the quoted total, as the Checkout screen does. */
export async function payForItems(
  buyer: ApiClient,
  itemIds: string[],
  { addressId, cardId }: PaymentDetails,
): Promise<Checkout> {
  const quote = await unwrapResponse(
    buyer.post<Quote>('/checkout-quotes', { itemIds }),
  );

  return unwrapResponse(
    buyer.post<Checkout>(
      '/checkouts',
      { itemIds, addressId, cardId, expectedTotalMinor: quote.totalMinor },
      { 'idempotency-key': randomUUID() },
    ),
  );
}

/** Makes the fake courier record the event and send its webhook. */
export async function addTrackingEvent(
  seller: ApiClient,
  orderId: string,
  type: TrackingEvent['type'],
): Promise<void> {
  const order = await unwrapResponse(seller.get<Order>(`/orders/${orderId}`));
  await unwrapResponse(
    seller.post(`/dev/shipments/${order.trackingNo}/events`, { type }),
  );
}
