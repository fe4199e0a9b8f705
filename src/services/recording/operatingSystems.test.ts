import {
  createPhone,
  getLiveDrive,
  isGpsOn,
  listDistancesKm,
  listNotificationTitles,
  listTripsAfterTimeouts,
  MINUTE_MS,
  playTrace,
} from './testing/scenarios';

const START_PROMPT = 'Driving? Tap to record';

function driveAndPark(phone) {
  return playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(320));
}

describe('the Android foreground service', () => {
  it.each([
    ['parked', (trace) => trace.stayParked(600), undefined],
    [
      'confirming',
      (trace) => trace.moveStraight(300),
      'Checking whether you’re driving',
    ],
    ['recording', (trace) => trace.moveStraight(1000), 'Recording your drive'],
    [
      'parked after a drive',
      (trace) => trace.moveStraight(1000).stayParked(320),
      undefined,
    ],
  ])(
    'has the expected notification while %s',
    async (_name, script, expectedTitle) => {
      const phone = await createPhone();

      await playTrace(phone, script);

      const { gps, isServiceRunning } = phone.platform.location.getValue();
      expect(gps?.serviceNotification.title).toBe(expectedTitle);
      expect(isServiceRunning).toBe(expectedTitle !== undefined);
    },
  );

  it('starts at a geofence exit after a reboot, with a new runtime for each task', async () => {
    const phone = await createPhone();
    await phone.clock.advanceBy(60 * MINUTE_MS);
    phone.reboot();

    await driveAndPark(phone);

    expect(await phone.listTrips()).toMatchObject([
      { distanceM: 2000, status: 'scored', syncState: 'synced' },
    ]);
    expect(listNotificationTitles(phone)).toEqual(['Drive scored 0 · Low']);
  });

  it('continues a drive across a reboot', async () => {
    const phone = await createPhone();
    await playTrace(phone, (trace) => trace.moveStraight(2000));

    phone.reboot();
    await playTrace(phone, (trace) =>
      trace.loseSignal(90, 1000).moveStraight(2000).stayParked(320),
    );

    expect(listDistancesKm(await phone.listTrips())).toEqual([5]);
  });

  it('retains the saver point interval when a restart loses the task options', async () => {
    const phone = await createPhone({ preferences: { trackingMode: 'saver' } });
    phone.platform.location.losesTaskOptions = true;
    await playTrace(phone, (trace) => trace.moveStraight(1000));

    phone.killProcess();
    await driveAndPark(phone);

    const [{ points }] = await phone.listTrips();
    const intervalsMs = points
      .slice(1)
      .map(({ ts }, index) => ts - points[index].ts);
    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(15_000);
  });
});

describe('when Android refuses to start the service in the background', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhone();
    phone.platform.location.isBackgroundStartRefused = true;
  });

  it('sends one notification for a drive', async () => {
    await driveAndPark(phone);

    expect(listNotificationTitles(phone)).toEqual([START_PROMPT]);
  });

  it('leaves no GPS task registered after the drive', async () => {
    await driveAndPark(phone);

    expect(isGpsOn(phone)).toBe(false);
  });

  it('sends another notification for a drive 2 h later', async () => {
    await driveAndPark(phone);
    await phone.clock.advanceBy(120 * MINUTE_MS);

    await driveAndPark(phone);

    expect(listNotificationTitles(phone)).toEqual([START_PROMPT, START_PROMPT]);
  });

  it('records in the background after startManualDrive in the foreground', async () => {
    await playTrace(phone, (trace) => trace.moveStraight(500));
    await phone.setForeground(true);

    await phone.services.recorder.startManualDrive();
    await phone.setForeground(false);
    await driveAndPark(phone);

    expect(listDistancesKm(await listTripsAfterTimeouts(phone))).toEqual([2]);
  });

  it('dismisses the notification on startManualDrive', async () => {
    await playTrace(phone, (trace) => trace.moveStraight(500));
    await phone.setForeground(true);

    await phone.services.recorder.startManualDrive();

    expect(phone.platform.notifications.dismissedIds).toEqual(['gpsRefused']);
  });

  describe('after a restart without the service', () => {
    beforeEach(async () => {
      phone.platform.location.isBackgroundStartRefused = false;
      await playTrace(phone, (trace) => trace.moveStraight(2000));
      phone.platform.location.isBackgroundStartRefused = true;
      phone.killProcess();
      await playTrace(phone, (trace) => trace.moveStraight(2000));
    });

    it('keeps the drive open', async () => {
      await phone.runPeriodicTask();

      expect(await getLiveDrive(phone)).not.toBeNull();
    });

    it('sends the gpsRefused notification', async () => {
      await phone.runPeriodicTask();

      expect(listNotificationTitles(phone)).toEqual([START_PROMPT]);
    });
  });
});

describe('iOS, which suspends the process when GPS stops', () => {
  it('syncs the scored trip before stopGps', async () => {
    const phone = await createPhone({ system: 'ios' });

    await driveAndPark(phone);

    expect(isGpsOn(phone)).toBe(false);
    expect(await phone.listTrips()).toMatchObject([
      { status: 'scored', syncState: 'synced' },
    ]);
  });

  it('sends the score notification before stopGps', async () => {
    const phone = await createPhone({ system: 'ios' });

    await driveAndPark(phone);

    expect(isGpsOn(phone)).toBe(false);
    expect(listNotificationTitles(phone)).toEqual(['Drive scored 0 · Low']);
  });

  it('stops GPS 30 s after the trip when the sync does not settle', async () => {
    const phone = await createPhone({ system: 'ios' });
    await playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(10));
    phone.faults.setRule(() => {
      setImmediate(() => phone.clock.advanceBy(30_000));
      return new Promise(() => undefined);
    });

    await phone.clock.advanceBy(5 * MINUTE_MS);

    expect(isGpsOn(phone)).toBe(false);
    expect(await phone.listTrips()).toMatchObject([
      { status: 'scored', syncState: 'local' },
    ]);
  });

  it('keeps GPS on when a fix closes an overdue drive and opens the next drive', async () => {
    const phone = await createPhone({ system: 'ios' });
    await playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(10));
    phone.killProcess();
    phone.platform.location.geofenceLatencyMs = 6 * MINUTE_MS;

    await playTrace(phone, (trace) =>
      trace.stayParked(1200).moveStraight(3000).stayParked(320),
    );

    expect(listDistancesKm(await phone.listTrips())).toEqual([2, 3]);
  });

  it('registers the geofence before stopGps', async () => {
    const phone = await createPhone({ system: 'ios' });
    await driveAndPark(phone);

    await driveAndPark(phone);

    expect(listDistancesKm(await phone.listTrips())).toEqual([2, 2]);
  });
});
