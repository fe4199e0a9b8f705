import type { LatLon } from '@scoring';
import { parseCount } from '../../file-import/parse-cell';
import {
  createDateParser,
  parseMonth,
  parseYear,
} from '../../file-import/parse-date';
import { parsePosition } from '../../file-import/parse-position';
import type { TableLayout } from '../../file-import/table-header';
import type { TableRow } from '../../file-import/table-row';
import { getWorstLevel, type InjuryLevel } from '../crash';
import type { CrashColumn, CrashFormat } from '../formats/crash-format';
import {
  type PatternColumn,
  PatternMatcher,
} from '../patterns/pattern-matcher';
import { roundCoordinate } from '../positions';
import { createSeverityParser } from './parse-severity';

export type CrashRow = TableRow<CrashColumn | PatternColumn>;

export interface CrashDate {
  year: number;
  month: number | null;
}

const COUNT_COLUMNS = [
  ['killedCount', 'fatal'],
  ['seriousCount', 'serious'],
  ['injuredCount', 'slight'],
] as const;

/**
 * Each of `REQUIRED_GROUPS` is required in the header when `CrashFormat.columns` defines one of its
 * columns.
 */
const REQUIRED_GROUPS: CrashColumn[][] = [
  ['id'],
  ['latitude'],
  ['longitude'],
  ['date', 'year'],
  ['severity'],
  ['killedCount'],
  ['seriousCount'],
  ['injuredCount'],
];

/** Parses the cells of a `CrashRow` according to `format`. */
export class CrashRowParser {
  readonly layout: TableLayout<CrashColumn | PatternColumn>;
  readonly patternMatcher: PatternMatcher;
  private readonly parseSeverity: (text: string) => InjuryLevel;
  private readonly parseDate: (text: string) => CrashDate;

  constructor(private readonly format: CrashFormat) {
    this.parseSeverity = createSeverityParser(format);
    this.parseDate = createDateParser(format.dateOrder);
    this.patternMatcher = new PatternMatcher(format.patterns);
    this.layout = {
      headers: { ...format.columns, ...this.patternMatcher.headers },
      requiredGroups: REQUIRED_GROUPS.filter((group) =>
        group.some((column) => format.columns[column]),
      ),
    };
  }

  getDate(row: CrashRow): CrashDate | null {
    const date = row.parseCell('date', this.parseDate);
    if (date) return date;
    const year = row.parseCell('year', parseYear);
    return year === null
      ? null
      : { year, month: row.parseCell('month', parseMonth) };
  }

  /** Returns the worst `InjuryLevel` of the `severity` column and the `COUNT_COLUMNS`. */
  getInjuryLevel(row: CrashRow): InjuryLevel {
    let level = row.parseCell('severity', this.parseSeverity) ?? 'unknown';
    for (const [column, severity] of COUNT_COLUMNS) {
      const count = row.parseCell(column, parseCount);
      if (count !== null)
        level = getWorstLevel(level, count > 0 ? severity : 'none');
    }
    return level;
  }

  getPosition(row: CrashRow): LatLon | null {
    const position = parsePosition(row);
    if (!position) return null;
    const { lat, lon } = position;
    const { missingLatitudes, missingLongitudes } = this.format;
    if (missingLatitudes?.includes(lat) || missingLongitudes?.includes(lon))
      return null;
    return { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
  }
}
