import type { Page } from '@couple-verdict/contract';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from './client';

export function listedItems<Item>(queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items);
}

export function findInLists<Item extends { id: string }>(
  queryKey: QueryKey,
  itemId: string,
): Item | undefined {
  return listedItems<Item>(queryKey).find(({ id }) => id === itemId);
}
