import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';

/** Exceeds the longest insurer timeout, so the backoff is also the claim's lease. */
const FIRST_RETRY_DELAY_S = 30;
/** 30 s doubled seven times is 64 minutes. */
const MAX_DELAY_DOUBLINGS = 7;

/** The erasure outbox, which a trigger on `insurer_submissions` fills. */
@Injectable()
export class ErasureNoticesRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Reschedules due notices before they are sent, which hides them from other instances. */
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

  /** Insurers that have notices waiting and are not among `configuredIds`. */
  async listUnconfiguredInsurerIds(configuredIds: string[]): Promise<string[]> {
    const { rows } = await this.database.query<{ insurer_id: string }>(
      'SELECT DISTINCT insurer_id FROM erasure_notices WHERE insurer_id <> ALL($1)',
      [configuredIds],
    );
    return rows.map((row) => row.insurer_id);
  }
}
