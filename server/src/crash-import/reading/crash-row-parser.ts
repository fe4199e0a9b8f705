import type { LatLon } from '@scoring';
import { getWorstLevel, type InjuryLevel } from '../crash';
import type { CrashColumn, CrashFormat } from '../formats/crash-format';
import { roundCoordinate } from '../positions';
import type { TableLayout } from './find-header';
import {
  createSeverityParser,
  memoizeParser,
  parseCount,
  parseDegrees,
} from './parse-cell';
import { parseDate, parseMonth, parseYear } from './parse-date';
import type { TableRow } from './table-row';

export type CrashRow = TableRow<CrashColumn>;

export interface CrashDate {
  year: number;
  month: number | null;
}

const COUNT_COLUMNS = [
  ['killedCount', 'fatal'],
  ['seriousCount', 'serious'],
  ['injuredCount', 'slight'],
] as const;

/** A file must hold each of these that its format names; `date` and `year` replace each other. */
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

/** Reads the fields of a crash from a row, as its format describes them. */
export class CrashRowParser {
  readonly layout: TableLayout<CrashColumn>;
  private readonly parseSeverity: (text: string) => InjuryLevel;
  private readonly parseDate: (text: string) => CrashDate;

  constructor(private readonly format: CrashFormat) {
    this.parseSeverity = createSeverityParser(format);
    this.parseDate = memoizeParser((text) => parseDate(text, format.dateOrder));
    this.layout = {
      headers: format.columns,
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

  /** The worst level that the severity code and the casualty counts state. */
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
    const lat = row.parseCell('latitude', parseDegrees);
    const lon = row.parseCell('longitude', parseDegrees);
    if (lat === null || lon === null) return null;
    // Longitude 0 alone is the Greenwich meridian.
    if (lat === 0 && lon === 0) return null;
    const { missingLatitudes, missingLongitudes } = this.format;
    if (missingLatitudes?.includes(lat) || missingLongitudes?.includes(lon))
      return null;
    return { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
  }
}
