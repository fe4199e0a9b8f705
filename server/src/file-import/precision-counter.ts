import type { LatLon } from '@scoring';
import type { FailedCheck } from './import-check';

/**
 * Rounding to `MAX_ROUNDED_DECIMALS` decimal places moves a point by up to 56 m per axis, which
 * exceeds `MATCH_RADIUS_M`.
 */
const MAX_ROUNDED_DECIMALS = 3;

/**
 * `MAX_ROUNDED_SHARE` exceeds the 19% of four-decimal positions that have a coordinate ending in
 * zero by chance.
 */
const MAX_ROUNDED_SHARE = 0.6;
const MIN_CONCLUSIVE_COUNT = 20;

interface PrecisionCounts {
  positionCount: number;
  roundedCount: number;
}

/** `PrecisionCounter` detects rounded coordinates, per file and per year of a file. */
export class PrecisionCounter {
  private readonly countsByPath = new Map<
    string,
    Map<number | null, PrecisionCounts>
  >();

  addPosition(path: string, year: number | null, { lat, lon }: LatLon): void {
    const countsByYear =
      this.countsByPath.get(path) ?? new Map<number | null, PrecisionCounts>();
    const counts = countsByYear.get(year) ?? {
      positionCount: 0,
      roundedCount: 0,
    };
    this.countsByPath.set(path, countsByYear.set(year, counts));
    counts.positionCount++;
    if (isRounded(lat) || isRounded(lon)) counts.roundedCount++;
  }

  listFailedChecks(): FailedCheck[] {
    return [...this.countsByPath].flatMap(([path, countsByYear]) => {
      const yearCounts = [...countsByYear.values()];
      const fileCounts = yearCounts.reduce((sum, counts) => ({
        positionCount: sum.positionCount + counts.positionCount,
        roundedCount: sum.roundedCount + counts.roundedCount,
      }));
      if (![fileCounts, ...yearCounts].some(isMostlyRounded)) return [];
      return {
        name: 'rounded-coordinates',
        cause: `${path}: ${fileCounts.roundedCount} of ${fileCounts.positionCount} positions are rounded to ${MAX_ROUNDED_DECIMALS} decimals or fewer, as a spreadsheet does, and can miss their roads; import the publisher's original file`,
      };
    });
  }
}

function isRounded(degrees: number): boolean {
  const scale = 10 ** MAX_ROUNDED_DECIMALS;
  return Math.round(degrees * scale) / scale === degrees;
}

function isMostlyRounded({
  positionCount,
  roundedCount,
}: PrecisionCounts): boolean {
  return (
    positionCount >= MIN_CONCLUSIVE_COUNT &&
    roundedCount > MAX_ROUNDED_SHARE * positionCount
  );
}
