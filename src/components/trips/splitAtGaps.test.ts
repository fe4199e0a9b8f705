import { buildTrackPath } from '@scoring';
import { createStraightRoute, createTrack } from '@scoring/testing/builders';

import { splitAtGaps } from './splitAtGaps';

it('returns a gap section between two recorded sections', () => {
  const points = createTrack(createStraightRoute({ lengthM: 2000 }));
  const path = buildTrackPath([...points.slice(0, 5), ...points.slice(-3)]);

  expect(splitAtGaps(path)).toMatchObject([
    { isGap: false, points: { length: 5 } },
    { isGap: true, points: { length: 2 } },
    { isGap: false, points: { length: 3 } },
  ]);
});
