import {
  getBearingDeg,
  getDestinationPoint,
  getTurnDeg,
  RADIANS_PER_DEGREE,
} from './geodesy';
import type { LatLon, TrackPoint } from './types';

/**
 * A chord shorter than `MIN_CHORD_LENGTH_M` deviates from the driven path by less than the GPS
 * error.
 */
const MIN_CHORD_LENGTH_M = 20;

/** A bearing change below `MIN_TURN_DEG` is a curve or noise; one above `MAX_TURN_DEG` is a U-turn. */
const MIN_TURN_DEG = 15;
const MAX_TURN_DEG = 135;

/**
 * `MAX_STRAIGHT_DEVIATION_DEG` is the largest angle between a chord and a bearing that `isStraight`
 * accepts.
 */
const MAX_STRAIGHT_DEVIATION_DEG = 12;

/** `bearingDeg` is unreliable below `MIN_BEARING_SPEED_MPS`. */
const MIN_BEARING_SPEED_MPS = 1;

/** `isReachable` adds `SPEED_ALLOWANCE_MPS` to the highest reported or implied speed. */
const SPEED_ALLOWANCE_MPS = 8;

/** A lateral displacement below `MIN_LATERAL_SHIFT_M` is a lane change, a curve or noise. */
const MIN_LATERAL_SHIFT_M = 40;

interface Leg {
  bearingDeg: number;
  lengthM: number;
}

interface LegBearings {
  firstDeg: number;
  secondDeg: number;
}

/**
 * Estimates the turn vertices between `points[index - 1]` and `points[index]` from their bearings.
 * Returns an empty array when the resulting path is too long for the elapsed time.
 */
export function findCorners(
  points: readonly TrackPoint[],
  index: number,
  chordLengthM: number,
): LatLon[] {
  if (chordLengthM < MIN_CHORD_LENGTH_M) return [];
  const from = points[index - 1];
  const to = points[index];
  const chord = { bearingDeg: getBearingDeg(from, to), lengthM: chordLengthM };
  const bearings = findLegBearings(points, index, chord.bearingDeg);
  if (!bearings) return [];

  const turnSizeDeg = Math.abs(
    getTurnDeg(bearings.firstDeg, bearings.secondDeg),
  );
  if (turnSizeDeg > MAX_TURN_DEG) return [];
  const legs =
    turnSizeDeg < MIN_TURN_DEG
      ? listLateralShiftLegs(chord, bearings)
      : listTurnLegs(chord, bearings);
  if (!isReachable(from, to, chord, legs)) return [];

  let position: LatLon = from;
  return legs.slice(0, -1).map(({ bearingDeg, lengthM }) => {
    position = getDestinationPoint(position, bearingDeg, lengthM);
    return position;
  });
}

/** Splits `chord` into two legs with the bearings `firstDeg` and `secondDeg`, by the law of sines. */
function listTurnLegs(chord: Leg, { firstDeg, secondDeg }: LegBearings): Leg[] {
  const diameterM = chord.lengthM / getSine(secondDeg - firstDeg);
  return [
    {
      bearingDeg: firstDeg,
      lengthM: diameterM * getSine(secondDeg - chord.bearingDeg),
    },
    {
      bearingDeg: secondDeg,
      lengthM: diameterM * getSine(chord.bearingDeg - firstDeg),
    },
  ];
}

/**
 * Returns three legs to a parallel street. `crossLeg` is at the midpoint, which minimizes the
 * maximum error.
 */
function listLateralShiftLegs(
  chord: Leg,
  { firstDeg, secondDeg }: LegBearings,
): Leg[] {
  if (
    isStraight(firstDeg, chord.bearingDeg) ||
    isStraight(secondDeg, chord.bearingDeg)
  )
    return [];
  const bearingDeg = firstDeg + getTurnDeg(firstDeg, secondDeg) / 2;
  const rightM = chord.lengthM * getSine(chord.bearingDeg - bearingDeg);
  if (Math.abs(rightM) < MIN_LATERAL_SHIFT_M) return [];

  const forwardM = chord.lengthM * getSine(chord.bearingDeg - bearingDeg + 90);
  const halfLeg = { bearingDeg, lengthM: forwardM / 2 };
  const crossLeg = {
    bearingDeg: bearingDeg + 90 * Math.sign(rightM),
    lengthM: Math.abs(rightM),
  };
  return [halfLeg, crossLeg, halfLeg];
}

function isReachable(
  from: TrackPoint,
  to: TrackPoint,
  chord: Leg,
  legs: Leg[],
): boolean {
  const elapsedS = (to.ts - from.ts) / 1000;
  const speedMps = Math.max(
    from.speedMps,
    to.speedMps,
    chord.lengthM / elapsedS,
  );
  const totalM = legs.reduce((sum, { lengthM }) => sum + lengthM, 0);
  return (
    legs.every(({ lengthM }) => lengthM > 0) &&
    totalM <= (speedMps + SPEED_ALLOWANCE_MPS) * elapsedS
  );
}

/** Assumes a 90° turn when only one bearing is known and it deviates from `chordDeg`. */
function findLegBearings(
  points: readonly TrackPoint[],
  index: number,
  chordDeg: number,
): LegBearings | null {
  const firstDeg = findBearingDeg(points, index - 1);
  const secondDeg = findBearingDeg(points, index);
  if (firstDeg !== null && secondDeg !== null) return { firstDeg, secondDeg };

  const knownDeg = firstDeg ?? secondDeg;
  if (knownDeg === null || isStraight(knownDeg, chordDeg)) return null;
  const otherDeg = knownDeg + 90 * Math.sign(getTurnDeg(knownDeg, chordDeg));
  return { firstDeg: firstDeg ?? otherDeg, secondDeg: secondDeg ?? otherDeg };
}

/** When `points[index]` is stationary, falls back to the bearing of an adjacent straight segment. */
function findBearingDeg(
  points: readonly TrackPoint[],
  index: number,
): number | null {
  const point = points[index];
  if (hasBearing(point)) return point.bearingDeg;

  const previous = points[index - 1];
  if (hasBearing(previous)) {
    const arrivalDeg = getBearingDeg(previous, point);
    if (isStraight(previous.bearingDeg, arrivalDeg)) return arrivalDeg;
  }
  const next = points[index + 1];
  if (hasBearing(next)) {
    const departureDeg = getBearingDeg(point, next);
    if (isStraight(next.bearingDeg, departureDeg)) return departureDeg;
  }
  return null;
}

function hasBearing(
  point: TrackPoint | undefined,
): point is TrackPoint & { bearingDeg: number } {
  return (
    point !== undefined &&
    point.bearingDeg !== null &&
    point.speedMps >= MIN_BEARING_SPEED_MPS
  );
}

function isStraight(bearingDeg: number, chordDeg: number): boolean {
  return (
    Math.abs(getTurnDeg(bearingDeg, chordDeg)) <= MAX_STRAIGHT_DEVIATION_DEG
  );
}

function getSine(angleDeg: number): number {
  return Math.sin(angleDeg * RADIANS_PER_DEGREE);
}
