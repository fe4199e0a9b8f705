import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import { expect, test } from '../support/fixtures';
import {
  chooseDestination,
  findButton,
  pressSheetButton,
  waitForScores,
} from '../support/planSteps';

async function openTripScoreDetails(phone) {
  await phone.openAsSampleDriver('commuter');
  await phone.page.evaluate(() =>
    fairmile.services.hotspotCache.downloadRegion('US-CA'),
  );
  await phone.openTab('Trips');
  await phone.page.getByText('Soccer practice').click();
  await findButton(phone.page, 'Why this score?').click();
}

function findHotspotRows(page) {
  return page.getByRole('button', { name: /slight/ });
}

test('captures the score-details-default state', async ({
  page,
  phone,
  captureState,
}) => {
  await openTripScoreDetails(phone);

  await expect(page.getByText('How it compares')).toBeVisible();
  await captureState('score-details-default');
});

test('captures the score-details-traffic state', async ({
  page,
  phone,
  captureState,
}) => {
  await phone.openAsNewDriver();
  await chooseDestination(page, SAMPLE_PLACES.office.name);
  await waitForScores(page);
  await pressSheetButton(page, 'Show more');

  await findButton(page, 'Show less').hover();
  await findButton(page, 'Why this score?').click();
  await page.getByText(/^We have no traffic counts/).scrollIntoViewIfNeeded();

  await expect(page.getByText(/^Per vehicle, about/)).toBeVisible();
  await captureState('score-details-traffic');
});

test('captures the hotspot-patterns state', async ({
  page,
  phone,
  captureState,
}) => {
  await openTripScoreDetails(phone);

  await findHotspotRows(page).first().click();

  await expect(page.getByText('What to watch for')).toBeVisible();
  await captureState('hotspot-patterns');
});

test('captures the hotspot-default state', async ({
  page,
  phone,
  captureState,
}) => {
  await openTripScoreDetails(phone);
  await findButton(page, /^Show more \(/).click();

  await findHotspotRows(page).last().click();

  await expect(page.getByText(/^Passed /)).toBeVisible();
  await captureState('hotspot-default');
});
