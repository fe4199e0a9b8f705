import { MAX_DELETE_BATCH_SIZE, MAX_SYNC_BATCH_SIZE } from '@rules/limits';

import type { ApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiError';
import type { Database } from '@/services/database/Database';
import type {
  UserValueKey,
  UserValueStore,
} from '@/services/session/UserValueStore';

import type {
  ChangePage,
  SyncCollection,
  Upload,
  UploadResult,
} from './SyncCollection';
import { isPayloadError } from './syncErrors';

/**
 * `MAX_BATCH_BYTES` limits the bytes that a retry retransmits. A larger record is sent in its own
 * request.
 */
const MAX_BATCH_BYTES = 256 * 1024;

/**
 * `PULL_TIMEOUT_MS` allows for `SYNC_PAGE_BYTES` at 128 kbit/s. An unresponsive server still ends a
 * run after the default timeout, because `GET /profile` precedes every pull.
 */
const PULL_TIMEOUT_MS = 70_000;

interface Dependencies {
  api: ApiClient;
  database: Database;
  userValues: UserValueStore;
}

interface Batch<Body> {
  uploads: Upload<Body>[];
  byteCount: number;
}

/** Pushes and pulls the changes of one `SyncCollection`. Every step is idempotent. */
export class CollectionSync<Body, Remote extends { id: string }> {
  private readonly cursorKey: UserValueKey<string | null>;

  constructor(
    private readonly collection: SyncCollection<Body, Remote>,
    private readonly dependencies: Dependencies,
  ) {
    this.cursorKey = {
      name: `${collection.table.name}SyncCursor`,
      defaultValue: null,
    };
  }

  async exchangeChanges(userId: string): Promise<void> {
    const { table } = this.collection;
    await this.pushDeletes(userId);
    // `failedIds` are pushed last, so that a repeated failure does not delay other records.
    const failedIds = await table.listFailedIds(userId);
    await this.pushRecords(userId, await table.listUnattemptedIds(userId));
    await this.pushRecords(userId, failedIds);
    await this.pullChanges(userId);
  }

  /** Sends no request when `listUnattemptedIds` is empty. */
  async exchangeNewChanges(userId: string): Promise<void> {
    const ids = await this.collection.table.listUnattemptedIds(userId);
    if (ids.length === 0) return;
    await this.pushRecords(userId, ids);
    await this.pullChanges(userId);
  }

  /** Resolves to true when `cursorKey` has a value for the current user. */
  async hasPulled(): Promise<boolean> {
    const cursor = await this.dependencies.userValues.getValue(this.cursorKey);
    return cursor !== null;
  }

  private async pushDeletes(userId: string): Promise<void> {
    const { path, table } = this.collection;
    const { api, database } = this.dependencies;
    const pendingIds = await table.listPendingDeleteIds(userId);
    while (pendingIds.length > 0) {
      const ids = pendingIds.splice(0, MAX_DELETE_BATCH_SIZE);
      await api.request('delete', path, { body: { ids }, userId });
      await database.runTransaction((transaction) =>
        table.applyTombstones(transaction, userId, ids),
      );
    }
  }

  private async pushRecords(userId: string, ids: string[]): Promise<void> {
    let batch: Batch<Body> = { uploads: [], byteCount: 0 };
    for (const id of ids) {
      const upload = await this.dependencies.database.runTransaction(
        (transaction) => this.collection.readUpload(transaction, id),
      );
      if (!upload) continue;

      const byteCount = JSON.stringify(upload.body).length;
      if (
        batch.uploads.length === MAX_SYNC_BATCH_SIZE ||
        batch.byteCount + byteCount > MAX_BATCH_BYTES
      ) {
        await this.pushBatch(userId, batch.uploads);
        batch = { uploads: [], byteCount: 0 };
      }
      batch.uploads.push(upload);
      batch.byteCount += byteCount;
    }
    await this.pushBatch(userId, batch.uploads);
  }

  private async pushBatch(
    userId: string,
    uploads: Upload<Body>[],
  ): Promise<void> {
    if (uploads.length === 0) return;
    const bodies = uploads.map((upload) => upload.body);
    try {
      const { results } = await this.dependencies.api.request(
        'put',
        this.collection.path,
        { body: this.collection.createBatchBody(bodies), userId },
      );
      await this.storeResults(userId, uploads, results);
    } catch (error) {
      if (!isRecordSpecificError(error, bodies)) throw error;
      if (uploads.length === 1) {
        await this.storeResults(userId, uploads, [
          {
            id: uploads[0].id,
            outcome: 'rejected',
            code: error.code,
            message: error.message,
          },
        ]);
        return;
      }
      // `error` does not identify the invalid record, so each upload is retried in its own request.
      for (const upload of uploads) await this.pushBatch(userId, [upload]);
    }
  }

  private async storeResults(
    userId: string,
    uploads: Upload<Body>[],
    results: UploadResult[],
  ): Promise<void> {
    const { table } = this.collection;
    await this.dependencies.database.runTransaction(async (transaction) => {
      for (const upload of uploads) {
        const result = results.find(({ id }) => id === upload.id);
        if (result?.outcome === 'deleted') {
          await table.applyTombstones(transaction, userId, [upload.id]);
          continue;
        }
        await this.collection.finishUpload?.(transaction, upload, result);
        if (result?.outcome === 'saved') {
          await table.markSynced(transaction, upload);
        } else if (result?.code !== 'track_required') {
          // `track_required` leaves the record unattempted, so that `exchangeNewChanges` uploads
          // the complete record.
          await table.markFailed(transaction, upload, {
            code: result?.code ?? 'unexpected_response',
            message: result?.message,
          });
        }
      }
    });
    table.publishChange();
  }

  private async pullChanges(userId: string): Promise<void> {
    const { api, userValues } = this.dependencies;
    let cursor = await userValues.getValue(this.cursorKey);
    let page: ChangePage;
    do {
      page = await api.request('get', this.collection.path, {
        query: { cursor: cursor ?? undefined },
        userId,
        timeoutMs: PULL_TIMEOUT_MS,
      });
      await this.mergePage(userId, page);
      const { nextCursor } = page;
      if (nextCursor === cursor) return;
      // A concurrent sign-out resets `storedCursor` and deletes the merged pages, which restarts the
      // pull.
      cursor = await userValues.updateValue(
        this.cursorKey,
        (storedCursor) => (storedCursor === cursor ? nextCursor : storedCursor),
        userId,
      );
    } while (page.hasMore);
  }

  private async mergePage(userId: string, page: ChangePage): Promise<void> {
    const records = this.collection.listPageRecords(page);
    const { deletedIds } = page;
    if (records.length === 0 && deletedIds.length === 0) return;
    const { table } = this.collection;
    await this.dependencies.database.runTransaction(async (transaction) => {
      // `locallyDeletedIds` excludes the records that were deleted locally while `records` was
      // being fetched.
      const locallyDeletedIds = new Set(
        await table.filterDeletedIds(
          transaction,
          userId,
          records.map(({ id }) => id),
        ),
      );
      for (const record of records) {
        if (locallyDeletedIds.has(record.id)) continue;
        await this.collection.mergeRemote(transaction, userId, record);
      }
      await table.applyTombstones(transaction, userId, deletedIds);
    });
    table.publishChange();
  }
}

/** Returns true for a payload error, and for the timeout of a single record above `MAX_BATCH_BYTES`. */
function isRecordSpecificError(
  error: unknown,
  bodies: unknown[],
): error is ApiError {
  return (
    isPayloadError(error) ||
    (error instanceof ApiError &&
      error.code === 'timeout' &&
      bodies.length === 1 &&
      JSON.stringify(bodies[0]).length > MAX_BATCH_BYTES)
  );
}
