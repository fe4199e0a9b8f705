import {
  type EditedFields,
  type EditTimes,
  getEditTime,
  listFields,
} from '@rules/fieldEdits';

/** `LocalEdits` holds the editable fields of a trip or of the profile, as this device stores them. */
export interface LocalEdits<Values> extends EditedFields<Values> {
  /** `pendingFields` holds the fields whose latest edit the server has not confirmed. */
  pendingFields: (keyof Values)[];
}

export function applyEdit<Values extends object>(
  local: LocalEdits<Values>,
  edit: Partial<Values>,
  serverTime: number,
): LocalEdits<Values> {
  const editTimes = { ...local.editTimes };
  for (const field of listFields(edit)) {
    // `+ 1` orders the edit after the one that it replaces, even when `serverTime` is underestimated.
    const editTime = Math.max(serverTime, getEditTime(editTimes, field) + 1);
    editTimes[field] = new Date(editTime).toISOString();
  }
  return {
    values: { ...local.values, ...edit },
    editTimes,
    pendingFields: [...new Set([...local.pendingFields, ...listFields(edit)])],
  };
}

export function getPendingEditTimes<Values>({
  editTimes,
  pendingFields,
}: LocalEdits<Values>): EditTimes<Values> {
  const pendingTimes: EditTimes<Values> = {};
  for (const field of pendingFields) pendingTimes[field] = editTimes[field];
  return pendingTimes;
}

/** A field that was edited again after `uploadedTimes` was read remains pending. */
export function confirmEdits<Values>(
  local: LocalEdits<Values>,
  uploadedTimes: EditTimes<Values>,
): LocalEdits<Values> {
  return {
    ...local,
    pendingFields: local.pendingFields.filter(
      (field) => local.editTimes[field] !== uploadedTimes[field],
    ),
  };
}

/**
 * Takes every field from `remote`, except pending edits that are not older than the remote edit. An
 * edit that `remote` contains is confirmed, because the server also saves the edits of an upload
 * that it rejects with `storage_quota_exceeded`.
 */
export function mergeRemoteEdits<Values>(
  local: LocalEdits<Values>,
  remote: EditedFields<Values>,
): LocalEdits<Values> {
  const values = { ...remote.values };
  const editTimes = { ...remote.editTimes };
  const pendingFields = local.pendingFields.filter((field) => {
    const localTime = getEditTime(local.editTimes, field);
    const remoteTime = getEditTime(remote.editTimes, field);
    return localTime === remoteTime
      ? local.values[field] !== remote.values[field]
      : localTime > remoteTime;
  });
  for (const field of pendingFields) {
    values[field] = local.values[field];
    editTimes[field] = local.editTimes[field];
  }
  return { values, editTimes, pendingFields };
}
