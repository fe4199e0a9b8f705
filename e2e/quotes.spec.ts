import type { Page } from '@playwright/test';

import { SCENARIO_ZIP_CODES } from '@dev/insurers/insurerCatalog';
import type { Credentials } from '@dev/seed/sampleDrivers';

import { expect, test } from './support/fixtures';
import { QuotesPage } from './support/QuotesPage';
import { createApiClient, listServerTrips } from './support/stack';

/** Collects the `id` of each `POST /quote-requests` of `page`. */
function recordQuotePosts(page: Page): unknown[] {
  const ids: unknown[] = [];
  page.on('request', (request) => {
    if (
      request.method() === 'POST' &&
      request.url().endsWith('/quote-requests')
    ) {
      ids.push(request.postDataJSON().id);
    }
  });
  return ids;
}

async function getServerState(credentials: Credentials) {
  const api = await createApiClient(credentials);
  const { status } = await (await api.get('/quote-consent')).json();
  const { requests } = await (await api.get('/quote-requests')).json();
  return { status, requestCount: requests.length };
}

test('acceptance check 9: with the opt-in off, Quotes shows the consent screen and sends no request', async ({
  quotes,
  phone,
  page,
}) => {
  const posts = recordQuotePosts(page);
  const credentials = await phone.openAsSampleDriver('commuter');
  await phone.openTab('Settings');

  await page.getByRole('switch', { name: /insurance quotes/i }).click();

  await expect(
    page.getByText('Sample Mutual, Example Auto and Demo Direct'),
  ).toBeVisible();
  await expect(quotes.agreement).not.toBeChecked();
  await expect(quotes.getButton('Agree and continue')).toBeDisabled();
  expect(posts).toEqual([]);
  expect(await getServerState(credentials)).toEqual({
    status: 'none',
    requestCount: 0,
  });
});

test('acceptance check 10: with 3 scored trips, submitting shows "At least 5 scored trips needed"', async ({
  quotes,
  phone,
  page,
}) => {
  await phone.openAsSampleDriver('newcomer');
  await quotes.optIn();

  await quotes.submitForm();

  await expect(page.getByText('3 of 5 scored trips')).toBeVisible();
  await expect(page.getByText('At least 5 scored trips needed')).toBeVisible();
  await expect(quotes.getField('Date of birth')).toHaveValue('04/18/1991');
});

test('renders an offer with one currency symbol, its terms and a next step', async ({
  quotes,
}) => {
  await quotes.openAsApplicant();

  await quotes.submitForm();

  await expect(quotes.getQuoteCard('Sample Mutual')).toHaveText(
    /\$\d+(\.\d\d)?a month.*Full\scoverage · \$500\sdeductible.*a\syear.*View offer/,
  );
  await expect(quotes.getQuoteCard('Example Auto')).toContainText(
    /reference:EA-.*Call Example Auto/,
  );
  await expect(quotes.getQuoteCard('Demo Direct')).toContainText(
    'contact Demo Direct and give this reference',
  );
});

test('sends the values of the preview', async ({ quotes, page }) => {
  await quotes.openAsApplicant();
  await quotes.fillForm();
  await quotes.getButton('See what will be sent').click();
  const [previewText] = /Average score.*Corolla/.exec(
    String(await page.getByRole('dialog').textContent()),
  ) ?? [''];
  await quotes.getButton('Close').click();

  await quotes.getButton('Get quotes').click();
  await quotes.getButton('See what was shared').click();

  expect(previewText).toContain('Drives removed0');
  await expect(page.getByRole('dialog')).toContainText(previewText);
});

test('a withdrawal deletes the requests on the server', async ({
  quotes,
  page,
}) => {
  const credentials = await quotes.openWithQuotes();

  await quotes.withdrawConsent();

  await expect(page.getByText('Your quotes are deleted')).toBeVisible();
  expect(await getServerState(credentials)).toEqual({
    status: 'none',
    requestCount: 0,
  });
});

test('a second phone shows the consent as on while offline', async ({
  phone,
  secondPhone,
}) => {
  await secondPhone.openAs(await new QuotesPage(phone).openAsApplicant());
  await new QuotesPage(secondPhone).setOnline(false);

  await secondPhone.openTab('Settings');

  await expect(
    secondPhone.page.getByRole('switch', { name: /insurance quotes/i }),
  ).toBeChecked();
});

test('an exclusion on a second phone requires a new confirmation', async ({
  quotes,
  secondPhone,
  page,
}) => {
  await secondPhone.openAs(await quotes.openAsApplicant());
  await quotes.fillForm();
  await new QuotesPage(secondPhone).excludeLowestTrips(2);

  await quotes.getButton('Get quotes').click();

  await expect(page.getByRole('dialog')).toContainText(
    /This has changed.*Drives removed2/,
  );
});

test('a journey under "Lower it first" opens in Plan', async ({
  phone,
  page,
}) => {
  await new QuotesPage(phone).openAsApplicant();

  await page
    .getByRole('button', { name: /Your average would have been \d+ lower/ })
    .first()
    .click();

  await expect(page.getByText('Safer choice', { exact: true })).toBeVisible();
});

test('the trip screen shows the reason for the verificationStatus offRoad', async ({
  quotes,
  phone,
  page,
}) => {
  const credentials = await phone.openAsNewDriver();
  await quotes.recordOffRoadTrip();
  await listServerTrips(credentials);
  await page.evaluate(() => fairmile.services.sync.syncNow());

  await phone.openTab('Trips');
  await page.getByRole('button', { name: /Risk score/ }).click();

  await expect(
    page.getByText('doesn’t follow the roads on our map'),
  ).toBeVisible();
});

test.describe('in en-GB', () => {
  test.use({ locale: 'en-GB' });

  test('returns quotes in GBP after five simulated drives in Great Britain', async ({
    phone,
  }) => {
    test.slow();
    const quotes = new QuotesPage(phone, 'en-GB');
    await phone.openAsNewDriver();
    await quotes.driveInBritishTown();
    await quotes.optIn();
    await phone.page.getByText(/^5 drives/).waitFor();

    await quotes.submitForm();

    await expect(quotes.getQuoteCard('Sample Mutual')).toContainText(
      /£.*Comprehensive · £500\sexcess/,
    );
  });
});

test('a failed request is retried under the same id', async ({
  quotes,
  page,
}) => {
  const posts = recordQuotePosts(page);
  await quotes.openAsApplicant();
  await quotes.submitForm({
    'ZIP code': SCENARIO_ZIP_CODES.allFailOnce,
  });

  await quotes.getButton('Try again').click();

  await expect(quotes.quoteCards).toHaveCount(3);
  expect(posts).toEqual([posts[0], posts[0]]);
});

test('an invalid form shows its errors and focuses the first', async ({
  quotes,
  page,
}) => {
  await quotes.openAsApplicant();

  await quotes.submitForm({ 'Date of birth': '02291991', Year: '1978' });

  await expect(page.getByText('Enter a date as MM/DD/YYYY')).toBeVisible();
  await expect(page.getByText('Enter a year from 1980')).toBeVisible();
  await expect(quotes.getField('Date of birth')).toBeFocused();
});

test('the draft persists across a restart', async ({ quotes, phone, page }) => {
  await phone.openAsNewDriver();
  await quotes.optIn();
  await quotes.fillForm({ 'ZIP code': 'w1k7da', Model: 'Cor' });
  await page.evaluate(() => fairmile.services.quotes.getOverview());

  await phone.restartApp();
  await quotes.openFromSettings();

  await expect(
    page.getByRole('button', { name: /2019 Toyota Cor\b.*W1K 7DA/ }),
  ).toBeVisible();
});

test('an earlier request is readable offline', async ({ quotes, page }) => {
  await quotes.openAsApplicant();
  await quotes.submitForm({ 'ZIP code': 'BS1 4DJ' });
  await quotes.editDetails();
  await quotes.submitForm({ Model: 'Camry' });
  await quotes.quoteCards.filter({ hasText: '$' }).first().waitFor();
  await quotes.setOnline(false);

  await page.getByRole('button', { name: /2019 Toyota Corolla/ }).click();

  await expect(quotes.quoteCards).toContainText(['£', '£', '£']);
});

test('an offline withdrawal is shown as pending', async ({ quotes, page }) => {
  await quotes.openWithQuotes();
  await quotes.setOnline(false);

  await quotes.withdrawConsent();

  await expect(
    page.getByText('Withdrawal pending. Your details'),
  ).toBeVisible();
  await expect(quotes.quoteCards).toHaveCount(0);
});

test('an offline withdrawal reaches the server on reconnect', async ({
  quotes,
}) => {
  const credentials = await quotes.openWithQuotes();
  await quotes.setOnline(false);
  await quotes.withdrawConsent();

  await quotes.setOnline(true);

  await expect
    .poll(() => getServerState(credentials))
    .toEqual({ status: 'none', requestCount: 0 });
});
