import { describe, expect, it } from 'vitest';
import { TEST_ORIGIN } from '@scoring/testing/builders';
import {
  createDataSfRow,
  type CsvRow,
  formatCsv,
  listSeverities,
  readCsv,
} from '../testing/crash-builders';
import { writeInputFile } from '../testing/input-files';

function createRowsOn(date: string, rowCount: number): CsvRow[] {
  return Array.from({ length: rowCount }, () =>
    createDataSfRow({ collision_datetime: date }),
  );
}

function createRowsOnRoads(roadNames: string[], rowCount: number): CsvRow[] {
  return Array.from({ length: rowCount }, (_, index) =>
    createDataSfRow({
      tb_latitude: 38.6,
      primary_rd: roadNames[index % roadNames.length],
    }),
  );
}

describe('skipped rows', () => {
  it.each<[string, CsvRow, string]>([
    ['at 0,0', { tb_latitude: 0, tb_longitude: 0 }, 'missingCoordinates'],
    [
      'with blank coordinates',
      { tb_latitude: '', tb_longitude: '' },
      'missingCoordinates',
    ],
    ['with one blank coordinate', { tb_longitude: ' ' }, 'missingCoordinates'],
    [
      'with NULL coordinates',
      { tb_latitude: 'NULL', tb_longitude: 'NULL' },
      'missingCoordinates',
    ],
    [
      'in another state',
      { tb_latitude: 39.53, tb_longitude: -119.81 },
      'outsideRegion',
    ],
    ['with an unsigned longitude', { tb_longitude: 121.49 }, 'outsideRegion'],
    [
      'before the years',
      { collision_datetime: '12/31/2019 11:59:00 PM' },
      'outsideYears',
    ],
    [
      'after the years',
      { collision_datetime: '01/01/2025 12:00:00 AM' },
      'outsideYears',
    ],
    ['without a date', { collision_datetime: '' }, 'missingDate'],
    ['without a severity', { collision_severity: '' }, 'unknownSeverity'],
  ])('skips and counts a row %s', async (_, cells, expectedReason) => {
    const { crashes, rows } = await readCsv([
      createDataSfRow(),
      createDataSfRow(cells),
    ]);

    expect(crashes).toHaveLength(1);
    expect(rows.skippedCounts).toEqual({ [expectedReason]: 1 });
  });

  it('rejects files without a usable row with the count of each skip reason', async () => {
    await expect(readCsv(createRowsOn('01/01/2010', 2))).rejects.toThrow(
      'crashes.csv: no usable row (read: 2; outside the years: 2)',
    );
  });
});

describe('ids', () => {
  it('compares ids as text', async () => {
    const ids = [
      '201801T266389',
      '201801T266390',
      '0123',
      '123',
      '1E5',
      '100000',
    ];

    const { crashes } = await readCsv(
      ids.map((id) => createDataSfRow({ case_id_pkey: id })),
    );

    expect(crashes).toHaveLength(ids.length);
  });

  it('counts an id that is repeated in another file once', async () => {
    const content = formatCsv([
      createDataSfRow({ case_id_pkey: '201801T266389' }),
    ]);

    const { rows } = await readCsv('', {
      files: [writeInputFile(content), writeInputFile(content)],
    });

    expect(rows.usedCount).toBe(1);
    expect(rows.skippedCounts).toEqual({ repeatedId: 1 });
  });

  it('keeps the worst severity of a repeated id', async () => {
    const reading = await readCsv([
      createDataSfRow({ case_id_pkey: 'a' }),
      createDataSfRow({ case_id_pkey: 'a', collision_severity: 'Fatal' }),
    ]);

    expect(listSeverities(reading)).toEqual(['fatal']);
  });

  it('uses the row that has coordinates when an id is repeated', async () => {
    const { crashes } = await readCsv([
      createDataSfRow({ case_id_pkey: 'a', tb_latitude: '' }),
      createDataSfRow({ case_id_pkey: 'a' }),
    ]);

    expect(crashes).toMatchObject([TEST_ORIGIN]);
  });

  it('does not treat blank ids as duplicates', async () => {
    const row = createDataSfRow({ case_id_pkey: '' });

    expect((await readCsv([row, row])).crashes).toHaveLength(2);
  });
});

describe('geocoder defaults', () => {
  it('excludes and reports 200 crashes with 24 road names at one coordinate', async () => {
    const streets = Array.from({ length: 24 }, (_, index) => `STREET ${index}`);

    const { crashes, rows, notes } = await readCsv([
      createDataSfRow(),
      ...createRowsOnRoads(streets, 200),
    ]);

    expect(crashes).toMatchObject([TEST_ORIGIN]);
    expect(rows.skippedCounts).toEqual({ geocoderDefault: 200 });
    expect(notes).toContain(
      '38.6, -121.49 is a geocoder default and is excluded: 200 crashes on 24 roads',
    );
  });

  it('keeps a junction whose 200 crashes share a coordinate', async () => {
    const spellings = [
      'MARKET ST',
      'Market St.',
      'MARKET STREET',
      '6TH ST',
      '06TH ST',
      'TAYLOR ST',
      'GOLDEN GATE AVE',
      '',
    ];

    expect(
      (await readCsv(createRowsOnRoads(spellings, 200))).crashes,
    ).toHaveLength(200);
  });
});

describe('period', () => {
  it('excludes years without rows from periodYears at a mean of 24 rows per year', async () => {
    const { period, notes } = await readCsv([
      ...createRowsOn('06/01/2021', 60),
      ...createRowsOn('06/01/2023', 60),
    ]);

    expect(period).toEqual({ firstYear: 2021, lastYear: 2023, periodYears: 2 });
    expect(notes).toContain('2022 has no rows and is left out of the period');
  });

  it('includes years without rows in periodYears when the file has 3 rows', async () => {
    const { period } = await readCsv(createRowsOn('06/01/2021', 3));

    expect(period).toEqual({ firstYear: 2020, lastYear: 2024, periodYears: 5 });
  });

  it('reports an incomplete year', async () => {
    const { notes } = await readCsv(createRowsOn('01/15/2024', 300), {
      years: { firstYear: 2024, lastYear: 2024 },
    });

    expect(notes).toEqual([
      '2024 has rows in only 1 of 12 months, but counts as a whole year',
    ]);
  });
});

describe('invalid cells', () => {
  it.each<[CsvRow, string]>([
    [
      { tb_latitude: '38 34:48.0' },
      'column "tb_latitude": "38 34:48.0" is not in decimal degrees',
    ],
    [
      { tb_latitude: '0x26' },
      'column "tb_latitude": "0x26" is not in decimal degrees',
    ],
    [
      { collision_severity: 'Grave' },
      'column "collision_severity": "Grave" is not a severity code',
    ],
    [
      { collision_datetime: 'soon' },
      'column "collision_datetime": "soon" is not a date',
    ],
    [
      { case_id_pkey: '2.02201E+12' },
      'column "case_id_pkey": "2.02201E+12" is an id that a spreadsheet rounded',
    ],
  ])('names the file, row and cause for %j', async (cells, expectedCause) => {
    await expect(
      readCsv([createDataSfRow(), createDataSfRow(cells)]),
    ).rejects.toThrow(`crashes.csv, row 3: ${expectedCause}`);
  });
});
