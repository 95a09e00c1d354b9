import { useSession, type Session } from '../stores/session';
import { toApiError } from './apiError';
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
  const sendAs = ({ tokens }: Session): Promise<Reply<Name>> =>
    sendRequest(route, call as Call<Name>, { accessToken: tokens?.accessToken });

  const sender = useSession.getState();
  try {
    return await sendAs(sender);
  } catch (error) {
    if (!sender.tokens || toApiError(error).code !== 'unauthenticated') throw error;
    await renewTokens(sender.tokens.accessToken);
    const renewed = useSession.getState();
    // One person's words must never go out under the next person's account.
    if (renewed.account?.userId !== sender.account?.userId) throw error;
    return sendAs(renewed);
  }
}
