import type { PatternKind } from '@scoring';
import type { DateOrder } from '../../file-import/parse-date';
import type { ColumnHeaders } from '../../file-import/table-header';
import type { SeverityDetail } from '../../regions/region-dataset';
import type { InjuryLevel } from '../crash';

export const CRASH_COLUMNS = [
  'id',
  'latitude',
  'longitude',
  'date',
  'year',
  'month',
  'severity',
  'killedCount',
  'seriousCount',
  'injuredCount',
  'roadName',
  'isDeleted',
] as const;

export type CrashColumn = (typeof CRASH_COLUMNS)[number];

/** `POSITIVE_COUNT_CODE` is the code that matches any number above zero in a `PatternCondition`. */
export const POSITIVE_COUNT_CODE = '>0';

/**
 * `PatternCondition` maps header names to codes. A row matches when each of these columns has one
 * of its codes.
 */
type PatternCondition = Record<string, string[]>;

/**
 * `PatternRules` assigns a `PatternKind` to a crash when one of its rows matches any
 * `PatternCondition` of that kind.
 */
export type PatternRules = Partial<Record<PatternKind, PatternCondition[]>>;

/** `DetailFormat` describes an optional file with one row per casualty or vehicle. */
interface DetailFormat {
  /** `id` lists the accepted header names of the crash id column. */
  id: string[];
  patterns: PatternRules;
}

/**
 * `CrashFormat` describes a publisher's CSV files. A `--format` JSON mapping has the same shape.
 */
export interface CrashFormat {
  sourceName: string;
  attribution: string;
  columns: ColumnHeaders<CrashColumn>;
  /** `dateOrder` is required for ambiguous dates such as 01/02/2024. */
  dateOrder?: DateOrder;
  severityCodes?: Partial<Record<InjuryLevel, string[]>>;
  /**
   * `injuryColumns` holds the header names of the `--injuries` files, which have one row per
   * person.
   */
  injuryColumns?: Required<ColumnHeaders<'id' | 'severity'>>;
  patterns?: PatternRules;
  /** `casualties` describes the `--casualties` files. */
  casualties?: DetailFormat;
  /** `vehicles` describes the `--vehicles` files. */
  vehicles?: DetailFormat;
  idRepeatsAcrossYears?: boolean;
  /**
   * `includesMotorways` states whether the publisher records crashes on motorways, and is undefined
   * when that is unknown.
   */
  includesMotorways?: boolean;
  /**
   * `missingValues` lists the cell values that are treated as blank in every column, in addition to
   * `COMMON_MISSING_VALUES`.
   */
  missingValues?: string[];
  missingLatitudes?: number[];
  missingLongitudes?: number[];
}

export function getSeverityDetail({
  columns,
  severityCodes,
}: CrashFormat): SeverityDetail {
  if (columns.seriousCount || severityCodes?.serious?.length) return 'full';
  if (columns.injuredCount || severityCodes?.slight?.length)
    return 'noSeriousLevel';
  return 'fatalOnly';
}
