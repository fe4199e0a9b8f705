import type { RouteEdge } from '../../road-graph/road-route';

export function createRouteEdge(overrides: Partial<RouteEdge>): RouteEdge {
  return {
    id: 0,
    roadClass: 'secondary',
    name: null,
    isRamp: false,
    isFerry: false,
    hasToll: false,
    lengthM: 100,
    traversedShare: 1,
    startIndex: 0,
    endIndex: 1,
    ...overrides,
  };
}
