import { decode, encode } from '@googlemaps/polyline-codec';

import type { LatLon } from '@scoring';

const POLYLINE_PRECISION = 6;

export function encodePolyline(points: readonly LatLon[]): string {
  return encode(
    points.map(({ lat, lon }) => [lat, lon]),
    POLYLINE_PRECISION,
  );
}

export function decodePolyline(polyline: string): LatLon[] {
  return decode(polyline, POLYLINE_PRECISION).map(([lat, lon]) => ({
    lat,
    lon,
  }));
}
