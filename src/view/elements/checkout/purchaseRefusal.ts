import { type ApiError, isTransientError } from '../../../shared/api/apiError';

/** Why the items cannot be bought, whatever the buyer's address and card. */
export interface PurchaseRefusal extends ApiError {
  /** For `item_unavailable`. */
  itemIds?: string[];
  /** For `already_bought`. */
  orderId?: string;
}

export function getPurchaseRefusal(
  quoteError: ApiError | undefined,
  paymentError: ApiError | undefined,
): PurchaseRefusal | undefined {
  if (
    paymentError?.code === 'item_unavailable' ||
    paymentError?.code === 'already_bought'
  ) {
    return paymentError;
  }

  return quoteError && !isTransientError(quoteError) ? quoteError : undefined;
}
