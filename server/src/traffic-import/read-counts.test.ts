import { describe, expect, it } from 'vitest';
import { formatCsv } from '../crash-import/testing/crash-builders';
import {
  writeInputFile,
  writeJsonFile,
} from '../crash-import/testing/input-files';
import {
  type CountFileOptions,
  type CountReading,
  readCounts,
} from './read-counts';
import { createAadfRow } from './testing/count-builders';
import { loadTrafficFormat, TRAFFIC_FORMATS } from './traffic-format';

function readRows(
  rows: Parameters<typeof formatCsv>[0],
  overrides: Partial<CountFileOptions> = {},
): Promise<CountReading> {
  return readCounts({
    files: [writeInputFile(formatCsv(rows, ';'), 'counts.csv')],
    format: TRAFFIC_FORMATS.dft,
    regionCode: 'GB',
    ...overrides,
  });
}

describe('DfT files', () => {
  const YEARLY_ROWS = [2018, 2023, 2019].map((year) =>
    createAadfRow({ count_point_id: 7, year, all_motor_vehicles: year * 10 }),
  );

  it('returns the latest year of a count point', async () => {
    const { counts, rows } = await readRows(YEARLY_ROWS);

    expect(counts).toEqual([
      {
        roadName: 'A38',
        lat: 51.45123,
        lon: -2.58123,
        year: 2023,
        vehiclesPerDay: 20_230,
      },
    ]);
    expect(rows.skippedCounts).toEqual({ earlierYear: 2 });
  });

  it('returns the latest year within --years', async () => {
    const { counts } = await readRows(YEARLY_ROWS, {
      years: { firstYear: 2015, lastYear: 2019 },
    });

    expect(counts).toMatchObject([{ year: 2019 }]);
  });

  it('sums the directions of the by-direction file', async () => {
    const { counts } = await readRows([
      createAadfRow({
        count_point_id: 7,
        direction_of_travel: 'N',
        all_motor_vehicles: 4000,
      }),
      createAadfRow({
        count_point_id: 7,
        direction_of_travel: 'S',
        all_motor_vehicles: 4500,
      }),
    ]);

    expect(counts).toMatchObject([{ vehiclesPerDay: 8500 }]);
  });

  it('counts an identical row once', async () => {
    const row = createAadfRow({ all_motor_vehicles: 4000 });

    expect((await readRows([row, row])).counts).toMatchObject([
      { vehiclesPerDay: 4000 },
    ]);
  });

  it('rejects the file of raw hourly counts', async () => {
    const rows = [7, 8].map((hour) =>
      createAadfRow({
        count_point_id: 7,
        direction_of_travel: 'N',
        hour,
        all_motor_vehicles: 100 * hour,
      }),
    );

    await expect(readRows(rows)).rejects.toThrow(
      'counts.csv, row 3: count point 7 has both 700 and 800 vehicles',
    );
  });

  it('returns a null roadName for the class letter of an unnumbered road', async () => {
    expect(
      (await readRows([createAadfRow({ road_name: 'U' })])).counts,
    ).toMatchObject([{ roadName: null }]);
  });

  it('replaces a NUL in roadName with a space', async () => {
    const { counts } = await readRows([
      createAadfRow({ road_name: 'Park\0Row' }),
    ]);

    expect(counts).toMatchObject([{ roadName: 'Park Row' }]);
  });

  it.each([
    [{ all_motor_vehicles: 0 }, 'missingCount'],
    [{ all_motor_vehicles: 'NULL' }, 'missingCount'],
    [{ year: '' }, 'missingYear'],
    [{ latitude: '' }, 'missingCoordinates'],
    [{ latitude: 54.6, longitude: -5.93 }, 'outsideRegion'],
  ])('skips a row with %j as %s', async (cells, expectedReason) => {
    const { rows } = await readRows([createAadfRow(), createAadfRow(cells)]);

    expect(rows.skippedCounts).toEqual({ [expectedReason]: 1 });
  });

  it('fails the rounded-coordinates check for 20 positions with two decimals', async () => {
    const rows = Array.from({ length: 20 }, () =>
      createAadfRow({ latitude: 51.45 }),
    );

    expect((await readRows(rows)).failedChecks).toMatchObject([
      { name: 'rounded-coordinates' },
    ]);
  });
});

describe('vehiclesPerDay', () => {
  it.each([
    ['12,345', 12_345],
    ['12 345', 12_345],
    ['12345.0', 12_345],
    ['12,345.5', 12_345.5],
    ['12345,5', 12_345.5],
  ])('parses %s as %d', async (text, expectedFlow) => {
    const { counts } = await readRows([
      createAadfRow({ all_motor_vehicles: text }),
    ]);

    expect(counts[0].vehiclesPerDay).toBe(expectedFlow);
  });

  it.each([
    ['12.345', 'is ambiguous'],
    ['-5', 'is not a number of vehicles per day'],
    ['4500000', 'is not a number of vehicles per day'],
  ])('rejects %s', async (text, expectedCause) => {
    await expect(
      readRows([createAadfRow({ all_motor_vehicles: text })]),
    ).rejects.toThrow(
      `row 2: column "all_motor_vehicles": "${text}" ${expectedCause}`,
    );
  });
});

describe('column mappings', () => {
  const columns = { latitude: 'Y', longitude: 'X', vehiclesPerDay: 'AADT' };
  const ROWS = [
    { Y: 38.58, X: -121.49, AADT: 900 },
    { Y: 38.59, X: -121.49, AADT: 1200 },
  ];

  it('reads a file without ids, years or road names', async () => {
    const format = await loadTrafficFormat(writeJsonFile({ columns }));

    const { counts } = await readRows(ROWS, { format, regionCode: 'US-CA' });

    expect(counts).toMatchObject([
      { vehiclesPerDay: 900, year: null },
      { vehiclesPerDay: 1200, year: null },
    ]);
  });

  it('rejects --years without a year column', async () => {
    const format = await loadTrafficFormat(writeJsonFile({ columns }));

    await expect(
      readRows(ROWS, { format, years: { firstYear: 2020, lastYear: 2024 } }),
    ).rejects.toThrow('--years requires columns.year');
  });

  it('rejects a mapping without vehiclesPerDay', async () => {
    const path = writeJsonFile({
      columns: { ...columns, vehiclesPerDay: undefined },
    });

    await expect(loadTrafficFormat(path)).rejects.toThrow(
      'columns.vehiclesPerDay',
    );
  });
});
