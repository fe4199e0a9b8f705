import { DatabaseError } from 'pg';

/** Connection exception, insufficient resources, operator intervention, rollback, idle timeout. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|53|57|40|25P03)/;
/** A NUL character, which neither text nor jsonb can hold. */
const UNSTORABLE_TEXT_SQLSTATES = ['22021', '22P05'];
const FOREIGN_KEY_VIOLATION = '23503';
const SOCKET_ERROR_CODES = ['ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
/** pg reports a lost connection and its `query_timeout` as a plain Error, without a code. */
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

/** Whether the same statement can succeed when it is sent again later. */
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

/** Whether a write failed because its user was deleted while the request was in flight. */
export function isDeletedUserError(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION &&
    (error.constraint ?? '').endsWith('_user_id_fkey')
  );
}
