import type { SqlExecutor } from '@/services/database/Database';

import type { RecordVersion, SyncTable } from './SyncTable';

/**
 * `PULL_TIMEOUT_MS` allows for `SYNC_PAGE_BYTES` at 128 kbit/s. An unresponsive server still ends a
 * run after the default timeout, because `GET /profile` precedes every pull.
 */
export const PULL_TIMEOUT_MS = 70_000;

export interface Upload<Body> extends RecordVersion {
  body: Body;
}

export interface UploadResult {
  id: string;
  outcome: 'saved' | 'deleted' | 'rejected';
  code?: string;
  message?: string;
}

export interface ChangePage<Remote> {
  records: Remote[];
  deletedIds: string[];
  nextCursor: string;
  hasMore: boolean;
}

/**
 * `SyncCollection` holds the table-specific operations of `CollectionSync`. `Body` is the upload
 * type and `Remote` the pulled type.
 */
export interface SyncCollection<Body, Remote extends { id: string }> {
  readonly table: SyncTable;

  /** Returns null when no row has `id`. */
  readUpload(executor: SqlExecutor, id: string): Promise<Upload<Body> | null>;
  sendUploads(userId: string, bodies: Body[]): Promise<UploadResult[]>;
  /** `finishUpload` is called in the transaction that stores the `UploadResult`. */
  finishUpload?(
    executor: SqlExecutor,
    upload: Upload<Body>,
    result: UploadResult | undefined,
  ): Promise<void>;
  sendDeletes(userId: string, ids: string[]): Promise<void>;

  fetchChanges(
    userId: string,
    cursor: string | undefined,
  ): Promise<ChangePage<Remote>>;
  mergeRemote(
    executor: SqlExecutor,
    userId: string,
    remote: Remote,
  ): Promise<void>;
}
