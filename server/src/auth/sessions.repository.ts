import { Injectable } from '@nestjs/common';
import { DatabaseService, type Queryable } from '../database/database.service';

const SESSION_IDLE_LIFETIME = '90 days';
/** A rotated token remains valid for this period, so that a refresh can be retried after a lost response. */
const ROTATION_GRACE_PERIOD = '2 minutes';
/** Replay detection requires the rotated token's row, which is retained for this period. */
const ROTATED_TOKEN_RETENTION = '7 days';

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
      'SELECT FROM sessions WHERE id = $1 AND user_id = $2',
      [sessionId, userId],
    );
    return rowCount === 1;
  }

  /** Deletes the session when `tokenHash` is replayed after `ROTATION_GRACE_PERIOD`, which indicates token theft. */
  rotateToken(tokenHash: Buffer, nextHash: Buffer): Promise<Session | null> {
    return this.database.runInTransaction(async (client) => {
      const session = await this.extendSession(client, tokenHash);
      if (!session) return null;

      const { rows } = await client.query<{ isReplay: boolean | null }>(
        `SELECT rotated_at < now() - $2::interval AS "isReplay"
         FROM refresh_tokens WHERE token_hash = $1`,
        [tokenHash, ROTATION_GRACE_PERIOD],
      );
      if (rows[0]?.isReplay) {
        await this.deleteSessionByToken(tokenHash, client);
        return null;
      }

      // A retry does not rotate earlier successors, because the client can hold any of them.
      await client.query(
        `UPDATE refresh_tokens SET rotated_at = now()
         WHERE session_id = $1 AND rotated_at IS NULL AND EXISTS (
           SELECT FROM refresh_tokens WHERE token_hash = $2 AND rotated_at IS NULL
         )`,
        [session.sessionId, tokenHash],
      );
      await client.query(
        'INSERT INTO refresh_tokens (token_hash, session_id, user_id) VALUES ($1, $2, $3)',
        [nextHash, session.sessionId, session.userId],
      );
      return session;
    });
  }

  async deleteSessionByToken(
    tokenHash: Buffer,
    client: Queryable = this.database,
  ): Promise<void> {
    await client.query(
      `DELETE FROM sessions
       WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)`,
      [tokenHash],
    );
  }

  async deleteUserSessions(client: Queryable, userId: string): Promise<void> {
    await client.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
  }

  async deleteExpired(): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE expires_at < now()');
    await this.database.query(
      'DELETE FROM refresh_tokens WHERE rotated_at < now() - $1::interval',
      [ROTATED_TOKEN_RETENTION],
    );
  }

  /** The `UPDATE` locks the session row, which serializes concurrent refreshes. */
  private async extendSession(
    client: Queryable,
    tokenHash: Buffer,
  ): Promise<Session | undefined> {
    const { rows } = await client.query<Session>(
      `UPDATE sessions SET expires_at = now() + $2::interval
       WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)
         AND expires_at > now()
       RETURNING id AS "sessionId", user_id AS "userId"`,
      [tokenHash, SESSION_IDLE_LIFETIME],
    );
    return rows[0];
  }
}
