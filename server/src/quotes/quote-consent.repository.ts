import { Injectable } from '@nestjs/common';
import { CONSENT_TEXT_REVISION } from '@rules/quoteConsent';
import { DatabaseService, type Queryable } from '../database/database.service';

export interface StoredConsent {
  consentVersion: string;
  optedInAt: Date;
  grantedAt: Date;
  isSuspended: boolean;
}

/** Each method that takes a `transaction` requires the `lockUser` lock. */
@Injectable()
export class QuoteConsentRepository {
  constructor(private readonly database: DatabaseService) {}

  async findConsent(
    userId: string,
    client: Queryable = this.database,
  ): Promise<StoredConsent | null> {
    const { rows } = await client.query<StoredConsent>(
      `SELECT consent_version AS "consentVersion", opted_in_at AS "optedInAt",
         granted_at AS "grantedAt", is_suspended AS "isSuspended"
       FROM quote_consents WHERE user_id = $1`,
      [userId],
    );
    return rows[0] ?? null;
  }

  /** Reads the database clock, from which `granted_at` is taken, as Unix milliseconds. */
  async getTime(transaction: Queryable): Promise<number> {
    const { rows } = await transaction.query<{ time: Date }>(
      'SELECT clock_timestamp() AS time',
    );
    return rows[0].time.getTime();
  }

  async saveGrant(
    transaction: Queryable,
    userId: string,
    consentVersion: string,
    insurerLabels: string[],
  ): Promise<void> {
    await transaction.query(
      `WITH granted AS (
         INSERT INTO quote_consents (user_id, consent_version, text_revision)
         VALUES ($1, $2, $3)
         ON CONFLICT (user_id) DO UPDATE
           SET consent_version = $2, text_revision = $3, granted_at = now(), is_suspended = false
       )
       INSERT INTO quote_consent_events (user_id, action, consent_version, insurer_labels)
       VALUES ($1, 'granted', $2, $4)`,
      [userId, consentVersion, CONSENT_TEXT_REVISION, insurerLabels],
    );
  }

  /**
   * Deleting the consent of `userId` cascades to the requests and removed-trip counts, and queues
   * the erasure notices.
   */
  async deleteConsent(transaction: Queryable, userId: string): Promise<void> {
    await transaction.query('DELETE FROM quote_consents WHERE user_id = $1', [
      userId,
    ]);
  }

  /** Deletes the requests created before `granted_at` and the removed-trip counts, and advances `opted_in_at`. */
  async deleteEarlierData(
    transaction: Queryable,
    userId: string,
  ): Promise<void> {
    await transaction.query(
      `WITH consent AS (
         UPDATE quote_consents SET opted_in_at = granted_at WHERE user_id = $1 RETURNING granted_at
       ), excluded_trips AS (
         DELETE FROM quote_excluded_trips WHERE user_id = $1
       ), deleted_trips AS (
         DELETE FROM quote_deleted_trip_counts WHERE user_id = $1
       )
       DELETE FROM quote_requests USING consent WHERE user_id = $1 AND created_at < granted_at`,
      [userId],
    );
  }

  async insertWithdrawalEvent(
    transaction: Queryable,
    userId: string,
    consentVersion: string,
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO quote_consent_events (user_id, action, consent_version)
       VALUES ($1, 'withdrawn', $2)`,
      [userId, consentVersion],
    );
  }
}
