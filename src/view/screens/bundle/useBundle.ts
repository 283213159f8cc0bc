import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { type ApiError, toApiError } from '../../../shared/api/apiError';
import type { CheckoutQuote } from '../../../shared/api/generatedApi';
import { useCheckoutQuoteQuery } from '../../../shared/api/ordersApi';

export interface Bundle {
  itemIds: string[];
  /** The previous selection's while `isPricing`, so that the total does not flicker. */
  quote: CheckoutQuote | undefined;
  isPricing: boolean;
  error: ApiError | undefined;
  toggleItem(itemId: string): void;
  removeItems(itemIds: string[]): void;
  retryQuote(): void;
}

export function useBundle(initialItemId: string | undefined): Bundle {
  const [itemIds, setItemIds] = useState(initialItemId ? [initialItemId] : []);
  const hasItems = itemIds.length > 0;
  const query = useCheckoutQuoteQuery(hasItems ? itemIds : skipToken);
  const error = query.isError ? toApiError(query.error) : undefined;

  function toggleItem(itemId: string): void {
    setItemIds(ids =>
      ids.includes(itemId) ? ids.filter(id => id !== itemId) : [...ids, itemId],
    );
  }

  return {
    itemIds,
    quote: hasItems && !error ? query.data : undefined,
    isPricing: query.isFetching,
    error,
    toggleItem,
    removeItems: removedIds =>
      setItemIds(ids => ids.filter(id => !removedIds.includes(id))),
    retryQuote: query.refetch,
  };
}
