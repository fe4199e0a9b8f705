import { convertToVector, getArcLengthM } from './geodesy';
import { Grid } from './grid';
import {
  measurePath,
  projectOntoSegment,
  type MeasuredPath,
  type SegmentProjection,
} from './path';
import type { Hotspot, HotspotPass, LatLon, PathRange } from './types';

export const MATCH_RADIUS_M = 30;

/** The extra metre absorbs the planar approximation of a grid search. */
export const SEARCH_MARGIN_M = MATCH_RADIUS_M + 1;

/** Floating-point error of a computed length, so that exact boundaries are inclusive. */
export const LENGTH_TOLERANCE_M = 1e-5;

const MAX_DISTANCE_M = MATCH_RADIUS_M + LENGTH_TOLERANCE_M;

/** Cells of about 110 m by 110 to 200 m. */
const SEGMENT_GRID = new Grid(1000, 500);

/** For each cell, the ascending indexes of the start vertices of the segments near it. */
type SegmentIndex = Map<number, number[]>;

/** The hotspots within 30 m of the route's segments, each at its first pass, in route order. */
export function findMatchingHotspots(
  points: readonly LatLon[],
  hotspots: readonly Hotspot[],
): HotspotPass[] {
  return matchHotspots(measurePath(points), [], hotspots);
}

/** `gaps` are ordered, and their segments match nothing. */
export function matchHotspots(
  path: MeasuredPath,
  gaps: readonly PathRange[],
  hotspots: readonly Hotspot[],
): HotspotPass[] {
  const segmentIndex = buildSegmentIndex(path, gaps);
  const passes: HotspotPass[] = [];
  for (const hotspot of hotspots) {
    const candidates = segmentIndex.get(SEGMENT_GRID.getCellId(hotspot));
    const approach = candidates && findFirstApproach(hotspot, path, candidates);
    if (approach) passes.push({ hotspot, offsetM: approach.offsetM });
  }
  return passes.sort(comparePasses);
}

/** The `count` heaviest passes, heaviest first; the earlier among equals. */
export function listHeaviestPasses<Pass extends HotspotPass>(
  passes: readonly Pass[],
  count: number,
): Pass[] {
  return [...passes]
    .sort((a, b) => b.hotspot.weight - a.hotspot.weight || comparePasses(a, b))
    .slice(0, count);
}

/** The id breaks ties, so that the phone and the server agree whatever their row order. */
function comparePasses(a: HotspotPass, b: HotspotPass): number {
  return a.offsetM - b.offsetM || (a.hotspot.id < b.hotspot.id ? -1 : 1);
}

function buildSegmentIndex(
  { vertices }: MeasuredPath,
  gaps: readonly PathRange[],
): SegmentIndex {
  const segmentIndex: SegmentIndex = new Map();
  let index = 0;
  const addSegment = (cellId: number) => {
    const indexes = segmentIndex.get(cellId);
    if (indexes) indexes.push(index);
    else segmentIndex.set(cellId, [index]);
  };

  let gapIndex = 0;
  for (; index < vertices.length - 1; index++) {
    const start = vertices[index];
    const end = vertices[index + 1];
    const middleM = (start.offsetM + end.offsetM) / 2;
    while (gapIndex < gaps.length && gaps[gapIndex].endM < middleM) gapIndex++;
    if (gapIndex < gaps.length && gaps[gapIndex].startM < middleM) continue;
    SEGMENT_GRID.visitCellsNearSegment(start, end, SEARCH_MARGIN_M, addSegment);
  }
  return segmentIndex;
}

/** The closest approach during the path's first stay inside the match radius. */
function findFirstApproach(
  hotspot: Hotspot,
  { vertices }: MeasuredPath,
  candidates: readonly number[],
): SegmentProjection | null {
  const target = convertToVector(hotspot);
  let closest: SegmentProjection | null = null;
  let expectedIndex = 0;
  for (const index of candidates) {
    if (closest && index !== expectedIndex) break;
    const projection = projectOntoSegment(
      target,
      vertices[index],
      vertices[index + 1],
    );
    if (projection.distanceM > MAX_DISTANCE_M) continue;
    if (!closest || projection.distanceM < closest.distanceM) {
      closest = projection;
    }
    const endDistanceM = getArcLengthM(target, vertices[index + 1]);
    if (endDistanceM > MAX_DISTANCE_M) break;
    expectedIndex = index + 1;
  }
  return closest;
}
