import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { listServerTrips } from './support/stack';

function getMeanScore(scores: number[]): number {
  return Math.round(scores.reduce((a, b) => a + b) / scores.length);
}

async function expectAverage(page: Page, scores: number[]): Promise<void> {
  await expect(
    page.getByText(`From ${scores.length} scored drives`),
  ).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Risk score/ }).first(),
  ).toHaveAccessibleName(new RegExp(`^Risk score ${getMeanScore(scores)},`));
}

test('acceptance check 12: a trip marked "Not a drive" is excluded from the average', async ({
  page,
  phone,
}) => {
  const trips = await listServerTrips(
    await phone.openAsSampleDriver('newcomer'),
  );
  const scores = trips
    .sort((a, b) => a.startedAt.localeCompare(b.startedAt))
    .map(({ analysis }) => Number(analysis?.score));
  const remainingScores = scores.slice(1);
  await phone.openTab('Insights');

  await page.getByTestId('trip-score-bar').first().click();
  await page.getByRole('button', { name: `Risk score ${scores[0]},` }).click();
  await page
    .getByRole('button', { name: 'Not a drive (I was a passenger)' })
    .click();
  await page.getByText('Marked as not a drive').first().waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  expect(getMeanScore(remainingScores)).not.toBe(getMeanScore(scores));
  await expectAverage(page, remainingScores);
});

test('the recommendation opens Plan with the recommended score selected', async ({
  page,
  phone,
}) => {
  await phone.openAsSampleDriver('commuter');
  await phone.openTab('Insights');
  const recommendedLabel = await page
    .getByTestId('recommendation')
    .getByRole('img', { name: /^Risk score/ })
    .last()
    .getAttribute('aria-label');

  await page.getByRole('button', { name: 'Compare routes' }).click();

  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(
    new RegExp(
      `${recommendedLabel}.*Safer choice|Safer choice.*${recommendedLabel}`,
    ),
  );
});

test('a frequent hotspot opens on a map while offline', async ({
  page,
  phone,
}) => {
  await phone.openAsSampleDriver('commuter');
  await page.evaluate(() => fairmile.simulator.setOnline(false));
  await phone.openTab('Insights');

  await page.getByRole('button', { name: /×$/ }).first().click();

  await expect(page.getByLabel(/^Map of .+ St/)).toBeVisible();
  await expect(page.getByText(/injury crash(es)? in \d years/)).toBeVisible();
});
