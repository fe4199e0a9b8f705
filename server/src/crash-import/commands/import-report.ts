import { SEVERITIES } from '../crash';
import type { MotorwaySurvey } from '../coverage/survey-motorways';
import type { BuiltDataset } from '../dataset-builder.service';
import type { DatasetFingerprint } from '../dataset-writer.service';

const VERDICT_LABELS: Record<MotorwaySurvey['verdict'], string> = {
  included: 'included',
  omitted: 'omitted by the source and cut out of the coverage',
  inconclusive:
    'kept, with too few crashes to tell whether the source omits them',
};

/** `fingerprint` is null after a dry run. */
export function formatImportReport(
  dataset: BuiltDataset,
  fingerprint: DatasetFingerprint | null,
): string {
  const {
    regionCode,
    rows,
    hotspots,
    eRef,
    coveragePolygon,
    motorways,
    notes,
  } = dataset;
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
  const lines = [
    `Rows read: ${formatCount(rows.readCount)}`,
    `Rows used: ${formatCount(rows.usedCount)}`,
    ...rows
      .listSkipped()
      .map(
        ({ label, rowCount }) =>
          `Rows skipped, ${label}: ${formatCount(rowCount)}`,
      ),
    `Crashes: ${severityCounts.join(', ')}`,
    `Hotspots: ${formatCount(hotspots.length)} (${formatCount(namedCount)} named)`,
    `Coverage polygon: ${formatCount(coveragePolygon.coordinates.flat(2).length)} vertices`,
    `Motorways: ${describeMotorways(motorways)}`,
    `eRef: ${eRef}`,
    ...notes.map((note) => `Note: ${note}`),
    fingerprint
      ? `${regionCode} now serves dataset ${fingerprint.datasetVersion}, a download of about ${formatCount(Math.ceil(fingerprint.downloadBytes / 1000))} kB`
      : `Dry run: ${regionCode} is unchanged`,
  ];
  return `${lines.join('\n')}\n`;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

function describeMotorways(survey: MotorwaySurvey | null): string {
  if (!survey) return 'none among the imported roads of this area';

  return `${VERDICT_LABELS[survey.verdict]} (${survey.motorwayCrashesPerKm.toFixed(2)} crashes per km, against ${survey.streetCrashesPerKm.toFixed(2)} on other roads)`;
}
