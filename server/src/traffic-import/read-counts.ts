import type { RegionCode } from '@rules/regions';
import { isPointCovered } from '@scoring';
import { getRegionBoundary } from '../crash-import/coverage/region-boundary';
import type { FailedCheck } from '../file-import/import-check';
import { copyText, parseId } from '../file-import/parse-cell';
import { parseYear, type YearRange } from '../file-import/parse-date';
import { parsePosition } from '../file-import/parse-position';
import { PrecisionCounter } from '../file-import/precision-counter';
import type { ProgressListener } from '../file-import/progress';
import { readTable } from '../file-import/read-table';
import { RowCounter } from '../file-import/row-counter';
import type { TableRow } from '../file-import/table-row';
import type { DatedTrafficCount } from '../road-graph/traffic-counts.repository';
import { parseDailyFlow } from './parse-daily-flow';
import type { TrafficColumn, TrafficFormat } from './traffic-format';

const SKIP_REASON_LABELS = {
  missingYear: 'no year',
  outsideYears: 'outside the years',
  missingCount: 'no count',
  missingCoordinates: 'no coordinates',
  outsideRegion: 'outside the region',
  repeatedRow: 'repeated row',
  earlierYear: 'earlier year of a count point',
};

/** A file must contain each of the `REQUIRED_COLUMNS` that its format defines. */
const REQUIRED_COLUMNS = [
  'id',
  'latitude',
  'longitude',
  'vehiclesPerDay',
  'year',
] as const;

type SkipReason = keyof typeof SKIP_REASON_LABELS;

export interface CountFileOptions {
  files: string[];
  format: TrafficFormat;
  regionCode: RegionCode;
  years?: YearRange;
  onProgress?: ProgressListener;
}

export interface CountReading {
  counts: DatedTrafficCount[];
  rows: RowCounter;
  failedChecks: FailedCheck[];
}

interface CountPoint extends Omit<DatedTrafficCount, 'vehiclesPerDay'> {
  /** The key of `flowsByDirection` is an empty string for a row that counts both directions. */
  flowsByDirection: Map<string, number>;
}

/** Returns the latest year's count of each count point in `options.regionCode`. */
export async function readCounts(
  options: CountFileOptions,
): Promise<CountReading> {
  const { files, format, years, onProgress } = options;
  if (years && !format.columns.year)
    throw new Error('--years requires columns.year in the mapping');
  const collector = new CountCollector(options);
  for (const path of files) {
    await readTable(path, {
      headers: format.columns,
      requiredGroups: REQUIRED_COLUMNS.filter(
        (column) => format.columns[column],
      ).map((column) => [column]),
      missingValues: format.missingValues,
      onProgress,
      onRow: (row) => collector.addRow(path, row),
    });
  }
  collector.rows.assertAnyUsed(files);
  return {
    counts: collector.listCounts(),
    rows: collector.rows,
    failedChecks: collector.precision.listFailedChecks(),
  };
}

class CountCollector {
  readonly rows = new RowCounter(SKIP_REASON_LABELS);
  readonly precision = new PrecisionCounter();
  private readonly pointsById = new Map<string, CountPoint>();

  constructor(private readonly options: CountFileOptions) {}

  addRow(path: string, row: TableRow<TrafficColumn>): void {
    this.rows.readCount++;
    const skipReason = this.collectCount(path, row);
    if (skipReason) this.rows.addSkipped(skipReason);
  }

  listCounts(): DatedTrafficCount[] {
    return Array.from(
      this.pointsById.values(),
      ({ flowsByDirection, ...point }) => ({
        ...point,
        vehiclesPerDay:
          flowsByDirection.get('') ??
          [...flowsByDirection.values()].reduce((sum, flow) => sum + flow),
      }),
    );
  }

  private collectCount(
    path: string,
    row: TableRow<TrafficColumn>,
  ): SkipReason | null {
    const { regionCode, years } = this.options;
    const year = row.parseCell('year', parseYear);
    if (year === null && row.hasColumn('year')) return 'missingYear';
    if (years && year && (year < years.firstYear || year > years.lastYear))
      return 'outsideYears';

    const flow = row.parseCell('vehiclesPerDay', parseDailyFlow);
    if (!flow) return 'missingCount';
    const position = parsePosition(row);
    if (!position) return 'missingCoordinates';
    if (!isPointCovered(position, getRegionBoundary(regionCode)))
      return 'outsideRegion';
    this.precision.addPosition(path, year, position);

    const id =
      row.parseCell('id', parseId) ?? `${position.lat},${position.lon}`;
    let point = this.pointsById.get(id);
    if (!point || (point.year ?? 0) < (year ?? 0)) {
      if (point)
        this.rows.addSkipped('earlierYear', point.flowsByDirection.size);
      const roadName = row.parseCell('roadName', parseRoadName);
      point = { ...position, roadName, year, flowsByDirection: new Map() };
      this.pointsById.set(copyText(id), point);
    }
    if (point.year !== year) return 'earlierYear';
    return addFlow(id, point, row.getText('direction').toLowerCase(), flow);
  }
}

/**
 * Replaces the control characters in `text` with spaces, because PostgreSQL's `text` type rejects
 * NUL.
 */
function parseRoadName(text: string): string {
  return copyText(text.replace(/\p{Cc}/gu, ' '));
}

function addFlow(
  id: string,
  { flowsByDirection }: CountPoint,
  direction: string,
  flow: number,
): SkipReason | null {
  const existingFlow = flowsByDirection.get(direction);
  if (existingFlow === flow) return 'repeatedRow';
  if (existingFlow !== undefined)
    throw new Error(
      `count point ${id} has both ${existingFlow} and ${flow} vehicles for one year and direction; import annual daily averages, not hourly counts, and map the year and direction columns`,
    );
  flowsByDirection.set(direction, flow);
  return null;
}
