import type { Block } from '@couple-verdict/contract';
import { api } from '../services/api';
import { queryKeys } from '../sync/keys';
import { usePages, type PagedQuery } from './usePages';
import { useWrite, type Write } from './useWrite';

const FILTERED_BY_BLOCKS = [
  queryKeys.blocks,
  queryKeys.cases,
  queryKeys.posts,
  queryKeys.allComments,
];

export function useBlocks(): PagedQuery<Block> {
  return usePages(queryKeys.blocks, (cursor) => api('GET /blocks', { query: { cursor } }));
}

export function useBlock(jurorNo: number, onBlocked: () => void): Write<void, unknown> {
  return useWrite({
    send: () => api('POST /blocks', { body: { jurorNo } }),
    refreshes: FILTERED_BY_BLOCKS,
    onSuccess: onBlocked,
  });
}

export function useUnblock(jurorNo: number): Write<void, unknown> {
  return useWrite({
    send: () => api('DELETE /blocks/{jurorNo}', { path: { jurorNo } }),
    refreshes: FILTERED_BY_BLOCKS,
  });
}
