import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import { suspendQuoteConsents } from '../quotes/suspend-quote-consents';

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
}
