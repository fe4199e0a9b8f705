import { Command, CommandRunner, Option } from 'nest-commander';

import { formatCount, formatNote } from '../file-import/format-report';
import {
  type RoadImportReport,
  RoadImportService,
} from './road-import.service';

@Command({
  name: 'import-roads',
  arguments: '<files...>',
  description:
    "Add OpenStreetMap extracts (.osm.pbf or .osm) to their country's road graph and places",
})
export class ImportRoadsCommand extends CommandRunner {
  constructor(private readonly roadImport: RoadImportService) {
    super();
  }

  async run(paths: string[], options: { replace?: boolean }): Promise<void> {
    const reports = await this.roadImport.importRoads(paths, {
      shouldReplace: options.replace ?? false,
      reportProgress: (message) => process.stderr.write(`${message}\n`),
    });
    process.stdout.write(reports.map(formatReport).join(''));
  }

  @Option({
    flags: '--replace',
    description:
      "discard the previously imported extracts of the files' countries",
  })
  parseReplace(): boolean {
    return true;
  }
}

function formatReport(report: RoadImportReport): string {
  const { countryCode, fileNames, replacedFileNames, foreignPaths } = report;
  const counts: [string, number][] = [
    ['Elements read', report.elementCount],
    ['Roads', report.roadCount],
    ['Roads cut at a missing node', report.incompleteRoadCount],
    ...Object.entries(report.placeCounts).map(
      ([kind, count]): [string, number] => [`Places (${kind})`, count],
    ),
  ];
  const lines = [
    ...counts.map(([label, count]) => `${label}: ${formatCount(count)}`),
    ...replacedFileNames.map((fileName) => `Replaced: the earlier ${fileName}`),
    ...foreignPaths.map((path) =>
      formatNote(
        `${path} is not this database's; delete it if no other database uses it`,
      ),
    ),
  ];
  return `${countryCode} road graph built from ${fileNames.join(', ')}\n${lines.map((line) => `  ${line}\n`).join('')}`;
}
