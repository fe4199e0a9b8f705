import { createBusinesses } from '../businesses';
import { connectRoads } from '../connectRoads';
import { createFreewayRoads } from '../freeways';
import {
  createNameGenerator,
  NAME_PREFIXES,
  NAME_SUFFIXES,
} from '../inventedNames';
import { mergeFeatures, type Road, type SampleMap } from '../sampleMap';
import type { SeededRandom } from '../SeededRandom';
import { createArterials } from './arterials';
import { createGridLandmarks, createGridStreets } from './centralGrid';
import { createCountryside } from './countryside';
import { SACRAMENTO_ORIGIN } from './gridFrame';
import { createInterstateTowns } from './interstate';
import { AREAS, FREEWAYS } from './landscape';
import { createSuburbs } from './suburbs';

const STREET_TYPES = [' Way', ' Drive', ' Avenue', ' Street', ' Lane', ' Road'];
const GRID_EXIT_NAMES = [
  'E Street',
  'J Street',
  'Q Street',
  '9th Street',
  '16th Street',
  '6th Avenue',
];
const GRID_BUSINESS_COUNT = 70;
const SUBURBAN_BUSINESS_COUNT = 30;

/** Creates a `SampleMap` with the city, its suburbs, and Interstate 80 up to Wyoming. */
export function createSacramento(random: SeededRandom): SampleMap {
  const createStreetName = createNameGenerator(
    [NAME_PREFIXES, NAME_SUFFIXES, STREET_TYPES],
    random,
  );
  const gridStreets = createGridStreets();
  const arterials = createArterials();
  const towns = mergeFeatures(createInterstateTowns(createStreetName, random));
  const exitStreets: Road[] = [
    ...gridStreets.filter(({ name = '' }) => GRID_EXIT_NAMES.includes(name)),
    ...arterials.filter(({ roadClass }) => roadClass === 'secondary'),
    ...towns.roads.filter(({ roadClass }) => roadClass === 'primary'),
  ];

  const features = mergeFeatures([
    {
      roads: [...gridStreets, ...arterials],
      areas: AREAS,
      landmarks: createGridLandmarks(),
    },
    ...createSuburbs(createStreetName, random),
    towns,
    { roads: createFreewayRoads(FREEWAYS, exitStreets) },
    { landmarks: createBusinesses(gridStreets, GRID_BUSINESS_COUNT, random) },
    { landmarks: createBusinesses(arterials, SUBURBAN_BUSINESS_COUNT, random) },
    createCountryside(random),
  ]);
  return {
    ...features,
    origin: SACRAMENTO_ORIGIN,
    roads: connectRoads(features.roads),
  };
}
