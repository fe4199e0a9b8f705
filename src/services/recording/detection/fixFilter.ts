import { UNITS_PER_DEGREE } from '@rules/polyline';

import type { LocationFix } from '@/platform/recording';

import {
  MAX_FIX_ACCURACY_M,
  MAX_PLAUSIBLE_SPEED_MPS,
  MAX_POINT_ACCURACY_M,
} from './thresholds';

const MAX_CLOCK_SKEW_MS = 60_000;

/** False for 0,0 and a negative accuracy, with which receivers report that they have no fix. */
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

/** The usable fixes in time order, with the most accurate one for each timestamp. */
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

/** iOS reports unknown values as negative. Android reports 0, so a bearing needs a speed. */
function normalizeFix(fix: LocationFix): LocationFix {
  const speedMps = keepInRange(fix.speedMps, MAX_PLAUSIBLE_SPEED_MPS);
  const bearingDeg = speedMps ? keepInRange(fix.bearingDeg, 360) : null;
  return {
    ...fix,
    lat: roundCoordinate(fix.lat),
    lon: roundCoordinate(fix.lon),
    speedMps,
    bearingDeg,
  };
}

function keepInRange(value: number | null, limit: number): number | null {
  return value !== null && value >= 0 && value < limit ? value : null;
}

/** Rounds as a stored track does, so that storing cannot bring two points under the distance interval. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}
