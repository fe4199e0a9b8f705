import type { SqlExecutor } from '@/services/database/Database';

import type { RecordVersion, SyncTable } from './SyncTable';

/**
 * Fits a page of `SYNC_PAGE_BYTES` at 128 kbit/s. An unresponsive server still
 * ends a run after the usual timeout, because the profile is requested first.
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

/** What differs between trips and plans. `Body` is sent to the server, and `Remote` is received. */
export interface SyncCollection<Body, Remote extends { id: string }> {
  readonly table: SyncTable;

  /** Resolves to null when the record was deleted in the meantime. */
  readUpload(executor: SqlExecutor, id: string): Promise<Upload<Body> | null>;
  sendUploads(userId: string, bodies: Body[]): Promise<UploadResult[]>;
  /** Runs in the transaction that stores the upload's outcome. */
  finishUpload?(
    executor: SqlExecutor,
    upload: Upload<Body>,
    isSaved: boolean,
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
