import { findCorners } from './corners';
import { getDistanceM } from './geodesy';
import { MOTORWAY_SPEED_MPS } from './motorwayInference';
import { findLastIndexAtOffset, getPathLengthM, measurePath } from './path';
import { scorePath } from './routeScore';
import type {
  LatLon,
  PathRange,
  ScoringRegion,
  TrackPoint,
  TrackScore,
} from './types';

/** A segment that exceeds both `GAP_DURATION_MS` and `GAP_LENGTH_M` is a gap. */
const GAP_DURATION_MS = 60_000;
const GAP_LENGTH_M = 300;

interface TrackPathPoint extends LatLon {
  /** `ts` is Unix time in milliseconds, and is interpolated at a restored corner. */
  ts: number;
  offsetM: number;
}

export interface TrackPath {
  /** `points` holds the recorded points with the restored corners between them. */
  points: TrackPathPoint[];
  /** `gaps` holds the unobserved ranges, in ascending order. */
  gaps: PathRange[];
  /** `distanceM` includes the length of `gaps`. */
  distanceM: number;
}

/** `trackPoints` must be in time order. */
export function buildTrackPath(trackPoints: readonly TrackPoint[]): TrackPath {
  const points: TrackPathPoint[] = [];
  const gaps: PathRange[] = [];
  let distanceM = 0;
  trackPoints.forEach((to, index) => {
    const from = trackPoints[Math.max(0, index - 1)];
    let lengthM = getDistanceM(from, to);
    const isUnobserved =
      isGap(from, to, lengthM) || (index === 1 && isParkedPosition(from));
    if (isUnobserved)
      gaps.push({ startM: distanceM, endM: distanceM + lengthM });

    const corners = isUnobserved
      ? []
      : findCorners(trackPoints, index, lengthM);
    if (corners.length > 0) {
      lengthM = getPathLengthM([from, ...corners, to]);
      const paceMsPerM = (to.ts - from.ts) / lengthM;
      points.push(
        ...locateCorners(points[points.length - 1], corners, paceMsPerM),
      );
    }
    distanceM += lengthM;
    points.push({ lat: to.lat, lon: to.lon, ts: to.ts, offsetM: distanceM });
  });
  return { points, gaps, distanceM };
}

/** Offsets in the result refer to `buildTrackPath(trackPoints).points`. */
export function scoreTrack(
  trackPoints: readonly TrackPoint[],
  regions: readonly ScoringRegion[],
): TrackScore {
  const { points, gaps } = buildTrackPath(trackPoints);
  const result = scorePath(measurePath(points), regions, {
    gaps,
    fastRanges: listFastRanges(points),
  });
  const passes = result.passes.map(({ hotspot, offsetM }) => ({
    hotspot,
    offsetM,
    passedAt: getTimeAtOffset(points, offsetM),
  }));
  // A trip stores `stretches` as feedback, which only a scored trip receives.
  const stretches = result.status === 'scored' ? result.stretches : [];
  return { ...result, passes, stretches };
}

function listFastRanges(points: readonly TrackPathPoint[]): PathRange[] {
  const ranges: PathRange[] = [];
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    const elapsedS = (end.ts - start.ts) / 1000;
    if (end.offsetM - start.offsetM >= MOTORWAY_SPEED_MPS * elapsedS) {
      ranges.push({ startM: start.offsetM, endM: end.offsetM });
    }
  }
  return ranges;
}

function locateCorners(
  start: TrackPathPoint,
  corners: LatLon[],
  paceMsPerM: number,
): TrackPathPoint[] {
  return corners.map((corner, index) => {
    const lengthM = getPathLengthM([start, ...corners.slice(0, index + 1)]);
    const ts = start.ts + Math.round(lengthM * paceMsPerM);
    return { ...corner, ts, offsetM: start.offsetM + lengthM };
  });
}

function isGap(from: TrackPoint, to: TrackPoint, lengthM: number): boolean {
  return to.ts - from.ts > GAP_DURATION_MS && lengthM > GAP_LENGTH_M;
}

/** The recorder stores the parked position with `accuracyM` 0 and `bearingDeg` null. */
function isParkedPosition(point: TrackPoint): boolean {
  return point.accuracyM === 0 && point.bearingDeg === null;
}

function getTimeAtOffset(points: TrackPathPoint[], offsetM: number): number {
  const index = findLastIndexAtOffset(points, offsetM);
  const start = points[index];
  if (index === points.length - 1) return start.ts;
  const end = points[index + 1];
  const fraction = (offsetM - start.offsetM) / (end.offsetM - start.offsetM);
  return Math.round(start.ts + fraction * (end.ts - start.ts));
}
