import {
  createVertex,
  getAxisAngleDeg,
  getBearingDeg,
  getChordLengthM,
  type Vertex,
} from './geodesy';
import { Grid } from './grid';
import {
  measurePath,
  projectOntoSegment,
  type MeasuredPath,
  type SegmentProjection,
} from './path';
import { isInRanges } from './ranges';
import { listSearchBoxes, type SearchBox } from './searchBoxes';
import type { Hotspot, HotspotPass, LatLon, PathRange } from './types';

export const MATCH_RADIUS_M = 30;

/**
 * `SEARCH_MARGIN_M` exceeds `MATCH_RADIUS_M` by 1 m to allow for the planar approximation in
 * `listSearchBoxes`.
 */
export const SEARCH_MARGIN_M = MATCH_RADIUS_M + 1;

/**
 * `LENGTH_TOLERANCE_M` absorbs the floating-point error of a computed length, so that exact
 * boundaries are inclusive.
 */
export const LENGTH_TOLERANCE_M = 1e-5;

const MAX_DISTANCE_M = MATCH_RADIUS_M + LENGTH_TOLERANCE_M;

/** A pass ends when the path is farther than `PASS_RADIUS_M` from the hotspot. */
const PASS_RADIUS_M = 100;

/**
 * `MIN_PASS_SPACING_M` is the shortest path from inside `MATCH_RADIUS_M` to beyond `PASS_RADIUS_M`
 * and back.
 */
const MIN_PASS_SPACING_M = 2 * (PASS_RADIUS_M - MAX_DISTANCE_M);

/** A segment within `MAX_AXIS_ANGLE_DEG` of a hotspot's `motorwayAxisDeg` runs along it. */
export const MAX_AXIS_ANGLE_DEG = 20;

/** `BOX_GRID` has cells of about 440 m by 440 to 800 m. */
const BOX_GRID = new Grid(250, 125);

/** Each list of ranges in `MatchOptions` must be disjoint and ascending. */
interface MatchOptions {
  /** Segments in `excludedRanges` match no hotspot. */
  excludedRanges?: readonly PathRange[];
  /** Segments in `motorwayRanges` match no hotspot along whose `motorwayAxisDeg` they run. */
  motorwayRanges?: readonly PathRange[];
}

interface MatchContext extends Required<MatchOptions> {
  vertices: readonly Vertex[];
}

/** Returns every pass within `MATCH_RADIUS_M` of one of `hotspots`, ordered by `offsetM`. */
export function findMatchingHotspots(
  points: readonly LatLon[],
  hotspots: readonly Hotspot[],
): HotspotPass[] {
  return matchHotspots(measurePath(points), hotspots);
}

export function matchHotspots(
  { vertices }: MeasuredPath,
  hotspots: readonly Hotspot[],
  { excludedRanges = [], motorwayRanges = [] }: MatchOptions = {},
): HotspotPass[] {
  if (hotspots.length === 0) return [];
  const boxIndex = buildBoxIndex(vertices);
  const context = { vertices, excludedRanges, motorwayRanges };
  const passes: HotspotPass[] = [];
  for (let index = 0; index < hotspots.length; index++) {
    const hotspot = hotspots[index];
    const boxes = boxIndex.get(BOX_GRID.getCellId(hotspot));
    if (boxes) collectPasses(context, hotspot, boxes, passes);
  }
  return passes.sort(comparePasses);
}

/** Returns the first pass of each hotspot, in the order of `passes`. */
export function listDistinctPasses<Pass extends HotspotPass>(
  passes: readonly Pass[],
): Pass[] {
  const firstPasses = new Map<string, Pass>();
  for (const pass of passes) {
    const key = `${pass.hotspot.regionCode} ${pass.hotspot.id}`;
    if (!firstPasses.has(key)) firstPasses.set(key, pass);
  }
  return [...firstPasses.values()];
}

/**
 * Returns the `count` distinct hotspots with the highest `weight`, in descending order. Ties
 * resolve by `offsetM`.
 */
export function listHeaviestPasses<Pass extends HotspotPass>(
  passes: readonly Pass[],
  count: number,
): Pass[] {
  return listDistinctPasses(passes)
    .sort((a, b) => b.hotspot.weight - a.hotspot.weight || comparePasses(a, b))
    .slice(0, count);
}

/**
 * Resolves ties between `a` and `b` by `id`, so the order is independent of the order of the input
 * rows.
 */
function comparePasses(a: HotspotPass, b: HotspotPass): number {
  return a.offsetM - b.offsetM || (a.hotspot.id < b.hotspot.id ? -1 : 1);
}

function buildBoxIndex(vertices: readonly Vertex[]): Map<number, SearchBox[]> {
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

/** Appends the passes of `hotspot` to `passes`. `boxes` must be in path order. */
function collectPasses(
  context: MatchContext,
  hotspot: Hotspot,
  boxes: readonly SearchBox[],
  passes: HotspotPass[],
): void {
  const { vertices } = context;
  const { lat, lon } = hotspot;
  let target: Vertex | null = null;
  let previousMatchIndex = -1;
  // `minOffsetM` is a lower bound on the offset of the next pass, by the triangle inequality.
  let minOffsetM = 0;
  for (let boxIndex = 0; boxIndex < boxes.length; boxIndex++) {
    const box = boxes[boxIndex];
    if (lat < box.south || lat > box.north) continue;
    if (lon < box.west || lon > box.east) continue;
    if (vertices[box.lastIndex].offsetM < minOffsetM) continue;

    target ??= createVertex(hotspot);
    for (let index = box.firstIndex; index < box.lastIndex; index++) {
      const end = vertices[index + 1];
      if (end.offsetM < minOffsetM) continue;
      let approach = projectOntoSegment(target, vertices[index], end);
      if (approach.distanceM > MAX_DISTANCE_M) {
        minOffsetM = end.offsetM + approach.distanceM - MAX_DISTANCE_M;
        continue;
      }
      if (!canSegmentMatch(context, index, hotspot)) continue;

      if (
        previousMatchIndex < 0 ||
        hasDistantVertex(vertices, previousMatchIndex + 1, index, target)
      ) {
        approach = refineApproach(context, target, index + 1, approach);
        passes.push({ hotspot, offsetM: approach.offsetM });
      }
      previousMatchIndex = index;
      minOffsetM = approach.offsetM + MIN_PASS_SPACING_M;
    }
  }
}

/** Advances `first` through the segments from `startIndex` while the distance to `target` decreases. */
function refineApproach(
  context: MatchContext,
  target: Vertex,
  startIndex: number,
  first: SegmentProjection,
): SegmentProjection {
  const { vertices, excludedRanges } = context;
  let closest = first;
  for (let index = startIndex; index < vertices.length - 1; index++) {
    const start = vertices[index];
    const hasPassed = closest.offsetM < start.offsetM - LENGTH_TOLERANCE_M;
    if (hasPassed || isSegmentIn(vertices, index, excludedRanges)) break;
    closest = projectOntoSegment(target, start, vertices[index + 1]);
  }
  return closest;
}

/** The distance to `target` is convex along a segment, so only the vertices need to be tested. */
function hasDistantVertex(
  vertices: readonly Vertex[],
  firstIndex: number,
  lastIndex: number,
  target: Vertex,
): boolean {
  for (let index = firstIndex; index <= lastIndex; index++) {
    const distanceM = getChordLengthM(vertices[index], target);
    if (distanceM > PASS_RADIUS_M + LENGTH_TOLERANCE_M) return true;
  }
  return false;
}

function canSegmentMatch(
  { vertices, excludedRanges, motorwayRanges }: MatchContext,
  index: number,
  { motorwayAxisDeg }: Hotspot,
): boolean {
  if (isSegmentIn(vertices, index, excludedRanges)) return false;
  if (
    motorwayAxisDeg === undefined ||
    !isSegmentIn(vertices, index, motorwayRanges)
  )
    return true;
  const bearingDeg = getBearingDeg(vertices[index], vertices[index + 1]);
  return getAxisAngleDeg(bearingDeg, motorwayAxisDeg) > MAX_AXIS_ANGLE_DEG;
}

function isSegmentIn(
  vertices: readonly Vertex[],
  index: number,
  ranges: readonly PathRange[],
): boolean {
  if (ranges.length === 0) return false;
  const middleM = (vertices[index].offsetM + vertices[index + 1].offsetM) / 2;
  return isInRanges(middleM, ranges);
}
