import { Command, Option } from 'nest-commander';
import {
  SEVERITY_DETAILS,
  type SeverityDetail,
} from '../../regions/region-dataset';
import type { YearRange } from '../crash';
import {
  DatasetBuilderService,
  type DatasetOptions,
} from '../dataset-builder.service';
import { DatasetWriterService } from '../dataset-writer.service';
import {
  ImportCommand,
  type ImportFlags,
  type SourcedDataset,
} from './import-command';
import {
  parseChoice,
  parseNonBlankText,
  parseYearRange,
} from './parse-options';

interface ImportHotspotsFlags extends ImportFlags {
  sourceName: string;
  years?: YearRange;
  severityDetail?: SeverityDetail;
}

@Command({
  name: 'import-hotspots',
  arguments: '<files...>',
  description:
    "Replace a region's hotspots with those of JSON arrays (.json or .json.gz)",
})
export class ImportHotspotsCommand extends ImportCommand<ImportHotspotsFlags> {
  constructor(
    private readonly builder: DatasetBuilderService,
    writer: DatasetWriterService,
  ) {
    super(writer);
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
