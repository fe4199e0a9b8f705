import {
  buildTrackPath,
  getDistanceM,
  projectOntoPath,
  type TrackPoint,
} from '@scoring';

import { meetsSamplingIntervals } from './driveProgress';
import type { Sampling } from './thresholds';

/**
 * `MIN_CANDIDATE_SPACING_M` is the minimum distance between candidates, which bounds the size of
 * the search.
 */
const MIN_CANDIDATE_SPACING_M = 20;
/** `PREDECESSOR_COUNT` is the number of admissible predecessors that `choosePredecessor` compares. */
const PREDECESSOR_COUNT = 3;
/** `getSegmentCost` treats a deviation up to `NOISE_M` as GPS noise. */
const NOISE_M = 8;
/** `COST_PER_SKIPPED_POSITION` breaks a tie in deviation in favor of the track with more points. */
const COST_PER_SKIPPED_POSITION = 1;

interface Choice {
  cost: number;
  previousIndex: number;
}

/**
 * Resamples `track` from `positions` by dynamic programming: among the tracks that satisfy
 * `sampling`, it selects the one with the least squared deviation from the omitted positions.
 * Greedy sampling omits the positions near corners, where most hotspots are.
 */
export function preserveCorners(
  track: TrackPoint[],
  positions: readonly TrackPoint[],
  sampling: Sampling,
): TrackPoint[] {
  const candidates = listCandidates(track, positions);
  const choices: Choice[] = [{ cost: 0, previousIndex: -1 }];
  for (let index = 1; index < candidates.length; index++) {
    choices.push(choosePredecessor(candidates, choices, index, sampling));
  }

  const points: TrackPoint[] = [];
  for (
    let index = candidates.length - 1;
    index >= 0;
    index = choices[index].previousIndex
  ) {
    points.push(candidates[index]);
  }
  return points.reverse();
}

/** The result includes every point of `track`, so at least one sequence satisfies `sampling`. */
function listCandidates(
  track: TrackPoint[],
  positions: readonly TrackPoint[],
): TrackPoint[] {
  const trackPoints = new Set(track);
  const innerPositions = positions.filter(
    (position) =>
      !trackPoints.has(position) &&
      position.ts > track[0].ts &&
      position.ts < track[track.length - 1].ts,
  );
  const candidates: TrackPoint[] = [];
  for (const point of [...track, ...innerPositions].sort(
    (first, second) => first.ts - second.ts,
  )) {
    const isDistinct =
      trackPoints.has(point) ||
      getDistanceM(candidates[candidates.length - 1], point) >=
        MIN_CANDIDATE_SPACING_M;
    if (isDistinct) candidates.push(point);
  }
  return candidates;
}

function choosePredecessor(
  candidates: TrackPoint[],
  choices: Choice[],
  index: number,
  sampling: Sampling,
): Choice {
  let best: Choice = { cost: Infinity, previousIndex: -1 };
  let comparedCount = 0;
  for (
    let previousIndex = index - 1;
    previousIndex >= 0 && comparedCount < PREDECESSOR_COUNT;
    previousIndex--
  ) {
    const isAdmissible =
      choices[previousIndex].cost < Infinity &&
      meetsSamplingIntervals(
        candidates[previousIndex],
        candidates[index],
        sampling,
      );
    if (!isAdmissible) continue;
    comparedCount++;
    const cost =
      choices[previousIndex].cost +
      getSegmentCost(candidates.slice(previousIndex, index + 1));
    if (cost < best.cost) best = { cost, previousIndex };
  }
  return best;
}

/** Returns the cost of omitting all of `points` except the first and the last. */
function getSegmentCost(points: TrackPoint[]): number {
  const skippedPoints = points.slice(1, -1);
  if (skippedPoints.length === 0) return 0;
  const path = buildTrackPath([points[0], points[points.length - 1]]);
  // A gap matches no hotspot, so `gapCost` equals the cost of a deviation of `path.distanceM`.
  const gapCost = path.gaps.length > 0 ? path.distanceM ** 2 : 0;
  return skippedPoints.reduce((cost, point) => {
    const deviationM = Math.max(
      0,
      projectOntoPath(point, path.points).distanceM - NOISE_M,
    );
    return cost + deviationM ** 2 + COST_PER_SKIPPED_POSITION;
  }, gapCost);
}
