import { ApiError } from '@/services/api/ApiError';

const PAYLOAD_ERROR_STATUSES = [400, 413, 422];

/** Returns true when the status of `error` rejects the request body, so other requests can succeed. */
export function isPayloadError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    PAYLOAD_ERROR_STATUSES.includes(error.status)
  );
}

/**
 * Returns true when `error` has no HTTP status (a network, timeout or credential error), so other
 * requests would also fail.
 */
export function isConnectionFailure(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function isOverload(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === 429 || error.status === 503)
  );
}
