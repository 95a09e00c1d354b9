import type { Tally, VoteChoice } from '@couple-verdict/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryClient } from '../sync/client';
import { queryKeys } from '../sync/keys';
import { useWrite, type Write } from './useWrite';

export function useTally(caseId: string): UseQueryResult<Tally> {
  return useQuery({
    queryKey: queryKeys.votes(caseId),
    queryFn: () => api('GET /cases/{id}/votes', { path: { id: caseId } }),
  });
}

export function useVote(caseId: string): Write<VoteChoice, Tally> {
  return useWrite({
    resumes: true,
    send: (choice: VoteChoice) =>
      api('POST /cases/{id}/votes', { path: { id: caseId }, body: { choice } }),
    refreshes: [queryKeys.case(caseId)],
    onSuccess: (tally) => queryClient.setQueryData(queryKeys.votes(caseId), tally),
  });
}
