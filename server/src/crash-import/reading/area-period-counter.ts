import type { LatLon } from '@scoring';
import type { FailedCheck } from '../../file-import/import-check';
import type { CrashDate } from './crash-row-parser';

/** `CELL_SIZE_DEG` spans about 11 km from north to south. */
const CELL_SIZE_DEG = 0.1;
const COLUMN_COUNT = 360 / CELL_SIZE_DEG;
const MONTHS_PER_YEAR = 12;

/**
 * `MIN_MISSING_SHARE` is the share of periods that a cell must lack to be reported. A smaller gap
 * lowers its weights by less than that share.
 */
const MIN_MISSING_SHARE = 0.1;

/** `MAX_P_VALUE` is low to allow for thousands of tested cells and for seasonal variation. */
const MAX_P_VALUE = 1e-9;

interface Cell extends LatLon {
  crashCount: number;
  /** Each element of `monthIndexes` is `year * MONTHS_PER_YEAR + month - 1`. */
  monthIndexes: Set<number>;
  paths: Set<string>;
}

/**
 * `AreaPeriodCounter` detects a grid cell that lacks years or months which other cells have. All
 * weights are divided by one `periodYears`, so the scores in that cell would be too low.
 */
export class AreaPeriodCounter {
  private readonly cells = new Map<number, Cell>();
  private hasEveryMonth = true;

  addCrash(
    path: string,
    { year, month }: CrashDate,
    { lat, lon }: LatLon,
  ): void {
    const key =
      Math.floor(lat / CELL_SIZE_DEG) * COLUMN_COUNT +
      Math.floor(lon / CELL_SIZE_DEG);
    let cell = this.cells.get(key);
    if (!cell) {
      cell = {
        lat,
        lon,
        crashCount: 0,
        monthIndexes: new Set(),
        paths: new Set(),
      };
      this.cells.set(key, cell);
    }
    cell.crashCount++;
    cell.monthIndexes.add(year * MONTHS_PER_YEAR + (month ?? 1) - 1);
    cell.paths.add(path);
    this.hasEveryMonth &&= month !== null;
  }

  /** Returns a `FailedCheck` for the incomplete cell with the most crashes. */
  listFailedChecks(): FailedCheck[] {
    const cells = [...this.cells.values()].sort(
      (a, b) => b.crashCount - a.crashCount,
    );
    const allMonthIndexes = new Set(
      cells.flatMap(({ monthIndexes }) => [...monthIndexes]),
    );
    const units = [
      { unitName: 'years', listPeriods: listYears },
      ...(this.hasEveryMonth
        ? [{ unitName: 'months', listPeriods: listMonths }]
        : []),
    ];
    for (const { unitName, listPeriods } of units) {
      const totalCount = listPeriods(allMonthIndexes).length;
      for (const { lat, lon, crashCount, monthIndexes, paths } of cells) {
        const periods = listPeriods(monthIndexes);
        if (!isConclusiveGap(crashCount, periods.length, totalCount)) continue;
        const range = [...new Set([periods[0], periods.at(-1)])].join(' to ');
        return [
          {
            name: 'uneven-years',
            cause: `${[...paths].join(', ')}: the ${crashCount} crashes around ${lat}, ${lon} are from only ${periods.length} of the import's ${totalCount} ${unitName} (${range}), so that area would look safer than it is; add its other files or narrow --years`,
          },
        ];
      }
    }
    return [];
  }
}

function listYears(monthIndexes: Set<number>): string[] {
  return [
    ...new Set(listMonths(monthIndexes).map((month) => month.split('-')[0])),
  ];
}

/** Returns `monthIndexes` as `YYYY-MM` strings in ascending order. */
function listMonths(monthIndexes: Set<number>): string[] {
  return Array.from(monthIndexes, (index) => {
    const month = String((index % MONTHS_PER_YEAR) + 1).padStart(2, '0');
    return `${Math.floor(index / MONTHS_PER_YEAR)}-${month}`;
  }).sort();
}

/** Tests the union bound on the probability that `crashCount` uniform crashes fall in only `periodCount` periods. */
function isConclusiveGap(
  crashCount: number,
  periodCount: number,
  totalCount: number,
): boolean {
  const missingCount = totalCount - periodCount;
  if (missingCount < MIN_MISSING_SHARE * totalCount) return false;
  let logProbability = crashCount * Math.log(periodCount / totalCount);
  for (let index = 0; index < missingCount; index++)
    logProbability += Math.log((totalCount - index) / (index + 1));
  return logProbability < Math.log(MAX_P_VALUE);
}
