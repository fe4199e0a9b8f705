import {
  getCrashesPerYear,
  type Hotspot,
  isPointCovered,
  type ScoringRegion,
} from '@scoring';
import { formatCount } from '../file-import/format-report';
import type { FailedCheck } from '../file-import/import-check';
import { countCrashes } from './crash';

/** Injury crashes fell by about a quarter in 2020, so a real change stays above `MIN_CRASH_RATIO`. */
const MIN_CRASH_RATIO = 0.5;

/** `MAX_UNCOVERED_SHARE` tolerates the differences between the hulls of consecutive periods. */
const MAX_UNCOVERED_SHARE = 0.03;

/** Fails when `next` has far fewer crashes than `current`, overall or in the area of `current`, or drops part of that area. */
export function checkShrinkage(
  current: ScoringRegion,
  next: ScoringRegion,
): FailedCheck[] {
  const cause = findShrinkage(current, next);
  return cause
    ? [
        {
          name: 'shrink',
          cause: `${cause}; an import replaces all of ${current.regionCode}, so pass all of its files to one command`,
        },
      ]
    : [];
}

function findShrinkage(
  current: ScoringRegion,
  next: ScoringRegion,
): string | null {
  const [currentCount, nextCount] = [current, next].map(({ hotspots }) =>
    countCrashes(hotspots),
  );
  if (nextCount < MIN_CRASH_RATIO * currentCount)
    return `${formatCount(nextCount)} crashes would replace the ${formatCount(currentCount)} in service`;

  const coveredHotspots = listCovered(current.hotspots, current);
  const uncoveredCount =
    coveredHotspots.length - listCovered(coveredHotspots, next).length;
  if (uncoveredCount > MAX_UNCOVERED_SHARE * coveredHotspots.length)
    return `${formatCount(uncoveredCount)} of the ${formatCount(coveredHotspots.length)} hotspots in service are outside the new coverage`;

  const currentRate = getCrashesPerYear(coveredHotspots);
  const nextRate = getCrashesPerYear(listCovered(next.hotspots, current));
  if (nextRate < MIN_CRASH_RATIO * currentRate)
    return `crashes a year in the area in service would fall from ${formatCount(Math.round(currentRate))} to ${formatCount(Math.round(nextRate))}`;
  return null;
}

function listCovered(
  hotspots: Hotspot[],
  { coveragePolygon }: ScoringRegion,
): Hotspot[] {
  return hotspots.filter((hotspot) => isPointCovered(hotspot, coveragePolygon));
}
