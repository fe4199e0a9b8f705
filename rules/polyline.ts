import type { LatLon } from '../scoring/types';
import { decodeRows, encodeRows } from './deltaCodec';

/** `UNITS_PER_DEGREE` corresponds to precision 6, in which Valhalla encodes route shapes. */
export const UNITS_PER_DEGREE = 1e6;

export function encodePolyline(points: readonly LatLon[]): string {
  return encodeRows(points, ({ lat, lon }) => [
    Math.round(lat * UNITS_PER_DEGREE),
    Math.round(lon * UNITS_PER_DEGREE),
  ]);
}

/** Throws a RangeError when `polyline` is malformed or a coordinate is out of range. */
export function decodePolyline(polyline: string): LatLon[] {
  return decodeRows(polyline, 2, (row, pointIndex) =>
    parsePosition(row[0], row[1], pointIndex),
  );
}

/** Validates `polyline` as `decodePolyline` does, without retaining its points. */
export function countPolylinePoints(polyline: string): number {
  return decodeRows(polyline, 2, (row, pointIndex) => {
    parsePosition(row[0], row[1], pointIndex);
  }).length;
}

export function parsePosition(
  latUnits: number,
  lonUnits: number,
  pointIndex: number,
): LatLon {
  const lat = latUnits / UNITS_PER_DEGREE;
  const lon = lonUnits / UNITS_PER_DEGREE;
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new RangeError(`point ${pointIndex} is not a valid position`);
  }
  return { lat, lon };
}
