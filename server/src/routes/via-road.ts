import type { RoadRoute } from '../road-graph/road-route';

/** Among roads that all routes share equally, the longest still wins. */
const SHARED_LENGTH_DISCOUNT = 0.9;

/** The road on which `route` runs furthest beyond what any of the other `routes` does. */
export function findViaRoad(
  route: RoadRoute,
  routes: RoadRoute[],
): string | null {
  const otherRoutes = routes.filter((other) => other !== route);
  let viaRoad: string | null = null;
  let longestOwnM = -Infinity;
  for (const { roadName } of route.maneuvers) {
    if (roadName === null) continue;
    const sharedM = Math.max(
      0,
      ...otherRoutes.map((other) => getLengthOnRoadM(other, roadName)),
    );
    const ownM =
      getLengthOnRoadM(route, roadName) - SHARED_LENGTH_DISCOUNT * sharedM;
    if (ownM > longestOwnM) {
      viaRoad = roadName;
      longestOwnM = ownM;
    }
  }
  return viaRoad;
}

function getLengthOnRoadM({ maneuvers }: RoadRoute, roadName: string): number {
  return maneuvers
    .filter((maneuver) => maneuver.roadName === roadName)
    .reduce((sum, { distanceM }) => sum + distanceM, 0);
}
