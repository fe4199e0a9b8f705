import { getDistanceM } from '@scoring';
import { createStraightRoute } from '@scoring/testing/builders';

import { findCalloutPositions } from './findCalloutPositions';

it('keeps the callouts of two overlapping routes apart', () => {
  const route = createStraightRoute({ lengthM: 4000 });

  const [first, second] = findCalloutPositions([route, [...route]]);

  expect(getDistanceM(first, second)).toBeGreaterThan(800);
});
