import type { RoadRoute } from '../road-graph/road-route';

type RouteEdges = Pick<RoadRoute, 'edges'>;

/** Returns the road name whose length in `route` most exceeds its length in every other of `routes`. */
export function findViaRoad(
  route: RouteEdges,
  routes: RouteEdges[],
): string | null {
  const otherLengths = routes
    .filter((other) => other !== route)
    .map(sumLengthsByName);
  const roads = [...sumLengthsByName(route)].map(([name, lengthM]) => {
    const sharedM = Math.max(
      0,
      ...otherLengths.map((lengths) => lengths.get(name) ?? 0),
    );
    return { name, lengthM, exclusiveM: Math.max(0, lengthM - sharedM) };
  });
  roads.sort(
    (left, right) =>
      right.exclusiveM - left.exclusiveM || right.lengthM - left.lengthM,
  );
  return roads[0]?.name ?? null;
}

function sumLengthsByName({ edges }: RouteEdges): Map<string, number> {
  const lengthsM = new Map<string, number>();
  for (const { name, lengthM } of edges) {
    if (name) lengthsM.set(name, (lengthsM.get(name) ?? 0) + lengthM);
  }
  return lengthsM;
}
