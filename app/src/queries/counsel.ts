import type { CounselThread } from '@couple-verdict/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../services/api';
import { randomId } from '../utils/randomId';
import { isWithdrawn, queryClient, refresh } from './client';
import { queryKeys } from './keys';
import { usePages, type PagedQuery } from './usePages';
import { useWrite, type Write } from './useWrite';

const THREADS = '/counsel/threads';
/** The socket announces an answer. This brings it when the socket is down. */
const ANSWER_POLL_MS = 5000;

interface Message {
  text: string;
}

export function useCounselThreads(): PagedQuery<CounselThread> {
  return usePages(queryKeys.counselThreads, THREADS);
}

export function useCounselThread(threadId: string): UseQueryResult<CounselThread> {
  return useQuery({
    queryKey: queryKeys.counselThread(threadId),
    queryFn: () => api.get<CounselThread>(`${THREADS}/${encodeURIComponent(threadId)}`),
    refetchInterval: ({ state }) =>
      state.data?.state === 'answering' && !isWithdrawn(state.error) && ANSWER_POLL_MS,
  });
}

/** Does not wait for the model, so the message and any safety notice show at once. */
function useAsking<Input extends Message | undefined>(
  url: string,
  onSent?: (thread: CounselThread, input: Input) => void,
): Write<Input, CounselThread> {
  const [idempotencyKey, setIdempotencyKey] = useState(randomId);
  const headers = { Prefer: 'respond-async', 'Idempotency-Key': idempotencyKey };
  return useWrite({
    send: async (data) =>
      (await api.request<CounselThread>({ method: 'POST', url, data, headers })).data,
    onSuccess: (thread, input) => {
      const key = queryKeys.counselThread(thread.id);
      queryClient.setQueryData(key, thread);
      // A quick answer may have been announced before this reply arrived.
      void refresh(key);
      setIdempotencyKey(randomId());
      onSent?.(thread, input);
    },
    refreshes: [queryKeys.counselThreads, queryKeys.me],
  });
}

export function useStartCounsel(
  onSent: (thread: CounselThread) => void,
): Write<Message, CounselThread> {
  return useAsking<Message>(THREADS, onSent);
}

export function useFollowUp(
  threadId: string,
  onSent: (message: Message) => void,
): Write<Message, CounselThread> {
  return useAsking<Message>(`${THREADS}/${threadId}/turns`, (_thread, message) => onSent(message));
}

export function useRetryCounsel(threadId: string): Write<undefined, CounselThread> {
  return useAsking<undefined>(`${THREADS}/${threadId}/retry`);
}

export function useDeleteCounsel(threadId: string, onDeleted: () => void): Write<void, unknown> {
  return useWrite({
    send: () => api.delete(`${THREADS}/${threadId}`),
    onSuccess: () => {
      onDeleted();
      queryClient.removeQueries({ queryKey: queryKeys.counselThread(threadId) });
    },
    refreshes: [queryKeys.counselThreads],
  });
}
