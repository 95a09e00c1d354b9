import { LIMITS, REGION_HEADER } from '@couple-verdict/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { getLocales } from 'expo-localization';
import { currentLanguage } from '../locales';
import { toApiError } from './apiError';
import { helplineRegion } from './region';
import { SERVER_URL } from './serverAddress';

export const httpClient = axios.create({
  baseURL: SERVER_URL,
  timeout: (LIMITS.longPollSeconds + 10) * 1000,
  transitional: { clarifyTimeoutError: true },
});

/** One request, with no account attached. It fails only with an `ApiError`. */
export async function sendRequest<Reply>(
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Reply>> {
  const headers = {
    'Accept-Language': currentLanguage(),
    [REGION_HEADER]: helplineRegion(getLocales(), currentLanguage()),
    ...config.headers,
  };
  try {
    return await httpClient.request<Reply>({ ...config, headers });
  } catch (error) {
    throw toApiError(error);
  }
}
