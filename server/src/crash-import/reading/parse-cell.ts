import { INJURY_LEVELS, type InjuryLevel } from '../crash';
import type { CrashFormat } from '../formats/crash-format';

const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
const ROUNDED_ID_PATTERN = /^\d[.,]\d+e\+\d+$/i;
const LABEL_SEPARATOR = / [-–] /;
const MAX_MEMOIZED_COUNT = 20_000;
const UNICODE_MINUS = '\u2212';

/** Coordinates have no thousands separator, so a comma is a decimal mark. */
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
 * Drops the ".0" that a data frame appends to a numeric id. Refuses an id that a spreadsheet has
 * rounded, since distinct crashes would count as repeats of one.
 */
export function parseId(text: string): string {
  if (ROUNDED_ID_PATTERN.test(text)) {
    throw new Error(
      "is an id that a spreadsheet rounded; import the publisher's original file",
    );
  }
  return text.endsWith('.0') ? text.slice(0, -2) : text;
}

/** The parser accepts a code in any case, alone or before its label, as in "K - FATAL INJURY". */
export function createSeverityParser({
  severityCodes = {},
}: CrashFormat): (text: string) => InjuryLevel {
  const levels = new Map<string, InjuryLevel>();
  for (const level of INJURY_LEVELS) {
    for (const code of severityCodes[level] ?? [])
      levels.set(normalizeCode(code), level);
  }
  return memoizeParser((text) => {
    const level =
      levels.get(normalizeCode(text)) ??
      levels.get(normalizeCode(text.split(LABEL_SEPARATOR)[0]));
    if (level) return level;
    const codes = Object.values(severityCodes).flat();
    throw new Error(`is not a severity code; expected ${codes.join(', ')}`);
  });
}

function normalizeCode(code: string): string {
  return /^\d+([.,]0+)?$/.test(code)
    ? String(parseCount(code))
    : code.toLowerCase();
}

/** For a column with few distinct values. Values beyond `MAX_MEMOIZED_COUNT` are parsed each time. */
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

/** A cell is a slice of its chunk of the file, and retaining it would retain the whole chunk. */
export function copyText(text: string): string {
  // Slicing a concatenation makes V8 copy both parts into one new string.
  return ` ${text}`.slice(1);
}
