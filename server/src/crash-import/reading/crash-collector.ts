import { type CoveragePolygon, getDistanceM, isPointCovered } from '@scoring';
import type { FailedCheck } from '../../file-import/import-check';
import {
  copyText,
  memoizeParser,
  parseBoolean,
  parseId,
} from '../../file-import/parse-cell';
import type { YearRange } from '../../file-import/parse-date';
import { PrecisionCounter } from '../../file-import/precision-counter';
import { RowCounter } from '../../file-import/row-counter';
import { getWorstLevel, type PatternFlags } from '../crash';
import type { CrashFormat } from '../formats/crash-format';
import { AreaPeriodCounter } from './area-period-counter';
import type { CrashRow, CrashRowParser } from './crash-row-parser';
import type { NamedCrash } from './geocoder-defaults';
import type { InjuryIndex } from './injury-index';
import { PeriodCounter } from './period-counter';
import { SKIP_REASON_LABELS, type SkipReason } from './skip-reasons';

/**
 * Two rows with one id that are farther apart than `MAX_REPEAT_DISTANCE_M` describe different
 * crashes.
 */
const MAX_REPEAT_DISTANCE_M = 500;

/** `MAX_REUSED_ID_SHARE` tolerates the amended locations and id errors in publishers' files. */
const MAX_REUSED_ID_SHARE = 0.05;

interface CollectorOptions {
  format: CrashFormat;
  parser: CrashRowParser;
  years: YearRange;
  boundary: CoveragePolygon;
  injuries: InjuryIndex | null;
  /** `patternFlagsById` holds the result of `readDetailFiles`. */
  patternFlagsById: Map<string, PatternFlags>;
}

/** Collects the rows that are injury crashes inside `boundary` and `years`, and counts the skipped rows. */
export class CrashCollector {
  readonly crashes: NamedCrash[] = [];
  readonly rows = new RowCounter(SKIP_REASON_LABELS);
  readonly months: PeriodCounter;
  private readonly areaPeriods = new AreaPeriodCounter();
  private readonly precision = new PrecisionCounter();
  private readonly reusedIdPaths = new Set<string>();
  private reusedIdCount = 0;
  private readonly crashesById = new Map<string, NamedCrash>();
  private readonly internRoadName = memoizeParser(copyText);

  constructor(private readonly options: CollectorOptions) {
    this.months = new PeriodCounter(options.years);
  }

  addRow(path: string, row: CrashRow): void {
    this.rows.readCount++;
    const skipReason = this.collectCrash(path, row);
    if (skipReason) this.rows.addSkipped(skipReason);
  }

  listFailedChecks(): FailedCheck[] {
    const failedChecks = [
      ...this.precision.listFailedChecks(),
      ...this.areaPeriods.listFailedChecks(),
    ];
    if (this.reusedIdCount > MAX_REUSED_ID_SHARE * this.crashes.length) {
      failedChecks.push({
        name: 'reused-ids',
        cause: `${[...this.reusedIdPaths].join(', ')}: ${this.reusedIdCount} rows have the id of a crash at another position and would be skipped as repeats; map a unique id or none, or set idRepeatsAcrossYears`,
      });
    }
    return failedChecks;
  }

  private collectCrash(path: string, row: CrashRow): SkipReason | null {
    const { format, parser, years, boundary, injuries, patternFlagsById } =
      this.options;
    if (row.parseCell('isDeleted', parseBoolean)) return 'deleted';

    const date = parser.getDate(row);
    if (!date) return 'missingDate';
    if (date.year < years.firstYear || date.year > years.lastYear)
      return 'outsideYears';
    this.months.addRow(date);

    const id = row.parseCell('id', parseId);
    const rowLevel = parser.getInjuryLevel(row);
    const severity = injuries?.joinCrash(id, date.year, rowLevel) ?? rowLevel;
    if (severity === 'none') return 'noInjury';
    if (severity === 'unknown') return 'unknownSeverity';

    const position = parser.getPosition(row);
    if (!position) return 'missingCoordinates';
    if (!isPointCovered(position, boundary)) return 'outsideRegion';

    // `join` creates a flat string, so that `key` does not retain the file chunk that contains `id`.
    const idScope = format.idRepeatsAcrossYears ? date.year : '';
    const key = id === null ? null : [idScope, id].join(' ');
    const existingCrash = key === null ? undefined : this.crashesById.get(key);
    if (existingCrash) {
      if (getDistanceM(existingCrash, position) > MAX_REPEAT_DISTANCE_M) {
        this.reusedIdCount++;
        this.reusedIdPaths.add(path);
      }
      existingCrash.severity = getWorstLevel(existingCrash.severity, severity);
      parser.patternMatcher.updateFlags(existingCrash.patternFlags, row);
      return 'repeatedId';
    }

    const roadName = this.internRoadName(row.getText('roadName'));
    const patternFlags = (id !== null && patternFlagsById.get(id)) || {};
    parser.patternMatcher.updateFlags(patternFlags, row);
    const crash = {
      lat: position.lat,
      lon: position.lon,
      severity,
      roadName,
      patternFlags,
    };
    this.areaPeriods.addCrash(path, date, position);
    this.precision.addPosition(path, date.year, position);
    this.crashes.push(crash);
    if (key !== null) this.crashesById.set(key, crash);
    return null;
  }
}
