import type { Health } from '@couple-verdict/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryKeys } from '../sync/keys';

const POLL_MS = { loading: 2000, unavailable: 15_000, ready: false } as const;

export function useHealth(): UseQueryResult<Health> {
  return useQuery({
    queryKey: queryKeys.health,
    queryFn: () => api('GET /health'),
    staleTime: POLL_MS.loading,
    refetchInterval: ({ state }) => POLL_MS[state.data?.model.state ?? 'unavailable'],
  });
}
