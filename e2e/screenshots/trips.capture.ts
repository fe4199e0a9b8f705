import type { Page } from '@playwright/test';

import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import { decodePolyline } from '@rules/polyline';

import { expect, test } from '../support/fixtures';
import { getTripRow, swipeLeft } from '../support/tripList';

const PARK = { lat: SAMPLE_PLACES.park.lat, lon: SAMPLE_PLACES.park.lon };

async function openTrip(page: Page, text: string): Promise<void> {
  await getTripRow(page, text).first().click();
  await expect(
    page.getByRole('button', { name: 'More actions' }),
  ).toBeVisible();
}

function closeTrip(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Back', exact: true }).click();
}

test('no trips', async ({ page, phone, captureState }) => {
  await phone.openAsNewDriver();
  await phone.openTab('Trips');
  await expect(page.getByText('No drives yet')).toBeVisible();
  await captureState('trips-empty');
});

test('the trip list', async ({ page, phone, captureState }) => {
  await phone.openAsSampleDriver('commuter');
  await phone.openTab('Trips');
  await expect(getTripRow(page, 'Drive home')).toBeVisible();
  await captureState('trips-list');

  await swipeLeft(getTripRow(page, 'Morning commute'));
  await expect(page.getByText('Delete this trip?')).toBeVisible();
  await captureState('trips-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.evaluate(() => fairmile.simulator.revokePermission('background'));
  await expect(page.getByText('Automatic trip detection off')).toBeVisible();
  await captureState('trips-detection-off');
});

test('a drive without a connection', async ({ page, phone, captureState }) => {
  await phone.openAsSampleDriver('commuter');
  await phone.openTab('Trips');
  const [route] = await page.evaluate(
    (park) =>
      fairmile.services.routing.getRoutes(
        fairmile.simulator.getPosition(),
        park,
      ),
    PARK,
  );
  await page.evaluate(async (points) => {
    fairmile.simulator.setOnline(false);
    await fairmile.services.hotspotCache.removeRegion('US-CA');
    await fairmile.simulator.drivePath(points);
  }, decodePolyline(route.polyline));
  await expect(getTripRow(page, 'Not synced yet')).toBeVisible();
  await captureState('trips-offline');

  await openTrip(page, 'Waiting for crash data');
  await captureState('trip-processing');
});

test('a drive in progress', async ({ page, phone, captureState }) => {
  await phone.openAsSampleDriver('commuter');
  await phone.openTab('Trips');
  await page.evaluate(
    (park) => fairmile.simulator.driveTo(park, { untilM: 2000 }),
    PARK,
  );
  await expect(page.getByText('Drive in progress')).toBeVisible();
  await captureState('trips-recording');
});

test('scored trips', async ({ page, phone, captureState }) => {
  await phone.openAsSampleDriver('commuter');
  await phone.openTab('Trips');
  await openTrip(page, 'Groceries');
  await captureState('trip-scored');

  await page.getByRole('button', { name: 'More actions' }).click();
  await captureState('trip-menu');

  await page
    .getByTestId('trip-menu')
    .getByRole('button', { name: 'Rename trip' })
    .click();
  await expect(page.getByRole('textbox', { name: 'Trip name' })).toBeVisible();
  await captureState('trip-rename');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await closeTrip(page);

  await openTrip(page, 'Soccer practice');
  await captureState('trip-safer-route');

  await page.getByRole('switch', { name: 'High-risk stretch' }).first().click();
  await captureState('trip-stretch');
});

test('trips without a score', async ({ page, phone, captureState }) => {
  await phone.openAsSampleDriver('commuter');
  await phone.openTab('Trips');
  const tagByState = {
    excluded: 'Not a drive',
    failed: 'Recording failed',
    unscored: 'Not scored',
  };
  for (const [state, tag] of Object.entries(tagByState)) {
    await openTrip(page, tag);
    await captureState(`trip-${state}`);
    await closeTrip(page);
  }
});
