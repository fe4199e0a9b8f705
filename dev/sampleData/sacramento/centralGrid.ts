import { type Point, toPoint } from '../localFrame';
import { clipLine, isInsideRing, listIntegers } from '../planeGeometry';
import type { Landmark, Road, RoadClass } from '../sampleMap';
import { SAMPLE_PLACES } from '../samplePlaces';
import { getGridPoint as grid, getRow, SACRAMENTO_ORIGIN } from './gridFrame';
import { AREA_RINGS, FREEWAY_RINGS } from './landscape';

/** The grid is L-shaped: rows up to `NOTCH.row` extend east to `LAST_COLUMN`. */
const FIRST_ROW = getRow('B');
const LAST_ROW = 31;
const LAST_COLUMN = 58;
const NOTCH = { column: 38, row: getRow('R') };
const BROADWAY_ROW = 25;
/**
 * `OVERSHOOT_BLOCKS` extends a street past its last cross street, so that the two streets intersect
 * despite rounding errors.
 */
const OVERSHOOT_BLOCKS = 0.05;

/**
 * A `direction` of 1 denotes a one-way street to the east or south, and -1 a one-way street to the
 * west or north.
 */
type MainStreets = Record<
  string,
  [roadClass: RoadClass, direction?: 1 | -1] | undefined
>;

// prettier-ignore
const MAIN_STREETS: MainStreets = {
  'B Street': ['tertiary'], 'E Street': ['secondary'], 'H Street': ['secondary'],
  'I Street': ['secondary', -1], 'J Street': ['primary', 1], 'L Street': ['secondary', -1],
  'Capitol Avenue': ['secondary'], 'N Street': ['tertiary', 1], 'P Street': ['secondary', -1],
  'Q Street': ['secondary', 1], 'R Street': ['tertiary'], 'T Street': ['tertiary'],
  'W Street': ['tertiary', -1], 'X Street': ['tertiary', 1], Broadway: ['primary'],
  '3rd Avenue': ['tertiary'], '6th Avenue': ['tertiary'],
  '3rd Street': ['tertiary'], '5th Street': ['secondary'], '9th Street': ['secondary', 1],
  '10th Street': ['secondary', -1], '12th Street': ['secondary'], '15th Street': ['primary', 1],
  '16th Street': ['primary', -1], '19th Street': ['secondary', 1], '21st Street': ['secondary', -1],
  '24th Street': ['tertiary'], '29th Street': ['tertiary', 1], '30th Street': ['tertiary', -1],
  'Alhambra Boulevard': ['primary'], '34th Street': ['tertiary'], '38th Street': ['tertiary'],
  '45th Street': ['tertiary'], '52nd Street': ['tertiary'], '58th Street': ['tertiary'],
};

// prettier-ignore
const NEIGHBORHOODS: [name: string, column: number, row: number][] = [
  ['Downtown', 7.5, 11.5], ['Midtown', 22.5, 13.5], ['Alkali Flat', 9, 4.5], ['Boulevard Park', 22.5, 5.5],
  ['Southside', 9.5, 19.5], ['Poverty Ridge', 22.5, 20.5], ['Land Park', 9, 30], ['Curtis Park', 24, 29],
  ['Oak Park', 35, 26.5], ['East Sacramento', 43, 8.5], ['Fab Forties', 45, 14.5],
];

// prettier-ignore
const BUSINESS_TAGS = {
  office: { office: 'company' }, market: { shop: 'supermarket' },
  gym: { leisure: 'fitness_centre' }, college: { amenity: 'college' },
};

/**
 * `GRID_RING` is inset by `OVERSHOOT_BLOCKS`, so that suburban streets intersect the outermost grid
 * streets.
 */
// prettier-ignore
export const GRID_RING: Point[] = [
  [-1, FIRST_ROW + OVERSHOOT_BLOCKS], [LAST_COLUMN - OVERSHOOT_BLOCKS, FIRST_ROW + OVERSHOOT_BLOCKS],
  [LAST_COLUMN - OVERSHOOT_BLOCKS, NOTCH.row - OVERSHOOT_BLOCKS], [NOTCH.column - OVERSHOOT_BLOCKS, NOTCH.row - OVERSHOOT_BLOCKS],
  [NOTCH.column - OVERSHOOT_BLOCKS, LAST_ROW - OVERSHOOT_BLOCKS], [-1, LAST_ROW - OVERSHOOT_BLOCKS],
].map(([column, row]) => grid(column, row));

function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) === 1;
  return `${value}${(!isTeen && ['th', 'st', 'nd', 'rd'][value % 10]) || 'th'}`;
}

function getRowName(row: number): string {
  if (row > BROADWAY_ROW) return `${formatOrdinal(row - BROADWAY_ROW)} Avenue`;
  if (row === BROADWAY_ROW) return 'Broadway';
  if (row === getRow('M')) return 'Capitol Avenue';
  return `${String.fromCharCode('A'.charCodeAt(0) + row - 1)} Street`;
}

function getColumnName(column: number): string {
  if (column === 1) return 'Front Street';
  if (column === 31) return 'Alhambra Boulevard';
  return `${formatOrdinal(column)} Street`;
}

function getLastColumn(row: number): number {
  return row <= NOTCH.row ? LAST_COLUMN : NOTCH.column;
}

function createStreet(name: string, line: Point[]): Road[] {
  const [roadClass, direction] = MAIN_STREETS[name] ?? ['residential'];
  const obstacles =
    roadClass === 'residential'
      ? [...AREA_RINGS, ...FREEWAY_RINGS]
      : AREA_RINGS;
  const directedLine = direction === -1 ? [...line].reverse() : line;
  return clipLine(
    directedLine,
    (point) => !obstacles.some((ring) => isInsideRing(ring, point)),
  ).map((points) => ({
    roadClass,
    name,
    points,
    isOneWay: direction !== undefined,
  }));
}

export function createGridStreets(): Road[] {
  const letteredStreets = listIntegers(FIRST_ROW, LAST_ROW).flatMap((row) =>
    createStreet(getRowName(row), [
      grid(1 - OVERSHOOT_BLOCKS, row),
      grid(getLastColumn(row) + OVERSHOOT_BLOCKS, row),
    ]),
  );
  // `numberedStreets` omits column 2, which is the column of Interstate 5.
  const numberedStreets = [1, ...listIntegers(3, LAST_COLUMN)].flatMap(
    (column) => {
      const lastRow = column <= NOTCH.column ? LAST_ROW : NOTCH.row;
      return createStreet(getColumnName(column), [
        grid(column, FIRST_ROW - OVERSHOOT_BLOCKS),
        grid(column, lastRow + OVERSHOOT_BLOCKS),
      ]);
    },
  );
  return [...letteredStreets, ...numberedStreets];
}

function getPostcode(column: number, row: number): string {
  if (row >= BROADWAY_ROW) return '95818';
  if (column > NOTCH.column) return '95819';
  return column < 21 ? '95814' : '95816';
}

function createAddresses(): Landmark[] {
  return listIntegers(FIRST_ROW, LAST_ROW).flatMap((row) =>
    listIntegers(3, getLastColumn(row) - 1).map((column) => ({
      point: grid(column + 0.4, row + 0.12),
      tags: {
        'addr:housenumber': `${column}20`,
        'addr:street': getRowName(row),
        'addr:city': 'Sacramento',
        'addr:postcode': getPostcode(column, row),
      },
    })),
  );
}

export function createGridLandmarks(): Landmark[] {
  const businesses = Object.entries(BUSINESS_TAGS).map(([key, tags]) => {
    const place = SAMPLE_PLACES[key as keyof typeof BUSINESS_TAGS];
    return {
      point: toPoint(SACRAMENTO_ORIGIN, place),
      tags: { ...tags, name: place.name },
    };
  });
  return [
    { point: grid(12.5, 13), tags: { place: 'city', name: 'Sacramento' } },
    ...NEIGHBORHOODS.map(([name, column, row]) => ({
      point: grid(column, row),
      tags: { place: 'suburb', name },
    })),
    ...businesses,
    ...createAddresses(),
  ];
}
