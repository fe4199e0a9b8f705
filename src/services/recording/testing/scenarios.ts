import { createParkedFix, GpsTrace } from '@dev/simulator/GpsTrace';
import {
  SimulatedPhone,
  type PhoneOptions,
} from '@dev/simulator/SimulatedPhone';
import {
  createRegion,
  TEST_ORIGIN,
  TEST_START_TIME,
} from '@scoring/testing/builders';

import type { LocationFix } from '@/platform/recording';
import type { LiveDrive } from '@/services/recording/recorderStatus';
import type { TripDetail } from '@/services/trips/Trip';

export const MINUTE_MS = 60_000;
export const PARKED_FIX = createParkedFix(TEST_ORIGIN, TEST_START_TIME);

export function createPhone(
  options: Partial<PhoneOptions> = {},
): Promise<SimulatedPhone> {
  return SimulatedPhone.create({
    parkedFix: PARKED_FIX,
    regions: [createRegion()],
    ...options,
  });
}

export function createTrace(): GpsTrace {
  return new GpsTrace(PARKED_FIX, PARKED_FIX.ts);
}

/** Plays the trace that `script` builds from the current position and time of `phone`. */
export function playTrace(
  phone: SimulatedPhone,
  script: (trace: GpsTrace) => GpsTrace,
): Promise<void> {
  const { position } = phone.platform.location.getValue();
  return phone.playFixes(
    script(new GpsTrace(position, phone.clock.getTime())).fixes,
  );
}

/** Delivers each batch at the `ts` of its latest fix, regardless of the active subscriptions. */
export async function deliverBatches(
  phone: SimulatedPhone,
  batches: LocationFix[][],
): Promise<void> {
  for (const fixes of batches) {
    await phone.clock.advanceTo(Math.max(...fixes.map((fix) => fix.ts)));
    await phone.platform.location.deliverEvent({ kind: 'fixes', fixes });
  }
}

export function splitIntoBatches(
  fixes: LocationFix[],
  batchSize: number,
): LocationFix[][] {
  return Array.from(
    { length: Math.ceil(fixes.length / batchSize) },
    (_, index) => fixes.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/**
 * Advances `phone.clock` past the longest drive timeout, calls `runPeriodicTask`, and lists the
 * trips.
 */
export async function listTripsAfterTimeouts(
  phone: SimulatedPhone,
): Promise<TripDetail[]> {
  await phone.clock.advanceBy(31 * MINUTE_MS);
  await phone.runPeriodicTask();
  return phone.listTrips();
}

export async function recordTrips(
  fixes: LocationFix[],
  options?: Partial<PhoneOptions>,
): Promise<TripDetail[]> {
  const phone = await createPhone(options);
  await phone.playFixes(fixes);
  return listTripsAfterTimeouts(phone);
}

/** Returns the `distanceM` of each of `trips` in kilometers, rounded to 0.1. */
export function listDistancesKm(trips: TripDetail[]): number[] {
  return trips.map((trip) => Math.round(trip.distanceM / 100) / 10);
}

export async function getLiveDrive(
  phone: SimulatedPhone,
): Promise<LiveDrive | null> {
  return (await phone.services.recorder.getStatus()).drive;
}

export function isGpsOn(phone: SimulatedPhone): boolean {
  return phone.platform.location.getValue().gps !== null;
}

export function listNotificationTitles(phone: SimulatedPhone): string[] {
  return phone.platform.notifications.shown.map(({ title }) => title);
}

export function createFiveKmFixes(): LocationFix[] {
  return createTrace().moveStraight(5000).stayParked(30).fixes;
}

export async function recordBatches(
  batches: LocationFix[][],
): Promise<TripDetail[]> {
  const phone = await createPhone();
  await deliverBatches(phone, batches);
  return listTripsAfterTimeouts(phone);
}
