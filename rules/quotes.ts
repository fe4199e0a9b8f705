import { getAgeYears, getCalendarYear, isCalendarDate } from './calendarDates';

export const MIN_SCORED_TRIP_COUNT = 5;
export const MIN_VEHICLE_YEAR = 1980;
export const MAX_VEHICLE_NAME_LENGTH = 40;
export const MIN_AGE_YEARS = 17;
export const MAX_AGE_YEARS = 100;
export const MAX_INSURER_COUNT = 50;
export const MAX_INSURER_ID_LENGTH = 40;

/** A retry resends the original `avgScore`, so `QUOTE_RETRY_WINDOW_MS` limits the age of that value. */
export const QUOTE_RETRY_WINDOW_MS = 24 * 60 * 60 * 1000;

/** `UNPRINTABLE_PATTERN` matches control characters, line separators and unpaired surrogates. */
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Cs}]/u;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

export function getMaxVehicleYear(currentDate: string): number {
  return getCalendarYear(currentDate) + 1;
}

export function isValidVehicleYear(year: number, currentDate: string): boolean {
  return (
    Number.isInteger(year) &&
    year >= MIN_VEHICLE_YEAR &&
    year <= getMaxVehicleYear(currentDate)
  );
}

export function normalizeVehicleName(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

/** Validates `vehicleMake` or `vehicleModel`. */
export function isValidVehicleName(name: string): boolean {
  const normalizedName = normalizeVehicleName(name);
  return (
    normalizedName.length <= MAX_VEHICLE_NAME_LENGTH &&
    LETTER_OR_DIGIT_PATTERN.test(normalizedName) &&
    !UNPRINTABLE_PATTERN.test(normalizedName)
  );
}

export function isValidBirthDate(
  birthDate: string,
  currentDate: string,
): boolean {
  if (!isCalendarDate(birthDate)) return false;
  const ageYears = getAgeYears(birthDate, currentDate);
  return ageYears >= MIN_AGE_YEARS && ageYears <= MAX_AGE_YEARS;
}

export function isWithinRetryWindow(
  createdAtMs: number,
  currentTimeMs: number,
): boolean {
  return currentTimeMs - createdAtMs < QUOTE_RETRY_WINDOW_MS;
}
