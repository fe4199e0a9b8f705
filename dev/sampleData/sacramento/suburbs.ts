import {
  createNameGenerator,
  NAME_PREFIXES,
  NAME_SUFFIXES,
} from '../inventedNames';
import { type Point, rotateClockwise } from '../localFrame';
import {
  clipLine,
  getDistance,
  interpolate,
  isInsideRing,
  roundCorners,
  translate,
} from '../planeGeometry';
import type { Area, MapFeatures } from '../sampleMap';
import type { SeededRandom } from '../SeededRandom';
import { createStreets } from '../streetPattern';
import { EAST_WEST_ARTERIALS, NORTH_SOUTH_ARTERIALS } from './arterials';
import { GRID_RING } from './centralGrid';
import { AREA_RINGS, FREEWAY_RINGS } from './landscape';

const URBAN_CENTER: Point = [2000, -1200];
const URBAN_RADIUS_M = 11_000;
/** Districts within `INNER_RADIUS_M` of `URBAN_CENTER` are more likely to have straight streets. */
const INNER_RADIUS_M = 4500;
/** `OVERSHOOT_M` extends a street past the bounding arterial, so that the two roads intersect. */
const OVERSHOOT_M = 4;
const OBSTACLES = [GRID_RING, ...AREA_RINGS, ...FREEWAY_RINGS];

/** `District` is the rectangle between four arterials. */
interface District {
  southWest: Point;
  northEast: Point;
}

interface NameGenerators {
  createStreetName: () => string;
  createDistrictName: () => string;
}

function isInsideDistrict(
  { southWest, northEast }: District,
  point: Point,
): boolean {
  return [0, 1].every(
    (axis) =>
      point[axis] > southWest[axis] - OVERSHOOT_M &&
      point[axis] < northEast[axis] + OVERSHOOT_M,
  );
}

function listObstacles({ southWest, northEast }: District): Point[][] {
  const outline: Point[] = [
    southWest,
    [northEast[0], southWest[1]],
    northEast,
    [southWest[0], northEast[1]],
    southWest,
  ];
  return OBSTACLES.filter(
    (ring) =>
      isInsideDistrict({ southWest, northEast }, ring[0]) ||
      clipLine(outline, (point) => isInsideRing(ring, point)).length > 0,
  );
}

function createParkRing(
  center: Point,
  angleDeg: number,
  random: SeededRandom,
): Point[] {
  const [width, height] = [
    random.getNumber(70, 210),
    random.getNumber(60, 150),
  ];
  const parkCenter = translate(
    center,
    rotateClockwise([width + 15, height + 15], angleDeg),
  );
  const corners: Point[] = [
    [0, -height],
    [width, -height],
    [width, height],
    [-width, height],
    [-width, -height],
    [0, -height],
  ];
  return roundCorners(corners, random.getNumber(15, 70))
    .slice(1)
    .map((corner) => translate(parkCenter, rotateClockwise(corner, angleDeg)));
}

function createSuburb(
  district: District,
  names: NameGenerators,
  random: SeededRandom,
): Partial<MapFeatures> {
  const middle = interpolate(district.southWest, district.northEast, 0.5);
  const distanceM = getDistance(middle, URBAN_CENTER);
  if (distanceM > URBAN_RADIUS_M * random.getNumber(0.9, 1.15)) return {};

  const isWinding = random.getBoolean(distanceM < INNER_RADIUS_M ? 0.35 : 0.7);
  const angleDeg =
    random.getItem([0, 90, 180, 270]) +
    (isWinding ? random.getNumber(-25, 25) : 0);
  const center = translate(middle, [
    random.getNumber(-200, 200),
    random.getNumber(-200, 200),
  ]);
  const obstacles = listObstacles(district);
  const isVacant = (point: Point): boolean =>
    !obstacles.some((ring) => isInsideRing(ring, point));
  const name = names.createDistrictName();
  const parkRing = createParkRing(center, angleDeg, random);
  const areas: Area[] = parkRing.every(isVacant)
    ? [{ kind: 'park', name: `${name} Park`, ring: parkRing }]
    : [];

  const roads = createStreets(
    {
      center,
      radiusM: getDistance(middle, district.northEast) * 1.3,
      angleDeg,
      blockSizeM: [random.getNumber(190, 280), random.getNumber(95, 125)],
      bendAmplitudeM: isWinding ? random.getNumber(40, 95) : 0,
      gapProbability: isWinding ? 0.16 : 0.07,
      isBuildable: (point) =>
        isInsideDistrict(district, point) &&
        isVacant(point) &&
        !areas.some(({ ring }) => isInsideRing(ring, point)),
      createName: names.createStreetName,
    },
    random,
  );
  const labelPoint = translate(center, rotateClockwise([-250, -250], angleDeg));
  const landmarks = isVacant(labelPoint)
    ? [{ point: labelPoint, tags: { place: 'neighbourhood', name } }]
    : [];
  return { roads, areas, landmarks };
}

export function createSuburbs(
  createStreetName: () => string,
  random: SeededRandom,
): Partial<MapFeatures>[] {
  const names = {
    createStreetName,
    createDistrictName: createNameGenerator(
      [NAME_PREFIXES, NAME_SUFFIXES],
      random,
    ),
  };
  return NORTH_SOUTH_ARTERIALS.slice(1).flatMap(([east], column) =>
    EAST_WEST_ARTERIALS.slice(1).map(([north], row) => {
      const southWest: Point = [
        NORTH_SOUTH_ARTERIALS[column][0],
        EAST_WEST_ARTERIALS[row][0],
      ];
      return createSuburb(
        { southWest, northEast: [east, north] },
        names,
        random,
      );
    }),
  );
}
