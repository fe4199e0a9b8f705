import { expect, it } from 'vitest';
import type { Hotspot, LatLon } from '@scoring';
import {
  createBoxPolygon,
  createHotspot,
  createStraightRoute,
} from '@scoring/testing/builders';
import { calibrateERef } from './calibrate-e-ref';
import { createGridPoints, getOffsetPoint } from './testing/crash-builders';

/** `ROUTE` has 100 windows. A hotspot at offset `k * 100 + 50` m is inside `k + 1` of them, for `k` below 10. */
const ROUTE = createStraightRoute({ lengthM: 10_950 });
const DISTANT_HOTSPOTS = [5_000, 8_000].map((eastM) =>
  createHotspot(getOffsetPoint(eastM, 0)),
);

function createHotspotOnRoute(northM: number, weight: number): Hotspot {
  return createHotspot({ ...getOffsetPoint(0, northM), weight });
}

function calibrateOnRoute(
  route: LatLon[] | null,
  hotspots: Hotspot[],
): Promise<number> {
  return calibrateERef([...DISTANT_HOTSPOTS, ...hotspots], {
    coveragePolygon: createBoxPolygon(),
    findRoute: () => Promise.resolve(route),
  });
}

it('ignores an exposure that only 5% of the windows reach', async () => {
  expect(
    await calibrateOnRoute(ROUTE, [
      createHotspotOnRoute(450, 50),
      createHotspotOnRoute(5_050, 3),
    ]),
  ).toBe(3);
});

it('returns an exposure that 6% of the windows reach', async () => {
  expect(
    await calibrateOnRoute(ROUTE, [
      createHotspotOnRoute(550, 50),
      createHotspotOnRoute(5_050, 3),
    ]),
  ).toBe(50);
});

it('returns the same value for any order of the hotspots', async () => {
  const hotspots = createGridPoints(4_000, 400).map((point, index) =>
    createHotspot({ ...point, weight: Math.sqrt(index) }),
  );
  const options = {
    coveragePolygon: createBoxPolygon(),
    findRoute: (...ends: LatLon[]) => Promise.resolve(ends),
  };

  expect(await calibrateERef(hotspots.toReversed(), options)).toBe(
    await calibrateERef(hotspots, options),
  );
});

it.each([
  ['no route exists', null],
  ['the routes are under 2 km', createStraightRoute({ lengthM: 1_900 })],
  ['the routes are over 15 km', createStraightRoute({ lengthM: 15_100 })],
  [
    'the routes are outside the coverage',
    createStraightRoute({ lengthM: 2_100, origin: { lat: 34, lon: -118 } }),
  ],
])('throws an error that names --e-ref when %s', async (_, route) => {
  await expect(calibrateOnRoute(route, [])).rejects.toThrow(
    /produced 0 of 500 covered routes.*--e-ref/,
  );
});

it('throws when the calibrated eRef is 0', async () => {
  await expect(calibrateOnRoute(ROUTE, [])).rejects.toThrow(
    'under 5% of the sampled windows pass a hotspot',
  );
});
