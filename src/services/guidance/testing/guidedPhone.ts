import { createParkedFix } from '@dev/simulator/GpsTrace';
import {
  SimulatedPhone,
  type PhoneOptions,
} from '@dev/simulator/SimulatedPhone';
import { TEST_ORIGIN, TEST_START_TIME } from '@scoring/testing/builders';

import type { DrivePlan } from '../DrivePlan';

export function createParkedPhone(
  options: Partial<PhoneOptions> = {},
): Promise<SimulatedPhone> {
  return SimulatedPhone.create({
    parkedFix: createParkedFix(TEST_ORIGIN, TEST_START_TIME - 1000),
    preferences: { units: 'kilometres' },
    ...options,
  });
}

/** Starts `plan`, and moves the app to the background as a locked screen does. */
export async function startGuidedDrive(
  plan: DrivePlan,
  options?: Partial<PhoneOptions>,
): Promise<SimulatedPhone> {
  const phone = await createParkedPhone(options);
  await phone.setForeground(true);
  await phone.services.recorder.startManualDrive(plan);
  await phone.setForeground(false);
  return phone;
}

export function listSpokenTexts(phone: SimulatedPhone): string[] {
  return phone.platform.speech.transcript.map(({ text }) => text);
}
