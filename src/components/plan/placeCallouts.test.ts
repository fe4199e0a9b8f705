import { getDistanceM, type LatLon } from '@scoring';
import { createStraightRoute } from '@scoring/testing/builders';

import { placeCallouts } from './placeCallouts';

function createNorthboundRoute(lon: number): LatLon[] {
  return Array.from({ length: 50 }, (_, index) => ({
    lat: 51 + index / 1000,
    lon,
  }));
}

it('keeps the callouts of two overlapping routes apart', () => {
  const route = createStraightRoute({ lengthM: 4000 });

  const [first, second] = placeCallouts([route, [...route]]);

  expect(getDistanceM(first.position, second.position)).toBeGreaterThan(800);
});

it('turns the callouts of parallel northbound routes outward', () => {
  const routes = [-2.61, -2.6, -2.59].map(createNorthboundRoute);

  expect(placeCallouts(routes).map(({ anchor }) => anchor?.x)).toEqual([
    1, 0.5, 0,
  ]);
});

it('centres the callouts of routes that fill the width of the map', () => {
  const routes = [-2.7, -2.5].map(createNorthboundRoute);

  expect(placeCallouts(routes).map(({ anchor }) => anchor)).toEqual([
    undefined,
    undefined,
  ]);
});
