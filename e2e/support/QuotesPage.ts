import { expect, type Locator, type Page } from '@playwright/test';

import type { Credentials } from '@dev/seed/sampleDrivers';

import type { Phone } from './Phone';

const DEFAULT_FORM = {
  'ZIP code': '43215',
  'Date of birth': '04181991',
  Year: '2019',
  Make: 'Toyota',
  Model: 'Corolla',
};

type FieldLabel = keyof typeof DEFAULT_FORM;
type FormValues = Partial<Record<FieldLabel, string>>;

/** Page object for the Quotes screens. */
export class QuotesPage {
  readonly quoteCards: Locator;
  readonly agreement: Locator;
  private readonly page: Page;

  constructor(private readonly phone: Phone) {
    this.page = phone.page;
    this.quoteCards = this.page
      .getByTestId('quote-card')
      .filter({ visible: true });
    this.agreement = this.page.getByRole('checkbox', { name: 'I agree' });
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: FieldLabel): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async openFromSettings(): Promise<void> {
    await this.phone.openTab('Settings');
    await this.page.getByRole('button', { name: /^Insurance quotes/ }).click();
  }

  async grantConsent(): Promise<void> {
    await this.agreement.click();
    await this.getButton('Agree and continue').click();
    await expect(this.getButton('Get quotes')).toBeVisible();
  }

  async optIn(): Promise<void> {
    await this.openFromSettings();
    await this.grantConsent();
  }

  /** Signs in as `commuter`, which has at least 5 scored trips, and grants consent. */
  async openAsApplicant(): Promise<Credentials> {
    const credentials = await this.phone.openAsSampleDriver('commuter');
    await this.optIn();
    return credentials;
  }

  async fillForm(overrides: FormValues = {}): Promise<void> {
    for (const [label, text] of Object.entries({
      ...DEFAULT_FORM,
      ...overrides,
    })) {
      await this.getField(label as FieldLabel).fill(text);
    }
  }

  async submitForm(overrides?: FormValues): Promise<void> {
    await this.fillForm(overrides);
    await this.getButton('Get quotes').click();
  }

  async withdrawConsent(): Promise<void> {
    await this.getButton('Withdraw consent').click();
    await this.getButton('Withdraw and delete').click();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate(
      (value) => globalThis.fairmile.simulator.setOnline(value),
      isOnline,
    );
  }
}
