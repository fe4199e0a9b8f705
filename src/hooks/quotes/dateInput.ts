import { isCalendarDate } from '@rules/calendarDates';

export type DatePart = 'day' | 'month' | 'year';

export const DATE_SEPARATOR = '/';
export const DATE_PART_LENGTHS = { day: 2, month: 2, year: 4 } as const;

/** Returns the order of the parts in the numeric date format of `locale`. */
export function getDateOrder(locale: string): DatePart[] {
  return new Intl.DateTimeFormat(locale)
    .formatToParts(0)
    .map(({ type }) => type)
    .filter((type): type is DatePart => type in DATE_PART_LENGTHS);
}

/** Returns `YYYY-MM-DD`, or null unless `text` is a complete, existing date. */
export function parseDateInput(
  text: string,
  dateOrder: DatePart[],
): string | null {
  const typedParts = text.split(DATE_SEPARATOR);
  if (typedParts.length !== dateOrder.length) return null;

  const getPart = (part: DatePart): string =>
    typedParts[dateOrder.indexOf(part)].padStart(2, '0');
  const date = `${getPart('year')}-${getPart('month')}-${getPart('day')}`;
  return isCalendarDate(date) ? date : null;
}

export function formatDateInput(date: string, dateOrder: DatePart[]): string {
  const [year, month, day] = date.split('-');
  const parts = { year, month, day };
  return dateOrder.map((part) => parts[part]).join(DATE_SEPARATOR);
}
