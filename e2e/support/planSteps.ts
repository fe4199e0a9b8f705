import { expect, type Locator, type Page } from '@playwright/test';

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

export async function chooseDestination(
  page: Page,
  name: string,
): Promise<void> {
  await searchDestination(page, name);
  await findButton(page, new RegExp(`^${name}`))
    .first()
    .click();
}

export async function chooseOrigin(page: Page, name: string): Promise<void> {
  await findButton(page, /^From: /).click();
  await page.getByRole('textbox', { name: 'Starting point' }).fill(name);
  await findButton(page, new RegExp(`^${name}`))
    .first()
    .click();
}

export async function skipPermissionSteps(phone: Phone): Promise<void> {
  await phone.page.evaluate(() => fairmile.services.account.finishOnboarding());
  await phone.restartApp();
}

/** Waits until the button is in the viewport; otherwise Playwright scrolls the page during the sheet animation. */
export async function pressSheetButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  const button = findButton(page, name);
  await expect(button).toBeInViewport();
  await button.click();
}
