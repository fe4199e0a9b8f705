import { createParkedFix, GpsTrace } from '@dev/simulator/GpsTrace';
import { getDestinationPoint } from '@scoring';
import { TEST_ORIGIN } from '@scoring/testing/builders';

import { findTripSuspicion } from './tripSuspicion';

/** Creates a 1 Hz track from legs of `[durationS, speedKmh]`. */
function createLegs(...legs) {
  const trace = new GpsTrace(TEST_ORIGIN, 0);
  for (const [durationS, speedKmh] of legs)
    trace.moveStraight((durationS * speedKmh) / 3.6, speedKmh);
  return trace.fixes;
}

describe('findTripSuspicion', () => {
  it.each([
    ['a city drive', [[600, 40]], null],
    ['175 km/h', [[600, 175]], null],
    ['200 km/h', [[600, 200]], 'railSpeed'],
    [
      '30 s at 280 km/h',
      [
        [120, 30],
        [30, 280],
      ],
      'railSpeed',
    ],
    [
      'a final 62 s at 260 km/h',
      [
        [120, 30],
        [62, 260],
      ],
      'flightSpeed',
    ],
    [
      'an initial 62 s at 260 km/h',
      [
        [62, 260],
        [120, 30],
      ],
      'flightSpeed',
    ],
    ['2.5 km at 25 km/h', [[360, 25]], 'lowSpeed'],
    ['1.9 km at 25 km/h', [[274, 25]], null],
    [
      '2.5 km at 25 km/h with 5 s at 35 km/h',
      [
        [360, 25],
        [5, 35],
      ],
      null,
    ],
    [
      '2.5 km at 25 km/h with one fix at 40 km/h',
      [
        [180, 25],
        [1, 40],
        [180, 25],
      ],
      'lowSpeed',
    ],
    ['an empty track', [], null],
  ])('classifies %s', (_name, legs, expectedSuspicion) => {
    expect(findTripSuspicion(createLegs(...legs))).toBe(expectedSuspicion);
  });

  it('ignores the segment from the parked position', () => {
    const origin = createParkedFix(
      getDestinationPoint(TEST_ORIGIN, 180, 6000),
      -70_000,
    );

    expect(
      findTripSuspicion([
        { ...origin, accuracyM: 0 },
        ...createLegs([600, 40]),
      ]),
    ).toBeNull();
  });
});
