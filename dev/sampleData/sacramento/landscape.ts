import type { Freeway } from '../freeways';
import type { Point } from '../localFrame';
import { bufferLine, roundCorners } from '../planeGeometry';
import type { Area } from '../sampleMap';
import { getGridPoint as grid, getRow } from './gridFrame';
import { INTERSTATE_80_EAST_OF_CITY } from './interstate';

const FREEWAY_HALF_WIDTH_M = 42;
const FREEWAY_CORNER_RADIUS_M = 700;
const RIVER_CORNER_RADIUS_M = 900;

// prettier-ignore
const SACRAMENTO_RIVER = roundCorners([
  [-13000, 16000], [-11000, 9000], [-8300, 6600], [-7000, 3400], [-5000, 2500], [-3200, 2900], [-1500, 2100],
  grid(-0.7, 6), grid(-0.7, 22), [-2650, -1900], [-2000, -2900], [-1850, -4500], [-3100, -6000],
  [-5500, -7400], [-5300, -10400], [-2700, -12500], [-3200, -19000],
], RIVER_CORNER_RADIUS_M);

// prettier-ignore
const AMERICAN_RIVER = roundCorners([
  [-1560, 1950], [-500, 2450], [700, 2250], [1600, 1500], [2900, 1350], [4100, 900], [5300, 350],
  [6050, -900], [6350, -2150], [7300, -2450], [8600, -1600], [10400, -1500], [11800, 300], [14500, 600], [19000, 4200],
], RIVER_CORNER_RADIUS_M);

function createFreeway(name: string, waypoints: Point[]): Freeway {
  return { name, centerLine: roundCorners(waypoints, FREEWAY_CORNER_RADIUS_M) };
}

// prettier-ignore
export const FREEWAYS = [
  createFreeway('Interstate 5', [
    [-4200, 13000], [-2400, 7000], [-2100, 4200], [-750, 2100], grid(2, 5), grid(2, 27), [-1500, -3400],
    [-1350, -4900], [-2300, -6700], [-2400, -9000], [-900, -11500], [-400, -14000],
  ]),
  createFreeway('US 50', [
    [-8900, -300], [-6800, -1000], [-3800, -600], grid(-2, 23.5), grid(36, 23.5), [4400, -2950],
    [6800, -3400], [9400, -2800], [14500, -1900],
  ]),
  createFreeway('Capital City Freeway', [
    [4300, -14000], [3400, -9000], [2000, -5600], grid(29.5, 33), grid(29.5, 0), [3900, 1500],
    [4600, 3300], [7000, 5200], [8300, 8200],
  ]),
  createFreeway('Interstate 80', [
    [-24000, -5000], [-12000, -2400], [-8000, -800], [-5300, 1700], [-3700, 4600], [-900, 5700],
    [3200, 6700], [7600, 6700], [11000, 8900], [17000, 15500], ...INTERSTATE_80_EAST_OF_CITY,
  ]),
];

function createGridPark(
  name: string,
  columns: [number, number],
  rows: [number, number],
): Area {
  const curbBlocks = 0.08;
  const [west, east] = [columns[0] + curbBlocks, columns[1] - curbBlocks];
  const [north, south] = [rows[0] + curbBlocks, rows[1] - curbBlocks];
  return {
    kind: 'park',
    name,
    ring: [
      grid(west, north),
      grid(east, north),
      grid(east, south),
      grid(west, south),
    ],
  };
}

function createPond(name: string, column: number, row: number): Area {
  // prettier-ignore
  const outline: Point[] = [[0, -0.3], [0.6, -0.4], [0.7, 0.2], [0.1, 0.2], [-0.6, 0.4], [-0.6, -0.3], [0, -0.3]];
  const ring = outline.map(([east, south]) => grid(column + east, row + south));
  return { kind: 'water', name, ring: roundCorners(ring, 60).slice(1) };
}

export const AREAS: Area[] = [
  {
    kind: 'water',
    name: 'Sacramento River',
    ring: bufferLine(SACRAMENTO_RIVER, 85),
  },
  {
    kind: 'water',
    name: 'American River',
    ring: bufferLine(AMERICAN_RIVER, 55),
  },
  {
    kind: 'park',
    name: 'American River Parkway',
    ring: bufferLine(AMERICAN_RIVER, 250),
  },
  createGridPark('McKinley Park', [31, 34], [getRow('E'), getRow('H')]),
  createGridPark('Capitol Park', [10, 15], [getRow('L'), getRow('N')]),
  createGridPark('Southside Park', [6, 8], [getRow('T'), getRow('W')]),
  createGridPark("Sutter's Fort", [26, 28], [getRow('K'), getRow('L')]),
  createGridPark('Plaza Park', [9, 10], [getRow('I'), getRow('J')]),
  createGridPark('Fremont Park', [15, 16], [getRow('P'), getRow('Q')]),
  createGridPark('Roosevelt Park', [9, 10], [getRow('P'), getRow('Q')]),
  createGridPark('Winn Park', [27, 28], [getRow('P'), getRow('Q')]),
  createGridPark('Grant Park', [21, 22], [getRow('B'), getRow('C')]),
  createGridPark('Stanford Park', [27, 28], [getRow('B'), getRow('C')]),
  createGridPark('Zapata Park', [9, 10], [getRow('D'), getRow('E')]),
  createGridPark('East Portal Park', [50, 52], [getRow('K'), getRow('M')]),
  createGridPark('Old City Gardens', [7, 10], [25, 28]),
  createGridPark('Curtis Park', [25, 26], [27, 30]),
  createGridPark('McClatchy Park', [34, 37], [28, 30]),
  createPond('McKinley Pond', 32, getRow('G') + 0.3),
  createPond('Southside Lake', 7, getRow('V')),
  {
    kind: 'park',
    name: 'William Land Park',
    ring: [
      [-1150, -3950],
      [-150, -3850],
      [-150, -4450],
      [-1050, -4450],
    ],
  },
];

/** `AREA_RINGS` holds the rings against which streets are clipped. */
export const AREA_RINGS = AREAS.map(({ ring }) => ring);
export const FREEWAY_RINGS = FREEWAYS.map(({ centerLine }) =>
  bufferLine(centerLine, FREEWAY_HALF_WIDTH_M),
);
