import { test as baseTest, expect, type Page } from '@playwright/test';

import { captureState } from './captureState';
import { Phone } from './Phone';
import { QuotesPage } from './QuotesPage';

interface Fixtures {
  /** `phone` is the `Phone` that wraps the `page` fixture. */
  phone: Phone;
  secondPhone: Phone;
  /** `quotes` is the `QuotesPage` of `phone`. */
  quotes: QuotesPage;
  /** `stateName` has the form `<screen>-<state>`. */
  captureState: (stateName: string) => Promise<void>;
}

async function providePhone(
  page: Page,
  runTest: (phone: Phone) => Promise<void>,
): Promise<void> {
  const phone = new Phone(page);
  await runTest(phone);
  expect(phone.pageErrors, 'uncaught errors in the page').toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  phone: ({ page }, runTest) => providePhone(page, runTest),
  secondPhone: async ({ browser }, runTest) => {
    const page = await browser.newPage();
    await providePhone(page, runTest);
    await page.close();
  },
  quotes: ({ phone }, runTest) => runTest(new QuotesPage(phone)),
  captureState: ({ page }, runTest) =>
    runTest((stateName) => captureState(page, stateName)),
});

export { expect };
