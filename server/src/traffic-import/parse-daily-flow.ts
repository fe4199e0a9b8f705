/**
 * `MAX_VEHICLES_PER_DAY` exceeds the flow of the busiest freeways, about 400,000 vehicles per day.
 */
const MAX_VEHICLES_PER_DAY = 600_000;

const GROUPED_PATTERN = /^[1-9]\d{0,2}([,'’\s]\d{3})+(\.\d+)?$/;
const POINT_GROUPED_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;
const DECIMAL_PATTERN = /^\d+([.,]\d+)?$/;

/**
 * Accepts thousands separators and a decimal comma in `text`. Rejects "12.345", which can be either
 * 12 or 12,345.
 */
export function parseDailyFlow(text: string): number {
  if (POINT_GROUPED_PATTERN.test(text))
    throw new Error(
      'is ambiguous; save the counts without a thousands separator and as whole numbers',
    );
  const digits = GROUPED_PATTERN.test(text)
    ? text.replace(/[^\d.]/g, '')
    : text;
  const vehiclesPerDay = DECIMAL_PATTERN.test(digits)
    ? Number(digits.replace(',', '.'))
    : NaN;
  if (vehiclesPerDay <= MAX_VEHICLES_PER_DAY) return vehiclesPerDay;
  throw new Error(
    `is not a number of vehicles per day from 0 to ${MAX_VEHICLES_PER_DAY}`,
  );
}
