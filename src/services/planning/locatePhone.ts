import type { LatLon } from '@scoring';

import type { AppServices } from '@/services/createServices';

export type LocationProblem = 'undetermined' | 'denied' | 'noSignal';

export type PhoneLocation =
  | { position: LatLon; problem: null }
  | { position: null; problem: LocationProblem };

/** Never shows the system's prompt. */
export async function locatePhone({
  location,
  permissions,
}: Pick<AppServices, 'location' | 'permissions'>): Promise<PhoneLocation> {
  const { foreground, isLocationEnabled } = await permissions.getStatus();
  if (!isLocationEnabled) return { position: null, problem: 'denied' };
  if (foreground !== 'granted') return { position: null, problem: foreground };
  const fix = await location.getCurrentPosition();
  return fix
    ? { position: { lat: fix.lat, lon: fix.lon }, problem: null }
    : { position: null, problem: 'noSignal' };
}
