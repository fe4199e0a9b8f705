import { describe, expect, it } from 'vitest';

import type { RoadRoute } from '../road-graph/road-route';
import { createRouteEdge } from './testing/route-builders';
import { findViaRoad } from './via-road';

function createRoute(
  roads: [name: string | null, lengthM: number][],
): Pick<RoadRoute, 'edges'> {
  return {
    edges: roads.map(([name, lengthM]) => createRouteEdge({ name, lengthM })),
  };
}

describe('findViaRoad', () => {
  it('returns the road with the longest total length', () => {
    const route = createRoute([
      ['Oak Street', 600],
      ['Elm Street', 900],
      ['Oak Street', 600],
    ]);

    expect(findViaRoad(route, [route])).toBe('Oak Street');
  });

  it('skips a long road that the other routes share', () => {
    const routes = [
      createRoute([
        ['I 80', 90_000],
        ['Oak Street', 600],
      ]),
      createRoute([
        ['I 80', 90_000],
        ['Elm Street', 700],
      ]),
    ];

    expect(routes.map((route) => findViaRoad(route, routes))).toEqual([
      'Oak Street',
      'Elm Street',
    ]);
  });

  it('returns null when no road has a name', () => {
    const route = createRoute([[null, 600]]);

    expect(findViaRoad(route, [route])).toBeNull();
  });
});
