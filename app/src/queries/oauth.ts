import { OAUTH_CANCELLED, type OAuthAttempt, type OAuthFinish } from '@couple-verdict/contract';
import { useEffect, useRef } from 'react';
import { errorMessage } from '../services/errorMessage';
import { api } from '../services/api';
import { ApiError } from '../services/apiError';
import { openSignInBrowser, type SignInBrowser } from '../services/signInBrowser';
import { toast } from '../services/toast';
import { beginSession } from './auth';
import { useWrite } from './useWrite';

function sayFailed(): void {
  toast.error(errorMessage(new ApiError('oauthFailed')));
}

/** Not pending while the user is at the provider, since the web cannot tell when they give up. */
export function useOAuthSignIn(onSignedIn?: () => void): { run: () => void; isPending: boolean } {
  const browser = useRef<SignInBrowser>(null);
  useEffect(() => () => browser.current?.close?.(), []);

  const finish = useWrite({
    allowGuest: true,
    send: async (proof: OAuthFinish) =>
      beginSession(await api('POST /auth/oauth/finish', { body: proof }), 'registered'),
    onSuccess: () => onSignedIn?.(),
  });

  async function visitProvider({ authorizationUrl, verifier }: OAuthAttempt): Promise<void> {
    const returned = await browser.current?.visit(authorizationUrl);
    if (!returned) return;
    const { searchParams } = new URL(returned);
    const code = searchParams.get('code');
    if (code) finish.run({ code, verifier });
    else if (searchParams.get('error') !== OAUTH_CANCELLED) sayFailed();
  }

  const start = useWrite({
    allowGuest: true,
    quiet: ['invalidInput'],
    send: async () => {
      browser.current?.close?.();
      browser.current = openSignInBrowser();
      return api('POST /auth/oauth/start', { body: { returnTo: browser.current.returnTo } });
    },
    onSuccess: (attempt) => void visitProvider(attempt).catch(sayFailed),
    onError: ({ code }) => {
      browser.current?.close?.();
      if (code === 'invalidInput') sayFailed();
    },
  });

  return { run: () => start.run(), isPending: start.isPending || finish.isPending };
}
