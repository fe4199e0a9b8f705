import type { SqlExecutor } from '@/services/database/Database';

import { MARK_LOCAL_SQL } from './SyncTable';

/**
 * Marks every trip, trip edit, plan and deletion of `userId` for upload. A trip's `track` is uploaded
 * again only after the server has returned `track_required` for it.
 */
export async function requeueRecords(
  transaction: SqlExecutor,
  userId: string,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE trips SET ${MARK_LOCAL_SQL}, is_unconfirmed = 1,
       pending_fields_json = (SELECT json_group_array(key) FROM json_each(edit_times_json))
     WHERE user_id = ?`,
    [userId],
  );
  await transaction.runStatement(
    `UPDATE plans SET ${MARK_LOCAL_SQL} WHERE user_id = ?`,
    [userId],
  );
  await transaction.runStatement(
    'UPDATE deleted_records SET is_pending = 1 WHERE user_id = ?',
    [userId],
  );
}
