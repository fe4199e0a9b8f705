import type { Page } from '@playwright/test';

import { decodeTrack } from '@rules/trackCodec';

import { driveTowardPark, startManualDrive } from './support/driveSteps';
import { expect, test } from './support/fixtures';
import { findButton } from './support/planSteps';
import { listServerTrips } from './support/stack';
import { getTripRow } from './support/tripList';

const DETECTION_OFF_BANNER = 'Automatic trip detection off – tap to enable';

function openLiveDrive(page: Page): Promise<void> {
  return findButton(page, /^Recording drive/).click();
}

test('acceptance check 4: saves one trip after 70 s at 20 km/h and a 5-minute stop', async ({
  page,
  phone,
}) => {
  await phone.openAsNewDriver();
  await phone.openTab('Trips');

  await page.evaluate(() => fairmile.simulator.runAcceptanceCheck4());

  await expect(getTripRow(page, /0\.3\smi.*Risk score/)).toHaveCount(1);
  await expect(page.getByText('Recording drive')).toHaveCount(0);
});

test('acceptance check 5: a drive of 0.3 km saves no trip', async ({
  page,
  phone,
}) => {
  await phone.openAsNewDriver();

  await page.evaluate(() => fairmile.simulator.runAcceptanceCheck5());

  await phone.openTab('Trips');
  await expect(page.getByText('No drives yet')).toBeVisible();
});

test('acceptance check 6: Battery saver spaces track points at least 15 s apart', async ({
  page,
  phone,
}) => {
  const credentials = await phone.openAsNewDriver();
  await phone.openTab('Settings');
  await page.getByRole('radio', { name: 'Battery saver' }).click();
  await page
    .getByRole('radio', { name: 'Battery saver', checked: true })
    .waitFor();

  await driveTowardPark(page, 3000);
  await page.evaluate(() => fairmile.simulator.stayParked());
  await page.evaluate(() => fairmile.services.sync.syncNow());

  const [{ track }] = await listServerTrips(credentials);
  const points = decodeTrack(track);
  const intervalsMs = points
    .slice(1)
    .map((point, index) => point.ts - points[index].ts);
  expect(intervalsMs.length).toBeGreaterThan(10);
  expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(15_000);
});

test('acceptance check 11: revoking background location during a drive fails the trip, with a notice', async ({
  page,
  phone,
}) => {
  await phone.openAsNewDriver();
  await driveTowardPark(page, 1500);
  await openLiveDrive(page);

  await page.evaluate(() => fairmile.simulator.revokePermission('background'));

  await expect(
    page.getByText('Location access was turned off during your drive'),
  ).toBeVisible();
  await expect(getTripRow(page, 'Recording failed')).toHaveCount(1);
});

test('onboarding requests the foreground, background and motion permissions, then opens Plan', async ({
  page,
  phone,
}) => {
  await phone.openAsNewDriver({ isOnboarded: false });

  for (const title of [
    'Start where you are',
    'Record drives without lifting a finger',
    'Catch drives sooner',
  ]) {
    await page.getByRole('heading', { name: title }).waitFor();
    await findButton(page, 'Continue').click();
  }

  await expect(page.getByRole('tab', { name: 'Plan' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('the detection-off banner is removed when the background permission is granted', async ({
  page,
  phone,
}) => {
  await phone.openAsNewDriver({ deniedPermission: 'background' });
  await phone.openTab('Trips');
  await findButton(page, DETECTION_OFF_BANNER).click();
  await findButton(page, 'Open phone settings').waitFor();

  await page.evaluate(() => fairmile.simulator.grantPermissions());

  await expect(page.getByText('No drives yet')).toBeVisible();
  await expect(page.getByText(DETECTION_OFF_BANNER)).toHaveCount(0);
});

test('a manual drive without the background permission persists across a restart and is scored', async ({
  page,
  phone,
}) => {
  await phone.openAsNewDriver({ deniedPermission: 'background' });
  await startManualDrive(phone);
  await driveTowardPark(page, 2000);

  await phone.restartApp();
  await phone.openTab('Insights');
  await openLiveDrive(page);
  await page.getByText('1.2 mi', { exact: true }).waitFor();
  await findButton(page, 'End drive').click();

  await expect(findButton(page, 'Why this score?')).toBeVisible();
});

test('ending a drive below the minimum distance discards it with a toast', async ({
  page,
  phone,
}) => {
  await phone.openAsNewDriver();
  await startManualDrive(phone);

  await findButton(page, 'End drive').click();

  await expect(
    page.getByText('That drive was too short to save'),
  ).toBeVisible();
  await expect(page.getByText('No drives yet')).toBeVisible();
});

test('"Start drive" displays a dialog when the foreground permission is denied', async ({
  page,
  phone,
}) => {
  await phone.openAsNewDriver({ deniedPermission: 'foreground' });
  await phone.openTab('Trips');

  await findButton(page, 'Start drive').click();

  await expect(
    page.getByText('Allow location access while you use the app'),
  ).toBeVisible();
});

test('the simulator panel plays a GPS trace that is recorded as a drive', async ({
  page,
  phone,
}) => {
  await phone.openAsNewDriver({ config: { isPanelVisible: true } });
  await phone.openTab('Trips');
  await findButton(page, 'Simulator').click();

  await page.getByLabel('Speed-up').selectOption('Infinity');
  await findButton(page, 'Check 4').click();

  await expect(getTripRow(page, /0\.3\smi/)).toHaveCount(1);
});
