import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { RouteError } from './routeTypes';

/** The body is JSON text, as from a real adapter, so that no object is shared with the caller. */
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
