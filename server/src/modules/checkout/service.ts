import type { Context } from '../../context.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { getProvider } from '../../providers/operatorProviders.ts';
import { abortCheckout, advanceCheckout } from './advanceCheckout.ts';
import { type CheckoutRequest, openCheckout } from './openCheckout.ts';
import { toCheckout } from './presenter.ts';
import { type CheckoutRow, selectCheckout } from './queries.ts';
import type { Checkout } from './schemas.ts';

async function getCheckoutRow(
  context: Context,
  buyerId: string,
  checkoutId: string,
): Promise<CheckoutRow> {
  const checkout = await selectCheckout(context.pool, checkoutId);

  if (checkout?.buyerId !== buyerId) {
    throw createNotFoundError('payment');
  }

  return checkout;
}

/** Advances the checkout first, so that the buyer does not wait for a webhook. */
export async function getCheckout(
  context: Context,
  buyerId: string,
  checkoutId: string,
): Promise<Checkout> {
  await getCheckoutRow(context, buyerId, checkoutId);

  await advanceCheckout(context, checkoutId).catch((error: unknown) => {
    // An unknown outcome is not a failure: the app polls, and the recovery job retries.
    if (!(error instanceof ApiError && error.code === 'provider_unavailable')) {
      throw error;
    }
  });

  return toCheckout(await getCheckoutRow(context, buyerId, checkoutId));
}

export async function startCheckout(
  context: Context,
  request: CheckoutRequest,
): Promise<Checkout> {
  // Without a payment provider, refuse before any item is reserved.
  getProvider(context, 'payments');

  const { id } = await openCheckout(context, request);
  const checkout = await getCheckout(context, request.buyerId, id);

  if (checkout.failureMessage) {
    throw checkout.status === 'failed'
      ? new ApiError(402, 'card_declined', checkout.failureMessage)
      : new ApiError(409, 'checkout_cancelled', checkout.failureMessage);
  }

  return checkout;
}

/** Once the capture has begun it is too late, and the result shows the payment going through. */
export async function cancelCheckout(
  context: Context,
  buyerId: string,
  checkoutId: string,
): Promise<Checkout> {
  const checkout = await getCheckoutRow(context, buyerId, checkoutId);

  if (checkout.status === 'authorizing') {
    await abortCheckout(context, checkout, 'buyer_cancelled');
  }

  return getCheckout(context, buyerId, checkoutId);
}
