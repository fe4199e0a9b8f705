import type { Point } from './localFrame';

const CURVE_SEGMENT_COUNT = 8;
const CLIP_STEP_M = 20;
const CLIP_BISECTION_COUNT = 6;

export function getDistance(start: Point, end: Point): number {
  return Math.sqrt((end[0] - start[0]) ** 2 + (end[1] - start[1]) ** 2);
}

export function interpolate(start: Point, end: Point, fraction: number): Point {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}

export function translate(point: Point, offset: Point): Point {
  return [point[0] + offset[0], point[1] + offset[1]];
}

export function listSegments(line: Point[]): [Point, Point][] {
  return line.slice(1).map((end, index) => [line[index], end]);
}

export function getLength(line: Point[]): number {
  return listSegments(line).reduce(
    (sum, segment) => sum + getDistance(...segment),
    0,
  );
}

/** Returns the integers from `first` to `last`, both inclusive. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Returns null when `offsetM` lies beyond either end. */
export function findPointAtOffset(
  line: Point[],
  offsetM: number,
): Point | null {
  let remainingM = offsetM;
  for (const [start, end] of listSegments(line)) {
    const lengthM = getDistance(start, end);
    if (remainingM >= 0 && remainingM < lengthM)
      return interpolate(start, end, remainingM / lengthM);
    remainingM -= lengthM;
  }
  return null;
}

export function findSegmentCrossing(
  [a, b]: [Point, Point],
  [c, d]: [Point, Point],
): Point | null {
  const determinant =
    (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  const first =
    ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) /
    determinant;
  const second =
    ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) /
    determinant;
  return first >= 0 && first <= 1 && second >= 0 && second <= 1
    ? interpolate(a, b, first)
    : null;
}

/** Returns the first intersection with `other`, and its offset along `line`. */
export function findLineCrossing(
  line: Point[],
  other: Point[],
): { point: Point; offsetM: number } | null {
  const otherSegments = listSegments(other);
  let offsetM = 0;
  for (const segment of listSegments(line)) {
    for (const otherSegment of otherSegments) {
      const point = findSegmentCrossing(segment, otherSegment);
      if (point)
        return { point, offsetM: offsetM + getDistance(segment[0], point) };
    }
    offsetM += getDistance(...segment);
  }
  return null;
}

/** Adds `point`, which must lie on `line`, as a vertex. */
export function insertVertex(line: Point[], point: Point): void {
  const detoursM = listSegments(line).map(
    ([start, end]) =>
      getDistance(start, point) +
      getDistance(point, end) -
      getDistance(start, end),
  );
  line.splice(detoursM.indexOf(Math.min(...detoursM)) + 1, 0, point);
}

/** Samples a quadratic Bézier curve in `CURVE_SEGMENT_COUNT` segments. */
export function createCurve(start: Point, control: Point, end: Point): Point[] {
  return listIntegers(0, CURVE_SEGMENT_COUNT).map((step) => {
    const fraction = step / CURVE_SEGMENT_COUNT;
    return interpolate(
      interpolate(start, control, fraction),
      interpolate(control, end, fraction),
      fraction,
    );
  });
}

export function roundCorners(line: Point[], radiusM: number): Point[] {
  return line.flatMap((corner, index) => {
    if (index === 0 || index === line.length - 1) return [corner];
    const getPointToward = (neighbor: Point): Point =>
      interpolate(
        corner,
        neighbor,
        Math.min(0.48, radiusM / getDistance(corner, neighbor)),
      );
    return createCurve(
      getPointToward(line[index - 1]),
      corner,
      getPointToward(line[index + 1]),
    );
  });
}

/** Returns the offset curve of a smooth `line`; a positive `offsetM` is to the right. */
export function offsetLine(line: Point[], offsetM: number): Point[] {
  return line.map((point, index) => {
    const previous = line[index - 1] ?? point;
    const next = line[index + 1] ?? point;
    const scale = offsetM / getDistance(previous, next);
    return translate(point, [
      (next[1] - previous[1]) * scale,
      (previous[0] - next[0]) * scale,
    ]);
  });
}

export function bufferLine(line: Point[], halfWidthM: number): Point[] {
  return [
    ...offsetLine(line, halfWidthM),
    ...offsetLine(line, -halfWidthM).reverse(),
  ];
}

export function isInsideRing(ring: Point[], [x, y]: Point): boolean {
  let isInside = false;
  let start = ring[ring.length - 1];
  for (const end of ring) {
    const spansY = start[1] > y !== end[1] > y;
    if (
      spansY &&
      x <
        start[0] + ((end[0] - start[0]) * (y - start[1])) / (end[1] - start[1])
    ) {
      isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

export type PointPredicate = (point: Point) => boolean;

function findBoundary(
  kept: Point,
  removed: Point,
  isKept: PointPredicate,
): Point {
  let [inside, outside] = [kept, removed];
  for (let step = 0; step < CLIP_BISECTION_COUNT; step++) {
    const middle = interpolate(inside, outside, 0.5);
    if (isKept(middle)) inside = middle;
    else outside = middle;
  }
  return inside;
}

/** Returns the parts of `line` for which `isKept` is true. */
export function clipLine(line: Point[], isKept: PointPredicate): Point[][] {
  let part = isKept(line[0]) ? [line[0]] : null;
  const parts = part ? [part] : [];
  for (const [start, end] of listSegments(line)) {
    const stepCount = Math.ceil(getDistance(start, end) / CLIP_STEP_M);
    for (let step = 1; step <= stepCount; step++) {
      const previous = interpolate(start, end, (step - 1) / stepCount);
      const current = interpolate(start, end, step / stepCount);
      if (isKept(current) === (part !== null)) continue;
      if (part) {
        part.push(findBoundary(previous, current, isKept));
        part = null;
      } else {
        part = [findBoundary(current, previous, isKept)];
        parts.push(part);
      }
    }
    part?.push(end);
  }
  return parts;
}
