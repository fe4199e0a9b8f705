import { UNITS_PER_DEGREE } from '@rules/polyline';

import type { LocationFix } from '@/platform/recording';

import {
  MAX_FIX_ACCURACY_M,
  MAX_AIR_SPEED_MPS,
  MAX_POINT_ACCURACY_M,
} from './thresholds';

export const MAX_CLOCK_SKEW_MS = 60_000;

/** Returns false for the coordinates 0,0 and for a negative `accuracyM`; both mark an invalid fix. */
export function hasValidPosition({
  lat,
  lon,
  accuracyM,
}: LocationFix): boolean {
  return (
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    (lat !== 0 || lon !== 0) &&
    accuracyM >= 0
  );
}

export function isAccurate(fix: LocationFix): boolean {
  return fix.accuracyM <= MAX_POINT_ACCURACY_M;
}

/** Returns the valid `fixes` sorted by `ts`, with only the most accurate fix of each timestamp. */
export function cleanFixes(
  fixes: readonly LocationFix[],
  now: number,
): LocationFix[] {
  return fixes
    .filter(
      (fix) =>
        hasValidPosition(fix) &&
        fix.accuracyM <= MAX_FIX_ACCURACY_M &&
        fix.ts <= now + MAX_CLOCK_SKEW_MS,
    )
    .sort(
      (first, second) =>
        first.ts - second.ts || first.accuracyM - second.accuracyM,
    )
    .filter((fix, index, sorted) => fix.ts !== sorted[index - 1]?.ts)
    .map(normalizeFix);
}

/**
 * An unknown speed or bearing is negative on iOS and 0 on Android, so `bearingDeg` requires a
 * positive `speedMps`.
 */
function normalizeFix(fix: LocationFix): LocationFix {
  const speedMps = getValueInRange(fix.speedMps, MAX_AIR_SPEED_MPS);
  const bearingDeg = speedMps ? getValueInRange(fix.bearingDeg, 360) : null;
  return {
    ...fix,
    lat: roundCoordinate(fix.lat),
    lon: roundCoordinate(fix.lon),
    speedMps,
    bearingDeg,
  };
}

function getValueInRange(value: number | null, limit: number): number | null {
  return value !== null && value >= 0 && value < limit ? value : null;
}

/** Rounds to the precision of `encodeTrack`, so that encoding cannot violate `Sampling.distanceM`. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}
