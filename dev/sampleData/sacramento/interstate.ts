import type { LatLon } from '@scoring';

import { type Point, toPoint } from '../localFrame';
import { getDistance, translate } from '../planeGeometry';
import type { MapFeatures } from '../sampleMap';
import { SAMPLE_PLACES } from '../samplePlaces';
import type { SeededRandom } from '../SeededRandom';
import { createStreets } from '../streetPattern';
import { SACRAMENTO_ORIGIN } from './gridFrame';

const TOWN_RADIUS_M = 800;
/** `BYPASS_OFFSET_M` is the distance from a town's center north to the interstate. */
const BYPASS_OFFSET_M = 1000;
const BYPASS_HALF_LENGTH_M = 2500;

const WAYPOINTS: (LatLon & { name?: string })[] = [
  SAMPLE_PLACES.townWithoutData,
  { lat: 39.29, lon: -120.68 },
  { name: 'Truckee', lat: 39.328, lon: -120.183 },
  { name: 'Reno', lat: 39.526, lon: -119.812 },
  { lat: 39.62, lon: -119.22 },
  { lat: 40.18, lon: -118.47 },
  { lat: 40.68, lon: -118.2 },
  { name: 'Winnemucca', lat: 40.973, lon: -117.735 },
  { lat: 40.62, lon: -116.85 },
  { name: 'Elko', lat: 40.832, lon: -115.763 },
  { lat: 41.11, lon: -114.96 },
  { lat: 40.74, lon: -114.05 },
  { lat: 40.73, lon: -112.6 },
  { name: 'Salt Lake City', lat: 40.761, lon: -111.891 },
  { lat: 40.75, lon: -111.48 },
  { lat: 40.98, lon: -111.42 },
  SAMPLE_PLACES.uncoveredTown,
];

export const INTERSTATE_80_EAST_OF_CITY = WAYPOINTS.flatMap(
  (waypoint): Point[] => {
    const point = toPoint(SACRAMENTO_ORIGIN, waypoint);
    if (!waypoint.name) return [point];
    return [-1, 1].map((side) =>
      translate(point, [side * BYPASS_HALF_LENGTH_M, BYPASS_OFFSET_M]),
    );
  },
);

function createTown(
  name: string,
  center: Point,
  createName: () => string,
  random: SeededRandom,
): Partial<MapFeatures> {
  const mainStreet = [
    translate(center, [0, -TOWN_RADIUS_M]),
    translate(center, [0, BYPASS_OFFSET_M + 200]),
  ];
  const streets = createStreets(
    {
      center: translate(center, [55, 0]),
      radiusM: TOWN_RADIUS_M,
      angleDeg: 0,
      blockSizeM: [110, 150],
      bendAmplitudeM: 0,
      gapProbability: 0.08,
      isBuildable: (point) => getDistance(point, center) < TOWN_RADIUS_M,
      createName,
    },
    random,
  );
  return {
    roads: [
      { roadClass: 'primary', name: 'Main Street', points: mainStreet },
      ...streets,
    ],
    landmarks: [{ point: center, tags: { place: 'town', name } }],
  };
}

export function createInterstateTowns(
  createStreetName: () => string,
  random: SeededRandom,
): Partial<MapFeatures>[] {
  return WAYPOINTS.flatMap((waypoint) =>
    waypoint.name
      ? [
          createTown(
            waypoint.name,
            toPoint(SACRAMENTO_ORIGIN, waypoint),
            createStreetName,
            random,
          ),
        ]
      : [],
  );
}
