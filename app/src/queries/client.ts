import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { toApiError, type ApiError } from '../services/apiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) => {
      if (isWithdrawn(error)) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      gcTime: CACHE_LIFETIME_MS,
      // A timeout has already kept the reader waiting long enough.
      retry: (failures, error) =>
        failures < 1 && toApiError(error).retryable && error.code !== 'timeout',
    },
    // By default a write made offline waits, and is sent later without being asked.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/**
 * Refetches after a change on the server. A read that is under way may predate the change, so it
 * finishes first and another follows. Cancelling it would starve the screen in a burst of changes.
 */
export async function refresh(...keys: readonly QueryKey[]): Promise<void> {
  const joinRunning = { cancelRefetch: false };
  await Promise.all(
    keys.map(async (queryKey) => {
      await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, joinRunning);
      await queryClient.invalidateQueries({ queryKey }, joinRunning);
    }),
  );
}

/** The server says that this reader can no longer see it, so a cached copy must go. */
export function isWithdrawn(error: ApiError | null): boolean {
  return error?.code === 'notFound' || error?.code === 'forbidden';
}
