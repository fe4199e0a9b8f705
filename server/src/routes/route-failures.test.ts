import { beforeAll, describe, expect, it } from 'vitest';

import { setUpMapServer } from '../road-import/testing/map-server';
import { ENGLAND_ORIGIN, OsmMap } from '../road-import/testing/osm-map';
import type { RouteRequestDto } from './dto/route-request.dto';
import { postRoutes } from './testing/post-routes';

const { getApi, importMap } = setUpMapServer();

const map = new OsmMap();
map.addRoad('Shore Road', [
  [0, 0],
  [2000, 0],
]);
map.addRoad('Island Road', [
  [0, 5000],
  [2000, 5000],
]);

const origin = map.getPoint([0, 0]);
const destination = map.getPoint([2000, 0]);
const offshorePoint = map.getPoint([1000, 1600]);
const unmappedPoint = map.getPoint([90_000, 0]);

describe('POST /routes without a route', () => {
  beforeAll(() => importMap(map));

  it.each<[string, string, number | null, Partial<RouteRequestDto>]>([
    [
      'a destination 1.6 km from a road',
      'farFromRoad',
      1,
      { destination: offshorePoint },
    ],
    [
      'an origin 1.6 km from a road',
      'farFromRoad',
      0,
      { origin: offshorePoint },
    ],
    [
      'a second stop 1.6 km from a road',
      'farFromRoad',
      2,
      { stops: [map.getPoint([500, 0]), offshorePoint] },
    ],
    [
      'an origin outside the extracts',
      'outsideMap',
      0,
      { origin: unmappedPoint },
    ],
    [
      'an origin in a country without a graph',
      'outsideMap',
      0,
      { origin: ENGLAND_ORIGIN },
    ],
    [
      'a destination in a country without a graph',
      'outsideMap',
      1,
      { destination: ENGLAND_ORIGIN },
    ],
    [
      'a destination at the pole',
      'outsideMap',
      1,
      { destination: { lat: 90, lon: 180 } },
    ],
    [
      'a destination on an unconnected road',
      'notConnected',
      null,
      { destination: map.getPoint([1000, 5000]) },
    ],
    [
      'a destination equal to the origin',
      'samePlace',
      null,
      { destination: origin },
    ],
    [
      'ends that snap to the same point',
      'samePlace',
      null,
      {
        origin: map.getPoint([500, 40]),
        destination: map.getPoint([500, -40]),
      },
    ],
  ])(
    'for %s, returns %s with waypointIndex %s',
    async (_description, reason, waypointIndex, fields) => {
      const result = await postRoutes(getApi(), {
        origin,
        destination,
        ...fields,
      });

      expect(result).toEqual({
        routes: [],
        failure: { reason, waypointIndex },
      });
    },
  );

  it('returns a route with gapM for a destination 600 m from a road', async () => {
    const result = await postRoutes(getApi(), {
      origin,
      destination: map.getPoint([1000, 600]),
    });

    expect(result).toMatchObject({
      routes: [{ legs: [{ gapM: expect.closeTo(600, -1) }] }],
      failure: null,
    });
  });
});
