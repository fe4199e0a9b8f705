import {
  driveTowardPark,
  startManualDrive,
  startPlannedDrive,
} from '../support/driveSteps';
import { expect, test } from '../support/fixtures';
import { findButton } from '../support/planSteps';

test('the permission steps', async ({ page, phone, captureState }) => {
  await phone.openAsNewDriver({ isOnboarded: false });
  await expect(page.getByText('Start where you are')).toBeVisible();
  await captureState('permissions-foreground');

  await findButton(page, 'Continue').click();
  await expect(
    page.getByText('Record drives without lifting a finger'),
  ).toBeVisible();
  await captureState('permissions-background');

  await page.evaluate(() => fairmile.simulator.setPromptAnswer('denied'));
  await findButton(page, 'Continue').click();
  await expect(findButton(page, 'Open phone settings')).toBeVisible();
  await captureState('permissions-denied');

  await findButton(page, 'Continue without it').click();
  await expect(page.getByText('Catch drives sooner')).toBeVisible();
  await captureState('permissions-motion');
});

test('a manual drive', async ({ page, phone, captureState }) => {
  await phone.openAsNewDriver();
  await page.evaluate(() => fairmile.simulator.setSignal(false));
  await startManualDrive(phone);
  await expect(page.getByText('Finding your position')).toBeVisible();
  await captureState('live-drive-acquiring');

  await driveTowardPark(page, 3000);
  await expect(page.getByTestId('map-line-driven')).toBeAttached();
  await captureState('live-drive-recording');

  await page.evaluate(() => fairmile.simulator.setBatteryLevel(0.1));
  await expect(page.getByText('Battery below 15%')).toBeVisible();
  await captureState('live-drive-low-battery');

  await page.evaluate(() => fairmile.simulator.revokePermission('background'));
  await expect(page.getByText('Recording stopped')).toBeVisible();
  await captureState('trips-revoked');

  await phone.openTab('Settings');
  await expect(page.getByText('Set location to “Always”')).toBeVisible();
  await captureState('settings-detection-blocked');
});

test('a planned drive', async ({ page, phone, captureState }) => {
  await phone.openAsNewDriver();
  await startPlannedDrive(phone);
  await page.evaluate(() => fairmile.simulator.drivePlan({ untilM: 1900 }));
  await expect(page.getByText('Crash hotspot in')).toBeVisible();
  await captureState('live-drive-planned');

  await page.evaluate(() => fairmile.simulator.driveStraight(200, 135));
  await expect(page.getByText('You’ve left the planned route')).toBeVisible();
  await captureState('live-drive-off-route');

  await findButton(page, 'Minimise, and keep recording').click();
  await expect(page.getByText('Recording drive')).toBeVisible();
  await captureState('plan-recording');
});
