import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { ApiError } from '@/services/api/ApiError';
import { createPreview } from '@/services/quotes/eligibility';
import { TEST_FORM } from '@/services/quotes/testing/builders';
import {
  getStoredConsent,
  grantConsent,
  saveDraft,
  TEST_DRAFT,
} from '@/services/quotes/testing/phoneActions';
import { startFakeInsurers } from '@dev/insurers/startFakeInsurers';
import { FAULTS } from '@dev/memoryServer/FaultSwitch';
import { TestPhone } from '@dev/testing/TestPhone';
import {
  createRecordedTrip,
  createTestRegion,
} from '@dev/testing/tripBuilders';
import { pickFigures, pickForm } from '@rules/quoteRequests';

import {
  RealServer,
  SERVER_STARTUP_TIMEOUT_MS,
  SYSTEM_CLOCK,
} from './RealServer';

const TEST_TIMEOUT_MS = 600_000;
const POLL_INTERVAL_MS = 50;
const TRIP_COUNT = 6;
const RUN_COUNT = 12;

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    'grant',
    'withdraw',
    'edit',
    'send',
    'send',
    'send',
    'retry',
    'sync',
    'toggleTrip',
    'restart',
  ),
  /** `fault` applies to the requests of the step that match `faultPattern`. */
  fault: fc.oneof(fc.constant('none'), fc.constantFrom(...FAULTS)),
  faultPattern: fc.constantFrom(/./, /^get/, /^(put|post|delete) \/quote/),
});

let fakes;
let server: RealServer;

beforeAll(async () => {
  fakes = await startFakeInsurers();
  server = new RealServer({
    INSURERS: fakes.insurersJson,
    TRIP_VERIFICATION_INTERVAL_MS: String(POLL_INTERVAL_MS),
  });
  await server.replaceDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'fairmile-quotes-'));
  const filePath = path.join(directory, 'hotspots.json');
  const coveragePath = path.join(directory, 'coverage.geojson');
  const region = createTestRegion();
  await writeFile(filePath, JSON.stringify({ regions: [region] }));
  await writeFile(coveragePath, JSON.stringify(region.coveragePolygon));
  await server.runCli(
    'import-hotspots',
    `--region=${region.regionCode}`,
    `--coverage=${coveragePath}`,
    '--includes-motorways',
    '--source-name=Test',
    filePath,
  );
  await rm(directory, { recursive: true });
  await server.startProcess();
}, SERVER_STARTUP_TIMEOUT_MS);

afterAll(async () => {
  await server.stop();
  await fakes.stop();
});

async function waitUntil(condition: () => Promise<boolean> | boolean) {
  while (!(await condition()))
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}

/** `Scenario` runs steps on two `phones` of one new account, and records the resulting `deliveries`. */
class Scenario {
  /** `deliveries` holds one entry per application that reached the first insurer. */
  readonly deliveries = [];
  lastGrantStep = 0;
  lastWithdrawalSteps = [-1, -1];
  private stepNumber = 0;
  private isTripExcluded = false;

  private constructor(
    readonly phones: TestPhone[],
    readonly observer: TestPhone,
    private readonly tripId: string,
  ) {}

  static async create() {
    const backend = { clock: SYSTEM_CLOCK, server };
    const email = `${randomUUID()}@example.com`;
    const observer = await TestPhone.create(backend, { email });
    const phones = [
      await TestPhone.create(backend, { email }),
      await TestPhone.create(backend, {
        email,
        clockOffsetMs: -millisecondsInHour,
      }),
    ];
    let tripId = '';
    for (let hoursAgo = 1; hoursAgo <= TRIP_COUNT; hoursAgo++) {
      tripId = await observer.recordTrip(
        createRecordedTrip({
          startedAt: Date.now() - hoursAgo * millisecondsInHour,
        }),
      );
    }
    await observer.syncNow();
    const scenario = new Scenario(phones, observer, tripId);
    await waitUntil(
      async () =>
        (await scenario.getServerConsent()).eligibility.tripCount ===
        TRIP_COUNT,
    );
    await grantConsent(observer);
    for (const phone of phones) await phone.syncNow();
    return scenario;
  }

  get lastWithdrawalStep() {
    return Math.max(...this.lastWithdrawalSteps);
  }

  getServerConsent() {
    return this.observer.services.api.request('get', '/quote-consent');
  }

  async runStep({ phoneIndex, action, fault, faultPattern }) {
    const phone = this.phones[phoneIndex];
    const applications = fakes.insurers[0].receivedApplications;
    const earlierCount = applications.length;
    this.stepNumber++;
    phone.faults.setRule(({ method, url }) =>
      url !== '/auth/refresh' && faultPattern.test(`${method} ${url}`)
        ? fault
        : 'none',
    );
    const displayed = await this.getDisplayedApplication(phone, action);
    await this.runAction(phoneIndex, action, displayed).catch((error) => {
      if (!(error instanceof ApiError)) throw error;
    });
    phone.faults.setFault('none');
    // The `unauthorized` fault expires the session, so `phone` calls `signIn` again.
    if (fault === 'unauthorized')
      await phone.signIn((await phone.services.session.getSession()).email);

    for (const application of applications.slice(earlierCount)) {
      const consent = await this.getServerConsent();
      this.deliveries.push({
        application,
        displayed,
        optedInAt: consent.optedInAt,
        stepNumber: this.stepNumber,
        hadConsent:
          consent.status === 'granted' &&
          this.lastGrantStep > this.lastWithdrawalSteps[phoneIndex],
      });
    }
  }

  async syncAllPhones() {
    for (const phone of [...this.phones, ...this.phones]) await phone.syncNow();
  }

  private async getDisplayedApplication(phone: TestPhone, action: string) {
    const { consent, draft, requests } =
      await phone.services.quotes.getOverview();
    if (action === 'retry') return requests[0];
    const vehicleModel = draft?.vehicleModel ?? TEST_FORM.vehicleModel;
    return {
      ...TEST_FORM,
      vehicleModel,
      ...createPreview(consent, TEST_FORM.postcode),
    };
  }

  private async runAction(phoneIndex: number, action: string, displayed) {
    const phone = this.phones[phoneIndex];
    const { quoteCommands, quotes, trips } = phone.services;
    switch (action) {
      case 'grant':
        this.lastGrantStep = this.stepNumber;
        return quotes.grantConsent(
          (await getStoredConsent(phone)).consentVersion,
        );
      case 'withdraw':
        this.lastWithdrawalSteps[phoneIndex] = this.stepNumber;
        return quoteCommands.withdrawConsent();
      case 'edit':
        return saveDraft(phone, {
          ...TEST_DRAFT,
          vehicleModel: String(this.stepNumber),
        });
      case 'send':
        return quoteCommands.submitRequest(pickForm(displayed), displayed);
      case 'retry':
        return displayed && quoteCommands.retryRequest(displayed.id);
      case 'toggleTrip':
        this.isTripExcluded = !this.isTripExcluded;
        return trips.editTrip(this.tripId, { isExcluded: this.isTripExcluded });
      case 'restart':
        return phone.restartApp();
      default:
        return phone.syncNow();
    }
  }
}

async function assertScenarios(
  seed: number,
  assertResult: (scenario: Scenario) => Promise<void> | void,
) {
  let deliveryCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 12, maxLength: 20 }),
      async (steps) => {
        const scenario = await Scenario.create();
        for (const step of steps) await scenario.runStep(step);
        await scenario.syncAllPhones();
        await assertResult(scenario);
        deliveryCount += scenario.deliveries.length;
      },
    ),
    { seed, numRuns: RUN_COUNT, endOnFailure: true },
  );
  // The properties hold trivially when `deliveryCount` is 0, so the test requires a minimum.
  expect(deliveryCount).toBeGreaterThanOrEqual(RUN_COUNT / 2);
}

it(
  'delivers only unique, consented applications that equal the displayed values',
  () =>
    assertScenarios(1, ({ deliveries }) => {
      const contents = deliveries.map(({ application, optedInAt }) =>
        JSON.stringify([
          optedInAt,
          pickForm(application),
          pickFigures(application),
        ]),
      );
      const requestIds = deliveries.map(
        ({ application }) => application.requestId,
      );

      expect(new Set(contents).size).toBe(deliveries.length);
      expect(new Set(requestIds).size).toBe(deliveries.length);
      for (const { application, displayed, hadConsent } of deliveries) {
        expect(hadConsent).toBe(true);
        expect(application).toMatchObject({
          ...pickForm(displayed),
          ...pickFigures(displayed),
        });
      }
    }),
  TEST_TIMEOUT_MS,
);

it(
  'deletes the requests that preceded a withdrawal from both devices, the server and the insurers',
  () =>
    assertScenarios(2, async (scenario) => {
      const { deliveries, lastGrantStep, lastWithdrawalStep, phones } =
        scenario;
      const isWithdrawn = lastWithdrawalStep > lastGrantStep;
      const isErased = (stepNumber: number) =>
        isWithdrawn || stepNumber < lastWithdrawalStep;
      const erasedIds = deliveries
        .filter(({ stepNumber }) => isErased(stepNumber))
        .map(({ application }) => application.requestId);
      const overviews = await Promise.all(
        phones.map(({ services }) => services.quotes.getOverview()),
      );
      await waitUntil(() =>
        fakes.insurers.every(({ erasedRequestIds }) =>
          erasedIds.every((id) => erasedRequestIds.includes(id)),
        ),
      );

      for (const { consent, draft, requests } of overviews) {
        expect(isWithdrawn && consent.status !== 'none').toBe(false);
        expect(draft !== null && isErased(Number(draft.vehicleModel))).toBe(
          false,
        );
        expect(
          requests.filter(({ id }) => isWithdrawn || erasedIds.includes(id)),
        ).toEqual([]);
      }
    }),
  TEST_TIMEOUT_MS,
);
