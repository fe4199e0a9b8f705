import type { LatLon } from '@scoring';
import { parseDegrees } from './parse-cell';
import type { TableRow } from './table-row';

/**
 * Returns null when a coordinate of `row` is blank or the position is 0,0. Longitude 0 alone is
 * valid in London.
 */
export function parsePosition(
  row: TableRow<'latitude' | 'longitude'>,
): LatLon | null {
  const lat = row.parseCell('latitude', parseDegrees);
  const lon = row.parseCell('longitude', parseDegrees);
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return null;
  return { lat, lon };
}
