import { expandBounds } from './bounds';
import type { Bounds, LatLon } from './types';

/** A run ends once its height plus width exceeds this, about 150 m. */
const RUN_SPAN_DEG = 0.0015;

/** No region lies beyond this latitude, where a metre spans unboundedly many degrees. */
const MAX_LAT = 85;

/** The surroundings of the run of segments from `firstIndex` to `lastIndex`. */
export interface SearchBox extends Bounds {
  firstIndex: number;
  lastIndex: number;
}

/**
 * Covers everything within `marginM` of a subdivided path with small boxes, in
 * path order, so that a search costs per distance and not per point. Runs near a
 * pole or across the antimeridian, where no region lies, get no box.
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
