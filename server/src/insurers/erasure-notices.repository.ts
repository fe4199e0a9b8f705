import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';

/** `FIRST_RETRY_DELAY_S` exceeds the maximum `INSURER_TIMEOUT_MS`, so the backoff also serves as the lease. */
const FIRST_RETRY_DELAY_S = 30;
/** `MAX_DELAY_DOUBLINGS` caps the retry delay at 64 minutes. */
const MAX_DELAY_DOUBLINGS = 7;

/** Accesses the `erasure_notices` outbox. The `queue_erasure_notice` trigger inserts its rows. */
@Injectable()
export class ErasureNoticesRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Advances `next_attempt_at` of the returned notices, so that no other instance claims them. */
  async claimDueRequestIds(
    insurerId: string,
    limit: number,
  ): Promise<string[]> {
    const { rows } = await this.database.query<{ request_id: string }>(
      `WITH due AS MATERIALIZED (
         SELECT request_id FROM erasure_notices
         WHERE insurer_id = $1 AND next_attempt_at <= now()
         ORDER BY next_attempt_at LIMIT $2
         FOR UPDATE SKIP LOCKED
       )
       UPDATE erasure_notices AS notice
       SET attempt_count = attempt_count + 1,
           next_attempt_at = now()
             + make_interval(secs => $3 * 2 ^ least(attempt_count, $4))
       FROM due
       WHERE notice.insurer_id = $1 AND notice.request_id = due.request_id
       RETURNING notice.request_id`,
      [insurerId, limit, FIRST_RETRY_DELAY_S, MAX_DELAY_DOUBLINGS],
    );
    return rows.map((row) => row.request_id);
  }

  async deleteNotices(insurerId: string, requestIds: string[]): Promise<void> {
    await this.database.query(
      'DELETE FROM erasure_notices WHERE insurer_id = $1 AND request_id = ANY($2)',
      [insurerId, requestIds],
    );
  }

  /** Lists each `insurer_id` in `erasure_notices` that `configuredIds` does not contain. */
  async listUnconfiguredInsurerIds(configuredIds: string[]): Promise<string[]> {
    const { rows } = await this.database.query<{ insurer_id: string }>(
      'SELECT DISTINCT insurer_id FROM erasure_notices WHERE insurer_id <> ALL($1)',
      [configuredIds],
    );
    return rows.map((row) => row.insurer_id);
  }
}
