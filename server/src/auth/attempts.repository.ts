import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';

const MAX_KNOWN_ADDRESSES = 20;
const KNOWN_ADDRESS_RETENTION = '90 days';

@Injectable()
export class AttemptsRepository {
  constructor(private readonly database: DatabaseService) {}

  /**
   * Increments and returns the count of `keyHash` in a window of `windowMinutes`, which starts at
   * the first attempt.
   */
  async incrementCount(
    keyHash: Buffer,
    windowMinutes: number,
  ): Promise<number> {
    const { rows } = await this.database.query<{ count: number }>(
      `INSERT INTO attempt_counts AS stored VALUES ($1, 1, now() + make_interval(mins => $2))
       ON CONFLICT (key_hash) DO UPDATE SET
         attempt_count = CASE WHEN stored.window_ends_at > now() THEN stored.attempt_count + 1 ELSE 1 END,
         window_ends_at = CASE WHEN stored.window_ends_at > now() THEN stored.window_ends_at ELSE excluded.window_ends_at END
       RETURNING attempt_count AS count`,
      [keyHash, windowMinutes],
    );
    return rows[0].count;
  }

  async deleteCount(keyHash: Buffer): Promise<void> {
    await this.database.query(
      'DELETE FROM attempt_counts WHERE key_hash = $1',
      [keyHash],
    );
  }

  async isKnownAddress(
    userId: string | null,
    addressHash: Buffer,
  ): Promise<boolean> {
    const { rowCount } = await this.database.query(
      'SELECT FROM known_addresses WHERE user_id = $1 AND address_hash = $2',
      [userId, addressHash],
    );
    return rowCount === 1;
  }

  /**
   * Retains the `MAX_KNOWN_ADDRESSES` most recent addresses. Writes nothing when `userId` has been
   * deleted.
   */
  async saveKnownAddress(userId: string, addressHash: Buffer): Promise<void> {
    await this.database.query(
      `WITH saved AS (
         INSERT INTO known_addresses (user_id, address_hash)
         SELECT id, $2 FROM users WHERE id = $1 FOR KEY SHARE
         ON CONFLICT (user_id, address_hash) DO UPDATE SET last_seen_at = now()
       )
       DELETE FROM known_addresses WHERE user_id = $1 AND address_hash IN (
         SELECT address_hash FROM known_addresses WHERE user_id = $1 AND address_hash <> $2
         ORDER BY last_seen_at DESC OFFSET $3
       )`,
      [userId, addressHash, MAX_KNOWN_ADDRESSES - 1],
    );
  }

  async deleteExpired(): Promise<void> {
    await this.database.query(
      'DELETE FROM attempt_counts WHERE window_ends_at < now()',
    );
    await this.database.query(
      'DELETE FROM known_addresses WHERE last_seen_at < now() - $1::interval',
      [KNOWN_ADDRESS_RETENTION],
    );
  }
}
