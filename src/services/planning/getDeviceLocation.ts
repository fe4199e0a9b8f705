import type { LatLon } from '@scoring';

import type { AppServices } from '@/services/createServices';

export type LocationErrorCode = 'undetermined' | 'denied' | 'noSignal';

export type DeviceLocation =
  | { position: LatLon; problem: null }
  | { position: null; problem: LocationErrorCode };

/** Never shows the system's prompt. */
export async function getDeviceLocation({
  location,
  permissions,
}: Pick<AppServices, 'location' | 'permissions'>): Promise<DeviceLocation> {
  const { foreground, isLocationEnabled } = await permissions.getStatus();
  if (!isLocationEnabled) return { position: null, problem: 'denied' };
  if (foreground !== 'granted') return { position: null, problem: foreground };
  const fix = await location.getCurrentPosition();
  return fix
    ? { position: { lat: fix.lat, lon: fix.lon }, problem: null }
    : { position: null, problem: 'noSignal' };
}
