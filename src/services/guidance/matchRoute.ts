import {
  createVertex,
  findLastIndexAtOffset,
  getBearingDeg,
  getChordLengthM,
  getTurnDeg,
  projectOntoSegment,
  type LatLon,
  type MeasuredPath,
  type PathRange,
} from '@scoring';

/**
 * `OPPOSITE_HEADING_COST_M` is added to the distance of a segment whose bearing is opposite to
 * `headingDeg`.
 */
const OPPOSITE_HEADING_COST_M = 40;
/**
 * `BEARING_RADIUS_M` is the length of route on each side of a match whose bearings count, to allow
 * for cut corners.
 */
const BEARING_RADIUS_M = 20;

interface MatchQuery extends PathRange {
  position: LatLon;
  headingDeg: number | null;
  /** Segments beyond `maxDistanceM` from `position` are not matched. */
  maxDistanceM: number;
  /**
   * `expected` adds `costPerM` to a candidate's cost for each meter between the candidate and
   * `offsetM`.
   */
  expected?: { offsetM: number; costPerM: number };
}

export interface RouteMatch {
  offsetM: number;
  distanceM: number;
}

/** Returns the lowest-cost point of `path` between `startM` and `endM`, or null when none is in range. */
export function matchRoute(
  { vertices }: MeasuredPath,
  { position, headingDeg, startM, endM, maxDistanceM, expected }: MatchQuery,
): RouteMatch | null {
  const target = createVertex(position);
  let best: RouteMatch | null = null;
  let bestCostM = Infinity;
  let index = findLastIndexAtOffset(vertices, startM);

  while (index < vertices.length - 1 && vertices[index].offsetM <= endM) {
    const [start, end] = [vertices[index], vertices[index + 1]];
    // By the triangle inequality, no better match lies within `skipM` of `start` along the path.
    const skipM =
      getChordLengthM(target, start) - Math.min(bestCostM, maxDistanceM);
    if (start.offsetM + skipM > end.offsetM) {
      index = findLastIndexAtOffset(vertices, start.offsetM + skipM);
      continue;
    }
    index++;

    const projection = projectOntoSegment(target, start, end);
    const offsetM = Math.min(endM, Math.max(startM, projection.offsetM));
    const distanceM = Math.hypot(
      projection.distanceM,
      offsetM - projection.offsetM,
    );
    if (distanceM > maxDistanceM) continue;
    const turnDeg =
      headingDeg === null
        ? 0
        : Math.abs(getTurnDeg(headingDeg, getBearingDeg(start, end)));
    const costM =
      distanceM +
      (OPPOSITE_HEADING_COST_M * turnDeg) / 180 +
      (expected ? expected.costPerM * Math.abs(offsetM - expected.offsetM) : 0);
    if (costM >= bestCostM) continue;
    best = { offsetM, distanceM };
    bestCostM = costM;
  }
  return best;
}

/** Returns the smallest angle between `headingDeg` and a segment within `BEARING_RADIUS_M` of `offsetM`. */
export function getHeadingErrorDeg(
  { vertices }: MeasuredPath,
  offsetM: number,
  headingDeg: number,
): number {
  const lastIndex = Math.min(
    vertices.length - 2,
    findLastIndexAtOffset(vertices, offsetM + BEARING_RADIUS_M),
  );
  let errorDeg = 180;
  for (
    let index = findLastIndexAtOffset(vertices, offsetM - BEARING_RADIUS_M);
    index <= lastIndex;
    index++
  ) {
    const bearingDeg = getBearingDeg(vertices[index], vertices[index + 1]);
    errorDeg = Math.min(errorDeg, Math.abs(getTurnDeg(headingDeg, bearingDeg)));
  }
  return errorDeg;
}
