import { randomUUID } from 'node:crypto';
import { encodeTrack } from '@rules/trackCodec';
import { getPathLengthM, type Hotspot, type TrackPoint } from '@scoring';
import {
  createHotspot,
  createStraightRoute,
  createTrack,
  TEST_START_TIME,
} from '@scoring/testing/builders';
import type { TripAnalysisDto } from '../dto/trip-analysis.dto';
import type { TripUploadDto } from '../dto/trip.dto';

export const TEST_ROUTE = createStraightRoute({ lengthM: 10_000 });

/**
 * Creates the points of a drive along `route` at 10 m/s, which takes under 17 minutes on
 * `TEST_ROUTE`.
 */
export function createDrivePoints({
  startMinute = 0,
  route = TEST_ROUTE,
} = {}): TrackPoint[] {
  return createTrack(route, {
    startTime: TEST_START_TIME + startMinute * 60_000,
  });
}

export function createTripUpload({
  points = createDrivePoints(),
  ...overrides
}: Partial<TripUploadDto> & { points?: TrackPoint[] } = {}): TripUploadDto {
  const startMs = points.at(0)?.ts ?? TEST_START_TIME;
  const endMs = points.at(-1)?.ts ?? TEST_START_TIME;
  return {
    id: randomUUID(),
    source: 'auto',
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    distanceM: Math.round(getPathLengthM(points)),
    durationS: Math.round((endMs - startMs) / 1000),
    hasFailed: false,
    track: encodeTrack(points),
    label: null,
    isExcluded: false,
    updatedAt: null,
    analysisVersion: overrides.analysis ? 1 : 0,
    analysis: null,
    ...overrides,
  };
}

export function createAnalysis({
  hotspots = [createHotspot({ roadNames: ['J St', '10th St'] })],
  ...overrides
}: Partial<TripAnalysisDto> & { hotspots?: Hotspot[] } = {}): TripAnalysisDto {
  return {
    score: 28,
    band: 'low',
    regionCode: 'US-CA',
    unscoredReason: null,
    datasetVersion: 'version-1',
    measures: {
      distanceM: 10_000,
      coveredShare: 1,
      eRef: 1,
      totalWeight: 2.8,
      exposure: 0.28,
      relativeExposure: 0.28,
      profile: [0, 0.5, 0.06],
    },
    passes: hotspots.map((hotspot, index) => ({
      hotspot,
      offsetM: index * 50.5,
      passedAt: new Date(TEST_START_TIME + index * 5000).toISOString(),
    })),
    feedback: [
      {
        kind: 'highRiskStretch',
        value: null,
        startM: 0,
        endM: 1000,
        roadName: 'J St',
      },
    ],
    saferAlternative: {
      score: 12,
      extraS: -30,
      polyline: '_p~iF~ps|U',
      via: 'L St',
    },
    ...overrides,
  };
}
