export const MAX_INTEGER_COLUMN = 2_147_483_647;
/** `STORABLE_TEXT_PATTERN` excludes U+0000, which PostgreSQL's text type cannot store. */
export const STORABLE_TEXT_PATTERN = '^[^\\u0000]*$';

const MAX_TIMESTAMP_MS = Date.UTC(3000, 0);
const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/;
export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export function isTimeInRange(timeMs: number): boolean {
  return timeMs >= 0 && timeMs < MAX_TIMESTAMP_MS;
}

/** Accepts ISO 8601 `text` with a UTC offset and a time for which `isTimeInRange` is true. */
export function isTimestamp(text: string): boolean {
  return TIMESTAMP_PATTERN.test(text) && isTimeInRange(Date.parse(text));
}
