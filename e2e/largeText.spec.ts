import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import { expect, test } from './support/fixtures';
import { LAYOUTS } from './support/phoneLayout';
import {
  chooseDestination,
  findButton,
  planCommute,
  planToMarket,
  pressSheetButton,
} from './support/planSteps';

const FULLY_VISIBLE = { ratio: 1 };

test.use({ layout: LAYOUTS['small-large-text'] });

test('Welcome shows "Create account" without scrolling', async ({
  phone,
  page,
}) => {
  await phone.openSignedOut();

  await expect(findButton(page, 'Create account')).toBeInViewport(
    FULLY_VISIBLE,
  );
});

test('a permission step shows "Continue" without scrolling', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver({ isOnboarded: false });

  await expect(findButton(page, 'Continue')).toBeInViewport(FULLY_VISIBLE);
});

test('the collapsed sheet shows the selected route when it is ranked last', async ({
  phone,
  page,
}) => {
  await planToMarket(phone);
  await pressSheetButton(page, 'Show more');
  await findButton(page, 'Show less').hover();
  await page.getByRole('radio', { name: /Fastest/ }).click();

  await findButton(page, 'Show less').click();

  await expect(page.getByRole('radio').first()).toContainText('Fastest');
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport(
    FULLY_VISIBLE,
  );
});

test('the collapsed sheet shows "Try again" after a failed route request', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver();
  await page.route('**/routes', (route) => route.abort());

  await chooseDestination(page, SAMPLE_PLACES.market.name);

  await expect(findButton(page, 'Try again')).toBeInViewport(FULLY_VISIBLE);
});

test('the stop count expands the stop rows', async ({ phone, page }) => {
  await planCommute(phone);

  await page.getByRole('button', { name: '1 stop', expanded: false }).click();

  await expect(
    findButton(page, `Stop 1: ${SAMPLE_PLACES.market.name}`),
  ).toBeVisible();
});

test('an unconfirmed quote request shows "Try again" without scrolling', async ({
  quotes,
}) => {
  await quotes.openAsApplicant();
  await quotes.setOnline(false);

  await quotes.submitForm();

  await expect(quotes.getButton('Try again')).toBeInViewport(FULLY_VISIBLE);
});

test('a dialog with a long message shows "Cancel" without scrolling', async ({
  quotes,
}) => {
  await quotes.openAsApplicant();

  await quotes.getButton('Withdraw consent').click();

  await expect(quotes.getButton('Cancel')).toBeInViewport(FULLY_VISIBLE);
});
