import { getPointAtOffset, measurePath, type LatLon } from '@scoring';

/** Returns `pointCount` equidistant points along `points`, including both endpoints. */
export function samplePoints(points: LatLon[], pointCount: number): LatLon[] {
  if (points.length === 0) return [];
  const path = measurePath(points);
  return Array.from({ length: pointCount }, (_, index) =>
    getPointAtOffset(path, (path.lengthM * index) / (pointCount - 1)),
  );
}
