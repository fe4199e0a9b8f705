import {
  getCrashesPerYear,
  type Hotspot,
  PATTERN_KINDS,
  type ScoringRegion,
} from '@scoring';
import {
  formatCount,
  formatNote,
  formatRowCounts,
} from '../../file-import/format-report';
import type { MotorwayAnalysis } from '../coverage/analyze-motorways';
import { countCrashes, SEVERITIES } from '../crash';
import type { BuiltDataset } from '../dataset-builder.service';

const INCLUSION_LABELS: Record<MotorwayAnalysis['inclusion'], string> = {
  included: 'included',
  omitted: 'omitted by the source and cut out of the coverage',
  inconclusive:
    'kept, with too few crashes to tell whether the source omits them',
};

export function formatImportReport(
  dataset: BuiltDataset,
  currentDataset: ScoringRegion | undefined,
): string[] {
  const { rows, hotspots, eRef, coveragePolygon, motorways, notes } = dataset;
  const severityCounts = SEVERITIES.map((severity) => {
    const crashCount = hotspots.reduce(
      (count, hotspot) => count + hotspot[severity],
      0,
    );
    return `${formatCount(crashCount)} ${severity}`;
  });
  const namedCount = hotspots.filter(
    ({ roadNames }) => roadNames.length > 0,
  ).length;
  return [
    ...formatRowCounts(rows),
    `Crashes: ${severityCounts.join(', ')}`,
    `Hotspots: ${formatCount(hotspots.length)} (${formatCount(namedCount)} named)`,
    `Hotspots with a pattern: ${describePatterns(hotspots)}`,
    `Coverage polygon: ${formatCount(coveragePolygon.coordinates.flat(2).length)} vertices`,
    `Motorways: ${describeMotorways(motorways)}`,
    `eRef: ${eRef}`,
    ...notes.map(formatNote),
    `In service: ${currentDataset ? summarizeDataset(currentDataset) : 'none'}`,
    `This import: ${summarizeDataset(dataset)}`,
  ];
}

function summarizeDataset({ hotspots, eRef }: ScoringRegion): string {
  const crashesPerYear = Math.round(getCrashesPerYear(hotspots));
  return `${formatCount(hotspots.length)} hotspots, ${formatCount(countCrashes(hotspots))} crashes (${formatCount(crashesPerYear)} a year), eRef ${eRef}`;
}

function describePatterns(hotspots: Hotspot[]): string {
  const kinds = hotspots.flatMap(({ patterns = [] }) =>
    patterns.map(({ kind }) => kind),
  );
  if (kinds.length === 0) return 'none';
  return PATTERN_KINDS.map(
    (kind) =>
      `${formatCount(kinds.filter((candidate) => candidate === kind).length)} ${kind}`,
  ).join(', ');
}

function describeMotorways(analysis: MotorwayAnalysis | null): string {
  if (!analysis) return 'none among the imported roads of this area';

  return `${INCLUSION_LABELS[analysis.inclusion]} (${analysis.motorwayCrashesPerKm.toFixed(2)} crashes per km, against ${analysis.streetCrashesPerKm.toFixed(2)} on other roads)`;
}
