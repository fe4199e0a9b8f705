import {
  difference,
  FillRule,
  intersect,
  type Paths64,
  union,
} from 'clipper2-ts';
import { getRegionName, type RegionCode } from '@rules/regions';
import { getPolygonBounds, type CoveragePolygon } from '@scoring';
import { bufferShape, PolygonPlane, simplifyShape } from './polygon-plane';
import {
  listBritishNations,
  listUsNeighbors,
  listUsStates,
  type Territory,
} from './territories';

/**
 * `WATER_MARGIN_M` covers the bridges that the state outlines omit; the longest crossing is 11.5 km
 * from land.
 */
const WATER_MARGIN_M = 15_000;

/**
 * `WATER_STEPS_M` holds the ascending buffer distances with which `extendOverWater` partitions
 * water between states.
 */
const WATER_STEPS_M = [
  300,
  500,
  800,
  1_200,
  2_000,
  3_000,
  4_500,
  7_000,
  10_000,
  WATER_MARGIN_M,
];
const WATER_TOLERANCE_M = 100;

const boundaries = new Map<RegionCode, CoveragePolygon>();

/**
 * Returns the boundary of `regionCode` extended over adjacent water, so that it contains bridges
 * and tunnels.
 */
export function getRegionBoundary(regionCode: RegionCode): CoveragePolygon {
  const boundary = boundaries.get(regionCode) ?? buildBoundary(regionCode);
  boundaries.set(regionCode, boundary);
  return boundary;
}

export function listRegionTerritories(regionCode: RegionCode): Territory[] {
  if (regionCode === 'GB') return listBritishNations();
  return listUsStates().filter(
    ({ name }) => name === getRegionName(regionCode),
  );
}

function buildBoundary(regionCode: RegionCode): CoveragePolygon {
  const territory = combineTerritories(listRegionTerritories(regionCode));
  const { south, north } = getPolygonBounds(territory);
  const plane = new PolygonPlane((south + north) / 2);
  const shape = plane.projectPolygon(territory);
  if (regionCode === 'GB') return plane.unprojectShape(shape);

  const otherStates = listUsStates().filter(
    ({ name }) => name !== getRegionName(regionCode),
  );
  const otherLand = plane.projectPolygon(combineTerritories(otherStates));
  const otherCountries = plane.projectPolygon(
    combineTerritories(listUsNeighbors()),
  );
  const extended = extendOverWater(shape, otherLand);
  return plane.unprojectShape(
    difference(extended, otherCountries, FillRule.NonZero),
  );
}

/**
 * Adds the water that is at most one `WATER_STEPS_M` step farther from `land` than from
 * `otherLand`. Adjacent states therefore overlap, and a bridge between them is fully covered.
 */
function extendOverWater(land: Paths64, otherLand: Paths64): Paths64 {
  const nearbyLand = intersect(
    otherLand,
    bufferShape(land, 2 * WATER_MARGIN_M),
    FillRule.NonZero,
  );
  const waters = WATER_STEPS_M.flatMap((distanceM, index) =>
    difference(
      bufferShape(land, distanceM),
      bufferShape(nearbyLand, WATER_STEPS_M[index - 1] ?? 0),
      FillRule.NonZero,
    ),
  );
  const outline = simplifyShape(
    union(waters, FillRule.NonZero),
    WATER_TOLERANCE_M,
  );
  return union(
    difference(outline, nearbyLand, FillRule.NonZero),
    land,
    FillRule.NonZero,
  );
}

function combineTerritories(territories: Territory[]): CoveragePolygon {
  const coordinates = territories.flatMap(({ polygon }) => polygon.coordinates);
  return { type: 'MultiPolygon', coordinates };
}
