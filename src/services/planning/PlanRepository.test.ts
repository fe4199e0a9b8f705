import { createRouteWithStops } from '@dev/fakeRouting';
import { createPlan, DETOUR_ROUTE } from '@dev/testing/tripBuilders';
import {
  createTestBackend,
  TestPhone,
  type TestBackend,
} from '@dev/testing/TestPhone';

let backend: TestBackend;
let phone: TestPhone;

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
});

it('stores every field of a plan while offline', async () => {
  const plan = createPlan();
  phone.faults.setFault('offline');

  await phone.services.plans.savePlan(plan);

  expect(await phone.services.plans.listPlans()).toMatchObject([
    { ...plan, syncState: 'local' },
  ]);
});

it('lists the newest plan first', async () => {
  const { plans } = phone.services;
  await plans.savePlan(createPlan({ destLabel: 'Gym' }));
  await backend.clock.advanceBy(1000);
  await plans.savePlan(createPlan({ destLabel: 'Park' }));

  expect(await plans.listPlans()).toMatchObject([
    { destLabel: 'Park' },
    { destLabel: 'Gym' },
  ]);
});

it('reads a plan_json from version 1.0 with PLAN_DEFAULTS', async () => {
  const { stops, avoid, preference, ...storedFields } = createPlan();
  await phone.services.database.runStatement(
    `INSERT INTO plans (id, user_id, created_at, plan_json, sync_state) VALUES ('id', ?, 0, ?, 'local')`,
    [phone.userId, JSON.stringify(storedFields)],
  );

  expect(await phone.services.plans.listPlans()).toMatchObject([
    { ...storedFields, stops: [], avoid: [], preference: 'safer' },
  ]);
});

it('syncs a plan with its stops and avoidances to a second phone', async () => {
  const plan = await phone.services.plans.savePlan(
    createPlan({
      stops: [{ ...DETOUR_ROUTE[1], label: 'School' }],
      avoid: ['tolls'],
      preference: 'fastest',
      route: createRouteWithStops(DETOUR_ROUTE),
    }),
  );
  const secondPhone = await TestPhone.create(backend);

  await phone.syncNow();
  await secondPhone.syncNow();

  expect(await secondPhone.services.plans.listPlans()).toEqual([
    { ...plan, syncState: 'synced' },
  ]);
});

it('removes a deleted plan from the server', async () => {
  const { id } = await phone.services.plans.savePlan(createPlan());
  await phone.syncNow();

  await phone.services.plans.deletePlan(id);
  await phone.syncNow();

  expect(backend.server.plans.listRecords(phone.userId)).toEqual([]);
});
