import { expect, it } from 'vitest';
import type { CrashReading } from '../reading/read-crashes';
import { listSeverities, readCsv } from '../testing/crash-builders';
import { writeInputFile, writeJsonFile } from '../testing/input-files';
import { CRASH_FORMATS } from './crash-formats';
import { loadCrashFormat } from './load-crash-format';

const COLUMNS = {
  latitude: 'Y',
  longitude: 'X',
  date: 'When',
  severity: 'Level',
};
const CSV =
  'Y,X,When,Level\n38.58,-121.49,01/02/2024,1\n38.58,-121.49,02/02/2024,B\n';

function writeMapping(overrides: object = {}): string {
  const mapping = {
    sourceName: 'Example County',
    attribution: 'Example County Police',
    columns: COLUMNS,
    dateOrder: 'MDY',
    severityCodes: { fatal: 1, slight: ['B', 'C'] },
  };
  return writeJsonFile({ ...mapping, ...overrides }, 'mapping.json');
}

async function readWithMapping(overrides?: object): Promise<CrashReading> {
  return readCsv(CSV, {
    format: await loadCrashFormat(writeMapping(overrides)),
  });
}

it('reads a source through a JSON mapping', async () => {
  expect(listSeverities(await readWithMapping())).toEqual(['fatal', 'slight']);
});

it('rejects an ambiguous date order, naming the column', async () => {
  await expect(readWithMapping({ dateOrder: undefined })).rejects.toThrow(
    'row 2: column "When": "01/02/2024" has an ambiguous order',
  );
});

it.each(Object.entries(CRASH_FORMATS))(
  'accepts the definition of %s as a mapping',
  async (_, format) => {
    expect(await loadCrashFormat(writeJsonFile(format))).toEqual(format);
  },
);

it.each([
  [{ dateorder: 'MDY' }, 'Unrecognized key: "dateorder"'],
  [{ columns: { ...COLUMNS, lat: 'Y' } }, 'columns'],
  [
    { columns: { ...COLUMNS, latitude: undefined } },
    'columns must name latitude and longitude',
  ],
  [
    { columns: { ...COLUMNS, date: undefined } },
    'columns must name date or year',
  ],
  [
    { columns: { ...COLUMNS, severity: undefined } },
    'columns must name severity or killedCount',
  ],
  [{ severityCodes: undefined }, 'severityCodes must be set'],
  [
    { severityCodes: { fatal: 'K', slight: 'k' } },
    'severityCodes must list each code once',
  ],
  [
    { injuryColumns: { id: 'Id', severity: 'Level' } },
    'injuryColumns, casualties and vehicles need an id column',
  ],
  [{ attribution: ' ' }, 'attribution: Too small'],
])('rejects a mapping with %j', async (overrides, expectedCause) => {
  await expect(loadCrashFormat(writeMapping(overrides))).rejects.toThrow(
    `mapping.json: ${expectedCause}`,
  );
});

it('reports the path of a mapping that is not valid JSON', async () => {
  await expect(
    loadCrashFormat(writeInputFile('{', 'mapping.json')),
  ).rejects.toThrow('mapping.json: ');
});

it('lists the formats for an unknown name', async () => {
  await expect(loadCrashFormat('switrs')).rejects.toThrow(
    'format must be stats19, datasf',
  );
});
