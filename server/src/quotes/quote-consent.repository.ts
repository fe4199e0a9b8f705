import { Injectable } from '@nestjs/common';
import { DatabaseService, type Queryable } from '../database/database.service';
import { lockUser } from '../database/lock-user';

export interface StoredConsent {
  consentVersion: string;
  grantedAt: Date;
}

@Injectable()
export class QuoteConsentRepository {
  constructor(private readonly database: DatabaseService) {}

  async findConsent(
    userId: string,
    queryable: Queryable = this.database,
  ): Promise<StoredConsent | null> {
    const { rows } = await queryable.query<StoredConsent>(
      `SELECT consent_version AS "consentVersion", granted_at AS "grantedAt"
       FROM quote_consents WHERE user_id = $1`,
      [userId],
    );
    return rows[0] ?? null;
  }

  /** Repeating a grant of the same version records nothing. */
  async saveGrant(
    userId: string,
    consentVersion: string,
    insurerLabels: string[],
  ): Promise<void> {
    await this.database.runInTransaction(async (transaction) => {
      await lockUser(transaction, userId);
      await transaction.query(
        `WITH granted AS (
           INSERT INTO quote_consents (user_id, consent_version) VALUES ($1, $2)
           ON CONFLICT (user_id) DO UPDATE
             SET consent_version = excluded.consent_version, granted_at = now()
             WHERE quote_consents.consent_version <> excluded.consent_version
           RETURNING user_id, consent_version
         )
         INSERT INTO quote_consent_events (user_id, action, consent_version, insurer_labels)
         SELECT user_id, 'granted', consent_version, $3 FROM granted`,
        [userId, consentVersion, insurerLabels],
      );
    });
  }

  /** Cascades to every request and quote, and queues their erasure notices. */
  async deleteConsent(userId: string): Promise<void> {
    await this.database.runInTransaction(async (transaction) => {
      await lockUser(transaction, userId);
      await transaction.query(
        `WITH withdrawn AS (
           DELETE FROM quote_consents WHERE user_id = $1
           RETURNING user_id, consent_version
         )
         INSERT INTO quote_consent_events (user_id, action, consent_version)
         SELECT user_id, 'withdrawn', consent_version FROM withdrawn`,
        [userId],
      );
    });
  }
}
