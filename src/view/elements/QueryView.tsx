import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './ErrorState';

interface QueryViewProps<Data> {
  query: {
    currentData?: Data;
    error?: unknown;
    isFetching: boolean;
    refetch(): unknown;
  };
  skeleton: ReactElement;
  children(data: Data): ReactNode;
}

/** Shows the query's data, even when stale, or else its skeleton or its error. */
export function QueryView<Data>({
  query,
  skeleton,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }

  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
