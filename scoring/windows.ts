import { getTotalWeight, RATIO_TOLERANCE } from './formula';
import { LENGTH_TOLERANCE_M, matchHotspots } from './matching';
import { findLastIndexAtOffset, measurePath } from './path';
import { mergeRanges } from './ranges';
import type {
  Hotspot,
  HotspotPass,
  LatLon,
  PathRange,
  RiskStretch,
} from './types';

const WINDOW_LENGTH_M = 1000;
const CALIBRATION_STEP_M = 100;
const PROFILE_SECTION_COUNT = 32;

/** `STRETCH_MARGIN_M` is the margin of a `RiskStretch` before its first pass and after its last. */
const STRETCH_MARGIN_M = 100;

export interface RelativePass extends HotspotPass {
  /** `relativeWeight` is the hotspot's weight divided by its own region's `eRef`. */
  relativeWeight: number;
}

/**
 * Returns the exposure of a 1 km window every 100 m along `points`, or an empty array for a route
 * under 1 km.
 */
export function listWindowExposures(
  points: readonly LatLon[],
  hotspots: readonly Hotspot[],
): number[] {
  const path = measurePath(points);
  const passes = matchHotspots(path, hotspots);
  const lastStartM = path.lengthM - WINDOW_LENGTH_M + LENGTH_TOLERANCE_M;
  const exposures: number[] = [];
  for (let startM = 0; startM <= lastStartM; startM += CALIBRATION_STEP_M) {
    const window = { startM, endM: startM + WINDOW_LENGTH_M };
    exposures.push(getTotalWeight(slicePasses(passes, window)));
  }
  return exposures;
}

/** Merges the overlapping 1 km windows whose summed `relativeWeight` exceeds 1. */
export function findRiskStretches(
  passes: readonly RelativePass[],
  lengthM: number,
): RiskStretch[] {
  return mergeRanges(listExceedingRanges(passes)).map((range) => {
    const stretchPasses = slicePasses(passes, range);
    const firstM = stretchPasses[0].offsetM;
    const lastM = stretchPasses[stretchPasses.length - 1].offsetM;
    return {
      startM: Math.max(0, firstM - STRETCH_MARGIN_M),
      endM: Math.min(lengthM, lastM + STRETCH_MARGIN_M),
      roadName: findMostFrequentRoadName(stretchPasses),
    };
  });
}

export function buildRiskProfile(
  passes: readonly RelativePass[],
  lengthM: number,
): number[] {
  const sectionLengthM = lengthM / PROFILE_SECTION_COUNT;
  const profile = new Array<number>(PROFILE_SECTION_COUNT).fill(0);
  for (const { offsetM, relativeWeight } of passes) {
    const index = Math.floor(offsetM / sectionLengthM);
    profile[Math.min(index, PROFILE_SECTION_COUNT - 1)] +=
      (relativeWeight * WINDOW_LENGTH_M) / sectionLengthM;
  }
  return profile;
}

/**
 * For each pass, finds the shortest sequence that starts at that pass and whose summed
 * `relativeWeight` exceeds 1, and returns the union of the windows that contain that sequence.
 */
function listExceedingRanges(passes: readonly RelativePass[]): PathRange[] {
  const threshold = 1 + RATIO_TOLERANCE;
  const ranges: PathRange[] = [];
  let runWeight = 0;
  let endIndex = 0;
  for (const first of passes) {
    while (endIndex < passes.length && runWeight <= threshold) {
      runWeight += passes[endIndex++].relativeWeight;
    }
    if (runWeight <= threshold) break;

    const last = passes[endIndex - 1];
    if (last.offsetM - first.offsetM <= WINDOW_LENGTH_M) {
      ranges.push({
        startM: last.offsetM - WINDOW_LENGTH_M,
        endM: first.offsetM + WINDOW_LENGTH_M,
      });
    }
    runWeight -= first.relativeWeight;
  }
  return ranges;
}

/** `passes` must be ordered by `offsetM`. */
function slicePasses(
  passes: readonly HotspotPass[],
  { startM, endM }: PathRange,
): HotspotPass[] {
  return passes
    .slice(
      findLastIndexAtOffset(passes, startM - LENGTH_TOLERANCE_M),
      findLastIndexAtOffset(passes, endM) + 1,
    )
    .filter(({ offsetM }) => offsetM >= startM && offsetM <= endM);
}

/** Resolves ties between road names by summed `weight`, then by first occurrence. */
function findMostFrequentRoadName(
  passes: readonly HotspotPass[],
): string | null {
  const totalsByName = new Map<string, { count: number; weight: number }>();
  for (const { hotspot } of passes) {
    for (const name of hotspot.roadNames) {
      const { count, weight } = totalsByName.get(name) ?? {
        count: 0,
        weight: 0,
      };
      totalsByName.set(name, {
        count: count + 1,
        weight: weight + hotspot.weight,
      });
    }
  }
  const ranking = [...totalsByName].sort(
    ([, a], [, b]) => b.count - a.count || b.weight - a.weight,
  );
  return ranking.length > 0 ? ranking[0][0] : null;
}
