/**
 * A calendar date is `YYYY-MM-DD` text. It has no time zone, so a birth date
 * cannot shift by a day, and two dates compare as strings.
 */
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MS_PER_MINUTE = 60_000;

export const MIN_UTC_OFFSET_MINUTES = -12 * 60;
export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** The date on a wall clock that is `utcOffsetMinutes` ahead of UTC. */
export function getCalendarDate(
  timeMs: number,
  utcOffsetMinutes: number,
): string {
  return new Date(timeMs + utcOffsetMinutes * MS_PER_MINUTE)
    .toISOString()
    .slice(0, 10);
}

/** The offset of this device's time zone at `timeMs`, positive east of Greenwich. */
export function getLocalUtcOffsetMinutes(timeMs: number): number {
  return -new Date(timeMs).getTimezoneOffset();
}

export function getLocalCalendarDate(timeMs: number): string {
  return getCalendarDate(timeMs, getLocalUtcOffsetMinutes(timeMs));
}

export function isCalendarDate(text: string): boolean {
  if (!DATE_PATTERN.test(text)) return false;
  // Date.parse rolls 30 February over into March; the round trip detects it.
  const timeMs = Date.parse(`${text}T00:00:00Z`);
  return !Number.isNaN(timeMs) && getCalendarDate(timeMs, 0) === text;
}

export function getCalendarYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Completed years on `currentDate`. A 29 February birthday falls on 1 March in common years. */
export function getAgeYears(birthDate: string, currentDate: string): number {
  const yearCount = getCalendarYear(currentDate) - getCalendarYear(birthDate);
  const isBeforeBirthday = currentDate.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}
