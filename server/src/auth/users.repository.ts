import { Injectable, Logger } from '@nestjs/common';
import { DatabaseService, type Queryable } from '../database/database.service';

export interface User {
  id: string;
  email: string;
  passwordHash: string;
}

const USER_COLUMNS = 'id, email, password_hash AS "passwordHash"';

@Injectable()
export class UsersRepository {
  private readonly logger = new Logger(UsersRepository.name);

  constructor(private readonly database: DatabaseService) {}

  /** Returns null when `email` is already registered. */
  async createUser(email: string, passwordHash: string): Promise<User | null> {
    const { rows } = await this.database.query<User>(
      `INSERT INTO users (email, password_hash) VALUES ($1, $2)
       ON CONFLICT (email) DO NOTHING RETURNING ${USER_COLUMNS}`,
      [email, passwordHash],
    );
    return rows[0] ?? null;
  }

  async findByEmail(email: string): Promise<User | null> {
    const { rows } = await this.database.query<User>(
      `SELECT ${USER_COLUMNS} FROM users WHERE email = $1`,
      [email],
    );
    return rows[0] ?? null;
  }

  async findById(userId: string): Promise<User | null> {
    const { rows } = await this.database.query<User>(
      `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
      [userId],
    );
    return rows[0] ?? null;
  }

  async updatePassword(
    client: Queryable,
    user: Omit<User, 'email'>,
  ): Promise<void> {
    await client.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
      user.id,
      user.passwordHash,
    ]);
  }

  /**
   * Cascades to every user-scoped table; triggers enqueue the erasure notices for insurers and fill
   * `deleted_credentials`. Returns false when `userId` does not exist.
   */
  async deleteUser(
    userId: string,
    client: Queryable = this.database,
  ): Promise<boolean> {
    const { rowCount } = await client.query('DELETE FROM users WHERE id = $1', [
      userId,
    ]);
    if (rowCount === 0) return false;
    // After a restore, operators pass the `deletedUserId` values of this log to `delete-accounts`.
    this.logger.warn({ deletedUserId: userId }, 'Account deleted');
    return true;
  }

  async saveDeletedCredential(
    client: Queryable,
    credentialHash: Buffer,
    lifetimeMinutes: number,
  ): Promise<void> {
    await client.query(
      `INSERT INTO deleted_credentials VALUES ($1, now() + make_interval(mins => $2))
       ON CONFLICT (credential_hash) DO UPDATE SET expires_at = excluded.expires_at`,
      [credentialHash, lifetimeMinutes],
    );
  }

  async isDeletedCredential(credentialHash: Buffer): Promise<boolean> {
    const { rowCount } = await this.database.query(
      'SELECT FROM deleted_credentials WHERE credential_hash = $1 AND expires_at > now()',
      [credentialHash],
    );
    return rowCount === 1;
  }
}
