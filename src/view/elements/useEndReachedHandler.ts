import { useEffect, useState } from 'react';

interface NextPageQuery {
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

/**
 * Returns an `onEndReached` handler that fetches the page after `items`. FlashList calls it once for
 * each `items` array, so the request stays pending through a refetch or an error.
 */
export function useEndReachedHandler(
  { error, isFetching, hasNextPage, fetchNextPage }: NextPageQuery,
  items: readonly unknown[],
): () => void {
  const [itemsAtEndReached, setItemsAtEndReached] = useState<typeof items>();
  const shouldFetch =
    itemsAtEndReached === items && hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [shouldFetch, fetchNextPage]);

  return () => setItemsAtEndReached(items);
}
