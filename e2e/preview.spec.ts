import type { Locator, Page } from '@playwright/test';

import { SAMPLE_DRIVERS } from '@dev/seed/sampleDrivers';

import { expect, test } from './support/fixtures';
import { listServerTrips } from './support/stack';

function getMapLabel(page: Page, text: string): Locator {
  return page.getByTestId('map-content').getByText(text, { exact: true });
}

test.describe('SvgMap', () => {
  test.beforeEach(async ({ phone, page }) => {
    await phone.openAsNewDriver();
    await getMapLabel(page, 'Land Park').hover({ force: true });
  });

  test('pans 40 px after a 40 px drag', async ({ page }) => {
    const label = getMapLabel(page, 'Land Park');
    const getLabelX = async (): Promise<number> =>
      (await label.boundingBox())?.x ?? NaN;
    const startX = await getLabelX();

    await page.mouse.move(60, 500);
    await page.mouse.down();
    await page.mouse.move(100, 500, { steps: 4 });
    await page.mouse.up();

    await expect.poll(getLabelX).toBeCloseTo(startX + 40, 0);
  });

  test('renders state labels after a wheel zoom-out', async ({ page }) => {
    await page.mouse.wheel(0, 2400);

    await expect(getMapLabel(page, 'California')).toBeVisible();
  });
});

test.describe('seedDrivers', () => {
  test('seeds the commuter with every band and every feedback kind', async () => {
    const analyses = (await listServerTrips(SAMPLE_DRIVERS.commuter)).map(
      ({ analysis }) => analysis,
    );

    const feedbackKinds = analyses.flatMap(
      (analysis) => analysis?.feedback.map(({ kind }) => kind) ?? [],
    );
    expect(analyses.map((analysis) => analysis?.band)).toEqual(
      expect.arrayContaining(['low', 'moderate', 'high']),
    );
    expect(new Set(feedbackKinds)).toEqual(
      new Set([
        'highRiskStretch',
        'saferRouteExists',
        'improved',
        'outsideCoverage',
      ]),
    );
  });

  test('seeds the commuter with no implausible trip', async () => {
    const trips = await listServerTrips(SAMPLE_DRIVERS.commuter);

    expect(
      new Set(trips.map(({ verificationStatus }) => verificationStatus)),
    ).toEqual(new Set(['verified', 'unscored']));
  });

  test('seeds the newcomer with 3 trips that have a verifiedScore', async () => {
    const trips = await listServerTrips(SAMPLE_DRIVERS.newcomer);

    expect(trips.map(({ verifiedScore }) => verifiedScore)).toEqual(
      Array(3).fill(expect.any(Number)),
    );
  });
});
