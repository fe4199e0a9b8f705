import { describe, expect, it } from 'vitest';

import { getDestinationPoint } from '@scoring';
import { listNearestNames } from './road-names';
import type { NamedRoad } from './roads.repository';

const POINT = { lat: 38.58, lon: -121.49 };

function createRoad(
  name: string,
  roadClass: string,
  distanceM: number,
): NamedRoad {
  const start = getDestinationPoint(POINT, 0, distanceM);
  return {
    name,
    roadClass,
    points: [start, getDestinationPoint(start, 90, 100)],
  };
}

const VIADUCT = createRoad('Central Freeway', 'motorway', 2);
const ROADS = [
  VIADUCT,
  createRoad('Elm Street', 'primary', 12),
  createRoad('Oak Street', 'residential', 8),
];

describe('listNearestNames', () => {
  it.each([
    [true, ['Oak Street', 'Elm Street']],
    [false, ['Central Freeway', 'Oak Street']],
  ])(
    'with isOnStreet %s under a motorway, returns %j',
    (isOnStreet, expectedNames) => {
      expect(listNearestNames({ ...POINT, isOnStreet }, ROADS)).toEqual(
        expectedNames,
      );
    },
  );

  it('returns the motorway when no street is within 30 m', () => {
    const roads = [VIADUCT, createRoad('Oak Street', 'residential', 31)];

    expect(listNearestNames({ ...POINT, isOnStreet: true }, roads)).toEqual([
      'Central Freeway',
    ]);
  });
});
