import { getDistanceM, type LatLon } from '@scoring';

/** `points` must not be empty. */
export function findNearest<Point extends LatLon>(
  points: Point[],
  target: LatLon,
): Point {
  return points.reduce((nearest, point) =>
    getDistanceM(point, target) < getDistanceM(nearest, target)
      ? point
      : nearest,
  );
}
