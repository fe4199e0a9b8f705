import type { ChangeFeed } from '@/services/ChangeFeed';
import type { Database } from '@/services/database/Database';

export interface Session {
  userId: string;
  email: string;
  /**
   * `isExpired` is true after the server rejected the tokens. Local data is retained and recording
   * continues.
   */
  isExpired: boolean;
}

/** `LocalUser` is an account with rows on this device, whether or not its session is active. */
export interface LocalUser {
  userId: string;
  email: string;
  serverRestoredAt: string | null;
  tripCount: number;
}

interface SessionRow {
  user_id: string;
  email: string;
  is_expired: number;
}

/** Stores the active `Session` in SQLite, so that it is readable while the keychain is locked. */
export class SessionService {
  constructor(
    private readonly database: Database,
    private readonly changes: ChangeFeed,
  ) {}

  async getSession(): Promise<Session | null> {
    const row = await this.database.selectRow<SessionRow>(
      `SELECT user_id, email, is_expired
       FROM active_session JOIN local_users ON local_users.id = user_id`,
    );
    if (!row) return null;
    return {
      userId: row.user_id,
      email: row.email,
      isExpired: row.is_expired === 1,
    };
  }

  async getUserId(): Promise<string | null> {
    return (await this.getSession())?.userId ?? null;
  }

  async requireUserId(): Promise<string> {
    const userId = await this.getUserId();
    if (userId === null) throw new Error('No user is signed in');
    return userId;
  }

  /** Inserts the `local_users` row unless it exists, so that values can be stored before `startSession`. */
  async addLocalUser(
    userId: string,
    email: string,
    serverRestoredAt: string | null,
  ): Promise<void> {
    await this.database.runStatement(
      'INSERT OR IGNORE INTO local_users (id, email, server_restored_at) VALUES (?, ?, ?)',
      [userId, email, serverRestoredAt],
    );
  }

  async startSession(
    userId: string,
    email: string,
    serverRestoredAt: string | null = null,
  ): Promise<void> {
    await this.database.runTransaction(async (transaction) => {
      await transaction.runStatement(
        `INSERT INTO local_users (id, email, server_restored_at) VALUES (?1, ?2, ?3)
         ON CONFLICT (id) DO UPDATE SET email = ?2, server_restored_at = ?3`,
        [userId, email, serverRestoredAt],
      );
      await transaction.runStatement('DELETE FROM account_deletion_notice');
      await transaction.runStatement(
        'INSERT OR REPLACE INTO active_session VALUES (1, ?, 0)',
        [userId],
      );
    });
    this.changes.publish('session');
  }

  async expireSession(): Promise<void> {
    const changedCount = await this.database.runStatement(
      'UPDATE active_session SET is_expired = 1 WHERE is_expired = 0',
    );
    if (changedCount > 0) this.changes.publish('session');
  }

  listLocalUsers(): Promise<LocalUser[]> {
    return this.database.selectRows<LocalUser>(
      `SELECT id AS userId, email, server_restored_at AS serverRestoredAt,
         (SELECT count(*) FROM trips WHERE user_id = local_users.id) AS tripCount
       FROM local_users ORDER BY email`,
    );
  }

  /** Deletes the `local_users` row, which cascades to the user's session and data. */
  async deleteLocalUser(
    userId: string,
    { isAccountDeleted = false } = {},
  ): Promise<void> {
    await this.database.runTransaction(async (transaction) => {
      await transaction.runStatement('DELETE FROM local_users WHERE id = ?', [
        userId,
      ]);
      if (isAccountDeleted)
        await transaction.runStatement(
          'INSERT OR IGNORE INTO account_deletion_notice VALUES (1)',
        );
    });
    // `TRUNCATE` removes the copies of the deleted rows from the write-ahead log.
    await this.database.selectRows('PRAGMA wal_checkpoint(TRUNCATE)');
    this.changes.publish('session');
  }

  /**
   * Resolves to true from a `deleteLocalUser` call with `isAccountDeleted` until the next
   * `startSession`.
   */
  async hasAccountDeletionNotice(): Promise<boolean> {
    return (
      (await this.database.selectRow(
        'SELECT 1 FROM account_deletion_notice',
      )) !== null
    );
  }
}
