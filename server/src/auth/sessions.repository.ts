import { Injectable } from '@nestjs/common';
import { SESSION_IDLE_DAYS } from '@rules/account';
import { DatabaseService, type Queryable } from '../database/database.service';

const SESSION_IDLE_LIFETIME = `${SESSION_IDLE_DAYS} days`;
/**
 * `MAX_RETAINED_TOKENS` limits the token rows of a session. Only a retained token can be detected
 * as a replay.
 */
const MAX_RETAINED_TOKENS = 500;

export interface Session {
  sessionId: string;
  userId: string;
}

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Returns null when the user no longer exists or `verifiedPasswordHash` is no longer current. */
  async createSession(
    userId: string,
    verifiedPasswordHash: string,
    tokenHash: Buffer,
  ): Promise<Session | null> {
    const { rows } = await this.database.query<Session>(
      `WITH session AS (
         INSERT INTO sessions (user_id, expires_at)
         SELECT id, now() + $4::interval FROM users
         WHERE id = $1 AND password_hash = $2 FOR SHARE
         RETURNING id, user_id
       )
       INSERT INTO refresh_tokens (token_hash, session_id, user_id)
       SELECT $3, id, user_id FROM session
       RETURNING session_id AS "sessionId", user_id AS "userId"`,
      [userId, verifiedPasswordHash, tokenHash, SESSION_IDLE_LIFETIME],
    );
    return rows[0] ?? null;
  }

  async isSessionActive({ sessionId, userId }: Session): Promise<boolean> {
    const { rowCount } = await this.database.query(
      'SELECT FROM sessions WHERE id = $1 AND user_id = $2 AND NOT is_revoked',
      [sessionId, userId],
    );
    return rowCount === 1;
  }

  /**
   * Returns null for an invalid `tokenHash`. A token remains valid until a token of the next
   * generation is used; a later use indicates theft, and revokes the session.
   */
  rotateToken(tokenHash: Buffer, nextHash: Buffer): Promise<Session | null> {
    return this.database.runInTransaction(async (client) => {
      const session = await this.extendSession(client, tokenHash);
      if (!session) return null;

      const { rowCount } = await client.query(
        `INSERT INTO refresh_tokens (token_hash, session_id, user_id, generation)
         SELECT $2, session_id, user_id, generation + 1 FROM refresh_tokens
         WHERE token_hash = $1
           AND generation + 1 >= (SELECT max(generation) FROM refresh_tokens WHERE session_id = $3)`,
        [tokenHash, nextHash, session.sessionId],
      );
      if (rowCount === 0) {
        await client.query(
          'UPDATE sessions SET is_revoked = true WHERE id = $1',
          [session.sessionId],
        );
        return null;
      }
      await client.query(
        `DELETE FROM refresh_tokens WHERE token_hash IN (
           SELECT token_hash FROM refresh_tokens WHERE session_id = $1 AND token_hash <> $2
           ORDER BY created_at DESC OFFSET $3
         )`,
        [session.sessionId, tokenHash, MAX_RETAINED_TOKENS - 1],
      );
      return session;
    });
  }

  async deleteSessionByToken(tokenHash: Buffer): Promise<void> {
    await this.database.query(
      `DELETE FROM sessions
       WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)`,
      [tokenHash],
    );
  }

  async revokeUserSessions(client: Queryable, userId: string): Promise<void> {
    await client.query(
      'UPDATE sessions SET is_revoked = true WHERE user_id = $1',
      [userId],
    );
  }

  /** Returns null when `finish-restore` has never run on this database. */
  async findLatestRestoreTime(): Promise<Date | null> {
    const { rows } = await this.database.query<{ restoredAt: Date | null }>(
      'SELECT max(restored_at) AS "restoredAt" FROM database_restores',
    );
    return rows[0].restoredAt;
  }

  async deleteExpired(): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE expires_at < now()');
    await this.database.query(
      'DELETE FROM deleted_credentials WHERE expires_at < now()',
    );
  }

  /**
   * Locks the `users` row against a concurrent deletion, and the session of `tokenHash` against a
   * concurrent refresh.
   */
  private async extendSession(
    client: Queryable,
    tokenHash: Buffer,
  ): Promise<Session | undefined> {
    const { rows } = await client.query<Session>(
      `UPDATE sessions SET expires_at = now() + $2::interval
       WHERE expires_at > now() AND NOT is_revoked AND id = (
         SELECT session_id FROM refresh_tokens JOIN users ON users.id = user_id
         WHERE token_hash = $1 FOR KEY SHARE OF users
       )
       RETURNING id AS "sessionId", user_id AS "userId"`,
      [tokenHash, SESSION_IDLE_LIFETIME],
    );
    return rows[0];
  }
}
