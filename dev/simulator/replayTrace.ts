import type { LocationFix } from '@/platform/recording';
import type { TripDetail } from '@/services/trips/Trip';

import { SimulatedPhone, type PhoneOptions } from './SimulatedPhone';

const FINAL_IDLE_DURATION_MS = 30 * 60_000;

export interface ReplayResult {
  trips: TripDetail[];
  gpsOnMs: number;
}

/** Parks the phone at the first fix, plays the rest in time order, then waits 30 minutes. */
export async function replayTrace(
  [parkedFix, ...fixes]: readonly LocationFix[],
  options: Omit<PhoneOptions, 'parkedFix'> = {},
): Promise<ReplayResult> {
  fixes.sort((first, second) => first.ts - second.ts);
  const ts = Math.min(parkedFix.ts, fixes[0]?.ts ?? Infinity);
  const phone = await SimulatedPhone.create({
    ...options,
    parkedFix: { ...parkedFix, ts },
  });
  await phone.playFixes(fixes);
  await phone.clock.advanceBy(FINAL_IDLE_DURATION_MS);
  // Scores any trip that left the regions downloaded so far.
  await phone.services.sync.syncNow();
  return {
    trips: await phone.listTrips(),
    gpsOnMs: phone.platform.location.getGpsOnMs(),
  };
}
