import { createPlan } from '@dev/testing/tripBuilders';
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
  const draft = createPlan();
  phone.faults.setFault('offline');

  await phone.services.plans.savePlan(draft);

  expect(await phone.services.plans.listPlans()).toMatchObject([
    { ...draft, syncState: 'local' },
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

it('syncs a plan to a second phone', async () => {
  const plan = await phone.services.plans.savePlan(createPlan());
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
