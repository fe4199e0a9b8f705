import { createBusinesses } from './businesses';
import { connectRoads } from './connectRoads';
import {
  createNameGenerator,
  NAME_PREFIXES,
  NAME_SUFFIXES,
} from './inventedNames';
import type { Point } from './localFrame';
import {
  bufferLine,
  isInsideRing,
  offsetLine,
  roundCorners,
} from './planeGeometry';
import type { Area, Road, SampleMap } from './sampleMap';
import { SAMPLE_PLACES } from './samplePlaces';
import type { SeededRandom } from './SeededRandom';
import { createStreets } from './streetPattern';

const TOWN_RADIUS_M = 2500;
const BUSINESS_COUNT = 14;
const STREET_TYPES = [
  ' Road',
  ' Close',
  ' Lane',
  ' Crescent',
  ' Gardens',
  ' Terrace',
];

// prettier-ignore
const MAIN_ROADS: Record<string, Point[]> = {
  'High Street': [[-3200, -500], [-1500, 150], [-400, -50], [600, 100], [1700, -350], [3200, 200]],
  'London Road': [[900, -3200], [250, -1400], [40, 0], [-300, 1300], [200, 3200]],
  'Station Road': [[-2400, -2300], [-1100, -800], [-450, 20]],
  'Mill Lane': [[480, 20], [1000, 1000], [2300, 2100]],
};

// prettier-ignore
const RING_ROAD = roundCorners([
  [0, 1750], [900, 1650], [1500, 600], [1900, -500], [1300, -1450], [100, -1500], [-1000, -1800],
  [-1650, -700], [-1750, 900], [-800, 1500], [0, 1750],
], 600);
/** `TOWN_RING` is offset 5 m outside `RING_ROAD`, so that the clipped streets intersect it. */
const TOWN_RING = offsetLine(RING_ROAD, -5);

// prettier-ignore
const AREAS: Area[] = [
  {
    kind: 'water',
    name: 'River Wex',
    ring: bufferLine(roundCorners([[-4000, 1500], [-1800, 500], [-500, 800], [700, 400], [1900, 900], [4000, 300]], 600), 20),
  },
  { kind: 'park', name: 'Wexcombe Common', ring: [[450, -450], [1050, -550], [1000, -1000], [550, -950]] },
  { kind: 'park', name: 'Abbey Fields', ring: [[-1000, 350], [-400, 450], [-350, 150], [-950, 200]] },
];

export function createBritishTown(random: SeededRandom): SampleMap {
  const { name, lat, lon } = SAMPLE_PLACES.britishTown;
  const mainRoads = Object.entries(MAIN_ROADS).map(
    ([roadName, waypoints]): Road => ({
      roadClass: 'primary',
      name: roadName,
      points: roundCorners(waypoints, 500),
    }),
  );
  const streets = createStreets(
    {
      center: [-150, -350],
      radiusM: TOWN_RADIUS_M,
      angleDeg: 32,
      blockSizeM: [210, 130],
      bendAmplitudeM: 75,
      gapProbability: 0.18,
      isBuildable: (point) =>
        isInsideRing(TOWN_RING, point) &&
        !AREAS.some(({ ring }) => isInsideRing(ring, point)),
      createName: createNameGenerator(
        [NAME_PREFIXES, NAME_SUFFIXES, STREET_TYPES],
        random,
      ),
    },
    random,
  );
  return {
    origin: { lat, lon },
    roads: connectRoads([
      ...mainRoads,
      { roadClass: 'secondary', name: 'Wexcombe Ring Road', points: RING_ROAD },
      ...streets,
    ]),
    areas: AREAS,
    landmarks: [
      { point: [0, 0], tags: { place: 'town', name } },
      ...createBusinesses(mainRoads, BUSINESS_COUNT, random),
    ],
  };
}
