import fc from 'fast-check';

import { createDay, measureDay } from '@dev/simulator/simulatedDay';
import { TRACKING_MODES } from '@rules/account';

const dayArbitrary = fc.record({
  seed: fc.nat(),
  system: fc.constantFrom('android', 'ios'),
  trackingMode: fc.constantFrom(...TRACKING_MODES),
  geofenceLatencyMs: fc
    .integer({ min: 0, max: 6 })
    .map((minutes) => minutes * 60_000),
});

describe.each(fc.sample(dayArbitrary, { seed: 14, numRuns: 8 }))(
  'a day with %j',
  ({ seed, trackingMode, ...options }) => {
    let day;

    beforeAll(async () => {
      day = await measureDay(createDay(seed), {
        ...options,
        preferences: { trackingMode },
      });
    }, 120_000);

    it('has a trip for each observable drive', () => {
      expect(
        day.drives.filter(
          ({ isObservable, tripCount }) => isObservable && tripCount === 0,
        ),
      ).toEqual([]);
    });

    it('has at most one trip per drive', () => {
      expect(day.drives.filter(({ tripCount }) => tripCount > 1)).toEqual([]);
    });

    it('has an observedLengthError within 5% for each observable drive', () => {
      expect(
        day.drives.filter(
          ({ isObservable, observedLengthError }) =>
            isObservable && Math.abs(observedLengthError) > 0.05,
        ),
      ).toEqual([]);
    });

    it('has no trip for a walk', () => {
      expect(day.walkingTripCount).toBe(0);
    });
  },
);
