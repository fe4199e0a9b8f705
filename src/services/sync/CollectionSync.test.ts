import { MAX_SYNC_BATCH_SIZE } from '@rules/limits';
import { createStraightRoute } from '@scoring/testing/builders';

import type { ApiSchemas } from '@/services/api/apiTypes';
import type { FaultRule } from '@dev/memoryServer/FaultSwitch';
import {
  CLEAR_ROUTE,
  createRecordedTrip,
  UNCOVERED_ROUTE,
} from '@dev/testing/tripBuilders';
import {
  createTestBackend,
  TestPhone,
  type TestBackend,
} from '@dev/testing/TestPhone';

let backend: TestBackend;
let phone: TestPhone;

function listUploadedBatches(): ApiSchemas['TripUploadDto'][][] {
  return backend.server.requests
    .filter(({ route }) => route === 'put /trips')
    .map(({ body }) => (body as ApiSchemas['TripBatchDto']).trips);
}

function listServerTrips(): ApiSchemas['TripDto'][] {
  return backend.server.trips.listRecords(phone.userId);
}

function recordTripWithPoints(pointCount: number): Promise<string> {
  const route = createStraightRoute({
    origin: UNCOVERED_ROUTE[0],
    lengthM: 10 * (pointCount - 1),
  });
  return phone.recordTrip(createRecordedTrip({ route, intervalS: 1 }));
}

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
  await phone.services.hotspotCache.downloadRegion('US-CA');
});

describe('uploading', () => {
  it('splits uploads into batches of at most MAX_SYNC_BATCH_SIZE', async () => {
    for (let count = 0; count <= MAX_SYNC_BATCH_SIZE; count++) {
      await phone.recordTrip(createRecordedTrip({ route: CLEAR_ROUTE }));
    }

    await phone.syncNow();

    expect(listUploadedBatches().map((batch) => batch.length)).toEqual([
      MAX_SYNC_BATCH_SIZE,
      1,
    ]);
  });

  it('sends a 43,200-point trip in a separate request', async () => {
    await recordTripWithPoints(100);
    await recordTripWithPoints(43_200);
    await recordTripWithPoints(100);

    await phone.syncNow();

    expect(listUploadedBatches().map((batch) => batch.length)).toEqual([
      1, 1, 1,
    ]);
  });

  it('omits track and analysis from the upload of a rename', async () => {
    const id = await phone.recordTrip();
    await phone.syncNow();

    await phone.services.trips.renameTrip(id, 'Commute');
    await phone.syncNow();

    expect(listUploadedBatches().at(-1)).toMatchObject([
      { label: 'Commute', track: null, analysis: null },
    ]);
  });

  it('retains syncState local when the trip is edited during its upload', async () => {
    const id = await phone.recordTrip(
      createRecordedTrip({ route: CLEAR_ROUTE }),
    );
    phone.interruptRequest('put /trips', async () => {
      await phone.services.trips.renameTrip(id, 'Commute');
      phone.faults.setFault('offline');
    });

    await phone.syncNow();

    expect(await phone.getTrip(id)).toMatchObject({
      label: 'Commute',
      syncState: 'local',
    });
  });

  describe.each([
    'delay',
    'validation',
    'unavailable',
    'lostResponse',
    'offline',
  ] as const)('after the %s fault', (fault) => {
    let id: string;

    beforeEach(async () => {
      id = await phone.recordTrip();
      phone.faults.setRule(({ url }) => (url === '/trips' ? fault : 'none'));
      await phone.syncNow();
    });

    it('retains syncState local', async () => {
      expect((await phone.getTrip(id))?.syncState).toBe('local');
    });

    it('stores the trip once on the next run', async () => {
      phone.faults.setFault('none');

      await phone.syncNow();

      expect(listServerTrips()).toMatchObject([{ id }]);
      expect(await phone.getTrip(id)).toMatchObject({
        syncState: 'synced',
        syncError: null,
      });
    });
  });

  it.each([
    [
      'a per-record result',
      (id: string) => backend.server.trips.rejectedIds.add(id),
    ],
    [
      'a 422 response',
      (id: string) =>
        phone.faults.setRule(({ data }) =>
          data?.includes(id) ? 'validation' : 'none',
        ),
    ],
  ])(
    'syncs the other trips when one is rejected by %s',
    async (_scope, rejectTrip) => {
      const ids = [
        await recordTripWithPoints(10_800),
        await phone.recordTrip(),
        await recordTripWithPoints(100),
      ];
      rejectTrip(ids[1]);

      await phone.syncNow();

      expect(
        await Promise.all(ids.map((id) => phone.getTrip(id))),
      ).toMatchObject([
        { syncState: 'synced' },
        {
          syncState: 'local',
          syncError: { code: 'validation_failed', message: expect.any(String) },
        },
        { syncState: 'synced' },
      ]);
    },
  );

  it('uploads the track in the same run after track_required', async () => {
    const id = await phone.recordTrip(
      createRecordedTrip({ route: CLEAR_ROUTE }),
    );
    await phone.services.database.runStatement(
      'UPDATE trips SET server_analysis_version = 2',
    );

    await phone.syncNow();

    expect(listServerTrips()).toMatchObject([{ id, analysis: { score: 0 } }]);
  });

  it('syncs the other trips when an oversized upload times out', async () => {
    const longId = await recordTripWithPoints(43_200);
    const shortId = await recordTripWithPoints(100);
    phone.faults.setRule(({ data }) =>
      data?.includes(longId) ? 'delay' : 'none',
    );

    await phone.syncNow();

    expect(listServerTrips()).toMatchObject([{ id: shortId }]);
    expect((await phone.getTrip(longId))?.syncError?.code).toBe('timeout');
  });
});

describe('deleting', () => {
  describe('while offline', () => {
    let id: string;

    beforeEach(async () => {
      id = await phone.recordTrip();
      await phone.syncNow();
      phone.platform.network.setOnline(false);
      await phone.services.trips.deleteTrip(id);
    });

    it('deletes the local trip immediately', async () => {
      expect(await phone.getTrip(id)).toBeNull();
    });

    it('deletes the server trip on the next online run', async () => {
      phone.platform.network.setOnline(true);

      await phone.syncNow();

      expect(listServerTrips()).toEqual([]);
    });
  });

  it('does not restore a trip that is deleted while its download is in flight', async () => {
    const id = await phone.recordTrip();
    phone.interruptRequest('get /trips', () =>
      phone.services.trips.deleteTrip(id),
    );

    await phone.syncNow();

    expect(await phone.getTrip(id)).toBeNull();
  });
});

it('stores no pulled trips when the user signs out during the pull', async () => {
  await phone.recordTrip();
  await phone.syncNow();
  const newPhone = await TestPhone.create(backend);
  newPhone.interruptRequest('get /trips', () =>
    newPhone.services.session.deleteLocalUser(phone.userId),
  );

  await newPhone.syncNow();

  expect(
    await newPhone.services.database.selectRows('SELECT id FROM trips'),
  ).toEqual([]);
});

it('restarts the pull when the user signs out and in during a page request', async () => {
  const olderId = await phone.recordTrip();
  await phone.syncNow();
  await phone.recordTrip();
  phone.interruptRequest('get /trips', async () => {
    await phone.services.session.deleteLocalUser(phone.userId);
    await phone.signIn();
  });

  await phone.syncNow();
  await phone.syncNow();

  expect(await phone.listTripIds()).toContain(olderId);
});

it('syncs a 43,200-point trip between devices at 128 kbit/s', async () => {
  const bytesPerMs = 16;
  const id = await recordTripWithPoints(43_200);
  const newPhone = await TestPhone.create(backend);
  const limitBandwidth: FaultRule = ({ url, data, timeout = 0 }) => {
    if (url !== '/trips') return 'none';
    const payload: string = data ?? JSON.stringify(listServerTrips());
    return timeout < payload.length / bytesPerMs ? 'delay' : 'none';
  };
  phone.faults.setRule(limitBandwidth);
  newPhone.faults.setRule(limitBandwidth);

  await phone.syncNow();
  await newPhone.syncNow();

  expect(await newPhone.listTripIds()).toEqual([id]);
});
