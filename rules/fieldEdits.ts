/**
 * `EditTimes` is the ISO 8601 time of the latest user edit of each field, on the server's clock. An
 * unedited field has no entry.
 */
export type EditTimes<Values> = Partial<Record<keyof Values, string>>;

export interface EditedFields<Values> {
  values: Values;
  editTimes: EditTimes<Values>;
}

/** A field is an edit when it has an entry in `editTimes`, or when `updatedAt` is set. */
type EditUpload<Values> = Partial<Values> & {
  updatedAt?: string | null;
  editTimes?: EditTimes<Values>;
};

export function listFields<Values extends object>(
  values: Values,
): (keyof Values)[] {
  return Object.keys(values) as (keyof Values)[];
}

/** Returns the edit time of `field` in Unix milliseconds, or 0 when `field` is unedited. */
export function getEditTime<Values>(
  editTimes: EditTimes<Values>,
  field: keyof Values,
): number {
  const editTime = editTimes[field];
  return editTime === undefined ? 0 : Date.parse(editTime);
}

/** Returns the latest entry of `editTimes`, or the Unix epoch when it is empty. */
export function getUpdatedAt<Values>(editTimes: EditTimes<Values>): string {
  const times = listFields(editTimes).map((field) =>
    getEditTime(editTimes, field),
  );
  return new Date(Math.max(0, ...times)).toISOString();
}

/** Applies each edit of `upload` that is not older than the `stored` one, and clamps its time to `serverTime`. */
export function mergeEdits<Values extends object>(
  stored: EditedFields<Values>,
  upload: EditUpload<NoInfer<Values>>,
  serverTime: number,
): EditedFields<Values> {
  const values = { ...stored.values };
  const editTimes = { ...stored.editTimes };
  const uploadedValues: Partial<Values> = upload;
  for (const field of listFields(values)) {
    const value = uploadedValues[field];
    const editedAt = upload.editTimes?.[field] ?? upload.updatedAt;
    if (value === undefined || !editedAt) continue;
    const editTime = Date.parse(editedAt);
    if (editTime < getEditTime(editTimes, field)) continue;
    values[field] = value;
    editTimes[field] = new Date(Math.min(editTime, serverTime)).toISOString();
  }
  return { values, editTimes };
}

/** Returns the fields of `defaults`, each with its value in `source` where `source` defines one. */
export function pickFields<Values extends object>(
  defaults: Values,
  source: Partial<NoInfer<Values>>,
): Values {
  const values = { ...defaults };
  for (const field of listFields(defaults)) {
    if (source[field] !== undefined) values[field] = source[field];
  }
  return values;
}
