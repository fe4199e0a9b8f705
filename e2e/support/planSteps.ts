import { expect, type Locator, type Page } from '@playwright/test';

import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import type { Phone } from './Phone';

export function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function searchDestination(
  page: Page,
  text: string,
): Promise<void> {
  await findButton(page, /^(Where to\?|To: )/).click();
  await page.getByRole('textbox', { name: 'Destination' }).fill(text);
}

/** Searches for `name` on the open place search screen, and chooses the first result that starts with it. */
async function choosePlace(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox').fill(name);
  await findButton(page, new RegExp(`^${name}`))
    .first()
    .click();
}

export async function chooseDestination(
  page: Page,
  name: string,
): Promise<void> {
  await findButton(page, /^(Where to\?|To: )/).click();
  await choosePlace(page, name);
}

export async function chooseOrigin(page: Page, name: string): Promise<void> {
  await findButton(page, /^From: /).click();
  await choosePlace(page, name);
}

export async function addStop(page: Page, name: string): Promise<void> {
  await findButton(page, 'Add a stop').click();
  await choosePlace(page, name);
}

/** Sets `favorite`, which must be unset, to the place `name` from the Plan screen's idle sheet. */
export async function setFavorite(
  page: Page,
  favorite: 'Home' | 'Work',
  name: string,
): Promise<void> {
  await pressSheetButton(page, `${favorite} Add`);
  await choosePlace(page, name);
}

export async function waitForScores(page: Page): Promise<void> {
  await expect(page.getByText('Safer choice', { exact: true })).toBeVisible();
}

/** Rewrites `GET /regions` so that every dataset omits motorways; the sample data includes them. */
export async function markFreewaysOmitted(page: Page): Promise<void> {
  await page.route('**/regions', async (route) => {
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (_key, value) =>
      value?.coveragePolygon
        ? {
            ...value,
            omitsMotorways: true,
            omittedMotorways: {
              outline: value.coveragePolygon,
              lines: [],
              entrances: [],
              exits: [],
            },
          }
        : value,
    );
    await route.fulfill({ response, json });
  });
}

export async function skipPermissionSteps(phone: Phone): Promise<void> {
  await phone.page.evaluate(() => fairmile.services.account.finishOnboarding());
  await phone.restartApp();
}

/**
 * Waits until the button `name` is in the viewport; otherwise Playwright scrolls the page during
 * the sheet animation.
 */
export async function pressSheetButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  const button = findButton(page, name);
  await expect(button).toBeInViewport();
  await button.click();
}

/** Signs in to a new account, and plans the three routes to `SAMPLE_PLACES.market`. */
export async function planToMarket(phone: Phone): Promise<void> {
  await phone.openAsNewDriver();
  await chooseDestination(phone.page, SAMPLE_PLACES.market.name);
  await waitForScores(phone.page);
}

/** Signs `phone` in to a new account, and plans a route to the Work favorite with one stop. */
export async function planCommute(phone: Phone): Promise<void> {
  const { page } = phone;
  const { home, office, market } = SAMPLE_PLACES;
  await phone.openAsNewDriver();
  await setFavorite(page, 'Home', home.name);
  await setFavorite(page, 'Work', office.name);
  await pressSheetButton(page, /^Work (?!Add)/);
  await addStop(page, market.name);
  await waitForScores(page);
}

export async function saveCommute(phone: Phone): Promise<void> {
  const { page } = phone;
  await planCommute(phone);
  await findButton(page, 'Save plan').click();
  await page.getByText('Plan saved').waitFor();
  await page.evaluate(() => fairmile.services.sync.syncNow());
  await phone.restartApp();
}
