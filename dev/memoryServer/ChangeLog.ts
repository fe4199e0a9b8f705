import { MAX_DELETE_BATCH_SIZE, MAX_SYNC_BATCH_SIZE } from '@rules/limits';

import type { ApiSchemas } from '@/services/api/apiTypes';

import { RouteError } from './routeTypes';

interface Entry<Stored> {
  userId: string;
  id: string;
  changeNumber: number;
  /** `record` is null for a tombstone. */
  record: Stored | null;
}

/** Stores the records of one synced collection, ordered by `changeNumber`. */
export class ChangeLog<Stored extends { id: string }> {
  /** `pushRecords` rejects the ids in `rejectedIds` with `validation_failed`. */
  readonly rejectedIds = new Set<string>();

  private readonly entries = new Map<string, Entry<Stored>>();
  private changeCount = 0;

  /** A `RouteError` from `merge` rejects only that record. */
  pushRecords<Upload extends { id: string }>(
    userId: string,
    uploads: Upload[],
    merge: (upload: Upload, stored: Stored | undefined) => Stored,
  ): ApiSchemas['PushResultListDto'] {
    assertBatchSize(uploads, MAX_SYNC_BATCH_SIZE);
    const results = uploads.map((upload): ApiSchemas['PushResultDto'] => {
      const { id } = upload;
      const stored = this.entries.get(`${userId}/${id}`)?.record;
      if (stored === null) return { id, outcome: 'deleted' };
      try {
        if (this.rejectedIds.has(id))
          throw new RouteError(422, 'validation_failed');
        this.writeEntry(userId, id, merge(upload, stored));
        return { id, outcome: 'saved' };
      } catch (error) {
        if (!(error instanceof RouteError)) throw error;
        return {
          id,
          outcome: 'rejected',
          code: error.code,
          message: error.message,
        };
      }
    });
    return { results };
  }

  deleteRecords(userId: string, ids: string[]): void {
    assertBatchSize(ids, MAX_DELETE_BATCH_SIZE);
    ids.forEach((id) => this.writeEntry(userId, id, null));
  }

  getPage(
    userId: string,
    cursor = '0',
  ): Omit<ApiSchemas['TripPageDto'], 'trips'> & { records: Stored[] } {
    const changed = [...this.entries.values()].filter(
      (entry) => entry.userId === userId && entry.changeNumber > Number(cursor),
    );
    const page = changed.slice(0, MAX_SYNC_BATCH_SIZE);
    return {
      records: page.flatMap(({ record }) => record ?? []),
      deletedIds: page.filter(({ record }) => !record).map(({ id }) => id),
      nextCursor: String(page.at(-1)?.changeNumber ?? cursor),
      hasMore: changed.length > page.length,
    };
  }

  listRecords(userId: string): Stored[] {
    return [...this.entries.values()].flatMap(
      (entry) => (entry.userId === userId && entry.record) || [],
    );
  }

  /** A null `record` writes a tombstone. */
  writeEntry(userId: string, id: string, record: Stored | null): void {
    const key = `${userId}/${id}`;
    // Deleting `key` first moves it to the end of the Map's insertion order.
    this.entries.delete(key);
    this.entries.set(key, {
      userId,
      id,
      record,
      changeNumber: ++this.changeCount,
    });
  }
}

function assertBatchSize(items: unknown[], maxCount: number): void {
  if (items.length <= maxCount) return;
  throw new RouteError(
    422,
    'validation_failed',
    `a batch must have at most ${maxCount} items, received ${items.length}`,
  );
}
