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

it('records each observable drive of a day once, with its observed length, and no walk', async () => {
  await fc.assert(
    fc.asyncProperty(
      dayArbitrary,
      async ({ seed, trackingMode, ...options }) => {
        const { drives, walkingTripCount } = await measureDay(createDay(seed), {
          ...options,
          preferences: { trackingMode },
        });

        const invalidDrives = drives.filter(
          ({ isObservable, tripCount, observedLengthError }) =>
            isObservable
              ? tripCount !== 1 || Math.abs(observedLengthError) > 0.05
              : tripCount > 1,
        );
        expect(invalidDrives).toEqual([]);
        expect(walkingTripCount).toBe(0);
      },
    ),
    { seed: 14, numRuns: 8, endOnFailure: true },
  );
}, 300_000);
