import type { Page } from '@couple-verdict/contract';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from './client';

export function findInLists<Item extends { id: string }>(
  queryKey: QueryKey,
  itemId: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === itemId);
}
