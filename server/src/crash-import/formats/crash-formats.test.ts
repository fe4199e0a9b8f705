import { describe, expect, it } from 'vitest';
import type { CrashReading } from '../reading/read-crashes';
import {
  createDataSfRow,
  type CsvRow,
  listSeverities,
  readCsv,
} from '../testing/crash-builders';
import { writeInputFile } from '../testing/input-files';
import { getSeverityDetail } from './crash-format';
import { CRASH_FORMATS } from './crash-formats';

/** Renders `template` once per item of `values`, replacing `#` with a 1-based id and `$` with the item. */
function formatLines(template: string, values: (string | number)[]): string {
  return values
    .map(
      (value, index) =>
        `${template.replace('#', String(index + 1)).replace('$', String(value))}\n`,
    )
    .join('');
}

describe('STATS19', () => {
  const options = { format: CRASH_FORMATS.stats19, regionCode: 'GB' } as const;

  it.each([
    'Accident_Index,Longitude,Latitude,Accident_Severity,Date',
    'accident_index,longitude,latitude,accident_severity,date',
    'collision_index,longitude,latitude,collision_severity,date',
  ])('reads the same records under the header %s', async (header) => {
    const reading = await readCsv(
      `${header}\n${formatLines('202401T#,-0.2,51.5,$,25/01/2024', [1, 2, 3])}`,
      options,
    );

    expect(reading.crashes).toMatchObject(
      ['fatal', 'serious', 'slight'].map((severity) => ({
        lat: 51.5,
        lon: -0.2,
        severity,
      })),
    );
  });

  it.each([-1, 0])('accepts longitude %d', async (longitude) => {
    const row = {
      collision_index: 'a',
      longitude,
      latitude: 51.5,
      collision_severity: 3,
      date: '25/01/2024',
    };

    expect((await readCsv([row], options)).crashes).toMatchObject([
      { lon: longitude },
    ]);
  });
});

describe('DataSF', () => {
  it('maps each severity label', async () => {
    const labels = [
      'Fatal',
      'Injury (Severe)',
      'Injury (Other Visible)',
      'Injury (Complaint of Pain)',
      'Medical',
    ];

    const reading = await readCsv(
      labels.map((label) => createDataSfRow({ collision_severity: label })),
    );

    expect(listSeverities(reading)).toEqual([
      'fatal',
      'serious',
      'slight',
      'slight',
    ]);
  });
});

describe('CCRS', () => {
  const header =
    'Collision Id,Crash Date Time,\tIsDeleted,\tNumberInjured,\tNumberKilled, Latitude,Longitude\n';

  /** Each item of `states` is the CSV text of `IsDeleted`, `NumberInjured` and `NumberKilled`. Ids start at 1. */
  function readCcrs(
    states: string[],
    injuryLines: string[],
  ): Promise<CrashReading> {
    return readCsv(
      header + formatLines('#,1/12/2024 3:10:00 PM,$,38.58,-121.49', states),
      {
        format: CRASH_FORMATS.ccrs,
        injuryFiles: [
          writeInputFile(
            ['CollisionId, ExtentOfInjuryCode', ...injuryLines].join('\n'),
          ),
        ],
      },
    );
  }

  it('uses the worst code in the injury file as the severity', async () => {
    const reading = await readCcrs(
      ['False,3,0', 'False,1,1', 'False,1,0'],
      [
        '1,PossibleInjury',
        '1,SuspectSerious',
        '1,',
        '2,Fatal',
        '2,SuspectMinor',
        '3,OtherVisibleInactive',
      ],
    );

    expect(listSeverities(reading)).toEqual(['serious', 'fatal', 'slight']);
  });

  it('joins ids that were saved as decimals', async () => {
    expect(
      listSeverities(await readCcrs(['False,1,0'], ['1.0,SuspectSerious'])),
    ).toEqual(['serious']);
  });

  it('skips deleted and damage-only rows', async () => {
    const { rows } = await readCcrs(
      ['True,1,0', 'False,0,0', 'False,1,0'],
      ['1,Fatal', '2,', '3,PossibleInjury'],
    );

    expect(rows.skippedCounts).toEqual({ deleted: 1, noInjury: 1 });
  });

  it('uses the casualty counts of a crash that is absent from the injury file', async () => {
    expect(
      listSeverities(await readCcrs(['False,0,1', 'False,2,0'], [])),
    ).toEqual(['fatal', 'slight']);
  });

  it("rejects another year's injury file", async () => {
    await expect(
      readCcrs(Array<string>(5).fill('False,1,0'), ['900,Fatal']),
    ).rejects.toThrow(
      '5 injury crashes of 2024 are absent from the --injuries files',
    );
  });

  it('rejects an import without --injuries', async () => {
    await expect(
      readCsv(header, { format: CRASH_FORMATS.ccrs }),
    ).rejects.toThrow('pass it as --injuries');
  });
});

describe('FARS', () => {
  const options = { format: CRASH_FORMATS.fars, regionCode: 'US-VA' } as const;

  function createFarsRow(overrides: CsvRow = {}): CsvRow {
    return {
      ST_CASE: 510001,
      MONTH: 1,
      YEAR: 2024,
      LATITUDE: 37.5,
      LONGITUD: -78,
      FATALS: 2,
      ...overrides,
    };
  }

  it.each<CsvRow>([
    { LATITUDE: '77.7777' },
    { LATITUDE: '88.88880000' },
    { LATITUDE: '99.999900' },
    { LONGITUD: '777.77770000' },
    { LONGITUD: '888.8888' },
    { LONGITUD: '999.99990' },
  ])('treats %j as missing', async (cells) => {
    const { rows } = await readCsv(
      [createFarsRow(), createFarsRow({ ST_CASE: 2, ...cells })],
      options,
    );

    expect(rows.skippedCounts).toEqual({ missingCoordinates: 1 });
  });

  it('accepts longitude -77.7777', async () => {
    const { crashes } = await readCsv(
      [createFarsRow({ LONGITUD: '-77.77770000' })],
      options,
    );

    expect(crashes).toMatchObject([{ lon: -77.7777, severity: 'fatal' }]);
  });

  it('distinguishes equal case numbers of different years', async () => {
    const { crashes } = await readCsv(
      [createFarsRow({ YEAR: 2023 }), createFarsRow({ YEAR: 2024 })],
      options,
    );

    expect(crashes).toHaveLength(2);
  });
});

describe('NYC', () => {
  it('derives the severity from the casualty counts, counting each crash once', async () => {
    const header =
      'COLLISION_ID,CRASH DATE,LATITUDE,LONGITUDE,NUMBER OF PERSONS INJURED,NUMBER OF PERSONS KILLED\n';

    const reading = await readCsv(
      header +
        formatLines('#,03/31/2021,40.7,-73.9,$', ['3,2', '4,0', '0,0', '1,']),
      {
        format: CRASH_FORMATS.nyc,
        regionCode: 'US-NY',
      },
    );

    expect(listSeverities(reading)).toEqual(['fatal', 'slight', 'slight']);
  });
});

describe('TxDOT', () => {
  const options = { format: CRASH_FORMATS.txdot, regionCode: 'US-TX' } as const;
  const header =
    '"Crash ID","Crash Year","Crash Severity","Latitude","Longitude"\n';

  it('ignores a preamble and "No Data" cells', async () => {
    const preamble =
      '\uFEFF"All crash data, as reported"\n\n"Filters Applied:"\n"Crash Year Is 2024"\n\n\n';
    const lines = formatLines('"#","2024","K - FATAL INJURY",$', [
      '"32.78","-96.8"',
      '"No Data","No Data"',
    ]);

    expect(await readCsv(preamble + header + lines, options)).toEqual(
      await readCsv(header + lines.replaceAll('No Data', ''), options),
    );
  });

  it('maps each severity by the code before its label', async () => {
    const labels = [
      'K - KILLED',
      'A - SUSPECTED SERIOUS INJURY',
      'B – SUSPECTED MINOR INJURY',
      'C - POSSIBLE INJURY',
      'N - NOT INJURED',
      '99 - UNKNOWN',
      '95 - AUTONOMOUS',
    ];

    const reading = await readCsv(
      header + formatLines('#,2024,$,32.78,-96.8', labels),
      options,
    );

    expect(listSeverities(reading)).toEqual([
      'fatal',
      'serious',
      'slight',
      'slight',
    ]);
    expect(reading.rows.skippedCounts).toEqual({
      noInjury: 1,
      unknownSeverity: 2,
    });
  });
});

describe('PennDOT', () => {
  function readPennDot(
    decimalHeaders: string,
    levels: (string | number)[],
  ): Promise<CrashReading> {
    const header = `CRN,CRASH_YEAR,LATITUDE,LONGITUDE,${decimalHeaders},MAX_SEVERITY_LEVEL\n`;
    return readCsv(
      header +
        formatLines('#,2024,40 03:00.000,75 09:00.000,40.05,-75.15,$', levels),
      {
        format: CRASH_FORMATS.penndot,
        regionCode: 'US-PA',
      },
    );
  }

  it.each(['DEC_LATITUDE,DEC_LONGITUDE', 'DEC_LAT,DEC_LONG'])(
    'reads %s instead of the degrees-minutes text',
    async (decimalHeaders) => {
      expect((await readPennDot(decimalHeaders, [1])).crashes).toMatchObject([
        { lat: 40.05, lon: -75.15 },
      ]);
    },
  );

  it('maps each severity level', async () => {
    const reading = await readPennDot('DEC_LAT,DEC_LONG', [
      0,
      1,
      '2.0',
      3,
      4,
      8,
      9,
    ]);

    expect(listSeverities(reading)).toEqual([
      'fatal',
      'serious',
      'slight',
      'slight',
      'slight',
    ]);
  });
});

it.each([
  ['stats19', 'full'],
  ['ccrs', 'full'],
  ['nyc', 'noSeriousLevel'],
  ['fars', 'fatalOnly'],
] as const)(
  'returns for format %s the severityDetail %s',
  (name, expectedDetail) => {
    expect(getSeverityDetail(CRASH_FORMATS[name])).toBe(expectedDetail);
  },
);
