import { isAxiosError } from 'axios';

import type { ApiSchemas } from './apiTypes';

type ErrorBody = ApiSchemas['ErrorDto'];

/** Failures that the phone detects by itself; `status` is null for these. */
type LocalErrorCode =
  | 'network_unreachable'
  | 'timeout'
  | 'keychain_unavailable'
  | 'signed_out'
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

/** Drops the axios error, whose config holds the request's tokens and body. */
export function toApiError(error: unknown, isPastDeadline: boolean): unknown {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) return error;
  if (!error.response) {
    // React Native on Android reports its timeout as a plain network error.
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
  return new ApiError(
    data?.code ?? 'unexpected_response',
    data?.message ?? `The server answered with status ${status}`,
    status,
    data?.fieldErrors,
  );
}

/** A proxy's or captive portal's 401 has no error code, and is not a refusal. */
export function isTokenRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status === 401 &&
    error.code !== 'unexpected_response'
  );
}
