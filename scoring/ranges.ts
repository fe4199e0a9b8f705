import type { PathRange } from './types';

export function getRangesLengthM(ranges: readonly PathRange[]): number {
  return ranges.reduce((sum, { startM, endM }) => sum + endM - startM, 0);
}

/** Returns the union of `ranges`, as disjoint ranges in ascending order. */
export function mergeRanges(ranges: readonly PathRange[]): PathRange[] {
  const merged: PathRange[] = [];
  for (const { startM, endM } of [...ranges].sort(
    (a, b) => a.startM - b.startM,
  )) {
    const previous: PathRange | undefined = merged[merged.length - 1];
    if (previous && startM <= previous.endM) {
      previous.endM = Math.max(previous.endM, endM);
    } else {
      merged.push({ startM, endM });
    }
  }
  return merged;
}

/** `left` and `right` must each be disjoint and ascending. */
export function intersectRanges(
  left: readonly PathRange[],
  right: readonly PathRange[],
): PathRange[] {
  const intersections: PathRange[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    const startM = Math.max(left[leftIndex].startM, right[rightIndex].startM);
    const endM = Math.min(left[leftIndex].endM, right[rightIndex].endM);
    if (startM < endM) intersections.push({ startM, endM });
    if (left[leftIndex].endM === endM) leftIndex++;
    else rightIndex++;
  }
  return intersections;
}

/**
 * Uses a binary search, so `ranges` must be disjoint and ascending. The ends of each range are
 * exclusive.
 */
export function isInRanges(
  offsetM: number,
  ranges: readonly PathRange[],
): boolean {
  let low = 0;
  let high = ranges.length - 1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    if (offsetM <= ranges[middle].startM) high = middle - 1;
    else if (offsetM >= ranges[middle].endM) low = middle + 1;
    else return true;
  }
  return false;
}
