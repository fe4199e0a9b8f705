import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import { expect, test } from './support/fixtures';
import {
  addStop,
  chooseDestination,
  findButton,
  pressSheetButton,
  searchDestination,
  setFavorite,
  waitForScores,
} from './support/planSteps';
import { getStackUrls } from './support/stack';

const { home, office, market, gym, park } = SAMPLE_PLACES;

async function planWithStops(phone, stops) {
  await phone.openAsNewDriver();
  await chooseDestination(phone.page, office.name);
  for (const { name } of stops) await addStop(phone.page, name);
  await waitForScores(phone.page);
}

test('plans a route to Work with one tap', async ({ phone, page }) => {
  await phone.openAsNewDriver();
  await setFavorite(page, 'Work', office.name);

  await pressSheetButton(page, /^Work (?!Add)/);

  await expect(findButton(page, 'To: Work')).toBeVisible();
  await expect(page.getByText('Safer choice', { exact: true })).toBeVisible();
});

test('sets Home to the address of the current location', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver();
  await pressSheetButton(page, 'Home Add');

  await findButton(page, 'Current location').click();

  await expect
    .poll(() =>
      page.evaluate(() => fairmile.services.preferences.getPreferences()),
    )
    .toMatchObject({ homePlace: { name: home.name } });
});

test('removes Home', async ({ phone, page }) => {
  await phone.openAsNewDriver();
  await setFavorite(page, 'Home', home.name);
  await pressSheetButton(page, 'Change Home');

  await findButton(page, 'Remove Home').click();

  await expect(findButton(page, 'Home Add')).toBeVisible();
});

test('lists the places of a category chip', async ({ phone, page }) => {
  await phone.openAsNewDriver();
  await searchDestination(page, '');

  await findButton(page, 'Groceries').click();

  await expect(findButton(page, new RegExp(`^${market.name}`))).toBeVisible();
});

test('replaces the previous results with the loading state while a search is pending', async ({
  phone,
  page,
}) => {
  await phone.openAsNewDriver();
  await searchDestination(page, park.name);
  const previousResult = findButton(page, new RegExp(`^${park.name}`)).first();
  await previousResult.waitFor();
  await page.route('**/places/search', () => undefined);

  await page.getByRole('textbox').fill(office.name);

  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await expect(previousResult).toBeHidden();
});

test('hides "Add a stop" at three stops', async ({ phone, page }) => {
  await planWithStops(phone, [market, park, gym]);

  await expect(findButton(page, `Stop 3: ${gym.name}`)).toBeVisible();
  await expect(findButton(page, 'Add a stop')).toBeHidden();
});

test('lists the legs on Directions in the order of the moved stops', async ({
  phone,
  page,
}) => {
  await planWithStops(phone, [market, gym]);
  await findButton(page, 'Move stop 2 earlier').click();
  await waitForScores(page);

  await pressSheetButton(page, 'Show more');
  await findButton(page, 'Directions').click();

  await expect(page.getByRole('heading', { name: /^To / })).toContainText([
    gym.name,
    market.name,
    office.name,
  ]);
});

test('omits a removed stop from the route request', async ({ phone, page }) => {
  await planWithStops(phone, [market, gym]);
  const request = page.waitForRequest('**/routes');

  await findButton(page, 'Remove stop 1').click();

  expect((await request).postDataJSON().stops).toHaveLength(1);
  await expect(findButton(page, `Stop 1: ${gym.name}`)).toBeVisible();
});

test('drives a saved plan from Home through a stop to Work offline after a restart', async ({
  phone,
  page,
}) => {
  test.slow();
  await phone.openAsNewDriver();
  await setFavorite(page, 'Home', home.name);
  await setFavorite(page, 'Work', office.name);
  await pressSheetButton(page, /^Work (?!Add)/);
  await addStop(page, market.name);
  await waitForScores(page);
  await findButton(page, 'Save plan').click();
  await findButton(page, 'Saved').waitFor();
  await page.route(`${getStackUrls().apiUrl}/**`, (route) => route.abort());
  await phone.restartApp();

  await pressSheetButton(page, new RegExp(`^Home → ${market.name} → Work`));
  await findButton(page, 'Start drive').click();
  // The `LiveDrive` screen is minimized so that `LiveMap` does not render for every fix.
  await findButton(page, /^Minimize/).click();
  const arrivals = await page.evaluate(async () => {
    const texts: string[] = [];
    fairmile.services.guidance.announcements.subscribe(({ kind, text }) => {
      if (kind === 'arrival') texts.push(text);
    });
    await fairmile.simulator.drivePlan({ speedKmh: 80, untilM: Infinity });
    return texts;
  });

  expect(arrivals).toEqual([
    expect.stringContaining('your stop'),
    expect.stringMatching(/arrived|destination/),
  ]);
});

test.describe('on a British phone', () => {
  test.use({ locale: 'en-GB' });

  test('shows British category chips', async ({ phone, page }) => {
    await phone.openAsNewDriver();

    await searchDestination(page, '');

    await expect(findButton(page, 'Petrol')).toBeVisible();
  });

  test('shows short distances in yards on Directions', async ({
    phone,
    page,
  }) => {
    await planWithStops(phone, []);

    await pressSheetButton(page, 'Show more');
    await findButton(page, 'Directions').click();

    await expect(page.getByText(/^\d+\syd$/).first()).toBeVisible();
  });
});
