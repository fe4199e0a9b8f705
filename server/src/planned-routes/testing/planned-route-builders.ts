import { randomUUID } from 'node:crypto';
import type { PlannedRouteDto } from '../dto/planned-route.dto';

export function createPlannedRoute(
  overrides: Partial<PlannedRouteDto> = {},
): PlannedRouteDto {
  return {
    id: randomUUID(),
    createdAt: '2026-01-15T08:00:00.000Z',
    originLabel: 'Home',
    destLabel: 'McKinley Park',
    origin: { lat: 38.58, lon: -121.49 },
    destination: { lat: 38.57, lon: -121.46 },
    stops: [],
    avoid: [],
    preference: 'safer',
    route: {
      polyline: '_ywqhA~cdvfF~oR_ry@',
      distanceM: 2800,
      durationS: 420,
      viaRoad: 'J Street',
      maneuvers: [
        {
          type: 'depart',
          instruction: 'Drive east.',
          distanceM: 2800,
          shapeIndex: 0,
        },
        {
          type: 'arrive',
          instruction: 'You have arrived.',
          distanceM: 0,
          shapeIndex: 1,
        },
      ],
    },
    score: 21,
    ...overrides,
  };
}
