import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import { expect, test } from './support/fixtures';
import {
  chooseDestination,
  chooseOrigin,
  findButton,
  markFreewaysOmitted,
  planToMarket,
  pressSheetButton,
  searchDestination,
  skipPermissionSteps,
  waitForScores,
} from './support/planSteps';

const { market, office, home, uncoveredTown, britishTown } = SAMPLE_PLACES;

function readScores(locator) {
  return locator
    .getByRole('img', { name: /^Risk score/ })
    .evaluateAll((badges) =>
      badges.map((badge) => Number(badge.ariaLabel.match(/\d+/)[0])),
    );
}

test('acceptance check 2: a destination in California gives up to 3 scored routes, the lowest tagged "Safer choice"', async ({
  phone,
  page,
}) => {
  await planToMarket(phone);

  const cards = page.getByTestId('route-card');
  const scores = await readScores(cards);
  expect([2, 3]).toContain(scores.length);
  expect(await readScores(cards.filter({ hasText: 'Safer choice' }))).toEqual([
    Math.min(...scores),
  ]);
});

test('acceptance check 3: a destination in an uncovered state gives routes with "Risk scoring not available in this area"', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver();

  await chooseDestination(page, uncoveredTown.name);

  await expect(
    page.getByText('Risk scoring not available in this area'),
  ).toBeVisible();
  await expect(page.getByTestId('route-card').first()).toContainText(
    'No score',
  );
});

test('shows the no-route state for endpoints in different countries', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver();

  await chooseDestination(page, britishTown.name);

  await expect(page.getByText('No driving route found')).toBeVisible();
});

test('keeps the last routes when a request fails', async ({ phone, page }) => {
  await planToMarket(phone);
  await page.evaluate(() => fairmile.simulator.setServerFault('unavailable'));

  await findButton(page, 'Swap start and destination').click();

  await expect(
    page.getByText(`These are your last routes, to ${market.name}`),
  ).toBeVisible();
  await expect(page.getByText('Safer choice', { exact: true })).toBeVisible();
});

test('shows routes after a retry of a failed request', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver();
  await page.route('**/routes', (route) => route.abort(), { times: 1 });
  await chooseDestination(page, market.name);

  await pressSheetButton(page, 'Try again');

  await expect(page.getByText('Safer choice', { exact: true })).toBeVisible();
});

test('repeats the route request when the location permission is granted', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver({ isOnboarded: false });
  await skipPermissionSteps(phone);
  await chooseDestination(page, market.name);

  await pressSheetButton(page, 'Allow location');

  await expect(page.getByText('Safer choice', { exact: true })).toBeVisible();
});

test('plans from a chosen origin when location is denied', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver({ deniedPermission: 'foreground' });

  await chooseOrigin(page, home.name);
  await chooseDestination(page, office.name);

  await expect(page.getByText('Safer choice', { exact: true })).toBeVisible();
});

test('lists a chosen place in the recent places', async ({ phone, page }) => {
  await planToMarket(phone);

  await searchDestination(page, '');

  await expect(findButton(page, new RegExp(`^${market.name}`))).toBeVisible();
});

test('sets the destination to the address nearest to a long press on the map', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver();
  await page.getByText('Dots mark').waitFor();

  await page.mouse.click(40, 220, { delay: 1500 });

  await expect(findButton(page, /^To: (?!Dropped pin)/)).toBeVisible();
});

test('opens a plan saved offline with the same score after a restart', async ({
  phone,
  page,
}) => {
  await planToMarket(phone);
  const [savedScore] = await readScores(page.getByTestId('route-card'));
  await page.route(
    /\/(routes|planned-routes|regions|hotspots)\b(?!.*\.bundle)/,
    (route) => route.abort(),
  );
  await findButton(page, 'Save plan').click();
  await findButton(page, 'Saved').waitFor();
  await phone.restartApp();

  await pressSheetButton(page, /^[^D].* → /);

  await expect(page.getByText('Your saved route')).toBeVisible();
  expect(await readScores(page.getByTestId('route-card'))).toEqual([
    savedScore,
  ]);
});

test('deletes a saved plan after confirmation', async ({ phone, page }) => {
  await planToMarket(phone);
  await findButton(page, 'Save plan').click();
  await findButton(page, 'Clear route').click();

  await pressSheetButton(page, /^Delete the plan/);
  await findButton(page, 'Delete').click();

  await expect(page.getByText('Saved plans')).toBeHidden();
});

test('lists the maneuvers of the selected route on Directions', async ({
  phone,
  page,
}) => {
  await planToMarket(phone);

  await pressSheetButton(page, 'Show more');
  await findButton(page, 'Directions').click();

  await expect(page.getByText(/^Turn (left|right)/).first()).toBeVisible();
});

test('downloads a removed region again on retry', async ({ phone, page }) => {
  await planToMarket(phone);
  await page.route(/\/hotspots\?/, (route) => route.abort());
  await page.evaluate(() =>
    fairmile.services.hotspotCache.removeRegion('US-CA'),
  );
  await page.getByText('No scores yet').waitFor();
  await page.unrouteAll();

  await pressSheetButton(page, /Try again/);

  await expect(page.getByText('Safer choice', { exact: true })).toBeVisible();
});

test('selects the fastest route with its unscored reason when it uses omitted freeways', async ({
  phone,
  page,
}) => {
  await markFreewaysOmitted(page);
  await phone.openAsNewDriver();

  await chooseDestination(page, SAMPLE_PLACES.college.name);

  await expect(page.getByText('leaves out freeways')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toContainText(
    /No score.*Fastest/,
  );
});

test('resizes the sheet to a plan saved immediately before the route is cleared', async ({
  phone,
  page,
}) => {
  await planToMarket(phone);

  await findButton(page, 'Save plan').click();
  await findButton(page, 'Clear route').click();

  await expect(findButton(page, /^Delete the plan/)).toBeInViewport({
    ratio: 1,
  });
});

test('shows the samePlace error when the origin equals the destination', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver();
  await chooseOrigin(page, office.name);

  await chooseDestination(page, office.name);

  await expect(
    page.getByText(`${office.name} is also where this drive starts`),
  ).toBeVisible();
  await expect(findButton(page, 'Start drive')).toBeHidden();
});

test('compares the selected fastest route with the safer choice', async ({
  phone,
  page,
}) => {
  await planToMarket(phone);

  await page.getByRole('radio', { name: /Fastest/ }).click();

  await expect(
    page.getByRole('heading', { name: /(more|the) past crashes$/ }),
  ).toBeVisible();
});

test('sends an enabled avoidance with the repeated route request', async ({
  phone,
  page,
}) => {
  await planToMarket(phone);
  await findButton(page, 'Route options').click();
  const request = page.waitForRequest('**/routes');

  await page.getByRole('switch', { name: 'Avoid freeways' }).click();

  expect((await request).postDataJSON().avoid).toEqual(['freeways']);
  await expect(page.getByText('Avoiding freeways')).toBeVisible();
});

test('shows only the saved score on an offline second phone without the region', async ({
  phone,
  page,
  secondPhone,
}) => {
  const credentials = await phone.openAsNewDriver();
  await chooseDestination(page, market.name);
  await waitForScores(page);
  const [savedScore] = await readScores(page.getByTestId('route-card'));
  await findButton(page, 'Save plan').click();
  await findButton(page, 'Saved').waitFor();
  await page.evaluate(() => fairmile.services.sync.syncNow());
  await secondPhone.openAs(credentials);
  await secondPhone.page.getByText('Dots mark').waitFor();
  await secondPhone.page.evaluate(() => {
    fairmile.simulator.setOnline(false);
    return fairmile.services.hotspotCache.removeRegion('US-CA');
  });

  await pressSheetButton(secondPhone.page, /^[^D].* → /);

  await expect(
    secondPhone.page.getByText('Your saved route, as it scored then'),
  ).toBeVisible();
  expect(await readScores(secondPhone.page.getByTestId('route-card'))).toEqual([
    savedScore,
  ]);
});

test('selects the route that Insights recommends as the safer choice with an equal score', async ({
  phone,
  page,
}) => {
  await phone.openAsSampleDriver('commuter');
  await phone.openTab('Insights');
  await findButton(page, 'Compare routes').waitFor();
  const [, recommendedScore] = await readScores(
    page.getByTestId('recommendation'),
  );

  await findButton(page, 'Compare routes').click();

  const selected = page.getByRole('radio', { checked: true });
  await expect(selected).toContainText('Safer choice');
  expect(await readScores(selected)).toEqual([recommendedScore]);
});
