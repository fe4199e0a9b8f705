import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import type { LocationFix } from '@/platform/recording';

import { InputError } from './runCommand';

const REQUIRED_COLUMNS = ['ts', 'latitude', 'longitude', 'accuracy'];
/** `MAX_TS_S` is 2100-01-01 in Unix seconds; a larger `ts` indicates milliseconds. */
const MAX_TS_S = 4_102_444_800;

type Row = Record<string, string | undefined>;

/** Reads a CSV with `ts` (Unix seconds), `latitude`, `longitude`, `accuracy`, and optionally `sensed_speed` and `bearing`. */
export function readTraceFile(filePath: string): LocationFix[] {
  const rows = parseRows(filePath);
  if (rows.length === 0) throw new InputError(`${filePath} has no rows`);
  const missingColumns = REQUIRED_COLUMNS.filter(
    (column) => !(column in rows[0]),
  );
  if (missingColumns.length > 0) {
    throw new InputError(
      `${filePath} lacks the columns ${missingColumns.join(', ')}`,
    );
  }
  return rows.map((row, index) =>
    parseFix(row, `${filePath}, row ${index + 1}`),
  );
}

function parseRows(filePath: string): Row[] {
  try {
    const text = readFileSync(filePath, 'utf8').replaceAll('\r\n', '\n');
    const { data, errors } = Papa.parse<Row>(text, {
      header: true,
      skipEmptyLines: 'greedy',
      transformHeader: (name) =>
        name.trim().toLowerCase().replace(/[ -]/g, '_'),
      transform: (cell) => cell.trim(),
    });
    if (errors.length > 0) throw new Error(errors[0].message);
    return data;
  } catch (error) {
    throw new InputError(
      `Cannot read ${filePath}: ${(error as Error).message}`,
    );
  }
}

/** Returns null for blank `text`, which `Number` converts to 0, and for non-numeric `text`. */
function parseNumber(text: string | undefined): number | null {
  return text && Number.isFinite(Number(text)) ? Number(text) : null;
}

function parseFix(row: Row, location: string): LocationFix {
  const [tsS, lat, lon, accuracyM] = REQUIRED_COLUMNS.map((column) => {
    const value = parseNumber(row[column]);
    if (value === null)
      throw new InputError(`${location}: ${column} must be a number`);
    return value;
  });
  if (tsS < 0 || tsS > MAX_TS_S) {
    throw new InputError(
      `${location}: ts must be in Unix seconds, received ${tsS}`,
    );
  }
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new InputError(
      `${location}: latitude must be from -90 to 90, and longitude from -180 to 180`,
    );
  }
  return {
    ts: Math.round(tsS * 1000),
    lat,
    lon,
    accuracyM,
    speedMps: parseNumber(row.sensed_speed),
    bearingDeg: parseNumber(row.bearing),
  };
}
