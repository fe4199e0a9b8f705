import type { YearRange } from '../../file-import/parse-date';
import type { CrashPeriod } from '../crash';
import type { CrashDate } from './crash-row-parser';

const MONTHS_PER_YEAR = 12;

/**
 * At a mean of `MIN_CONCLUSIVE_MEAN` rows, the Poisson probability of an empty month or year is
 * 2e-9.
 */
const MIN_CONCLUSIVE_MEAN = 20;

/**
 * `PeriodCounter` detects the years and months that are absent from the files. Hotspot weights are
 * divided by `periodYears`, so including an absent year would lower them.
 */
export class PeriodCounter {
  private rowCount = 0;
  private readonly monthsByYear = new Map<number, Set<number | null>>();
  private readonly requestedYears: number[];

  constructor({ firstYear, lastYear }: YearRange) {
    this.requestedYears = Array.from(
      { length: lastYear - firstYear + 1 },
      (_, index) => firstYear + index,
    );
  }

  addRow({ year, month }: CrashDate): void {
    this.rowCount++;
    const months = this.monthsByYear.get(year);
    if (months) months.add(month);
    else this.monthsByYear.set(year, new Set([month]));
  }

  getPeriod(): CrashPeriod {
    const years = this.requestedYears.filter(
      (year) => !this.isYearAbsent(year),
    );
    return {
      firstYear: years[0],
      lastYear: years[years.length - 1],
      periodYears: years.length,
    };
  }

  listNotes(): string[] {
    return this.requestedYears.flatMap((year) => {
      if (this.isYearAbsent(year))
        return [`${year} has no rows and is left out of the period`];
      const months = this.monthsByYear.get(year);
      if (!months || !this.isYearIncomplete(months)) return [];
      return [
        `${year} has rows in only ${months.size} of ${MONTHS_PER_YEAR} months, but counts as a whole year`,
      ];
    });
  }

  private get meanRowsPerYear(): number {
    return this.rowCount / this.requestedYears.length;
  }

  private isYearAbsent(year: number): boolean {
    return (
      !this.monthsByYear.has(year) &&
      this.meanRowsPerYear >= MIN_CONCLUSIVE_MEAN
    );
  }

  private isYearIncomplete(months: Set<number | null>): boolean {
    const isConclusive =
      this.meanRowsPerYear / MONTHS_PER_YEAR >= MIN_CONCLUSIVE_MEAN;
    return isConclusive && !months.has(null) && months.size < MONTHS_PER_YEAR;
  }
}
