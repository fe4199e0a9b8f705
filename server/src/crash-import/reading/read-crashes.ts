import type { RegionCode } from '@rules/regions';
import { getRegionBoundary } from '../coverage/region-boundary';
import type { Crash, CrashPeriod, YearRange } from '../crash';
import type { CrashFormat } from '../formats/crash-format';
import { comparePositions } from '../positions';
import { CrashCollector } from './crash-collector';
import { CrashRowParser } from './crash-row-parser';
import { removeGeocoderDefaults } from './geocoder-defaults';
import type { ProgressListener } from './input-file';
import { readInjuries } from './read-injuries';
import { readTable } from './read-table';
import type { RowTally } from './row-tally';

export interface CrashFileOptions {
  files: string[];
  injuryFiles?: string[];
  format: CrashFormat;
  regionCode: RegionCode;
  years: YearRange;
  onProgress?: ProgressListener;
}

export interface CrashReading {
  /** Ordered by position, so that later steps do not depend on the order of rows or files. */
  crashes: Crash[];
  period: CrashPeriod;
  rows: RowTally;
  notes: string[];
}

/** Streams the files and returns the located injury crashes of the region and years. */
export async function readCrashes(
  options: CrashFileOptions,
): Promise<CrashReading> {
  const {
    files,
    injuryFiles = [],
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
  });
  for (const path of files) {
    await readTable(path, {
      ...parser.layout,
      missingValues: format.missingValues,
      onProgress,
      onRow: (row) => collector.addRow(row),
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
  return { crashes, period: months.getPeriod(), rows, notes };
}
