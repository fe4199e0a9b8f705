import type { LatLon } from '@scoring';
import { decodePolyline } from '@rules/polyline';
import type { ManeuverType, RoadRoute } from '../road-route';
import { type ValhallaEngine, ValhallaError } from './valhalla-engine';

/** `current` selects live traffic speeds. The tiles contain none, so Valhalla uses the edges' base speeds. */
export type SpeedType = 'current' | 'freeflow' | 'constrained';

export const PLAIN_SPEED_TYPE: SpeedType = 'current';

/** Equals `service_limits.max_alternates`. */
const ALTERNATE_COUNT = 2;

/** Penalties in seconds that restrict alleys and service roads to the ends of a route. */
const COSTING_OPTIONS = { alley_penalty: 300, service_penalty: 300 };

/** Valhalla's codes for: distance limit exceeded, unconnected regions, no edge near a location, no path. */
const NO_ROUTE_ERROR_CODES = [154, 170, 171, 442];

/** Maps each `ManeuverType` to Valhalla's type numbers. An unlisted number maps to `straight`. */
const MANEUVER_TYPE_NUMBERS: [ManeuverType, number[]][] = [
  ['depart', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slightRight', [9, 18, 20, 23]],
  ['right', [10]],
  ['sharpRight', [11]],
  ['uTurn', [12, 13]],
  ['sharpLeft', [14]],
  ['left', [15]],
  ['slightLeft', [16, 19, 21, 24]],
  ['merge', [25, 37, 38]],
  ['roundabout', [26, 27]],
  ['ferry', [28]],
];

interface ValhallaManeuver {
  type: number;
  instruction: string;
  street_names?: string[];
  length: number;
  begin_shape_index: number;
}

interface ValhallaTrip {
  legs: [{ shape: string; maneuvers: ValhallaManeuver[] }];
  summary: { length: number; time: number; time_plain: number | null };
}

interface ValhallaRouteResponse {
  trip: ValhallaTrip;
  alternates?: { trip: ValhallaTrip }[];
}

/** The routes in Valhalla's order, which is by cost; empty when no road connects the points. */
export async function requestRoutes(
  engine: ValhallaEngine,
  origin: LatLon,
  destination: LatLon,
  speedType: SpeedType,
): Promise<RoadRoute[]> {
  const query = {
    locations: [origin, destination].map(({ lat, lon }) => ({ lat, lon })),
    costing: 'auto',
    costing_options: {
      auto: {
        ...COSTING_OPTIONS,
        speed_types: [speedType],
      },
    },
    alternates: ALTERNATE_COUNT,
    recostings: [
      { name: 'plain', costing: 'auto', speed_types: [PLAIN_SPEED_TYPE] },
    ],
  };
  try {
    const response = await engine.request<ValhallaRouteResponse>(
      'route',
      query,
    );
    return [response, ...(response.alternates ?? [])].map(({ trip }) =>
      convertTrip(trip),
    );
  } catch (error) {
    if (isNoRouteError(error)) return [];
    throw error;
  }
}

function isNoRouteError(error: unknown): boolean {
  return (
    error instanceof ValhallaError &&
    NO_ROUTE_ERROR_CODES.includes(error.code ?? 0)
  );
}

function convertTrip({ legs: [leg], summary }: ValhallaTrip): RoadRoute {
  // `time_plain` is null when recosting fails. `time` includes the risk penalty, so it is an upper bound.
  const durationS = summary.time_plain ?? summary.time;
  return {
    polyline: leg.shape,
    points: decodePolyline(leg.shape),
    distanceM: convertKmToM(summary.length),
    durationS: Math.round(durationS),
    maneuvers: leg.maneuvers.map((maneuver) => ({
      type: getManeuverType(maneuver.type),
      instruction: maneuver.instruction,
      roadName: maneuver.street_names?.[0] ?? null,
      distanceM: convertKmToM(maneuver.length),
      shapeIndex: maneuver.begin_shape_index,
    })),
  };
}

function getManeuverType(typeNumber: number): ManeuverType {
  const entry = MANEUVER_TYPE_NUMBERS.find(([, numbers]) =>
    numbers.includes(typeNumber),
  );
  return entry?.[0] ?? 'straight';
}

function convertKmToM(lengthKm: number): number {
  return Math.round(lengthKm * 1000);
}
