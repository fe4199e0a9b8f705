import { writeFile } from 'node:fs/promises';

import { Command, CommandRunner, Option } from 'nest-commander';

import type { RegionCode } from '@rules/regions';
import type { Bounds } from '@scoring';
import { parseRegionCode, parseYearRange } from '../file-import/parse-options';
import { createProgressPrinter } from '../file-import/progress';
import type { YearRange } from '../file-import/parse-date';
import { loadCrashFormat } from '../crash-import/formats/load-crash-format';
import { formatEvaluation, formatRoutesAsGeoJson } from './format-evaluation';
import { RouteEvaluationService } from './route-evaluation.service';

const DEFAULT_PAIR_COUNT = 200;

/**
 * `DEFAULT_SEED` differs from the seed of `calibrateERef`, so that evaluation and calibration share
 * no routes.
 */
const DEFAULT_SEED = 2;

interface EvaluateRoutesFlags {
  region: RegionCode;
  format: string;
  years: YearRange;
  testYears: YearRange;
  injuries?: string[];
  bounds?: Bounds;
  pairs?: number;
  seed?: number;
  geojson?: string;
}

@Command({
  name: 'evaluate-routes',
  arguments: '<files...>',
  description:
    'Route on the hotspots of earlier years and measure on the crashes of later years',
})
export class EvaluateRoutesCommand extends CommandRunner {
  constructor(private readonly evaluation: RouteEvaluationService) {
    super();
  }

  async run(files: string[], flags: EvaluateRoutesFlags): Promise<void> {
    const evaluation = await this.evaluation.evaluateRoutes({
      files,
      injuryFiles: flags.injuries,
      format: await loadCrashFormat(flags.format),
      regionCode: flags.region,
      years: flags.years,
      testYears: flags.testYears,
      bounds: flags.bounds,
      pairCount: flags.pairs ?? DEFAULT_PAIR_COUNT,
      seed: flags.seed ?? DEFAULT_SEED,
      onProgress: createProgressPrinter(),
    });
    process.stdout.write(formatEvaluation(evaluation));
    if (flags.geojson)
      await writeFile(
        flags.geojson,
        formatRoutesAsGeoJson(evaluation.comparisons),
      );
  }

  @Option({
    flags: '--region <code>',
    description: 'as for import-crashes',
    required: true,
  })
  parseRegion(text: string): RegionCode {
    return parseRegionCode(text);
  }

  @Option({
    flags: '--format <format>',
    description: 'as for import-crashes',
    required: true,
  })
  parseFormat(text: string): string {
    return text;
  }

  @Option({
    flags: '--injuries <file>',
    description: 'as for import-crashes',
  })
  parseInjuries(path: string, earlierPaths: string[] = []): string[] {
    return [...earlierPaths, path];
  }

  @Option({
    flags: '--years <range>',
    description: 'the years that form the hotspots',
    required: true,
  })
  parseYears(text: string): YearRange {
    return parseYearRange(text);
  }

  @Option({
    flags: '--test-years <range>',
    description: 'the later years that measure the routes',
    required: true,
  })
  parseTestYears(text: string): YearRange {
    return parseYearRange(text);
  }

  @Option({
    flags: '--bounds <west,south,east,north>',
    description: 'use only the crashes in this box',
  })
  parseBounds(text: string): Bounds {
    const values = text.split(',').map(parseFloat);
    const [west, south, east, north] = values;
    if (values.length === 4 && west < east && south < north)
      return { west, south, east, north };
    throw new Error(
      `--bounds must be west,south,east,north in degrees, received "${text}"`,
    );
  }

  @Option({
    flags: '--pairs <count>',
    description: `the number of trips; ${DEFAULT_PAIR_COUNT} by default`,
  })
  parsePairs(text: string): number {
    return parsePositiveInteger('--pairs', text);
  }

  @Option({
    flags: '--seed <integer>',
    description: `selects the sample of trips; ${DEFAULT_SEED} by default`,
  })
  parseSeed(text: string): number {
    return parsePositiveInteger('--seed', text);
  }

  @Option({
    flags: '--geojson <file>',
    description: 'also write the routes to this file',
  })
  parseGeoJson(path: string): string {
    return path;
  }
}

function parsePositiveInteger(flag: string, text: string): number {
  if (/^[1-9]\d{0,3}$/.test(text)) return Number(text);
  throw new Error(
    `${flag} must be an integer from 1 to 9999, received "${text}"`,
  );
}
