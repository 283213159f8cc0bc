import type { CancellationReason, CheckoutRow } from './queries.ts';
import type { Checkout } from './schemas.ts';

const FAILURE_MESSAGES: Record<CancellationReason | 'declined', string> = {
  declined:
    "Your card was declined, and you haven't been charged. Try another card.",
  buyer_cancelled: "You cancelled this payment. You haven't been charged.",
  expired: "This payment timed out. You haven't been charged.",
  capture_refused:
    "Your bank stopped this payment, and you haven't been charged. Try another card.",
};

function getPublicStatus(row: CheckoutRow): Checkout['status'] {
  switch (row.status) {
    case 'authorizing':
      return row.actionUrl ? 'requires_action' : 'processing';
    case 'capturing':
      return 'processing';
    case 'cancelling':
    case 'cancelled':
      return row.cancellationReason === 'capture_refused'
        ? 'failed'
        : 'cancelled';
    default:
      return row.status;
  }
}

export function toCheckout(row: CheckoutRow): Checkout {
  const { id, orderId, actionUrl, itemIds, totalMinor, expiresAt } = row;
  const failure = row.status === 'failed' ? 'declined' : row.cancellationReason;

  return {
    id,
    status: getPublicStatus(row),
    orderId,
    actionUrl,
    failureMessage: failure && FAILURE_MESSAGES[failure],
    itemIds,
    totalMinor,
    expiresAt,
  };
}
