import { MAX_TRACK_POINTS } from '@rules/limits';
import { countTrackPoints, decodeTrack } from '@rules/trackCodec';
import { getPathLengthM, MAX_PATH_LENGTH_M, type TrackPoint } from '@scoring';
import { createValidationError } from '../common/api-error';
import { isTimeInRange } from '../common/wire-formats';

function decodePoints(track: string): TrackPoint[] {
  try {
    const pointCount = countTrackPoints(track);
    if (pointCount <= MAX_TRACK_POINTS) return decodeTrack(track);
    throw createValidationError(
      `track must have at most ${MAX_TRACK_POINTS} points, received ${pointCount}`,
    );
  } catch (error) {
    throw error instanceof RangeError
      ? createValidationError(`track: ${error.message}`)
      : error;
  }
}

/** Throws a 422 when `track` is malformed, unordered or above a limit. */
export function assertValidTrack(track: string): void {
  const points = decodePoints(track);
  const invalidIndex = points.findIndex(
    ({ ts }, index) =>
      !isTimeInRange(ts) || (index > 0 && ts < points[index - 1].ts),
  );
  if (invalidIndex >= 0) {
    throw createValidationError(
      `track point ${invalidIndex} has a ts that is out of range or out of order`,
    );
  }
  if (getPathLengthM(points) > MAX_PATH_LENGTH_M) {
    throw createValidationError(
      `track must be at most ${MAX_PATH_LENGTH_M} m long`,
    );
  }
}
