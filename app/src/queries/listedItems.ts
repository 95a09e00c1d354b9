import type { Page } from '@couple-verdict/contract';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from './client';

interface Identified {
  id: string;
}

export function findInLists<Item extends Identified>(
  queryKey: QueryKey,
  itemId: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === itemId);
}

/** Takes a deleted item off the device too, without waiting for the network. */
export function dropFromLists(queryKey: QueryKey, itemId: string): void {
  const without = (page: Page<Identified>): Page<Identified> => ({
    ...page,
    items: page.items.filter(({ id }) => id !== itemId),
  });
  queryClient.setQueriesData<InfiniteData<Page<Identified>>>(
    { queryKey },
    (list) => list && { ...list, pages: list.pages.map(without) },
  );
}
