import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useKeepFresh } from '../queries/useKeepFresh';
import { ErrorState, LoadingState, OfflineState } from './States';

type QueryStatus = Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => unknown };

/** Why a query has nothing to show. */
export function QueryFallback({ query }: { query: QueryStatus }): ReactNode {
  if (query.isPaused) return <OfflineState />;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached or fresh, or else its loading, offline or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  useKeepFresh(query.refetch);
  if (query.data === undefined) return <QueryFallback query={query} />;
  return children(query.data);
}
