import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page, phone }) => {
  await phone.openAsNewDriver();
  await page.evaluate(() =>
    fairmile.services.hotspotCache.downloadRegion('US-CA'),
  );
  await phone.openTab('Settings');
  await page.getByRole('button', { name: /^Coverage/ }).click();
});

test('captures the coverage-default state', async ({ page, captureState }) => {
  await expect(
    page.getByLabel('Map of the crash data for Sacramento'),
  ).toBeVisible();
  await captureState('coverage-default');
});

test('captures the coverage-downloading state', async ({
  page,
  captureState,
}) => {
  // The sample dataset has one page, so `page.route` adds a `nextCursor` and leaves the second
  // request pending.
  await page.route('**/hotspots?*', async (route) => {
    if (route.request().url().includes('cursor=')) return;
    const response = await route.fetch();
    const { hotspots, ...rest } = await response.json();
    const firstHalf = hotspots.slice(0, hotspots.length / 2);
    await route.fulfill({
      response,
      json: { ...rest, hotspots: firstHalf, nextCursor: 'next' },
    });
  });

  await page.getByRole('button', { name: /^Wexcombe/ }).click();
  await page.getByRole('button', { name: 'Download Wexcombe' }).click();

  await expect(page.getByText(/Downloading… [45]\d%/)).toBeVisible();
  await captureState('coverage-downloading');
});
