import { MAX_TRACK_POINTS } from '@rules/limits';
import { decodeTrack } from '@rules/trackCodec';
import { buildTrackPath, MAX_PATH_LENGTH_M, type TrackPoint } from '@scoring';
import { createValidationError } from '../common/api-error';
import { isTimeInRange } from '../common/wire-formats';

function decodePoints(track: string): TrackPoint[] {
  try {
    return decodeTrack(track);
  } catch (error) {
    if (error instanceof RangeError) throw createValidationError(error.message);
    throw error;
  }
}

/** Decodes `track`, and throws a 422 when it is malformed, unordered or above a limit. */
export function parseTrack(track: string): TrackPoint[] {
  const points = decodePoints(track);
  if (points.length > MAX_TRACK_POINTS) {
    throw createValidationError(
      `track must have at most ${MAX_TRACK_POINTS} points, received ${points.length}`,
    );
  }
  const invalidIndex = points.findIndex(
    ({ ts }, index) =>
      !isTimeInRange(ts) || (index > 0 && ts < points[index - 1].ts),
  );
  if (invalidIndex >= 0) {
    throw createValidationError(
      `track point ${invalidIndex} has a ts that is out of range or out of order`,
    );
  }
  if (buildTrackPath(points).distanceM > MAX_PATH_LENGTH_M) {
    throw createValidationError(
      `track must be at most ${MAX_PATH_LENGTH_M} m long`,
    );
  }
  return points;
}
