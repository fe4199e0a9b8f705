import {
  createVertex,
  getChordLengthM,
  getDistanceM,
  interpolatePoint,
  type Vertex,
} from './geodesy';
import { subdividePath } from './subdivision';
import type { LatLon } from './types';

/** Consecutive `vertices` are distinct and at most 250 m apart, so chords approximate arcs. */
export interface MeasuredPath {
  vertices: Vertex[];
  lengthM: number;
}

export interface SegmentProjection {
  /** `offsetM` is the distance along the path to the nearest point. */
  offsetM: number;
  /** `distanceM` is the distance between the projected point and the nearest point. */
  distanceM: number;
}

interface PathProjection extends SegmentProjection {
  point: LatLon;
}

export function getPathLengthM(points: readonly LatLon[]): number {
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += getDistanceM(points[index - 1], points[index]);
  }
  return lengthM;
}

/** Returns the distance along the path to each of `points`. */
export function listPointOffsetsM(points: readonly LatLon[]): number[] {
  let offsetM = 0;
  return points.map((point, index) => {
    if (index > 0) offsetM += getDistanceM(points[index - 1], point);
    return offsetM;
  });
}

/** Throws a RangeError for an invalid coordinate or a path over `MAX_PATH_LENGTH_M`. */
export function measurePath(points: readonly LatLon[]): MeasuredPath {
  if (points.length === 0) return { vertices: [], lengthM: 0 };

  const candidates = subdividePath(points).map(createVertex);
  let previous = candidates[0];
  const vertices = [previous];
  for (let index = 1; index < candidates.length; index++) {
    const vertex = candidates[index];
    vertex.offsetM = previous.offsetM + getChordLengthM(previous, vertex);
    if (vertex.offsetM === previous.offsetM) continue;
    vertices.push(vertex);
    previous = vertex;
  }
  return { vertices, lengthM: previous.offsetM };
}

export function projectOntoSegment(
  target: Vertex,
  start: Vertex,
  end: Vertex,
): SegmentProjection {
  const segmentX = end.x - start.x;
  const segmentY = end.y - start.y;
  const segmentZ = end.z - start.z;
  const targetX = target.x - start.x;
  const targetY = target.y - start.y;
  const targetZ = target.z - start.z;
  const lineFraction =
    (targetX * segmentX + targetY * segmentY + targetZ * segmentZ) /
    (segmentX * segmentX + segmentY * segmentY + segmentZ * segmentZ);
  const fraction = Math.max(0, Math.min(1, lineFraction));
  const dx = targetX - fraction * segmentX;
  const dy = targetY - fraction * segmentY;
  const dz = targetZ - fraction * segmentZ;
  return {
    offsetM: start.offsetM + fraction * (end.offsetM - start.offsetM),
    distanceM: Math.sqrt(dx * dx + dy * dy + dz * dz),
  };
}

/** Returns the point of the path nearest to `target`. Ties resolve to the smallest offset. */
export function projectOntoPath(
  target: LatLon,
  points: readonly LatLon[],
): PathProjection {
  if (points.length === 0) {
    throw new RangeError('points must not be empty');
  }
  const path = measurePath(points);
  const { vertices } = path;
  const targetVertex = createVertex(target);
  let nearest: SegmentProjection = { offsetM: 0, distanceM: Infinity };
  for (let index = 1; index < vertices.length; index++) {
    const projection = projectOntoSegment(
      targetVertex,
      vertices[index - 1],
      vertices[index],
    );
    if (projection.distanceM < nearest.distanceM) nearest = projection;
  }
  const point = getPointAtOffset(path, nearest.offsetM);
  return {
    point,
    offsetM: nearest.offsetM,
    distanceM: getDistanceM(target, point),
  };
}

/** Returns the subpath from `startM` to `endM`, both clamped to the path length. */
export function slicePath(
  points: readonly LatLon[],
  startM: number,
  endM: number,
): LatLon[] {
  if (points.length === 0) return [];
  const path = measurePath(points);
  const interiorPoints = path.vertices
    .slice(1, -1)
    .filter(({ offsetM }) => offsetM > startM && offsetM < endM)
    .map(({ lat, lon }) => ({ lat, lon }));
  return [
    getPointAtOffset(path, startM),
    ...interiorPoints,
    getPointAtOffset(path, endM),
  ];
}

export function getPointAtOffset(path: MeasuredPath, offsetM: number): LatLon {
  const index = findLastIndexAtOffset(path.vertices, offsetM);
  const start = path.vertices[index];
  if (index === path.vertices.length - 1 || offsetM <= start.offsetM) {
    return { lat: start.lat, lon: start.lon };
  }
  const end = path.vertices[index + 1];
  const fraction = (offsetM - start.offsetM) / (end.offsetM - start.offsetM);
  return interpolatePoint(start, end, fraction);
}

/**
 * Returns the index of the last item at or before `offsetM` by binary search, or 0 when there is
 * none.
 */
export function findLastIndexAtOffset(
  items: readonly { offsetM: number }[],
  offsetM: number,
): number {
  let low = 0;
  let high = items.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (items[middle].offsetM <= offsetM) low = middle;
    else high = middle - 1;
  }
  return low;
}
