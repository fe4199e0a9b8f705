import { createVertex, type Vertex } from './geodesy';
import { Grid } from './grid';
import {
  measurePath,
  projectOntoSegment,
  type MeasuredPath,
  type SegmentProjection,
} from './path';
import { listSearchBoxes, type SearchBox } from './searchBoxes';
import type { Hotspot, HotspotPass, LatLon, PathRange } from './types';

export const MATCH_RADIUS_M = 30;

/** Exceeds `MATCH_RADIUS_M` by 1 m to allow for the planar approximation in `listSearchBoxes`. */
export const SEARCH_MARGIN_M = MATCH_RADIUS_M + 1;

/** Floating-point error of a computed length, so that exact boundaries are inclusive. */
export const LENGTH_TOLERANCE_M = 1e-5;

const MAX_DISTANCE_M = MATCH_RADIUS_M + LENGTH_TOLERANCE_M;

/** Cells of about 440 m by 440 to 800 m. */
const BOX_GRID = new Grid(250, 125);

/** The hotspots within 30 m of the route's segments, each at its first pass, in route order. */
export function findMatchingHotspots(
  points: readonly LatLon[],
  hotspots: readonly Hotspot[],
): HotspotPass[] {
  return matchHotspots(measurePath(points), [], hotspots);
}

/** The segments inside `gaps` match nothing. */
export function matchHotspots(
  path: MeasuredPath,
  gaps: readonly PathRange[],
  hotspots: readonly Hotspot[],
): HotspotPass[] {
  const boxIndex = buildBoxIndex(path);
  const passes: HotspotPass[] = [];
  for (let index = 0; index < hotspots.length; index++) {
    const hotspot = hotspots[index];
    const boxes = boxIndex.get(BOX_GRID.getCellId(hotspot));
    const approach =
      boxes && findFirstApproach(hotspot, path.vertices, gaps, boxes);
    if (approach) passes.push({ hotspot, offsetM: approach.offsetM });
  }
  return passes.sort(comparePasses);
}

/** The `count` passes with the highest `weight`, in descending order. Ties resolve by `offsetM`. */
export function listHeaviestPasses<Pass extends HotspotPass>(
  passes: readonly Pass[],
  count: number,
): Pass[] {
  return [...passes]
    .sort((a, b) => b.hotspot.weight - a.hotspot.weight || comparePasses(a, b))
    .slice(0, count);
}

/** Ties resolve by `id`, so the order is independent of the order of the input rows. */
function comparePasses(a: HotspotPass, b: HotspotPass): number {
  return a.offsetM - b.offsetM || (a.hotspot.id < b.hotspot.id ? -1 : 1);
}

function buildBoxIndex({ vertices }: MeasuredPath): Map<number, SearchBox[]> {
  const boxIndex = new Map<number, SearchBox[]>();
  for (const box of listSearchBoxes(vertices, SEARCH_MARGIN_M)) {
    for (const cellId of BOX_GRID.listCellIds(box)) {
      const boxes = boxIndex.get(cellId);
      if (boxes) boxes.push(box);
      else boxIndex.set(cellId, [box]);
    }
  }
  return boxIndex;
}

/** The path's first approach to within the match radius, at its closest point. */
function findFirstApproach(
  hotspot: Hotspot,
  vertices: readonly Vertex[],
  gaps: readonly PathRange[],
  boxes: readonly SearchBox[],
): SegmentProjection | null {
  const { lat, lon } = hotspot;
  for (let boxIndex = 0; boxIndex < boxes.length; boxIndex++) {
    const box = boxes[boxIndex];
    if (lat < box.south || lat > box.north) continue;
    if (lon < box.west || lon > box.east) continue;

    const target = createVertex(hotspot);
    // The path cannot come within the radius in less than its distance from it.
    let reachableFromM = 0;
    for (let index = box.firstIndex; index < box.lastIndex; index++) {
      const end = vertices[index + 1];
      if (end.offsetM < reachableFromM) continue;
      const projection = projectOntoSegment(target, vertices[index], end);
      if (projection.distanceM > MAX_DISTANCE_M) {
        reachableFromM = end.offsetM + projection.distanceM - MAX_DISTANCE_M;
      } else if (!isInGap(vertices, index, gaps)) {
        return refineClosestApproach(
          target,
          vertices,
          gaps,
          index + 1,
          projection,
        );
      }
    }
  }
  return null;
}

/** Improves on `first` for as long as the segments from `startIndex` come closer. */
function refineClosestApproach(
  target: Vertex,
  vertices: readonly Vertex[],
  gaps: readonly PathRange[],
  startIndex: number,
  first: SegmentProjection,
): SegmentProjection {
  let closest = first;
  for (let index = startIndex; index < vertices.length - 1; index++) {
    const start = vertices[index];
    const hasPassed = closest.offsetM < start.offsetM - LENGTH_TOLERANCE_M;
    if (hasPassed || isInGap(vertices, index, gaps)) break;
    closest = projectOntoSegment(target, start, vertices[index + 1]);
  }
  return closest;
}

function isInGap(
  vertices: readonly Vertex[],
  index: number,
  gaps: readonly PathRange[],
): boolean {
  if (gaps.length === 0) return false;
  const middleM = (vertices[index].offsetM + vertices[index + 1].offsetM) / 2;
  return gaps.some(({ startM, endM }) => startM < middleM && middleM < endM);
}
