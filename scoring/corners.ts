import {
  getBearingDeg,
  getDestinationPoint,
  getTurnDeg,
  RADIANS_PER_DEGREE,
} from './geodesy';
import type { LatLon, TrackPoint } from './types';

/** Below this length a chord stays within GPS error of the corner that it cuts. */
const MIN_CHORD_LENGTH_M = 20;

/** A smaller change of bearing is a bend or noise; a larger one is a U-turn. */
const MIN_TURN_DEG = 30;
const MAX_TURN_DEG = 135;

/** A receiver's bearing is arbitrary when it barely moves. */
const MIN_BEARING_SPEED_MPS = 1;

/** The corner must be reachable in the elapsed time at the faster point's speed plus this. */
const SPEED_ALLOWANCE_MPS = 8;

export interface Corner {
  point: LatLon;
  /** The share of the restored length that lies before the corner. */
  fraction: number;
}

/** The intersection of two consecutive points' bearings, when a car can have turned there. */
export function findCorner(
  from: TrackPoint,
  to: TrackPoint,
  chordLengthM: number,
): Corner | null {
  if (chordLengthM < MIN_CHORD_LENGTH_M) return null;
  if (from.bearingDeg === null || to.bearingDeg === null) return null;
  if (Math.min(from.speedMps, to.speedMps) < MIN_BEARING_SPEED_MPS) return null;

  const turnDeg = getTurnDeg(from.bearingDeg, to.bearingDeg);
  const turnSizeDeg = Math.abs(turnDeg);
  if (turnSizeDeg < MIN_TURN_DEG || turnSizeDeg > MAX_TURN_DEG) return null;

  // Law of sines in the triangle of the two points and the corner.
  const departureDeg = getTurnDeg(from.bearingDeg, getBearingDeg(from, to));
  const diameterM = chordLengthM / getSine(turnDeg);
  const firstLegM = diameterM * getSine(turnDeg - departureDeg);
  const secondLegM = diameterM * getSine(departureDeg);
  if (firstLegM <= 0 || secondLegM <= 0) return null;

  const lengthM = firstLegM + secondLegM;
  const maxSpeedMps =
    Math.max(from.speedMps, to.speedMps) + SPEED_ALLOWANCE_MPS;
  if (lengthM > (maxSpeedMps * (to.ts - from.ts)) / 1000) return null;

  return {
    point: getDestinationPoint(from, from.bearingDeg, firstLegM),
    fraction: firstLegM / lengthM,
  };
}

function getSine(angleDeg: number): number {
  return Math.sin(angleDeg * RADIANS_PER_DEGREE);
}
