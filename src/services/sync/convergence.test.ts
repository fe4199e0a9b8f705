import fc from 'fast-check';

import { FAULTS, type Fault } from '@dev/memoryServer';

import { createPlan, createRecordedTrip } from '@dev/testing/tripBuilders';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

const EDIT_KINDS = [
  'record',
  'rename',
  'toggleExcluded',
  'delete',
  'savePlan',
  'deletePlan',
] as const;

const editArbitrary = fc.record({
  kind: fc.constantFrom(...EDIT_KINDS, 'record', 'record', 'rename'),
  targetIndex: fc.nat(1),
});

/** One `Fault` per request of a sync run; requests beyond the array succeed. */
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
      ),
      edit: editArbitrary,
    }),
  },
);

type ValueOf<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Edit = ValueOf<typeof editArbitrary>;
type Operation = ValueOf<typeof operationArbitrary>;

/** Applies operations to two devices of one user, and tracks the expected final state. */
class Scenario {
  readonly backend = createTestBackend();
  readonly expectedTrips = new Map<
    string,
    { label: string | null; isExcluded: boolean }
  >();
  readonly expectedPlanIds = new Set<string>();
  readonly deletions: { phone: TestPhone; id: string }[] = [];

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
      await phone.signIn();
  }

  private async applyEdit(
    phone: TestPhone,
    { kind, targetIndex }: Edit,
  ): Promise<void> {
    const { clock } = this.backend;
    const { plans, trips } = phone.services;
    await clock.advanceBy(1000);

    if (kind === 'record') {
      const id = await phone.recordTrip(
        createRecordedTrip({ startedAt: clock.getTime(), intervalS: 50 }),
      );
      this.expectedTrips.set(id, { label: null, isExcluded: false });
    } else if (kind === 'savePlan') {
      this.expectedPlanIds.add((await plans.savePlan(createPlan())).id);
    } else if (kind === 'deletePlan') {
      const plan = pickItem(await plans.listPlans(), targetIndex);
      if (!plan) return;
      await plans.deletePlan(plan.id);
      this.expectedPlanIds.delete(plan.id);
    } else {
      const trip = pickItem(await trips.listTrips({ limit: 100 }), targetIndex);
      if (!trip) return;
      if (kind === 'delete') {
        await trips.deleteTrip(trip.id);
        this.expectedTrips.delete(trip.id);
        this.deletions.push({ phone, id: trip.id });
        return;
      }
      const label =
        kind === 'rename' ? `Trip at ${clock.getTime()}` : trip.label;
      const isExcluded =
        (trip.status === 'excluded') !== (kind === 'toggleExcluded');
      await trips.renameTrip(trip.id, label ?? '');
      await trips.setTripExcluded(trip.id, isExcluded);
      if (this.expectedTrips.has(trip.id))
        this.expectedTrips.set(trip.id, { label, isExcluded });
    }
  }
}

function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

async function expectConvergence(
  scenario: Scenario,
  [first, second]: TestPhone[],
): Promise<void> {
  for (const phone of [first, second, first])
    expect(await phone.syncNow()).toBe(true);

  const serverTrips = scenario.backend.server.trips.listRecords(first.userId);
  expect(
    new Map(
      serverTrips.map(({ id, label, isExcluded }) => [
        id,
        { label, isExcluded },
      ]),
    ),
  ).toEqual(scenario.expectedTrips);

  expect((await first.listTripIds()).sort()).toEqual(
    [...scenario.expectedTrips.keys()].sort(),
  );
  for (const [id, { label, isExcluded }] of scenario.expectedTrips) {
    expect(await first.getTrip(id)).toMatchObject({
      label,
      status: isExcluded ? 'excluded' : 'scored',
      score: 50,
      syncState: 'synced',
      points: { length: 9 },
    });
  }
  const plans = await first.services.plans.listPlans();
  expect(new Set(plans.map(({ id }) => id))).toEqual(scenario.expectedPlanIds);

  expect(await second.services.trips.exportTrips()).toEqual(
    await first.services.trips.exportTrips(),
  );
  expect(await second.services.plans.listPlans()).toEqual(plans);
}

it('converges two devices to the latest edits under random operations and faults', async () => {
  const stepsArbitrary = fc.array(fc.tuple(fc.nat(1), operationArbitrary), {
    minLength: 20,
    maxLength: 40,
  });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const scenario = new Scenario();
      const phones = [
        await TestPhone.create(scenario.backend),
        await TestPhone.create(scenario.backend),
      ];

      for (const [phoneIndex, operation] of steps) {
        await scenario.runOperation(phones[phoneIndex], operation);
        for (const { phone, id } of scenario.deletions) {
          expect(await phone.getTrip(id)).toBeNull();
        }
      }

      await expectConvergence(scenario, phones);
    }),
    { seed: 20270110, numRuns: 100 },
  );
}, 120_000);
