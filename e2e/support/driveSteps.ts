import { expect, type Page } from '@playwright/test';

import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import type { Phone } from './Phone';
import { chooseDestination, findButton } from './planSteps';

async function tapStartDrive(page: Page): Promise<void> {
  await findButton(page, 'Start drive').click();
  await expect(findButton(page, 'End drive')).toBeVisible();
}

export async function startManualDrive(phone: Phone): Promise<void> {
  await phone.openTab('Trips');
  await tapStartDrive(phone.page);
}

export async function startPlannedDrive({ page }: Phone): Promise<void> {
  await chooseDestination(page, SAMPLE_PLACES.park.name);
  await expect(page.getByText('Safer choice')).toBeVisible();
  await tapStartDrive(page);
}

/** Simulates the first `untilM` of the fastest route to `SAMPLE_PLACES.park`, without ending the drive. */
export function driveTowardPark(page: Page, untilM: number): Promise<void> {
  return page.evaluate(
    ([park, distanceM]) =>
      fairmile.simulator.driveTo(park, { untilM: distanceM }),
    [SAMPLE_PLACES.park, untilM] as const,
  );
}
