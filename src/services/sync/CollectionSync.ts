import { MAX_DELETE_BATCH_SIZE, MAX_SYNC_BATCH_SIZE } from '@rules/limits';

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
import { isContentRefusal } from './syncErrors';

/** Bounds what a failed request must repeat. A larger record is sent alone. */
const MAX_BATCH_BYTES = 256 * 1024;

interface Dependencies {
  database: Database;
  userValues: UserValueStore;
}

interface Batch<Body> {
  uploads: Upload<Body>[];
  byteCount: number;
}

/** Exchanges one collection with the server. Every step can be repeated safely. */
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
    // Records that failed before go last, so that they delay no other record.
    const failedIds = await table.listFailedIds(userId);
    await this.pushRecords(userId, await table.listUntriedIds(userId));
    await this.pushRecords(userId, failedIds);
    await this.pullChanges(userId);
  }

  /** Sends no request unless a record has changed since its last upload was tried. */
  async exchangeNewChanges(userId: string): Promise<void> {
    const ids = await this.collection.table.listUntriedIds(userId);
    if (ids.length === 0) return;
    await this.pushRecords(userId, ids);
    await this.pullChanges(userId);
  }

  /** Whether this phone has received a page for the signed-in user. */
  async hasPulled(): Promise<boolean> {
    const cursor = await this.dependencies.userValues.getValue(this.cursorKey);
    return cursor !== null;
  }

  private async pushDeletes(userId: string): Promise<void> {
    const { table } = this.collection;
    const pendingIds = await table.listPendingDeleteIds(userId);
    while (pendingIds.length > 0) {
      const ids = pendingIds.splice(0, MAX_DELETE_BATCH_SIZE);
      await this.collection.sendDeletes(userId, ids);
      await table.confirmDeletes(userId, ids);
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
      const results = await this.collection.sendUploads(userId, bodies);
      await this.storeResults(userId, uploads, results);
    } catch (error) {
      if (!isCausedByRecords(error, bodies)) throw error;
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
      // The refusal does not name the record, so each one is sent alone.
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
          await table.eraseRows(transaction, userId, [upload.id]);
          continue;
        }
        const isSaved = result?.outcome === 'saved';
        await this.collection.finishUpload?.(transaction, upload, isSaved);
        await (isSaved
          ? table.markSynced(transaction, upload)
          : table.markFailed(transaction, upload, {
              code: result?.code ?? 'unexpected_response',
              message: result?.message,
            }));
      }
    });
    table.publishChange();
  }

  private async pullChanges(userId: string): Promise<void> {
    const { userValues } = this.dependencies;
    let cursor = await userValues.getValue(this.cursorKey);
    let page: ChangePage<Remote>;
    do {
      page = await this.collection.fetchChanges(userId, cursor ?? undefined);
      await this.mergePage(userId, page);
      const { nextCursor } = page;
      if (nextCursor === cursor) return;
      // A sign-out in the meantime erased the earlier pages, so the pull must restart.
      cursor = await userValues.updateValue(
        this.cursorKey,
        (storedCursor) => (storedCursor === cursor ? nextCursor : storedCursor),
        userId,
      );
    } while (page.hasMore);
  }

  private async mergePage(
    userId: string,
    { records, deletedIds }: ChangePage<Remote>,
  ): Promise<void> {
    if (records.length === 0 && deletedIds.length === 0) return;
    const { table } = this.collection;
    await this.dependencies.database.runTransaction(async (transaction) => {
      // A record that was deleted here while the page was in flight stays deleted.
      const pendingDeleteIds = new Set(
        await table.listPendingDeleteIds(userId, transaction),
      );
      for (const record of records) {
        if (pendingDeleteIds.has(record.id)) continue;
        await this.collection.mergeRemote(transaction, userId, record);
      }
      await table.eraseRows(transaction, userId, deletedIds);
    });
    table.publishChange();
  }
}

/** True when other records could still be uploaded: a refusal, or the timeout of an oversized record. */
function isCausedByRecords(
  error: unknown,
  bodies: unknown[],
): error is ApiError {
  return (
    isContentRefusal(error) ||
    (error instanceof ApiError &&
      error.code === 'timeout' &&
      bodies.length === 1 &&
      JSON.stringify(bodies[0]).length > MAX_BATCH_BYTES)
  );
}
