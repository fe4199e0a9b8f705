import { ALL_PERMISSIONS_GRANTED } from '@dev/fakes/FakePermissions';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

const CREDENTIALS = { email: 'driver@example.com', password: 'correct-horse' };

let phone;

beforeEach(async () => {
  phone = await TestPhone.create(createTestBackend());
});

function listStoredTrips() {
  return phone.services.database.selectRows('SELECT id FROM trips');
}

describe('sign-out', () => {
  it('reports no unsynced changes after a successful sync', async () => {
    await phone.recordTrip();

    expect(await phone.services.account.prepareSignOut()).toMatchObject({
      tripCount: 0,
      hasOtherChanges: false,
    });
  });

  it('reports the unsynced trip count when offline', async () => {
    await phone.recordTrip();
    phone.faults.setFault('offline');

    expect(await phone.services.account.prepareSignOut()).toMatchObject({
      tripCount: 1,
    });
  });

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
  it('stops tracking', async () => {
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
});

it('exports the unsynced trips in one valid JSON file', async () => {
  const tripIds = [await phone.recordTrip(), await phone.recordTrip()];

  await phone.services.dataExporter.shareExport();

  const [json] = phone.platform.fileSharing.files.values();
  expect(
    JSON.parse(json)
      .phone.trips.map(({ id }) => id)
      .sort(),
  ).toEqual(tripIds.sort());
});
