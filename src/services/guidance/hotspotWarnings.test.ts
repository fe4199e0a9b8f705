import {
  createHotspotNearRoute,
  TEST_START_TIME,
} from '@scoring/testing/builders';

import {
  createDrivePlan,
  createFixes,
  listLegPoints,
  runGuidance,
  type Leg,
} from './testing/builders';

const STRAIGHT: Leg[] = [[0, 5000]];
const CORNER: Leg[] = [
  [0, 1000],
  [90, 1000],
];

function listWarnings(
  hotspotOptions: object[],
  {
    legs = STRAIGHT,
    hasPlan = true,
    fixes = createFixes(legs),
    ...context
  } = {},
) {
  const hotspots = hotspotOptions.map((options) =>
    createHotspotNearRoute(listLegPoints(legs), options),
  );
  return runGuidance(hasPlan ? createDrivePlan(legs) : null, fixes, {
    hotspots,
    ...context,
  })
    .announcements.filter(({ kind }) => kind === 'hotspot')
    .map(({ ts, text, hotspot }) => ({
      timeS: (ts - TEST_START_TIME) / 1000,
      text,
      id: hotspot.id,
    }));
}

describe.each([true, false])('with hasPlan %s', (hasPlan) => {
  it('warns once, about 10 s before a hotspot', () => {
    expect(listWarnings([{ alongM: 1005 }], { hasPlan })).toMatchObject([
      { timeS: expect.closeTo(90.5, -0.5), text: 'Crash hotspot ahead.' },
    ]);
  });

  it('does not warn of a hotspot 45 m beside the road', () => {
    expect(listWarnings([{ alongM: 1000, offsetM: 45 }], { hasPlan })).toEqual(
      [],
    );
  });

  it('keeps at least 120 s between warnings for hotspots 200 m apart', () => {
    const hotspotOptions = Array.from({ length: 20 }, (_, index) => ({
      alongM: 500 + 200 * index,
    }));

    const timesS = listWarnings(hotspotOptions, { hasPlan }).map(
      ({ timeS }) => timeS,
    );

    expect(timesS).toHaveLength(4);
    expect(
      Math.min(...timesS.slice(1).map((timeS, index) => timeS - timesS[index])),
    ).toBeGreaterThanOrEqual(120);
  });

  it('does not warn of a street hotspot under the motorway that the car is on', () => {
    expect(
      listWarnings([{ alongM: 1000, motorwayAxisDeg: 175 }], {
        hasPlan,
        fixes: createFixes(STRAIGHT, 100),
      }),
    ).toEqual([]);
  });
});

it('warns of a hotspot around the next corner of the route', () => {
  expect(listWarnings([{ alongM: 1100 }], { legs: CORNER })).toHaveLength(1);
});

it('does not warn of a hotspot straight ahead when the route turns before it', () => {
  const hotspots = [
    createHotspotNearRoute(listLegPoints(STRAIGHT), { alongM: 1060 }),
  ];

  expect(listWarnings([], { legs: CORNER, hotspots })).toEqual([]);
});

it('never overlaps a turn prompt, for any hotspot position around the turn', () => {
  const overlaps = Array.from(
    { length: 60 },
    (_, index) => 700 + 10 * index,
  ).filter((alongM) => {
    const hotspots = [
      createHotspotNearRoute(listLegPoints(CORNER), {
        alongM,
        patterns: [{ kind: 'pedestrian' }],
      }),
    ];
    const { announcements } = runGuidance(
      createDrivePlan(CORNER),
      createFixes(CORNER),
      { hotspots },
    );
    return announcements.slice(1).some(({ ts }, index) => {
      const previous = announcements[index];
      return ts < previous.ts + (1000 * previous.text.length) / 15;
    });
  });

  expect(overlaps).toEqual([]);
});

it('warns of a hotspot at the turn itself', () => {
  expect(
    listWarnings(
      [{ alongM: 1000, patterns: [{ kind: 'turnAcrossTraffic' }] }],
      { legs: CORNER },
    ),
  ).toHaveLength(1);
});

it('warns at a 15 s fix interval', () => {
  const fixes = createFixes(STRAIGHT).filter((_fix, index) => index % 15 === 0);

  expect(listWarnings([{ alongM: 1070 }], { fixes })).toHaveLength(1);
});

it('does not warn when isWarningEnabled is false', () => {
  expect(
    listWarnings([{ alongM: 1000 }], {
      hasPlan: false,
      isWarningEnabled: false,
    }),
  ).toEqual([]);
});

it.each([
  ['pedestrian', 'US-CA', 'Watch for people crossing.'],
  ['turnAcrossTraffic', 'US-CA', 'Watch for cars turning left.'],
  ['turnAcrossTraffic', 'GB', 'Watch for cars turning right.'],
])('speaks the pattern %s in %s', (kind, regionCode, expectedAdvice) => {
  const [{ text }] = listWarnings([
    { alongM: 1000, regionCode, patterns: [{ kind }, { kind: 'cyclist' }] },
  ]);

  expect(text).toBe(`Crash hotspot ahead. ${expectedAdvice}`);
});
