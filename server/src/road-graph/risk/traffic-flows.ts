import { getBounds, type LatLon, projectOntoPath } from '@scoring';
import { PointIndex } from '../../geometry/point-index';
import type { Road } from '../roads.repository';

/** A count snaps up to `NAMED_SNAP_RADIUS_M` to a road with its name or number. */
const NAMED_SNAP_RADIUS_M = 100;

/** A count snaps up to `UNNAMED_SNAP_RADIUS_M` to any other road. */
const UNNAMED_SNAP_RADIUS_M = 20;

/** A count applies to the ways of its road within `MAX_COUNT_DISTANCE_M`. */
export const MAX_COUNT_DISTANCE_M = 2_000;

export interface TrafficCount extends LatLon {
  roadName: string | null;
  /** `vehiclesPerDay` is the total of both directions. */
  vehiclesPerDay: number;
}

export interface MatchedCount extends TrafficCount {
  road: Road;
}

/**
 * `CountedFlows` maps an OSM way id to the `vehiclesPerDay` of the count that applies to that way.
 */
export type CountedFlows = ReadonlyMap<number, number>;

/** Returns the `counts` that lie on one of `roads`, each with that road. */
export async function matchCounts(
  counts: TrafficCount[],
  roads: AsyncIterable<Road> | Iterable<Road>,
): Promise<MatchedCount[]> {
  const countIndex = new PointIndex(counts);
  const bestMatches = new Map<TrafficCount, { road: Road; rank: number }>();
  for await (const road of roads) {
    if (road.wayId === null || road.roadClass.endsWith('_link')) continue;
    const bounds = getBounds(road.points);
    for (const count of countIndex.listNearBounds(
      bounds,
      NAMED_SNAP_RADIUS_M,
    )) {
      const rank = getMatchRank(count, road);
      if (rank < (bestMatches.get(count)?.rank ?? Infinity))
        bestMatches.set(count, { road, rank });
    }
  }
  return counts.flatMap((count) => {
    const match = bestMatches.get(count);
    return match ? [{ ...count, road: match.road }] : [];
  });
}

export async function assignFlows(
  counts: MatchedCount[],
  roads: AsyncIterable<Road> | Iterable<Road>,
): Promise<CountedFlows> {
  const countIndex = new PointIndex(counts);
  const flows = new Map<number, number>();
  for await (const road of roads) {
    const count = findNearestCount(
      road,
      countIndex.listNearBounds(getBounds(road.points), MAX_COUNT_DISTANCE_M),
    );
    if (count && road.wayId !== null)
      flows.set(road.wayId, count.vehiclesPerDay);
  }
  return flows;
}

/** Returns the nearest of `counts` that is on the same road as `road`, within `MAX_COUNT_DISTANCE_M`. */
export function findNearestCount(
  road: Road,
  counts: MatchedCount[],
): MatchedCount | undefined {
  return counts
    .filter((count) => isSameRoad(road, count.road))
    .map((count) => ({
      count,
      distanceM: projectOntoPath(count, road.points).distanceM,
    }))
    .filter(({ distanceM }) => distanceM <= MAX_COUNT_DISTANCE_M)
    .sort((left, right) => left.distanceM - right.distanceM)[0]?.count;
}

/**
 * Returns the rank of `road` as a match for `count`, where lower is better. Every road with the
 * name of `count` ranks before any other road.
 */
function getMatchRank(count: TrafficCount, road: Road): number {
  const { distanceM } = projectOntoPath(count, road.points);
  if (distanceM <= NAMED_SNAP_RADIUS_M && hasName(road, count.roadName))
    return distanceM;
  return distanceM <= UNNAMED_SNAP_RADIUS_M
    ? NAMED_SNAP_RADIUS_M + distanceM
    : Infinity;
}

function hasName({ name, ref }: Road, expectedName: string | null): boolean {
  if (!expectedName) return false;
  return [name ?? '', ...(ref?.split(';') ?? [])]
    .map(normalizeName)
    .includes(normalizeName(expectedName));
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Compares `ref` before `name`, because a numbered road changes its name along its length. */
function isSameRoad(left: Road, right: Road): boolean {
  if (left.wayId === right.wayId) return true;
  if (left.roadClass !== right.roadClass) return false;
  if (left.ref && right.ref) return left.ref === right.ref;
  return left.name !== null && left.name === right.name;
}
