import type { Page } from '@couple-verdict/contract';
import { QueryCache, QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { toApiError, type ApiError } from '../services/apiError';
import { listingOf } from './keys';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) => {
      if (!isWithdrawn(error)) return;
      // An empty query starts from the copy in a list, which would put the item back on screen.
      const listing = listingOf(query.queryKey);
      if (listing) dropFromLists(listing.lists, listing.itemId);
      query.setState({ data: undefined });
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

/** Takes a deleted item off the device too, without waiting for the network. */
export function dropFromLists(queryKey: QueryKey, itemId: string): void {
  const without = (page: Page<{ id: string }>): Page<{ id: string }> => ({
    ...page,
    items: page.items.filter(({ id }) => id !== itemId),
  });
  queryClient.setQueriesData<InfiniteData<Page<{ id: string }>>>(
    { queryKey },
    (list) => list && { ...list, pages: list.pages.map(without) },
  );
}
