const MAX_EXTRA_TIME_PERCENT = 15;

/** Returns whether `durationS` exceeds `baselineS` by at most `MAX_EXTRA_TIME_PERCENT`. */
export function isWithinExtraTimeLimit(
  durationS: number,
  baselineS: number,
): boolean {
  return durationS * 100 <= baselineS * (100 + MAX_EXTRA_TIME_PERCENT);
}
