import { ALL_PERMISSIONS_GRANTED } from '@dev/fakes/FakePermissions';
import {
  createTestBackend,
  CREDENTIALS,
  TestPhone,
} from '@dev/testing/TestPhone';
import { createPlan } from '@dev/testing/tripBuilders';

const NO_CHANGES = {
  syncStatus: 'failed',
  newTripCount: 0,
  editedTripCount: 0,
  planCount: 0,
  deletionCount: 0,
  hasPreferenceEdits: false,
  hasConsentWithdrawal: false,
  isRecording: false,
};

let phone;

beforeEach(async () => {
  phone = await TestPhone.create(createTestBackend());
});

function listStoredTrips() {
  return phone.services.database.selectRows('SELECT id FROM trips');
}

describe('prepareSignOut', () => {
  it('reports no changes after a successful sync', async () => {
    await phone.recordTrip();

    expect(await phone.services.account.prepareSignOut()).toEqual({
      ...NO_CHANGES,
      syncStatus: 'complete',
    });
  });

  it.each([
    [{ newTripCount: 1 }, () => phone.recordTrip()],
    [
      { editedTripCount: 1 },
      (id) => phone.services.trips.renameTrip(id, 'Gym'),
    ],
    [{ deletionCount: 1 }, (id) => phone.services.trips.deleteTrip(id)],
    [{ planCount: 1 }, () => phone.services.plans.savePlan(createPlan())],
    [
      { hasPreferenceEdits: true },
      () => phone.services.preferences.updatePreferences({ autoDetect: false }),
    ],
    [{}, () => undefined],
  ])('reports only %j when offline', async (expectedChanges, applyChange) => {
    const syncedTripId = await phone.recordTrip();
    await phone.syncNow();
    phone.faults.setFault('offline');
    await applyChange(syncedTripId);

    expect(await phone.services.account.prepareSignOut()).toEqual({
      ...NO_CHANGES,
      ...expectedChanges,
    });
  });

  it('counts a synced trip as new until the server confirms it after a restore', async () => {
    await phone.recordTrip();
    await phone.syncNow();
    phone.faults.setFault('offline');
    await phone.services.accountRecovery.requeueAfterRestore(
      phone.userId,
      '2026-01-16T00:00:00.000Z',
    );

    expect(await phone.services.account.prepareSignOut()).toEqual({
      ...NO_CHANGES,
      newTripCount: 1,
    });
  });
});

describe('startBackgroundWork', () => {
  it('deletes the export of a previous launch', async () => {
    await phone.services.dataExporter.shareExport();
    phone.restartApp();

    await phone.services.account.startBackgroundWork();

    expect(phone.platform.fileSharing.files.size).toBe(0);
  });
});

describe('sign-out', () => {
  it('deletes local trips when offline', async () => {
    await phone.recordTrip();
    phone.faults.setFault('offline');

    await phone.services.account.signOut();

    expect(await listStoredTrips()).toEqual([]);
  });

  it('deletes the tokens', async () => {
    await phone.services.account.signOut();

    expect(await phone.platform.tokenStorage.readTokens()).toBeNull();
  });

  it('deletes an exported file', async () => {
    await phone.services.dataExporter.shareExport();

    await phone.services.account.signOut();

    expect(phone.platform.fileSharing.files.size).toBe(0);
  });
});

describe('account deletion', () => {
  it('stops location tracking', async () => {
    const { location, systemPermissions } = phone.platform;
    systemPermissions.updateValue(ALL_PERMISSIONS_GRANTED);
    await phone.services.account.startBackgroundWork();
    await phone.services.recorder.startManualDrive();

    await phone.services.account.deleteAccount(CREDENTIALS.password);

    expect(location.getValue()).toMatchObject({ gps: null, geofence: null });
  });

  it('retains local trips when the server returns wrong_password', async () => {
    await phone.recordTrip();

    await expect(
      phone.services.account.deleteAccount('wrong'),
    ).rejects.toMatchObject({ code: 'wrong_password' });

    expect(await listStoredTrips()).toHaveLength(1);
  });
});

describe('after session expiry', () => {
  it('retains an unsynced trip when the same user signs in', async () => {
    const tripId = await phone.recordTrip();
    await phone.services.tokens.expireSession();

    await phone.services.account.signIn(CREDENTIALS);

    expect(await phone.listTripIds()).toEqual([tripId]);
  });

  it('lists no trips after a different user signs up', async () => {
    await phone.recordTrip();
    await phone.services.tokens.expireSession();

    await phone.services.account.signUp({
      ...CREDENTIALS,
      email: 'other@example.com',
    });

    expect(await phone.listTripIds()).toEqual([]);
  });

  it('ends detection and the open drive on stopRecording', async () => {
    const { account, recorder, tokens } = phone.services;
    phone.platform.systemPermissions.updateValue(ALL_PERMISSIONS_GRANTED);
    await account.startBackgroundWork();
    await recorder.startManualDrive();
    await tokens.expireSession();

    await account.stopRecording();

    expect(await recorder.getStatus()).toMatchObject({
      drive: null,
      isDetectionOff: true,
    });
  });
});
