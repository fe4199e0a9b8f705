import type { SeverityDetail } from '../../regions/region-dataset';
import type { InjuryLevel } from '../crash';

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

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

/** For each column, the headers under which it may appear, in order of preference. */
export type ColumnHeaders<Column extends string> = Partial<
  Record<Column, string[]>
>;

/** How to read one publisher's CSV files. A JSON mapping has the same shape. */
export interface CrashFormat {
  sourceName: string;
  attribution: string;
  columns: ColumnHeaders<CrashColumn>;
  /** Needed for dates such as 01/02/2024. */
  dateOrder?: DateOrder;
  severityCodes?: Partial<Record<InjuryLevel, string[]>>;
  /** A second file with a row for each person, whose worst code is the crash's severity. */
  injuryColumns?: Required<ColumnHeaders<'id' | 'severity'>>;
  idRepeatsAcrossYears?: boolean;
  /** Whether the publisher records crashes on motorways; absent when that is unknown. */
  includesMotorways?: boolean;
  /** Cell values that mean "blank" in every column. */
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
