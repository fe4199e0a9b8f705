import { convertPosition, type Vertex } from './geodesy';
import type { MeasuredPath } from './path';
import type { CoveragePolygon, LatLon } from './types';

const EDGES_PER_STRIP = 4;
const MAX_STRIP_COUNT = 4096;

/**
 * `CROSSING_TOLERANCE` accepts near-intersections: a false crossing adds one point test, but a
 * missed crossing misclassifies a range.
 */
const CROSSING_TOLERANCE = 1e-9;

interface Edge {
  south: LatLon;
  north: LatLon;
  minLon: number;
  maxLon: number;
  /** `winding` is the edge's contribution to the winding number of the points west of it. */
  winding: number;
}

/**
 * `PolygonIndex` indexes a polygon's edges by latitude strip. Shells have winding number +1 and
 * holes -1 regardless of ring orientation, so overlapping shells are inside and overlapping holes
 * are outside.
 */
export class PolygonIndex {
  private readonly strips: Edge[][];
  private readonly minLat: number;
  private readonly maxLat: number;

  constructor(polygon: CoveragePolygon) {
    const edges = polygon.coordinates.flatMap((rings) =>
      rings.flatMap((ring, index) => listRingEdges(ring, index > 0)),
    );
    this.minLat = edges.reduce(
      (lat, edge) => Math.min(lat, edge.south.lat),
      90,
    );
    this.maxLat = edges.reduce(
      (lat, edge) => Math.max(lat, edge.north.lat),
      -90,
    );

    const stripCount = Math.ceil(edges.length / EDGES_PER_STRIP);
    this.strips = Array.from(
      { length: Math.min(MAX_STRIP_COUNT, stripCount) },
      () => [],
    );
    for (const edge of edges) {
      const lastIndex = this.getStripIndex(edge.north.lat);
      let index = this.getStripIndex(edge.south.lat);
      for (; index <= lastIndex; index++) this.strips[index].push(edge);
    }
  }

  containsPoint({ lat, lon }: LatLon): boolean {
    if (!(lat >= this.minLat && lat < this.maxLat)) return false;
    let windingNumber = 0;
    for (const { south, north, winding } of this.strips[
      this.getStripIndex(lat)
    ]) {
      if (lat < south.lat || lat >= north.lat) continue;
      const fraction = (lat - south.lat) / (north.lat - south.lat);
      if (lon < south.lon + fraction * (north.lon - south.lon)) {
        windingNumber += winding;
      }
    }
    return windingNumber > 0;
  }

  /** Returns the offsets at which `vertices` intersect the boundary, unordered and with duplicates. */
  listCrossingOffsetsM({ vertices }: MeasuredPath): number[] {
    const offsetsM: number[] = [];
    for (let index = 1; index < vertices.length; index++) {
      this.collectCrossings(vertices[index - 1], vertices[index], offsetsM);
    }
    return offsetsM;
  }

  private collectCrossings(
    start: Vertex,
    end: Vertex,
    offsetsM: number[],
  ): void {
    const minLat = Math.min(start.lat, end.lat);
    const maxLat = Math.max(start.lat, end.lat);
    if (maxLat < this.minLat || minLat > this.maxLat) return;

    const minLon = Math.min(start.lon, end.lon);
    const maxLon = Math.max(start.lon, end.lon);
    const lastIndex = this.getStripIndex(maxLat);
    for (let index = this.getStripIndex(minLat); index <= lastIndex; index++) {
      for (const edge of this.strips[index]) {
        if (edge.maxLon < minLon || edge.minLon > maxLon) continue;
        const fraction = findCrossingFraction(start, end, edge);
        if (fraction === null) continue;
        offsetsM.push(start.offsetM + fraction * (end.offsetM - start.offsetM));
      }
    }
  }

  private getStripIndex(lat: number): number {
    if (lat <= this.minLat) return 0;
    const fraction = (lat - this.minLat) / (this.maxLat - this.minLat);
    const stripCount = this.strips.length;
    return Math.min(stripCount - 1, Math.floor(fraction * stripCount));
  }
}

function listRingEdges(ring: number[][], isHole: boolean): Edge[] {
  const points = ring.map(convertPosition);
  const northwardWinding = isCounterClockwise(points) === isHole ? -1 : 1;
  return points.map((start, index) => {
    const end = points[(index + 1) % points.length];
    const isNorthward = end.lat > start.lat;
    return {
      south: isNorthward ? start : end,
      north: isNorthward ? end : start,
      minLon: Math.min(start.lon, end.lon),
      maxLon: Math.max(start.lon, end.lon),
      winding: isNorthward ? northwardWinding : -northwardWinding,
    };
  });
}

function isCounterClockwise(points: LatLon[]): boolean {
  const doubleArea = points.reduce((sum, start, index) => {
    const end = points[(index + 1) % points.length];
    return sum + (start.lon + end.lon) * (end.lat - start.lat);
  }, 0);
  return doubleArea > 0;
}

/**
 * Returns the fraction from `start` to `end` at which the segment intersects the edge; null when
 * they are disjoint or parallel.
 */
function findCrossingFraction(
  start: LatLon,
  end: LatLon,
  { south, north }: Edge,
): number | null {
  const segmentLon = end.lon - start.lon;
  const segmentLat = end.lat - start.lat;
  const edgeLon = north.lon - south.lon;
  const edgeLat = north.lat - south.lat;
  const determinant = segmentLon * edgeLat - segmentLat * edgeLon;
  if (determinant === 0) return null;

  const deltaLon = south.lon - start.lon;
  const deltaLat = south.lat - start.lat;
  const fraction = (deltaLon * edgeLat - deltaLat * edgeLon) / determinant;
  const edgeFraction =
    (deltaLon * segmentLat - deltaLat * segmentLon) / determinant;
  if (!isFraction(fraction) || !isFraction(edgeFraction)) return null;
  return Math.max(0, Math.min(1, fraction));
}

function isFraction(value: number): boolean {
  return value >= -CROSSING_TOLERANCE && value <= 1 + CROSSING_TOLERANCE;
}
