import type { DateOrder } from '../formats/crash-format';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** As in POSIX, two-digit years from 69 are in the 1900s. */
const FIRST_TWO_DIGIT_YEAR = 69;

/** Three parts, after an optional weekday and before an optional time. */
const DATE_PATTERN =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? +)?(\d{1,4}|[a-z]{3,9})(?:st|nd|rd|th)?[-/., ]+(\d{1,2}|[a-z]{3,9})(?:st|nd|rd|th)?[-/., ]+(\d{1,4})(?:$|[t, ])/i;
const COMPACT_DATE_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:$|[t ])/i;

interface YearMonth {
  year: number;
  /** From 1 to 12. */
  month: number;
}

/** `order` decides only what the text itself leaves open. Error messages continue the value. */
export function parseDate(
  text: string,
  order: DateOrder | undefined,
): YearMonth {
  const match = DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text);
  if (!match) throw new Error('is not a date');

  const parts = match.slice(1);
  const appliedOrder = inferOrder(parts) ?? order;
  if (!appliedOrder) {
    throw new Error(
      'has an ambiguous order; pass --date-order DMY, MDY or YMD',
    );
  }
  const yearText = parts[appliedOrder.indexOf('Y')];
  const month = findMonth(parts[appliedOrder.indexOf('M')]);
  const day = Number(parts[appliedOrder.indexOf('D')]);
  if (
    !/^(\d\d){1,2}$/.test(yearText) ||
    !(day >= 1 && day <= MONTH_LENGTHS[month - 1])
  ) {
    throw new Error(
      `is not a date in ${appliedOrder} order; pass --date-order if the order differs`,
    );
  }
  return { year: expandYear(yearText), month };
}

export function parseYear(text: string): number {
  if (!/^\d{4}(\.0+)?$/.test(text)) throw new Error('is not a four-digit year');
  return Number(text);
}

export function parseMonth(text: string): number {
  const month = findMonth(text);
  if (!MONTH_LENGTHS[month - 1]) throw new Error('is not a month');
  return month;
}

function inferOrder([first, second, third]: string[]): DateOrder | undefined {
  if (/^\d{4}$/.test(first)) return 'YMD';
  if (Number.isNaN(Number(first))) return 'MDY';
  // 12-Jan-24 is how spreadsheets write 12 January 2024.
  if (Number.isNaN(Number(second)) && third.length >= 2) return 'DMY';
  return undefined;
}

/** The number of a month that is given by number or name; 0 for other text. */
function findMonth(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  const prefix = text.toLowerCase();
  return prefix.length < 3
    ? 0
    : MONTH_NAMES.findIndex((name) => name.startsWith(prefix)) + 1;
}

function expandYear(text: string): number {
  const year = Number(text);
  if (text.length === 4) return year;
  return year + (year >= FIRST_TWO_DIGIT_YEAR ? 1900 : 2000);
}
