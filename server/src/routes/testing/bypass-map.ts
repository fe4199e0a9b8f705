import type { LatLon } from '@scoring';
import { OsmMap } from '../../road-import/testing/osm-map';

/** `ORIGIN` is 2 km west of a graph tile boundary, so that the middle edges span two graph tiles. */
const ORIGIN = { lat: 38.58, lon: -121.022 };

interface BypassMap {
  map: OsmMap;
  west: LatLon;
  middle: LatLon;
  east: LatLon;
}

/**
 * Creates a 4 km road with a 400 m bypass at `bypassOffsetM`, which is too short for Valhalla to
 * return as an alternate.
 */
export function createBypassMap(bypassOffsetM = 80): BypassMap {
  const map = new OsmMap(ORIGIN);
  map.addRoad('Main Street', [
    [0, 0],
    [1800, 0],
    [2200, 0],
    [4000, 0],
  ]);
  map.addRoad('Quiet Street', [
    [1800, 0],
    [1850, bypassOffsetM],
    [2150, bypassOffsetM],
    [2200, 0],
  ]);
  return {
    map,
    west: map.getPoint([0, 0]),
    middle: map.getPoint([2000, 0]),
    east: map.getPoint([4000, 0]),
  };
}
