import { type LatLon, PATTERN_KINDS, type PatternKind } from '@scoring';

import { indexNodes, type RoadNode } from './connectRoads';
import { toPosition } from './localFrame';
import { getDistance, translate } from './planeGeometry';
import { isFreeway, type RoadClass, type SampleMap } from './sampleMap';
import { SeededRandom } from './SeededRandom';

export const CRASH_YEARS = { first: 2020, last: 2024 };

/** Crashes are generated within `RECORDED_RADIUS_M` of the origin, so the interstate towns have none. */
const RECORDED_RADIUS_M = 14_000;
/** `TRAFFIC_HALF_DISTANCE_M` is the distance from the origin at which traffic has halved. */
const TRAFFIC_HALF_DISTANCE_M = 4500;
const CRASHES_PER_UNIT_TRAFFIC = 0.085;
/**
 * `LOG_RATE_STANDARD_DEVIATION` is the standard deviation of a junction's log-normal crash rate
 * multiplier.
 */
const LOG_RATE_STANDARD_DEVIATION = 0.85;
const POSITION_ERROR_M = 6;
const FATAL_SHARE = 0.012;
const SERIOUS_SHARE = 0.11;

/** `DOMINANT_KIND_SHARE` is the probability that a crash is of its junction's dominant kind. */
const DOMINANT_KIND_SHARE = 0.4;
/** `RANDOM_KIND_SHARE` is the probability that another crash is of a uniformly chosen kind. */
const RANDOM_KIND_SHARE = 0.5;
const KIND_SEED = 3;

const RELATIVE_TRAFFIC: Record<RoadClass, number> = {
  motorway: 14,
  motorway_link: 4,
  primary: 8,
  secondary: 5,
  tertiary: 2.5,
  residential: 0.8,
};

/** `CORRIDOR_FACTORS` holds the crash rate multipliers by road name. */
const CORRIDOR_FACTORS: Record<string, number | undefined> = {
  '12th Street': 0.5,
  '16th Street': 3.2,
  '21st Street': 0.35,
  'Alhambra Boulevard': 2,
  'Arden Way': 3,
  Broadway: 2.5,
  'Capital City Freeway': 3,
  'E Street': 0.4,
  'Florin Road': 4,
  'H Street': 0.4,
  'High Street': 3,
  'J Street': 2,
  'Stockton Boulevard': 3,
  'US 50': 3,
  'Watt Avenue': 4,
};

export interface SampleCrash extends LatLon {
  severity: 'fatal' | 'serious' | 'slight';
  date: Date;
  kind: PatternKind | null;
}

function getExpectedCrashCount({ point, roads }: RoadNode): number {
  const distanceM = getDistance(point, [0, 0]);
  if (roads.length < 2 || distanceM > RECORDED_RADIUS_M) return 0;
  const [first, second] = roads.map(
    ({ roadClass, name = '' }) =>
      RELATIVE_TRAFFIC[roadClass] * (CORRIDOR_FACTORS[name] ?? 1),
  );
  const conflictRate = (first + second) * Math.min(first, second) ** 0.6;
  return (
    (CRASHES_PER_UNIT_TRAFFIC * conflictRate) /
    (1 + (distanceM / TRAFFIC_HALF_DISTANCE_M) ** 2)
  );
}

function getSeverity(randomValue: number): SampleCrash['severity'] {
  if (randomValue < FATAL_SHARE) return 'fatal';
  return randomValue < FATAL_SHARE + SERIOUS_SHARE ? 'serious' : 'slight';
}

function createKindSampler(
  { roads }: RoadNode,
  random: SeededRandom,
): () => PatternKind | null {
  const kinds: readonly PatternKind[] = roads.every(isFreeway)
    ? ['rearEnd']
    : PATTERN_KINDS;
  const dominantKind = random.getItem(kinds);
  return () => {
    if (random.getBoolean(DOMINANT_KIND_SHARE)) return dominantKind;
    return random.getBoolean(RANDOM_KIND_SHARE) ? random.getItem(kinds) : null;
  };
}

export function createCrashes(
  { origin, roads }: SampleMap,
  random: SeededRandom,
): SampleCrash[] {
  // The separate generator `kindRandom` keeps positions, severities and dates independent of the
  // kind parameters.
  const kindRandom = new SeededRandom(KIND_SEED);
  return [...indexNodes(roads).values()].flatMap((node) => {
    const sampleKind = createKindSampler(node, kindRandom);
    const rate =
      getExpectedCrashCount(node) *
      Math.exp(random.getGaussian(LOG_RATE_STANDARD_DEVIATION));
    return Array.from(
      { length: Math.floor(rate + random.getNumber()) },
      () => ({
        ...toPosition(
          origin,
          translate(node.point, [
            random.getGaussian(POSITION_ERROR_M),
            random.getGaussian(POSITION_ERROR_M),
          ]),
        ),
        severity: getSeverity(random.getNumber()),
        kind: sampleKind(),
        date: new Date(
          random.getNumber(
            Date.UTC(CRASH_YEARS.first),
            Date.UTC(CRASH_YEARS.last + 1),
          ),
        ),
      }),
    );
  });
}
