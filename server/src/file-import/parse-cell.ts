const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
const ROUNDED_ID_PATTERN = /^\d[.,]\d+e\+\d+$/i;
const MAX_MEMOIZED_COUNT = 20_000;
const UNICODE_MINUS = '\u2212';

/** Treats a comma in `text` as the decimal separator, since coordinates have no thousands separator. */
export function parseDegrees(text: string): number {
  if (DECIMAL_PATTERN.test(text)) return Number.parseFloat(text);
  const normalized = text.replace(',', '.').replace(UNICODE_MINUS, '-');
  if (!DECIMAL_PATTERN.test(normalized))
    throw new Error('is not in decimal degrees');
  return Number(normalized);
}

export function parseCount(text: string): number {
  if (!/^\d+([.,]0+)?$/.test(text)) throw new Error('is not a count');
  return Number.parseInt(text, 10);
}

export function parseBoolean(text: string): boolean {
  if (/^(true|t|yes|y|1)$/i.test(text)) return true;
  if (/^(false|f|no|n|0)$/i.test(text)) return false;
  throw new Error('is not true or false');
}

/**
 * Removes from `text` the ".0" suffix that pandas adds to a numeric id. Rejects scientific
 * notation, because distinct ids that a spreadsheet rounded would be treated as duplicates.
 */
export function parseId(text: string): string {
  if (ROUNDED_ID_PATTERN.test(text)) {
    throw new Error(
      "is an id that a spreadsheet rounded; import the publisher's original file",
    );
  }
  return text.endsWith('.0') ? text.slice(0, -2) : text;
}

/** Returns `code` in a form that is independent of case, leading zeros and a ".0" suffix. */
export function normalizeCode(code: string): string {
  return /^\d+([.,]0+)?$/.test(code)
    ? String(parseCount(code))
    : code.toLowerCase();
}

/** Caches the results of `parse` for up to `MAX_MEMOIZED_COUNT` distinct inputs. */
export function memoizeParser<Value>(
  parse: (text: string) => Value,
): (text: string) => Value {
  const values = new Map<string, Value>();
  return (text) => {
    const memoizedValue = values.get(text);
    if (memoizedValue !== undefined) return memoizedValue;
    const value = parse(text);
    if (values.size < MAX_MEMOIZED_COUNT) values.set(copyText(text), value);
    return value;
  };
}

/** Copies `text`, because V8 represents a cell as a sliced string that retains its whole file chunk. */
export function copyText(text: string): string {
  // Calling `slice` on a concatenation makes V8 copy `text` into a new string.
  return ` ${text}`.slice(1);
}
