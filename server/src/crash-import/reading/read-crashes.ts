import type { RegionCode } from '@rules/regions';
import type { FailedCheck } from '../../file-import/import-check';
import type { YearRange } from '../../file-import/parse-date';
import type { ProgressListener } from '../../file-import/progress';
import { readTable } from '../../file-import/read-table';
import type { RowCounter } from '../../file-import/row-counter';
import { getRegionBoundary } from '../coverage/region-boundary';
import type { Crash, CrashPeriod } from '../crash';
import type { CrashFormat } from '../formats/crash-format';
import {
  type DetailFiles,
  readDetailFiles,
} from '../patterns/read-detail-files';
import { comparePositions } from '../positions';
import { CrashCollector } from './crash-collector';
import { CrashRowParser } from './crash-row-parser';
import { removeGeocoderDefaults } from './geocoder-defaults';
import { readInjuries } from './read-injuries';

export interface CrashFileOptions {
  files: string[];
  injuryFiles?: string[];
  detailFiles?: DetailFiles;
  format: CrashFormat;
  regionCode: RegionCode;
  years: YearRange;
  onProgress?: ProgressListener;
}

export interface CrashReading {
  /**
   * `crashes` is sorted by `comparePositions`, so that the dataset is independent of the order of
   * rows and files.
   */
  crashes: Crash[];
  period: CrashPeriod;
  rows: RowCounter;
  notes: string[];
  failedChecks: FailedCheck[];
}

/** Returns the injury crashes in `options.files` that are inside `regionCode` and `years`. */
export async function readCrashes(
  options: CrashFileOptions,
): Promise<CrashReading> {
  const {
    files,
    injuryFiles = [],
    detailFiles = {},
    format,
    regionCode,
    years,
    onProgress,
  } = options;
  const injuries = await readInjuries(injuryFiles, format, onProgress);
  const parser = new CrashRowParser(format);
  const boundary = getRegionBoundary(regionCode);
  const collector = new CrashCollector({
    format,
    parser,
    years,
    boundary,
    injuries,
    patternFlagsById: await readDetailFiles(detailFiles, format, onProgress),
  });
  for (const path of files) {
    await readTable(path, {
      ...parser.layout,
      missingValues: format.missingValues,
      onProgress,
      onRow: (row) => collector.addRow(path, row),
    });
  }

  const { rows, months } = collector;
  const { crashes, defaults } = removeGeocoderDefaults(
    collector.crashes.sort(comparePositions),
  );
  const notes = months.listNotes();
  for (const { lat, lon, crashCount, roadCount } of defaults) {
    rows.addSkipped('geocoderDefault', crashCount);
    notes.push(
      `${lat}, ${lon} is a geocoder default and is excluded: ${crashCount} crashes on ${roadCount} roads`,
    );
  }
  rows.assertAnyUsed(files);
  injuries?.assertNoYearMissing();
  const failedChecks = collector.listFailedChecks();
  return { crashes, period: months.getPeriod(), rows, notes, failedChecks };
}
