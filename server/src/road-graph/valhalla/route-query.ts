import type { AvoidableFeature } from '@rules/avoidances';
import type { LatLon } from '@scoring';
import { listWaypoints, type RouteQuery } from '../road-route';

/** `current` selects live traffic speeds. The tiles contain none, so Valhalla uses the edges' base speeds. */
export type SpeedType = 'current' | 'freeflow' | 'constrained';

export const PLAIN_SPEED_TYPE: SpeedType = 'current';

/** `MAX_SPEED_KPH` is the highest speed that Valhalla's tiles and its `top_speed` option accept. */
export const MAX_SPEED_KPH = 252;

/**
 * `ALTERNATE_COUNT` equals `service_limits.max_alternates`. Valhalla returns no alternates for a
 * route with stops.
 */
const ALTERNATE_COUNT = 2;

/**
 * `SERVICE_ROAD_OPTIONS` holds the penalties in seconds that restrict alleys and service roads to
 * the ends of a route.
 */
const SERVICE_ROAD_OPTIONS = { alley_penalty: 300, service_penalty: 300 };

/** The default `top_speed` of 140 km/h would clamp the scaled speeds of `getRiskSpeeds`. */
const RISK_SEARCH_OPTIONS = {
  top_speed: MAX_SPEED_KPH,
};

/**
 * `STOPPING_PLACE_FILTER` excludes the edges on which a vehicle cannot stop, so that a waypoint
 * beside or above such an edge snaps to another road.
 */
const STOPPING_PLACE_FILTER = {
  max_road_class: 'trunk',
  exclude_ramp: true,
  exclude_tunnel: true,
  exclude_ferry: true,
};

/** `radius` admits both carriageways and both levels of a crossing, and `heading` selects among them. */
const MOVING_ORIGIN_OPTIONS = {
  radius: 15,
  heading_tolerance: 45,
  node_snap_tolerance: 0,
};

/**
 * `AVOIDANCE_OPTIONS` maps each feature to the costing option that prohibits it and the one that
 * only penalizes it.
 */
const AVOIDANCE_OPTIONS: Record<AvoidableFeature, [string, string]> = {
  tolls: ['exclude_tolls', 'use_tolls'],
  ferries: ['exclude_ferries', 'use_ferry'],
  freeways: ['exclude_highways', 'use_highways'],
};

export interface DirectedPoint extends LatLon {
  heading: number;
}

export interface SearchOptions {
  speedType: SpeedType;
  /**
   * `isAvoidanceStrict` prohibits the features of `RouteQuery.avoid` when true, and penalizes them
   * when false.
   */
  isAvoidanceStrict: boolean;
  /** `excludedPoints` prohibits the directed edge at each of its points. */
  excludedPoints: DirectedPoint[];
}

export function createLocations(query: RouteQuery): object[] {
  const { headingDeg } = query;
  return listWaypoints(query).map(({ lat, lon }, index) =>
    index === 0 && typeof headingDeg === 'number'
      ? { lat, lon, heading: Math.round(headingDeg), ...MOVING_ORIGIN_OPTIONS }
      : { lat, lon, search_filter: STOPPING_PLACE_FILTER },
  );
}

export function createRouteRequest(
  query: RouteQuery,
  { speedType, isAvoidanceStrict, excludedPoints }: SearchOptions,
): object {
  const avoidanceEntries = (query.avoid ?? []).map((feature) => {
    const [exclusion, preference] = AVOIDANCE_OPTIONS[feature];
    return isAvoidanceStrict ? [exclusion, true] : [preference, 0];
  });
  return {
    locations: createLocations(query),
    exclude_locations: excludedPoints.map((point) => ({
      ...point,
      node_snap_tolerance: 0,
    })),
    costing: 'auto',
    costing_options: {
      auto: {
        ...SERVICE_ROAD_OPTIONS,
        ...(speedType === PLAIN_SPEED_TYPE ? {} : RISK_SEARCH_OPTIONS),
        ...Object.fromEntries(avoidanceEntries),
        speed_types: [speedType],
      },
    },
    alternates: ALTERNATE_COUNT,
    recostings: [
      { name: 'plain', costing: 'auto', speed_types: [PLAIN_SPEED_TYPE] },
    ],
    language: query.language ?? 'en-US',
    units: query.units ?? 'miles',
  };
}
