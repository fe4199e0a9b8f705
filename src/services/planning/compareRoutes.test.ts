import { createRouteOption } from '@dev/fakeRouting';
import { scorePlannedRoute } from '@scoring';
import {
  createHotspotNearRoute,
  createRegion,
  createStraightRoute,
} from '@scoring/testing/builders';

import { compareRoutes, rankRoutes } from './compareRoutes';

const POINTS = createStraightRoute({ lengthM: 10_000 });

/** One route for each crash count, fastest first; null is a route outside coverage. */
function rankByCrashCounts(crashCounts) {
  const routes = crashCounts.map((_, index) =>
    createRouteOption(POINTS, { durationS: 600 + index * 60 }),
  );
  const scores = crashCounts.map((slight) =>
    scorePlannedRoute(
      POINTS,
      slight === null
        ? []
        : [
            createRegion({
              hotspots: [createHotspotNearRoute(POINTS, { slight })],
            }),
          ],
    ),
  );
  return rankRoutes(routes, scores);
}

describe('rankRoutes', () => {
  it('orders the routes by score, with the unscored one last', () => {
    const ranking = rankByCrashCounts([null, 30, 10]);

    expect(ranking.map(({ route }) => route.durationS)).toEqual([
      720, 660, 600,
    ]);
  });

  it('tags only the lowest score as the safer choice', () => {
    const ranking = rankByCrashCounts([30, 10, 20]);

    expect(ranking.map(({ isSaferChoice }) => isSaferChoice)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('tags no route while the hotspots are missing', () => {
    const [option] = rankRoutes([createRouteOption(POINTS)], null);

    expect(option.isSaferChoice).toBe(false);
  });
});

describe('compareRoutes', () => {
  it('gives the share of the fastest route’s crash weight that the safer one avoids', () => {
    expect(compareRoutes(rankByCrashCounts([40, 10]))).toEqual({
      kind: 'avoidsExposure',
      avoidedPercent: 75,
    });
  });

  it.each([
    ['hardlyDiffer', 'the safer route avoids under 10%', [40, 38]],
    ['hardlyDiffer', 'the fastest route is barely the safer', [38, 40]],
    ['fastestIsSafer', 'the fastest route is clearly the safer', [10, 40]],
    ['fastestUnscored', 'the fastest route has no score', [null, 10]],
    ['onlyRoute', 'there is one route', [10]],
    ['outsideCoverage', 'no route is covered', [null, null]],
  ])('is %s when %s', (expectedKind, _condition, crashCounts) => {
    expect(compareRoutes(rankByCrashCounts(crashCounts))).toEqual({
      kind: expectedKind,
    });
  });
});
