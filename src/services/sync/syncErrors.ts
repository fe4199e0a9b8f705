import { ApiError } from '@/services/api/ApiError';

const CONTENT_REFUSAL_STATUSES = [400, 413, 422];

/** The server refused what this request holds; other requests may succeed. */
export function isContentRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    CONTENT_REFUSAL_STATUSES.includes(error.status)
  );
}

/** No response arrived, or no credentials are available; other requests would fail too. */
export function isConnectionFailure(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** The server asks for fewer requests. */
export function isOverload(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === 429 || error.status === 503)
  );
}
