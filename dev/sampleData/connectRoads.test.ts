import { connectRoads } from './connectRoads';
import type { Road } from './sampleMap';

const MAIN_STREET: Road = {
  roadClass: 'primary',
  points: [
    [-500, 0],
    [500, 0],
  ],
};

function createCrossStreet(
  startY: number,
  overrides: Partial<Road> = {},
): Road {
  return {
    roadClass: 'residential',
    points: [
      [0, startY],
      [0, 500],
    ],
    ...overrides,
  };
}

describe('connectRoads', () => {
  it('inserts a shared vertex where two streets intersect', () => {
    const [mainStreet, crossStreet] = connectRoads([
      MAIN_STREET,
      createCrossStreet(-500),
    ]);

    expect(mainStreet.points).toContainEqual([0, 0]);
    expect(crossStreet.points).toContainEqual([0, 0]);
  });

  it('trims a 12 m dead end beyond a junction', () => {
    const [, crossStreet] = connectRoads([MAIN_STREET, createCrossStreet(-12)]);

    expect(crossStreet.points[0]).toEqual([0, 0]);
  });

  it('removes a motorway that shares no vertex with the network', () => {
    const freeway: Road = {
      roadClass: 'motorway',
      points: [
        [200, -500],
        [200, 500],
      ],
    };

    const roads = connectRoads([MAIN_STREET, createCrossStreet(-500), freeway]);

    expect(roads.map(({ roadClass }) => roadClass)).toEqual([
      'primary',
      'residential',
    ]);
  });
});
