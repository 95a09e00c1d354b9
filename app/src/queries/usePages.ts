import type { Page } from '@couple-verdict/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { api } from '../services/api';

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** Reads one of the server's lists, a page at a time. */
export function usePages<Item>(queryKey: QueryKey, url: string, params?: object): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get<Page<Item>>(url, { ...params, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}
