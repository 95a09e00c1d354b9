import type { EmailStart, EmailVerify, Onboarding, TokenPair } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import { currentLanguage } from '../locales';
import { api } from '../services/api';
import { forgetDeletedAccount, signOut } from '../services/leaving';
import { storeSession, useSession, type AccountKind } from '../stores/session';
import { queryClient, refresh } from '../sync/client';
import { discardDraft, sendKeyOf } from '../sync/drafts';
import { queryKeys } from '../sync/keys';
import { resumeAfterSignIn } from './afterSignIn';
import { meQuery, useMe } from './me';
import { useWrite, type Write } from './useWrite';

export const SIGN_IN_DRAFT = 'signIn';

/** Takes up a token pair, however it was earned, and resolves once the profile is known. */
export async function beginSession(tokens: TokenPair, kind: AccountKind): Promise<void> {
  storeSession(tokens, kind);
  await queryClient.prefetchQuery({ ...meQuery, staleTime: 0 });
  if (kind === 'registered') resumeAfterSignIn();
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
      beginSession(
        await api('POST /auth/email/verify', { header: sendKeyOf(SIGN_IN_DRAFT), body: attempt }),
        'registered',
      ),
    onSuccess: () => {
      outcomes.onSignedIn?.();
      discardDraft(SIGN_IN_DRAFT);
    },
    onError: ({ code }) => code === 'wrongCode' && outcomes.onWrongCode(),
  });
}

function useGoHome(): () => void {
  const navigation = useNavigation();
  return () => navigation.reset({ routes: [{ name: 'Tabs' }] });
}

export function useSignOut(): () => void {
  const goHome = useGoHome();
  return () => {
    goHome();
    signOut();
  };
}

export function useDeleteAccount(): Write<void, unknown> {
  const goHome = useGoHome();
  return useWrite({
    allowGuest: true,
    send: () => api('DELETE /me'),
    // After a lost reply, this read is how the device learns that the account is gone.
    refreshes: [queryKeys.me],
    onSuccess: () => {
      goHome();
      forgetDeletedAccount();
    },
  });
}
