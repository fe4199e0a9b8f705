import { Injectable } from '@nestjs/common';
import { DatabaseService, type Queryable } from '../database/database.service';

export interface User {
  id: string;
  passwordHash: string;
}

const USER_COLUMNS = 'id, password_hash AS "passwordHash"';

@Injectable()
export class UsersRepository {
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

  async updatePassword(client: Queryable, user: User): Promise<void> {
    await client.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
      user.id,
      user.passwordHash,
    ]);
  }

  /** Cascades to every user-scoped table; a trigger enqueues the erasure notices for insurers. */
  async deleteUser(userId: string): Promise<void> {
    await this.database.query('DELETE FROM users WHERE id = $1', [userId]);
  }
}
