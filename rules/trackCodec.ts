import type { TrackPoint } from '../scoring/types';
import { decodeRows, encodeRows } from './deltaCodec';
import { parsePosition, UNITS_PER_DEGREE } from './polyline';

const FIELD_COUNT = 6;
const UNITS_PER_METER = 10;
const UNKNOWN_BEARING = -1;

/** Rounds `ts` to 1 ms, `lat` and `lon` to 1e-6°, `speedMps` and `accuracyM` to 0.1, and `bearingDeg` to 1°. */
export function encodeTrack(points: readonly TrackPoint[]): string {
  return encodeRows(points, quantizePoint);
}

/** Throws a RangeError when `text` is malformed or a coordinate is out of range. */
export function decodeTrack(text: string): TrackPoint[] {
  return decodeRows(text, FIELD_COUNT, restorePoint);
}

/** Validates the syntax of `text` as `decodeTrack` does, without allocating its points. */
export function countTrackPoints(text: string): number {
  return decodeRows(text, FIELD_COUNT, () => undefined).length;
}

function quantizePoint(point: TrackPoint): number[] {
  return [
    Math.round(point.ts),
    Math.round(point.lat * UNITS_PER_DEGREE),
    Math.round(point.lon * UNITS_PER_DEGREE),
    Math.round(point.speedMps * UNITS_PER_METER),
    Math.round(point.accuracyM * UNITS_PER_METER),
    point.bearingDeg === null
      ? UNKNOWN_BEARING
      : Math.round(point.bearingDeg) % 360,
  ];
}

function restorePoint(
  fields: readonly number[],
  pointIndex: number,
): TrackPoint {
  const { lat, lon } = parsePosition(fields[1], fields[2], pointIndex);
  return {
    ts: fields[0],
    lat,
    lon,
    speedMps: fields[3] / UNITS_PER_METER,
    accuracyM: fields[4] / UNITS_PER_METER,
    bearingDeg: fields[5] < 0 ? null : fields[5],
  };
}
