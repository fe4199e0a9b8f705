import type { ChangeFeed } from '@/services/ChangeFeed';
import type { Database, SqlExecutor } from '@/services/database/Database';
import { findRepeatedRequest } from '@rules/quoteRequests';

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
  withdrawal_json: string | null;
  is_withdrawal_pending: number;
  was_erased_remotely: number;
}

/** `ConsentKey` identifies the consent under which a draft or request was created. */
export interface ConsentKey {
  userId: string;
  optedInAt: string | null;
}

/** `QuoteRepository` stores the local copies of `QuoteState` and of each `QuoteRequest`. */
export class QuoteRepository {
  constructor(
    private readonly database: Database,
    private readonly changes: ChangeFeed,
  ) {}

  getState(userId: string): Promise<QuoteState> {
    return selectState(this.database, userId);
  }

  listRequests(userId: string): Promise<QuoteRequest[]> {
    return selectRequests(this.database, userId);
  }

  /** Does nothing while `isWithdrawalPending` is set. A null `requests` retains the stored ones. */
  saveServerState(
    userId: string,
    consent: QuoteConsent,
    requests: QuoteRequest[] | null,
  ): Promise<void> {
    return this.updateState(userId, async (state, transaction) => {
      if (state.isWithdrawalPending) return {};
      const wasErased =
        isOptedIn(state.consent) &&
        state.consent?.optedInAt !== consent.optedInAt;
      if (wasErased) await deleteRequests(transaction, userId, 'TRUE');
      if (requests && isOptedIn(consent)) {
        await replaceAcknowledgedRequests(transaction, userId, requests);
      }
      return wasErased
        ? { consent, draft: null, wasErasedRemotely: true }
        : { consent };
    });
  }

  /** Does nothing unless `key` identifies the stored consent. At most one request is unacknowledged. */
  saveRequest(key: ConsentKey, request: QuoteRequest): Promise<void> {
    return this.updateState(key.userId, async ({ consent }, transaction) => {
      if (!isCurrentKey(key, consent)) return {};
      if (!request.isAcknowledged) {
        await deleteRequests(transaction, key.userId, 'NOT is_acknowledged');
      }
      await upsertRequest(transaction, key.userId, request);
      return { wasErasedRemotely: false };
    });
  }

  async deleteUnacknowledgedRequest(userId: string): Promise<void> {
    await deleteRequests(this.database, userId, 'NOT is_acknowledged');
    this.changes.publish('quotes');
  }

  saveDraft(key: ConsentKey, draft: QuoteDraft): Promise<void> {
    return this.updateState(key.userId, async ({ consent }) =>
      isCurrentKey(key, consent) ? { draft } : {},
    );
  }

  clearRemoteErasure(userId: string): Promise<void> {
    return this.updateState(userId, async () => ({ wasErasedRemotely: false }));
  }

  async beginWithdrawal(userId: string, withdrawnAt: number): Promise<void> {
    await this.updateState(userId, async ({ consent }, transaction) => {
      await deleteRequests(transaction, userId, 'TRUE');
      return {
        consent: consent && {
          ...consent,
          status: 'none',
          optedInAt: null,
          grantedAt: null,
        },
        draft: null,
        withdrawal: { withdrawnAt, knownGrantedAt: consent?.grantedAt ?? null },
        isWithdrawalPending: true,
        wasErasedRemotely: false,
      };
    });
    // `wal_checkpoint(TRUNCATE)` removes the copies of the deleted rows from the write-ahead log.
    await this.database.selectRows('PRAGMA wal_checkpoint(TRUNCATE)');
  }

  /** Leaves `isWithdrawalPending` set when a withdrawal later than `withdrawnAt` has begun. */
  completeWithdrawal(userId: string, withdrawnAt: number): Promise<void> {
    return this.updateState(userId, async ({ withdrawal }) => ({
      isWithdrawalPending: withdrawal?.withdrawnAt !== withdrawnAt,
    }));
  }

  requeueWithdrawal(userId: string): Promise<void> {
    return this.updateState(userId, async ({ withdrawal }) => ({
      isWithdrawalPending: withdrawal !== null,
    }));
  }

  private async updateState(
    userId: string,
    getChanges: (
      state: QuoteState,
      transaction: SqlExecutor,
    ) => Promise<Partial<QuoteState>>,
  ): Promise<void> {
    await this.database.runTransaction(async (transaction) => {
      const stored = await selectState(transaction, userId);
      const state = { ...stored, ...(await getChanges(stored, transaction)) };
      await transaction.runStatement(
        `INSERT OR REPLACE INTO quote_states (
           user_id, consent_json, draft_json, withdrawal_json, is_withdrawal_pending, was_erased_remotely
         ) VALUES (?, ?, ?, ?, ?, ?)`,
        [
          userId,
          JSON.stringify(state.consent),
          JSON.stringify(state.draft),
          JSON.stringify(state.withdrawal),
          Number(state.isWithdrawalPending),
          Number(state.wasErasedRemotely),
        ],
      );
    });
    this.changes.publish('quotes');
  }
}

function isCurrentKey(key: ConsentKey, consent: QuoteConsent | null): boolean {
  return isOptedIn(consent) && consent?.optedInAt === key.optedInAt;
}

async function selectState(
  executor: SqlExecutor,
  userId: string,
): Promise<QuoteState> {
  const row = await executor.selectRow<StateRow>(
    'SELECT * FROM quote_states WHERE user_id = ?',
    [userId],
  );
  return {
    consent: JSON.parse(row?.consent_json ?? 'null'),
    draft: JSON.parse(row?.draft_json ?? 'null'),
    withdrawal: JSON.parse(row?.withdrawal_json ?? 'null'),
    isWithdrawalPending: row?.is_withdrawal_pending === 1,
    wasErasedRemotely: row?.was_erased_remotely === 1,
  };
}

async function selectRequests(
  executor: SqlExecutor,
  userId: string,
): Promise<QuoteRequest[]> {
  const rows = await executor.selectRows<{ request_json: string }>(
    // `created_at` of an unacknowledged request is from the device clock, so it is not comparable.
    `SELECT request_json FROM quote_requests WHERE user_id = ?
     ORDER BY is_acknowledged, created_at DESC`,
    [userId],
  );
  return rows.map((row) => JSON.parse(row.request_json) as QuoteRequest);
}

/** Also deletes the unacknowledged request when `requests` has its content under another id. */
async function replaceAcknowledgedRequests(
  executor: SqlExecutor,
  userId: string,
  requests: QuoteRequest[],
): Promise<void> {
  await deleteRequests(executor, userId, 'is_acknowledged');
  const [unacknowledged] = await selectRequests(executor, userId);
  if (
    unacknowledged &&
    findRepeatedRequest(
      requests,
      unacknowledged,
      unacknowledged.submissions.map(({ insurerId }) => insurerId),
      Date.parse(unacknowledged.createdAt),
    )
  ) {
    await deleteRequests(executor, userId, 'NOT is_acknowledged');
  }
  for (const request of requests)
    await upsertRequest(executor, userId, request);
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

async function deleteRequests(
  executor: SqlExecutor,
  userId: string,
  conditionSql: 'TRUE' | 'is_acknowledged' | 'NOT is_acknowledged',
): Promise<void> {
  await executor.runStatement(
    `DELETE FROM quote_requests WHERE user_id = ? AND ${conditionSql}`,
    [userId],
  );
}
