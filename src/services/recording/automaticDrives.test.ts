import {
  scriptAcceptanceCheck4,
  scriptAcceptanceCheck5,
} from '@dev/simulator/acceptanceScripts';
import { TRACKING_MODES } from '@rules/account';
import { buildTrackPath, getDistanceM } from '@scoring';
import {
  createHotspotNearRoute,
  createRegion,
  createStraightRoute,
} from '@scoring/testing/builders';

import {
  createPhone,
  createTrace,
  getLiveDrive,
  isGpsOn,
  listDistancesKm,
  listNotificationTitles,
  MINUTE_MS,
  PARKED_FIX,
  playTrace,
  recordTrips,
  listTripsAfterTimeouts,
} from './testing/scenarios';

describe('drive start', () => {
  it.each(TRACKING_MODES)(
    'acceptance check 4: saves one trip after 70 s at 20 km/h and a 5-minute stop in %s mode',
    async (trackingMode) => {
      const phone = await createPhone({ preferences: { trackingMode } });

      await playTrace(phone, scriptAcceptanceCheck4);

      expect(await phone.listTrips()).toMatchObject([
        {
          status: 'scored',
          source: 'auto',
          distanceM: expect.closeTo(539, -1),
          durationS: expect.closeTo(99, -1),
        },
      ]);
    },
  );

  it('acceptance check 4: closes the drive by timer on iOS, where a stop yields no fixes', async () => {
    const phone = await createPhone({ system: 'ios' });

    await playTrace(phone, scriptAcceptanceCheck4);

    expect(await phone.listTrips()).toMatchObject([{ status: 'scored' }]);
  });

  it('acceptance check 5: saves no trip for a drive of 0.3 km', async () => {
    expect(
      await recordTrips(scriptAcceptanceCheck5(createTrace()).fixes),
    ).toEqual([]);
  });

  it('discards a confirmed drive under 0.5 km', async () => {
    const phone = await createPhone();

    await playTrace(phone, (trace) => trace.moveStraight(480, 16));
    const liveDrive = await getLiveDrive(phone);
    await playTrace(phone, (trace) => trace.stayParked(310));

    expect(liveDrive).not.toBeNull();
    expect(await phone.listTrips()).toEqual([]);
  });

  it('confirms stop-and-go traffic by 500 m and three fixes at 30 km/h', async () => {
    const trace = createTrace();
    for (let block = 0; block < 5; block++)
      trace.moveStraight(200, 35).stayParked(40);

    expect(listDistancesKm(await recordTrips(trace.fixes))).toEqual([1]);
  });

  it('retains the buffered fixes while the speed intermittently exceeds 15 km/h', async () => {
    const trace = createTrace();
    for (let block = 0; block < 8; block++)
      trace.moveStraight(200, 20).stayParked(60);

    const trips = await recordTrips(
      trace.moveStraight(1000, 20).stayParked(30).fixes,
    );

    expect(listDistancesKm(trips)).toEqual([2.6]);
  });

  it('saves no trip for movement at 5 km/h and 12 km/h', async () => {
    const { fixes } = createTrace()
      .moveStraight(1500, 5)
      .moveStraight(1500, 12)
      .stayParked(30);

    expect(await recordTrips(fixes)).toEqual([]);
  });

  it('prepends the parked position as the start of a gap', async () => {
    const [trip] = await recordTrips(
      createTrace().moveStraight(2000).stayParked(30).fixes,
    );

    expect(getDistanceM(trip.points[0], PARKED_FIX)).toBeLessThan(1);
    expect(buildTrackPath(trip.points).gaps).toEqual([
      { startM: 0, endM: expect.closeTo(155, -1) },
    ]);
  });

  it('measures the live distance from the parked position to the latest fix', async () => {
    const phone = await createPhone({ system: 'ios' });

    await playTrace(phone, (trace) => trace.moveStraight(2010, 108));

    expect(await getLiveDrive(phone)).toMatchObject({
      distanceM: expect.closeTo(2010, 0),
    });
  });

  it('starts recording on an automotive activity event', async () => {
    const phone = await createPhone();
    await phone.setForeground(true);

    await phone.platform.motion.reportActivity('automotive');

    expect(await getLiveDrive(phone)).toMatchObject({ distanceM: 0 });
  });

  it('saves no trip when autoDetect is false', async () => {
    const phone = await createPhone({ preferences: { autoDetect: false } });

    await playTrace(phone, (trace) => trace.moveStraight(2000));

    expect(await listTripsAfterTimeouts(phone)).toEqual([]);
  });

  it('registers no subscription when autoDetect is false', async () => {
    const phone = await createPhone({ preferences: { autoDetect: false } });

    await playTrace(phone, (trace) => trace.moveStraight(2000));

    expect(phone.platform.location.getValue()).toMatchObject({
      gps: null,
      geofence: null,
      isServiceRunning: false,
    });
  });
});

describe('drive end', () => {
  it('saves one trip across a stop of 285 s', async () => {
    const { fixes } = createTrace()
      .moveStraight(2000)
      .stayParked(285)
      .moveStraight(2000)
      .stayParked(30);

    expect(listDistancesKm(await recordTrips(fixes))).toEqual([4]);
  });

  it('saves one trip across 10 minutes at 6 km/h', async () => {
    const { fixes } = createTrace()
      .moveStraight(2000)
      .moveStraight(1000, 6)
      .moveStraight(2000)
      .stayParked(30);

    expect(listDistancesKm(await recordTrips(fixes))).toEqual([5]);
  });

  it('excludes a final 400 m at 5.5 km/h from the trip', async () => {
    const { fixes } = createTrace()
      .moveStraight(2000)
      .stayParked(60)
      .moveStraight(400, 5.5, 90)
      .stayParked(30);

    expect(await recordTrips(fixes)).toMatchObject([
      {
        distanceM: expect.closeTo(2000, -1),
        durationS: expect.closeTo(182, -1),
      },
    ]);
  });

  it('closes the drive after 5 minutes of non-automotive activity at 6 km/h', async () => {
    const phone = await createPhone();
    await phone.setForeground(true);
    await playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(20));

    await phone.platform.motion.reportActivity('other');
    await playTrace(phone, (trace) => trace.moveStraight(520, 6));

    expect(await phone.listTrips()).toHaveLength(1);
  });

  it('ignores a non-automotive activity above 15 km/h', async () => {
    const phone = await createPhone();
    await phone.setForeground(true);
    await playTrace(phone, (trace) => trace.moveStraight(1000));

    await phone.platform.motion.reportActivity('other');
    await playTrace(phone, (trace) => trace.moveStraight(5000).stayParked(30));

    expect(listDistancesKm(await listTripsAfterTimeouts(phone))).toEqual([6]);
  });

  it('subscribes to GPS only from the geofence exit until 5 minutes after the stop', async () => {
    const phone = await createPhone();

    await playTrace(phone, (trace) =>
      trace.stayParked(600).moveStraight(2150).stayParked(3600),
    );

    expect(phone.platform.location.getGpsOnMs() / MINUTE_MS).toBeCloseTo(
      3 + 5,
      0,
    );
    expect(isGpsOn(phone)).toBe(false);
  });

  it('deletes the rows of recorder_fixes after saving the trip', async () => {
    const phone = await createPhone();

    await playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(310));

    expect(
      await phone.services.database.selectRows('SELECT ts FROM recorder_fixes'),
    ).toEqual([]);
  });
});

describe('after a drive', () => {
  const hotspot = createHotspotNearRoute(
    createStraightRoute({ lengthM: 2150 }),
    { alongM: 1000, slight: 4 },
  );
  const regions = [createRegion({ hotspots: [hotspot] })];

  it('scores the trip offline', async () => {
    const phone = await createPhone({ regions });
    phone.faults.setFault('offline');

    await playTrace(phone, (trace) => trace.moveStraight(2150).stayParked(310));

    const [trip] = await phone.listTrips();
    expect(trip).toMatchObject({ score: 40, syncState: 'local' });
  });

  it('sends a notification with the score and tripId while offline', async () => {
    const phone = await createPhone({ regions });
    phone.faults.setFault('offline');

    await playTrace(phone, (trace) => trace.moveStraight(2150).stayParked(310));

    const [trip] = await phone.listTrips();
    expect(phone.platform.notifications.shown).toMatchObject([
      { title: 'Drive scored 40 · Moderate', tripId: trip.id },
    ]);
  });

  it('sets the notificationsOff notice after the first trip when the permission is undetermined', async () => {
    const phone = await createPhone();
    phone.platform.systemPermissions.updateValue({
      notifications: 'undetermined',
    });

    await playTrace(phone, scriptAcceptanceCheck4);

    expect(listNotificationTitles(phone)).toEqual([]);
    expect((await phone.services.recorder.getStatus()).notice).toBe(
      'notificationsOff',
    );
  });

  it('does not set the notificationsOff notice again after dismissNotice', async () => {
    const phone = await createPhone();
    phone.platform.systemPermissions.updateValue({
      notifications: 'undetermined',
    });
    await playTrace(phone, scriptAcceptanceCheck4);

    await phone.services.recorder.dismissNotice();
    await playTrace(phone, scriptAcceptanceCheck4);

    expect((await phone.services.recorder.getStatus()).notice).toBeNull();
  });

  it('prefetches the hotspots of the region that contains the position', async () => {
    const phone = await createPhone({ regions: [] });
    phone.server.addRegion(regions[0]);
    await phone.services.hotspotCache.refreshRegionList();

    await playTrace(phone, (trace) => trace.moveStraight(8000, 100));
    await phone.services.sync.syncNow();

    expect(
      await phone.services.hotspotCache.loadRegionsAlong([PARKED_FIX]),
    ).toMatchObject({ status: 'ready' });
  });
});
