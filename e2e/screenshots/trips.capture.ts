import type { Page } from '@playwright/test';

import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import { decodePolyline } from '@rules/polyline';

import { driveTowardPark } from '../support/driveSteps';
import { test } from '../support/fixtures';
import { getTripRow, openCommuterTrips, swipeLeft } from '../support/tripList';

const PARK = { lat: SAMPLE_PLACES.park.lat, lon: SAMPLE_PLACES.park.lon };

async function openTrip(page: Page, text: string): Promise<void> {
  await getTripRow(page, text).first().click();
  await page.getByRole('button', { name: 'More actions' }).waitFor();
}

function closeTrip(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Back', exact: true }).click();
}

test('captures the empty trip list', async ({ page, phone, captureState }) => {
  await phone.openAsNewDriver();
  await phone.openTab('Trips');
  await page.getByText('No drives yet').waitFor();
  await captureState('trips-empty');
});

test('captures the states of a populated trip list', async ({
  page,
  phone,
  captureState,
}) => {
  await openCommuterTrips(phone);
  await getTripRow(page, 'Drive home').waitFor();
  await captureState('trips-list');

  await swipeLeft(getTripRow(page, 'Morning commute'));
  await page.getByText('Delete this trip?').waitFor();
  await captureState('trips-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.evaluate(() => fairmile.simulator.revokePermission('background'));
  await page.getByText('Automatic trip detection off').waitFor();
  await captureState('trips-detection-off');
});

test('captures an unsynced trip that is processing', async ({
  page,
  phone,
  captureState,
}) => {
  await openCommuterTrips(phone);
  const {
    routes: [route],
  } = await page.evaluate(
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
  await getTripRow(page, 'Not synced yet').waitFor();
  await captureState('trips-offline');

  await openTrip(page, 'Waiting for crash data');
  await captureState('trip-processing');
});

test('captures the banners for storage_quota_exceeded', async ({
  page,
  phone,
  captureState,
}) => {
  await phone.openAsNewDriver();
  await phone.openTab('Trips');
  await page.route('**/trips', (route) => {
    const results = route
      .request()
      .postDataJSON()
      .trips.map(({ id }) => ({
        id,
        outcome: 'rejected',
        code: 'storage_quota_exceeded',
      }));
    return route.fulfill({ json: { results } });
  });
  await page.evaluate((park) => fairmile.simulator.driveTo(park), PARK);
  await page.getByText('Your backup is full').waitFor();
  await captureState('trips-storage-full');

  await phone.openTab('Settings');
  await page.getByText('Your backup is full').last().scrollIntoViewIfNeeded();
  await captureState('settings-storage-full');
});

test('captures the trip list during a drive', async ({
  page,
  phone,
  captureState,
}) => {
  await openCommuterTrips(phone);
  await driveTowardPark(page, 2000);
  await page.getByText('Drive in progress').waitFor();
  await captureState('trips-recording');
});

test('captures scored trips', async ({ page, phone, captureState }) => {
  await openCommuterTrips(phone);
  await openTrip(page, 'Drive home');
  await captureState('trip-scored');

  await page.getByRole('button', { name: 'More actions' }).click();
  await captureState('trip-menu');

  await page
    .getByTestId('trip-menu')
    .getByRole('button', { name: 'Rename trip' })
    .click();
  await page.getByRole('textbox', { name: 'Trip name' }).waitFor();
  await captureState('trip-rename');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await closeTrip(page);

  await openTrip(page, 'Safer route found');
  await captureState('trip-safer-route');

  await page.getByRole('switch', { name: 'High-risk stretch' }).first().click();
  await captureState('trip-stretch');
});

test('captures excluded, failed and unscored trips', async ({
  page,
  phone,
  captureState,
}) => {
  await openCommuterTrips(phone);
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

test('captures a trip with a suspicion', async ({
  page,
  phone,
  captureState,
}) => {
  await openCommuterTrips(phone);
  await page.evaluate(
    (park) => fairmile.simulator.driveTo(park, { speedKmh: 22 }),
    PARK,
  );
  await page.getByText('Was this a drive?').waitFor();
  await page.evaluate(() => fairmile.services.sync.syncNow());
  await captureState('trips-unconfirmed');

  await getTripRow(page, /Risk score/)
    .first()
    .click();
  await page.getByRole('button', { name: 'Yes, I drove' }).waitFor();
  await captureState('trip-unconfirmed');
});

test('captures the trip screens for flightSpeed and for a failed trip without points', async ({
  page,
  phone,
  captureState,
}) => {
  await phone.openAsNewDriver();
  await phone.openTab('Trips');
  await page.evaluate(async () => {
    const { services, simulator } = fairmile;
    const start = simulator.getPosition();
    await simulator.drivePath(
      [start, { lat: start.lat + 0.2, lon: start.lon + 0.2 }],
      { speedKmh: 600 },
    );
    simulator.setSignal(false);
    await services.recorder.startManualDrive();
    await simulator.revokePermission('background');
  });

  await openTrip(page, 'Not a drive');
  await captureState('trip-flight');
  await closeTrip(page);
  await openTrip(page, 'Recording failed');
  await captureState('trip-failed-empty');
});
