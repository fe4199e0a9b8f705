import {
  createNameGenerator,
  NAME_PREFIXES,
  NAME_SUFFIXES,
} from './inventedNames';
import { interpolate, listSegments, translate } from './planeGeometry';
import type { Landmark, Road } from './sampleMap';
import type { SeededRandom } from './SeededRandom';

const SETBACK_M = 18;

const BUSINESS_TYPES: [label: string, tags: Record<string, string>][] = [
  ['Coffee', { amenity: 'cafe' }],
  ['Kitchen', { amenity: 'restaurant' }],
  ['Pizzeria', { amenity: 'restaurant' }],
  ['Pharmacy', { amenity: 'pharmacy' }],
  ['Medical Clinic', { amenity: 'clinic' }],
  ['Library', { amenity: 'library' }],
  ['School', { amenity: 'school' }],
  ['Cinema', { amenity: 'cinema' }],
  ['Bakery', { shop: 'bakery' }],
  ['Books', { shop: 'books' }],
  ['Grocery', { shop: 'supermarket' }],
  ['Hardware', { shop: 'hardware' }],
  ['Hotel', { tourism: 'hotel' }],
  ['Fitness', { leisure: 'fitness_centre' }],
];

/** Creates `count` landmarks with generated names along the primary and secondary `roads`. */
export function createBusinesses(
  roads: Road[],
  count: number,
  random: SeededRandom,
): Landmark[] {
  const mainRoads = roads.filter(
    ({ roadClass }) => roadClass === 'primary' || roadClass === 'secondary',
  );
  const createName = createNameGenerator(
    [NAME_PREFIXES, NAME_SUFFIXES],
    random,
  );

  return Array.from({ length: count }, (_, index) => {
    const [label, tags] = BUSINESS_TYPES[index % BUSINESS_TYPES.length];
    const road = random.getItem(mainRoads);
    const [start, end] = random.getItem(listSegments(road.points));
    return {
      point: translate(interpolate(start, end, random.getNumber()), [
        SETBACK_M,
        SETBACK_M,
      ]),
      tags: {
        ...tags,
        name: `${createName()} ${label}`,
        'addr:street': road.name ?? '',
      },
    };
  });
}
