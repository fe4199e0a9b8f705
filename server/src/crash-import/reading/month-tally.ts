import { countYears, type YearRange } from '../crash';
import type { CrashDate } from './crash-row-parser';

const MONTHS_PER_YEAR = 12;

/** At this mean, a period without rows has a chance of two in a billion. */
const MIN_CONCLUSIVE_MEAN = 20;

/**
 * Finds the periods that the files lack. Weights are divided by the number of years, so an
 * absent period would lower them.
 */
export class MonthTally {
  private rowCount = 0;
  private readonly monthsByYear = new Map<number, Set<number | null>>();

  constructor(private readonly years: YearRange) {}

  addRow({ year, month }: CrashDate): void {
    this.rowCount++;
    const months = this.monthsByYear.get(year);
    if (months) months.add(month);
    else this.monthsByYear.set(year, new Set([month]));
  }

  assertNoYearMissing(): void {
    const { firstYear, lastYear } = this.years;
    const yearCount = countYears(this.years);
    if (this.rowCount / yearCount < MIN_CONCLUSIVE_MEAN) return;

    const missingYears = Array.from(
      { length: yearCount },
      (_, index) => firstYear + index,
    ).filter((year) => !this.monthsByYear.has(year));
    if (missingYears.length === 0) return;
    throw new Error(
      `the files have no rows for ${missingYears.join(', ')}; add them or narrow --years ${firstYear}-${lastYear}`,
    );
  }

  listIncompleteYearNotes(): string[] {
    const monthCount = MONTHS_PER_YEAR * countYears(this.years);
    if (this.rowCount / monthCount < MIN_CONCLUSIVE_MEAN) return [];
    return [...this.monthsByYear]
      .filter(
        ([, months]) => !months.has(null) && months.size < MONTHS_PER_YEAR,
      )
      .sort(([a], [b]) => a - b)
      .map(
        ([year, months]) =>
          `${year} has rows in only ${months.size} of ${MONTHS_PER_YEAR} months, but counts as a whole year`,
      );
  }
}
