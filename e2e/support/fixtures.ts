import { test as baseTest, expect } from '@playwright/test';

import { captureState } from './captureState';
import { Phone } from './Phone';
import { getPhoneLayout, type PhoneLayout } from './phoneLayout';
import { QuotesPage } from './QuotesPage';

interface Fixtures {
  /** `layout` is the `PhoneLayout` of `phone`; the default is the one that `E2E_LAYOUT` names. */
  layout: PhoneLayout;
  /** `phone` is the `Phone` that wraps the `page` fixture. */
  phone: Phone;
  secondPhone: Phone;
  /** `quotes` is the `QuotesPage` of `phone`. */
  quotes: QuotesPage;
  /** `stateName` has the form `<screen>-<state>`. */
  captureState: (stateName: string) => Promise<void>;
}

async function providePhone(
  phone: Phone,
  runTest: (phone: Phone) => Promise<void>,
): Promise<void> {
  await runTest(phone);
  expect(phone.pageErrors, 'uncaught errors in the page').toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  layout: [getPhoneLayout(), { option: true }],
  viewport: ({ layout }, runTest) => runTest(layout.viewport),
  phone: ({ page, layout }, runTest) =>
    providePhone(new Phone(page, layout), runTest),
  secondPhone: async ({ browser }, runTest) => {
    const page = await browser.newPage();
    await providePhone(new Phone(page), runTest);
    await page.close();
  },
  quotes: ({ phone }, runTest) => runTest(new QuotesPage(phone)),
  captureState: ({ page }, runTest) =>
    runTest((stateName) => captureState(page, stateName)),
});

export { expect };
