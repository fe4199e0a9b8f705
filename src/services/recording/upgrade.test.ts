import { GpsTrace } from '@dev/simulator/GpsTrace';

import { fixRows, state } from './testing/driveOfVersion1.json';
import {
  createPhone,
  getLiveDrive,
  listTripsAfterTimeouts,
} from './testing/scenarios';

const { id, progress } = state.detection.drive;

/**
 * Creates a `SimulatedPhone` with the rows that version 1.0.0 stored 1 km into a detected drive in
 * `saver` mode.
 */
async function createUpgradedPhone() {
  const phone = await createPhone();
  const { database, session } = phone.services;
  const userId = await session.requireUserId();
  await database.runStatement('UPDATE recorder_states SET state_json = ?', [
    JSON.stringify(state),
  ]);
  for (const row of fixRows)
    await database.runStatement(
      'INSERT INTO recorder_fixes VALUES (?, ?, ?, ?, ?, ?, ?)',
      [userId, ...row],
    );
  await phone.clock.advanceTo(progress.lastFix.ts);
  phone.killProcess();
  phone.platform.location.updateValue({
    position: progress.lastFix,
    geofence: null,
  });
  return phone;
}

describe('a drive that version 1.0.0 left open', () => {
  it('is returned as the LiveDrive before any event', async () => {
    expect(await getLiveDrive(await createUpgradedPhone())).toMatchObject({
      id,
      mode: 'saver',
      distanceM: expect.closeTo(1000, 0),
    });
  });

  it('is saved with all of its points when no further fix arrives', async () => {
    expect(
      await listTripsAfterTimeouts(await createUpgradedPhone()),
    ).toMatchObject([
      { id, status: 'scored', distanceM: 1000, durationS: 100 },
    ]);
  });

  it('continues in a foreground service from its next fix', async () => {
    const phone = await createUpgradedPhone();
    const [nextFix, ...fixes] = new GpsTrace(
      progress.lastFix,
      progress.lastFix.ts,
    )
      .moveStraight(2000, 36)
      .stayParked(330).fixes;

    await phone.platform.location.deliverEvent({
      kind: 'fixes',
      fixes: [nextFix],
    });
    await phone.playFixes(fixes);

    expect(await phone.listTrips()).toMatchObject([{ id, distanceM: 3000 }]);
  });
});
