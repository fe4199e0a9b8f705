import { SCENARIO_ZIP_CODES } from '@dev/insurers/insurerCatalog';
import type { SimulatorClock } from '@dev/simulator/SimulatorClock';

import { expect, test } from '../support/fixtures';

const EXPIRY_ADVANCE_MS = 32 * 24 * 60 * 60 * 1000;

test('captures the consent step and the form', async ({
  quotes,
  phone,
  page,
  captureState,
}) => {
  await phone.openAsSampleDriver('newcomer');
  await quotes.openFromSettings();
  await expect(quotes.agreement).toBeVisible();
  await captureState('quotes-consent');

  await quotes.grantConsent();
  await quotes.submitForm();
  await expect(page.getByText('At least 5 scored trips needed')).toBeVisible();
  await captureState('quotes-too-few-trips');
});

test('captures the steps from the form to the consent withdrawal', async ({
  quotes,
  page,
  captureState,
}) => {
  await quotes.openAsApplicant();
  await quotes.submitForm({
    'ZIP code': '4321',
    Year: '1978',
    Model: '',
  });
  await expect(page.getByText('Enter a year from 1980')).toBeVisible();
  await captureState('quotes-invalid');

  await quotes.fillForm();
  await quotes.getField('Model').blur();
  await captureState('quotes-fields');

  await quotes.getButton('Back').click();
  await quotes.openFromSettings();
  await expect(page.getByText('Your details')).toBeVisible();
  await captureState('quotes-form');

  await quotes.getButton('See what will be sent').click();
  await captureState('quotes-preview');
  await quotes.getButton('Close').click();

  await quotes.getButton('Get quotes').click();
  await expect(quotes.quoteCards).toHaveCount(3);
  await captureState('quotes-results');

  await quotes.getButton('See what was shared').click();
  await captureState('quotes-shared');
  await quotes.getButton('Close').click();

  await quotes.getButton('Withdraw consent').click();
  await expect(quotes.getButton('Withdraw and delete')).toBeVisible();
  await captureState('quotes-withdraw');

  await quotes.setOnline(false);
  await quotes.getButton('Withdraw and delete').click();
  await expect(page.getByText('Withdrawal pending. Your')).toBeVisible();
  await captureState('quotes-withdrawal-pending');
});

test('captures the results for the insurer behaviors stall, decline and fail', async ({
  quotes,
  page,
  captureState,
}) => {
  await quotes.openAsApplicant();
  await quotes.submitForm({
    'ZIP code': SCENARIO_ZIP_CODES.oneStallsOnce,
  });
  await expect(page.getByText('Demo Direct didn’t answer')).toBeVisible();
  await captureState('quotes-partial');

  await quotes.editDetails();
  await quotes.submitForm({ 'ZIP code': SCENARIO_ZIP_CODES.allDecline });
  await expect(page.getByText('No offers this time')).toBeVisible();
  await captureState('quotes-declined');

  await quotes.editDetails();
  await quotes.submitForm({
    'ZIP code': SCENARIO_ZIP_CODES.allFailOnce,
  });
  await expect(page.getByText('We couldn’t get your quotes')).toBeVisible();
  await captureState('quotes-error');
});

test('captures the form with a high avgScore', async ({
  quotes,
  phone,
  page,
  captureState,
}) => {
  await phone.openAsSampleDriver('commuter');
  await quotes.excludeLowestTrips(13);
  await quotes.optIn();
  await quotes.fillForm();
  await quotes.excludeLowestTrips(1);
  await quotes.getButton('Get quotes').click();
  await expect(page.getByText('This has changed')).toBeVisible();
  await captureState('quotes-changed');

  await quotes.getButton('Close').click();
  await quotes.getButton('Back').click();
  await quotes.openFromSettings();
  await expect(page.getByText('A high score can raise')).toBeVisible();
  await captureState('quotes-high-score');
});

test('captures the reasons for uncounted trips', async ({
  quotes,
  phone,
  page,
  captureState,
}) => {
  await phone.openAsSampleDriver('newcomer');
  await quotes.recordOffRoadTrip(1);
  await quotes.recordOffRoadTrip(2);
  await quotes.optIn();
  await expect(page.getByText('2 trips don’t follow')).toBeVisible();
  await captureState('quotes-uncounted');
});

test('captures a pending quote request', async ({
  quotes,
  page,
  captureState,
}) => {
  await quotes.openAsApplicant();
  // `page.route` holds the POST, and the stubbed `timeout` setter keeps it pending during the capture.
  await page.route('**/quote-requests', (route) =>
    route.request().method() === 'POST' ? undefined : route.continue(),
  );
  await page.evaluate(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {
      set: () => undefined,
    });
  });
  await quotes.submitForm();
  await expect(page.getByText('Asking insurers for prices')).toBeVisible();
  await captureState('quotes-sending');
});

test('captures a request that is stored as sent while offline', async ({
  quotes,
  page,
  captureState,
}) => {
  await quotes.openAsApplicant();
  await page.route('**/quote-requests', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    const response = await route.fetch();
    const request = await response.json();
    const submissions = request.submissions.map((submission) => ({
      ...submission,
      status: 'pending',
    }));
    await quotes.setOnline(false);
    return route.fulfill({
      response,
      json: { ...request, status: 'sent', quotes: [], submissions },
    });
  });
  await quotes.submitForm();
  await expect(page.getByText('We received your request')).toBeVisible();
  await captureState('quotes-received');
});

test('captures the results while offline and after expiresAt', async ({
  quotes,
  page,
  captureState,
}) => {
  await quotes.openAsApplicant();
  await quotes.setOnline(false);
  await quotes.submitForm();
  await expect(page.getByText('Couldn’t confirm your request')).toBeVisible();
  await captureState('quotes-offline');

  await quotes.setOnline(true);
  await quotes.getButton('Try again').click();
  await expect(quotes.quoteCards).toHaveCount(3);
  await quotes.getButton('Back').click();
  await page.evaluate((advanceMs) => {
    const clock = globalThis.fairmile.services.clock as SimulatorClock;
    return clock.advanceTo(clock.getTime() + advanceMs);
  }, EXPIRY_ADVANCE_MS);
  await quotes.openFromSettings();
  await expect(page.getByText('These quotes have expired')).toBeVisible();
  await captureState('quotes-expired');
});

test('captures the quotes_unavailable state', async ({
  quotes,
  phone,
  page,
  captureState,
}) => {
  await page.route('**/quote-consent', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), insurers: [] },
    });
  });
  await phone.openAsNewDriver();
  await quotes.openFromSettings();
  await expect(page.getByText('Quotes aren’t available yet')).toBeVisible();
  await captureState('quotes-unavailable');
});
