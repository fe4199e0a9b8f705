import { rename } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { getDistanceM, type LatLon } from '@scoring';
import { decodePolyline } from '@rules/polyline';
import { setUpMapServer } from '../road-import/testing/map-server';
import {
  CALIFORNIA_ORIGIN,
  ENGLAND_ORIGIN,
  OsmMap,
} from '../road-import/testing/osm-map';
import { MAX_PENDING_REQUEST_COUNT, RouteQueue } from './route-queue';

const { server, routingDirectory, getApi, importMap, findRoutes } =
  setUpMapServer();

/** Creates two perpendicular roads; the route from `start` to `end` has one left turn. */
function createCornerMap(origin = CALIFORNIA_ORIGIN): {
  map: OsmMap;
  start: LatLon;
  end: LatLon;
} {
  const map = new OsmMap(origin);
  map.addRoad('Oak Street', [
    [0, 0],
    [1000, 0],
    [1500, 0],
  ]);
  map.addRoad('Elm Street', [
    [1000, -500],
    [1000, 0],
    [1000, 500],
  ]);
  return { map, start: map.getPoint([0, 0]), end: map.getPoint([1000, 500]) };
}

/** Fills `RouteQueue` with tasks that stay pending until the returned function is called. */
function fillQueue(): () => Promise<unknown> {
  const queue = server.app.get(RouteQueue);
  let finishTasks = (): void => {};
  const finished = new Promise<void>((resolve) => (finishTasks = resolve));
  const tasks = Array.from({ length: MAX_PENDING_REQUEST_COUNT }, () =>
    queue.runTask(() => finished),
  );
  return () => {
    finishTasks();
    return Promise.allSettled(tasks);
  };
}

describe('POST /routes', () => {
  it('returns distanceM, viaRoad and maneuvers', async () => {
    const { map, start, end } = createCornerMap();
    await importMap(map);

    const [route] = await findRoutes(start, end);

    expect(route).toMatchObject({
      distanceM: expect.closeTo(1500, -1),
      viaRoad: 'Oak Street',
      maneuvers: [
        { type: 'depart', distanceM: expect.closeTo(1000, -1) },
        { type: 'left', instruction: 'Turn left onto Elm Street.' },
        { type: 'arrive', distanceM: 0 },
      ],
    });
    const turnPoint = decodePolyline(route.polyline)[
      route.maneuvers[1].shapeIndex
    ];
    expect(getDistanceM(turnPoint, map.getPoint([1000, 0]))).toBeLessThan(1);
  });

  it.each([
    ['left', 'the United States', CALIFORNIA_ORIGIN],
    ['right', 'Great Britain', ENGLAND_ORIGIN],
  ])(
    'returns a longer durationS for a %s turn in %s',
    async (expectedSlowerTurn, _country, origin) => {
      const { map, start, end } = createCornerMap(origin);
      await importMap(map);

      const [leftRoute] = await findRoutes(start, end);
      const [rightRoute] = await findRoutes(start, map.getPoint([1000, -500]));

      expect(leftRoute.durationS).not.toBe(rightRoute.durationS);
      expect(
        leftRoute.durationS > rightRoute.durationS ? 'left' : 'right',
      ).toBe(expectedSlowerTurn);
    },
  );

  it('obeys a turn restriction', async () => {
    const map = new OsmMap();
    const fromId = map.addRoad('Oak Street', [
      [0, 0],
      [1000, 0],
    ]);
    const toId = map.addRoad('Elm Street', [
      [1000, 0],
      [1000, 500],
      [1000, 900],
    ]);
    map.addRoad('Ring Road', [
      [1000, 0],
      [1500, 0],
      [1500, 500],
      [1000, 500],
    ]);
    map.addRelation(
      [
        { type: 'way', ref: fromId, role: 'from' },
        { type: 'node', ref: map.addNode([1000, 0]), role: 'via' },
        { type: 'way', ref: toId, role: 'to' },
      ],
      { type: 'restriction', restriction: 'no_left_turn' },
    );
    await importMap(map);

    const [route] = await findRoutes(
      map.getPoint([0, 0]),
      map.getPoint([1000, 900]),
    );

    expect(route.distanceM).toBeCloseTo(2900, -2);
  });

  it('excludes an alley that would shorten the route', async () => {
    const map = new OsmMap();
    map.addRoad('Ring Road', [
      [0, 0],
      [500, 0],
      [500, 400],
      [600, 400],
      [600, 0],
      [1100, 0],
    ]);
    map.addRoad(
      'Back Alley',
      [
        [500, 0],
        [600, 0],
      ],
      { highway: 'service', service: 'alley' },
    );
    await importMap(map);

    const routes = await findRoutes(
      map.getPoint([0, 0]),
      map.getPoint([1100, 0]),
    );

    expect(routes.map(({ distanceM }) => distanceM)).toEqual([
      expect.closeTo(1900, -2),
    ]);
  });

  it('returns 503 before validation while the queue is full', async () => {
    const drainQueue = fillQueue();

    const response = await getApi().post('/routes').send({});
    await drainQueue();

    expect(response).toMatchObject({
      status: 503,
      body: { code: 'service_unavailable' },
    });
  });

  it('serves other API routes while the queue is full', async () => {
    const drainQueue = fillQueue();

    const response = await getApi().get('/places').query({ query: 'oak' });
    await drainQueue();

    expect(response.status).toBe(200);
  });

  it('accepts requests again once a full queue has drained', async () => {
    const { map, start, end } = createCornerMap();
    await importMap(map);
    const drainQueue = fillQueue();

    await drainQueue();

    expect(await findRoutes(start, end)).toHaveLength(1);
  });

  it('returns 503 while the tile directory is missing', async () => {
    const { map, start, end } = createCornerMap();
    await importMap(map);
    await rename(routingDirectory, `${routingDirectory}-moved`);

    await getApi()
      .post('/routes')
      .send({ origin: start, destination: end })
      .expect(503);
  });

  it.each([
    [undefined],
    [null],
    [[]],
    [{ lat: 91, lon: 0 }],
    [{ lat: '38', lon: '-121' }],
    [{ lat: 38 }],
  ])('returns 422 for the origin %j', async (origin) => {
    await getApi()
      .post('/routes')
      .send({ origin, destination: CALIFORNIA_ORIGIN })
      .expect(422);
  });

  it.each([
    { stops: Array.from({ length: 4 }, () => CALIFORNIA_ORIGIN) },
    { stops: CALIFORNIA_ORIGIN },
    { stops: [[CALIFORNIA_ORIGIN]] },
    { stops: [null] },
    { stops: [{ lat: 91, lon: 0 }] },
    { avoid: 'tolls' },
    { avoid: ['bridges'] },
    { headingDeg: 361 },
    { headingDeg: '90' },
    { speedMps: -1 },
    { language: 'de-DE' },
    { units: 'feet' },
  ])('returns 422 for %j', async (fields) => {
    const { start, end } = createCornerMap();

    await getApi()
      .post('/routes')
      .send({ origin: start, destination: end, ...fields })
      .expect(422);
  });

  it('returns 401 without an access token', async () => {
    await server.api
      .post('/routes')
      .send({ origin: CALIFORNIA_ORIGIN, destination: CALIFORNIA_ORIGIN })
      .expect(401);
  });
});
