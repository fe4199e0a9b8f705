import { type LatLon, MATCH_RADIUS_M, projectOntoPath } from '@scoring';
import type { NamedRoad } from './roads.repository';

const MAX_ROAD_NAME_COUNT = 2;

export interface NamingPoint extends LatLon {
  /**
   * When `isOnStreet` is true, a motorway above or beside the point supplies the name only if no
   * street is within range.
   */
  isOnStreet?: boolean;
}

/** Returns up to `MAX_ROAD_NAME_COUNT` distinct names of the `roads` within `MATCH_RADIUS_M`, by ascending distance. */
export function listNearestNames(
  point: NamingPoint,
  roads: NamedRoad[],
): string[] {
  const nearbyRoads = roads
    .map((road) => ({
      ...road,
      distanceM: projectOntoPath(point, road.points).distanceM,
    }))
    .filter(({ distanceM }) => distanceM <= MATCH_RADIUS_M)
    .sort(
      (left, right) =>
        left.distanceM - right.distanceM || left.name.localeCompare(right.name),
    );
  const streets = nearbyRoads.filter(
    ({ roadClass }) => !roadClass.startsWith('motorway'),
  );
  const namingRoads =
    point.isOnStreet && streets.length > 0 ? streets : nearbyRoads;
  const names = new Set(namingRoads.map(({ name }) => name));
  return [...names].slice(0, MAX_ROAD_NAME_COUNT);
}
