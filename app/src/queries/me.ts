import type { Me, MeChanges } from '@couple-verdict/contract';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLanguage } from '../locales';
import { api } from '../services/api';
import { useIsOnline } from '../services/connectivity';
import { accountId, useSession } from '../stores/session';
import { queryClient, refresh } from '../sync/client';
import { queryKeys } from '../sync/keys';
import { useWrite, type Write } from './useWrite';

export const meQuery = queryOptions({
  queryKey: queryKeys.me,
  queryFn: (): Promise<Me> => api('GET /me'),
  staleTime: 5000,
});

export function useMe(): UseQueryResult<Me> {
  const signedInAs = useSession((session) => session.tokens && accountId(session));
  return useQuery({ ...meQuery, enabled: Boolean(signedInAs) });
}

export function useChangeMe(onChanged?: () => void): Write<MeChanges, Me> {
  return useWrite({
    allowGuest: true,
    send: (changes: MeChanges) => api('PATCH /me', { body: changes }),
    refreshes: [queryKeys.me],
    onSuccess: (me) => {
      queryClient.setQueryData(queryKeys.me, me);
      onChanged?.();
    },
  });
}

/** The server words notifications itself, so it has to know which language the app shows. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const online = useIsOnline();
  const { data: me, isEnabled } = useMe();
  const isBehind = isEnabled && me?.onboarded === true && me.language !== language;
  useEffect(() => {
    if (!isBehind || !online) return;
    api('PATCH /me', { body: { language } }).then(
      () => refresh(queryKeys.me),
      // Tried again at the next start or reconnection.
      () => undefined,
    );
  }, [isBehind, online, language]);
}
