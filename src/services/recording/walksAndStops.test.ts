import { buildTrackPath, getDistanceM } from '@scoring';

import {
  createPhone,
  createTrace,
  getLiveDrive,
  listDistancesKm,
  listTripsAfterTimeouts,
  MINUTE_MS,
  PARKED_FIX,
  playTrace,
  recordTrips,
} from './testing/scenarios';

const WALKING_KMH = 5.4;
const EAST = 90;
const WEST = 270;

describe.each(['android', 'ios'] as const)('on %s', (system) => {
  async function recordDistancesKm(trace, options = {}) {
    return listDistancesKm(
      await recordTrips(trace.fixes, { system, ...options }),
    );
  }

  async function createManualDrive() {
    const phone = await createPhone({ system });
    await phone.setForeground(true);
    await phone.services.recorder.startManualDrive();
    return phone;
  }

  describe('a walk to the car', () => {
    it.each([0, 45, 240])(
      'is excluded when the drive follows after %i s',
      async (waitS) => {
        const trace = createTrace()
          .moveStraight(300, WALKING_KMH, EAST)
          .stayParked(waitS)
          .moveStraight(1000)
          .stayParked(30);

        expect(await recordDistancesKm(trace)).toEqual([1]);
      },
    );

    it('saves no trip for a drive of 300 m after the walk', async () => {
      const trace = createTrace()
        .moveStraight(300, WALKING_KMH)
        .moveStraight(300, 16)
        .stayParked(30);

      expect(await recordDistancesKm(trace)).toEqual([]);
    });

    it('is excluded when the geofence exit arrives during the wait at the car', async () => {
      const trace = createTrace()
        .moveStraight(300, WALKING_KMH)
        .stayParked(90)
        .moveStraight(1000)
        .stayParked(30);

      expect(
        await recordDistancesKm(trace, { geofenceLatencyMs: 2 * MINUTE_MS }),
      ).toEqual([1]);
    });

    it('is excluded from the live distance', async () => {
      const phone = await createPhone({ system });

      await playTrace(phone, (trace) =>
        trace.moveStraight(300, WALKING_KMH).moveStraight(1000),
      );

      expect((await getLiveDrive(phone)).distanceM).toBeCloseTo(1000, -2.1);
    });
  });

  describe('a stop within a detected drive', () => {
    it.each([60, 600])(
      'saves two trips when a walking round trip includes a stop of %i s',
      async (errandS) => {
        const trace = createTrace()
          .moveStraight(1000)
          .moveStraight(600, WALKING_KMH, EAST)
          .stayParked(errandS)
          .moveStraight(600, WALKING_KMH, WEST)
          .moveStraight(1000)
          .stayParked(30);

        expect(await recordDistancesKm(trace)).toEqual([1, 1]);
      },
    );

    it('begins the second trip at the car when its geofence exit arrives after the departure', async () => {
      const trace = createTrace()
        .moveStraight(6000)
        .moveStraight(400, WALKING_KMH, EAST)
        .stayParked(900)
        .moveStraight(400, WALKING_KMH, WEST)
        .moveStraight(5000)
        .stayParked(30);

      expect(
        await recordDistancesKm(trace, { geofenceLatencyMs: 4 * MINUTE_MS }),
      ).toEqual([6, 5]);
    });

    it('includes 8 minutes of congestion at 6 km/h in the trip', async () => {
      const trace = createTrace()
        .moveStraight(1000)
        .moveStraight(800, 6)
        .moveStraight(1000)
        .stayParked(30);

      expect(await recordDistancesKm(trace)).toEqual([2.8]);
    });

    it('includes the first 400 m before a stop of 200 s', async () => {
      const trace = createTrace()
        .moveStraight(400)
        .stayParked(200)
        .moveStraight(2000)
        .stayParked(30);

      expect(await recordDistancesKm(trace)).toEqual([2.4]);
    });

    it('omits the first 400 m after a stop of 20 minutes', async () => {
      const trace = createTrace()
        .moveStraight(400)
        .stayParked(1200)
        .moveStraight(2000)
        .stayParked(30);

      expect(await recordDistancesKm(trace)).toEqual([2]);
    });

    it('includes a final 130 m after a traffic light stop', async () => {
      const trace = createTrace()
        .moveStraight(1980)
        .stayParked(60)
        .moveStraight(130, 36)
        .stayParked(30);

      expect(await recordDistancesKm(trace)).toEqual([2.1]);
    });
  });

  describe('a manual drive', () => {
    it('excludes an initial wait of 8 minutes and a final walk', async () => {
      const phone = await createManualDrive();
      await playTrace(phone, (trace) =>
        trace
          .stayParked(480)
          .moveStraight(2000)
          .moveStraight(300, WALKING_KMH, EAST),
      );

      await phone.services.recorder.endDrive();

      expect(await phone.listTrips()).toMatchObject([
        {
          distanceM: expect.closeTo(2000, -1.8),
          durationS: expect.closeTo(180, -1.4),
        },
      ]);
    });

    it('remains one trip across an intermediate stop, without the walking segment', async () => {
      const phone = await createManualDrive();
      await playTrace(phone, (trace) =>
        trace
          .moveStraight(1000)
          .moveStraight(300, WALKING_KMH, EAST)
          .moveStraight(300, WALKING_KMH, WEST)
          .moveStraight(1000)
          .stayParked(10),
      );

      await phone.services.recorder.endDrive();

      expect(listDistancesKm(await phone.listTrips())).toEqual([2]);
    });

    it('saves no trip for a walk', async () => {
      const phone = await createManualDrive();
      await playTrace(phone, (trace) => trace.moveStraight(900, WALKING_KMH));

      expect(await phone.services.recorder.endDrive()).toBeNull();
    });

    it('is saved separately from a detected drive that stopped 4 minutes earlier', async () => {
      const phone = await createPhone({ system });
      await playTrace(phone, (trace) =>
        trace.moveStraight(2000).stayParked(240),
      );
      await phone.setForeground(true);

      await phone.services.recorder.startManualDrive();
      await playTrace(phone, (trace) =>
        trace.moveStraight(3000).stayParked(10),
      );

      expect(listDistancesKm(await listTripsAfterTimeouts(phone))).toEqual([
        2, 3,
      ]);
    });

    it.each([0, 2, 20, 60])(
      'detects a drive that begins 90 s after an endDrive %i s into a stop',
      async (stopS) => {
        const phone = await createManualDrive();
        await playTrace(phone, (trace) =>
          trace.moveStraight(2030).stayParked(stopS),
        );

        await phone.services.recorder.endDrive();
        await playTrace(phone, (trace) =>
          trace.stayParked(90).moveStraight(3000).stayParked(30),
        );

        expect(listDistancesKm(await listTripsAfterTimeouts(phone))).toEqual([
          2, 3,
        ]);
      },
    );
  });

  describe('a late geofence exit', () => {
    it.each([2, 6])(
      'after %i minutes yields a gap from the parked position',
      async (latencyMinutes) => {
        const { fixes } = createTrace().moveStraight(15_000, 60).stayParked(30);

        const [trip] = await recordTrips(fixes, {
          system,
          geofenceLatencyMs: latencyMinutes * MINUTE_MS,
        });

        expect(getDistanceM(trip.points[0], PARKED_FIX)).toBeLessThan(1);
        expect(trip.startedAt / 1000).toBeCloseTo(PARKED_FIX.ts / 1000, -1);
        expect(buildTrackPath(trip.points).gaps).toEqual([
          { startM: 0, endM: expect.closeTo(150 + 1000 * latencyMinutes, -2) },
        ]);
      },
    );

    it('keeps the parked position when the speed drops in congestion at the first fix', async () => {
      const trace = createTrace()
        .moveStraight(145)
        .moveStraight(15, 11)
        .moveStraight(40, 4)
        .moveStraight(1800)
        .stayParked(30);

      expect(await recordDistancesKm(trace)).toEqual([2]);
    });

    it('omits a parked position that is unreachable in the elapsed time', async () => {
      const trace = createTrace()
        .loseSignal(7200, 400_000)
        .moveStraight(2000)
        .stayParked(30);

      expect(await recordDistancesKm(trace)).toEqual([2]);
    });
  });
});
