import { beforeAll, describe, expect, it } from 'vitest';

import { decodePolyline } from '@rules/polyline';
import { getDistanceM } from '@scoring';
import { setUpMapServer } from '../road-import/testing/map-server';
import { type Offset, OsmMap } from '../road-import/testing/osm-map';
import type { RouteRequestDto } from './dto/route-request.dto';
import type { RouteDto } from './dto/route.dto';
import { postRoutes } from './testing/post-routes';

const { getApi, importMap } = setUpMapServer();
const getPoint = (offset: Offset) => new OsmMap().getPoint(offset);

async function findFirstRoute(
  origin: Offset,
  destination: Offset,
  fields: Partial<RouteRequestDto> = {},
): Promise<RouteDto> {
  const { routes } = await postRoutes(getApi(), {
    origin: getPoint(origin),
    destination: getPoint(destination),
    ...fields,
  });
  return routes[0];
}

function getDistanceToShapePointM(
  route: RouteDto,
  shapeIndex: number | undefined,
  offset: Offset,
): number {
  return getDistanceM(
    decodePolyline(route.polyline)[shapeIndex ?? NaN],
    getPoint(offset),
  );
}

describe('POST /routes on a street grid', () => {
  beforeAll(() => {
    const map = new OsmMap();
    const eastOffsetsM = [0, 200, 400, 600, 800];
    for (const [name, northM] of [
      ['South Street', 0],
      ['North Street', 300],
    ] as const)
      map.addRoad(
        name,
        eastOffsetsM.map((eastM): Offset => [eastM, northM]),
      );
    for (const eastM of eastOffsetsM)
      map.addRoad(`Avenue ${eastM}`, [
        [eastM, 0],
        [eastM, 300],
      ]);
    return importMap(map);
  });

  it('returns one leg for each stop, ending at that stop', async () => {
    const route = await findFirstRoute([0, 0], [800, 150], {
      stops: [getPoint([300, 0]), getPoint([500, 300])],
    });

    expect(route.legs?.map(({ distanceM }) => distanceM)).toEqual(
      [300, 500, 450].map((distanceM) => expect.closeTo(distanceM, -1)),
    );
    expect(
      getDistanceToShapePointM(
        route,
        route.legs?.[1].endShapeIndex,
        [500, 300],
      ),
    ).toBeLessThan(1);
  });

  it('returns a stop maneuver at the end of an intermediate leg', async () => {
    const route = await findFirstRoute([0, 0], [700, 0], {
      stops: [getPoint([300, 0])],
    });

    expect(route.maneuvers).toMatchObject([
      { type: 'depart' },
      {
        type: 'stop',
        shapeIndex: route.legs?.[0].endShapeIndex,
        verbalInstruction: 'You have arrived at your stop.',
      },
      { type: 'depart' },
      { type: 'arrive' },
    ]);
  });

  it('returns a round trip through a stop', async () => {
    const route = await findFirstRoute([100, 0], [100, 0], {
      stops: [getPoint([500, 0])],
    });

    expect(route.distanceM).toBeCloseTo(800, -1);
  });

  it('returns a leg of 0 m for a repeated stop', async () => {
    const stop = getPoint([300, 0]);

    const route = await findFirstRoute([0, 0], [700, 0], {
      stops: [stop, stop],
    });

    expect(route.legs?.[1].distanceM).toBe(0);
  });

  it('returns maneuver durations that sum to durationS', async () => {
    const route = await findFirstRoute([100, 0], [700, 300], {
      stops: [getPoint([300, 300])],
    });

    expect(
      route.maneuvers.reduce((sum, { durationS = NaN }) => sum + durationS, 0),
    ).toBeCloseTo(route.durationS, -1);
  });

  it('starts in the direction of headingDeg', async () => {
    const route = await findFirstRoute([300, 0], [100, 0], { headingDeg: 90 });

    expect(route.maneuvers[0].instruction).toBe('Drive east on South Street.');
  });

  it.each([
    [5, 50],
    [19.4, 250],
  ])(
    'at speedMps %d, makes the first turn after %i m',
    async (speedMps, expectedDistanceM) => {
      const route = await findFirstRoute([150, 0], [200, 250], {
        headingDeg: 90,
        speedMps,
      });

      expect(route.maneuvers[0].distanceM).toBeCloseTo(expectedDistanceM, -1);
    },
  );

  it('keeps an early turn when the road ends at that turn', async () => {
    const route = await findFirstRoute([400, 250], [700, 300], {
      headingDeg: 0,
      speedMps: 19.4,
    });

    expect(route.maneuvers.map(({ type }) => type)).toEqual([
      'depart',
      'right',
      'arrive',
    ]);
  });

  it('returns narration without the cue of the next maneuver', async () => {
    const route = await findFirstRoute([170, 0], [200, 30]);

    expect(route.maneuvers[1]).toMatchObject({
      streetName: 'Avenue 200',
      verbalAlert: 'Turn left onto Avenue 200.',
      verbalInstruction: 'Turn left onto Avenue 200.',
    });
  });

  it.each([
    ['en-US', 'miles', 'Continue for 500 feet.'],
    ['en-US', 'kilometers', 'Continue for 200 meters.'],
    ['en-GB', 'miles', 'Continue for 170 yards.'],
    ['en-GB', 'kilometers', 'Continue for 200 metres.'],
  ] as const)(
    'returns for language %s and units %s the narration %s',
    async (language, units, expectedText) => {
      const route = await findFirstRoute([0, 0], [160, 0], { language, units });

      expect(route.maneuvers[0].verbalPost).toBe(expectedText);
    },
  );
});

describe('POST /routes beside a tolled motorway', () => {
  beforeAll(() => {
    const map = new OsmMap();
    const motorwayTags = {
      highway: 'motorway',
      oneway: 'yes',
      maxspeed: '110',
      toll: 'yes',
    };
    const rampTags = { highway: 'motorway_link', oneway: 'yes' };
    map.addRoad('Old Road', [
      [0, 0],
      [500, 0],
      [8500, 0],
      [9000, 0],
    ]);
    map.addRoad(
      'Turnpike',
      [
        [0, 200],
        [1000, 200],
        [8000, 200],
        [9000, 200],
      ],
      motorwayTags,
    );
    map.addWay(
      [
        [500, 0],
        [1000, 200],
      ],
      rampTags,
    );
    map.addWay(
      [
        [8000, 200],
        [8500, 0],
      ],
      rampTags,
    );
    return importMap(map);
  });

  it('sets hasToll and hasFreeway', async () => {
    expect(await findFirstRoute([0, 0], [9000, 0])).toMatchObject({
      hasToll: true,
      hasFreeway: true,
      hasFerry: false,
    });
  });

  it('returns one motorway range, from the entry ramp to the exit ramp', async () => {
    const route = await findFirstRoute([0, 0], [9000, 0]);

    const [range] = route.motorwayRanges ?? [];
    expect(route.motorwayRanges).toHaveLength(1);
    expect(
      getDistanceToShapePointM(route, range.startIndex, [500, 0]),
    ).toBeLessThan(1);
    expect(
      getDistanceToShapePointM(route, range.endIndex, [8500, 0]),
    ).toBeLessThan(1);
  });

  it.each(['tolls', 'freeways'] as const)(
    'uses the street when avoid contains %s',
    async (feature) => {
      expect(
        await findFirstRoute([0, 0], [9000, 0], { avoid: [feature] }),
      ).toMatchObject({
        viaRoad: 'Old Road',
        hasToll: false,
        motorwayRanges: [],
      });
    },
  );

  it('snaps a destination beside the motorway to the street', async () => {
    expect(await findFirstRoute([0, 0], [3000, 190])).toMatchObject({
      hasFreeway: false,
      legs: [{ gapM: expect.closeTo(190, -1) }],
    });
  });

  it('snaps an origin with headingDeg to the motorway', async () => {
    const route = await findFirstRoute([3000, 195], [9000, 0], {
      headingDeg: 90,
      avoid: ['freeways'],
    });

    expect(route.motorwayRanges?.[0].startIndex).toBe(0);
  });
});

describe('POST /routes across water', () => {
  function createFerryMap(): OsmMap {
    const map = new OsmMap();
    map.addRoad('West Quay', [
      [0, 0],
      [500, 0],
    ]);
    map.addRoad('East Quay', [
      [1000, 0],
      [1500, 0],
    ]);
    map.addWay(
      [
        [500, 0],
        [1000, 0],
      ],
      { route: 'ferry', motorcar: 'yes', duration: '00:05' },
    );
    return map;
  }

  it.each([
    [[], true],
    [['ferries' as const], false],
  ])(
    'with a bridge and avoid %j, sets hasFerry to %s',
    async (avoid, hasFerry) => {
      const map = createFerryMap();
      map.addRoad('Bridge Road', [
        [500, 0],
        [500, 15_000],
        [1000, 15_000],
        [1000, 0],
      ]);
      await importMap(map);

      expect(await findFirstRoute([0, 0], [1500, 0], { avoid })).toMatchObject({
        hasFerry,
      });
    },
  );

  it('uses an avoided ferry when no other route exists', async () => {
    await importMap(createFerryMap());

    expect(
      await findFirstRoute([0, 0], [1500, 0], { avoid: ['ferries'] }),
    ).toMatchObject({ hasFerry: true });
  });
});

describe('POST /routes on a road of 20,000 points', () => {
  it('returns one motorway range to the end of the motorway', async () => {
    const map = new OsmMap();
    for (let startM = 0; startM < 400_000; startM += 1000) {
      const offsets = Array.from({ length: 51 }, (_, index): Offset => [
        startM + 20 * index,
        5 * (index % 2),
      ]);
      map.addRoad('Turnpike', offsets, { highway: 'motorway', oneway: 'yes' });
    }
    map.addRoad('End Street', [
      [400_000, 0],
      [401_000, 0],
    ]);
    await importMap(map);

    const route = await findFirstRoute([0, 0], [401_000, 0], {
      headingDeg: 90,
    });

    expect(route.motorwayRanges).toMatchObject([{ startIndex: 0 }]);
    expect(
      getDistanceToShapePointM(
        route,
        route.motorwayRanges?.[0].endIndex,
        [400_000, 0],
      ),
    ).toBeLessThan(1);
  });
});
