import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import { expect, test } from './support/fixtures';
import {
  chooseDestination,
  chooseOrigin,
  findButton,
  pressSheetButton,
  searchDestination,
  skipPermissionSteps,
} from './support/planSteps';

const { park, office, home, uncoveredTown, britishTown } = SAMPLE_PLACES;

async function planToPark(phone) {
  await phone.openAsNewDriver();
  await chooseDestination(phone.page, park.name);
  await expect(
    phone.page.getByText('Safer choice', { exact: true }),
  ).toBeVisible();
}

function readScores(locator) {
  return locator
    .getByRole('img', { name: /^Risk score/ })
    .evaluateAll((badges) =>
      badges.map((badge) => parseInt(badge.textContent, 10)),
    );
}

test('acceptance check 2: a destination in California gives up to 3 scored routes, the lowest tagged "Safer choice"', async ({
  phone,
  page,
}) => {
  await planToPark(phone);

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

test('says when no road joins the two ends', async ({ phone, page }) => {
  await phone.openAsNewDriver();

  await chooseDestination(page, britishTown.name);

  await expect(page.getByText('No driving route found')).toBeVisible();
});

test('keeps the last routes when a request fails', async ({ phone, page }) => {
  await planToPark(phone);
  await page.evaluate(() => fairmile.simulator.setServerFault('unavailable'));

  await findButton(page, 'Swap start and destination').click();

  await expect(
    page.getByText(`These are your last routes, to ${park.name}`),
  ).toBeVisible();
  await expect(page.getByText('Safer choice', { exact: true })).toBeVisible();
});

test('gets the routes on a retry after a failed request', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver();
  await page.route('**/routes', (route) => route.abort(), { times: 1 });
  await chooseDestination(page, park.name);

  await pressSheetButton(page, 'Try again');

  await expect(page.getByText('Safer choice', { exact: true })).toBeVisible();
});

test('plans the route as soon as location is allowed', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver({ isOnboarded: false });
  await skipPermissionSteps(phone);
  await chooseDestination(page, park.name);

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

test('offers a chosen place again among the recent ones', async ({
  phone,
  page,
}) => {
  await planToPark(phone);

  await searchDestination(page, '');

  await expect(findButton(page, new RegExp(`^${park.name}`))).toBeVisible();
});

test('sets the destination with a long press on the map', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver();
  await expect(page.getByText('Dots mark the heaviest')).toBeVisible();

  await page.mouse.click(40, 220, { delay: 1500 });

  await expect(findButton(page, 'To: Dropped pin')).toBeVisible();
});

test('reopens, scored, a plan that was saved offline', async ({
  phone,
  page,
}) => {
  await planToPark(phone);
  const [savedScore] = await readScores(page.getByTestId('route-card'));
  await page.route(
    /\/(routes|planned-routes|regions|hotspots)\b(?!.*\.bundle)/,
    (route) => route.abort(),
  );
  await findButton(page, 'Save plan').click();
  await expect(findButton(page, 'Saved')).toBeVisible();
  await phone.restartApp();

  await pressSheetButton(page, /^Risk score/);

  await expect(page.getByText('Your saved route')).toBeVisible();
  expect(await readScores(page.getByTestId('route-card'))).toEqual([
    savedScore,
  ]);
});

test('deletes a saved plan after confirmation', async ({ phone, page }) => {
  await planToPark(phone);
  await findButton(page, 'Save plan').click();
  await findButton(page, 'Clear route').click();

  await pressSheetButton(page, `Delete the plan to ${park.name}`);
  await findButton(page, 'Delete').click();

  await expect(page.getByText('Saved plans')).toBeHidden();
});

test('lists the turns of the selected route', async ({ phone, page }) => {
  await planToPark(phone);

  await pressSheetButton(page, 'Show more');
  await findButton(page, 'Directions').click();

  await expect(page.getByText(/^Turn (left|right)/).first()).toBeVisible();
});

test('offers to download again a region that was removed under an open plan', async ({
  phone,
  page,
}) => {
  await planToPark(phone);
  await phone.openTab('Settings');
  await findButton(page, /^Coverage/).click();
  await findButton(page, 'Remove California').click();
  await findButton(page, 'Remove').click();
  await findButton(page, 'Back').click();
  await phone.openTab('Plan');

  await pressSheetButton(page, /Try again/);

  await expect(page.getByText('Safer choice', { exact: true })).toBeVisible();
});

test('explains an unscored route where the crash records omit freeways', async ({
  phone,
  page,
}) => {
  await page.route('**/regions', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      '"omitsMotorways":false',
      '"omitsMotorways":true',
    );
    await route.fulfill({ response, body });
  });
  await phone.openAsNewDriver();

  await chooseDestination(page, SAMPLE_PLACES.townWithoutData.name);

  await expect(page.getByTestId('route-card').first()).toContainText(
    'Crash records here leave out freeways',
  );
});

test('shows a plan that was saved just before the route was cleared', async ({
  phone,
  page,
}) => {
  await planToPark(phone);

  await findButton(page, 'Save plan').click();
  await findButton(page, 'Clear route').click();

  await expect(
    findButton(page, `Delete the plan to ${park.name}`),
  ).toBeInViewport({ ratio: 1 });
});
