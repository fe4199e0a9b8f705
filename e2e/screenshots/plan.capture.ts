import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import { expect, test } from '../support/fixtures';
import {
  addStop,
  chooseDestination,
  findButton,
  markFreewaysOmitted,
  planCommute,
  planToMarket,
  pressSheetButton,
  saveCommute,
  skipPermissionSteps,
  waitForScores,
} from '../support/planSteps';

const { gym, park, college, uncoveredTown, britishTown } = SAMPLE_PLACES;

/** Keeps every request to `pathname` pending. */
function stallRequests(page, pathname) {
  return page.route(
    (url) => url.pathname === pathname,
    () => undefined,
  );
}

test('captures the plan-idle state', async ({ phone, page, captureState }) => {
  await phone.openAsNewDriver();

  await expect(page.getByText('Dots mark')).toBeVisible();
  await captureState('plan-idle');
});

test('captures the plan-routes state', async ({
  phone,
  page,
  captureState,
}) => {
  await planToMarket(phone);

  await expect(
    page.getByRole('img', { name: /^Risk score/ }).first(),
  ).toBeInViewport({ ratio: 1 });
  await captureState('plan-routes');
});

test('captures the plan-stretches state', async ({
  phone,
  page,
  captureState,
}) => {
  await planToMarket(phone);

  // `dispatchEvent` does not scroll the page to a tile that the collapsed sheet clips.
  await page.getByRole('radio', { name: /Fastest/ }).dispatchEvent('click');

  await captureState('plan-stretches');
});

test('captures the plan-expanded state', async ({
  phone,
  page,
  captureState,
}) => {
  await planToMarket(phone);

  await pressSheetButton(page, 'Show more');

  await expect(findButton(page, 'Directions')).toBeVisible();
  await captureState('plan-expanded');
});

test('captures the plan-options state', async ({
  phone,
  page,
  captureState,
}) => {
  await planToMarket(phone);

  await findButton(page, 'Route options').click();
  await page.getByRole('switch', { name: 'Avoid tolls' }).click();

  await expect(page.getByText('Avoiding tolls')).toBeVisible();
  await captureState('plan-options');
});

test('captures the plan-stops state', async ({ phone, page, captureState }) => {
  await planCommute(phone);

  await addStop(page, gym.name);
  await waitForScores(page);

  await captureState('plan-stops');
});

test('captures the plan-directions state', async ({
  phone,
  page,
  captureState,
}) => {
  await planCommute(phone);

  await pressSheetButton(page, 'Show more');
  await findButton(page, 'Directions').click();

  await captureState('plan-directions');
});

test('captures the plan-error state', async ({ phone, page, captureState }) => {
  await planToMarket(phone);
  await page.route('**/routes', (route) => route.abort());

  await findButton(page, 'Swap start and destination').click();

  await expect(findButton(page, 'Try again')).toBeInViewport({ ratio: 1 });
  await captureState('plan-error');
});

test('captures the plan-saved state', async ({ phone, page, captureState }) => {
  await saveCommute(phone);

  await expect(page.getByText('Saved plans')).toBeVisible();
  await captureState('plan-saved');
});

test('captures the plan-uncovered state', async ({
  phone,
  page,
  captureState,
}) => {
  await phone.openAsNewDriver();

  await chooseDestination(page, uncoveredTown.name);

  await expect(
    page.getByText('Risk scoring not available in this area'),
  ).toBeVisible();
  await captureState('plan-uncovered');
});

test('captures the plan-freeway state', async ({
  phone,
  page,
  captureState,
}) => {
  await markFreewaysOmitted(page);
  await phone.openAsNewDriver();

  await chooseDestination(page, college.name);

  await expect(page.getByText('leaves out freeways')).toBeVisible();
  await captureState('plan-freeway');
});

test('captures the plan-no-route state', async ({
  phone,
  page,
  captureState,
}) => {
  await phone.openAsNewDriver();

  await chooseDestination(page, britishTown.name);

  await expect(page.getByText('No driving route found')).toBeVisible();
  await captureState('plan-no-route');
});

test('captures the plan-loading state', async ({
  phone,
  page,
  captureState,
}) => {
  await phone.openAsNewDriver();
  await stallRequests(page, '/routes');

  await chooseDestination(page, park.name);

  await expect(page.getByText('Finding routes')).toBeVisible();
  await captureState('plan-loading');
});

test('captures the plan-downloading state', async ({
  phone,
  page,
  captureState,
}) => {
  await phone.openAsNewDriver();
  await page.getByText('Dots mark').waitFor();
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

test('captures the plan-permission state', async ({
  phone,
  page,
  captureState,
}) => {
  await phone.openAsNewDriver({ isOnboarded: false });

  await skipPermissionSteps(phone);

  await expect(page.getByText('Start from where you are')).toBeVisible();
  await captureState('plan-permission');
});

test('captures the plan-denied state', async ({
  phone,
  page,
  captureState,
}) => {
  await phone.openAsNewDriver({ deniedPermission: 'foreground' });

  await expect(page.getByText('Location is off for Fairmile')).toBeVisible();
  await captureState('plan-denied');
});
