import { expect, test } from '../support/fixtures';

test('the details of a score, and a hotspot', async ({
  page,
  phone,
  captureState,
}) => {
  await phone.openAsSampleDriver('commuter');
  await phone.openTab('Trips');
  await page.getByText('Soccer practice').click();
  await page.getByRole('button', { name: 'Why this score?' }).click();
  await expect(page.getByText('How it compares')).toBeVisible();
  await captureState('score-details-default');

  await page.getByText('Weather, time of day').scrollIntoViewIfNeeded();
  await captureState('score-details-limits');

  await page
    .getByRole('button', { name: /slight/ })
    .first()
    .click();
  await expect(
    page.getByRole('heading', { name: 'Crash hotspot' }),
  ).toBeVisible();
  await captureState('hotspot-default');
});
