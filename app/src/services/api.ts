import { accountId, useSession } from '../stores/session';
import { ApiError, toApiError } from './apiError';
import { sendRequest, type Call, type Reply, type Route } from './http';
import { renewTokens } from './tokenRenewal';

/**
 * Calls a route as the current account, and fails only with an `ApiError`:
 * `api('PATCH /posts/{id}', { path: { id }, body })`.
 */
export async function api<Name extends Route>(
  route: Name,
  ...[call = {}]: object extends Call<Name> ? [Call<Name>?] : [Call<Name>]
): Promise<Reply<Name>> {
  const senderId = accountId();
  // One person's words never go out under the next person's account, nor their replies reach it.
  function assertSameAccount(): void {
    if (senderId && senderId !== accountId()) throw new ApiError('unauthenticated');
  }
  async function send(): Promise<Reply<Name>> {
    assertSameAccount();
    const { accessToken } = useSession.getState().tokens ?? {};
    const reply = await sendRequest(route, call as Call<Name>, { accessToken });
    assertSameAccount();
    return reply;
  }

  const { tokens } = useSession.getState();
  try {
    return await send();
  } catch (error) {
    if (!tokens || toApiError(error).code !== 'unauthenticated') throw error;
    await renewTokens(tokens.accessToken);
    return send();
  }
}
