import { describe, expect, it } from 'vitest';

import { getDestinationPoint, type LatLon } from '@scoring';
import type { Road } from '../roads.repository';
import { assignFlows, matchCounts, type TrafficCount } from './traffic-flows';

function getPoint(eastM: number, northM = 0): LatLon {
  return getDestinationPoint(
    getDestinationPoint({ lat: 51.5, lon: -0.1 }, 90, eastM),
    0,
    northM,
  );
}

/** Creates a way of 100 m that runs east from `eastM`. */
function createRoad(
  wayId: number | null,
  eastM: number,
  overrides: Partial<Road> = {},
  northM = 0,
): Road {
  return {
    wayId,
    name: 'High Street',
    ref: 'A4',
    roadClass: 'primary',
    points: [getPoint(eastM, northM), getPoint(eastM + 100, northM)],
    ...overrides,
  };
}

function createCount(
  point: LatLon,
  overrides: Partial<TrafficCount> = {},
): TrafficCount {
  return { ...point, roadName: 'A4', vehiclesPerDay: 20_000, ...overrides };
}

describe('matchCounts', () => {
  const roads = [
    createRoad(1, 0),
    createRoad(
      2,
      0,
      { name: 'Mill Lane', ref: null, roadClass: 'residential' },
      60,
    ),
  ];

  it.each([
    ['A4', 55, [1]],
    ['high street', 55, [1]],
    ['U', 55, [2]],
    [null, 30, []],
    ['A4', 170, []],
  ])(
    'matches a count named %s at %i m north to the ways %j',
    async (roadName, northM, expectedWayIds) => {
      const counts = await matchCounts(
        [createCount(getPoint(50, northM), { roadName })],
        roads,
      );

      expect(counts.map(({ road }) => road.wayId)).toEqual(expectedWayIds);
    },
  );

  it('matches no count to a road without wayId', async () => {
    expect(
      await matchCounts([createCount(getPoint(50))], [createRoad(null, 0)]),
    ).toEqual([]);
  });
});

describe('assignFlows', () => {
  const countedRoad = createRoad(1, 0);
  const count = { ...createCount(getPoint(50)), road: countedRoad };

  it.each<[string, number | undefined, Road]>([
    [
      'the same ref and another name',
      20_000,
      createRoad(2, 1000, { name: 'Bath Road' }),
    ],
    ['the same name and no ref', 20_000, createRoad(2, 1000, { ref: null })],
    ['another ref', undefined, createRoad(2, 1000, { ref: 'A5' })],
    [
      'another class',
      undefined,
      createRoad(2, 1000, { roadClass: 'residential' }),
    ],
    ['a distance of 10 km', undefined, createRoad(2, 10_000)],
  ])(
    'assigns a way with %s the flow %s',
    async (_description, expectedFlow, road) => {
      expect((await assignFlows([count], [road])).get(2)).toBe(expectedFlow);
    },
  );

  it('uses the nearest count of the road', async () => {
    const nearerCount = {
      ...createCount(getPoint(1500), { vehiclesPerDay: 7000 }),
      road: createRoad(3, 1450),
    };

    const flows = await assignFlows(
      [count, nearerCount],
      [createRoad(2, 1000)],
    );

    expect(flows.get(2)).toBe(7000);
  });
});
