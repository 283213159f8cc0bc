import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { type ApiError, toApiError } from '../../../shared/api/apiError';
import type { CheckoutQuote } from '../../../shared/api/generatedApi';
import { useCheckoutQuoteQuery } from '../../../shared/api/ordersApi';
import { toggleValue } from '../../../shared/utils/toggleValue';

export interface Bundle {
  itemIds: string[];
  /** The previous selection's while `isFetchingQuote`, so that the total does not flicker. */
  quote: CheckoutQuote | undefined;
  isFetchingQuote: boolean;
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

  return {
    itemIds,
    quote: hasItems && !error ? query.data : undefined,
    isFetchingQuote: query.isFetching,
    error,
    toggleItem: itemId => setItemIds(ids => toggleValue(ids, itemId)),
    removeItems: removedIds =>
      setItemIds(ids => ids.filter(id => !removedIds.includes(id))),
    retryQuote: query.refetch,
  };
}
