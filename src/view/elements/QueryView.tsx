import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './ErrorState';

interface QueryFallbackProps {
  query: { error?: unknown; isFetching: boolean; refetch(): unknown };
  skeleton: ReactElement;
}

/** For a query without data: its error, or else its skeleton. */
export function QueryFallback({
  query,
  skeleton,
}: QueryFallbackProps): ReactElement {
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryFallbackProps['query'] & { currentData?: Data };
  children(data: Data): ReactNode;
}

/** Shows the query's data, even when stale, or else its fallback. */
export function QueryView<Data>({
  query,
  skeleton,
  children,
}: QueryViewProps<Data>): ReactNode {
  return query.currentData === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.currentData)
  );
}
