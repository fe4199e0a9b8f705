import fc from 'fast-check';

import { TRACKING_MODES, type TrackingMode } from '@rules/account';
import { getDestinationPoint, getDistanceM, getPathLengthM } from '@scoring';

import type { LocationFix } from '@/platform/recording';
import type { RecordedTrip } from '@/services/trips/Trip';

import {
  createTrace,
  PARKED_FIX,
  splitIntoBatches,
} from '../testing/scenarios';
import { applyEvent } from './applyEvent';
import {
  IDLE_STATE,
  type DetectionContext,
  type DetectionEvent,
  type DetectionState,
} from './detectionState';
import { buildRecordedTrips } from './driveTrack';
import { cleanFixes } from './fixFilter';
import {
  GEOFENCE_RADIUS_M,
  MAX_POINT_ACCURACY_M,
  MIN_TRIP_DISTANCE_M,
  SAMPLING_BY_MODE,
} from './thresholds';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 60 };
const DAY_MS = 86_400_000;

function createContext(
  now: number,
  selectedMode: TrackingMode,
): DetectionContext {
  return {
    now,
    selectedMode,
    isDetectionOn: true,
    canLocate: true,
    canLocateInBackground: true,
    isBatteryLow: false,
    isForeground: false,
    createId: () => 'drive',
  };
}

/**
 * Applies `rawFixes` in batches of `batchSize`. The state is serialized to JSON after each event,
 * to simulate a process restart.
 */
function detectTrips(
  rawFixes: LocationFix[],
  mode: TrackingMode,
  batchSize = 10,
) {
  const fixes = cleanFixes(rawFixes, Infinity);
  const events: [DetectionEvent, number][] = splitIntoBatches(
    fixes,
    batchSize,
  ).map((batch) => [
    { kind: 'fixes', fixes: batch },
    batch[batch.length - 1].ts,
  ]);
  events.push([{ kind: 'wakeUp' }, PARKED_FIX.ts + DAY_MS]);

  let state: DetectionState = { ...IDLE_STATE, parkedFix: PARKED_FIX };
  const trips: RecordedTrip[] = [];
  for (const [event, now] of events) {
    const transition = applyEvent(state, event, createContext(now, mode));
    state = JSON.parse(JSON.stringify(transition.state));
    for (const ended of transition.endedDrives) {
      const { afterTs, progress } = ended.drive;
      trips.push(
        ...buildRecordedTrips(
          ended,
          fixes.filter(({ ts }) => ts > afterTs && ts <= progress.lastFix!.ts),
        ),
      );
    }
  }
  return { trips, state };
}

const modeArbitrary = fc.constantFrom(...TRACKING_MODES);

const noiseArbitrary = fc.array(
  fc.record({
    offsetM: fc.integer({ min: 0, max: 15 }),
    offsetBearingDeg: fc.integer({ min: 0, max: 359 }),
    accuracyM: fc.constantFrom(15, 20, 45, 90, 600),
    speedMps: fc.constantFrom(undefined, undefined, -1, 0, null, NaN),
  }),
  { minLength: 7, maxLength: 23 },
);

function addNoise(
  fixes: LocationFix[],
  noises: typeof noiseArbitrary extends fc.Arbitrary<infer Value>
    ? Value
    : never,
): LocationFix[] {
  return fixes.map((fix, index) => {
    const {
      offsetM,
      offsetBearingDeg,
      accuracyM,
      speedMps = fix.speedMps,
    } = noises[index % noises.length];
    return {
      ...fix,
      ...getDestinationPoint(fix, offsetBearingDeg, offsetM),
      accuracyM,
      speedMps,
    };
  });
}

/** `dayArbitrary` generates fix sequences with movement, stops and signal loss. */
const dayArbitrary = fc
  .tuple(
    fc.array(
      fc.record({
        speedKmh: fc.integer({ min: 3, max: 120 }),
        durationS: fc.integer({ min: 5, max: 200 }),
        bearingDeg: fc.integer({ min: 0, max: 359 }),
        stopS: fc.constantFrom(0, 30, 320),
        signalLossS: fc.constantFrom(0, 0, 100, 1000),
      }),
      { minLength: 1, maxLength: 5 },
    ),
    noiseArbitrary,
  )
  .map(([legs, noises]) => {
    const trace = createTrace();
    for (const {
      speedKmh,
      durationS,
      bearingDeg,
      stopS,
      signalLossS,
    } of legs) {
      trace
        .moveStraight((speedKmh * durationS) / 3.6, speedKmh, bearingDeg)
        .stayParked(stopS)
        .loseSignal(signalLossS);
    }
    return addNoise(trace.fixes, noises);
  });

describe('applyEvent with arbitrary traces', () => {
  it('stores only accurate, finite points that satisfy both sampling intervals', () => {
    fc.assert(
      fc.property(dayArbitrary, modeArbitrary, (fixes, mode) => {
        for (const { points } of detectTrips(fixes, mode).trips) {
          const invalidPoints = points
            .slice(1)
            .filter(
              (point, index) =>
                point.ts - points[index].ts <
                  SAMPLING_BY_MODE[mode].intervalMs ||
                getDistanceM(points[index], point) <
                  SAMPLING_BY_MODE[mode].distanceM ||
                point.accuracyM > MAX_POINT_ACCURACY_M ||
                !Number.isFinite(point.speedMps),
            );
          expect(invalidPoints).toEqual([]);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('produces trips that do not overlap in time', () => {
    fc.assert(
      fc.property(dayArbitrary, modeArbitrary, (fixes, mode) => {
        const times = detectTrips(fixes, mode).trips.flatMap((trip) => [
          trip.startedAt,
          trip.endedAt,
        ]);

        expect(times).toEqual(
          [...times].sort((first, second) => first - second),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ends with a null drive for any trace', () => {
    fc.assert(
      fc.property(dayArbitrary, modeArbitrary, (fixes, mode) => {
        expect(detectTrips(fixes, mode).state.drive).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('produces the same trips for every batch size', () => {
    fc.assert(
      fc.property(
        dayArbitrary,
        modeArbitrary,
        fc.integer({ min: 2, max: 2000 }),
        (fixes, mode, batchSize) => {
          expect(detectTrips(fixes, mode, batchSize).trips).toEqual(
            detectTrips(fixes, mode, 1).trips,
          );
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 25 },
    );
  });
});

describe('applyEvent', () => {
  it('produces no trip from a noisy trace at 5 km/h', () => {
    const walk = createTrace().moveStraight(1200, 5).fixes;
    fc.assert(
      fc.property(noiseArbitrary, modeArbitrary, (noises, mode) => {
        expect(detectTrips(addNoise(walk, noises), mode).trips).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('adds no distance or duration for stationary noise within accuracyM', () => {
    const drive = createTrace().moveStraight(3000);
    const driveFixCount = drive.fixes.length;
    const { fixes } = drive.stayParked(900);
    const scatterArbitrary = fc.array(
      fc.record({ bearingDeg: fc.nat(359), errorPercent: fc.nat(130) }),
      { minLength: 20, maxLength: 60 },
    );
    fc.assert(
      fc.property(
        scatterArbitrary,
        fc.integer({ min: 5, max: 45 }),
        fc.boolean(),
        modeArbitrary,
        (scatter, accuracyM, hasSpeed, mode) => {
          const noisyFixes = fixes.map((fix, index) => {
            const { bearingDeg, errorPercent } =
              scatter[index % scatter.length];
            const noise = {
              ...getDestinationPoint(
                fix,
                bearingDeg,
                (accuracyM * errorPercent) / 100,
              ),
              accuracyM,
            };
            return {
              ...fix,
              ...(index >= driveFixCount && noise),
              ...(!hasSpeed && { speedMps: null }),
            };
          });

          const [trip] = detectTrips(noisyFixes, mode).trips;

          expect(getPathLengthM(trip.points)).toBeCloseTo(3000, -2.5);
          expect((trip.endedAt - trip.startedAt) / 1000).toBeCloseTo(
            driveFixCount,
            -2,
          );
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 30 },
    );
  });

  it('measures any straight drive to within 10 m', () => {
    const distanceArbitrary = fc.integer({
      min: 2 * MIN_TRIP_DISTANCE_M,
      max: 5000,
    });
    fc.assert(
      fc.property(
        distanceArbitrary,
        fc.integer({ min: 18, max: 130 }),
        modeArbitrary,
        (distanceM, speedKmh, mode) => {
          const { fixes } = createTrace()
            .moveStraight(distanceM, speedKmh)
            .stayParked(30);
          const fixesAfterExit = fixes.filter(
            (fix) => getDistanceM(PARKED_FIX, fix) > GEOFENCE_RADIUS_M,
          );

          const lengthsM = detectTrips(fixesAfterExit, mode).trips.map(
            ({ points }) => getPathLengthM(points),
          );

          expect(lengthsM).toEqual([expect.closeTo(distanceM, -1.3)]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
