import { isValid, parse } from 'date-fns';
import { memoizeParser } from './parse-cell';

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/**
 * `UNAMBIGUOUS_FORMATS` holds date-fns formats, which are matched after each run of `SEPARATORS` is
 * replaced with one space.
 */
const UNAMBIGUOUS_FORMATS = [
  'yyyy M d',
  'yyyyMMdd',
  'yyyy MMMM do',
  ...['do MMMM yy', 'do MMMM yyyy', 'MMMM do yy', 'MMMM do yyyy'],
  ...['EEEE do MMMM yyyy', 'EEEE MMMM do yyyy'],
];
const FORMATS_BY_ORDER: Record<DateOrder, string[]> = {
  DMY: ['d M yy', 'd M yyyy'],
  MDY: ['M d yy', 'M d yyyy'],
  YMD: ['yy M d'],
};
const MONTH_FORMATS = ['M', 'MMMM'];
const SEPARATORS = /[-/., ]+/g;
const TIME_SUFFIX = /[T, ]+\d\d?:\d\d.*$/;

/** The `yyyy` token also matches fewer than four digits, which gives a year below `MIN_YEAR`. */
const MIN_YEAR = 1900;

/** `firstYear` and `lastYear` are inclusive. */
export interface YearRange {
  firstYear: number;
  lastYear: number;
}

interface YearMonth {
  year: number;
  /** `month` ranges from 1 to 12. */
  month: number;
}

/** `order` applies only to a date that matches none of `UNAMBIGUOUS_FORMATS`. The time of day is ignored. */
export function createDateParser(
  order: DateOrder | undefined,
): (text: string) => YearMonth {
  const formats = [
    ...UNAMBIGUOUS_FORMATS,
    ...(order ? FORMATS_BY_ORDER[order] : []),
  ];
  const parseDate = memoizeParser((text) => {
    const date = findDate(text, formats);
    if (date) return { year: date.getFullYear(), month: date.getMonth() + 1 };
    if (!findDate(text, Object.values(FORMATS_BY_ORDER).flat()))
      throw new Error('is not a date');
    throw new Error(
      order
        ? `is not a date in ${order} order; pass --date-order if the order differs`
        : 'has an ambiguous order; pass --date-order DMY, MDY or YMD',
    );
  });
  return (text) => parseDate(text.replace(TIME_SUFFIX, ''));
}

export function parseYear(text: string): number {
  if (!/^\d{4}(\.0+)?$/.test(text)) throw new Error('is not a four-digit year');
  return Number(text);
}

export function parseMonth(text: string): number {
  const date = findDate(text.replace(/\.0+$/, ''), MONTH_FORMATS);
  if (!date) throw new Error('is not a month');
  return date.getMonth() + 1;
}

function findDate(text: string, formats: string[]): Date | undefined {
  // `normalized` replaces "Sept", the abbreviation in British spreadsheets, which date-fns rejects.
  const normalized = text.replace(SEPARATORS, ' ').replace(/\bsept\b/i, 'Sep');
  return formats
    .map((format) => parse(normalized, format, Date.now()))
    .find((date) => isValid(date) && date.getFullYear() >= MIN_YEAR);
}
