import { addMinutes } from 'date-fns';
import type { Context } from '../../context.ts';
import { sql } from '../../database/query.ts';
import { withTransaction } from '../../database/transaction.ts';
import { processDueRows } from '../../jobs/dueRows.ts';
import { awaitProviderCall } from '../../providers/awaitProviderCall.ts';
import { getProvider } from '../../providers/operatorProviders.ts';
import type { Payment } from '../../providers/PaymentProvider.ts';
import { endPurchaseLock } from '../items/purchaseLock.ts';
import { markOffersUsed } from '../offers/acceptedOffers.ts';
import { createPaidOrder } from '../orders/lifecycle.ts';
import {
  type CancellationReason,
  type CheckoutRow,
  clearDeliveryAddress,
  selectCheckout,
  updateActionUrl,
  updateCheckoutStatus,
} from './queries.ts';

/** How long after the deadline an authorisation with an unknown outcome can still appear. */
const LATE_AUTHORIZATION_MINUTES = 5;

/** Releases the items. Without a `reason` the card was declined, and nothing is left to cancel. */
export async function abortCheckout(
  context: Context,
  { id, status }: CheckoutRow,
  reason?: CancellationReason,
): Promise<void> {
  const to = reason ? 'cancelling' : 'failed';

  await withTransaction(context.pool, async transaction => {
    if (
      await updateCheckoutStatus(transaction, id, { from: status, to, reason })
    ) {
      await clearDeliveryAddress(transaction, id);
      await endPurchaseLock(context, transaction, id, 'unpaid');
    }
  });
}

function readPayment(
  context: Context,
  checkoutId: string,
): Promise<Payment | undefined> {
  const payments = getProvider(context, 'payments');
  return awaitProviderCall(context, payments.getPayment(checkoutId));
}

async function authorizePayment(
  context: Context,
  checkout: CheckoutRow,
): Promise<void> {
  if (context.clock.now() >= checkout.expiresAt) {
    return abortCheckout(context, checkout, 'expired');
  }

  const payment =
    (await readPayment(context, checkout.id)) ??
    (await awaitProviderCall(
      context,
      getProvider(context, 'payments').authorizePayment({
        reference: checkout.id,
        idempotencyKey: `authorize-${checkout.id}`,
        userId: checkout.buyerId,
        cardToken: checkout.cardToken,
        amountMinor: checkout.totalMinor,
      }),
    ));

  switch (payment.status) {
    case 'requires_action':
      return updateActionUrl(context.pool, checkout.id, payment.actionUrl);
    case 'declined':
    case 'cancelled':
      return abortCheckout(context, checkout);
    case 'authorized':
    case 'captured':
      await updateCheckoutStatus(context.pool, checkout.id, {
        from: 'authorizing',
        to: 'capturing',
      });
  }
}

/** The deadline no longer applies: the money may have moved, so only the provider decides. */
async function capturePayment(
  context: Context,
  checkout: CheckoutRow,
): Promise<void> {
  const { id, buyerId, itemIds } = checkout;
  const payment = await awaitProviderCall(
    context,
    getProvider(context, 'payments').capturePayment({
      reference: id,
      idempotencyKey: `capture-${id}`,
    }),
  );

  if (payment.status !== 'captured') {
    return abortCheckout(context, checkout, 'capture_refused');
  }

  await withTransaction(context.pool, async transaction => {
    const change = { from: 'capturing', to: 'succeeded' } as const;

    if (await updateCheckoutStatus(transaction, id, change)) {
      await createPaidOrder(context, transaction, id, payment.id);
      await markOffersUsed(transaction, buyerId, itemIds);
      await clearDeliveryAddress(transaction, id);
    }
  });
}

function isPaymentOpen(payment: Payment | undefined): boolean {
  return (
    payment?.status === 'authorized' || payment?.status === 'requires_action'
  );
}

async function cancelPayment(
  context: Context,
  { id, expiresAt }: CheckoutRow,
): Promise<void> {
  let payment = await readPayment(context, id);

  if (isPaymentOpen(payment)) {
    payment = await awaitProviderCall(
      context,
      getProvider(context, 'payments').cancelPayment({
        reference: id,
        idempotencyKey: `cancel-${id}`,
      }),
    );
  }

  if (isPaymentOpen(payment) || payment?.status === 'captured') {
    throw new Error(
      `checkout ${id}: payment is ${payment?.status} after its cancellation`,
    );
  }

  if (
    payment ||
    context.clock.now() >= addMinutes(expiresAt, LATE_AUTHORIZATION_MINUTES)
  ) {
    await updateCheckoutStatus(context.pool, id, {
      from: 'cancelling',
      to: 'cancelled',
    });
  }
}

async function runNextStep(
  context: Context,
  checkout: CheckoutRow,
): Promise<void> {
  switch (checkout.status) {
    case 'authorizing':
      return authorizePayment(context, checkout);
    case 'capturing':
      return capturePayment(context, checkout);
    // A webhook for a `cancelled` checkout can announce a very late authorisation.
    case 'cancelling':
    case 'cancelled':
      return cancelPayment(context, checkout);
  }
}

/**
 * Takes the checkout as far as the provider allows. Requests, webhooks and the
 * recovery job may all run this at once: each provider call is idempotent, and
 * each change of status is a compare-and-set. Throws a 503 on an unknown outcome.
 */
export async function advanceCheckout(
  context: Context,
  checkoutId: string,
): Promise<void> {
  let checkout = await selectCheckout(context.pool, checkoutId);

  while (checkout) {
    await runNextStep(context, checkout);

    const updatedCheckout = await selectCheckout(context.pool, checkoutId);
    const hasChanged = updatedCheckout?.status !== checkout.status;
    checkout = hasChanged ? updatedCheckout : undefined;
  }
}

export function advanceDueCheckouts(context: Context): Promise<void> {
  const source = { table: sql`checkouts`, idColumn: sql`id` };
  return processDueRows(context, source, advanceCheckout);
}
