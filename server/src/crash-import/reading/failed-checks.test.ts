import { describe, expect, it } from 'vitest';
import type { FailedCheck } from '../../file-import/import-check';
import { createSeededRandom } from '../seeded-random';
import {
  createDataSfRow,
  type CsvRow,
  formatCsv,
  readCsv,
} from '../testing/crash-builders';
import { writeInputFile } from '../testing/input-files';

const ALL_YEARS = [2020, 2021, 2022, 2023, 2024];
const getRandom = createSeededRandom(1);

interface CityOptions {
  lat?: number;
  years?: number[];
  monthCount?: number;
  rowsPerYear?: number;
  decimals?: [lat: number, lon: number];
}

/** Creates crashes on random dates, within 0.05° north and east of `lat`, -121.49. */
function createCityRows(options: CityOptions = {}): CsvRow[] {
  const {
    lat = 38.51,
    years = ALL_YEARS,
    monthCount = 12,
    rowsPerYear = 100,
    decimals = [6, 6],
  } = options;
  return years.flatMap((year) =>
    Array.from({ length: rowsPerYear }, () =>
      createDataSfRow({
        tb_latitude: (lat + 0.05 * getRandom()).toFixed(decimals[0]),
        tb_longitude: (-121.49 + 0.05 * getRandom()).toFixed(decimals[1]),
        collision_datetime: `${year}-${Math.ceil(monthCount * getRandom())}-15`,
      }),
    ),
  );
}

async function listFailedChecks(
  rowsByFileName: Record<string, CsvRow[]>,
): Promise<FailedCheck[]> {
  const files = Object.entries(rowsByFileName).map(([fileName, rows]) =>
    writeInputFile(formatCsv(rows), fileName),
  );
  return (await readCsv('', { files })).failedChecks;
}

describe('uneven-years', () => {
  it('fails with the name of the file whose city has one of five years', async () => {
    const failedChecks = await listFailedChecks({
      'south.csv': createCityRows(),
      'north.csv': createCityRows({ lat: 39.51, years: [2024] }),
    });

    expect(failedChecks).toEqual([
      {
        name: 'uneven-years',
        cause: expect.stringMatching(
          /^[^,]*north\.csv: the 100 crashes .* only 1 of the import's 5 years \(2024\)/,
        ),
      },
    ]);
  });

  it('fails when a city lacks one year in a concatenated file', async () => {
    const rows = [
      ...createCityRows(),
      ...createCityRows({ lat: 39.51, years: ALL_YEARS.slice(1) }),
    ];

    expect(await listFailedChecks({ 'all.csv': rows })).toMatchObject([
      { name: 'uneven-years' },
    ]);
  });

  it('fails when a city has three months of the only year', async () => {
    const failedChecks = await listFailedChecks({
      'south.csv': createCityRows({ years: [2024] }),
      'north.csv': createCityRows({ lat: 39.51, years: [2024], monthCount: 3 }),
    });

    expect(failedChecks[0].cause).toContain(
      "3 of the import's 12 months (2024-01 to 2024-03)",
    );
  });

  it('passes for one file per year', async () => {
    const files = ALL_YEARS.map(
      (year) => [`${year}.csv`, createCityRows({ years: [year] })] as const,
    );

    expect(await listFailedChecks(Object.fromEntries(files))).toEqual([]);
  });

  it('passes for a village with four crashes in one year', async () => {
    const rows = [
      ...createCityRows(),
      ...createCityRows({ lat: 39.51, years: [2024], rowsPerYear: 4 }),
    ];

    expect(await listFailedChecks({ 'all.csv': rows })).toEqual([]);
  });
});

describe('rounded-coordinates', () => {
  it.each<[number, number]>([
    [2, 2],
    [3, 3],
    [4, 3],
  ])('fails with the file name for %d and %d decimals', async (...decimals) => {
    const failedChecks = await listFailedChecks({
      'original.csv': createCityRows(),
      'saved.csv': createCityRows({ decimals }),
    });

    expect(failedChecks).toEqual([
      {
        name: 'rounded-coordinates',
        cause: expect.stringContaining(
          'saved.csv: 500 of 500 positions are rounded',
        ),
      },
    ]);
  });

  it('fails when the coordinates of one year in a file are rounded', async () => {
    const rows = [
      ...createCityRows({ years: ALL_YEARS.slice(1) }),
      ...createCityRows({ years: [2020], decimals: [2, 2] }),
    ];

    expect(await listFailedChecks({ 'all.csv': rows })).toMatchObject([
      { name: 'rounded-coordinates' },
    ]);
  });

  it('passes for coordinates with four decimals', async () => {
    expect(
      await listFailedChecks({
        'all.csv': createCityRows({ decimals: [4, 4] }),
      }),
    ).toEqual([]);
  });
});

describe('reused-ids', () => {
  function numberRows(rows: CsvRow[]): CsvRow[] {
    return rows.map((row, index) => ({ ...row, case_id_pkey: index + 1 }));
  }

  it('fails when the crash ids of two cities both start at 1', async () => {
    const failedChecks = await listFailedChecks({
      'south.csv': numberRows(createCityRows()),
      'north.csv': numberRows(createCityRows({ lat: 39.51 })),
    });

    expect(failedChecks).toEqual([
      {
        name: 'reused-ids',
        cause: expect.stringContaining(
          'north.csv: 500 rows have the id of a crash at another position',
        ),
      },
    ]);
  });

  it('passes when a file repeats the rows of another', async () => {
    const rows = createCityRows();

    expect(
      await listFailedChecks({
        'all.csv': rows,
        'part.csv': rows.slice(0, 300),
      }),
    ).toEqual([]);
  });
});
