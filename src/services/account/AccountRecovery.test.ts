import { countUnsyncedTrips } from '@dev/testing/countUnsyncedTrips';
import {
  createTestBackend,
  CREDENTIALS,
  TestPhone,
} from '@dev/testing/TestPhone';
import { createPlan } from '@dev/testing/tripBuilders';

const RESTORED_AT = '2026-01-16T00:00:00.000Z';

let backend;
let phone;
let tripId;
let previousUserId;

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
  previousUserId = phone.userId;
  tripId = await phone.recordTrip();
  await phone.syncNow();
});

describe('requeueAfterRestore', () => {
  it('marks no trip for upload when restoredAt is unchanged', async () => {
    await phone.services.accountRecovery.requeueAfterRestore(
      phone.userId,
      null,
    );

    expect(await countUnsyncedTrips(phone.services)).toBe(0);
  });

  it('does not upload the track of a trip that the server still stores', async () => {
    backend.server.requests.length = 0;

    await phone.services.accountRecovery.requeueAfterRestore(
      phone.userId,
      RESTORED_AT,
    );
    await phone.syncNow();

    expect(
      backend.server.requests.filter(({ route }) => route === 'put /trips'),
    ).toMatchObject([
      { body: { trips: [{ id: tripId, track: null, analysis: null }] } },
    ]);
  });

  it('uploads a deletion that was pulled from another device', async () => {
    const otherPhone = await TestPhone.create(backend);
    await otherPhone.services.api.request('delete', '/trips', {
      body: { ids: [tripId] },
    });
    await phone.syncNow();
    backend.server.requests.length = 0;

    await phone.services.accountRecovery.requeueAfterRestore(
      phone.userId,
      RESTORED_AT,
    );
    await phone.syncNow();

    expect(backend.server.requests).toContainEqual(
      expect.objectContaining({
        route: 'delete /trips',
        body: { ids: [tripId] },
      }),
    );
  });
});

describe('after a user with a different email signs in', () => {
  beforeEach(() => phone.signIn('other@example.com'));

  it('lists the previous user as not transferable', async () => {
    expect(
      await phone.services.accountRecovery.listInactiveUsers(),
    ).toMatchObject([
      { userId: previousUserId, tripCount: 1, isTransferable: false },
    ]);
  });

  it('rejects transferData', async () => {
    await expect(
      phone.services.accountRecovery.transferData(previousUserId),
    ).rejects.toThrow('email');
  });

  it('deletes only the rows of the previous user on deleteLocalUser', async () => {
    const ownTripId = await phone.recordTrip();

    await phone.services.session.deleteLocalUser(previousUserId);

    expect(
      await phone.services.database.selectRows('SELECT id FROM trips'),
    ).toEqual([{ id: ownTripId }]);
  });
});

describe('after a sign-up with the email of an account that is absent from the server', () => {
  let planId;

  beforeEach(async () => {
    planId = (await phone.services.plans.savePlan(createPlan())).id;
    await phone.services.preferences.updatePreferences({ autoDetect: false });
    await phone.syncNow();
    Object.assign(backend, createTestBackend());
    phone.restartApp();
    await phone.signIn(CREDENTIALS.email);
  });

  it('uploads no trip before transferData', async () => {
    await phone.syncNow();

    expect(backend.server.trips.listRecords(phone.userId)).toEqual([]);
  });

  it('uploads the trips, plans and preferences after transferData', async () => {
    const { accounts, plans, trips } = backend.server;

    await phone.services.accountRecovery.transferData(previousUserId);
    await phone.syncNow();

    expect([
      trips.listRecords(phone.userId),
      plans.listRecords(phone.userId),
      accounts.getProfile(phone.userId),
    ]).toMatchObject([
      [{ id: tripId, analysis: { score: 50 } }],
      [{ id: planId }],
      { autoDetect: false },
    ]);
  });
});

describe('after transferData on another device', () => {
  let otherPhone;
  let planId;

  beforeEach(async () => {
    planId = (await phone.services.plans.savePlan(createPlan())).id;
    await phone.syncNow();
    otherPhone = await TestPhone.create(backend);
    await otherPhone.syncNow();
    Object.assign(backend, createTestBackend());
    for (const device of [phone, otherPhone]) {
      device.restartApp();
      await device.signIn(CREDENTIALS.email);
    }
    await phone.services.accountRecovery.transferData(previousUserId);
    await phone.syncNow();
  });

  it('lists the pulled trip after deleteLocalUser of the previous user', async () => {
    await otherPhone.syncNow();

    await otherPhone.services.session.deleteLocalUser(previousUserId);

    expect(await otherPhone.listTripIds()).toEqual([tripId]);
  });

  it('lists the pulled plan after deleteLocalUser of the previous user', async () => {
    await otherPhone.syncNow();

    await otherPhone.services.session.deleteLocalUser(previousUserId);

    expect(await otherPhone.services.plans.listPlans()).toMatchObject([
      { id: planId },
    ]);
  });
});
