import {
  createHotspot,
  createHotspotNearRoute,
  createRegion,
} from '@scoring/testing/builders';

import {
  createDrivePlan,
  createFixes,
  listLegPoints,
  type Leg,
} from './testing/builders';
import {
  createParkedPhone,
  listSpokenTexts,
  startGuidedDrive,
} from './testing/guidedPhone';

const CORNER: Leg[] = [
  [0, 600],
  [90, 600],
];
const TURN_TEXT = 'Turn right onto Road 2.';

describe('a guided drive', () => {
  it.each(['android', 'ios'] as const)(
    'speaks every prompt in the background on %s',
    async (system) => {
      const phone = await startGuidedDrive(createDrivePlan(CORNER), { system });

      await phone.playFixes(createFixes(CORNER));

      expect(listSpokenTexts(phone)).toEqual([
        'Drive on Road 1. In 600 meters, turn right onto Road 2.',
        'In 250 meters, turn right onto Road 2.',
        TURN_TEXT,
        'In 250 meters, you will arrive at your destination.',
        'You have arrived.',
      ]);
    },
  );

  it('continues without repeating a prompt after a process restart', async () => {
    const phone = await startGuidedDrive(createDrivePlan(CORNER));
    const fixes = createFixes(CORNER);
    await phone.playFixes(fixes.slice(0, 40));
    const spokenCount = listSpokenTexts(phone).length;

    phone.killProcess();
    const restartCount = listSpokenTexts(phone).length;
    await phone.playFixes(fixes.slice(40, 60));

    expect([spokenCount, listSpokenTexts(phone).slice(restartCount)]).toEqual([
      2,
      [TURN_TEXT],
    ]);
  });

  it('guides along a plan that version 1.0 stored as a RouteOption', async () => {
    const phone = await startGuidedDrive(createDrivePlan([[180, 900]]));
    await phone.services.database.runStatement(
      'UPDATE recorder_states SET plan_json = ?',
      [JSON.stringify(createDrivePlan(CORNER).route)],
    );
    phone.killProcess();

    await phone.playFixes(createFixes(CORNER));

    expect(listSpokenTexts(phone)).toEqual(
      expect.arrayContaining([TURN_TEXT, 'You have arrived.']),
    );
  });

  it('extrapolates the position during signal loss to speak the next turn', async () => {
    const phone = await startGuidedDrive(createDrivePlan(CORNER), {
      system: 'ios',
    });
    await phone.playFixes(createFixes([[0, 200]]));

    await phone.clock.advanceBy(37_000);

    expect(listSpokenTexts(phone).at(-1)).toBe(TURN_TEXT);
  });

  it('includes the distance in a turn prompt at the saver interval below 15% battery', async () => {
    const phone = await startGuidedDrive(createDrivePlan(CORNER));
    phone.platform.battery.updateValue({ level: 0.1 });

    await phone.playFixes(createFixes([[0, 570]]));

    expect(listSpokenTexts(phone).at(-1)).toMatch(
      /^In [12]\d0 meters, turn right/,
    );
  });

  it('stores points 15 s apart in saver mode while guidance receives a fix every second', async () => {
    const phone = await startGuidedDrive(createDrivePlan([[0, 2000]]), {
      preferences: { trackingMode: 'saver' },
    });
    await phone.playFixes(createFixes([[0, 2000]]));

    await phone.services.recorder.endDrive();

    const [{ points }] = await phone.listTrips();
    expect(
      Math.min(
        ...points.slice(1).map(({ ts }, index) => ts - points[index].ts),
      ),
    ).toBeGreaterThanOrEqual(15_000);
  });

  it('clears the plan 3 km past the destination without ending the drive', async () => {
    const phone = await startGuidedDrive(createDrivePlan([[0, 600]]));

    await phone.playFixes(createFixes([[0, 3600]]));

    expect(phone.services.guidance.getView()).toMatchObject({
      navigation: null,
    });
    expect(await phone.services.recorder.getPlan()).toBeNull();
  });

  it('reports the remaining distance and duration', async () => {
    const phone = await startGuidedDrive(createDrivePlan(CORNER));

    await phone.playFixes(createFixes([[0, 400]]));

    expect(phone.services.guidance.getView().navigation).toMatchObject({
      maneuverDistanceM: expect.closeTo(200, 0),
      remainingM: expect.closeTo(800, 0),
      remainingS: expect.closeTo(80, 0),
    });
  });

  it('deletes its stored position when the drive ends', async () => {
    const phone = await startGuidedDrive(createDrivePlan(CORNER));
    await phone.playFixes(createFixes(CORNER));

    await phone.services.recorder.endDrive();

    expect(await phone.services.userValues.exportValues()).toMatchObject({
      guidanceSession: null,
    });
  });
});

describe('setMuted', () => {
  it('suppresses every prompt after a process restart', async () => {
    const phone = await startGuidedDrive(createDrivePlan(CORNER));
    await phone.services.guidance.setMuted(true);
    phone.killProcess();

    await phone.playFixes(createFixes(CORNER));

    expect(listSpokenTexts(phone)).not.toContain(TURN_TEXT);
  });

  it('stops the current utterance', async () => {
    const phone = await startGuidedDrive(createDrivePlan(CORNER));
    const { stopCount } = phone.platform.speech;

    await phone.services.guidance.setMuted(true);

    expect(phone.platform.speech.stopCount).toBe(stopCount + 1);
  });
});

describe('hotspot warnings', () => {
  const legs: Leg[] = [[0, 4000]];
  const points = listLegPoints(legs);
  const regions = [
    createRegion({
      hotspots: [
        createHotspotNearRoute(points, { alongM: 1500, slight: 1 }),
        createHotspotNearRoute(points, {
          alongM: 3000,
          slight: 50,
          patterns: [{ kind: 'cyclist', crashCount: 20, shareRatio: 2 }],
        }),
        ...Array.from({ length: 18 }, (_, index) =>
          createHotspot({ lat: 38 + index / 100, slight: 2 }),
        ),
      ],
    }),
  ];
  const expectedWarning = 'Crash hotspot ahead. Watch for cyclists.';
  const listWarnings = (phone) =>
    listSpokenTexts(phone).filter((text) => text.startsWith('Crash'));

  it('warns only of the top 5% of hotspots by weight on a guided drive', async () => {
    const phone = await startGuidedDrive(createDrivePlan(legs), { regions });

    await phone.playFixes(createFixes(legs));

    expect(listWarnings(phone)).toEqual([expectedWarning]);
  });

  it.each([
    [true, [expectedWarning]],
    [false, []],
  ])(
    'follows warnsOnEveryDrive %s on a detected drive, offline and in the background',
    async (isEnabled, expectedWarnings) => {
      const phone = await createParkedPhone({ regions });
      await phone.services.guidanceSettings.setWarnsOnEveryDrive(isEnabled);
      phone.faults.setFault('offline');

      await phone.playFixes(createFixes(legs));

      expect(listWarnings(phone)).toEqual(expectedWarnings);
    },
  );

  it('unmutes when warnsOnEveryDrive is enabled', async () => {
    const { guidanceSettings } = (await createParkedPhone()).services;
    await guidanceSettings.setMuted(true);

    await guidanceSettings.setWarnsOnEveryDrive(true);

    expect(await guidanceSettings.getSettings()).toMatchObject({
      isMuted: false,
    });
  });

  it.each([
    [false, 'due'],
    [true, 'answered'],
  ])(
    'with isDeclined %s, leaves warningOffer %s after a drive',
    async (isDeclined, warningOffer) => {
      const phone = await startGuidedDrive(createDrivePlan(CORNER));
      if (isDeclined)
        await phone.services.guidanceSettings.setWarnsOnEveryDrive(false);

      await phone.services.recorder.endDrive();

      expect(await phone.services.guidanceSettings.getSettings()).toMatchObject(
        { warningOffer },
      );
    },
  );
});
