import { Command, Option } from 'nest-commander';
import {
  DATE_ORDERS,
  type DateOrder,
  type YearRange,
} from '../../file-import/parse-date';
import {
  parseChoice,
  parseNonBlankText,
  parseYearRange,
} from '../../file-import/parse-options';
import { HotspotsService } from '../../hotspots/hotspots.service';
import {
  DatasetBuilderService,
  type DatasetOptions,
} from '../dataset-builder.service';
import { DatasetWriterService } from '../dataset-writer.service';
import { getSeverityDetail } from '../formats/crash-format';
import { CRASH_FORMATS } from '../formats/crash-formats';
import { loadCrashFormat } from '../formats/load-crash-format';
import {
  DatasetImportCommand,
  type DatasetImportFlags,
  type SourcedDataset,
} from './dataset-import.command';

interface ImportCrashesFlags extends DatasetImportFlags {
  format: string;
  years: YearRange;
  injuries?: string[];
  casualties?: string[];
  vehicles?: string[];
  dateOrder?: DateOrder;
  sourceName?: string;
}

@Command({
  name: 'import-crashes',
  arguments: '<files...>',
  description:
    "Replace a region's hotspots with those of crash files (.csv or .csv.gz)",
})
export class ImportCrashesCommand extends DatasetImportCommand<ImportCrashesFlags> {
  constructor(
    private readonly builder: DatasetBuilderService,
    writer: DatasetWriterService,
    hotspots: HotspotsService,
  ) {
    super(writer, hotspots);
  }

  protected async buildDataset(
    options: DatasetOptions,
    flags: ImportCrashesFlags,
  ): Promise<SourcedDataset> {
    const format = await loadCrashFormat(flags.format);
    const dataset = await this.builder.buildFromCrashes({
      ...options,
      format: { ...format, dateOrder: flags.dateOrder ?? format.dateOrder },
      includesMotorways: format.includesMotorways ?? options.includesMotorways,
      years: flags.years,
      injuryFiles: flags.injuries,
      detailFiles: { casualties: flags.casualties, vehicles: flags.vehicles },
    });
    const source = {
      name: flags.sourceName ?? format.sourceName,
      attribution: flags.attribution ?? format.attribution,
      severityDetail: getSeverityDetail(format),
      firstYear: dataset.period.firstYear,
      lastYear: dataset.period.lastYear,
    };
    return { ...dataset, source };
  }

  @Option({
    flags: '--format <format>',
    description: `${Object.keys(CRASH_FORMATS).join(', ')} or a .json column mapping`,
    required: true,
  })
  parseFormat(text: string): string {
    return text;
  }

  @Option({
    flags: '--years <range>',
    description: 'such as 2020-2024',
    required: true,
  })
  parseYears(text: string): YearRange {
    return parseYearRange(text);
  }

  @Option({
    flags: '--injuries <file>',
    description: 'an injury file of ccrs; repeat for each file',
  })
  parseInjuries(path: string, earlierPaths: string[] = []): string[] {
    return [...earlierPaths, path];
  }

  @Option({
    flags: '--casualties <file>',
    description:
      'a casualty file of stats19, for patterns; repeat for each file',
  })
  parseCasualties(path: string, earlierPaths: string[] = []): string[] {
    return [...earlierPaths, path];
  }

  @Option({
    flags: '--vehicles <file>',
    description:
      'a vehicle file of stats19, for patterns; repeat for each file',
  })
  parseVehicles(path: string, earlierPaths: string[] = []): string[] {
    return [...earlierPaths, path];
  }

  @Option({
    flags: '--date-order <order>',
    description: `${DATE_ORDERS.join(', ')}; replaces the format's order`,
  })
  parseDateOrder(text: string): DateOrder {
    return parseChoice('--date-order', DATE_ORDERS, text);
  }

  @Option({
    flags: '--source-name <text>',
    description: "replaces the format's name in the app",
  })
  parseSourceName(text: string): string {
    return parseNonBlankText('--source-name', text);
  }
}
