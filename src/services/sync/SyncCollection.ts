import type { ApiBody, ApiResponse } from '@/services/api/apiTypes';
import type { SqlExecutor } from '@/services/database/Database';

import type { RecordVersion, SyncTable } from './SyncTable';

type SyncPath = '/trips' | '/planned-routes';

export type ChangePage = ApiResponse<'get', SyncPath>;

export interface Upload<Body> extends RecordVersion {
  body: Body;
}

export interface UploadResult {
  id: string;
  outcome: 'saved' | 'deleted' | 'rejected';
  code?: string;
  message?: string;
}

/**
 * `SyncCollection` holds the table-specific operations of `CollectionSync`. `Body` is the upload
 * type and `Remote` the pulled type.
 */
export interface SyncCollection<Body, Remote extends { id: string }> {
  readonly table: SyncTable;
  /** `path` accepts uploads by PUT, deletions by DELETE and pulls by GET. */
  readonly path: SyncPath;

  /** Returns null when no row has `id`. */
  readUpload(executor: SqlExecutor, id: string): Promise<Upload<Body> | null>;
  createBatchBody(bodies: Body[]): ApiBody<'put', SyncPath>;
  /** `finishUpload` is called in the transaction that stores the `UploadResult`. */
  finishUpload?(
    executor: SqlExecutor,
    upload: Upload<Body>,
    result: UploadResult | undefined,
  ): Promise<void>;

  listPageRecords(page: ChangePage): Remote[];
  mergeRemote(
    executor: SqlExecutor,
    userId: string,
    remote: Remote,
  ): Promise<void>;
}
