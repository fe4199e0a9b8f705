import type { LatLon } from '@scoring';

/** Rounds `degrees` to six decimals (11 cm), which limits the size of the hotspot download. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function comparePositions(a: LatLon, b: LatLon): number {
  // The comparator returns -1, 0 or 1 instead of `a.lat - b.lat`, because V8 heap-allocates a
  // fractional result on each comparison.
  if (a.lat !== b.lat) return a.lat < b.lat ? -1 : 1;
  return Math.sign(a.lon - b.lon);
}

/** Yields the runs of `minCount` or more identical positions in points ordered by `comparePositions`. */
export function* groupByPosition<Point extends LatLon>(
  sortedPoints: Point[],
  minCount = 1,
): Generator<Point[]> {
  const isSamePosition = (indexA: number, indexB: number): boolean =>
    indexB < sortedPoints.length &&
    comparePositions(sortedPoints[indexA], sortedPoints[indexB]) === 0;
  let startIndex = 0;
  while (startIndex < sortedPoints.length) {
    let endIndex = startIndex + 1;
    while (isSamePosition(startIndex, endIndex)) endIndex++;
    if (endIndex - startIndex >= minCount) {
      yield sortedPoints.slice(startIndex, endIndex);
    }
    startIndex = endIndex;
  }
}
