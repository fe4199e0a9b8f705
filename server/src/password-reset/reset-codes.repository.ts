import { Injectable } from '@nestjs/common';
import { RESET_CODE_LIFETIME_MINUTES } from '@rules/account';
import { DatabaseService } from '../database/database.service';
import { lockUser } from '../database/lock-user';

export const MAX_ATTEMPTS_PER_CODE = 5;
export const MAX_CODES_PER_HOUR = 5;

@Injectable()
export class ResetCodesRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Expires the user's earlier codes and inserts `codeHash`. Returns false at `MAX_CODES_PER_HOUR`. */
  saveCode(userId: string, codeHash: Buffer): Promise<boolean> {
    return this.database.runInTransaction(async (client) => {
      // `lockUser` makes the count and the insert atomic across concurrent requests.
      await lockUser(client, userId);
      const { rowCount } = await client.query(
        `SELECT FROM password_reset_codes
         WHERE user_id = $1 AND created_at > now() - interval '1 hour'`,
        [userId],
      );
      if ((rowCount ?? 0) >= MAX_CODES_PER_HOUR) return false;

      await client.query(
        `WITH replaced AS (
           UPDATE password_reset_codes SET expires_at = created_at WHERE user_id = $1
         )
         INSERT INTO password_reset_codes (user_id, code_hash, expires_at)
         VALUES ($1, $2, now() + make_interval(mins => $3))`,
        [userId, codeHash, RESET_CODE_LIFETIME_MINUTES],
      );
      return true;
    });
  }

  /** Increments `attempt_count` and expires a matching code in one atomic statement. */
  async redeemCode(email: string, codeHash: Buffer): Promise<string | null> {
    const { rows } = await this.database.query<{
      userId: string;
      isMatch: boolean;
    }>(
      `UPDATE password_reset_codes SET
         attempt_count = attempt_count + 1,
         expires_at = CASE WHEN code_hash = $2 THEN created_at ELSE expires_at END
       WHERE user_id = (SELECT id FROM users WHERE email = $1)
         AND expires_at > clock_timestamp() AND attempt_count < $3
       RETURNING user_id AS "userId", code_hash = $2 AS "isMatch"`,
      [email, codeHash, MAX_ATTEMPTS_PER_CODE],
    );
    return rows.find(({ isMatch }) => isMatch)?.userId ?? null;
  }

  async deleteCodesOutsideRateWindow(): Promise<void> {
    await this.database.query(
      "DELETE FROM password_reset_codes WHERE created_at < now() - interval '1 hour'",
    );
  }
}
