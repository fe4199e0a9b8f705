import type { LatLon } from '@scoring';

import type { AppServices } from '@/services/createServices';

export type LocationErrorCode = 'undetermined' | 'denied' | 'noSignal';

export type DeviceLocation =
  | { position: LatLon; errorCode: null }
  | { position: null; errorCode: LocationErrorCode };

/** Reads `PermissionStatus` without calling `requestPermission`. */
export async function getDeviceLocation({
  location,
  permissions,
}: Pick<AppServices, 'location' | 'permissions'>): Promise<DeviceLocation> {
  const { foreground, isLocationEnabled } = await permissions.getStatus();
  if (!isLocationEnabled) return { position: null, errorCode: 'denied' };
  if (foreground !== 'granted')
    return { position: null, errorCode: foreground };
  const fix = await location.getCurrentPosition();
  return fix
    ? { position: { lat: fix.lat, lon: fix.lon }, errorCode: null }
    : { position: null, errorCode: 'noSignal' };
}
