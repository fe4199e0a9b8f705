import { beforeAll, describe, expect, it } from 'vitest';
import { createHotspot, TEST_ORIGIN } from '@scoring/testing/builders';
import { setUpMapServer } from '../road-import/testing/map-server';
import { type Offset, OsmMap } from '../road-import/testing/osm-map';
import { seedDataset } from '../trips/testing/seed-dataset';
import { pullAllTrips } from '../trips/testing/trip-requests';
import {
  createRecentTrip,
  pushVerifiedTrips,
  verifyDueTrips,
} from './testing/verified-trips';

const GRID_OFFSETS_M = Array.from({ length: 11 }, (_, index) => index * 120);

const { server, importMap } = setUpMapServer();
const map = createMap();

/** Creates a 1.2 km grid of 120 m blocks, and a one-way road along two sides of a 4 km square. */
function createMap(): OsmMap {
  const gridMap = new OsmMap(TEST_ORIGIN);
  for (const offsetM of GRID_OFFSETS_M) {
    gridMap.addRoad(
      `Street ${offsetM}`,
      GRID_OFFSETS_M.map((eastM) => [eastM, offsetM]),
    );
    gridMap.addRoad(
      `Avenue ${offsetM}`,
      GRID_OFFSETS_M.map((northM) => [offsetM, northM]),
    );
  }
  gridMap.addRoad(
    'Highway',
    [
      [1200, 0],
      [4000, 0],
      [4000, 4000],
    ],
    { oneway: 'yes' },
  );
  return gridMap;
}

async function uploadDrive(offsets: Offset[], intervalS = 5) {
  const user = await server.createUser();
  const route = offsets.map((offset) => map.getPoint(offset));
  await pushVerifiedTrips(server, user, [
    createRecentTrip({ route, intervalS }),
  ]);
  return user;
}

async function verifyDrive(offsets: Offset[], intervalS?: number) {
  const user = await uploadDrive(offsets, intervalS);
  return (await pullAllTrips(user.api))[0].verificationStatus;
}

beforeAll(async () => {
  await importMap(map);
  await seedDataset(server.database, {
    hotspots: [createHotspot(map.getPoint([1000, 3500]))],
  });
});

describe('map matching', () => {
  it.each([1, 5, 15])(
    'accepts turns in the grid at one point per %d s',
    async (intervalS) => {
      const offsets: Offset[] = [
        [0, 0],
        [360, 0],
        [360, 480],
        [840, 480],
        [840, 1200],
      ];

      expect(await verifyDrive(offsets, intervalS)).toBe('verified');
    },
  );

  it.each<[string, Offset[]]>([
    [
      'a constant position error of 15 m',
      [
        [1300, 15],
        [3900, 15],
      ],
    ],
    [
      'a drive against a one-way road',
      [
        [3900, 0],
        [1300, 0],
      ],
    ],
    [
      'a drive that leaves the extract',
      [
        [600, 0],
        [0, 0],
        [-4000, 0],
      ],
    ],
    [
      'an unmapped road in the extract that passes a hotspot',
      [
        [0, 3500],
        [3000, 3500],
      ],
    ],
  ])('accepts %s', async (_title, offsets) => {
    expect(await verifyDrive(offsets)).toBe('verified');
  });

  it.each<[string, Offset[]]>([
    [
      'a track 60 m beside a road',
      [
        [1400, 60],
        [3800, 60],
      ],
    ],
    [
      'three diagonals through the grid',
      [
        [60, 0],
        [1200, 1140],
        [1140, 1200],
        [0, 60],
        [60, 0],
        [1200, 1140],
      ],
    ],
    [
      'an area in the extract without roads or hotspots',
      [
        [0, 2500],
        [3000, 2500],
      ],
    ],
  ])('returns offRoad for %s', async (_title, offsets) => {
    expect(await verifyDrive(offsets)).toBe('offRoad');
  });

  it('accepts an offRoad trip after an import that adds its road', async () => {
    const offsets: Offset[] = [
      [1200, 120],
      [3800, 120],
    ];
    const user = await uploadDrive(offsets);
    const updatedMap = createMap();
    updatedMap.addRoad('New Road', offsets);
    await importMap(updatedMap);

    await verifyDueTrips(server);

    expect(await pullAllTrips(user.api)).toMatchObject([
      { verificationStatus: 'verified' },
    ]);
  });
});
