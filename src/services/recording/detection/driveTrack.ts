import { v5 as createNameUuid } from 'uuid';

import { buildTrackPath, type TrackPoint } from '@scoring';

import type { LocationFix } from '@/platform/recording';
import type { RecordedTrip } from '@/services/trips/Trip';

import { preserveCorners } from './cornerPreservation';
import type { EndedDrive } from './detectionState';
import { getDriveMode, replayFixes, type Drive, type Replay } from './drive';
import { meetsSamplingIntervals } from './driveProgress';
import { findDrivingSegments, type DrivingSegment } from './drivingSegments';
import {
  MIN_RECORDING_DURATION_MS,
  MIN_TRIP_DISTANCE_M,
  SAMPLING_BY_MODE,
} from './thresholds';
import { findOrigin } from './tripOrigin';

/**
 * Returns one trip for each `DrivingSegment` of a detected drive, and at most one for a manual
 * drive. The minimum distance and duration do not apply to the last trip of a failed drive.
 */
export function buildRecordedTrips(
  { drive, closedAt, hasFailed }: EndedDrive,
  fixes: readonly LocationFix[],
): RecordedTrip[] {
  const tracks = buildTracks(drive, replayFixes(drive, fixes));
  if (hasFailed && tracks.length === 0) tracks.push([]);

  return tracks
    .map((points, index) => ({
      // `id` is derived from `drive.id` and `index`, so that saving the trips again after a process
      // crash is idempotent.
      id:
        index === 0
          ? drive.id
          : createNameUuid(`${drive.id}/${index}`, createNameUuid.URL),
      source: drive.source,
      startedAt: points.at(0)?.ts ?? drive.openedAt,
      endedAt: points.at(-1)?.ts ?? drive.openedAt,
      points,
      hasFailed: hasFailed && index === tracks.length - 1,
    }))
    .filter(
      (trip) =>
        trip.hasFailed ||
        (buildTrackPath(trip.points).distanceM >= MIN_TRIP_DISTANCE_M &&
          closedAt - Math.min(trip.startedAt, drive.openedAt) >=
            MIN_RECORDING_DURATION_MS),
    );
}

function buildTracks(drive: Drive, replay: Replay): TrackPoint[][] {
  const segments = findDrivingSegments(
    replay.positions,
    SAMPLING_BY_MODE[getDriveMode(drive)].distanceM,
  );
  if (segments.length === 0) return [];

  const groups =
    drive.source === 'manual'
      ? [segments]
      : segments.map((segment) => [segment]);
  const tracks = groups.map((group) => buildTrack(drive, replay, group));
  const origin = findOrigin(drive, replay.positions[0], segments[0].departure);
  if (origin) tracks[0].unshift(origin);
  return tracks;
}

function buildTrack(
  drive: Drive,
  { points, positions }: Replay,
  segments: DrivingSegment[],
): TrackPoint[] {
  const clipToSegments = (source: TrackPoint[]): TrackPoint[] =>
    segments.flatMap(({ departure, arrival }) => [
      departure,
      ...source.filter(({ ts }) => ts > departure.ts && ts < arrival.ts),
      arrival,
    ]);

  const track = samplePoints(drive, clipToSegments(points));
  const isAlwaysSaver = track.every(
    ({ ts }, index) => index === 0 || getDriveMode(drive, ts) === 'saver',
  );
  return isAlwaysSaver
    ? preserveCorners(track, clipToSegments(positions), SAMPLING_BY_MODE.saver)
    : track;
}

/** Drops the `points` that violate the sampling intervals. The last point replaces its predecessor if necessary. */
function samplePoints(drive: Drive, points: TrackPoint[]): TrackPoint[] {
  const canFollow = (previous: TrackPoint, point: TrackPoint): boolean =>
    meetsSamplingIntervals(
      previous,
      point,
      SAMPLING_BY_MODE[getDriveMode(drive, point.ts)],
    );

  const track = [points[0]];
  for (const point of points) {
    if (canFollow(track[track.length - 1], point)) track.push(point);
  }
  const arrival = points[points.length - 1];
  if (track.length > 1 && canFollow(track[track.length - 2], arrival))
    track[track.length - 1] = arrival;
  return track;
}
