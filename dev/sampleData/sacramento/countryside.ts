import { METERS_PER_KM } from '@scoring';

import { type Point, rotateClockwise } from '../localFrame';
import { listIntegers, roundCorners, translate } from '../planeGeometry';
import type { Area, MapFeatures, Road } from '../sampleMap';
import type { SeededRandom } from '../SeededRandom';

const CORNER_RADIUS_M = 2500;
const OUTLINE_VERTEX_COUNT = 14;

// Coordinates in this file are in kilometers. Each of `HIGHWAYS` starts at an outermost arterial junction.
// prettier-ignore
const HIGHWAYS: Record<string, Point[]> = {
  'Foothill Highway': [[12.9, -3.1], [22, 3], [31, 8], [44, 9], [58, 16], [75, 17]],
  'Lake Road': [[12.9, 3.3], [20, 9], [26, 12], [27, 21], [35, 28], [38, 33], [33, 46], [37, 62]],
  'Orchard Highway': [[11.3, 9.3], [12, 18], [18, 25], [17, 36], [6, 48], [-4, 62]],
  'Rice Road': [[-0.1, 9.3], [-3, 19], [-4, 36], [-10, 48], [-11, 62]],
  'Levee Highway': [[-9.2, 7.7], [-16, 10], [-25, 11], [-38, 26]],
  'Ridge Road': [[-6, 9.3], [-8, 23], [5, 27], [22, 31], [33, 30], [47, 35], [60, 34]],
  'Ranch Road': [[12.9, -7.7], [24, -8], [33, -3], [40, 14], [46, 24], [44, 42], [52, 55]],
  'Delta Road': [[-4.5, -12.2], [-6, -22], [-12, -34]],
  'Valley Highway': [[6.9, -12.2], [11, -20], [17, -36]],
};

// prettier-ignore
const TOWNS: Record<string, Point> = {
  Folsom: [28, 6.5], Lincoln: [17.4, 31], Roseville: [14, 20], Woodland: [-24, 11], 'Elk Grove': [11, -20],
};

// prettier-ignore
const AREAS: [kind: Area['kind'], name: string, center: Point, radiusKm: number][] = [
  ['water', 'Folsom Lake', [33, 16], 3.6],
  ['park', 'Canyon Recreation Area', [40.5, 28], 3.2],
  ['park', 'Foothill Forest', [58, 26], 7.5],
  ['park', 'Oak Ridge Preserve', [25, 39], 4],
  ['park', 'Basin Wildlife Area', [-14, -10], 3.5],
  ['park', 'Prairie Preserve', [4, 19], 2.8],
];

function toMeters([x, y]: Point): Point {
  return [x * METERS_PER_KM, y * METERS_PER_KM];
}

function createOutline(
  center: Point,
  radiusKm: number,
  random: SeededRandom,
): Point[] {
  const corners = listIntegers(1, OUTLINE_VERTEX_COUNT).map((step) => {
    const offset = rotateClockwise(
      [0, radiusKm * random.getNumber(0.5, 1.25)],
      (step * 360) / OUTLINE_VERTEX_COUNT,
    );
    return toMeters(translate(center, offset));
  });
  return roundCorners(corners, CORNER_RADIUS_M);
}

export function createCountryside(random: SeededRandom): MapFeatures {
  return {
    roads: Object.entries(HIGHWAYS).map(([name, waypoints]): Road => ({
      roadClass: 'primary',
      name,
      points: roundCorners(waypoints.map(toMeters), CORNER_RADIUS_M),
    })),
    areas: AREAS.map(([kind, name, center, radiusKm]) => ({
      kind,
      name,
      ring: createOutline(center, radiusKm, random),
    })),
    landmarks: Object.entries(TOWNS).map(([name, point]) => ({
      point: toMeters(point),
      tags: { place: 'town', name },
    })),
  };
}
