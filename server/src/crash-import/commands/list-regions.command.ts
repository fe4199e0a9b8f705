import { Command, CommandRunner } from 'nest-commander';
import { formatCount } from '../../file-import/format-report';
import type { RegionDto } from '../../regions/dto/region.dto';
import type { CrashSource, SeverityDetail } from '../../regions/region-dataset';
import { RegionsService } from '../../regions/regions.service';

const MS_PER_DAY = 86_400_000;
const HEADINGS = [
  'Region',
  'Name',
  'Years',
  'Hotspots',
  'eRef',
  'Age',
  'Source',
];
const SEVERITY_DETAIL_LABELS: Record<SeverityDetail, string> = {
  full: '',
  noSeriousLevel: '; no serious level',
  fatalOnly: '; fatal crashes only',
};

@Command({
  name: 'list-regions',
  description:
    "Show each region's source, years, hotspot count, eRef and time since its import",
})
export class ListRegionsCommand extends CommandRunner {
  constructor(private readonly regions: RegionsService) {
    super();
  }

  async run(): Promise<void> {
    const rows = [
      HEADINGS,
      ...(await this.regions.listRegions()).map(listCells),
    ];
    const widths = HEADINGS.map((_, column) =>
      Math.max(...rows.map((row) => row[column].length)),
    );
    const lines = rows.map((row) =>
      row
        .map((cell, column) => cell.padEnd(widths[column]))
        .join('  ')
        .trimEnd(),
    );
    process.stdout.write(`${lines.join('\n')}\n`);
  }
}

function listCells({
  regionCode,
  name,
  source,
  hotspotCount,
  eRef,
  importedAt,
}: RegionDto): string[] {
  if (!source || !importedAt)
    return [regionCode, name, '-', '-', '-', '-', 'no data'];
  const ageDays = Math.max(
    0,
    Math.floor((Date.now() - Date.parse(importedAt)) / MS_PER_DAY),
  );
  return [
    regionCode,
    name,
    source.firstYear === null ? '-' : `${source.firstYear}-${source.lastYear}`,
    formatCount(hotspotCount),
    String(eRef),
    `${ageDays} d`,
    describeSource(source),
  ];
}

function describeSource({
  name,
  severityDetail,
  omitsMotorways,
}: CrashSource): string {
  return `${name}${SEVERITY_DETAIL_LABELS[severityDetail]}${omitsMotorways ? '; no motorways' : ''}`;
}
