import { Option } from 'nest-commander';
import { formatCount } from '../../file-import/format-report';
import {
  parseCoverage,
  parseERef,
  parseNonBlankText,
} from '../../file-import/parse-options';
import type { ProgressListener } from '../../file-import/progress';
import {
  type PreparedImport,
  RegionImportCommand,
  type RegionImportFlags,
} from '../../file-import/region-import.command';
import type { HotspotsService } from '../../hotspots/hotspots.service';
import type { CrashSource } from '../../regions/region-dataset';
import { checkShrinkage } from '../check-shrinkage';
import type { BuiltDataset, DatasetOptions } from '../dataset-builder.service';
import type { DatasetWriterService } from '../dataset-writer.service';
import { formatImportReport } from './import-report';

export interface DatasetImportFlags extends RegionImportFlags {
  coverage: string;
  eRef?: number;
  attribution?: string;
  includesMotorways?: boolean;
}

export interface SourcedDataset extends BuiltDataset {
  source: Omit<CrashSource, 'omitsMotorways' | 'coversWholeRegion'>;
}

/**
 * `DatasetImportCommand` is the base class of the `import-crashes` and `import-hotspots` commands.
 */
export abstract class DatasetImportCommand<
  Flags extends DatasetImportFlags,
> extends RegionImportCommand<Flags> {
  constructor(
    private readonly writer: DatasetWriterService,
    private readonly hotspots: HotspotsService,
  ) {
    super();
  }

  protected async prepareImport(
    files: string[],
    flags: Flags,
    onProgress: ProgressListener,
  ): Promise<PreparedImport> {
    const {
      region: regionCode,
      allow: allowedChecks,
      coverage,
      eRef,
      includesMotorways,
    } = flags;
    const dataset = await this.buildDataset(
      {
        files,
        regionCode,
        coverage,
        eRef,
        includesMotorways,
        allowedChecks,
        onProgress,
      },
      flags,
    );
    const source = {
      ...dataset.source,
      omitsMotorways: dataset.motorways?.inclusion === 'omitted',
      coversWholeRegion: coverage === 'region',
    };
    const currentDataset = await this.hotspots.loadRegion(regionCode);
    return {
      reportLines: formatImportReport(dataset, currentDataset),
      failedChecks: currentDataset
        ? checkShrinkage(currentDataset, dataset)
        : [],
      save: async () => {
        const { datasetVersion, downloadBytes } =
          await this.writer.replaceDataset({ ...dataset, source }, onProgress);
        return `${regionCode} now serves dataset ${datasetVersion}, a download of about ${formatCount(Math.ceil(downloadBytes / 1000))} kB`;
      },
    };
  }

  protected abstract buildDataset(
    options: DatasetOptions,
    flags: Flags,
  ): Promise<SourcedDataset>;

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
}
