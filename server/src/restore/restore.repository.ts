import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import { suspendQuoteConsents } from '../quotes/suspend-quote-consents';

export interface Submission {
  requestId: string;
  insurerId: string;
}

@Injectable()
export class RestoreRepository {
  constructor(private readonly database: DatabaseService) {}

  /**
   * Invalidates every credential and consent, because the backup can contain revoked ones. The row in
   * `database_restores` becomes `restoredAt` of each later token pair. Returns the revoked session count.
   */
  recordRestore(): Promise<number> {
    return this.database.runInTransaction(async (transaction) => {
      await transaction.query('INSERT INTO database_restores DEFAULT VALUES');
      await transaction.query('DELETE FROM password_reset_codes');
      await suspendQuoteConsents(transaction);
      const { rowCount } = await transaction.query(
        'UPDATE sessions SET is_revoked = true WHERE NOT is_revoked',
      );
      return rowCount ?? 0;
    });
  }

  /** Queues a notice for each of `submissions` that `insurer_submissions` lacks. Returns the queued count. */
  async queueErasureNotices(submissions: Submission[]): Promise<number> {
    const { rowCount } = await this.database.query(
      `INSERT INTO erasure_notices (request_id, insurer_id, next_attempt_at)
       SELECT request_id, insurer_id, now() FROM (
         SELECT * FROM unnest($1::uuid[], $2::text[]) AS logged (request_id, insurer_id)
         EXCEPT SELECT request_id, insurer_id FROM insurer_submissions
       ) AS lost
       ON CONFLICT DO NOTHING`,
      [
        submissions.map(({ requestId }) => requestId),
        submissions.map(({ insurerId }) => insurerId),
      ],
    );
    return rowCount ?? 0;
  }
}
