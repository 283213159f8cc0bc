import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { showToast } from '../../../design-system';
import { useServices } from '../../../services/ServicesContext';
import {
  type ApiError,
  isTransientError,
  toApiError,
} from '../../../shared/api/apiError';
import {
  api,
  type Checkout,
  type CheckoutBody,
  useCancelCheckoutMutation,
  useStartCheckoutMutation,
} from '../../../shared/api/generatedApi';
import {
  createPaymentRequest,
  paymentRequested,
  paymentRequestSettled,
} from '../../../shared/redux/checkoutSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';

const POLLING_INTERVAL_MS = 2000;

export interface Payment {
  /** The checkout that holds the items while it waits for the bank. */
  openCheckout: Checkout | undefined;
  /** Set once the payment has succeeded. */
  orderId: string | undefined;
  /** Why the last request was refused or got no response. */
  error: ApiError | undefined;
  /** Why a checkout that was open has failed or been cancelled. */
  failureMessage: string | undefined;
  isStarted: boolean;
  isBusy: boolean;
  isCancelling: boolean;
  start(body: CheckoutBody): Promise<void>;
  resume(): Promise<void>;
  cancel(): void;
  /** Forgets the last attempt. */
  reset(): void;
  /** Forgets the last attempt only if it is known to have charged nothing. */
  clearFailure(): void;
}

function isOpen(checkout: Checkout | undefined): boolean {
  return (
    checkout?.status === 'processing' || checkout?.status === 'requires_action'
  );
}

/** Returns the newest copy of `checkout`, and polls it while it is open. */
function usePolledCheckout(
  checkout: Checkout | undefined,
): Checkout | undefined {
  const { useQueryState, useQuerySubscription } = api.endpoints.getCheckout;
  const arg = checkout && isOpen(checkout) ? { id: checkout.id } : skipToken;
  const latestCheckout = useQueryState(arg).currentData ?? checkout;

  useQuerySubscription(arg, {
    pollingInterval: isOpen(latestCheckout) ? POLLING_INTERVAL_MS : 0,
  });

  return latestCheckout;
}

/** `quotedCheckout` is the buyer's open checkout for these items, from an earlier visit or a lost response. */
export function usePayment(quotedCheckout: Checkout | undefined): Payment {
  const dispatch = useAppDispatch();
  const { hostedPages } = useServices();
  const pendingRequest = useAppSelector(state => state.checkout.pendingRequest);
  const [startCheckout, startRequest] = useStartCheckoutMutation();
  const [cancelCheckout, cancelRequest] = useCancelCheckoutMutation();
  const [isChallengeOpen, setIsChallengeOpen] = useState(false);
  // Outlives the quote's copy, which disappears when the checkout ends.
  const [knownCheckout, setKnownCheckout] = useState<Checkout>();
  const [adoptedId, setAdoptedId] = useState<string>();
  const checkout = usePolledCheckout(knownCheckout);

  if (quotedCheckout && quotedCheckout.id !== adoptedId) {
    setAdoptedId(quotedCheckout.id);
    setKnownCheckout(quotedCheckout);
  }

  async function openChallenge(actionUrl: string | null): Promise<void> {
    if (actionUrl) {
      setIsChallengeOpen(true);
      await hostedPages
        .openPage(actionUrl)
        .catch(() => showToast("We couldn't open your bank's page."));
      setIsChallengeOpen(false);
      // Returning from the page proves nothing, so the server is asked.
      dispatch(api.util.invalidateTags(['Checkouts']));
    }
  }

  function reset(): void {
    startRequest.reset();
    cancelRequest.reset();
    setKnownCheckout(undefined);
  }

  async function start(checkoutBody: CheckoutBody): Promise<void> {
    // A checkout that has ended has used up its key, even if the response was lost.
    const request = createPaymentRequest(
      checkoutBody,
      checkout ? null : pendingRequest,
    );
    dispatch(paymentRequested(request));
    reset();

    const { data, error } = await startCheckout({
      'idempotency-key': request.idempotencyKey,
      checkoutBody,
    });

    if (data || !isTransientError(toApiError(error))) {
      dispatch(paymentRequestSettled());
    }

    if (data) {
      setKnownCheckout(data);
      await openChallenge(data.actionUrl);
    }
  }

  // A checkout that turned up after a failed request supersedes that failure.
  const requestError = checkout ? cancelRequest.error : startRequest.error;
  const error = requestError && toApiError(requestError);
  const failureMessage = checkout?.failureMessage ?? undefined;

  function clearFailure(): void {
    if (failureMessage || error?.code === 'card_declined') {
      dispatch(paymentRequestSettled());
      reset();
    }
  }

  return {
    openCheckout: isOpen(checkout) ? checkout : undefined,
    orderId: checkout?.orderId ?? undefined,
    error,
    failureMessage,
    isStarted: checkout !== undefined || !startRequest.isUninitialized,
    isBusy:
      startRequest.isLoading ||
      isChallengeOpen ||
      checkout?.status === 'processing' ||
      checkout?.status === 'succeeded',
    isCancelling: cancelRequest.isLoading,
    start,
    resume: () => openChallenge(checkout?.actionUrl ?? null),
    cancel: () => checkout && void cancelCheckout({ id: checkout.id }),
    reset,
    clearFailure,
  };
}
