import type { CounselThread } from '@couple-verdict/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api';
import { discardDraft, sendKeyOf } from '../sync/drafts';
import { isWithdrawn, queryClient, refresh } from '../sync/client';
import { queryKeys } from '../sync/keys';
import { usePages, type PagedQuery } from './usePages';
import { useWrite, type Write } from './useWrite';

/** Does not wait for the model, so the message and any safety notice show at once. */
const AT_ONCE = { prefer: 'respond-async' };
/** The socket announces an answer. This brings it when the socket is down. */
const ANSWER_POLL_MS = 5000;
const CHANGED_BY_ASKING = [queryKeys.counselThreads, queryKeys.me];

interface Message {
  text: string;
}

export function useCounselThreads(): PagedQuery<CounselThread> {
  return usePages(queryKeys.counselThreads, (cursor) =>
    api('GET /counsel/threads', { query: { cursor } }),
  );
}

export function useCounselThread(threadId: string): UseQueryResult<CounselThread> {
  return useQuery({
    queryKey: queryKeys.counselThread(threadId),
    queryFn: () => api('GET /counsel/threads/{id}', { path: { id: threadId } }),
    refetchInterval: ({ state }) =>
      state.data?.state === 'answering' && !isWithdrawn(state.error) && ANSWER_POLL_MS,
  });
}

/** A thread's follow-up, and a question about a case, each have a draft of their own. */
export function counselDraftKey(threadOrCaseId = 'new'): string {
  return `counsel:${threadOrCaseId}`;
}

function rememberThread(thread: CounselThread): CounselThread {
  const key = queryKeys.counselThread(thread.id);
  queryClient.setQueryData(key, thread);
  // A quick answer may have been announced before this reply arrived.
  void refresh(key);
  return thread;
}

/** A guest's worry is sent too: the server refuses it, but its refusal may carry helplines. */
export function useStartCounsel(
  draftKey: string,
  onSent: (thread: CounselThread) => void,
): Write<Message, CounselThread> {
  return useWrite({
    allowGuest: true,
    send: (message: Message) =>
      api('POST /counsel/threads', {
        header: { ...AT_ONCE, ...sendKeyOf(draftKey) },
        body: message,
      }).then(rememberThread),
    onSuccess: (thread) => {
      discardDraft(draftKey);
      onSent(thread);
    },
    refreshes: CHANGED_BY_ASKING,
  });
}

export function useFollowUp(
  threadId: string,
  onSent: (text: string) => void,
): Write<string, CounselThread> {
  return useWrite({
    send: (text: string) =>
      api('POST /counsel/threads/{id}/turns', {
        path: { id: threadId },
        header: { ...AT_ONCE, ...sendKeyOf(counselDraftKey(threadId)) },
        body: { text },
      }).then(rememberThread),
    onSuccess: (_thread, text) => onSent(text),
    refreshes: CHANGED_BY_ASKING,
  });
}

export function useRetryCounsel(threadId: string): Write<void, CounselThread> {
  return useWrite({
    send: () =>
      api('POST /counsel/threads/{id}/retry', { path: { id: threadId }, header: AT_ONCE }).then(
        rememberThread,
      ),
    refreshes: CHANGED_BY_ASKING,
  });
}

export function useDeleteCounsel(threadId: string, onDeleted: () => void): Write<void, unknown> {
  return useWrite({
    send: () => api('DELETE /counsel/threads/{id}', { path: { id: threadId } }),
    onSuccess: () => {
      onDeleted();
      discardDraft(counselDraftKey(threadId));
      queryClient.removeQueries({ queryKey: queryKeys.counselThread(threadId) });
    },
    refreshes: [queryKeys.counselThreads],
  });
}
