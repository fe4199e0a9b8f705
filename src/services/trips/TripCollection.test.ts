import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import {
  createTestBackend,
  TestPhone,
  type TestBackend,
} from '@dev/testing/TestPhone';
import { createRecordedTrip, UNCOVERED_ROUTE } from '@dev/testing/tripBuilders';
import { MAX_SYNC_BATCH_SIZE } from '@rules/limits';

let backend: TestBackend;
let phone: TestPhone;

async function syncInOrder(...phones: TestPhone[]): Promise<void> {
  for (const nextPhone of phones) await nextPhone.syncNow();
}

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
  await phone.services.hotspotCache.downloadRegion('US-CA');
});

it('replicates every trip field to a new device across multiple pages', async () => {
  for (let count = 0; count < MAX_SYNC_BATCH_SIZE; count++)
    await phone.recordTrip();
  await phone.recordTrip(createRecordedTrip({ route: UNCOVERED_ROUTE }));
  await phone.recordTrip(createRecordedTrip({ hasFailed: true }));
  const newPhone = await TestPhone.create(backend);

  await syncInOrder(phone, newPhone);

  const ids = await phone.listTripIds();
  expect(await Promise.all(ids.map((id) => newPhone.getTrip(id)))).toEqual(
    await Promise.all(ids.map((id) => phone.getTrip(id))),
  );
});

it('preserves routeScore through an upload and pull', async () => {
  const id = await phone.recordTrip();
  const expectedScore = (await phone.getTrip(id))?.analysis?.routeScore;

  await phone.syncNow();

  expect((await phone.getTrip(id))?.analysis?.routeScore).toEqual(
    expectedScore,
  );
});

it('resolves conflicting renames to the later edit when it is uploaded first', async () => {
  const otherPhone = await TestPhone.create(backend);
  const id = await phone.recordTrip();
  await syncInOrder(phone, otherPhone);
  await phone.services.trips.renameTrip(id, 'Earlier');
  await backend.clock.advanceBy(millisecondsInMinute);
  await otherPhone.services.trips.renameTrip(id, 'Later');

  await syncInOrder(otherPhone, phone);

  expect(await phone.getTrip(id)).toMatchObject({
    label: 'Later',
    syncState: 'synced',
  });
});

it('resolves a delete and a later edit to the delete', async () => {
  const otherPhone = await TestPhone.create(backend);
  const id = await phone.recordTrip();
  await syncInOrder(phone, otherPhone);
  await phone.services.trips.deleteTrip(id);
  await backend.clock.advanceBy(millisecondsInMinute);
  await otherPhone.services.trips.renameTrip(id, 'Keep me');

  await syncInOrder(phone, otherPhone);

  expect(await otherPhone.getTrip(id)).toBeNull();
});

it('does not revert a rename when a device with a fast clock uploads an analysis', async () => {
  const fastPhone = await TestPhone.create(backend, {
    clockOffsetMs: millisecondsInDay,
  });
  const id = await fastPhone.recordTrip();
  await fastPhone.services.trips.renameTrip(id, 'Earlier');
  fastPhone.interruptRequest('put /trips', async () =>
    fastPhone.faults.setFault('offline'),
  );
  await fastPhone.syncNow();
  await backend.clock.advanceBy(millisecondsInMinute);
  await phone.syncNow();
  await phone.services.trips.renameTrip(id, 'Later');
  await phone.syncNow();

  fastPhone.faults.setFault('none');
  await fastPhone.services.hotspotCache.downloadRegion('US-CA');
  await fastPhone.services.tripScorer.scoreTrip(id);
  await fastPhone.syncNow();

  expect(await fastPhone.getTrip(id)).toMatchObject({
    label: 'Later',
    score: 50,
  });
});

it('overwrites a pulled edit from a device whose clock is 24 hours behind', async () => {
  const slowPhone = await TestPhone.create(backend, {
    clockOffsetMs: -millisecondsInDay,
  });
  const id = await phone.recordTrip();
  await phone.services.trips.renameTrip(id, 'Earlier');
  await syncInOrder(phone, slowPhone);

  await slowPhone.services.trips.renameTrip(id, 'Later');
  await syncInOrder(slowPhone, phone);

  expect((await phone.getTrip(id))?.label).toBe('Later');
});

it('merges an exclusion on one device with a later rename on another', async () => {
  const otherPhone = await TestPhone.create(backend);
  const id = await phone.recordTrip();
  await syncInOrder(phone, otherPhone);
  await phone.services.trips.editTrip(id, { isExcluded: true });
  await backend.clock.advanceBy(millisecondsInMinute);
  await otherPhone.services.trips.renameTrip(id, 'Bus');

  await syncInOrder(otherPhone, phone, otherPhone);

  expect(await otherPhone.getTrip(id)).toMatchObject({
    label: 'Bus',
    status: 'excluded',
  });
});
