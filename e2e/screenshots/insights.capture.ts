import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import { expect, test } from '../support/fixtures';

test('captures Insights with 0 and 1 scored trips', async ({
  page,
  phone,
  captureState,
}) => {
  await phone.openAsNewDriver();
  await phone.openTab('Insights');
  await expect(page.getByText('Your insights start with')).toBeVisible();
  await captureState('insights-empty');

  await page.evaluate(
    (destination) => fairmile.simulator.driveTo(destination),
    SAMPLE_PLACES.park,
  );
  await expect(page.getByText('From 1 scored drive')).toBeVisible();
  await captureState('insights-single-trip');
});

test('captures Insights with the progress toward MIN_SCORED_TRIP_COUNT', async ({
  quotes,
  page,
  phone,
  captureState,
}) => {
  await phone.openAsSampleDriver('newcomer');
  await quotes.optIn();
  await quotes.getButton('Back').click();
  await phone.openTab('Insights');
  await expect(page.getByText('2 more trips until')).toBeVisible();
  await captureState('insights-quote-progress');
});

test('captures Insights for the commuter sample driver', async ({
  page,
  phone,
  captureState,
}) => {
  await phone.openAsSampleDriver('commuter');
  await phone.openTab('Insights');
  await expect(page.getByText('30-day average')).toBeVisible();
  await captureState('insights-default');

  await page
    .getByRole('button', { name: /×$/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureState('insights-hotspots');
});
