import type { SqlExecutor } from '@/services/database/Database';

export interface UnsyncedRecordCounts {
  /**
   * `newTripCount` counts the trips that the server does not store, or has not confirmed since a
   * restore.
   */
  newTripCount: number;
  /**
   * `editedTripCount` counts the trips that the server stores, with pending edits. A pending
   * analysis is not counted, because it can be recomputed.
   */
  editedTripCount: number;
  planCount: number;
  deletionCount: number;
}

export async function countUnsyncedRecords(
  executor: SqlExecutor,
  userId: string,
): Promise<UnsyncedRecordCounts> {
  const [counts] = await executor.selectRows<UnsyncedRecordCounts>(
    `SELECT
       count(*) FILTER (WHERE is_new) AS newTripCount,
       count(*) FILTER (WHERE NOT is_new AND pending_fields_json <> '[]') AS editedTripCount,
       (SELECT count(*) FROM plans WHERE user_id = ?1 AND sync_state = 'local') AS planCount,
       (SELECT count(*) FROM deleted_records WHERE user_id = ?1 AND is_pending) AS deletionCount
     FROM (
       SELECT server_analysis_version IS NULL OR is_unconfirmed AS is_new, pending_fields_json
       FROM trips WHERE user_id = ?1 AND sync_state = 'local'
     )`,
    [userId],
  );
  return counts;
}
