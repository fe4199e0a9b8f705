import { FillRule, type Path64, type Paths64, union } from 'clipper2-ts';
import Delaunator from 'delaunator';
import type { LatLon } from '@scoring';
import { PointIndex } from '../../geometry/point-index';
import { bufferLines, bufferShape, type PolygonPlane } from './polygon-plane';

/**
 * `HULL_MARGIN_M` is the buffer around the hull, which includes the outermost streets and their GPS
 * error.
 */
const HULL_MARGIN_M = 250;

/**
 * Crashes in one grid cell of `SITE_CELL_M` are deduplicated, so that one junction does not inflate
 * the density estimate.
 */
const SITE_CELL_M = 100;

const NEIGHBOR_COUNT = 20;
const SAMPLE_SITE_COUNT = 500;
const TYPICAL_SITE_SHARE = 0.9;
const RADIUS_GROWTH_FACTOR = 1.1;
const MAX_EDGE_RADII = 3;

/**
 * Builds a concave hull: the union of the Delaunay triangles with no edge longer than
 * `MAX_EDGE_RADII` neighborhood radii. A convex hull would also cover areas without data, such as
 * bays.
 */
export function buildCrashHull(
  crashes: readonly LatLon[],
  plane: PolygonPlane,
): Paths64 {
  const sites = listSites(crashes, plane);
  const points = plane.projectLine(sites);
  const triangulation = Delaunator.from(
    points,
    ({ x }) => x,
    ({ y }) => y,
  );
  if (triangulation.triangles.length === 0) {
    const line = Array.from(triangulation.hull, (index) => points[index]);
    return bufferLines([line], HULL_MARGIN_M);
  }

  const maxEdgeM = MAX_EDGE_RADII * measureNeighborhoodRadiusM(sites);
  const rings = traceOutline(points, triangulation, maxEdgeM);
  return bufferShape(union(rings, FillRule.NonZero), HULL_MARGIN_M);
}

function listSites(crashes: readonly LatLon[], plane: PolygonPlane): LatLon[] {
  const sitesByCell = new Map<string, LatLon>();
  for (const crash of crashes) {
    const { x, y } = plane.projectPoint(crash);
    sitesByCell.set(
      `${Math.floor(x / SITE_CELL_M)} ${Math.floor(y / SITE_CELL_M)}`,
      crash,
    );
  }
  return [...sitesByCell.values()];
}

/** Returns the radius within which `TYPICAL_SITE_SHARE` of the sites have `NEIGHBOR_COUNT` neighbors. */
function measureNeighborhoodRadiusM(sites: LatLon[]): number {
  const index = new PointIndex(sites);
  const neighborCount = Math.min(NEIGHBOR_COUNT, sites.length);
  const stride = Math.ceil(sites.length / SAMPLE_SITE_COUNT);
  const sample = sites.filter((_, siteIndex) => siteIndex % stride === 0);

  let sparseSites = sample;
  let radiusM = HULL_MARGIN_M;
  while (sparseSites.length > (1 - TYPICAL_SITE_SHARE) * sample.length) {
    radiusM *= RADIUS_GROWTH_FACTOR;
    sparseSites = sparseSites.filter(
      (site) => index.listWithin(site, radiusM).length < neighborCount,
    );
  }
  return radiusM;
}

/** Joins into rings the boundary edges of the triangles with no edge longer than `maxEdgeM`. */
function traceOutline(
  points: Path64,
  { triangles, halfedges }: Delaunator<Float64Array>,
  maxEdgeM: number,
): Paths64 {
  const getEndIndex = (edge: number): number =>
    triangles[edge % 3 === 2 ? edge - 2 : edge + 1];
  const isShortEdge = (edge: number): boolean => {
    const [start, end] = [points[triangles[edge]], points[getEndIndex(edge)]];
    return Math.hypot(end.x - start.x, end.y - start.y) <= maxEdgeM;
  };
  const isInKeptTriangle = (edge: number): boolean =>
    edge >= 0 &&
    [0, 1, 2].every((offset) => isShortEdge(edge - (edge % 3) + offset));

  const endsByStart = new Map<number, number[]>();
  for (const [edge, startIndex] of triangles.entries()) {
    if (!isInKeptTriangle(edge) || isInKeptTriangle(halfedges[edge])) continue;
    endsByStart.set(startIndex, [
      ...(endsByStart.get(startIndex) ?? []),
      getEndIndex(edge),
    ]);
  }

  // Each vertex's in-degree equals its out-degree, so every traversal ends at `startIndex`.
  return [...endsByStart.keys()].map((startIndex) => {
    const ring: Path64 = [];
    let index = endsByStart.get(startIndex)?.pop();
    for (; index !== undefined; index = endsByStart.get(index)?.pop())
      ring.push(points[index]);
    return ring;
  });
}
