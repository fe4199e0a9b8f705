import {
  createPhone,
  createTrace,
  listDistancesKm,
  listTripsAfterTimeouts,
  MINUTE_MS,
} from './testing/scenarios';

const HOUR_MS = 60 * MINUTE_MS;

/** `FIXES` covers 6 km in 9 minutes, with a stop of 40 s after 3 km. */
const { fixes: FIXES } = createTrace()
  .moveStraight(3000)
  .stayParked(40)
  .moveStraight(3000)
  .stayParked(10);
const WHOLE_TRIP = {
  distanceM: expect.closeTo(6000, -2),
  durationS: expect.closeTo(580, -1.6),
};

async function recordWithClockChange(phone, fixIndex, ...change) {
  await phone.playFixes(FIXES.slice(0, fixIndex));
  phone.changeClock(...change);
  await phone.playFixes(FIXES.slice(fixIndex));
  return listTripsAfterTimeouts(phone);
}

describe.each([
  ['android', { hasSatelliteTime: false }],
  ['android', { hasSatelliteTime: true }],
  ['ios', { hasSatelliteTime: false }],
] as const)('on %s with %j', (system, options) => {
  it.each([-24 * 60, -60, -3, 3, 60, 24 * 60])(
    'saves the whole drive when the clock changes by %i minutes',
    async (minutes) => {
      const phone = await createPhone({ system });

      const trips = await recordWithClockChange(
        phone,
        200,
        minutes * MINUTE_MS,
        options,
      );

      expect(trips).toMatchObject([WHOLE_TRIP]);
    },
  );

  it.each([
    ['while confirming', 30],
    ['during a stop', 285],
    ['before the departure', 0],
  ])(
    'saves the whole drive when the clock is set back %s',
    async (_name, fixIndex) => {
      const phone = await createPhone({ system });

      expect(
        await recordWithClockChange(phone, fixIndex, -HOUR_MS, options),
      ).toMatchObject([WHOLE_TRIP]);
    },
  );

  it('saves the whole drive when the clock is set forward before the departure', async () => {
    const phone = await createPhone({ system });

    expect(
      await recordWithClockChange(phone, 0, HOUR_MS, options),
    ).toMatchObject([WHOLE_TRIP]);
  });

  it('sets startedAt on the changed system clock', async () => {
    const phone = await createPhone({ system });

    const [trip] = await recordWithClockChange(phone, 200, HOUR_MS, options);

    expect(trip.startedAt / 1000).toBeCloseTo(
      (FIXES[0].ts + HOUR_MS) / 1000,
      -1,
    );
  });
});

it('does not interpret deep sleep in a tunnel as a clock change', async () => {
  const phone = await createPhone();
  const { location } = phone.platform;
  const { fixes } = createTrace()
    .moveStraight(3000, 72)
    .loseSignal(300, 6000)
    .moveStraight(3000, 72);
  await phone.playFixes(fixes.slice(0, 150));

  location.updateValue({ bootedAt: location.getValue().bootedAt + 300_000 });
  await phone.playFixes(fixes.slice(150));

  expect(await listTripsAfterTimeouts(phone)).toMatchObject([
    { durationS: expect.closeTo(600, -1.3), suspicion: null },
  ]);
});

it('detects the next drive after the clock is set back while parked', async () => {
  const phone = await createPhone();
  const { fixes } = createTrace()
    .moveStraight(2000)
    .stayParked(900)
    .moveStraight(3000)
    .stayParked(10);
  await phone.playFixes(fixes.slice(0, 800));

  phone.changeClock(-2 * HOUR_MS);
  await phone.playFixes(fixes.slice(800));

  expect(listDistancesKm(await listTripsAfterTimeouts(phone)).sort()).toEqual([
    2, 3,
  ]);
});
