import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import { expect, test } from '../support/fixtures';
import {
  chooseDestination,
  findButton,
  pressSheetButton,
  searchDestination,
  skipPermissionSteps,
} from '../support/planSteps';

const { park, uncoveredTown, britishTown } = SAMPLE_PLACES;

/** Leaves the matching requests unanswered. */
function stallRequests(page, pathname) {
  return page.route(
    (url) => url.pathname === pathname,
    () => undefined,
  );
}

test('plan with routes', async ({ phone, page, captureState }) => {
  await phone.openAsNewDriver();
  await expect(page.getByText('Dots mark the heaviest')).toBeVisible();
  await captureState('plan-idle');

  await chooseDestination(page, park.name);
  await expect(page.getByText('Safer choice', { exact: true })).toBeVisible();
  await captureState('plan-routes');

  await pressSheetButton(page, 'Show more');
  await expect(findButton(page, 'Directions')).toBeVisible();
  await captureState('plan-expanded');

  await findButton(page, 'Directions').click();
  await captureState('plan-directions');
  await findButton(page, 'Back').click();
  await pressSheetButton(page, 'Show less');

  await page.route('**/routes', (route) => route.abort());
  await findButton(page, 'Swap start and destination').click();
  await expect(page.getByText('These are your last routes')).toBeVisible();
  await captureState('plan-error');

  await findButton(page, 'Save plan').click();
  await expect(findButton(page, 'Saved')).toBeVisible();
  await findButton(page, 'Clear route').click();
  await expect(page.getByText('Saved plans')).toBeVisible();
  await captureState('plan-saved');
});

test('plan search', async ({ phone, page, captureState }) => {
  await phone.openAsNewDriver();
  await searchDestination(page, 'mck');
  await expect(
    findButton(page, new RegExp(`^${park.name}`)).first(),
  ).toBeVisible();
  await captureState('plan-search');

  await page.getByRole('textbox', { name: 'Destination' }).fill('Xyzzy Quay');
  await expect(page.getByText('No places match')).toBeVisible();
  await captureState('plan-no-results');
});

test('plan without scores', async ({ phone, page, captureState }) => {
  await phone.openAsNewDriver();
  await chooseDestination(page, uncoveredTown.name);
  await expect(
    page.getByText('Risk scoring not available in this area'),
  ).toBeVisible();
  await captureState('plan-uncovered');

  await chooseDestination(page, britishTown.name);
  await expect(page.getByText('No driving route found')).toBeVisible();
  await captureState('plan-no-route');

  await findButton(page, 'Clear route').click();
  await stallRequests(page, '/routes');
  await chooseDestination(page, park.name);
  await expect(page.getByText('Finding routes')).toBeVisible();
  await captureState('plan-loading');
});

test('plan while downloading', async ({ phone, page, captureState }) => {
  await phone.openAsNewDriver();
  await expect(page.getByText('Dots mark the heaviest')).toBeVisible();
  await stallRequests(page, '/hotspots');
  await page.evaluate(() =>
    fairmile.services.hotspotCache.removeRegion('US-CA'),
  );
  await chooseDestination(page, park.name);
  await expect(
    page.getByText('Getting crash data for California'),
  ).toBeVisible();
  await captureState('plan-downloading');
});

test('plan without location', async ({ phone, page, captureState }) => {
  await phone.openAsNewDriver({ isOnboarded: false });
  await skipPermissionSteps(phone);
  await expect(page.getByText('Start from where you are')).toBeVisible();
  await captureState('plan-permission');

  await page.evaluate(() => fairmile.simulator.setPromptAnswer('denied'));
  await pressSheetButton(page, 'Allow location');
  await expect(page.getByText('Location is off for Fairmile')).toBeVisible();
  await captureState('plan-denied');
});
