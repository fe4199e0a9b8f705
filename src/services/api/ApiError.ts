import { isAxiosError } from 'axios';

import type { ApiSchemas } from './apiTypes';

type ErrorBody = ApiSchemas['ErrorDto'];

/** `LocalErrorCode` is the union of the error codes that originate in the client. */
type LocalErrorCode =
  | 'network_unreachable'
  | 'timeout'
  | 'keychain_unavailable'
  | 'signed_out'
  | 'deletion_unconfirmed'
  | 'removals_unsynced'
  | 'unexpected_response';

export type ApiErrorCode = ErrorBody['code'] | LocalErrorCode;

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status: number | null = null,
    readonly fieldErrors?: ErrorBody['fieldErrors'],
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** Does not retain `error` as a cause, because its `config` contains the tokens and the request body. */
export function toApiError(error: unknown, isPastDeadline: boolean): unknown {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) return error;
  if (!error.response) {
    // `isPastDeadline` is needed because React Native on Android reports its timeout as a network
    // error.
    const isTimeout =
      isPastDeadline ||
      error.code === 'ECONNABORTED' ||
      error.code === 'ETIMEDOUT';
    return new ApiError(
      isTimeout ? 'timeout' : 'network_unreachable',
      error.message,
    );
  }
  const { status, data } = error.response;
  if (typeof data?.code !== 'string' || typeof data.message !== 'string') {
    return new ApiError(
      'unexpected_response',
      `The response has status ${status} and no ErrorDto body`,
      status,
    );
  }
  return new ApiError(data.code, data.message, status, data.fieldErrors);
}

/** Returns false for a 401 without an API error `code`, such as one from a proxy or captive portal. */
export function isUnauthorizedError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status === 401 &&
    error.code !== 'unexpected_response'
  );
}
