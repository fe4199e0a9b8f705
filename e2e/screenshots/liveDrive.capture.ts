import type { Page } from '@playwright/test';

import {
  driveTowardPark,
  startManualDrive,
  startPlannedDrive,
} from '../support/driveSteps';
import { test } from '../support/fixtures';
import { followPlan, getBanner, missNextTurn } from '../support/guidanceSteps';
import { findButton } from '../support/planSteps';

const SEARCH_STEP_M = 120;

async function followPlanToHotspot(page: Page): Promise<void> {
  while (!(await page.getByText(/^Crash hotspot ·/).isVisible())) {
    await followPlan(page, SEARCH_STEP_M);
  }
}

test('captures a drive without a plan', async ({
  page,
  phone,
  captureState,
}) => {
  await phone.openAsNewDriver();
  await page.evaluate(() => fairmile.simulator.setSignal(false));
  await startManualDrive(phone);
  await page.getByText('Finding your position').waitFor();
  await captureState('live-drive-acquiring');

  await driveTowardPark(page, 2200);
  await captureState('live-drive-recording');

  await page.evaluate(() => fairmile.simulator.setBatteryLevel(0.1));
  await page.getByText('Battery below 15%').waitFor();
  await captureState('live-drive-low-battery');
});

test('captures a guided drive', async ({ page, phone, captureState }) => {
  test.slow();
  await phone.openAsNewDriver();
  await startPlannedDrive(phone);
  await getBanner(page).waitFor();
  await captureState('live-drive-planned');

  await followPlanToHotspot(page);
  await captureState('live-drive-hotspot-ahead');

  await findButton(page, 'Show whole route').click();
  await captureState('live-drive-overview');

  await findButton(page, 'Re-center').click();
  await followPlan(page);
  await getBanner(page).getByText('You’ve arrived').waitFor();
  await captureState('live-drive-arrived');

  await findButton(page, 'End drive').click();
  await findButton(page, 'Back').click();
  await findButton(page, 'Turn on warnings').waitFor();
  await captureState('trips-warning-offer');
});

test('captures a missed turn', async ({ page, phone, captureState }) => {
  await phone.openAsNewDriver();
  await startPlannedDrive(phone);
  await getBanner(page).waitFor();
  await followPlan(page, 600);
  await page.route('**/routes', () => undefined);
  await missNextTurn(page);
  await getBanner(page).getByText('Rerouting…').waitFor();
  await captureState('live-drive-rerouting');

  await page.evaluate(() => fairmile.simulator.setOnline(false));
  await getBanner(page).getByText('Back to the route').waitFor();
  await captureState('live-drive-off-route');
});
