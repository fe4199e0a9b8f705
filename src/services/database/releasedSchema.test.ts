import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import { createMemorySqlite } from '@dev/fakes/createMemorySqlite';
import { createRecordedTrip } from '@dev/testing/tripBuilders';
import { encodeTrack } from '@rules/trackCodec';

import { ACCOUNT_SCHEMA } from './migrations/001-account';
import { HOTSPOT_SCHEMA } from './migrations/002-hotspots';
import { TRIP_SCHEMA } from './migrations/003-trips';
import { RECORDING_SCHEMA } from './migrations/004-recording';
import { QUOTE_SCHEMA } from './migrations/005-quotes';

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

/** Replaces the database of `phone` with one at schema version 5. */
beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
  const openSqlite = createMemorySqlite();
  connection = await openSqlite();
  await connection.executeScript(
    `${ACCOUNT_SCHEMA}; ${HOTSPOT_SCHEMA}; ${TRIP_SCHEMA}; ${RECORDING_SCHEMA}; ${QUOTE_SCHEMA};
     PRAGMA user_version = 5;
     INSERT INTO local_users VALUES ('${phone.userId}', 'driver@example.com');
     INSERT INTO active_session VALUES (1, '${phone.userId}', 0);`,
  );
  phone.platform.openSqlite = openSqlite;
  phone.restartApp();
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
