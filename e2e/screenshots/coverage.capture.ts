import { test } from '../support/fixtures';

test('coverage', async ({ page, phone, captureState }) => {
  await phone.openAsNewDriver();
  await page.evaluate(() =>
    fairmile.services.hotspotCache.downloadRegion('US-CA'),
  );
  await phone.openTab('Settings');
  await page.getByRole('button', { name: /^Coverage/ }).click();
  await page.getByText('On this phone').waitFor();
  await captureState('coverage-default');

  // The sample dataset has one page. This route adds a `nextCursor` and leaves the second request pending.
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
  await page.getByRole('button', { name: 'Download Great Britain' }).click();
  await page.getByText(/Downloading… [45]\d%/).waitFor();
  await captureState('coverage-downloading');
});
