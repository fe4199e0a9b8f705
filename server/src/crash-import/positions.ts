import {
  type Bounds,
  type CoveragePolygon,
  getBounds,
  type LatLon,
} from '../../../scoring';

/** Six decimals resolve 11 cm; more would only enlarge the phone's download. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function comparePositions(a: LatLon, b: LatLon): number {
  // Returning a fraction would allocate a number for each of millions of comparisons.
  if (a.lat !== b.lat) return a.lat < b.lat ? -1 : 1;
  return Math.sign(a.lon - b.lon);
}

/** Yields the runs of identical positions in points ordered by `comparePositions`. */
export function* groupByPosition<Point extends LatLon>(
  sortedPoints: Point[],
): Generator<Point[]> {
  let startIndex = 0;
  for (let index = 1; index <= sortedPoints.length; index++) {
    const isGroupEnd =
      index === sortedPoints.length ||
      comparePositions(sortedPoints[startIndex], sortedPoints[index]) !== 0;
    if (!isGroupEnd) continue;
    yield sortedPoints.slice(startIndex, index);
    startIndex = index;
  }
}

export function getPolygonBounds({ coordinates }: CoveragePolygon): Bounds {
  return getBounds(coordinates.flat(2).map(([lon, lat]) => ({ lat, lon })));
}
