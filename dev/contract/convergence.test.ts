import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import { FAULTS, type Fault } from '@dev/memoryServer';
import { countUnsyncedTrips } from '@dev/testing/countUnsyncedTrips';
import { TestPhone } from '@dev/testing/TestPhone';
import { createPlan, createRecordedTrip } from '@dev/testing/tripBuilders';
import { APPEARANCES, DISTANCE_UNITS, TRACKING_MODES } from '@rules/account';
import { DEFAULT_PREFERENCES } from '@rules/preferences';

import { type ContractBackend, describeEachServer } from './describeEachServer';

const TEST_TIMEOUT_MS = 240_000;

const clockOffsetArbitrary = fc.constantFrom(
  0,
  -millisecondsInDay,
  -90_000,
  millisecondsInDay,
);

const editArbitrary = fc.record({
  kind: fc.constantFrom(
    'record',
    'record',
    'editTrip',
    'editTrip',
    'editTrip',
    'delete',
    'savePlan',
    'deletePlan',
    'editPreferences',
    'editPreferences',
  ),
  targetIndex: fc.nat(1),
  tripEdit: fc.oneof(
    fc.record({ label: fc.constantFrom(null, 'Gym', 'School run') }),
    fc.record({ isExcluded: fc.boolean() }),
  ),
  preferenceEdit: fc.oneof(
    fc.record({ autoDetect: fc.boolean() }),
    fc.record({ trackingMode: fc.constantFrom(...TRACKING_MODES) }),
    fc.record({
      units: fc.constantFrom(...DISTANCE_UNITS),
      appearance: fc.constantFrom(...APPEARANCES),
    }),
  ),
});

/**
 * `faultsArbitrary` generates one `Fault` per request of a sync run; requests beyond the array
 * succeed.
 */
const faultsArbitrary = fc.array(
  fc.oneof(fc.constant<Fault>('none'), fc.constantFrom(...FAULTS)),
  { maxLength: 8 },
);

const operationArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constant('edit'), edit: editArbitrary }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('faultySync'),
      faults: faultsArbitrary,
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('killedSync'),
      statementCount: fc.nat(80),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('editDuringSync'),
      route: fc.constantFrom(
        'put /trips',
        'put /trips',
        'get /trips',
        'get /planned-routes',
        'get /profile',
        'patch /profile',
      ),
      edit: editArbitrary,
    }),
  },
);

type ValueOf<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Edit = ValueOf<typeof editArbitrary>;
type Operation = ValueOf<typeof operationArbitrary>;

/**
 * `Scenario` applies operations to two devices of one user, and tracks the expected final state.
 */
class Scenario {
  readonly email = `${randomUUID()}@example.com`;
  readonly expectedPreferences = { ...DEFAULT_PREFERENCES };
  readonly expectedTrips = new Map<
    string,
    { label: string | null; isExcluded: boolean }
  >();
  readonly expectedPlanIds = new Set<string>();
  private lastEditTime = 0;

  constructor(private readonly backend: ContractBackend) {}

  async addPhone(clockOffsetMs: number): Promise<TestPhone> {
    const phone = await TestPhone.create(this.backend, {
      clockOffsetMs,
      email: this.email,
    });
    await phone.syncNow();
    return phone;
  }

  async runOperation(phone: TestPhone, operation: Operation): Promise<void> {
    switch (operation.type) {
      case 'edit':
        return this.applyEdit(phone, operation.edit);
      case 'faultySync': {
        const faults = [...operation.faults];
        phone.faults.setRule(() => faults.shift() ?? 'none');
        await phone.syncNow();
        break;
      }
      case 'killedSync':
        await Promise.race([
          phone.sqlite.scheduleKill(operation.statementCount),
          phone.syncNow(),
        ]);
        phone.sqlite.cancelKill();
        phone.restartApp();
        break;
      case 'editDuringSync':
        phone.interruptRequest(operation.route, () =>
          this.applyEdit(phone, operation.edit),
        );
        await phone.syncNow();
    }
    phone.faults.setFault('none');
    if ((await phone.services.session.getSession())?.isExpired)
      await phone.signIn(this.email);
  }

  /**
   * Waits until `serverClock`, which lags by the response latency, is later than the time of the
   * previous edit.
   */
  private async waitForLaterEditTime(phone: TestPhone): Promise<void> {
    while (
      (await phone.services.serverClock.getTime()) <=
      this.lastEditTime + 1
    ) {
      await this.backend.advanceTime(2);
    }
  }

  private async applyEdit(
    phone: TestPhone,
    { kind, targetIndex, tripEdit, preferenceEdit }: Edit,
  ): Promise<void> {
    const { clock } = this.backend;
    const { plans, preferences, trips } = phone.services;
    await this.waitForLaterEditTime(phone);
    const trip = pickItem(await trips.listTrips({ limit: 100 }), targetIndex);
    const plan = pickItem(await plans.listPlans(), targetIndex);

    if (kind === 'record') {
      const id = await phone.recordTrip(
        createRecordedTrip({ startedAt: clock.getTime(), intervalS: 50 }),
      );
      this.expectedTrips.set(id, { label: null, isExcluded: false });
    } else if (kind === 'editTrip' && trip) {
      await trips.editTrip(trip.id, tripEdit);
      Object.assign(this.expectedTrips.get(trip.id) ?? {}, tripEdit);
    } else if (kind === 'delete' && trip) {
      await trips.deleteTrip(trip.id);
      this.expectedTrips.delete(trip.id);
    } else if (kind === 'savePlan') {
      this.expectedPlanIds.add((await plans.savePlan(createPlan())).id);
    } else if (kind === 'deletePlan' && plan) {
      await plans.deletePlan(plan.id);
      this.expectedPlanIds.delete(plan.id);
    } else if (kind === 'editPreferences') {
      await preferences.updatePreferences(preferenceEdit);
      Object.assign(this.expectedPreferences, preferenceEdit);
    }
    this.lastEditTime = clock.getTime();
  }
}

function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

async function readState(phone: TestPhone) {
  const { plans, preferences } = phone.services;
  const tripDetails = await Promise.all(
    (await phone.listTripIds()).map((id) => phone.getTrip(id)),
  );
  return {
    trips: new Map(
      tripDetails.map(({ id, label, status }) => [
        id,
        { label, isExcluded: status === 'excluded' },
      ]),
    ),
    recordings: tripDetails.map(({ id, points, analysis }) => ({
      id,
      points,
      analysis,
    })),
    unsyncedTripCount: await countUnsyncedTrips(phone.services),
    planIds: new Set((await plans.listPlans()).map(({ id }) => id)),
    preferences: await preferences.getPreferences(),
  };
}

describeEachServer((backend) => {
  it(
    'converges devices with skewed clocks to the latest edit of each field under random faults',
    async () => {
      const stepsArbitrary = fc.array(fc.tuple(fc.nat(1), operationArbitrary), {
        minLength: 20,
        maxLength: 40,
      });

      await fc.assert(
        fc.asyncProperty(
          stepsArbitrary,
          clockOffsetArbitrary,
          clockOffsetArbitrary,
          async (steps, firstOffsetMs, secondOffsetMs) => {
            const scenario = new Scenario(backend);
            const phones = [
              await scenario.addPhone(firstOffsetMs),
              await scenario.addPhone(secondOffsetMs),
            ];

            for (const [phoneIndex, operation] of steps)
              await scenario.runOperation(phones[phoneIndex], operation);
            for (const phone of [...phones, phones[0]]) await phone.syncNow();
            const newPhone = await scenario.addPhone(0);

            const states = await Promise.all(
              [...phones, newPhone].map(readState),
            );
            const expectedState = {
              trips: scenario.expectedTrips,
              recordings: states[0].recordings,
              unsyncedTripCount: 0,
              planIds: scenario.expectedPlanIds,
              preferences: scenario.expectedPreferences,
            };
            expect(states).toEqual([
              expectedState,
              expectedState,
              expectedState,
            ]);
          },
        ),
        {
          seed: 20270110,
          numRuns: backend.propertyRunCount,
          endOnFailure: true,
        },
      );
    },
    TEST_TIMEOUT_MS,
  );
});
