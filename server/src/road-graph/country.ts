import type { CountryCode } from '@rules/regions';
import { type Bounds, isInBounds, type LatLon } from '@scoring';

/**
 * `COUNTRY_BOUNDS` needs only bounding boxes, because `findCountryAt` only selects a graph and the
 * boxes are disjoint.
 */
const COUNTRY_BOUNDS: Record<CountryCode, Bounds> = {
  GB: { west: -8.7, south: 49.8, east: 1.8, north: 61 },
  US: { west: -180, south: 17.5, east: -64.5, north: 72 },
};

export function findCountryAt(point: LatLon): CountryCode | undefined {
  const countryCodes = Object.keys(COUNTRY_BOUNDS) as CountryCode[];
  return countryCodes.find((code) => isInBounds(point, COUNTRY_BOUNDS[code]));
}
