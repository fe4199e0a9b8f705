import {
  MOTORWAY_SEARCH_RADIUS_M,
  MotorwayIndex,
  type MotorwayDistances,
} from './MotorwayIndex';
import { findLastIndexAtOffset, type MeasuredPath } from './path';
import { isInRanges, mergeRanges } from './ranges';
import type { LatLon, OmittedMotorways, PathRange } from './types';

/*
 * A street directly under a motorway has the same geometry as the motorway, so
 * position alone cannot separate them. A vehicle changes between the two only at
 * a ramp, and a two-state Viterbi search applies that constraint. All costs are
 * in meters of path that lie exactly on a motorway line.
 */

const SAMPLE_SPACING_M = 20;

/**
 * At `NEUTRAL_DISTANCE_M` from a line, the motorway state and the street state have the same cost.
 */
const NEUTRAL_DISTANCE_M = 16;

/**
 * `DISTANT_COST_PER_METER` is the cost of the motorway state beyond `MOTORWAY_SEARCH_RADIUS_M` of
 * every line.
 */
const DISTANT_COST_PER_METER = 4;

/** A sample within `RAMP_RADIUS_M` of an entrance or exit is at that ramp. */
const RAMP_RADIUS_M = 40;

const RAMP_TRANSITION_COST = 60;

/**
 * `NON_RAMP_TRANSITION_COST` is finite, so that a long range along a motorway is detected even if
 * its ramp is not.
 */
const NON_RAMP_TRANSITION_COST = 700;

/** `ENDPOINT_COST` is the cost of starting or ending on a motorway. */
const ENDPOINT_COST = 300;

/**
 * At `MOTORWAY_SPEED_MPS` (72 km/h), a sample within `MOTORWAY_SEARCH_RADIUS_M` of a line counts as
 * on that line.
 */
export const MOTORWAY_SPEED_MPS = 20;

/**
 * `TrackEvidence` holds ascending, disjoint ranges of a recorded track. Both lists are empty for a
 * planned route.
 */
export interface TrackEvidence {
  gaps: readonly PathRange[];
  /** `fastRanges` holds the ranges driven at `MOTORWAY_SPEED_MPS` or more. */
  fastRanges: readonly PathRange[];
}

/** `SampleCosts` holds the costs of one sample. The street state has a cost of 0. */
interface SampleCosts {
  motorway: number;
  entry: number;
  exit: number;
}

const GAP_COSTS: SampleCosts = {
  motorway: 0,
  entry: ENDPOINT_COST,
  exit: ENDPOINT_COST,
};

/** `motorwayIndexes` is keyed by object identity, so an `OmittedMotorways` must not be mutated. */
const motorwayIndexes = new WeakMap<OmittedMotorways, MotorwayIndex>();

/** Returns the parts of `ranges` in which `path` follows one of `motorways`, in ascending order. */
export function inferMotorwayRanges(
  path: MeasuredPath,
  ranges: readonly PathRange[],
  motorways: OmittedMotorways,
  evidence: TrackEvidence,
): PathRange[] {
  const index = motorwayIndexes.get(motorways) ?? new MotorwayIndex(motorways);
  motorwayIndexes.set(motorways, index);

  return mergeRanges(ranges).flatMap(({ startM, endM }) => {
    const sampleCount = Math.ceil((endM - startM) / SAMPLE_SPACING_M);
    const spacingM = (endM - startM) / sampleCount;
    const getOffsetM = (sampleIndex: number): number =>
      startM + (sampleIndex + 0.5) * spacingM;
    let [previous, current] = [-1, 0].map((sampleIndex) =>
      interpolateLinearly(path, getOffsetM(sampleIndex)),
    );
    const runs = findMotorwayRuns(sampleCount, (sampleIndex) => {
      const next = interpolateLinearly(path, getOffsetM(sampleIndex + 1));
      const distances = index.locateSample(current, previous, next);
      [previous, current] = [current, next];
      const offsetM = getOffsetM(sampleIndex);
      return isInRanges(offsetM, evidence.gaps)
        ? GAP_COSTS
        : getSampleCosts(
            distances,
            isInRanges(offsetM, evidence.fastRanges),
            spacingM,
          );
    });
    return runs.map(([firstIndex, endIndex]) => ({
      startM: startM + firstIndex * spacingM,
      endM: startM + endIndex * spacingM,
    }));
  });
}

/**
 * Returns the point at `offsetM`, and extrapolates beyond the ends of the path. The function is
 * faster than `getPointAtOffset`, and its result differs by centimeters.
 */
function interpolateLinearly(
  { vertices }: MeasuredPath,
  offsetM: number,
): LatLon {
  const index = Math.min(
    findLastIndexAtOffset(vertices, offsetM),
    vertices.length - 2,
  );
  const from = vertices[index];
  const to = vertices[index + 1];
  const fraction = (offsetM - from.offsetM) / (to.offsetM - from.offsetM);
  return {
    lat: from.lat + fraction * (to.lat - from.lat),
    lon: from.lon + fraction * (to.lon - from.lon),
  };
}

function getSampleCosts(
  distances: MotorwayDistances | null,
  isFast: boolean,
  spacingM: number,
): SampleCosts {
  const {
    lineM = Infinity,
    entranceM = Infinity,
    exitM = Infinity,
  } = distances ?? {};
  const distanceM = isFast && lineM <= MOTORWAY_SEARCH_RADIUS_M ? 0 : lineM;
  return {
    motorway: spacingM * getCostPerMeter(distanceM),
    entry: getTransitionCost(entranceM),
    exit: getTransitionCost(exitM),
  };
}

function getCostPerMeter(distanceM: number): number {
  if (distanceM > MOTORWAY_SEARCH_RADIUS_M) return DISTANT_COST_PER_METER;
  // The cost is capped at 1, which limits the influence of an outlier in `distanceM`.
  return Math.min(1, (distanceM / NEUTRAL_DISTANCE_M) ** 2 - 1);
}

function getTransitionCost(rampDistanceM: number): number {
  return rampDistanceM <= RAMP_RADIUS_M
    ? RAMP_TRANSITION_COST
    : NON_RAMP_TRANSITION_COST;
}

/**
 * Returns the `[firstIndex, endIndex)` runs of motorway samples in the state sequence of least
 * cost. Calls `getCosts` in index order.
 */
function findMotorwayRuns(
  sampleCount: number,
  getCosts: (sampleIndex: number) => SampleCosts,
): [number, number][] {
  const isEntry = new Uint8Array(sampleCount);
  const isExit = new Uint8Array(sampleCount);
  let streetCost = 0;
  let motorwayCost = ENDPOINT_COST;
  for (let index = 0; index < sampleCount; index++) {
    const costs = getCosts(index);
    const entryCost = streetCost + costs.entry;
    const exitCost = motorwayCost + costs.exit;
    isEntry[index] = Number(entryCost < motorwayCost);
    isExit[index] = Number(exitCost < streetCost);
    motorwayCost = Math.min(motorwayCost, entryCost) + costs.motorway;
    streetCost = Math.min(streetCost, exitCost);
  }

  const runs: [number, number][] = [];
  let endIndex = motorwayCost + ENDPOINT_COST < streetCost ? sampleCount : null;
  for (let index = sampleCount - 1; index >= 0; index--) {
    if (endIndex === null) {
      if (isExit[index]) endIndex = index;
    } else if (isEntry[index] || index === 0) {
      runs.push([index, endIndex]);
      endIndex = null;
    }
  }
  return runs.reverse();
}
