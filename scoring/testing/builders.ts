import {
  getBearingDeg,
  getDestinationPoint,
  getHotspotWeight,
  getPointAtOffset,
  measurePath,
  type CoveragePolygon,
  type Hotspot,
  type LatLon,
  type OmittedMotorways,
  type RouteScore,
  type ScoredRoute,
  type ScoringRegion,
  type TrackPoint,
} from '..';

export const TEST_ORIGIN: LatLon = { lat: 38.58, lon: -121.49 };
export const TEST_START_TIME = Date.UTC(2026, 0, 15, 8);

let hotspotCount = 0;

/** `bearingDeg` defaults to north. */
export function createStraightRoute({
  lengthM = 1000,
  origin = TEST_ORIGIN,
  bearingDeg = 0,
} = {}): LatLon[] {
  return [origin, getDestinationPoint(origin, bearingDeg, lengthM)];
}

/** Appends one point for each `[bearingDeg, lengthM]` leg. */
export function createRoute(
  legs: readonly (readonly [number, number])[],
  origin = TEST_ORIGIN,
): LatLon[] {
  const route = [origin];
  for (const [bearingDeg, lengthM] of legs) {
    const previous = route[route.length - 1];
    route.push(
      lengthM > 0
        ? getDestinationPoint(previous, bearingDeg, lengthM)
        : previous,
    );
  }
  return route;
}

/**
 * Creates a hotspot with one slight crash in five years by default; `weight` is computed from the
 * counts unless overridden.
 */
export function createHotspot(overrides: Partial<Hotspot> = {}): Hotspot {
  const hotspot = {
    id: `hotspot-${++hotspotCount}`,
    regionCode: 'US-CA',
    ...TEST_ORIGIN,
    fatal: 0,
    serious: 0,
    slight: overrides.fatal || overrides.serious ? 0 : 1,
    periodYears: 5,
    roadNames: [],
    ...overrides,
  };
  return { weight: getHotspotWeight(hotspot), ...hotspot };
}

/** Returns a hotspot `alongM` from the route's start (halfway by default) and `offsetM` to its right. */
export function createHotspotNearRoute(
  route: readonly LatLon[],
  {
    alongM,
    offsetM = 0,
    ...overrides
  }: Partial<Hotspot> & { alongM?: number; offsetM?: number } = {},
): Hotspot {
  const { point, bearingDeg } = createLocator(route)(alongM);
  const position = getDestinationPoint(point, bearingDeg + 90, offsetM);
  return createHotspot({ ...position, ...overrides });
}

export function createBoxRing({
  south = TEST_ORIGIN.lat - 1,
  west = TEST_ORIGIN.lon - 1,
  north = TEST_ORIGIN.lat + 1,
  east = TEST_ORIGIN.lon + 1,
} = {}): number[][] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** Each side lies one degree from `TEST_ORIGIN` unless an argument overrides it. */
export function createBoxPolygon(
  bounds?: Parameters<typeof createBoxRing>[0],
): CoveragePolygon {
  return { type: 'MultiPolygon', coordinates: [[createBoxRing(bounds)]] };
}

export function createRegion(
  overrides: Partial<ScoringRegion> = {},
): ScoringRegion {
  return {
    regionCode: 'US-CA',
    eRef: 1,
    coveragePolygon: createBoxPolygon(),
    hotspots: [],
    ...overrides,
  };
}

/**
 * Returns a motorway along `line`, with an entrance at its start and an exit at its end, in the
 * default box.
 */
export function createOmittedMotorways(
  line: readonly LatLon[],
): OmittedMotorways {
  const positions = line.map(({ lat, lon }) => [lon, lat]);
  return {
    outline: createBoxPolygon(),
    lines: [positions],
    entrances: positions.slice(0, 1),
    exits: positions.slice(-1),
  };
}

/** Returns noise-free points of a drive along `route` at constant speed, both ends included. */
export function createTrack(
  route: readonly LatLon[],
  { speedMps = 10, intervalS = 5, startTime = TEST_START_TIME } = {},
): TrackPoint[] {
  const { lengthM } = measurePath(route);
  const locate = createLocator(route);
  const stepM = speedMps * intervalS;
  const pointCount = Math.ceil(lengthM / stepM - 1e-6) + 1;
  return Array.from({ length: pointCount }, (_, index) => {
    const alongM = Math.min(lengthM, index * stepM);
    const { point, bearingDeg } = locate(alongM);
    const ts = startTime + Math.round((1000 * alongM) / speedMps);
    return { ...point, ts, speedMps, accuracyM: 5, bearingDeg };
  });
}

/** Narrows `result`; throws when its status is `unscored`. */
export function requireScored<Result extends RouteScore>(
  result: Result,
): Extract<Result, ScoredRoute> {
  if (result.status === 'scored') return result as Extract<Result, ScoredRoute>;
  throw new Error(`Expected a scored route, received reason ${result.reason}`);
}

function createLocator(route: readonly LatLon[]) {
  const path = measurePath(route);
  return (alongM = path.lengthM / 2) => ({
    point: getPointAtOffset(path, alongM),
    bearingDeg: getBearingDeg(
      getPointAtOffset(path, alongM - 0.1),
      getPointAtOffset(path, alongM + 0.1),
    ),
  });
}
