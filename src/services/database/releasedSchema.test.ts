import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import { restoreVersion5Database } from '@dev/testing/restoreVersion5Database';
import { createRecordedTrip } from '@dev/testing/tripBuilders';
import { encodeTrack } from '@rules/trackCodec';

const EDITED_AT = '2026-01-15T09:30:00.123Z';
const SYNCED_PREFERENCES = {
  trackingMode: 'high',
  autoDetect: true,
  units: 'miles',
  appearance: 'dark',
};

let backend;
let phone;
let connection;

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
  connection = await restoreVersion5Database(phone);
});

function insertPreferences(pendingEdit) {
  return connection.runStatement(
    "INSERT INTO user_values VALUES (?, 'preferences', ?)",
    [phone.userId, JSON.stringify({ synced: SYNCED_PREFERENCES, pendingEdit })],
  );
}

it('preserves synced preferences', async () => {
  await insertPreferences(null);

  expect(await phone.services.preferences.getPreferences()).toMatchObject({
    ...SYNCED_PREFERENCES,
    homePlace: null,
  });
});

it('uploads only the fields of a pending preference edit', async () => {
  await insertPreferences({
    autoDetect: false,
    units: 'kilometres',
    updatedAt: EDITED_AT,
  });

  await phone.syncNow();

  const { autoDetect, units, editTimes } = backend.server.accounts.getProfile(
    phone.userId,
  );
  expect({ autoDetect, units, editTimes }).toEqual({
    autoDetect: false,
    units: 'kilometres',
    editTimes: { autoDetect: EDITED_AT, units: EDITED_AT },
  });
});

it('uploads a pending trip edit with its original time', async () => {
  const { id, startedAt, endedAt, points } = createRecordedTrip();
  await connection.runStatement(
    `INSERT INTO trips (
       id, user_id, source, started_at, ended_at, distance_m, duration_s, has_failed, thumbnail_polyline,
       label, is_excluded, updated_at, has_pending_edit, sync_state
     ) VALUES (?, ?, 'auto', ?, ?, 4000, 400, 0, '', 'Bus', 1, ?, 1, 'local')`,
    [id, phone.userId, startedAt, endedAt, Date.parse(EDITED_AT)],
  );
  await connection.runStatement('INSERT INTO trip_tracks VALUES (?, ?)', [
    id,
    encodeTrack(points),
  ]);

  await phone.syncNow();

  expect(backend.server.trips.listRecords(phone.userId)).toMatchObject([
    {
      id,
      label: 'Bus',
      isExcluded: true,
      editTimes: { label: EDITED_AT, isExcluded: EDITED_AT },
    },
  ]);
});

it('uploads a pending delete', async () => {
  const otherPhone = await TestPhone.create(backend);
  const id = await otherPhone.recordTrip();
  await otherPhone.syncNow();
  await connection.runStatement(
    "INSERT INTO pending_deletes VALUES (?, 'trips', ?)",
    [phone.userId, id],
  );

  await phone.syncNow();

  expect(backend.server.trips.listRecords(phone.userId)).toEqual([]);
});
