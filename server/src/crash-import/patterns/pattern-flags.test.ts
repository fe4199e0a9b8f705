import { describe, expect, it } from 'vitest';
import type { PatternFlags } from '../crash';
import { CRASH_FORMATS } from '../formats/crash-formats';
import { loadCrashFormat } from '../formats/load-crash-format';
import type { CrashReading } from '../reading/read-crashes';
import { createDataSfRow, readCsv } from '../testing/crash-builders';
import { writeInputFile, writeJsonFile } from '../testing/input-files';
import { describePatternRecords } from './describe-pattern-records';

const CASUALTY_HEADER = 'collision_index,casualty_type\n';
const VEHICLE_HEADER =
  'collision_index,vehicle_type,vehicle_manoeuvre,first_point_of_impact\n';

function listKinds({ crashes }: CrashReading): string[] {
  const flags = crashes[0].patternFlags ?? {};
  return Object.keys(flags).filter((kind) => flags[kind as keyof PatternFlags]);
}

/** Reads one collision with id `a`. */
function readStats19({
  casualties,
  vehicles,
}: {
  casualties?: string;
  vehicles?: string;
}): Promise<CrashReading> {
  const row = {
    collision_index: 'a',
    longitude: -0.2,
    latitude: 51.5,
    collision_severity: 3,
    date: '25/01/2024',
  };
  return readCsv([row], {
    format: CRASH_FORMATS.stats19,
    regionCode: 'GB',
    detailFiles: {
      casualties: casualties ? [writeInputFile(casualties)] : [],
      vehicles: vehicles ? [writeInputFile(vehicles)] : [],
    },
  });
}

describe('DataSF', () => {
  it.each([
    [
      { dph_col_grp_description: 'Vehicle-Bicycle-Pedestrian' },
      ['pedestrian', 'cyclist'],
    ],
    [{ party2_move_pre_acc: 'Making Left Turn' }, ['turnAcrossTraffic']],
    [{ party1_move_pre_acc: 'Making Right Turn' }, []],
    [{ type_of_collision: 'REAR END' }, ['rearEnd']],
  ])('flags a row with %j as %j', async (cells, expectedKinds) => {
    expect(listKinds(await readCsv([createDataSfRow(cells)]))).toEqual(
      expectedKinds,
    );
  });

  it('records no kind for a file without the pattern columns', async () => {
    expect(
      (await readCsv([createDataSfRow()])).crashes[0].patternFlags,
    ).toEqual({});
  });

  it('rejects --vehicles', async () => {
    await expect(
      readCsv([createDataSfRow()], { detailFiles: { vehicles: ['v.csv'] } }),
    ).rejects.toThrow('DataSF has no vehicles file; remove --vehicles');
  });
});

describe('STATS19', () => {
  it('flags a crash when any of its casualties is a pedestrian', async () => {
    expect(
      listKinds(
        await readStats19({ casualties: `${CASUALTY_HEADER}a,0\na,9\nb,1` }),
      ),
    ).toEqual(['pedestrian']);
  });

  it.each([
    ['a pedal cycle', 'a,1,19,1', ['cyclist']],
    ['a right turn', 'a,9,9,1', ['turnAcrossTraffic']],
    ['a left turn', 'a,9,7,1', []],
    ['a slowing car hit from behind', 'a,9,4,2', ['rearEnd']],
    ['a reversing car and a slowing one', 'a,9,1,2\na,9,4,1', []],
  ])('reads a vehicle file with %s', async (_, lines, expectedKinds) => {
    expect(
      listKinds(await readStats19({ vehicles: VEHICLE_HEADER + lines })),
    ).toEqual(expectedKinds);
  });

  it('rejects a vehicle file passed as --casualties', async () => {
    await expect(
      readStats19({ casualties: `${VEHICLE_HEADER}a,9,9,1` }),
    ).rejects.toThrow('the header lacks these columns: casualty_type');
  });

  it("reports a kind as unrecorded for another year's vehicle file", async () => {
    const { crashes } = await readStats19({
      vehicles: `${VEHICLE_HEADER}z,9,9,1`,
    });

    expect(describePatternRecords(crashes, CRASH_FORMATS.stats19)).toContain(
      'patterns from --vehicles are incomplete: the files record cyclist for 0, turnAcrossTraffic for 0, rearEnd for 0 of 1 crashes',
    );
  });
});

it('reads counts and codes through the patterns of a mapping', async () => {
  const format = await loadCrashFormat(
    writeJsonFile({
      ...CRASH_FORMATS.datasf,
      patterns: {
        pedestrian: { Peds: '>0' },
        cyclist: { Bikes: '>0' },
        rearEnd: { Manner: [1, 2] },
      },
    }),
  );

  const reading = await readCsv(
    [createDataSfRow({ Peds: 2, Bikes: 0, Manner: '02' })],
    { format },
  );

  expect(listKinds(reading)).toEqual(['pedestrian', 'rearEnd']);
});
