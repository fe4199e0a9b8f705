import { getDestinationPoint, type LatLon } from '@scoring';
import { TEST_ORIGIN } from '@scoring/testing/builders';
import type { Crash, Severity } from '../crash';
import { CRASH_FORMATS } from '../formats/crash-formats';
import {
  type CrashFileOptions,
  type CrashReading,
  readCrashes,
} from '../reading/read-crashes';
import { writeInputFile } from './input-files';

export type CsvRow = Record<string, string | number>;

let rowCount = 0;

export function getOffsetPoint(eastM: number, northM: number): LatLon {
  return getDestinationPoint(
    getDestinationPoint(TEST_ORIGIN, 0, northM),
    90,
    eastM,
  );
}

export function createCrashes(
  crashCount: number,
  position: LatLon,
  severity: Severity = 'slight',
): Crash[] {
  return Array.from({ length: crashCount }, () => ({ ...position, severity }));
}

/** Returns the vertices of a square grid whose southwest corner is `TEST_ORIGIN`. */
export function createGridPoints(sideM: number, spacingM: number): LatLon[] {
  const offsetsM = Array.from(
    { length: sideM / spacingM + 1 },
    (_, index) => index * spacingM,
  );
  return offsetsM.flatMap((northM) =>
    offsetsM.map((eastM) => getOffsetPoint(eastM, northM)),
  );
}

/** Creates a row for a slight crash in 2024 at `TEST_ORIGIN`, with a unique id. */
export function createDataSfRow(overrides: CsvRow = {}): CsvRow {
  return {
    case_id_pkey: ++rowCount,
    tb_latitude: TEST_ORIGIN.lat,
    tb_longitude: TEST_ORIGIN.lon,
    collision_datetime: '03/14/2024 01:15:00 PM',
    collision_severity: 'Injury (Other Visible)',
    primary_rd: 'J ST',
    ...overrides,
  };
}

export function createDataSfRowAt({ lat, lon }: LatLon): CsvRow {
  return createDataSfRow({ tb_latitude: lat, tb_longitude: lon });
}

/** Serializes `rows` without quoting or escaping. */
export function formatCsv(rows: CsvRow[], delimiter = ','): string {
  const lines = [
    Object.keys(rows[0]),
    ...rows.map((row) => Object.values(row)),
  ];
  return lines.map((cells) => `${cells.join(delimiter)}\n`).join('');
}

/** Calls `readCrashes` on `content`. Defaults to format `datasf`, region US-CA and years 2020-2024. */
export function readCsv(
  content: string | CsvRow[],
  overrides: Partial<CrashFileOptions> = {},
): Promise<CrashReading> {
  return readCrashes({
    files: [
      writeInputFile(Array.isArray(content) ? formatCsv(content) : content),
    ],
    format: CRASH_FORMATS.datasf,
    regionCode: 'US-CA',
    years: { firstYear: 2020, lastYear: 2024 },
    ...overrides,
  });
}

export function listSeverities({ crashes }: CrashReading): Severity[] {
  return crashes.map(({ severity }) => severity);
}
