import type { RegionCode } from '@rules/regions';
import { getHotspotWeight, type Hotspot, type LatLon } from '@scoring';
import { PointIndex } from '../geometry/point-index';
import type { Crash } from './crash';
import { createPatternFinder } from './patterns/find-patterns';
import {
  comparePositions,
  groupByPosition,
  roundCoordinate,
} from './positions';

export const CLUSTER_RADIUS_M = 30;

/** `Site` groups the `crashes` that have identical coordinates. */
interface Site extends LatLon {
  crashes: Crash[];
  isClustered: boolean;
}

interface HotspotContext {
  regionCode: RegionCode;
  periodYears: number;
}

/**
 * Clusters `crashes` greedily: the `Site` with the most unclustered crashes within
 * `CLUSTER_RADIUS_M` seeds the next hotspot. Unlike DBSCAN, the algorithm cannot chain along a
 * road. Each crash is assigned to exactly one hotspot within that radius. `roadNames` is left
 * empty.
 */
export function clusterCrashes(
  crashes: readonly Crash[],
  context: HotspotContext,
): Hotspot[] {
  const sites = Array.from(
    groupByPosition(crashes.toSorted(comparePositions)),
    (group): Site => ({
      lat: group[0].lat,
      lon: group[0].lon,
      crashes: group,
      isClustered: false,
    }),
  );
  const index = new PointIndex(sites);
  const listUnclusteredNear = (center: LatLon): Site[] =>
    index
      .listWithin(center, CLUSTER_RADIUS_M)
      .filter((site) => !site.isClustered);

  // `sitesByDensity` is a bucket queue. Densities only decrease, so a stale entry is requeued when it is dequeued.
  const sitesByDensity: Site[][] = [];
  for (const site of sites) {
    (sitesByDensity[countSiteCrashes(listUnclusteredNear(site))] ??= []).push(
      site,
    );
  }

  const findPatterns = createPatternFinder(crashes);
  const hotspots: Hotspot[] = [];
  const addHotspot = (seed: Site, center: LatLon, members: Site[]): void => {
    for (const site of members) site.isClustered = true;
    const memberCrashes = members.flatMap((site) => site.crashes);
    const hotspot = createHotspot(seed, center, memberCrashes, context);
    const patterns = findPatterns(memberCrashes);
    hotspots.push(patterns.length > 0 ? { ...hotspot, patterns } : hotspot);
  };
  for (let density = sitesByDensity.length - 1; density > 0; density--) {
    for (const seed of sitesByDensity[density] ?? []) {
      if (seed.isClustered) continue;
      if (seed.crashes.length === density) {
        addHotspot(seed, seed, [seed]);
        continue;
      }

      const neighbors = listUnclusteredNear(seed);
      const currentDensity = countSiteCrashes(neighbors);
      if (currentDensity < density) {
        (sitesByDensity[currentDensity] ??= []).push(seed);
        continue;
      }

      // `center` is the centroid, because `seed` can be over `MATCH_RADIUS_M` from the crossing
      // road of its junction.
      const center = getCentroid(neighbors);
      addHotspot(seed, center, [
        ...new Set([seed, ...listUnclusteredNear(center)]),
      ]);
    }
  }
  return hotspots;
}

function countSiteCrashes(sites: Site[]): number {
  return sites.reduce((count, site) => count + site.crashes.length, 0);
}

function getCentroid(sites: Site[]): LatLon {
  const crashCount = countSiteCrashes(sites);
  const getMean = (axis: keyof LatLon): number =>
    sites.reduce((sum, site) => sum + site[axis] * site.crashes.length, 0) /
    crashCount;
  return {
    lat: roundCoordinate(getMean('lat')),
    lon: roundCoordinate(getMean('lon')),
  };
}

function createHotspot(
  seed: LatLon,
  { lat, lon }: LatLon,
  crashes: Crash[],
  { regionCode, periodYears }: HotspotContext,
): Hotspot {
  const counts = { fatal: 0, serious: 0, slight: 0, periodYears };
  for (const { severity } of crashes) counts[severity]++;
  const { fatal, serious, slight } = counts;
  return {
    // `id` is unique because each `seed` creates one hotspot, and its digits compress well next to `lat` and `lon`.
    id: `${regionCode}:${seed.lat}:${seed.lon}`,
    regionCode,
    lat,
    lon,
    fatal,
    serious,
    slight,
    periodYears,
    weight: getHotspotWeight(counts),
    roadNames: [],
  };
}
