/**
 * Stores one edit time per field (`LocalEdits`). The previous schema stored one time for all
 * fields of a trip, and one for the pending preference edit, which each field inherits.
 */
export const FIELD_EDIT_SCHEMA = `
  ALTER TABLE trips ADD COLUMN is_reviewed INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE trips ADD COLUMN edit_times_json TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE trips ADD COLUMN pending_fields_json TEXT NOT NULL DEFAULT '[]';
  UPDATE trips SET
    edit_times_json = (
      SELECT json_object('label', edited_at, 'isExcluded', edited_at)
      FROM (SELECT strftime('%Y-%m-%dT%H:%M:%fZ', updated_at / 1000.0, 'unixepoch') AS edited_at)
    ),
    pending_fields_json = iif(has_pending_edit, '["label","isExcluded"]', '[]')
  WHERE updated_at > 0;
  ALTER TABLE trips DROP COLUMN updated_at;
  ALTER TABLE trips DROP COLUMN has_pending_edit;

  UPDATE user_values SET value_json = (
    SELECT json_object(
      'values', json_remove(
        json_patch(value_json -> 'synced', coalesce(value_json ->> 'pendingEdit', '{}')),
        '$.updatedAt'
      ),
      'editTimes', json_group_object(edit.key, value_json ->> '$.pendingEdit.updatedAt'),
      'pendingFields', json_group_array(edit.key)
    )
    FROM json_each(value_json, '$.pendingEdit') AS edit WHERE edit.key <> 'updatedAt'
  ) WHERE key = 'preferences';
`;
