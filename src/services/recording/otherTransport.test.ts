import { getDestinationPoint } from '@scoring';

import {
  createPhone,
  createTrace,
  listNotificationTitles,
  listTripsAfterTimeouts,
  playTrace,
  recordTrips,
} from './testing/scenarios';

function appendFlight(trace) {
  return trace
    .moveStraight(1500, 30)
    .moveStraight(60_000, 800)
    .moveStraight(1500, 30)
    .stayParked(30);
}

describe.each(['android', 'ios'] as const)('on %s', (system) => {
  it.each([
    ['with reported speeds', {}],
    ['without reported speeds', { speedMps: null }],
  ])('saves a flight %s as excluded', async (_name, overrides) => {
    const fixes = appendFlight(createTrace()).fixes.map((fix) => ({
      ...fix,
      ...overrides,
    }));

    expect(await recordTrips(fixes, { system })).toMatchObject([
      { status: 'excluded', suspicion: 'flightSpeed' },
    ]);
  });

  it.each([
    [
      'ends after takeoff',
      (trace) => trace.moveStraight(1500, 30).moveStraight(15_000, 600),
    ],
    [
      'begins before landing',
      (trace) =>
        trace
          .loseSignal(5400, 700_000)
          .moveStraight(12_000, 400)
          .moveStraight(1500, 30),
    ],
  ])('excludes a trip whose signal %s', async (_name, script) => {
    expect(
      await recordTrips(script(createTrace()).fixes, { system }),
    ).toMatchObject([{ status: 'excluded' }]);
  });

  it.each([
    ['a train at 200 km/h', 200, 'railSpeed'],
    ['a bicycle at 22 km/h', 22, 'lowSpeed'],
    ['a run at 16 km/h', 16, 'lowSpeed'],
    ['a car at 130 km/h', 130, null],
  ])('scores %s and sets its suspicion', async (_name, speedKmh, suspicion) => {
    const { fixes } = createTrace()
      .moveStraight(speedKmh * 150, speedKmh)
      .stayParked(30);

    expect(await recordTrips(fixes, { system })).toMatchObject([
      { status: 'scored', suspicion },
    ]);
  });
});

describe('20 s of fixes that are displaced by 4 km', () => {
  const fixes = createTrace()
    .moveStraight(5000)
    .stayParked(30)
    .fixes.map((fix, index) =>
      index >= 200 && index < 220
        ? { ...fix, ...getDestinationPoint(fix, 90, 4000) }
        : fix,
    );

  it('are omitted from distanceM', async () => {
    expect(await recordTrips(fixes)).toMatchObject([
      { distanceM: expect.closeTo(5000, -2) },
    ]);
  });

  it('set no suspicion', async () => {
    expect(await recordTrips(fixes)).toMatchObject([{ suspicion: null }]);
  });
});

it('sets no suspicion on a manual drive', async () => {
  const phone = await createPhone();
  await phone.setForeground(true);
  await phone.services.recorder.startManualDrive();

  await playTrace(phone, (trace) => trace.moveStraight(3000, 20));

  expect(await listTripsAfterTimeouts(phone)).toMatchObject([
    { suspicion: null },
  ]);
});

it.each([
  ['Trip saved as not a drive', appendFlight],
  ['Was this a drive?', (trace) => trace.moveStraight(3000, 20)],
])(
  'sends the notification "%s" instead of a score',
  async (expectedTitle, script) => {
    const phone = await createPhone();

    await playTrace(phone, (trace) => script(trace).stayParked(320));

    expect(listNotificationTitles(phone)).toEqual([expectedTitle]);
  },
);

it('uploads the automatic exclusion with the trip', async () => {
  const phone = await createPhone();

  await playTrace(phone, (trace) => appendFlight(trace).stayParked(320));

  const userId = await phone.services.session.requireUserId();
  expect(phone.server.trips.listRecords(userId)).toMatchObject([
    { isExcluded: true },
  ]);
});
