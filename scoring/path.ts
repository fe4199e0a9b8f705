import {
  convertToVector,
  getArcLengthM,
  getDistanceM,
  interpolatePoint,
  type Vector,
} from './geodesy';
import type { LatLon } from './types';

/** Bounds the memory and time of subdivision. Seattle to Key West is 5,600 km. */
export const MAX_PATH_LENGTH_M = 10_000_000;

/** A chord of this length deviates from its arc by about a millimetre. */
const MAX_SEGMENT_LENGTH_M = 250;

export interface PathVertex extends LatLon, Vector {
  /** Distance from the start of the path. */
  offsetM: number;
}

/** Distinct consecutive vertices, close enough to treat each segment as straight. */
export interface MeasuredPath {
  vertices: PathVertex[];
  lengthM: number;
}

export interface SegmentProjection {
  /** Distance along the path to the nearest point. */
  offsetM: number;
  /** Distance between the projected point and the nearest point. */
  distanceM: number;
}

export interface PathProjection extends SegmentProjection {
  point: LatLon;
}

export function getPathLengthM(points: readonly LatLon[]): number {
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += getDistanceM(points[index - 1], points[index]);
  }
  return lengthM;
}

/** Throws a RangeError for an invalid coordinate or a path over `MAX_PATH_LENGTH_M`. */
export function measurePath(points: readonly LatLon[]): MeasuredPath {
  const vertices: PathVertex[] = [];
  let lengthM = 0;
  for (let index = 0; index < points.length; index++) {
    assertValidPoint(points[index], index);
    const vertex = createVertex(points[index], 0);
    if (index > 0) {
      const previous = vertices[vertices.length - 1];
      const segmentLengthM = getArcLengthM(previous, vertex);
      if (segmentLengthM === 0) continue;
      lengthM += segmentLengthM;
      vertex.offsetM = lengthM;
      if (segmentLengthM > MAX_SEGMENT_LENGTH_M) {
        subdivideSegment(previous, vertex, vertices);
      }
    }
    vertices.push(vertex);
  }
  return { vertices, lengthM };
}

export function projectOntoSegment(
  target: Vector,
  start: PathVertex,
  end: PathVertex,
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

/** The point of the path nearest to `target`; the earliest among equals. */
export function projectOntoPath(
  target: LatLon,
  points: readonly LatLon[],
): PathProjection {
  if (points.length === 0) {
    throw new RangeError('points must not be empty');
  }
  const path = measurePath(points);
  const { vertices } = path;
  const vector = convertToVector(target);
  let nearest: SegmentProjection = { offsetM: 0, distanceM: Infinity };
  for (let index = 1; index < vertices.length; index++) {
    const projection = projectOntoSegment(
      vector,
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

/** The part of the path between two offsets, which are clamped to its ends. */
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

/** Binary search for the last item at or before `offsetM`; 0 when there is none. */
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

function createVertex(point: LatLon, offsetM: number): PathVertex {
  const { x, y, z } = convertToVector(point);
  return { lat: point.lat, lon: point.lon, x, y, z, offsetM };
}

function subdivideSegment(
  start: PathVertex,
  end: PathVertex,
  output: PathVertex[],
): void {
  if (end.offsetM > MAX_PATH_LENGTH_M) {
    throw new RangeError(`path length must be at most ${MAX_PATH_LENGTH_M} m`);
  }
  const lengthM = end.offsetM - start.offsetM;
  const partCount = Math.ceil(lengthM / MAX_SEGMENT_LENGTH_M);
  for (let part = 1; part < partCount; part++) {
    const fraction = part / partCount;
    output.push(
      createVertex(
        interpolatePoint(start, end, fraction),
        start.offsetM + fraction * lengthM,
      ),
    );
  }
}

/** The message omits the values, because errors reach logs and coordinates must not. */
function assertValidPoint({ lat, lon }: LatLon, index: number): void {
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return;
  throw new RangeError(
    `points[${index}] must have lat from -90 to 90 and lon from -180 to 180`,
  );
}
