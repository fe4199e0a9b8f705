import { findCorner } from './corners';
import { getDistanceM } from './geodesy';
import { findLastIndexAtOffset, measurePath } from './path';
import { scorePath } from './routeScore';
import type {
  LatLon,
  PathRange,
  ScoringRegion,
  TrackPoint,
  TrackScore,
} from './types';

/** Consecutive points further apart than both of these form a gap. */
const GAP_DURATION_MS = 60_000;
const GAP_LENGTH_M = 300;

export interface TrackPathPoint extends LatLon {
  /** Unix time in milliseconds; interpolated at a restored corner. */
  ts: number;
  offsetM: number;
}

export interface TrackPath {
  /** The recorded points with the restored corners between them. */
  points: TrackPathPoint[];
  /** The ranges in which the road taken is unknown, in order. */
  gaps: PathRange[];
  /** Includes the gaps. */
  distanceM: number;
}

/** `trackPoints` must be in time order. */
export function buildTrackPath(trackPoints: readonly TrackPoint[]): TrackPath {
  const points: TrackPathPoint[] = [];
  const gaps: PathRange[] = [];
  let distanceM = 0;
  const appendPoint = ({ lat, lon }: LatLon, ts: number, lengthM: number) => {
    distanceM += lengthM;
    points.push({ lat, lon, ts, offsetM: distanceM });
  };

  trackPoints.forEach((to, index) => {
    if (index === 0) return appendPoint(to, to.ts, 0);

    const from = trackPoints[index - 1];
    const lengthM = getDistanceM(from, to);
    if (isGap(from, to, lengthM) || (index === 1 && isParkedPosition(from))) {
      gaps.push({ startM: distanceM, endM: distanceM + lengthM });
      return appendPoint(to, to.ts, lengthM);
    }

    const corner = findCorner(from, to, lengthM);
    if (!corner) return appendPoint(to, to.ts, lengthM);

    const cornerTs = Math.round(from.ts + corner.fraction * (to.ts - from.ts));
    appendPoint(corner.point, cornerTs, getDistanceM(from, corner.point));
    appendPoint(to, to.ts, getDistanceM(corner.point, to));
  });
  return { points, gaps, distanceM };
}

/** Offsets in the result refer to `buildTrackPath(trackPoints).points`. */
export function scoreTrack(
  trackPoints: readonly TrackPoint[],
  regions: readonly ScoringRegion[],
): TrackScore {
  const { points, gaps } = buildTrackPath(trackPoints);
  const result = scorePath(measurePath(points), gaps, regions);
  if (result.status === 'unscored') return result;

  const passes = result.passes.map(({ hotspot, offsetM }) => ({
    hotspot,
    offsetM,
    passedAt: getTimeAtOffset(points, offsetM),
  }));
  return { ...result, passes };
}

function isGap(from: TrackPoint, to: TrackPoint, lengthM: number): boolean {
  return to.ts - from.ts > GAP_DURATION_MS && lengthM > GAP_LENGTH_M;
}

/** A detected trip begins at the parked position. That is not a fix, so it has no accuracy or bearing. */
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
