import type { Notice, NoticeSelection, Page } from '@couple-verdict/contract';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { api } from '../services/api';
import { useIsOnline } from '../services/connectivity';
import { useIsLocked } from '../stores/lock';
import { refresh } from '../sync/client';
import { queryKeys } from '../sync/keys';
import { usePages, type PagedQuery } from './usePages';
import { useWrite, type Write } from './useWrite';

export function useInbox(): PagedQuery<Notice> {
  return usePages(queryKeys.inbox, (cursor) => api('GET /notices', { query: { cursor } }));
}

/** The newest page of them, which every dot and card shares. */
export function useUnreadNotices(): UseQueryResult<Page<Notice>> {
  return useQuery({
    queryKey: queryKeys.unreadNotices,
    queryFn: () => api('GET /notices', { query: { scope: 'unread' } }),
    // Cards mount as a list scrolls, and the socket tells of every change.
    staleTime: 5000,
  });
}

export function useHasUnreadNotices(): boolean {
  return Boolean(useUnreadNotices().data?.items.length);
}

export function useMarkAllRead(): Write<void, unknown> {
  return useWrite({
    allowGuest: true,
    send: () => api('POST /notices/read', { body: {} }),
    refreshes: [queryKeys.notices],
  });
}

const onFocusChange = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Marks the notices about a case or a post read while someone can see it. A tab left open must not. */
export function useReadOnSight({ caseId, postId, kind }: NoticeSelection): void {
  const isAppInFront = useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
  const [isFocused, isLocked, isOnline] = [useIsFocused(), useIsLocked(), useIsOnline()];
  const isInSight = isAppInFront && isFocused && !isLocked && isOnline;
  const { items = [], nextCursor } = useUnreadNotices().data ?? {};
  const newest = items.find(
    (notice) =>
      notice.caseId === caseId && notice.postId === postId && (!kind || notice.kind === kind),
  );
  // With more than a page unread, one may lie further back.
  const unread = newest?.createdAt ?? Boolean(nextCursor);
  useEffect(() => {
    if (!isInSight || !unread) return;
    api('POST /notices/read', { body: { caseId, postId, kind } }).then(
      () => refresh(queryKeys.notices),
      // They stay unread until the next look.
      () => undefined,
    );
  }, [isInSight, unread, caseId, postId, kind]);
}
