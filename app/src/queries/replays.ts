import type { ReplayList } from '@couple-verdict/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../services/api';
import type { FailureCode } from '../services/apiError';
import { refresh } from '../sync/client';
import { queryKeys } from '../sync/keys';
import { useWrite } from './useWrite';

/** The socket announces a finished replay. This is for when it is down. */
const POLL_MS = 5000;

/** A toast's retry button could order a second replay when only the reply to the first was lost. */
const SHOWN_IN_PLACE: readonly FailureCode[] = [
  'modelFailed',
  'judgeUnavailable',
  'unreachable',
  'timeout',
  'unavailable',
];

export function useReplays(caseId: string): UseQueryResult<ReplayList> {
  return useQuery({
    queryKey: queryKeys.replays(caseId),
    queryFn: () => api('GET /cases/{id}/replay', { path: { id: caseId } }),
    refetchInterval: ({ state }) => (state.data?.pending ? POLL_MS : false),
  });
}

export interface ReplayOrder {
  place: () => void;
  /** Whoever asked for it, and on whichever device. */
  isPending: boolean;
  /** Why the latest try gave no replay. */
  failure: FailureCode | null;
  /** The server remembers a failure until the next try, which the reader may not want. */
  dismissFailure: () => void;
}

export function useReplayOrder(caseId: string, list: ReplayList): ReplayOrder {
  const { run, isPending, input, error } = useWrite<{ remaining: number }>({
    send: () => api('POST /cases/{id}/replay', { path: { id: caseId } }),
    onSuccess: () => refresh(queryKeys.replays(caseId)),
    refreshes: [queryKeys.case(caseId), queryKeys.me],
    quiet: SHOWN_IN_PLACE,
  });

  function latestFailure(): FailureCode | null {
    const wasTaken = input?.remaining !== list.remaining;
    if (error && !wasTaken && SHOWN_IN_PLACE.includes(error.code)) return error.code;
    return list.failure && (list.failure === 'judgeUnavailable' ? list.failure : 'modelFailed');
  }

  const isBeingWritten = isPending || list.pending > 0;
  const [dismissed, setDismissed] = useState(false);
  if (dismissed && isBeingWritten) setDismissed(false);
  return {
    place: () => {
      setDismissed(false);
      run({ remaining: list.remaining });
    },
    dismissFailure: () => setDismissed(true),
    isPending: isBeingWritten,
    failure: dismissed || isBeingWritten || list.remaining === 0 ? null : latestFailure(),
  };
}
