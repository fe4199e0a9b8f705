import { Command, Option } from 'nest-commander';
import type { YearRange } from '../../file-import/parse-date';
import {
  parseChoice,
  parseNonBlankText,
  parseYearRange,
} from '../../file-import/parse-options';
import { HotspotsService } from '../../hotspots/hotspots.service';
import {
  SEVERITY_DETAILS,
  type SeverityDetail,
} from '../../regions/region-dataset';
import {
  DatasetBuilderService,
  type DatasetOptions,
} from '../dataset-builder.service';
import { DatasetWriterService } from '../dataset-writer.service';
import {
  DatasetImportCommand,
  type DatasetImportFlags,
  type SourcedDataset,
} from './dataset-import.command';

interface ImportHotspotsFlags extends DatasetImportFlags {
  sourceName: string;
  years?: YearRange;
  severityDetail?: SeverityDetail;
}

@Command({
  name: 'import-hotspots',
  arguments: '<files...>',
  description:
    "Replace a region's hotspots with those of JSON arrays or export-hotspots files (.json or .json.gz)",
})
export class ImportHotspotsCommand extends DatasetImportCommand<ImportHotspotsFlags> {
  constructor(
    private readonly builder: DatasetBuilderService,
    writer: DatasetWriterService,
    hotspots: HotspotsService,
  ) {
    super(writer, hotspots);
  }

  protected async buildDataset(
    options: DatasetOptions,
    flags: ImportHotspotsFlags,
  ): Promise<SourcedDataset> {
    const source = {
      name: flags.sourceName,
      attribution: flags.attribution ?? flags.sourceName,
      firstYear: flags.years?.firstYear ?? null,
      lastYear: flags.years?.lastYear ?? null,
      severityDetail: flags.severityDetail ?? 'full',
    };
    return { ...(await this.builder.buildFromHotspots(options)), source };
  }

  @Option({
    flags: '--source-name <text>',
    description: 'the publisher, shown in the app',
    required: true,
  })
  parseSourceName(text: string): string {
    return parseNonBlankText('--source-name', text);
  }

  @Option({
    flags: '--years <range>',
    description: 'the years of the crashes, shown in the app',
  })
  parseYears(text: string): YearRange {
    return parseYearRange(text);
  }

  @Option({
    flags: '--severity-detail <detail>',
    description: `${SEVERITY_DETAILS.join(', ')} (default: full)`,
  })
  parseSeverityDetail(text: string): SeverityDetail {
    return parseChoice('--severity-detail', SEVERITY_DETAILS, text);
  }
}
