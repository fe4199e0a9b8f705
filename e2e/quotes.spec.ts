import type { Page } from '@playwright/test';

import { SCENARIO_ZIP_CODES } from '@dev/insurers/insurerCatalog';
import type { Credentials } from '@dev/seed/sampleDrivers';

import { expect, test } from './support/fixtures';
import { QuotesPage } from './support/QuotesPage';
import { createApiClient } from './support/stack';

/** Collects the body of every `POST /quote-requests` that leaves the phone. */
function recordQuotePosts(page: Page): unknown[] {
  const bodies: unknown[] = [];
  page.on('request', (request) => {
    if (
      request.method() === 'POST' &&
      request.url().endsWith('/quote-requests')
    ) {
      bodies.push(request.postDataJSON());
    }
  });
  return bodies;
}

async function getServerState(credentials: Credentials) {
  const api = await createApiClient(credentials);
  const { status } = await (await api.get('/quote-consent')).json();
  const { requests } = await (await api.get('/quote-requests')).json();
  return { status, requestCount: requests.length };
}

test('acceptance check 9: with the opt-in off, Quotes shows the consent screen and sends no request', async ({
  phone,
  page,
}) => {
  const quotes = new QuotesPage(phone);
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

test('acceptance check 10: with 3 scored trips, submitting says "At least 5 scored trips needed"', async ({
  phone,
  page,
}) => {
  const quotes = new QuotesPage(phone);
  await phone.openAsSampleDriver('newcomer');
  await quotes.optIn();
  await expect(page.getByText('3 of 5 scored trips')).toBeVisible();

  await quotes.submitForm();

  await expect(page.getByText('At least 5 scored trips needed')).toBeVisible();
  await expect(quotes.getField('Date of birth')).toHaveValue('04/18/1991');
});

test('the seeded driver opts in, gets quotes and withdraws', async ({
  phone,
  page,
}) => {
  const quotes = new QuotesPage(phone);
  const credentials = await quotes.openAsApplicant();

  await quotes.submitForm();
  await expect(quotes.quoteCards).toHaveCount(3);
  await expect(quotes.quoteCards.first()).toContainText(
    /\$\d+\.\d\d.*Lowest price/,
  );
  await quotes.getButton('See what was shared').click();
  await expect(page.getByRole('dialog')).toContainText('April 18, 1991');
  await quotes.getButton('Close').click();
  expect(await getServerState(credentials)).toEqual({
    status: 'granted',
    requestCount: 1,
  });

  await quotes.withdrawConsent();
  await expect(quotes.agreement).not.toBeChecked();
  await expect
    .poll(() => getServerState(credentials))
    .toEqual({ status: 'none', requestCount: 0 });
  await quotes.grantConsent();
  await expect(quotes.getField('Date of birth')).toHaveValue('');
});

test('a failed request is retried under the same id', async ({
  phone,
  page,
}) => {
  const quotes = new QuotesPage(phone);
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
  phone,
  page,
}) => {
  const quotes = new QuotesPage(phone);
  await quotes.openAsApplicant();

  await quotes.submitForm({ 'Date of birth': '02291991', Year: '1978' });

  await expect(page.getByText('Enter a date as MM/DD/YYYY')).toBeVisible();
  await expect(page.getByText('Enter a year from 1980')).toBeVisible();
  await expect(quotes.getField('Date of birth')).toBeFocused();
});

test('the draft survives a restart', async ({ phone, page }) => {
  const quotes = new QuotesPage(phone);
  await phone.openAsNewDriver();
  await quotes.optIn();
  await quotes.fillForm({ 'ZIP code': 'w1k7da', Model: 'Cor' });
  await expect
    .poll(() =>
      page.evaluate(() => globalThis.fairmile.services.quotes.getOverview()),
    )
    .toMatchObject({ draft: { vehicleModel: 'Cor' } });

  await phone.restartApp();
  await quotes.openFromSettings();

  await expect(quotes.getField('ZIP code')).toHaveValue('W1K 7DA');
  await expect(quotes.getField('Model')).toHaveValue('Cor');
});

test('an earlier request is readable offline', async ({ phone, page }) => {
  const quotes = new QuotesPage(phone);
  await quotes.openAsApplicant();
  await quotes.submitForm({ 'ZIP code': 'BS1 4DJ' });
  await quotes.getButton('Request new quotes').click();
  await quotes.submitForm({ Model: 'Camry' });
  await expect(quotes.quoteCards.first()).toContainText('$');

  await quotes.setOnline(false);
  await page.getByRole('button', { name: /2019 Toyota Corolla/ }).click();

  await expect(quotes.quoteCards).toContainText(['£', '£', '£']);
});

test('an offline withdrawal clears the phone at once and the server on reconnect', async ({
  phone,
  page,
}) => {
  const quotes = new QuotesPage(phone);
  const credentials = await quotes.openAsApplicant();
  await quotes.submitForm();
  await expect(quotes.quoteCards).toHaveCount(3);

  await quotes.setOnline(false);
  await quotes.withdrawConsent();
  await expect(
    page.getByText('Consent is withdrawn on this phone'),
  ).toBeVisible();
  await expect(quotes.quoteCards).toHaveCount(0);

  await quotes.setOnline(true);
  await expect
    .poll(() => getServerState(credentials))
    .toEqual({ status: 'none', requestCount: 0 });
});
