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
const MIN_TURN_DEG = 15;
const MAX_TURN_DEG = 135;

/** A chord within this angle of a bearing continues the same road. */
const MAX_STRAIGHT_DEVIATION_DEG = 12;

/** A receiver's bearing is arbitrary when it barely moves. */
const MIN_BEARING_SPEED_MPS = 1;

/** The corner must be reachable at this much above the highest speed in evidence. */
const SPEED_ALLOWANCE_MPS = 8;

/** A sideways shift of less than this is a lane change, a bend or noise. */
const MIN_SIDESTEP_M = 40;

interface Leg {
  bearingDeg: number;
  lengthM: number;
}

interface LegBearings {
  firstDeg: number;
  secondDeg: number;
}

/**
 * The corners that the chord from `points[index - 1]` to `points[index]` cuts,
 * as far as the bearings show them and a car can have driven them.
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
      ? listSidestepLegs(chord, bearings)
      : listTurnLegs(chord, bearings);
  if (!isReachable(from, to, chord, legs)) return [];

  let position: LatLon = from;
  return legs.slice(0, -1).map(({ bearingDeg, lengthM }) => {
    position = getDestinationPoint(position, bearingDeg, lengthM);
    return position;
  });
}

/** Two legs that meet where the bearings intersect, by the law of sines. */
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

/** A move to a parallel street. The cross street is unknown, and halfway errs least. */
function listSidestepLegs(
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
  if (Math.abs(rightM) < MIN_SIDESTEP_M) return [];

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

/** With only one bearing, which the chord clearly leaves, the turn is taken as a right angle. */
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

/** A stopped car faces along the road on which it arrived or left without turning. */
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
