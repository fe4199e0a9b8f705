import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readDataSet } from './dataSet';

const directory = mkdtempSync(path.join(tmpdir(), 'fairmile-data-set-'));
writeFileSync(path.join(directory, 'city.osm'), '');
writeFileSync(path.join(directory, 'crashes.csv'), '');
afterAll(() => rmSync(directory, { recursive: true }));

function writeDataSet(overrides: object): string {
  const filePath = path.join(directory, 'data-set.json');
  const defaults = {
    startPosition: { lat: 51.45, lon: -2.6 },
    roads: ['city.osm'],
    crashes: [],
  };
  writeFileSync(filePath, JSON.stringify({ ...defaults, ...overrides }));
  return filePath;
}

describe('readDataSet', () => {
  it('resolves paths against the directory of the file', () => {
    const dataSet = readDataSet(writeDataSet({ roads: ['city.osm'] }));

    expect(dataSet.roads).toEqual([path.join(directory, 'city.osm')]);
  });

  it('returns the options of a crashes entry unchanged', () => {
    const options = { region: 'GB', years: '2021-2025' };

    const dataSet = readDataSet(
      writeDataSet({ crashes: [{ files: ['crashes.csv'], options }] }),
    );

    expect(dataSet.crashes[0].options).toEqual(options);
  });

  it('resolves the path in a --vehicles option', () => {
    const crashes = [
      { files: ['crashes.csv'], options: { vehicles: 'crashes.csv' } },
    ];

    const dataSet = readDataSet(writeDataSet({ crashes }));

    expect(dataSet.crashes[0].options.vehicles).toBe(
      path.join(directory, 'crashes.csv'),
    );
  });

  it('rejects a roads path that does not exist', () => {
    const filePath = writeDataSet({ roads: ['missing.osm'] });

    expect(() => readDataSet(filePath)).toThrow(
      'roads.0: must be the path of an existing file',
    );
  });

  it('names the invalid field', () => {
    const filePath = writeDataSet({ startPosition: { lat: 95, lon: 0 } });

    expect(() => readDataSet(filePath)).toThrow('startPosition.lat: Too big');
  });
});
