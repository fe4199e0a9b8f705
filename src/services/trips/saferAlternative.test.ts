import { createRouteOption } from '@dev/fakeRouting';
import type { LatLon, RouteScore } from '@scoring';

import { chooseSaferAlternative, type ScoredOption } from './saferAlternative';
import {
  CLEAR_ROUTE,
  DETOUR_ROUTE,
  RISKY_ROUTE,
} from '@dev/testing/tripBuilders';

const TRIP = { points: RISKY_ROUTE, score: 50 };

function createOption(
  points: LatLon[],
  score: number | null,
  durationS: number,
): ScoredOption {
  const status = score === null ? 'unscored' : 'scored';
  return {
    points,
    route: createRouteOption(points, { durationS }),
    score: { status, score } as RouteScore,
  };
}

it.each([
  { score: 40, durationS: 1150, isExpected: true },
  { score: 41, durationS: 1150, isExpected: false },
  { score: 40, durationS: 1151, isExpected: false },
  { score: null, durationS: 1000, isExpected: false },
])(
  'returns an alternative with score $score and duration $durationS s against 50 and 1000 s: $isExpected',
  ({ score, durationS, isExpected }) => {
    const options = [
      createOption(RISKY_ROUTE, 50, 1000),
      createOption(DETOUR_ROUTE, score, durationS),
    ];

    expect(chooseSaferAlternative(TRIP, options) !== null).toBe(isExpected);
  },
);

it('computes extraS from the option that matches the trip', () => {
  const options = [
    createOption(DETOUR_ROUTE, 20, 900),
    createOption(RISKY_ROUTE, 50, 1000),
  ];

  expect(chooseSaferAlternative(TRIP, options)?.extraS).toBe(-100);
});

it('computes extraS from the fastest option when none matches the trip', () => {
  const options = [
    createOption(CLEAR_ROUTE, 60, 900),
    createOption(DETOUR_ROUTE, 20, 1000),
  ];

  expect(chooseSaferAlternative(TRIP, options)?.extraS).toBe(100);
});

it('excludes the option that matches the trip', () => {
  expect(
    chooseSaferAlternative(TRIP, [createOption(RISKY_ROUTE, 30, 1000)]),
  ).toBeNull();
});

it('returns the alternative with the lowest score', () => {
  const options = [
    createOption(CLEAR_ROUTE, 30, 1000),
    createOption(DETOUR_ROUTE, 20, 1100),
  ];

  expect(chooseSaferAlternative(TRIP, options)?.score).toBe(20);
});
