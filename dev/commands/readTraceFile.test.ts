import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readTraceFile } from './readTraceFile';

const HEADER = 'ts,latitude,longitude,accuracy,sensed_speed,bearing,altitude';
const ROW = '1700000000,51.5,-0.1,8,12.5,,3';
const directory = mkdtempSync(path.join(tmpdir(), 'fairmile-trace-'));

function readTrace(text: string) {
  const filePath = path.join(directory, 'trace.csv');
  writeFileSync(filePath, text);
  return readTraceFile(filePath);
}

afterAll(() => rmSync(directory, { recursive: true }));

describe('readTraceFile', () => {
  it('converts fractional seconds to whole milliseconds', () => {
    expect(
      readTrace(`${HEADER}\n1700000000.9996,51.5,-0.1,8,12.5,90,3\n`),
    ).toEqual([
      {
        ts: 1_700_000_001_000,
        lat: 51.5,
        lon: -0.1,
        accuracyM: 8,
        speedMps: 12.5,
        bearingDeg: 90,
      },
    ]);
  });

  it('parses a blank or non-numeric speed and bearing as null', () => {
    expect(
      readTrace(`${HEADER}\n1700000000,51.5,-0.1,8,,null,3`),
    ).toMatchObject([{ speedMps: null, bearingDeg: null }]);
  });

  it.each([
    ['a BOM', `\uFEFF${HEADER}\n${ROW}`],
    ['mixed line endings', `${HEADER}\r\n${ROW}\n`],
    ['blank rows', `${HEADER}\n\n${ROW}\n,,,,,,\n`],
    ['upper-case headers', `${HEADER.toUpperCase()}\n${ROW}`],
    ['spaces in headers', `${HEADER.replace('_', ' ')}\n${ROW}`],
    ['semicolons', `${HEADER}\n${ROW}`.replaceAll(',', ';')],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  ])(
    'parses a file with %s to the same fixes as the canonical file',
    (_variation, text) => {
      expect(readTrace(text)).toEqual(readTrace(`${HEADER}\n${ROW}`));
    },
  );

  it.each([
    ['has no rows', HEADER],
    ['lacks the columns latitude, accuracy', 'ts,longitude\n1700000000,-0.1'],
    ['row 1: latitude must be a number', `${HEADER}\n1700000000,,-0.1,8,0,0,3`],
    [
      'latitude must be from -90 to 90',
      `${HEADER}\n1700000000,-122.4,37.8,8,0,0,3`,
    ],
    [
      'ts must be in Unix seconds',
      `${HEADER}\n1700000000000,51.5,-0.1,8,0,0,3`,
    ],
  ])('rejects a file with the error "%s"', (expectedMessage, text) => {
    expect(() => readTrace(text)).toThrow(expectedMessage);
  });
});
