import { create, type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import type { Clock } from '@/platform/device';

import { ApiError, toApiError } from './ApiError';
import { getResponseSchema } from './responseSchemas';

const REQUEST_TIMEOUT_MS = 10_000;
/** `MIN_UPLOAD_BYTES_PER_MS` equals 128 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 16;

/** Resolves to the response body, or rejects with an `ApiError`. The body is validated unless `responseType` is `text`. */
export type HttpSender = <Body>(config: AxiosRequestConfig) => Promise<Body>;

/** Scales with the size of `body`, because the timeout on Android includes the upload time. */
function getTimeoutMs(body: unknown): number {
  const byteCount = JSON.stringify(body ?? null).length;
  return Math.max(
    REQUEST_TIMEOUT_MS,
    Math.ceil(byteCount / MIN_UPLOAD_BYTES_PER_MS),
  );
}

/**
 * Throws when `body` does not match the response schema of `method` and `url`, as for the HTML page
 * of a captive portal.
 */
function assertResponseShape(
  { method = 'get', url = '' }: AxiosRequestConfig,
  body: unknown,
): void {
  const { error } = getResponseSchema(method, url).safeParse(body);
  if (!error) return;
  const [{ path, message }] = error.issues;
  throw new ApiError(
    'unexpected_response',
    `${method} ${url}: ${['response', ...path].join('.')}: ${message}`,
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
    const { data } = await client
      .request<Body>({ ...config, timeout })
      .catch((error: unknown) => {
        throw toApiError(error, clock.getTime() >= deadline);
      });
    if (config.responseType !== 'text') assertResponseShape(config, data);
    return data;
  };
}
