import type { Point } from '../localFrame';
import { clipLine, isInsideRing, roundCorners } from '../planeGeometry';
import type { Road } from '../sampleMap';
import { GRID_RING } from './centralGrid';
import { getGridPoint as grid, getRow } from './gridFrame';
import { AREA_RINGS } from './landscape';

const CORNER_RADIUS_M = 350;

/**
 * `Arterial` is an axis-aligned arterial; `firstName` applies south or west of the origin, and
 * `secondName` north or east.
 */
type Arterial = [offsetM: number, firstName: string, secondName: string];

// prettier-ignore
export const NORTH_SOUTH_ARTERIALS: Arterial[] = [
  [-9200, 'Levee Road', 'Bypass Road'], [-7500, 'Enterprise Boulevard', 'Garden Highway'],
  [-6000, 'Southport Parkway', 'El Centro Road'], [-4500, 'Harbor Boulevard', 'Orchard Lane'],
  [-3100, 'Jefferson Boulevard', 'Duckhorn Drive'], [-1750, 'Greenhaven Drive', 'Gateway Oaks Drive'],
  [-100, 'Freeport Boulevard', 'Truxel Road'], [1200, '24th Street Parkway', 'Northgate Boulevard'],
  [2700, 'Franklin Boulevard', 'Norwood Avenue'], [4100, 'Fruitvale Road', 'Rio Linda Boulevard'],
  [5500, '65th Street', 'Marysville Boulevard'], [6900, 'Power Inn Road', 'Howe Avenue'],
  [8300, 'Florin Perkins Road', 'Fulton Avenue'], [9800, 'South Watt Avenue', 'Watt Avenue'],
  [11300, 'Hedge Avenue', 'Eastern Avenue'], [12900, 'Bradshaw Road', 'Walnut Avenue'],
];

// prettier-ignore
export const EAST_WEST_ARTERIALS: Arterial[] = [
  [-12200, 'Willow Point Road', 'Mack Road'], [-10700, 'Pocket Road', 'Meadowview Road'],
  [-9200, 'Burrows Avenue', 'Florin Road'], [-7700, 'Bevan Road', '47th Avenue'],
  [-6100, 'Davis Road', 'Fruitridge Road'], [-4500, 'Linden Road', 'Sutterville Road'],
  [-3100, 'Lake Washington Boulevard', '14th Avenue'], [-1500, 'Industrial Boulevard', 'American River Drive'],
  [150, 'West Capitol Avenue', 'Hurley Way'], [1650, 'Reed Avenue', 'Arden Way'],
  [3300, 'West El Camino Avenue', 'El Camino Avenue'], [4800, 'San Juan Road', 'Marconi Avenue'],
  [6100, 'Arena Boulevard', 'Edison Avenue'], [7700, 'Del Paso Road', 'Main Avenue'],
  [9300, 'Elkhorn Boulevard', 'Ascot Avenue'],
];

/** `RADIAL_ROADS` maps the name of each diagonal road and river bridge to its waypoints. */
// prettier-ignore
const RADIAL_ROADS: Record<string, Point[]> = {
  'Capitol Mall': [grid(1.1, getRow('M') + 0.001), grid(-4, getRow('M') - 0.1), [-2300, 300], [-3150, 60]],
  'North 16th Street': [grid(16.001, 2.1), grid(16, -4), [1500, 2500], [2750, 3350], [4150, 4850]],
  'Richards Boulevard': [[-1150, 1750], [0, 1500], [1350, 1250]],
  'Fair Oaks Boulevard': [grid(57.9, getRow('H') + 0.001), [6500, -1350], [8000, -500], [10000, -100], [11400, 1750]],
  'Folsom Boulevard': [grid(57.9, getRow('P') + 0.001), [5700, -2900], [7200, -3750], [10000, -3500], [13000, -2600]],
  'Stockton Boulevard': [grid(33.9, getRow('R') - 0.1), [3300, -3200], [4000, -4700], [4900, -8000], [6600, -12300]],
  'Riverside Boulevard': [grid(12.001, 30.9), [-1150, -3400], [-1200, -4700], [-1700, -6200], [-3200, -7750]],
  'Land Park Drive': [grid(16.001, 30.9), [-450, -3300], [-50, -3800]],
  'Howe Avenue Bridge': [[6860, -1450], [6950, -2300], [6860, -3150]],
  'Watt Avenue Bridge': [[9760, -600], [9850, -1500], [9760, -2300]],
  'Northgate Bridge': [[1250, 2700], [900, 2000], [500, 1300]],
};

function createArterial(
  [, firstName, secondName]: Arterial,
  line: Point[],
  axis: number,
): Road[] {
  const obstacles = [GRID_RING, ...AREA_RINGS];
  return clipLine(
    line,
    (point) => !obstacles.some((ring) => isInsideRing(ring, point)),
  ).map((points) => ({
    roadClass: 'secondary',
    name:
      points[0][axis] + points[points.length - 1][axis] < 0
        ? firstName
        : secondName,
    points,
  }));
}

function getExtent(arterials: Arterial[]): number[] {
  const overshootM = 5;
  return [
    arterials[0][0] - overshootM,
    arterials[arterials.length - 1][0] + overshootM,
  ];
}

export function createArterials(): Road[] {
  return [
    ...NORTH_SOUTH_ARTERIALS.flatMap((arterial) =>
      createArterial(
        arterial,
        getExtent(EAST_WEST_ARTERIALS).map((y) => [arterial[0], y]),
        1,
      ),
    ),
    ...EAST_WEST_ARTERIALS.flatMap((arterial) =>
      createArterial(
        arterial,
        getExtent(NORTH_SOUTH_ARTERIALS).map((x) => [x, arterial[0]]),
        0,
      ),
    ),
    ...Object.entries(RADIAL_ROADS).map(([name, waypoints]): Road => ({
      roadClass: 'primary',
      name,
      points: roundCorners(waypoints, CORNER_RADIUS_M),
    })),
  ];
}
