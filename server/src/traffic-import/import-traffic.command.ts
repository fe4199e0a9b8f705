import { Command, Option } from 'nest-commander';
import {
  formatCount,
  formatNote,
  formatRowCounts,
} from '../file-import/format-report';
import { enforceChecks, type FailedCheck } from '../file-import/import-check';
import type { YearRange } from '../file-import/parse-date';
import { parseYearRange } from '../file-import/parse-options';
import type { ProgressListener } from '../file-import/progress';
import {
  type PreparedImport,
  RegionImportCommand,
  type RegionImportFlags,
} from '../file-import/region-import.command';
import type { DatedTrafficCount } from '../road-graph/traffic-counts.repository';
import { readCounts } from './read-counts';
import { loadTrafficFormat } from './traffic-format';
import { TrafficImportService } from './traffic-import.service';

/**
 * `MIN_COUNT_POINT_RATIO` is the minimum ratio of the new number of count points to the number
 * currently stored.
 */
const MIN_COUNT_POINT_RATIO = 0.5;

interface ImportTrafficFlags extends RegionImportFlags {
  format: string;
  years?: YearRange;
}

@Command({
  name: 'import-traffic',
  arguments: '<files...>',
  description:
    "Replace a region's traffic counts with those of count files (.csv or .csv.gz)",
})
export class ImportTrafficCommand extends RegionImportCommand<ImportTrafficFlags> {
  constructor(private readonly traffic: TrafficImportService) {
    super();
  }

  protected async prepareImport(
    files: string[],
    { region: regionCode, format, years, allow }: ImportTrafficFlags,
    onProgress: ProgressListener,
  ): Promise<PreparedImport> {
    const { counts, rows, failedChecks } = await readCounts({
      files,
      format: await loadTrafficFormat(format),
      regionCode,
      years,
      onProgress,
    });
    const notes = enforceChecks(failedChecks, allow);
    onProgress('Matching count points to roads');
    const matchedCount = await this.traffic.countMatches(regionCode, counts);
    if (matchedCount === 0)
      notes.push(
        'the counts take effect once import-roads has been run for their area',
      );
    const currentCounts = await this.traffic.listCounts(regionCode);
    return {
      reportLines: [
        ...formatRowCounts(rows),
        `Count points on an imported road: ${formatCount(matchedCount)}`,
        ...notes.map(formatNote),
        `In service: ${describeCounts(currentCounts)}`,
        `This import: ${describeCounts(counts)}`,
      ],
      failedChecks: checkShrinkage(currentCounts.length, counts.length),
      save: async () => {
        await this.traffic.replaceCounts(regionCode, counts, onProgress);
        return `${regionCode} now has ${formatCount(counts.length)} count points`;
      },
    };
  }

  @Option({
    flags: '--format <format>',
    description:
      "dft (the Department for Transport's AADF file) or a .json column mapping",
    defaultValue: 'dft',
  })
  parseFormat(text: string): string {
    return text;
  }

  @Option({
    flags: '--years <range>',
    description:
      "use each count point's latest year in this range, such as 2015-2019",
  })
  parseYears(text: string): YearRange {
    return parseYearRange(text);
  }
}

function checkShrinkage(currentCount: number, newCount: number): FailedCheck[] {
  if (newCount >= MIN_COUNT_POINT_RATIO * currentCount) return [];
  return [
    {
      name: 'shrink',
      cause: `${formatCount(newCount)} count points would replace the ${formatCount(currentCount)} in service; pass all of the region's files to one command`,
    },
  ];
}

function describeCounts(counts: DatedTrafficCount[]): string {
  if (counts.length === 0) return 'none';
  const flows = counts
    .map(({ vehiclesPerDay }) => vehiclesPerDay)
    .sort((a, b) => a - b);
  const medianFlow = Math.round(flows[Math.floor(flows.length / 2)]);
  const years = [...new Set(counts.flatMap(({ year }) => year ?? []))];
  const period =
    years.length > 0 ? ` of ${Math.min(...years)}-${Math.max(...years)}` : '';
  return `${formatCount(counts.length)} count points${period}, with a median of ${formatCount(medianFlow)} vehicles a day`;
}
