import type { EmailStart, EmailVerify, Onboarding, TokenPair } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { currentLanguage, i18n } from '../locales';
import { api } from '../services/api';
import type { ApiError } from '../services/apiError';
import { toast } from '../services/toast';
import { forgetSession, storeSession, useSession, type AccountKind } from '../stores/session';
import { queryClient, refresh } from '../sync/client';
import { queryKeys } from '../sync/keys';
import { meQuery, useMe } from './me';
import { useWrite, type Write } from './useWrite';

/** Takes up a token pair, however it was earned, and resolves once the profile is known. */
export async function beginSession(tokens: TokenPair, kind: AccountKind): Promise<void> {
  storeSession(tokens, kind);
  await queryClient.prefetchQuery({ ...meQuery, staleTime: 0 });
}

/** Makes a guest account, or completes an account that signed in before onboarding. */
export async function completeOnboarding(answers: Onboarding): Promise<void> {
  const profile = { ...answers, language: currentLanguage() };
  if (useSession.getState().tokens) {
    await api('PATCH /me', { body: profile });
    await refresh(queryKeys.me);
  } else {
    await beginSession(await api('POST /auth/guest', { body: profile }), 'guest');
  }
}

/** True while `completeOnboarding` has to come before any write. */
export function useNeedsOnboarding(): boolean {
  const { data: me, isEnabled } = useMe();
  return !isEnabled || me?.onboarded === false;
}

export function useRequestCode(onSent: (email: string) => void): Write<EmailStart, unknown> {
  return useWrite({
    allowGuest: true,
    send: ({ email }: EmailStart) =>
      api('POST /auth/email/start', { body: { email, language: currentLanguage() } }),
    onSuccess: (_reply, { email }) => onSent(email),
  });
}

export function useVerifyCode(outcomes: {
  onSignedIn?: () => void;
  onWrongCode: () => void;
}): Write<EmailVerify, unknown> {
  return useWrite({
    allowGuest: true,
    quiet: ['wrongCode'],
    send: async (attempt: EmailVerify) =>
      beginSession(await api('POST /auth/email/verify', { body: attempt }), 'registered'),
    onSuccess: () => outcomes.onSignedIn?.(),
    onError: ({ code }) => code === 'wrongCode' && outcomes.onWrongCode(),
  });
}

function useLeave(): () => void {
  const navigation = useNavigation();
  return () => {
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    forgetSession();
  };
}

/** The one change that needs no connection: a shared phone can always be cleared. */
export function useSignOut(): UseMutationResult<unknown, ApiError, void> {
  return useMutation({
    mutationFn: () => api('POST /auth/sign-out'),
    onSettled: useLeave(),
  });
}

export function useDeleteAccount(): Write<void, unknown> {
  const leave = useLeave();
  return useWrite({
    allowGuest: true,
    send: () => api('DELETE /me'),
    onSuccess: () => {
      leave();
      toast.success(i18n.t('me.deletion.done'));
    },
  });
}
