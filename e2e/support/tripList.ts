import type { Locator, Page } from '@playwright/test';

import type { Credentials } from '@dev/seed/sampleDrivers';

import type { Phone } from './Phone';

/** Signs in as the `commuter` sample driver, and opens the Trips tab. */
export async function openCommuterTrips(phone: Phone): Promise<Credentials> {
  const credentials = await phone.openAsSampleDriver('commuter');
  await phone.openTab('Trips');
  return credentials;
}

/** `text` is matched against the row's accessibility label: name, metrics, score and tags. */
export function getTripRow(page: Page, text: string | RegExp): Locator {
  return page.getByTestId('trip-list').getByRole('button', { name: text });
}

export async function swipeLeft(row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('row must be visible');
  const { mouse } = row.page();
  const y = box.y + box.height / 2;
  await mouse.move(box.x + box.width - 20, y);
  await mouse.down();
  await mouse.move(box.x + box.width - 180, y, { steps: 8 });
  await mouse.up();
}
