import { createRouteOption } from '@dev/fakeRouting';
import { RISKY_ROUTE } from '@dev/testing/tripBuilders';
import { scorePlannedRoute } from '@scoring';

import { rankRoutes } from './rankRoutes';
import { rankByCrashes } from './testing/rankByCrashes';

function listDurations(ranking) {
  return ranking.map(({ route }) => route.durationS);
}

it('orders the routes by score, with an unscored alternative last', () => {
  const ranking = rankByCrashes([{ slight: 30 }, null, { slight: 10 }]);

  expect(listDurations(ranking)).toEqual([720, 600, 660]);
});

it('ranks an unscored fastest route first', () => {
  const ranking = rankByCrashes([null, { slight: 30 }, { slight: 10 }]);

  expect(listDurations(ranking)).toEqual([600, 720, 660]);
});

it('sets isSaferChoice on the lowest score only', () => {
  const ranking = rankByCrashes([null, { slight: 30 }, { slight: 10 }]);

  expect(ranking.map(({ isSaferChoice }) => isSaferChoice)).toEqual([
    false,
    true,
    false,
  ]);
});

it('sets isSaferChoice on no route when scores is null', () => {
  const [option] = rankRoutes([createRouteOption(RISKY_ROUTE)], null);

  expect(option.isSaferChoice).toBe(false);
});

it('takes distanceM from the score when the route has a different value', () => {
  const route = createRouteOption(RISKY_ROUTE, { distanceM: 4040 });
  const score = scorePlannedRoute(RISKY_ROUTE, []);

  expect(rankRoutes([route], [score])[0].distanceM).toBe(score.distanceM);
});

it.each([
  [6, true],
  [9.6, true],
  [9.8, false],
  [undefined, false],
])(
  'sets hasLowerRiskPerVehicle of a higher-scoring alternative with risk %s against 10 to %s',
  (weightPerMillionVehicles, expectedValue) => {
    const [, alternative] = rankByCrashes([
      { slight: 10, weightPerMillionVehicles: 10 },
      { slight: 30, weightPerMillionVehicles },
    ]);

    expect(alternative.hasLowerRiskPerVehicle).toBe(expectedValue);
  },
);
