import type { Page } from '@playwright/test';

import { startPlannedDrive } from './support/driveSteps';
import { expect, test } from './support/fixtures';
import {
  followPlan,
  getBanner,
  listSpokenTexts,
  missNextTurn,
} from './support/guidanceSteps';
import { findButton } from './support/planSteps';
import { getTripRow } from './support/tripList';

function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate(
    (value) => fairmile.simulator.setOnline(value),
    isOnline,
  );
}

function waitForTurnBanner(page: Page): Promise<void> {
  return getBanner(page)
    .getByText(/^(Now|[\d.]+\s(ft|mi))$/)
    .waitFor();
}

test.beforeEach(async ({ page, phone }) => {
  await phone.openAsNewDriver();
  await startPlannedDrive(phone);
  await waitForTurnBanner(page);
});

test('a drive with a missed turn reroutes, arrives and opens the scored trip', async ({
  page,
}) => {
  await followPlan(page, 600);
  await missNextTurn(page);
  await waitForTurnBanner(page);
  await followPlan(page);
  await getBanner(page).getByText('You’ve arrived').waitFor();

  await findButton(page, 'End drive').click();

  await expect(findButton(page, 'Why this score?')).toBeVisible();
  expect((await listSpokenTexts(page)).join('\n')).toMatch(
    /^Drive .*\nRerouting\.\n.*[Tt]urn (left|right).*destination/s,
  );
});

test('a missed turn while offline reroutes after a reconnect', async ({
  page,
}) => {
  await followPlan(page, 600);
  await setOnline(page, false);
  await missNextTurn(page);
  await getBanner(page).getByText('Back to the route').waitFor();

  await setOnline(page, true);

  await expect(getBanner(page).getByText('Back to the route')).toBeHidden();
  await expect(getBanner(page).getByText('Rerouting…')).toBeHidden();
  expect(
    (await listSpokenTexts(page)).filter((text) => text.includes('offline')),
  ).toHaveLength(1);
});

test('guidance and the mute setting persist across an app restart', async ({
  page,
  phone,
}) => {
  await followPlan(page, 300);
  await findButton(page, 'Mute voice').click();
  await findButton(page, 'Unmute voice').waitFor();

  await phone.restartApp();
  await findButton(page, /^Recording/).click();
  await waitForTurnBanner(page);
  await followPlan(page, 600);

  await expect(findButton(page, 'Unmute voice')).toBeVisible();
  expect(await listSpokenTexts(page)).toEqual([]);
});

test('"Re-center" returns from the overview to the follow camera', async ({
  page,
}) => {
  const destination = page
    .getByRole('group', { name: 'Map of your drive' })
    .getByTestId('map-marker-destination');
  await findButton(page, 'Show whole route').click();
  await destination.hover({ force: true });

  await findButton(page, 'Re-center').click();

  await expect(destination).not.toBeInViewport();
});

test('a drag of the map displays "Re-center"', async ({ page }) => {
  await page.mouse.move(120, 400);
  await page.mouse.down();
  await page.mouse.move(180, 440, { steps: 4 });
  await page.mouse.up();

  await expect(findButton(page, 'Re-center')).toBeVisible();
});

test('ending the drive after arrival returns to Trips and resets Plan', async ({
  page,
  phone,
}) => {
  await followPlan(page);
  await getBanner(page).getByText('You’ve arrived').waitFor();

  await findButton(page, 'End drive').click();
  await findButton(page, 'Back').click();
  await getTripRow(page, /Risk score/).waitFor();
  await phone.openTab('Plan');

  await expect(findButton(page, 'Where to?')).toBeVisible();
});

test('accepting the offer after a drive enables hotspot warnings in Settings', async ({
  page,
  phone,
}) => {
  await findButton(page, 'End drive').click();
  await phone.openTab('Trips');

  await findButton(page, 'Turn on warnings').click();
  await phone.openTab('Settings');

  await expect(
    page.getByRole('switch', { name: 'Hotspot warnings on every drive' }),
  ).toBeChecked();
});
