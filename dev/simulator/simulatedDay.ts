import { getDestinationPoint, getPathLengthM, buildTrackPath } from '@scoring';

import type { LocationFix } from '@/platform/recording';

import { SAMPLE_PLACES } from '../sampleData/samplePlaces';
import { SeededRandom } from '../sampleData/SeededRandom';
import { createParkedFix, GpsTrace } from './GpsTrace';
import { SimulatedPhone, type PhoneOptions } from './SimulatedPhone';

const PARKED_FIX = createParkedFix(SAMPLE_PLACES.home, Date.UTC(2026, 0, 5, 7));
const DRIVE_COUNT = 4;
const KILL_COUNT = 3;
const MAX_POSITION_ERROR_M = 2;
/** A drive is observable when GPS is on for `MIN_OBSERVED_DURATION_MS` before it ends. */
const MIN_OBSERVED_DURATION_MS = 3 * 60_000;

export interface Day {
  /** `fixes` holds the true positions, one per second. */
  fixes: LocationFix[];
  /** `drives` holds the range of `fixes` of each drive. */
  drives: { startIndex: number; endIndex: number }[];
  /** The process is killed before the delivery of each fix whose index is in `killIndexes`. */
  killIndexes: number[];
  seed: number;
}

export interface DriveMeasurement {
  distanceM: number;
  isObservable: boolean;
  /** `tripCount` is the number of trips that overlap the drive in time. */
  tripCount: number;
  /** `tripDistanceM` is the total length of the overlapping trips, including their gaps. */
  tripDistanceM: number;
  recordedDistanceM: number;
  /**
   * `observedLengthError` is the relative error of `recordedDistanceM` against the distance driven
   * while GPS was on.
   */
  observedLengthError: number;
}

/**
 * Creates, from `seed`, a `Day` of city drives with traffic lights, separated by walking segments
 * and longer stops.
 */
export function createDay(seed: number): Day {
  const random = new SeededRandom(seed);
  const trace = new GpsTrace(PARKED_FIX, PARKED_FIX.ts).stayParked(60);
  const drives: Day['drives'] = [];
  const appendWalk = (distanceM: number, bearingDeg: number): GpsTrace =>
    trace.moveStraight(distanceM, random.getNumber(4, 6.5), bearingDeg);

  appendWalk(random.getNumber(5, 500), random.getNumber(0, 360));
  while (drives.length < DRIVE_COUNT) {
    trace.stayParked(random.getNumber(10, 90));
    const startIndex = trace.fixes.length;
    appendDrive(trace, random);
    drives.push({ startIndex, endIndex: trace.fixes.length - 1 });
    trace.stayParked(random.getNumber(5, 40));

    const walkM = random.getNumber(5, 700);
    const bearingDeg = random.getNumber(0, 360);
    const isShortErrand = walkM > 300 && random.getNumber(0, 1) < 0.5;
    appendWalk(walkM, bearingDeg).stayParked(
      isShortErrand ? random.getNumber(30, 200) : random.getNumber(420, 3600),
    );
    appendWalk(walkM, bearingDeg + 180);
  }
  trace.stayParked(60);

  const killIndexes = Array.from({ length: KILL_COUNT }, () =>
    Math.floor(random.getNumber(0, trace.fixes.length)),
  );
  return { fixes: trace.fixes, drives, killIndexes, seed };
}

/** Appends to `trace` 2 to 20 straight legs, half of which follow a stop of up to 90 s. */
function appendDrive(trace: GpsTrace, random: SeededRandom): void {
  const legCount = Math.floor(random.getNumber(2, 21));
  const headingDeg = random.getNumber(0, 360);
  for (let index = 0; index < legCount; index++) {
    if (index > 0 && random.getNumber(0, 1) < 0.5)
      trace.stayParked(random.getNumber(5, 90));
    trace.moveStraight(
      random.getNumber(250, 900),
      random.getNumber(25, 65),
      headingDeg + (random.getNumber(0, 1) < 0.5 ? 45 : -45),
    );
  }
}

/** Plays `day` with position noise on a `SimulatedPhone`, and compares the trips with the drives. */
export async function measureDay(
  day: Day,
  options: Omit<PhoneOptions, 'parkedFix'>,
): Promise<{ drives: DriveMeasurement[]; walkingTripCount: number }> {
  const random = new SeededRandom(day.seed);
  const phone = await SimulatedPhone.create({
    ...options,
    parkedFix: PARKED_FIX,
  });
  const wasGpsOn: boolean[] = [];
  for (const [index, fix] of day.fixes.entries()) {
    if (day.killIndexes.includes(index)) phone.killProcess();
    const position = getDestinationPoint(
      fix,
      random.getNumber(0, 360),
      random.getNumber(0, MAX_POSITION_ERROR_M),
    );
    await phone.playFixes([{ ...fix, ...position }]);
    wasGpsOn.push(phone.platform.location.getValue().gps !== null);
  }
  await phone.clock.advanceBy(30 * 60_000);
  await phone.runPeriodicTask();

  const trips = await phone.listTrips();
  const walkingTrips = new Set(trips);
  const drives = day.drives.map(({ startIndex, endIndex }) => {
    const fixes = day.fixes.slice(startIndex, endIndex + 1);
    const matchingTrips = trips.filter(
      ({ startedAt, endedAt }) =>
        startedAt < day.fixes[endIndex].ts && endedAt > fixes[0].ts,
    );
    matchingTrips.forEach((trip) => walkingTrips.delete(trip));

    const gpsIndex = wasGpsOn.indexOf(true, startIndex);
    const observedFixes =
      gpsIndex < 0 ? [] : day.fixes.slice(gpsIndex, endIndex + 1);
    const paths = matchingTrips.map(({ points }) => buildTrackPath(points));
    const tripDistanceM = paths.reduce(
      (totalM, path) => totalM + path.distanceM,
      0,
    );
    const recordedDistanceM = paths
      .flatMap(({ gaps }) => gaps)
      .reduce(
        (remainingM, { startM, endM }) => remainingM - (endM - startM),
        tripDistanceM,
      );
    return {
      distanceM: getPathLengthM(fixes),
      isObservable: 1000 * observedFixes.length >= MIN_OBSERVED_DURATION_MS,
      tripCount: matchingTrips.length,
      tripDistanceM,
      recordedDistanceM,
      observedLengthError:
        recordedDistanceM / getPathLengthM(observedFixes) - 1,
    };
  });
  return { drives, walkingTripCount: walkingTrips.size };
}
