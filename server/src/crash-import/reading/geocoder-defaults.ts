import type { LatLon } from '@scoring';
import type { Crash } from '../crash';
import { groupByPosition } from '../positions';

const MIN_NAMED_CRASH_COUNT = 20;

/**
 * `JUNCTION_ROAD_NAME_COUNT` is the maximum number of distinct road names expected at a real
 * junction, including spelling variants.
 */
const JUNCTION_ROAD_NAME_COUNT = 6;

export interface NamedCrash extends Required<Crash> {
  /** `roadName` is an empty string when its cell is blank. */
  roadName: string;
}

interface GeocoderDefault extends LatLon {
  crashCount: number;
  roadCount: number;
}

/**
 * Removes the crashes at a geocoder's fallback position, such as a city center. A position is a
 * fallback when its `JUNCTION_ROAD_NAME_COUNT` most frequent road names cover under half of its crashes.
 *
 * `sortedCrashes` must be ordered by `comparePositions`.
 */
export function removeGeocoderDefaults(sortedCrashes: NamedCrash[]): {
  crashes: Crash[];
  defaults: GeocoderDefault[];
} {
  const defaults: GeocoderDefault[] = [];
  const excludedCrashes = new Set<Crash>();
  for (const group of groupByPosition(sortedCrashes, MIN_NAMED_CRASH_COUNT)) {
    const roadCounts = countByRoad(group);
    if (!hasDispersedRoadNames(roadCounts)) continue;
    const [{ lat, lon }] = group;
    defaults.push({
      lat,
      lon,
      crashCount: group.length,
      roadCount: roadCounts.length,
    });
    for (const crash of group) excludedCrashes.add(crash);
  }
  const crashes =
    defaults.length === 0
      ? sortedCrashes
      : sortedCrashes.filter((crash) => !excludedCrashes.has(crash));
  return { crashes, defaults };
}

/** Returns the crash count of each distinct normalized `roadName`, in descending order. */
function countByRoad(crashes: NamedCrash[]): number[] {
  const counts = new Map<string, number>();
  for (const { roadName } of crashes) {
    const key = roadName.toLowerCase().replace(/[^a-z\d]/g, '');
    if (key !== '') counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return [...counts.values()].sort((a, b) => b - a);
}

function hasDispersedRoadNames(roadCounts: number[]): boolean {
  const namedCount = sumCounts(roadCounts);
  const junctionCount = sumCounts(
    roadCounts.slice(0, JUNCTION_ROAD_NAME_COUNT),
  );
  return namedCount >= MIN_NAMED_CRASH_COUNT && junctionCount < namedCount / 2;
}

function sumCounts(counts: number[]): number {
  return counts.reduce((sum, count) => sum + count, 0);
}
