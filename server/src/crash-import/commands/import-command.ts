import { CommandRunner, Option } from 'nest-commander';
import type { RegionCode } from '@rules/regions';
import type { CrashSource } from '../../regions/region-dataset';
import type { BuiltDataset, DatasetOptions } from '../dataset-builder.service';
import type { DatasetWriterService } from '../dataset-writer.service';
import { formatImportReport } from './import-report';
import {
  parseCoverage,
  parseNonBlankText,
  parseERef,
  parseRegionCode,
} from './parse-options';
import { createProgressPrinter } from '../../file-import/progress';

export interface ImportFlags {
  region: RegionCode;
  coverage: string;
  eRef?: number;
  attribution?: string;
  includesMotorways?: boolean;
  dryRun?: boolean;
}

export interface SourcedDataset extends BuiltDataset {
  source: Omit<CrashSource, 'omitsMotorways' | 'coversWholeRegion'>;
}

/** Base class with the options and `run` method of `import-crashes` and `import-hotspots`. */
export abstract class ImportCommand<
  Flags extends ImportFlags,
> extends CommandRunner {
  constructor(private readonly writer: DatasetWriterService) {
    super();
  }

  async run(files: string[], flags: Flags): Promise<void> {
    const {
      region: regionCode,
      coverage,
      eRef,
      includesMotorways,
      dryRun,
    } = flags;
    const onProgress = createProgressPrinter();
    const dataset = await this.buildDataset(
      { files, regionCode, coverage, eRef, includesMotorways, onProgress },
      flags,
    );
    const source = {
      ...dataset.source,
      omitsMotorways: dataset.motorways?.verdict === 'omitted',
      coversWholeRegion: coverage === 'region',
    };
    const fingerprint = dryRun
      ? null
      : await this.writer.replaceDataset({ ...dataset, source }, onProgress);
    process.stdout.write(formatImportReport(dataset, fingerprint));
  }

  protected abstract buildDataset(
    options: DatasetOptions,
    flags: Flags,
  ): Promise<SourcedDataset>;

  @Option({
    flags: '--region <code>',
    description: 'GB or a state, such as US-CA',
    required: true,
  })
  parseRegion(text: string): RegionCode {
    return parseRegionCode(text);
  }

  @Option({
    flags: '--coverage <area>',
    description:
      'the area that the data describes: region, hull or a .geojson file',
    required: true,
  })
  parseCoverage(text: string): string {
    return parseCoverage(text);
  }

  @Option({
    flags: '--e-ref <exposure>',
    description: 'the reference exposure, instead of calibrating it',
  })
  parseERef(text: string): number {
    return parseERef(text);
  }

  @Option({
    flags: '--attribution <text>',
    description: "the publisher's credit, shown in the app",
  })
  parseAttribution(text: string): string {
    return parseNonBlankText('--attribution', text);
  }

  @Option({
    flags: '--includes-motorways',
    description:
      'the source records motorway crashes, so the import needs no roads',
  })
  parseIncludesMotorways(): boolean {
    return true;
  }

  @Option({
    flags: '--dry-run',
    description: 'print the report and change nothing',
  })
  parseDryRun(): boolean {
    return true;
  }
}
