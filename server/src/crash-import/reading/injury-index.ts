import { copyText } from '../../file-import/parse-cell';
import { getWorstLevel, type InjuryLevel } from '../crash';

/**
 * `MIN_CONCLUSIVE_UNMATCHED_COUNT` is the lowest `unmatchedCount` that indicates a missing file
 * rather than gaps in the publisher's data.
 */
const MIN_CONCLUSIVE_UNMATCHED_COUNT = 5;

/** Maps each crash id to the worst `InjuryLevel` in the `--injuries` files, which have one row per person. */
export class InjuryIndex {
  private readonly levelsById = new Map<string, InjuryLevel>();
  private readonly joinsByYear = new Map<
    number,
    { matchedCount: number; unmatchedCount: number }
  >();

  addInjury(crashId: string, level: InjuryLevel): void {
    const worstLevel = getWorstLevel(
      level,
      this.levelsById.get(crashId) ?? level,
    );
    this.levelsById.set(copyText(crashId), worstLevel);
  }

  /** Returns the worse of `rowLevel` and the indexed level of `crashId`. */
  joinCrash(
    crashId: string | null,
    year: number,
    rowLevel: InjuryLevel,
  ): InjuryLevel {
    const level = crashId === null ? undefined : this.levelsById.get(crashId);
    const joins = this.joinsByYear.get(year) ?? {
      matchedCount: 0,
      unmatchedCount: 0,
    };
    this.joinsByYear.set(year, joins);
    if (level) joins.matchedCount++;
    else if (rowLevel !== 'none' && rowLevel !== 'unknown')
      joins.unmatchedCount++;
    return getWorstLevel(rowLevel, level ?? rowLevel);
  }

  /**
   * Throws when most injury crashes of a year are in `unmatchedCount`, because the `serious`
   * crashes of that year would be classified as `slight`.
   */
  assertNoYearMissing(): void {
    for (const [year, { matchedCount, unmatchedCount }] of this.joinsByYear) {
      if (
        unmatchedCount >= MIN_CONCLUSIVE_UNMATCHED_COUNT &&
        unmatchedCount > matchedCount
      ) {
        throw new Error(
          `${unmatchedCount} injury crashes of ${year} are absent from the --injuries files; add that year's file`,
        );
      }
    }
  }
}
