import { expireSession, storeSession, useSession } from '../stores/session';
import { toApiError } from './apiError';
import { forgetDeletedAccount } from './leaving';
import { sendRequest } from './http';

let renewal: Promise<void> | null = null;

/**
 * Replaces an access token that the server turned down. Callers share one request.
 * A refusal ends the sign-in; any other failure is thrown, and leaves it standing.
 */
export async function renewTokens(rejectedToken: string): Promise<void> {
  if (useSession.getState().tokens?.accessToken !== rejectedToken) return;
  renewal ??= exchangeRefreshToken().finally(() => {
    renewal = null;
  });
  await renewal;
}

async function exchangeRefreshToken(): Promise<void> {
  // Another browser tab may have rotated the token, and reusing the old one would sign both out.
  await useSession.persist.rehydrate();
  const { account, tokens } = useSession.getState();
  if (!account || !tokens) return;

  const { refreshToken } = tokens;
  const isStillCurrent = (): boolean => useSession.getState().tokens?.refreshToken === refreshToken;
  try {
    const reply = await sendRequest('POST /auth/refresh', { body: { refreshToken } });
    if (isStillCurrent()) storeSession(reply, account.kind);
  } catch (error) {
    const { code, accountDeleted } = toApiError(error);
    if (code !== 'unauthenticated') throw error;
    if (isStillCurrent()) (accountDeleted ? forgetDeletedAccount : expireSession)();
  }
}
