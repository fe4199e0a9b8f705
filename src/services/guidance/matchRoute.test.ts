import fc from 'fast-check';

import { getDestinationPoint, measurePath, projectOntoPath } from '@scoring';
import { createRoute, TEST_ORIGIN } from '@scoring/testing/builders';

import { matchRoute } from './matchRoute';

it('returns the distance of an exhaustive search, for any route and position', () => {
  const createVectorArbitrary = (maxLengthM: number) =>
    fc.tuple(fc.nat(359), fc.integer({ min: 1, max: maxLengthM }));

  fc.assert(
    fc.property(
      fc.array(createVectorArbitrary(400), {
        minLength: 1,
        maxLength: 60,
        size: 'max',
      }),
      createVectorArbitrary(2000),
      (legs, offset) => {
        const points = createRoute(legs);
        const position = getDestinationPoint(TEST_ORIGIN, ...offset);

        const match = matchRoute(measurePath(points), {
          position,
          headingDeg: null,
          startM: 0,
          endM: Infinity,
          maxDistanceM: 5000,
        });

        expect(match.distanceM).toBeCloseTo(
          projectOntoPath(position, points).distanceM,
          1,
        );
      },
    ),
    { seed: 1 },
  );
});
