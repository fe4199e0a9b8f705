import fc from 'fast-check';

import { getDestinationPoint } from '@scoring';

import { buildGuidedRoute } from './GuidedRoute';
import { predictOffsetM } from './extrapolation';
import {
  createDrivePlan,
  createFixes,
  runGuidance,
  type Leg,
} from './testing/builders';

const STRAIGHT: Leg[] = [[0, 2000]];
const CORNER: Leg[] = [
  [0, 500],
  [90, 500],
];
const RETRACE: Leg[] = [
  [0, 500],
  [180, 500, { type: 'stop' }],
  [90, 300],
];

function listProgress(routeLegs: Leg[], fixes) {
  return runGuidance(createDrivePlan(routeLegs), fixes).states.map(
    ({ progress }) => progress,
  );
}

/** Returns the `status` after each of `fixes`, without consecutive duplicates. */
function listStatuses(routeLegs: Leg[], fixes) {
  return listProgress(routeLegs, fixes)
    .map(({ status }) => status)
    .filter((status, index, statuses) => status !== statuses[index - 1]);
}

/**
 * Returns the index of the first `offRoute` status, which equals the elapsed seconds at one fix per
 * second.
 */
function getOffRouteTimeS(routeLegs: Leg[], fixes) {
  return listProgress(routeLegs, fixes).findIndex(
    ({ status }) => status === 'offRoute',
  );
}

function displaceFixes(
  fixes,
  firstIndex: number,
  count: number,
  distanceM: number,
  overrides = {},
) {
  return fixes.map((fix, index) =>
    index >= firstIndex && index < firstIndex + count
      ? { ...fix, ...getDestinationPoint(fix, 90, distanceM), ...overrides }
      : fix,
  );
}

describe('off-route detection', () => {
  it.each([
    ['a missed turn', CORNER, [[0, 900]]],
    [
      'a wrong turn',
      STRAIGHT,
      [
        [0, 500],
        [270, 300],
      ],
    ],
    [
      'a U-turn back along the route',
      STRAIGHT,
      [
        [0, 500],
        [180, 300],
      ],
    ],
  ])('reports %s at 50 s within 6 s', (_name, routeLegs, drivenLegs) => {
    const delayS = getOffRouteTimeS(routeLegs, createFixes(drivenLegs)) - 50;

    expect(delayS).toBeGreaterThan(0);
    expect(delayS).toBeLessThanOrEqual(6);
  });

  it('reports a parallel street 40 m away', () => {
    const fixes = createFixes([
      [0, 500],
      [10, 230],
      [0, 500],
    ]);

    expect(listStatuses(STRAIGHT, fixes)).toEqual(['onRoute', 'offRoute']);
  });

  it('reports a wrong turn from fixes without speed or bearing', () => {
    const fixes = createFixes([
      [0, 500],
      [270, 300],
    ]).map((fix) => ({ ...fix, speedMps: 0, bearingDeg: 0 }));

    expect(listStatuses(STRAIGHT, fixes)).toEqual(['onRoute', 'offRoute']);
  });

  it.each([
    ['1 fix displaced by 90 m', 1, 90, {}],
    ['5 fixes displaced by 60 m', 5, 60, {}],
    ['40 fixes displaced by 60 m with accuracyM 45', 40, 60, { accuracyM: 45 }],
    [
      '60 fixes displaced by 150 m with accuracyM 180',
      60,
      150,
      { accuracyM: 180 },
    ],
  ])('stays onRoute through %s', (_name, count, distanceM, overrides) => {
    const fixes = displaceFixes(
      createFixes([[0, 1500]]),
      50,
      count,
      distanceM,
      overrides,
    );

    expect(listStatuses(STRAIGHT, fixes)).toEqual(['onRoute']);
  });

  it.each([
    [
      'a hairpin',
      [
        [0, 300],
        [90, 12],
        [180, 300],
      ],
    ],
    [
      'a roundabout',
      [
        [0, 300],
        ...[45, 0, 315, 270, 225, 180].map((bearingDeg) => [bearingDeg, 12]),
        [225, 300],
      ],
    ],
  ])('stays onRoute through %s', (_name, legs) => {
    expect(listStatuses(legs, createFixes(legs, 25))).toEqual([
      'onRoute',
      'arrived',
    ]);
  });

  it('keeps offsetM through 5 fixes displaced 80 m back along the route', () => {
    const fixes = createFixes([[90, 1000]]);

    const progress = listProgress(
      [[90, 2000]],
      displaceFixes(fixes, 50, 5, -80),
    );

    expect(
      progress.slice(49, 56).map(({ offsetM }) => Math.round(offsetM)),
    ).toEqual([490, 490, 490, 490, 490, 490, 550]);
  });

  it('stays onRoute after a 90 s tunnel that contains a corner', () => {
    const legs: Leg[] = [
      [0, 1500],
      [60, 1500],
    ];
    const fixes = createFixes(legs, 72).filter(
      (_fix, index) => index < 30 || index > 120,
    );

    expect(listStatuses(legs, fixes)).toEqual(['onRoute', 'arrived']);
  });

  it('stays onRoute while the driver walks away from the route', () => {
    expect(listStatuses(STRAIGHT, createFixes([[90, 200]], 5))).toEqual([
      'onRoute',
    ]);
  });

  it('returns to onRoute where the car rejoins the route', () => {
    const fixes = createFixes([
      [0, 300],
      [90, 200],
      [0, 400],
      [270, 200],
      [0, 300],
    ]);

    expect(listProgress(STRAIGHT, fixes).at(-1)).toMatchObject({
      status: 'onRoute',
      offsetM: expect.closeTo(1000, -1),
    });
  });

  it('stays offRoute when the car crosses the route', () => {
    const fixes = createFixes([
      [0, 300],
      [90, 200],
      [0, 400],
      [270, 400],
    ]);

    expect(listStatuses(STRAIGHT, fixes)).toEqual(['onRoute', 'offRoute']);
  });
});

describe('the start of a drive', () => {
  it('is approaching until the car has left a parking lot 60 m from the route', () => {
    const fixes = createFixes(
      [
        [270, 60],
        [0, 300],
      ],
      20,
    ).map((fix) => ({ ...fix, ...getDestinationPoint(fix, 90, 60) }));

    expect(listStatuses(STRAIGHT, fixes)).toEqual(['approaching', 'onRoute']);
  });

  it('is offRoute when the car drives without reaching the route', () => {
    const fixes = displaceFixes(createFixes([[0, 300]]), 0, Infinity, 400);

    expect(listStatuses(STRAIGHT, fixes)).toEqual(['approaching', 'offRoute']);
  });
});

describe('stops and arrival', () => {
  it('enters the status atStop on a route that retraces itself', () => {
    expect(listStatuses(RETRACE, createFixes(RETRACE))).toEqual([
      'onRoute',
      'atStop',
      'onRoute',
      'arrived',
    ]);
  });

  it('keeps offsetM within 35 m of the driven distance on a retraced route, for any noise up to 12 m', () => {
    const fixes = createFixes(RETRACE).slice(0, 125);
    const noise = fc.array(fc.tuple(fc.nat(359), fc.nat(12)), {
      minLength: fixes.length,
      maxLength: fixes.length,
    });

    fc.assert(
      fc.property(noise, (offsets) => {
        const noisyFixes = fixes.map((fix, index) => ({
          ...fix,
          ...getDestinationPoint(fix, ...offsets[index]),
          accuracyM: 12,
        }));

        const errorsM = listProgress(RETRACE, noisyFixes).map(
          ({ offsetM }, index) => Math.abs(offsetM - 10 * index),
        );

        expect(Math.max(...errorsM)).toBeLessThan(35);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('does not match the return leg when the car turns back 200 m before the stop', () => {
    const fixes = createFixes([
      [0, 300],
      [180, 250],
    ]);

    expect(listProgress(RETRACE, fixes).at(-1)).toMatchObject({
      status: 'offRoute',
      targetIndex: 0,
    });
  });

  it('does not arrive at the start of a round trip', () => {
    const legs = RETRACE.slice(0, 2);

    expect(listStatuses(legs, createFixes(legs))).toEqual([
      'onRoute',
      'atStop',
      'onRoute',
      'arrived',
    ]);
  });

  it('arrives when the car turns into a parking lot 45 m before the destination', () => {
    expect(
      listStatuses(
        STRAIGHT,
        createFixes(
          [
            [0, 1955],
            [90, 80],
          ],
          20,
        ),
      ),
    ).toEqual(['onRoute', 'arrived']);
  });

  it('arrives when a 15 s fix interval skips the destination', () => {
    const fixes = createFixes([[0, 2300]], 50).filter(
      (_fix, index) => index % 15 === 0,
    );

    expect(listStatuses(STRAIGHT, fixes)).toEqual(['onRoute', 'arrived']);
  });

  it.each([
    [400, 'arrived'],
    [3000, 'finished'],
  ])('maps %i m past the destination to the status %s', (distanceM, status) => {
    expect(
      listProgress(STRAIGHT, createFixes([[0, 2000 + distanceM]])).at(-1)
        .status,
    ).toBe(status);
  });
});

describe('predictOffsetM', () => {
  const route = buildGuidedRoute(createDrivePlan(CORNER));
  const progress = listProgress(CORNER, createFixes([[0, 100]])).at(-1);

  it('extrapolates at the last speed', () => {
    expect(
      predictOffsetM(route, progress, progress.ts + 20_000, 1),
    ).toBeCloseTo(300, 0);
  });

  it('stops at the end of the next maneuver', () => {
    expect(
      predictOffsetM(route, progress, progress.ts + 100_000, 1),
    ).toBeCloseTo(509, 0);
  });
});
