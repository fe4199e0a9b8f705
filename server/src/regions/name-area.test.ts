import { expect, it } from 'vitest';
import type { CoveragePolygon } from '@scoring';
import { createBoxRing } from '@scoring/testing/builders';
import { getAreaNames } from './name-area';

const OUTLINE: CoveragePolygon = {
  type: 'MultiPolygon',
  coordinates: [
    [createBoxRing({ south: 0, north: 1, west: 0, east: 1 })],
    [createBoxRing({ south: 4, north: 8, west: 4, east: 8 })],
  ],
};
const CITIES = [
  { name: 'Edge City', importance: 1, lat: 4.1, lon: 4.1 },
  { name: 'Central City', importance: 1, lat: 6.5, lon: 6.5 },
  { name: 'Outside City', importance: 1, lat: 2, lon: 2 },
  { name: 'Central Town', importance: 0.8, lat: 6, lon: 6 },
  { name: 'Island Town', importance: 0.8, lat: 0.5, lon: 0.5 },
];

it('returns the city with the highest importance in each part, by descending part size', () => {
  expect(getAreaNames(OUTLINE, CITIES).areaNames).toEqual([
    'Central City',
    'Island Town',
  ]);
});

it('lists only the cities inside the outline', () => {
  expect(getAreaNames(OUTLINE, CITIES).cityNames).toEqual([
    'Edge City',
    'Central City',
    'Central Town',
    'Island Town',
  ]);
});
