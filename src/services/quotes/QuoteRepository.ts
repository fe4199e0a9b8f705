import type { ChangeFeed } from '@/services/ChangeFeed';
import type { Database, SqlExecutor } from '@/services/database/Database';

import {
  isOptedIn,
  type QuoteConsent,
  type QuoteDraft,
  type QuoteRequest,
  type QuoteState,
} from './QuoteRequest';

interface StateRow {
  consent_json: string | null;
  draft_json: string | null;
  is_withdrawal_pending: number;
}

/**
 * The phone's copy of consent, requests and the draft. Personal data is written
 * only while consent stands, so a response that arrives after a withdrawal is dropped.
 */
export class QuoteRepository {
  constructor(
    private readonly database: Database,
    private readonly changes: ChangeFeed,
  ) {}

  getState(userId: string): Promise<QuoteState> {
    return selectState(this.database, userId);
  }

  async listRequests(userId: string): Promise<QuoteRequest[]> {
    const rows = await this.database.selectRows<{ request_json: string }>(
      // The phone's clock stamps an unacknowledged request, which is always the newest.
      `SELECT request_json FROM quote_requests WHERE user_id = ?
       ORDER BY is_acknowledged, created_at DESC`,
      [userId],
    );
    return rows.map((row) => JSON.parse(row.request_json) as QuoteRequest);
  }

  /** Stores the server's state, unless a withdrawal on this phone supersedes it. */
  async saveServerState(
    userId: string,
    consent: QuoteConsent,
    requests: QuoteRequest[],
  ): Promise<void> {
    await this.database.runTransaction(async (transaction) => {
      if ((await selectState(transaction, userId)).isWithdrawalPending) return;
      await upsertConsent(transaction, userId, consent);
      if (!isOptedIn(consent)) return deletePersonalData(transaction, userId);

      await transaction.runStatement(
        'DELETE FROM quote_requests WHERE user_id = ? AND is_acknowledged = 1',
        [userId],
      );
      for (const request of requests) {
        await upsertRequest(transaction, userId, request);
      }
    });
    this.changes.publish('quotes');
  }

  async saveRequest(userId: string, request: QuoteRequest): Promise<void> {
    await this.writeWhileOptedIn(userId, async (transaction) => {
      if (!request.isAcknowledged) {
        await deleteUnacknowledgedRequest(transaction, userId);
      }
      await upsertRequest(transaction, userId, request);
    });
    this.changes.publish('quotes');
  }

  async discardUnacknowledgedRequest(userId: string): Promise<void> {
    await deleteUnacknowledgedRequest(this.database, userId);
    this.changes.publish('quotes');
  }

  async saveDraft(userId: string, draft: QuoteDraft): Promise<void> {
    await this.writeWhileOptedIn(userId, async (transaction) => {
      await transaction.runStatement(
        'UPDATE quote_states SET draft_json = ? WHERE user_id = ?',
        [JSON.stringify(draft), userId],
      );
    });
    this.changes.publish('quotes');
  }

  async beginWithdrawal(userId: string): Promise<void> {
    await this.database.runTransaction(async (transaction) => {
      const { consent } = await selectState(transaction, userId);
      await upsertConsent(
        transaction,
        userId,
        consent && { ...consent, status: 'none', grantedAt: null },
      );
      await setWithdrawalPending(transaction, userId, true);
      await deletePersonalData(transaction, userId);
    });
    this.changes.publish('quotes');
    // The write-ahead log still holds copies of the deleted rows.
    await this.database.selectRows('PRAGMA wal_checkpoint(TRUNCATE)');
  }

  async completeWithdrawal(userId: string): Promise<void> {
    await setWithdrawalPending(this.database, userId, false);
    this.changes.publish('quotes');
  }

  private writeWhileOptedIn(
    userId: string,
    write: (transaction: SqlExecutor) => Promise<void>,
  ): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const { consent } = await selectState(transaction, userId);
      if (isOptedIn(consent)) await write(transaction);
    });
  }
}

async function selectState(
  executor: SqlExecutor,
  userId: string,
): Promise<QuoteState> {
  const row = await executor.selectRow<StateRow>(
    `SELECT consent_json, draft_json, is_withdrawal_pending
     FROM quote_states WHERE user_id = ?`,
    [userId],
  );
  return {
    consent: JSON.parse(row?.consent_json ?? 'null'),
    draft: JSON.parse(row?.draft_json ?? 'null'),
    isWithdrawalPending: row?.is_withdrawal_pending === 1,
  };
}

async function upsertConsent(
  executor: SqlExecutor,
  userId: string,
  consent: QuoteConsent | null,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO quote_states (user_id, consent_json) VALUES (?, ?)
     ON CONFLICT (user_id) DO UPDATE SET consent_json = excluded.consent_json`,
    [userId, JSON.stringify(consent)],
  );
}

async function setWithdrawalPending(
  executor: SqlExecutor,
  userId: string,
  isPending: boolean,
): Promise<void> {
  await executor.runStatement(
    'UPDATE quote_states SET is_withdrawal_pending = ? WHERE user_id = ?',
    [Number(isPending), userId],
  );
}

async function upsertRequest(
  executor: SqlExecutor,
  userId: string,
  request: QuoteRequest,
): Promise<void> {
  await executor.runStatement(
    `INSERT OR REPLACE INTO quote_requests
       (user_id, id, created_at, is_acknowledged, request_json)
     VALUES (?, ?, ?, ?, ?)`,
    [
      userId,
      request.id,
      request.createdAt,
      Number(request.isAcknowledged),
      JSON.stringify(request),
    ],
  );
}

async function deleteUnacknowledgedRequest(
  executor: SqlExecutor,
  userId: string,
): Promise<void> {
  await executor.runStatement(
    'DELETE FROM quote_requests WHERE user_id = ? AND is_acknowledged = 0',
    [userId],
  );
}

async function deletePersonalData(
  executor: SqlExecutor,
  userId: string,
): Promise<void> {
  await executor.runStatement('DELETE FROM quote_requests WHERE user_id = ?', [
    userId,
  ]);
  await executor.runStatement(
    'UPDATE quote_states SET draft_json = NULL WHERE user_id = ?',
    [userId],
  );
}
