import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';
import type { Credentials } from '@dev/seed/sampleDrivers';
import { MIN_SCORED_TRIP_COUNT } from '@rules/quotes';
import { getDestinationPoint } from '@scoring';
import { createTrack } from '@scoring/testing/builders';

import type { Phone } from './Phone';

const VEHICLE_FIELDS = { Year: '2019', Make: 'Toyota', Model: 'Corolla' };
const DEFAULT_FORMS = {
  'en-US': {
    'ZIP code': '43215',
    'Date of birth': '04181991',
    ...VEHICLE_FIELDS,
  },
  'en-GB': {
    Postcode: 'BS7 8NU',
    'Date of birth': '03041991',
    ...VEHICLE_FIELDS,
  },
};

type FieldLabel = keyof (typeof DEFAULT_FORMS)['en-US'] | 'Postcode';
type FormValues = Partial<Record<FieldLabel, string>>;

/** `QuotesPage` is the page object for the Quotes screens. */
export class QuotesPage {
  readonly quoteCards: Locator;
  readonly agreement: Locator;
  private readonly page: Page;

  constructor(
    private readonly phone: Phone,
    private readonly dialect: keyof typeof DEFAULT_FORMS = 'en-US',
  ) {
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

  getQuoteCard(insurerLabel: string): Locator {
    return this.quoteCards.filter({ hasText: insurerLabel });
  }

  async openFromSettings(): Promise<void> {
    await this.phone.openTab('Settings');
    await this.page.getByRole('button', { name: /^Insurance quotes/ }).click();
  }

  async grantConsent(): Promise<void> {
    await this.agreement.click();
    await this.getButton('Agree and continue').click();
    await this.getButton('Get quotes').waitFor();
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

  async openWithQuotes(): Promise<Credentials> {
    const credentials = await this.openAsApplicant();
    await this.submitForm();
    await this.quoteCards.first().waitFor();
    return credentials;
  }

  /** Navigates from the `results` step to the `form` step, and expands the collapsed fields. */
  async editDetails(): Promise<void> {
    await this.getButton('Request new quotes').click();
    await this.page.getByRole('button', { name: /· born/ }).click();
  }

  async fillForm(overrides: FormValues = {}): Promise<void> {
    const values = { ...DEFAULT_FORMS[this.dialect], ...overrides };
    for (const [label, text] of Object.entries(values)) {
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
      (value) => fairmile.simulator.setOnline(value),
      isOnline,
    );
  }

  /** Excludes the `tripCount` scored trips with the lowest `score`, and syncs. */
  async excludeLowestTrips(tripCount: number): Promise<void> {
    await this.page.evaluate(async (count) => {
      const { sync, trips } = fairmile.services;
      const lowestTrips = (await trips.listTrips({ limit: 100 }))
        .filter(({ status }) => status === 'scored')
        .sort((first, second) => Number(first.score) - Number(second.score))
        .slice(0, count);
      for (const { id } of lowestTrips)
        await trips.editTrip(id, { isExcluded: true });
      await sync.syncNow();
    }, tripCount);
  }

  /**
   * Saves and uploads a manual trip from `hoursAgo` hours ago, along a diagonal of the sample
   * street grid.
   */
  async recordOffRoadTrip(hoursAgo = 1): Promise<void> {
    const { market } = SAMPLE_PLACES;
    const startedAt = Date.now() - hoursAgo * 3_600_000;
    const points = createTrack(
      [market, getDestinationPoint(market, 334, 1500)],
      { startTime: startedAt },
    );
    await this.page.evaluate(
      async (trip) => {
        await fairmile.services.trips.saveRecordedTrip(trip);
        await fairmile.services.sync.syncNow();
      },
      {
        id: randomUUID(),
        source: 'manual' as const,
        startedAt,
        endedAt: points[points.length - 1].ts,
        points,
        hasFailed: false,
      },
    );
  }

  /** Drives `MIN_SCORED_TRIP_COUNT` times across `britishTown` in the simulator. */
  async driveInBritishTown(): Promise<void> {
    const endpoints = [60, 240].map((bearingDeg) =>
      getDestinationPoint(SAMPLE_PLACES.britishTown, bearingDeg, 700),
    );
    await this.page.evaluate(
      async ({ endpoints, tripCount }) => {
        await fairmile.simulator.parkAt(endpoints[0]);
        for (let tripNumber = 1; tripNumber <= tripCount; tripNumber++) {
          await fairmile.simulator.driveTo(endpoints[tripNumber % 2]);
        }
      },
      { endpoints, tripCount: MIN_SCORED_TRIP_COUNT },
    );
  }
}
