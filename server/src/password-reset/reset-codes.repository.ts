import { Injectable } from '@nestjs/common';
import { RESET_CODE_LIFETIME_MINUTES } from '@rules/account';
import { DatabaseService, type Queryable } from '../database/database.service';
import { lockUser } from '../database/lock-user';

export const MAX_ATTEMPTS_PER_CODE = 5;

@Injectable()
export class ResetCodesRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Replaces the previous code of `userId` with `codeHash`. */
  saveCode(userId: string, codeHash: Buffer): Promise<void> {
    return this.database.runInTransaction(async (client) => {
      await lockUser(client, userId);
      await client.query(
        `WITH replaced AS (DELETE FROM password_reset_codes WHERE user_id = $1)
         INSERT INTO password_reset_codes (user_id, code_hash, expires_at)
         VALUES ($1, $2, now() + make_interval(mins => $3))`,
        [userId, codeHash, RESET_CODE_LIFETIME_MINUTES],
      );
    });
  }

  /** Increments `attempt_count` and expires a matching code in one atomic statement. */
  async redeemCode(
    client: Queryable,
    email: string,
    codeHash: Buffer,
  ): Promise<string | null> {
    const { rows } = await client.query<{
      userId: string;
      isMatch: boolean;
    }>(
      `UPDATE password_reset_codes SET
         attempt_count = attempt_count + 1,
         expires_at = CASE WHEN code_hash = $2 THEN created_at ELSE expires_at END
       WHERE user_id = (SELECT id FROM users WHERE email = $1 FOR NO KEY UPDATE)
         AND expires_at > clock_timestamp() AND attempt_count < $3
       RETURNING user_id AS "userId", code_hash = $2 AS "isMatch"`,
      [email, codeHash, MAX_ATTEMPTS_PER_CODE],
    );
    return rows.find(({ isMatch }) => isMatch)?.userId ?? null;
  }

  async deleteExpiredCodes(): Promise<void> {
    await this.database.query(
      'DELETE FROM password_reset_codes WHERE expires_at < now()',
    );
  }
}
