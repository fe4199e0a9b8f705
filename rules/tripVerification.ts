/**
 * `IMPLAUSIBILITY_REASONS` holds the results of the plausibility checks. A trip with one of these
 * reasons is omitted from `QuoteFigures`.
 */
const IMPLAUSIBILITY_REASONS = [
  'implausibleTimes',
  'implausibleSpeed',
  'sparsePoints',
  'offRoad',
] as const;

export const VERIFICATION_STATUSES = [
  'pending',
  'verified',
  'unscored',
  ...IMPLAUSIBILITY_REASONS,
] as const;

export type ImplausibilityReason = (typeof IMPLAUSIBILITY_REASONS)[number];
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];

/** `QuoteFigures` covers the trips that started within the last `COUNTED_PERIOD_MONTHS`. */
export const COUNTED_PERIOD_MONTHS = 12;

/**
 * A trip longer than `MAX_TRIP_DURATION_HOURS` is classified as `implausibleTimes`, so overlap
 * queries can bound their index range by that duration.
 */
export const MAX_TRIP_DURATION_HOURS = 24;
