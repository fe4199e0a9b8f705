import { type HotspotPattern, PATTERN_KINDS, type PatternKind } from '@scoring';
import type { Crash } from '../crash';

export const MIN_PATTERN_CRASH_COUNT = 3;
export const MIN_SHARE_RATIO = 1.5;

/**
 * `MAX_P_VALUE` is the significance level of the one-sided binomial test against the dataset's
 * share.
 */
const MAX_P_VALUE = 0.05;

interface KindCounts {
  /**
   * `recordedCount` is the number of crashes for which the files record whether they are of the
   * kind.
   */
  recordedCount: number;
  crashCount: number;
}

export function countKind(
  crashes: readonly Crash[],
  kind: PatternKind,
): KindCounts {
  const counts = { recordedCount: 0, crashCount: 0 };
  for (const { patternFlags } of crashes) {
    if (patternFlags?.[kind] !== undefined) counts.recordedCount++;
    if (patternFlags?.[kind]) counts.crashCount++;
  }
  return counts;
}

/** Returns a function that lists the kinds over-represented in a subset of `datasetCrashes`. */
export function createPatternFinder(
  datasetCrashes: readonly Crash[],
): (crashes: Crash[]) => HotspotPattern[] {
  const baselines = PATTERN_KINDS.map((kind) => {
    const { crashCount, recordedCount } = countKind(datasetCrashes, kind);
    return { kind, datasetShare: crashCount / recordedCount };
  });
  return (crashes) =>
    baselines
      .flatMap(({ kind, datasetShare }) => {
        const counts = countKind(crashes, kind);
        const { crashCount, recordedCount } = counts;
        const shareRatio = crashCount / recordedCount / datasetShare;
        const isOverRepresented =
          crashCount >= MIN_PATTERN_CRASH_COUNT &&
          shareRatio >= MIN_SHARE_RATIO &&
          getBinomialTail(counts, datasetShare) <= MAX_P_VALUE;
        return isOverRepresented
          ? { kind, crashCount, shareRatio: Number(shareRatio.toFixed(1)) }
          : [];
      })
      .sort(comparePatterns);
}

export function comparePatterns(a: HotspotPattern, b: HotspotPattern): number {
  return b.crashCount - a.crashCount || b.shareRatio - a.shareRatio;
}

/** Returns P(X ≥ `crashCount`) for X ~ Binomial(`recordedCount`, `share`). Logarithms prevent underflow. */
function getBinomialTail(
  { recordedCount, crashCount }: KindCounts,
  share: number,
): number {
  let logProbability = recordedCount * Math.log(1 - share);
  let lowerTail = 0;
  for (let count = 0; count < crashCount; count++) {
    lowerTail += Math.exp(logProbability);
    logProbability += Math.log(
      (((recordedCount - count) / (count + 1)) * share) / (1 - share),
    );
  }
  return 1 - lowerTail;
}
