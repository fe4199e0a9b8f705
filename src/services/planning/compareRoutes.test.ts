import { FakeClock } from '@dev/fakes/FakeClock';

import { createFormatter } from '@/i18n/createFormatter';
import { describeComparison } from '@/i18n/describeComparison';

import { compareRoutes } from './compareRoutes';
import { rankByCrashes } from './testing/rankByCrashes';

const formatter = createFormatter('en-US', 'miles', new FakeClock(0));

function getHeadline(ranking, selected) {
  return describeComparison(
    formatter,
    selected.route,
    compareRoutes(ranking, selected),
  );
}

it.each([
  ['1 minute more, 75% fewer past crashes', { slight: 40 }, { slight: 10 }],
  [
    '1 minute more, 50% fewer past crashes',
    { fatal: 10, slight: 10 },
    { slight: 10 },
  ],
  ['1 minute more, 99% fewer past crashes', { slight: 400 }, { slight: 1 }],
  ['1 minute more, no recorded crashes', { slight: 40 }, {}],
  ['1 minute more, similar crash history', { slight: 40 }, { slight: 38 }],
  ['1 minute more, less severe past crashes', { fatal: 5 }, { slight: 5 }],
  ['1 minute more, less severe past crashes', { fatal: 5 }, { slight: 20 }],
  ['1 minute more, more severe past crashes', { slight: 20 }, { fatal: 5 }],
  ['1 minute more, 50% more past crashes', { slight: 20 }, { slight: 30 }],
  ['1 minute more, more past crashes', {}, { slight: 30 }],
  [
    '1 minute more, too little data to compare',
    { slight: 40 },
    { slight: 10, coveredShare: 0.85 },
  ],
  [
    '1 minute more, 75% fewer past crashes',
    { slight: 40, coveredShare: 0.85 },
    { slight: 10 },
  ],
  [
    '1 minute more, too little data to compare',
    { fatal: 5 },
    { slight: 20, coveredShare: 0.85 },
  ],
  ['1 minute more, on roads with crash data', null, { slight: 10 }],
  [
    '1 minute more, less risk per vehicle',
    { slight: 10, weightPerMillionVehicles: 10 },
    { slight: 30, weightPerMillionVehicles: 5 },
  ],
])(
  'returns "%s" for a fastest route with %j and a selected alternative with %j',
  (expectedHeadline, fastest, alternative) => {
    const ranking = rankByCrashes([fastest, alternative]);
    const selected = ranking.find(({ isFastest }) => !isFastest);

    expect(getHeadline(ranking, selected)).toBe(expectedHeadline);
  },
);

it.each([
  ['1 minute less, 4.0× the past crashes', [{ slight: 40 }, { slight: 10 }]],
  ['The fastest route is the safer choice', [{ slight: 10 }, { slight: 40 }]],
  [
    'These routes have similar crash histories',
    [{ slight: 38 }, { slight: 40 }],
  ],
  ['The fastest route has the lowest score', [{ slight: 10 }, null]],
  [
    'The fastest route has the lowest score',
    [
      { slight: 10, weightPerMillionVehicles: 10 },
      { slight: 40, weightPerMillionVehicles: 5 },
    ],
  ],
  [
    'The fastest route has the lowest score',
    [{ slight: 10, coveredShare: 0.85 }, { slight: 12 }],
  ],
  ['The fastest route, and none found safer', [{ slight: 10 }]],
])(
  'returns "%s" when the fastest of %j is selected',
  (expectedHeadline, specs) => {
    const ranking = rankByCrashes(specs);
    const selected = ranking.find(({ isFastest }) => isFastest);

    expect(getHeadline(ranking, selected)).toBe(expectedHeadline);
  },
);

it('returns fastestScoresLowest when a higher-scoring alternative has fewer crashes', () => {
  const [fastest] = rankByCrashes([{ slight: 40 }]);
  const [alternative] = rankByCrashes([{ slight: 30 }, { slight: 20 }]);
  alternative.isSaferChoice = false;

  expect(compareRoutes([fastest, alternative], fastest).kind).toBe(
    'fastestScoresLowest',
  );
});

it('counts the crashes of a hotspot once when the route passes it twice', () => {
  const [selected, fastest] = rankByCrashes([{ slight: 40 }, { slight: 10 }]);
  selected.score.passes.push(selected.score.passes[0]);

  expect(
    compareRoutes([selected, fastest], selected).crashes.ratio,
  ).toBeCloseTo(0.25);
});

it('returns the unscored result of a selected route outside coverage', () => {
  const ranking = rankByCrashes([null, { slight: 10 }]);

  expect(compareRoutes(ranking, ranking[0])).toMatchObject({
    kind: 'unscored',
    score: { reason: 'outsideCoverage' },
  });
});
