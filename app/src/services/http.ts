import { LIMITS, REGION_HEADER } from '@couple-verdict/contract';
import axios from 'axios';
import { getLocales } from 'expo-localization';
import { currentLanguage } from '../locales';
import { toApiError } from './apiError';
import { helplineRegion } from './region';
// If this file is missing or behind, `npm run route-types` writes it. `npm run typecheck` does too.
import type { Routes } from './routes.generated';
import { SERVER_URL } from './serverAddress';

export const httpClient = axios.create({
  baseURL: SERVER_URL,
  timeout: (LIMITS.longPollSeconds + 10) * 1000,
  transitional: { clarifyTimeoutError: true },
});

export type Route = keyof Routes;
export type Call<Name extends Route> = Routes[Name]['call'];
export type Reply<Name extends Route> = Routes[Name]['reply'];

interface AnyCall {
  path?: Record<string, string | number | null>;
  query?: object;
  header?: object;
  body?: object;
}

/** One request, with no account but the one given. It fails only with an `ApiError`. */
export async function sendRequest<Name extends Route>(
  route: Name,
  call: Call<Name>,
  { accessToken, timeout }: { accessToken?: string; timeout?: number } = {},
): Promise<Reply<Name>> {
  const { path, query, header, body } = call as AnyCall;
  const [method, template = ''] = route.split(' ');
  const url = template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(path?.[name])),
  );
  const headers = {
    'Accept-Language': currentLanguage(),
    [REGION_HEADER]: helplineRegion(getLocales(), currentLanguage()),
    Authorization: accessToken && `Bearer ${accessToken}`,
    ...header,
  };
  try {
    const config = { method, url, params: query, data: body, headers, timeout };
    return (await httpClient.request<Reply<Name>>(config)).data;
  } catch (error) {
    throw toApiError(error);
  }
}
