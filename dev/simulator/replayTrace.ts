import type { LocationFix } from '@/platform/recording';
import type { Announcement } from '@/services/guidance/advanceGuidance';
import type { DrivePlan } from '@/services/guidance/DrivePlan';
import { downloadRouteRegions } from '@/services/planning/scoreRouteOptions';
import type { TripDetail } from '@/services/trips/Trip';

import { SimulatedPhone, type PhoneOptions } from './SimulatedPhone';

const FINAL_IDLE_DURATION_MS = 30 * 60_000;

interface ReplayOptions extends Omit<PhoneOptions, 'parkedFix'> {
  /**
   * `plan` starts a guided drive at the first fix. The drive runs offline, because a reroute needs
   * the server.
   */
  plan?: DrivePlan;
  warnsOnEveryDrive?: boolean;
  /** `batteryLevel` is a fraction from 0 to 1. */
  batteryLevel?: number;
}

interface ReplayResult {
  announcements: Announcement[];
  trips: TripDetail[];
  gpsOnMs: number;
}

/**
 * Starts a `SimulatedPhone` at `parkedFix`, plays `fixes` in time order, then advances the clock by
 * 30 minutes.
 */
export async function replayTrace(
  [parkedFix, ...fixes]: readonly LocationFix[],
  {
    plan,
    warnsOnEveryDrive = false,
    batteryLevel,
    ...options
  }: ReplayOptions = {},
): Promise<ReplayResult> {
  fixes.sort((first, second) => first.ts - second.ts);
  const ts = Math.min(parkedFix.ts, fixes[0]?.ts ?? Infinity);
  const announcements: Announcement[] = [];
  const phone = await SimulatedPhone.create({
    ...options,
    parkedFix: { ...parkedFix, ts },
    onProcessStart: ({ guidance }) =>
      guidance.announcements.subscribe((announcement) =>
        announcements.push(announcement),
      ),
  });
  await phone.services.guidanceSettings.setWarnsOnEveryDrive(warnsOnEveryDrive);
  if (batteryLevel !== undefined)
    phone.platform.battery.updateValue({ level: batteryLevel });
  if (plan) await startOfflineDrive(phone, plan);

  await phone.playFixes(fixes);
  phone.platform.network.setOnline(true);
  await phone.clock.advanceBy(FINAL_IDLE_DURATION_MS);
  // `runPeriodicTask` closes a drive whose deadline has passed, and runs the sync that scores the
  // trip.
  await phone.runPeriodicTask();
  return {
    announcements,
    trips: await phone.listTrips(),
    gpsOnMs: phone.platform.location.getGpsOnMs(),
  };
}

async function startOfflineDrive(
  phone: SimulatedPhone,
  plan: DrivePlan,
): Promise<void> {
  await downloadRouteRegions(phone.services.hotspotCache, [plan.route]);
  phone.platform.network.setOnline(false);
  await phone.setForeground(true);
  await phone.services.recorder.startManualDrive(plan);
  await phone.setForeground(false);
}
