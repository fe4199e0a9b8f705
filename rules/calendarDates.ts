/** `DATE_PATTERN` matches `YYYY-MM-DD`, which has no time zone and sorts lexicographically. */
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MS_PER_MINUTE = 60_000;

export const MIN_UTC_OFFSET_MINUTES = -12 * 60;
export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** Returns the date of `timeMs` in the time zone that is `utcOffsetMinutes` ahead of UTC. */
export function getCalendarDate(
  timeMs: number,
  utcOffsetMinutes: number,
): string {
  return new Date(timeMs + utcOffsetMinutes * MS_PER_MINUTE)
    .toISOString()
    .slice(0, 10);
}

/** Returns the device's UTC offset at `timeMs`, positive east of Greenwich. */
export function getLocalUtcOffsetMinutes(timeMs: number): number {
  return -new Date(timeMs).getTimezoneOffset();
}

export function getLocalCalendarDate(timeMs: number): string {
  return getCalendarDate(timeMs, getLocalUtcOffsetMinutes(timeMs));
}

export function isCalendarDate(text: string): boolean {
  if (!DATE_PATTERN.test(text)) return false;
  // `Date.parse` converts 30 February to a date in March, so the result is formatted and compared with `text`.
  const timeMs = Date.parse(`${text}T00:00:00Z`);
  return !Number.isNaN(timeMs) && getCalendarDate(timeMs, 0) === text;
}

export function getCalendarYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Returns the completed years on `currentDate`. In a common year, the age for a `birthDate` of 29 February increments on 1 March. */
export function getAgeYears(birthDate: string, currentDate: string): number {
  const yearCount = getCalendarYear(currentDate) - getCalendarYear(birthDate);
  const isBeforeBirthday = currentDate.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}
