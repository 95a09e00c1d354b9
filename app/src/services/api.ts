import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { useSession, type Session } from '../stores/session';
import { toApiError } from './apiError';
import { sendRequest } from './http';
import { renewTokens } from './tokenRenewal';

function sendAs<Reply>(
  { tokens }: Session,
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Reply>> {
  const bearer = tokens && { Authorization: `Bearer ${tokens.accessToken}` };
  return sendRequest<Reply>({ ...config, headers: { ...config.headers, ...bearer } });
}

async function request<Reply>(config: AxiosRequestConfig): Promise<AxiosResponse<Reply>> {
  const sender = useSession.getState();
  try {
    return await sendAs<Reply>(sender, config);
  } catch (error) {
    if (!sender.tokens || toApiError(error).code !== 'unauthenticated') throw error;
    await renewTokens(sender.tokens.accessToken);
    const renewed = useSession.getState();
    // One person's words must never go out under the next person's account.
    if (renewed.account?.userId !== sender.account?.userId) throw error;
    return sendAs<Reply>(renewed, config);
  }
}

async function bodyOf<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  return (await request<Reply>(config)).data;
}

/** The server, as the current account. Every call fails only with an `ApiError`. */
export const api = {
  /** The whole response, for a caller that needs its status. */
  request,
  get: <Reply>(url: string, params?: object): Promise<Reply> => bodyOf({ url, params }),
  post: <Reply = unknown>(
    url: string,
    data?: object,
    options?: { idempotencyKey: string },
  ): Promise<Reply> =>
    bodyOf({
      method: 'POST',
      url,
      data,
      headers: options && { 'Idempotency-Key': options.idempotencyKey },
    }),
  put: <Reply = unknown>(url: string, data?: object): Promise<Reply> =>
    bodyOf({ method: 'PUT', url, data }),
  patch: <Reply = unknown>(url: string, data: object): Promise<Reply> =>
    bodyOf({ method: 'PATCH', url, data }),
  delete: <Reply = unknown>(url: string): Promise<Reply> => bodyOf({ method: 'DELETE', url }),
};
