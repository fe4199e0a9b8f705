import { createPlan } from '@dev/testing/tripBuilders';

import {
  createPlanFromResult,
  createResultFromPlan,
  getRoutePreference,
} from './Plan';
import { rankRoutes } from './rankRoutes';
import { rankByCrashes } from './testing/rankByCrashes';

it.each([
  ['fastest', 'has the higher score', [{ slight: 30 }, { slight: 10 }]],
  ['safer', 'has the lower score', [{ slight: 10 }, { slight: 30 }]],
  ['safer', 'is unscored', [null, { slight: 10 }]],
])(
  'returns the preference %s for a selected fastest route that %s',
  (expectedPreference, _condition, specs) => {
    const fastest = rankByCrashes(specs).find(({ isFastest }) => isFastest);

    expect(getRoutePreference({}, fastest)).toBe(expectedPreference);
  },
);

it('keeps the score and preference of a plan that is saved again without a cached region', () => {
  const plan = createPlan({ score: 11, preference: 'fastest' });
  const result = createResultFromPlan(plan);
  const [selected] = rankRoutes(result.routes, null);

  expect(createPlanFromResult(result, selected)).toMatchObject(plan);
});
