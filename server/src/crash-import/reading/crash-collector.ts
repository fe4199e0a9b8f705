import { type CoveragePolygon, isPointCovered } from '@scoring';
import { getWorstLevel, type YearRange } from '../crash';
import type { CrashFormat } from '../formats/crash-format';
import type { CrashRow, CrashRowParser } from './crash-row-parser';
import type { NamedCrash } from './geocoder-defaults';
import type { InjuryIndex } from './injury-index';
import { MonthTally } from './month-tally';
import { copyText, memoizeParser, parseBoolean, parseId } from './parse-cell';
import { RowTally, type SkipReason } from './row-tally';

interface CollectorOptions {
  format: CrashFormat;
  parser: CrashRowParser;
  years: YearRange;
  boundary: CoveragePolygon;
  injuries: InjuryIndex | null;
}

/** Decides for each row whether it is a located injury crash of the region and years. */
export class CrashCollector {
  readonly crashes: NamedCrash[] = [];
  readonly rows = new RowTally();
  readonly months: MonthTally;
  private readonly crashesById = new Map<string, NamedCrash>();
  private readonly internRoadName = memoizeParser(copyText);

  constructor(private readonly options: CollectorOptions) {
    this.months = new MonthTally(options.years);
  }

  addRow(row: CrashRow): void {
    this.rows.readCount++;
    const skipReason = this.collectCrash(row);
    if (skipReason) this.rows.addSkipped(skipReason);
  }

  private collectCrash(row: CrashRow): SkipReason | null {
    const { format, parser, years, boundary, injuries } = this.options;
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

    // `join` copies the id out of its chunk into a flat string, which a Map compares fastest.
    const idScope = format.idRepeatsAcrossYears ? date.year : '';
    const key = id === null ? null : [idScope, id].join(' ');
    const earlierCrash = key === null ? undefined : this.crashesById.get(key);
    if (earlierCrash) {
      earlierCrash.severity = getWorstLevel(earlierCrash.severity, severity);
      return 'repeatedId';
    }

    const roadName = this.internRoadName(row.getText('roadName'));
    const crash = { lat: position.lat, lon: position.lon, severity, roadName };
    this.crashes.push(crash);
    if (key !== null) this.crashesById.set(key, crash);
    return null;
  }
}
