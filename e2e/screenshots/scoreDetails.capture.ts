import { test } from '../support/fixtures';

test('the details of a score, and a hotspot', async ({
  page,
  phone,
  captureState,
}) => {
  await phone.openAsSampleDriver('commuter');
  await phone.openTab('Trips');
  await page.getByText('Soccer practice').click();
  await page.getByRole('button', { name: 'Why this score?' }).click();
  await page.getByText('How it compares').waitFor();
  await captureState('score-details-default');

  await page.getByText('Weather, time of day').scrollIntoViewIfNeeded();
  await captureState('score-details-limits');

  await page
    .getByRole('button', { name: /slight/ })
    .first()
    .click();
  await page.getByRole('heading', { name: 'Crash hotspot' }).waitFor();
  await captureState('hotspot-default');
});
