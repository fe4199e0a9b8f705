import type { Credentials } from '@dev/seed/sampleDrivers';
import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { listServerTrips } from './support/stack';
import { getTripRow, openCommuterTrips, swipeLeft } from './support/tripList';

const SCORE_LINK = { name: 'Why this score?' };

async function deleteCommuteOffline(phone: Phone): Promise<void> {
  const { page } = phone;
  await page.evaluate(() => fairmile.simulator.setOnline(false));
  // The offline banner moves the rows, so it must be rendered before `swipeLeft` measures one.
  await page.getByText('You’re offline').waitFor();
  await swipeLeft(getTripRow(page, /Morning commute.*Risk score/));
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByText('Trip deleted').waitFor();
}

async function excludeCommute(phone: Phone): Promise<void> {
  const { page } = phone;
  await getTripRow(page, 'Morning commute').click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page
    .getByTestId('trip-menu')
    .getByRole('button', { name: 'Not a drive (I was a passenger)' })
    .click();
}

async function listServerLabels(
  credentials: Credentials,
): Promise<(string | null)[]> {
  return (await listServerTrips(credentials)).map(({ label }) => label);
}

test('acceptance check 1: a new account displays the empty state and the manual start button', async ({
  page,
  phone,
}) => {
  await phone.openAsNewDriver();

  await phone.openTab('Trips');

  await expect(
    page.getByText(
      'No drives yet – your first drive will appear here automatically',
    ),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start drive' })).toBeVisible();
});

test('acceptance check 8: a trip deleted offline is removed from the list immediately', async ({
  page,
  phone,
}) => {
  await openCommuterTrips(phone);

  await deleteCommuteOffline(phone);

  await expect(getTripRow(page, 'Drive home')).toBeVisible();
  await expect(getTripRow(page, 'Morning commute')).toHaveCount(0);
});

test('acceptance check 8: a trip deleted offline is removed from the server after reconnection', async ({
  page,
  phone,
}) => {
  const credentials = await openCommuterTrips(phone);
  await deleteCommuteOffline(phone);

  await page.evaluate(() => fairmile.simulator.setOnline(true));

  await expect
    .poll(() => listServerLabels(credentials))
    .not.toContain('Morning commute');
});

test('a second device receives a trip with its label, score and feedback', async ({
  page,
  phone,
  secondPhone,
}) => {
  const credentials = await phone.openAsNewDriver();
  await page.evaluate(
    (office) => fairmile.simulator.driveTo(office),
    SAMPLE_PLACES.office,
  );
  await phone.openTab('Trips');
  await getTripRow(page, 'Safer route found').click();
  await page.getByRole('button', { name: 'Rename trip' }).first().click();
  await page.getByRole('textbox', { name: 'Trip name' }).fill('Picnic');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('heading', { name: 'Picnic' }).waitFor();
  await page.evaluate(() => fairmile.services.sync.syncNow());
  const [{ verifiedScore }] = await listServerTrips(credentials);

  await secondPhone.openAs(credentials);
  await secondPhone.openTab('Trips');
  await getTripRow(
    secondPhone.page,
    new RegExp(`Picnic.*Risk score ${verifiedScore},`),
  ).click();

  await expect(
    secondPhone.page.getByText(/A safer route was \d+ points lower/),
  ).toBeVisible();
  await expect(
    secondPhone.page.getByTestId('map-line-alternative'),
  ).toBeAttached();
});

test('"Not a drive" hides the score', async ({ page, phone }) => {
  await openCommuterTrips(phone);

  await excludeCommute(phone);

  await expect(page.getByText('Marked as not a drive')).toBeVisible();
  await expect(page.getByRole('button', SCORE_LINK)).toHaveCount(0);
});

test('"Undo" restores the score of an excluded trip', async ({
  page,
  phone,
}) => {
  await openCommuterTrips(phone);
  await excludeCommute(phone);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', SCORE_LINK)).toBeVisible();
});

test('a high-risk stretch is highlighted on the map when its feedback is pressed', async ({
  page,
  phone,
}) => {
  await openCommuterTrips(phone);
  await getTripRow(page, 'Soccer practice').click();

  await page.getByRole('switch', { name: 'High-risk stretch' }).first().click();

  await expect(page.getByTestId('map-line-stretch')).toBeAttached();
});

test('deleting a trip from its screen returns to the list without it', async ({
  page,
  phone,
}) => {
  await openCommuterTrips(phone);
  await getTripRow(page, 'Morning commute').click();

  await page.getByRole('button', { name: 'Delete trip' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getTripRow(page, 'Drive home')).toBeVisible();
  await expect(getTripRow(page, 'Morning commute')).toHaveCount(0);
});

test('a recorded drive is titled by the areas at its endpoints', async ({
  page,
  phone,
}) => {
  await phone.openAsNewDriver();
  await phone.openTab('Trips');

  await page.evaluate(
    (park) => fairmile.simulator.driveTo(park),
    SAMPLE_PLACES.park,
  );

  await expect(getTripRow(page, /^[A-Z].+ → [A-Z].+Risk score/)).toHaveCount(1);
});

test('"Use this route next time" opens Plan with the safer route selected', async ({
  page,
  phone,
}) => {
  await openCommuterTrips(phone);
  await getTripRow(page, 'Morning commute').click();
  const saferScore = await page.evaluate(async () => {
    const trips = await fairmile.services.trips.listTrips({ limit: 10 });
    return trips.find(({ label }) => label === 'Morning commute').saferAltScore;
  });

  await page.getByRole('button', { name: 'Use this route next time' }).click();

  await expect(
    page.getByRole('radio', {
      checked: true,
      name: new RegExp(`Risk score ${saferScore},`),
    }),
  ).toBeVisible();
});
