import { getDistanceM, interpolatePoint } from './geodesy';
import type { LatLon } from './types';

/**
 * `MAX_PATH_LENGTH_M` bounds the memory and time of `subdividePath`. For comparison, the route from
 * Seattle to Key West is 5,600 km long.
 */
export const MAX_PATH_LENGTH_M = 10_000_000;

/** A chord of length `MAX_SEGMENT_LENGTH_M` deviates from its arc by about a millimeter. */
const MAX_SEGMENT_LENGTH_M = 250;

/** A segment below `SHORT_SEGMENT_SPAN_DEG` is shorter than `MAX_SEGMENT_LENGTH_M` at any latitude. */
const SHORT_SEGMENT_SPAN_DEG = 0.002;

/** Validates `points`, and splits each segment longer than `MAX_SEGMENT_LENGTH_M` along its great circle. */
export function subdividePath(points: readonly LatLon[]): LatLon[] {
  const output: LatLon[] = [];
  let subdividedM = 0;
  for (let index = 0; index < points.length; index++) {
    const end = points[index];
    const { lat, lon } = end;
    // The message omits `lat` and `lon`, because coordinates must not be logged.
    if (!(lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180)) {
      throw new RangeError(
        `points[${index}] must have lat from -90 to 90 and lon from -180 to 180`,
      );
    }

    const start = index > 0 ? points[index - 1] : end;
    const deltaLat = lat - start.lat;
    const deltaLon = lon - start.lon;
    const squaredSpan = deltaLat * deltaLat + deltaLon * deltaLon;
    if (squaredSpan > SHORT_SEGMENT_SPAN_DEG * SHORT_SEGMENT_SPAN_DEG) {
      const lengthM = getDistanceM(start, end);
      subdividedM += lengthM;
      if (subdividedM > MAX_PATH_LENGTH_M) {
        throw new RangeError(
          `path length must be at most ${MAX_PATH_LENGTH_M} m`,
        );
      }
      const partCount = Math.ceil(lengthM / MAX_SEGMENT_LENGTH_M);
      for (let part = 1; part < partCount; part++) {
        output.push(interpolatePoint(start, end, part / partCount));
      }
    }
    output.push(end);
  }
  return output;
}
