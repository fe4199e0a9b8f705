import { driveTowardPark } from '../support/driveSteps';
import { test } from '../support/fixtures';
import { findButton } from '../support/planSteps';

test('captures the permission steps', async ({ page, phone, captureState }) => {
  await phone.openAsNewDriver({ isOnboarded: false });
  await page.getByText('Start where you are').waitFor();
  await captureState('permissions-foreground');

  await findButton(page, 'Continue').click();
  await page.getByText('Record drives without lifting a finger').waitFor();
  await captureState('permissions-background');

  await page.evaluate(() => fairmile.simulator.setPromptAnswer('denied'));
  await findButton(page, 'Continue').click();
  await findButton(page, 'Open phone settings').waitFor();
  await captureState('permissions-denied');

  await findButton(page, 'Continue without it').click();
  await page.getByText('Catch drives sooner').waitFor();
  await captureState('permissions-motion');
});

test('captures the notices after a revocation', async ({
  page,
  phone,
  captureState,
}) => {
  await phone.openAsNewDriver();
  await phone.openTab('Trips');
  await driveTowardPark(page, 3000);

  await page.evaluate(() => fairmile.simulator.revokePermission('background'));
  await page.getByText('Recording stopped').waitFor();
  await captureState('trips-revoked');

  await phone.openTab('Settings');
  await page.getByText('Set location to “Always”').waitFor();
  await captureState('settings-detection-blocked');
});
