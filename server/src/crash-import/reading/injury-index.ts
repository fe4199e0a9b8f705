import { getWorstLevel, type InjuryLevel } from '../crash';
import { copyText } from './parse-cell';

/** Fewer unmatched crashes than this may be omissions of the publisher. */
const MIN_CONCLUSIVE_UNMATCHED_COUNT = 5;

/** The worst injury of each crash, from files that have a row for each person. */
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

  /** The worse of the level in the crash's own row and the level of its people. */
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

  /** Without its year's injury file, every serious crash would count as slight. */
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
