import { getDestinationPoint } from '@scoring';
import { TEST_ORIGIN, TEST_START_TIME } from '@scoring/testing/builders';

import { selectDialect } from '@/i18n';

import {
  createDrivePlan,
  createFixes,
  runGuidance,
  type Leg,
} from './testing/builders';

function listAnnouncements(
  legs: Leg[],
  { speedKmh = 36, intervalS = 1, ...context } = {},
) {
  const fixes = createFixes(legs, speedKmh).filter(
    (_fix, index) => index % intervalS === 0,
  );
  return runGuidance(createDrivePlan(legs), fixes, context).announcements.map(
    ({ ts, text }) => ({
      timeS: (ts - TEST_START_TIME) / 1000,
      text,
    }),
  );
}

const listTexts = (...parameters: Parameters<typeof listAnnouncements>) =>
  listAnnouncements(...parameters).map(({ text }) => text);

afterEach(() => selectDialect('en-US'));

it('speaks the departure, an alert, the turn and the arrival', () => {
  expect(
    listTexts([
      [0, 600],
      [90, 600],
    ]),
  ).toEqual([
    'Drive on Road 1. In 600 meters, turn right onto Road 2.',
    'In 250 meters, turn right onto Road 2.',
    'Turn right onto Road 2.',
    'In 250 meters, you will arrive at your destination.',
    'You have arrived.',
  ]);
});

it.each([30, 60, 120])(
  'speaks a turn 7 to 8 s ahead at %i km/h',
  (speedKmh) => {
    const turnTimeS = 5000 / (speedKmh / 3.6);

    const { timeS } = listAnnouncements(
      [
        [0, 5000],
        [90, 2000],
      ],
      { speedKmh },
    ).find(({ text }) => text === 'Turn right onto Road 2.');

    expect(turnTimeS - timeS).toBeCloseTo(7.5, -0.1);
  },
);

it('speaks the leg length and an early prompt on a long leg at motorway speed', () => {
  expect(
    listTexts(
      [
        [0, 16_000],
        [30, 2000],
      ],
      { speedKmh: 108, units: 'miles' },
    ).slice(0, 4),
  ).toEqual([
    'Drive on Road 1. Continue for 10 miles.',
    'In 1.5 miles, turn right onto Road 2.',
    'In half a mile, turn right onto Road 2.',
    'Turn right onto Road 2.',
  ]);
});

it('speaks one approach prompt for a route that starts 200 m away', () => {
  const plan = createDrivePlan(
    [[0, 600]],
    getDestinationPoint(TEST_ORIGIN, 0, 200),
  );

  const { announcements } = runGuidance(plan, createFixes([[0, 50]]));

  expect(announcements).toMatchObject([{ text: 'Head to the route.' }]);
});

it('combines the prompts of two turns within 60 m with "then"', () => {
  expect(
    listTexts([
      [0, 600],
      [90, 60],
      [0, 600],
    ]),
  ).toContain('Turn right onto Road 2. Then turn left onto Road 3.');
});

it('does not combine the prompts of two turns 300 m apart', () => {
  expect(
    listTexts([
      [0, 600],
      [90, 300],
      [0, 600],
    ]).join(),
  ).not.toContain('Then');
});

it('speaks each of 6 turns that are 25 m apart at least 3 s ahead', () => {
  const legs: Leg[] = [
    [0, 600],
    [90, 25],
    [0, 25],
    [90, 25],
    [0, 25],
    [90, 25],
    [0, 600],
  ];

  const announcements = listAnnouncements(legs);

  const leadTimesS = [0, 1, 2, 3, 4, 5].map(
    (index) =>
      60 +
      2.5 * index -
      announcements.find(({ text }) => text.includes(`Road ${index + 2}.`))
        .timeS,
  );
  expect(Math.min(...leadTimesS)).toBeGreaterThanOrEqual(3);
});

it('speaks the roundabout instruction instead of the roundaboutExit instruction', () => {
  const verbalInstruction =
    'Enter the roundabout and take the 3rd exit onto Mill Lane.';

  const texts = listTexts([
    [0, 600],
    [300, 60, { type: 'roundabout', verbalInstruction }],
    [90, 900, { type: 'roundaboutExit', instruction: 'Exit the roundabout.' }],
  ]);

  expect(texts).toContain(verbalInstruction);
  expect(texts.join()).not.toMatch(/exit the roundabout/i);
});

it('speaks no turn of the next leg before the stop is reached', () => {
  const texts = listTexts([
    [0, 600],
    [0, 80, { type: 'stop' }],
    [90, 600],
  ]);

  expect(texts.slice(1, 4)).toEqual([
    'In 250 meters, you will reach your stop.',
    'You have reached your stop.',
    'Turn right onto Road 3.',
  ]);
});

it('speaks a turn earlier, with its distance, at a 15 s fix interval', () => {
  const turnPrompts = listAnnouncements(
    [
      [0, 1500],
      [90, 900],
    ],
    { speedKmh: 50, intervalS: 15 },
  ).filter(({ text }) => text.includes('Road 2'));

  expect(turnPrompts.at(-1)).toEqual({
    timeS: 90,
    text: 'In 250 meters, turn right onto Road 2.',
  });
});

it.each([
  ['en-US', 'miles', 'In 900 feet, turn right onto Road 2.'],
  ['en-GB', 'miles', 'In 300 yards, turn right onto Road 2.'],
  ['en-GB', 'kilometres', 'In 250 metres, turn right onto Road 2.'],
])('speaks the short unit of %s with %s', (locale, units, expectedText) => {
  selectDialect(locale);

  expect(
    listTexts(
      [
        [0, 605],
        [90, 600],
      ],
      { units, speedKmh: 37.5 },
    ),
  ).toContain(expectedText);
});
