import { decodePolyline } from '@rules/polyline';
import type { LatLon } from '@scoring';

import type {
  RouteOption,
  RoutingOptions,
} from '@/services/planning/RoutingService';

export interface DriveWaypoint extends LatLon {
  label: string | null;
}

/** `DrivePlan` is the route of a guided drive, with the request parameters that a reroute repeats. */
export interface DrivePlan {
  route: RouteOption;
  stops: DriveWaypoint[];
  destination: DriveWaypoint;
  avoid: RoutingOptions['avoid'];
  /** `preference` selects among the routes of a reroute. */
  preference: 'safer' | 'fastest';
}

/** Version 1.0 stored only the `RouteOption` of a guided drive. */
export function parseDrivePlan(json: string): DrivePlan {
  const stored = JSON.parse(json) as DrivePlan | RouteOption;
  return 'route' in stored ? stored : createPlanFromRoute(stored);
}

/** Derives unlabeled stops and the destination from the maneuvers and the polyline of `route`. */
export function createPlanFromRoute(route: RouteOption): DrivePlan {
  const points = decodePolyline(route.polyline);
  return {
    route,
    stops: route.maneuvers
      .filter(({ type }) => type === 'stop')
      .map(({ shapeIndex }) => ({ ...points[shapeIndex], label: null })),
    destination: { ...points[points.length - 1], label: null },
    avoid: [],
    preference: 'safer',
  };
}
