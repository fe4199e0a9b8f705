import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { RouteError } from './routeTypes';

/** Serializes `body` to JSON, so that the caller shares no object references with the server. */
export function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse<string> {
  const data = body === undefined ? '' : JSON.stringify(body);
  return { config, status, statusText: '', headers: {}, data };
}

export function createResponseError(
  config: InternalAxiosRequestConfig,
  { status, code, message }: RouteError,
): AxiosError {
  const response = createResponse(config, status, { code, message });
  return new AxiosError(
    message,
    AxiosError.ERR_BAD_RESPONSE,
    config,
    null,
    response,
  );
}
