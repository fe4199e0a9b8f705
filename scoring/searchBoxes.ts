import { expandBounds } from './bounds';
import type { Bounds, LatLon } from './types';

/**
 * `RUN_SPAN_DEG` limits the sum of the latitude span and the longitude span of one box to about 150
 * m.
 */
const RUN_SPAN_DEG = 0.0015;

/** The longitude margin diverges toward the poles. No region exceeds `MAX_LAT`. */
const MAX_LAT = 85;

/** `SearchBox` holds the expanded bounds of the points from `firstIndex` to `lastIndex`. */
export interface SearchBox extends Bounds {
  firstIndex: number;
  lastIndex: number;
}

/**
 * Returns the boxes, in path order, whose union contains every position within `marginM` of the
 * subdivided `points`. The box count is proportional to the path length. Segments above `MAX_LAT`
 * or across the antimeridian are skipped.
 */
export function listSearchBoxes(
  points: readonly LatLon[],
  marginM: number,
): SearchBox[] {
  const boxes: SearchBox[] = [];
  let firstIndex = 0;
  while (firstIndex < points.length - 1) {
    const box = findRunBounds(points, firstIndex);
    firstIndex = box.lastIndex;
    if (Math.abs(box.south) > MAX_LAT || box.east - box.west > 180) continue;

    boxes.push(Object.assign(box, expandBounds(box, marginM)));
  }
  return boxes;
}

function findRunBounds(
  points: readonly LatLon[],
  firstIndex: number,
): SearchBox {
  let { lat: south, lon: west } = points[firstIndex];
  let north = south;
  let east = west;
  let lastIndex = firstIndex;
  while (
    lastIndex < points.length - 1 &&
    north - south + east - west < RUN_SPAN_DEG
  ) {
    const { lat, lon } = points[++lastIndex];
    if (lat < south) south = lat;
    else if (lat > north) north = lat;
    if (lon < west) west = lon;
    else if (lon > east) east = lon;
  }
  return { south, west, north, east, firstIndex, lastIndex };
}
