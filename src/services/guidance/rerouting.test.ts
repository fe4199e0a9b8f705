import { getDestinationPoint } from '@scoring';
import {
  createHotspotNearRoute,
  createRegion,
  TEST_ORIGIN,
} from '@scoring/testing/builders';

import {
  createDrivePlan,
  createFixes,
  listLegPoints,
  type Leg,
} from './testing/builders';
import { listSpokenTexts, startGuidedDrive } from './testing/guidedPhone';

const CORNER: Leg[] = [
  [0, 600],
  [90, 1000],
];
const MISSED_TURN: Leg[] = [[0, 900]];
const REROUTE_ORIGIN = getDestinationPoint(TEST_ORIGIN, 0, 650);
const FASTEST_LEGS: Leg[] = [
  [0, 400],
  [90, 1000, { instruction: 'Turn right onto Fast Road.' }],
  [180, 450],
];
const SAFER_LEGS: Leg[] = [
  [0, 480],
  [90, 1000, { instruction: 'Turn right onto Quiet Road.' }],
  [180, 530],
];
const NEW_ROUTES = [FASTEST_LEGS, SAFER_LEGS].map(
  (legs) => createDrivePlan(legs, REROUTE_ORIGIN).route,
);
const OFFLINE_TEXT =
  'You have left the route, and you are offline. The route is behind you.';

async function startDrive(planOverrides = {}, legs = CORNER) {
  const hotspots = [
    createHotspotNearRoute(listLegPoints(FASTEST_LEGS, REROUTE_ORIGIN), {
      alongM: 900,
      slight: 5,
    }),
  ];
  const phone = await startGuidedDrive(
    { ...createDrivePlan(legs), ...planOverrides },
    { regions: [createRegion({ hotspots })] },
  );
  phone.services.routing.routes = NEW_ROUTES;
  return phone;
}

it.each([
  ['safer', 'Quiet Road'],
  ['fastest', 'Fast Road'],
])('follows the preference %s onto %s', async (preference, expectedRoad) => {
  const phone = await startDrive({ preference });

  await phone.playFixes(createFixes([[0, 750]]));

  expect(listSpokenTexts(phone).slice(-2)).toEqual([
    'Rerouting.',
    expect.stringContaining(expectedRoad),
  ]);
});

it('requests the route with the heading, speed and avoidances of a car at 70 km/h', async () => {
  const phone = await startDrive({ avoid: ['tolls'] });

  await phone.playFixes(createFixes(MISSED_TURN, 70));

  expect(phone.services.routing.lastOptions).toEqual({
    stops: [],
    avoid: ['tolls'],
    headingDeg: expect.closeTo(0, 0),
    speedMps: expect.closeTo(19.4, 1),
  });
});

it('stores the new route for a process restart', async () => {
  const phone = await startDrive({ preference: 'fastest' });

  await phone.playFixes(createFixes(MISSED_TURN));

  expect((await phone.services.recorder.getPlan()).route).toEqual(
    NEW_ROUTES[0],
  );
});

it('requests at most one route per 15 s while the server fails', async () => {
  const phone = await startDrive();
  phone.services.routing.error = new Error('503');

  await phone.playFixes(createFixes([[0, 1200]]));

  expect(phone.services.routing.routeRequestCount).toBe(4);
  expect(listSpokenTexts(phone).slice(3)).toEqual([
    'Rerouting.',
    'No new route is available yet. The route is behind you.',
  ]);
});

it('requests at most one route per 15 s when the car deviates from each new route', async () => {
  const phone = await startDrive();
  phone.services.routing.routes = null;

  await phone.playFixes(createFixes([[0, 1800]], 72));

  expect(phone.services.routing.routeRequestCount).toBe(4);
});

describe('offline', () => {
  async function startOfflineDrive() {
    const phone = await startDrive();
    phone.platform.network.setOnline(false);
    return phone;
  }

  it('announces the offline state once without requesting a route', async () => {
    const phone = await startOfflineDrive();

    await phone.playFixes(createFixes([[0, 2000]]));

    expect(listSpokenTexts(phone).slice(3)).toEqual([OFFLINE_TEXT]);
    expect(phone.services.routing.routeRequestCount).toBe(0);
  });

  it('reports the distance and direction to the nearest point of the route', async () => {
    const phone = await startOfflineDrive();

    await phone.playFixes(
      createFixes([
        [0, 900],
        [90, 300],
      ]),
    );

    expect(phone.services.guidance.getView().navigation).toMatchObject({
      rerouteFailure: 'offline',
      rejoinVector: {
        distanceM: expect.closeTo(300, 0),
        turnDeg: expect.closeTo(90, 0),
      },
    });
  });

  it('resumes the prompts when the car rejoins the route', async () => {
    const phone = await startOfflineDrive();

    await phone.playFixes(
      createFixes([
        [0, 800],
        [90, 300],
        [180, 200],
        [90, 700],
      ]),
    );

    expect(listSpokenTexts(phone).at(-1)).toBe('You have arrived.');
  });

  it('reroutes at the first fix after a reconnect', async () => {
    const phone = await startOfflineDrive();
    const fixes = createFixes(MISSED_TURN);
    await phone.playFixes(fixes.slice(0, -1));

    phone.platform.network.setOnline(true);
    await phone.playFixes(fixes.slice(-1));

    expect(phone.services.guidance.getView().navigation.status).toBe('onRoute');
  });
});

describe('with two stops', () => {
  const legs: Leg[] = [
    [0, 300],
    [0, 300, { type: 'stop' }],
    [90, 500],
    [90, 500, { type: 'stop' }],
  ];
  const [, secondStop] = createDrivePlan(legs).stops;

  it('reroutes through only the stop that is not yet reached', async () => {
    const phone = await startDrive({}, legs);
    phone.services.routing.routes = null;

    await phone.playFixes(createFixes([[0, 660]]));

    expect(phone.services.routing.lastOptions.stops).toEqual([secondStop]);
  });

  it('reroutes without the next stop after skipStop', async () => {
    const phone = await startDrive({}, legs);
    phone.services.routing.routes = null;
    await phone.playFixes(createFixes([[0, 100]]));

    await phone.services.guidance.skipStop();

    expect(phone.services.routing.lastOptions.stops).toEqual([secondStop]);
  });
});
