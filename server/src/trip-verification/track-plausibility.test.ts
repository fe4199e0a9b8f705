import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildTrackPath, type TrackPoint } from '@scoring';
import {
  createStraightRoute,
  createTrack,
  TEST_START_TIME,
} from '@scoring/testing/builders';
import { findTrackImplausibility } from './track-plausibility';

const HOUR_MS = 3_600_000;
const RECEIVED_AT = TEST_START_TIME + 2 * HOUR_MS;

function createDrive({
  lengthM = 5000,
  speedKmh = 36,
  intervalS = 5,
  startTime = TEST_START_TIME,
} = {}): TrackPoint[] {
  return createTrack(createStraightRoute({ lengthM }), {
    speedMps: speedKmh / 3.6,
    intervalS,
    startTime,
  });
}

function delayPoints(
  points: TrackPoint[],
  startIndex: number,
  delayMs: number,
) {
  return points.map((point, index) =>
    index < startIndex ? point : { ...point, ts: point.ts + delayMs },
  );
}

function checkTrack(points: TrackPoint[], receivedAt = RECEIVED_AT) {
  return findTrackImplausibility(points, buildTrackPath(points), receivedAt);
}

describe('findTrackImplausibility', () => {
  it('accepts any drive at 15 to 200 km/h in each tracking mode', () => {
    fc.assert(
      fc.property(
        fc.record({
          lengthM: fc.integer({ min: 2000, max: 20_000 }),
          speedKmh: fc.integer({ min: 15, max: 200 }),
          intervalS: fc.constantFrom(1, 5, 15),
        }),
        (options) => {
          expect(checkTrack(createDrive(options))).toBeNull();
        },
      ),
      { seed: 1, numRuns: 50 },
    );
  });

  it.each([
    ['a 30-minute stop', delayPoints(createDrive(), 50, HOUR_MS / 2)],
    ['a gap over 49% of the length', createDrive().toSpliced(20, 48)],
    [
      'one fix with a 400 m error',
      createDrive().map((point, index) =>
        index === 50 ? { ...point, lon: point.lon + 0.0045 } : point,
      ),
    ],
    [
      'an end 23 hours after receivedAt',
      createDrive({ startTime: RECEIVED_AT + 23 * HOUR_MS }),
    ],
  ])('accepts %s', (_title, points) => {
    expect(checkTrack(points)).toBeNull();
  });

  it.each([
    ['a start in 1970', createDrive({ startTime: 0 })],
    ['a start in 2999', createDrive({ startTime: Date.UTC(2999, 0) })],
    [
      'an end over 24 hours after receivedAt',
      createDrive({ startTime: RECEIVED_AT + 24 * HOUR_MS }),
    ],
    ['3 hours between two points', delayPoints(createDrive(), 50, 3 * HOUR_MS)],
    [
      'a duration of 25 hours',
      createDrive({
        lengthM: 500_000,
        speedKmh: 20,
        intervalS: 30,
        startTime: RECEIVED_AT - 30 * HOUR_MS,
      }),
    ],
  ])('returns implausibleTimes for %s', (_title, points) => {
    expect(checkTrack(points)).toBe('implausibleTimes');
  });

  it.each([
    ['556 m in 1 ms', createDrive({ lengthM: 556, speedKmh: 2e6 })],
    ['300 km/h', createDrive({ speedKmh: 300 })],
    ['5 km/h', createDrive({ speedKmh: 5 })],
    [
      'a jump of 4 km between two points',
      createDrive().map((point, index) =>
        index > 50 ? { ...point, lat: point.lat + 0.036 } : point,
      ),
    ],
  ])('returns implausibleSpeed for %s', (_title, points) => {
    expect(checkTrack(points)).toBe('implausibleSpeed');
  });

  it.each([
    ['two points', createDrive({ lengthM: 556, speedKmh: 60, intervalS: 40 })],
    ['one point per 55 s and 550 m', createDrive({ intervalS: 55 })],
  ])('returns sparsePoints for %s', (_title, points) => {
    expect(checkTrack(points)).toBe('sparsePoints');
  });
});
