import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

let phone;
let syncedId;

async function exportData() {
  await phone.services.dataExporter.shareExport();
  const [json] = phone.platform.fileSharing.files.values();
  return JSON.parse(json);
}

function rejectUploads() {
  phone.faults.setRule(({ method }) => (method === 'put' ? 'offline' : 'none'));
}

beforeEach(async () => {
  phone = await TestPhone.create(createTestBackend());
  syncedId = await phone.recordTrip();
  await phone.syncNow();
});

it('exports a synced trip under server and an unsynced trip under phone', async () => {
  const unsyncedId = await phone.recordTrip();
  rejectUploads();

  expect(await exportData()).toMatchObject({
    scope: 'serverAndPhone',
    server: { trips: [{ id: syncedId }] },
    phone: { trips: [{ id: unsyncedId }] },
  });
});

it('exports an unsynced rename without a second copy of the trip', async () => {
  await phone.services.trips.renameTrip(syncedId, 'Gym');
  rejectUploads();

  expect((await exportData()).phone).toMatchObject({
    trips: [],
    unsyncedTripEdits: [{ tripId: syncedId, label: 'Gym' }],
  });
});

it.each(['offline', 'delay', 'unavailable'])(
  'exports every local trip with the scope phoneOnly after the %s fault',
  async (fault) => {
    phone.faults.setFault(fault);

    expect(await exportData()).toMatchObject({
      scope: 'phoneOnly',
      server: null,
      phone: { trips: [{ id: syncedId, trackPoints: { length: 21 } }] },
    });
  },
);
