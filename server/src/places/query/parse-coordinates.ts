import Coordinates from 'coordinate-parser';

import type { LatLon } from '@scoring';

/** `Coordinates` also accepts bare integers such as "24 19", so two decimals or degree signs are required. */
const COORDINATES_PATTERN =
  /^\W*[NS]?\W*\d+(\.\d|°)[\d\WNS]*[\s,][\WEW]*\d+(\.\d|°)[\d\WEW]*$/i;

/** Parses decimal degrees or degrees, minutes and seconds. Returns null for any other `text`. */
export function parseCoordinates(text: string): LatLon | null {
  if (!COORDINATES_PATTERN.test(text)) return null;
  try {
    const coordinates = new Coordinates(text);
    const [lat, lon] = [coordinates.getLatitude(), coordinates.getLongitude()];
    return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
  } catch {
    // The `Coordinates` constructor throws for malformed `text`.
    return null;
  }
}
