import { expect, it } from 'vitest';
import { REGION_CODES, type RegionCode } from '@rules/regions';
import { interpolatePoint, isPointCovered, type LatLon } from '@scoring';
import { getRegionBoundary } from './region-boundary';

const POINT_COUNT = 100;

function listRegionsAt(point: LatLon): RegionCode[] {
  return REGION_CODES.filter((regionCode) =>
    isPointCovered(point, getRegionBoundary(regionCode)),
  );
}

function listPointsBetween([
  fromLat,
  fromLon,
  toLat,
  toLon,
]: readonly number[]): LatLon[] {
  return Array.from({ length: POINT_COUNT }, (_, step) =>
    interpolatePoint(
      { lat: fromLat, lon: fromLon },
      { lat: toLat, lon: toLon },
      step / (POINT_COUNT - 1),
    ),
  );
}

it.each([
  ['the Golden Gate Bridge', 'US-CA', [37.807, -122.475, 37.833, -122.481]],
  ['the Bay Bridge', 'US-CA', [37.786, -122.391, 37.825, -122.31]],
  ['Seven Mile Bridge', 'US-FL', [24.707, -81.124, 24.682, -81.23]],
  [
    'the Chesapeake Bay Bridge-Tunnel',
    'US-VA',
    [36.918, -76.13, 37.12, -75.969],
  ],
  ['the Mackinac Bridge', 'US-MI', [45.786, -84.732, 45.85, -84.722]],
  ['the Prince of Wales Bridge', 'GB', [51.565, -2.66, 51.585, -2.745]],
] as const)('assigns every point of %s to %s only', (_, regionCode, ends) => {
  expect(listPointsBetween(ends).map(listRegionsAt)).toEqual(
    Array(POINT_COUNT).fill([regionCode]),
  );
});

it.each([
  ['the George Washington Bridge', [40.853, -73.964, 40.849, -73.94]],
  ['the Potomac crossing of US 301', [38.358, -77.02, 38.365, -76.975]],
])('covers every point of %s', (_, ends) => {
  expect(
    listPointsBetween(ends).filter(
      (point) => listRegionsAt(point).length === 0,
    ),
  ).toEqual([]);
});

it.each([
  ['Key West', 24.555, -81.78, 'US-FL'],
  ['Hoboken', 40.744, -74.032, 'US-NJ'],
  ['Lower Manhattan', 40.703, -74.016, 'US-NY'],
  ['Arlington', 38.88, -77.1, 'US-VA'],
  ['Detroit', 42.331, -83.046, 'US-MI'],
  ['El Paso', 31.76, -106.487, 'US-TX'],
  ['San Ysidro', 32.55, -117.04, 'US-CA'],
  ['Lerwick', 60.155, -1.145, 'GB'],
  ['the Isles of Scilly', 49.914, -6.31, 'GB'],
])('assigns %s to one region', (_, lat, lon, expectedRegionCode) => {
  expect(listRegionsAt({ lat, lon })).toEqual([expectedRegionCode]);
});

it.each([
  ['Washington DC', 38.8977, -77.0365],
  ['Wilmington, Delaware', 39.74, -75.55],
  ['East St Louis', 38.625, -90.15],
  ['Tijuana', 32.525, -117.03],
  ['Ciudad Juárez', 31.74, -106.485],
  ['Windsor, Ontario', 42.31, -83.03],
  ['the Pacific 20 km from San Francisco', 37.7, -122.75],
  ['Belfast', 54.6, -5.93],
  ['the Isle of Man', 54.15, -4.48],
  ['Jersey', 49.19, -2.1],
])('assigns %s to no region', (_, lat, lon) => {
  expect(listRegionsAt({ lat, lon })).toEqual([]);
});

it('outlines each of the 30 regions with under 1,000 vertices', () => {
  const vertexCounts = REGION_CODES.map(
    (regionCode) => getRegionBoundary(regionCode).coordinates.flat(2).length,
  );

  expect(
    vertexCounts.filter((count) => count > 3 && count < 1_000),
  ).toHaveLength(30);
});
