import {
  createHotspotNearRoute,
  createRegion,
  createStraightRoute,
  TEST_ORIGIN,
  TEST_START_TIME,
} from '@scoring/testing/builders';

import { createParkedFix, GpsTrace } from './GpsTrace';
import { replayTrace } from './replayTrace';

const FIXES = [
  createParkedFix(TEST_ORIGIN, TEST_START_TIME),
  ...new GpsTrace(TEST_ORIGIN, TEST_START_TIME).moveStraight(2150).fixes,
];

describe('replayTrace', () => {
  it('scores a drive whose last fix has a nonzero speed', async () => {
    const hotspot = createHotspotNearRoute(
      createStraightRoute({ lengthM: 2150 }),
      { slight: 4 },
    );

    const { trips } = await replayTrace(FIXES, {
      regions: [createRegion({ hotspots: [hotspot] })],
    });

    expect(trips).toMatchObject([{ status: 'scored', score: 40 }]);
  });

  it('leaves a trip unscored when no hotspots are given', async () => {
    expect((await replayTrace(FIXES)).trips).toMatchObject([
      { status: 'unscored', score: null },
    ]);
  });

  it('replays the whole trace when the ts of one row is 90 minutes ahead', async () => {
    const fixes = FIXES.map((fix, index) =>
      index === 100 ? { ...fix, ts: fix.ts + 90 * 60_000 } : fix,
    );

    expect((await replayTrace(fixes)).trips).toMatchObject([
      { distanceM: 2150 },
    ]);
  });
});
