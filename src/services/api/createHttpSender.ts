import { create, type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import type { Clock } from '@/platform/device';

import { toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;
/** 128 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 16;

/** Resolves to the response body, or rejects with an `ApiError`. */
export type HttpSender = <Body>(config: AxiosRequestConfig) => Promise<Body>;

/** Scales with the size of `body`, because the timeout on Android includes the upload time. */
function getTimeoutMs(body: unknown): number {
  const byteCount = JSON.stringify(body ?? null).length;
  return Math.max(
    REQUEST_TIMEOUT_MS,
    Math.ceil(byteCount / MIN_UPLOAD_BYTES_PER_MS),
  );
}

export function createHttpSender(
  apiUrl: string,
  clock: Clock,
  adapter?: AxiosAdapter,
): HttpSender {
  const client = create({ baseURL: apiUrl, adapter });
  return async <Body>(config: AxiosRequestConfig) => {
    const timeout = config.timeout ?? getTimeoutMs(config.data);
    const deadline = clock.getTime() + timeout;
    try {
      return (await client.request<Body>({ ...config, timeout })).data;
    } catch (error) {
      throw toApiError(error, clock.getTime() >= deadline);
    }
  };
}
