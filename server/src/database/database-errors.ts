import { DatabaseError } from 'pg';

/**
 * `TRANSIENT_SQLSTATE_PATTERN` matches SQLSTATE classes 08 (connection), 53 (resources), 57
 * (intervention) and 40 (rollback), and 25P03 (idle timeout).
 */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|53|57|40|25P03)/;
/** PostgreSQL raises `UNSTORABLE_TEXT_SQLSTATES` for U+0000 in a text or jsonb value. */
const UNSTORABLE_TEXT_SQLSTATES = ['22021', '22P05'];
const FOREIGN_KEY_VIOLATION = '23503';
const SOCKET_ERROR_CODES = ['ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
/**
 * `LOST_CONNECTION_PATTERN` matches error messages, because pg reports a lost connection and a
 * `query_timeout` as a plain `Error` without a `code`.
 */
const LOST_CONNECTION_PATTERN =
  /^Connection terminated|is not queryable$|^Query read timeout$/;

export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`PostgreSQL at DATABASE_URL is unavailable: ${message || code}`, {
      cause,
    });
  }
}

/** Returns true when the statement that raised `error` can succeed on a retry. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof DatabaseUnavailableError) return true;
  if (error instanceof DatabaseError) {
    return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return (
    SOCKET_ERROR_CODES.includes(code) ||
    LOST_CONNECTION_PATTERN.test(error.message)
  );
}

export function isUnstorableTextError(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    UNSTORABLE_TEXT_SQLSTATES.includes(error.code ?? '')
  );
}

/** Returns true when `error` is a violation of a `user_id` foreign key, caused by a concurrent account deletion. */
export function isDeletedUserError(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION &&
    (error.constraint ?? '').endsWith('_user_id_fkey')
  );
}
