import { createRouteOption } from '@dev/fakeRouting';
import { createStraightRoute } from '@scoring/testing/builders';

import { comparePerVehicle, getFlowBasis } from './comparePerVehicle';

function createRoutes(weights: (number | null)[], countedShare = 0) {
  return weights.map((weightPerMillionVehicles, index) =>
    createRouteOption(createStraightRoute({ bearingDeg: 10 * index }), {
      risk:
        weightPerMillionVehicles === null
          ? null
          : { weightPerMillionVehicles, countedShare },
    }),
  );
}

it('compares an alternative with the fastest route', () => {
  const routes = createRoutes([10, 5, 8]);

  expect(comparePerVehicle(routes[2], routes)).toMatchObject({
    baseline: routes[0],
    isBaselineFastest: true,
    ratio: 0.8,
  });
});

it('compares the fastest route with the alternative of least risk', () => {
  const routes = createRoutes([10, 9, 8]);

  expect(comparePerVehicle(routes[0], routes)).toMatchObject({
    baseline: routes[2],
    isBaselineFastest: false,
    ratio: 1.25,
  });
});

it.each([
  [96, 'lower'],
  [98, 'similar'],
  [102, 'similar'],
  [104, 'higher'],
  [200, 'multiple'],
])('classifies a risk of %d against 100 as %s', (weight, expectedResult) => {
  const routes = createRoutes([100, weight]);

  expect(comparePerVehicle(routes[1], routes)?.result).toBe(expectedResult);
});

it.each([
  [0, 'defaults'],
  [0.4, 'mixed'],
  [1, 'counts'],
])('classifies a countedShare of %d as %s', (countedShare, expectedBasis) => {
  const routes = createRoutes([2, 1], countedShare);

  expect(getFlowBasis(routes).kind).toBe(expectedBasis);
});

it.each([[[5]], [[null, null]], [[5, 0]]])(
  'returns null for the risks %j',
  (weights) => {
    const routes = createRoutes(weights);

    expect(comparePerVehicle(routes[0], routes)).toBeNull();
  },
);
