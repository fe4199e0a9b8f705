import type { RoadRoute } from '../road-graph/road-route';

/** Returns the road name whose length in `route` most exceeds its length in every other of `routes`. */
export function findViaRoad(
  route: RoadRoute,
  routes: RoadRoute[],
): string | null {
  const otherRoutes = routes.filter((other) => other !== route);
  const roads = route.maneuvers.flatMap(({ roadName }) => {
    if (roadName === null) return [];
    const lengthM = getLengthOnRoadM(route, roadName);
    const sharedM = Math.max(
      0,
      ...otherRoutes.map((other) => getLengthOnRoadM(other, roadName)),
    );
    return [{ roadName, lengthM, exclusiveM: Math.max(0, lengthM - sharedM) }];
  });
  roads.sort(
    (left, right) =>
      right.exclusiveM - left.exclusiveM || right.lengthM - left.lengthM,
  );
  return roads[0]?.roadName ?? null;
}

function getLengthOnRoadM({ maneuvers }: RoadRoute, roadName: string): number {
  return maneuvers
    .filter((maneuver) => maneuver.roadName === roadName)
    .reduce((sum, { distanceM }) => sum + distanceM, 0);
}
