import type { LatLon } from '@scoring';

const MID_ATLANTIC_LON = -30;

/** Great Britain is the only covered region east of `MID_ATLANTIC_LON`. */
export function isLeftHandTraffic({ lon }: LatLon): boolean {
  return lon > MID_ATLANTIC_LON;
}
