import { create, type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import { toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

/** Resolves to the response body, or rejects with an `ApiError`. */
export type HttpSender = <Body>(config: AxiosRequestConfig) => Promise<Body>;

export function createHttpSender(
  apiUrl: string,
  adapter?: AxiosAdapter,
): HttpSender {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter,
  });
  return async <Body>(config: AxiosRequestConfig) => {
    try {
      return (await client.request<Body>(config)).data;
    } catch (error) {
      throw toApiError(error);
    }
  };
}
