import type { CrashSource, DatasetSummary } from '@/services/hotspots/Dataset';
import { getRegionName, type RegionCode } from '@rules/regions';

import { i18n } from '.';

/**
 * Returns `San Francisco` or `Bristol and Leeds` for part of a region, and otherwise the region's
 * name.
 */
export function formatAreaName(
  regionCode: RegionCode,
  { source, areaNames }: Pick<DatasetSummary, 'source' | 'areaNames'>,
): string {
  if (source.coversWholeRegion || areaNames.length === 0)
    return getRegionName(regionCode);
  const last = areaNames[areaNames.length - 1];
  const first = areaNames.slice(0, -1).join(', ');
  return first ? i18n.t('coverage.areaPair', { first, last }) : last;
}

/** Returns a text such as `DataSF, 2020–2024`. */
export function formatCrashSource({
  name,
  firstYear,
  lastYear,
}: CrashSource): string {
  if (firstYear === null || lastYear === null) return name;
  const years =
    firstYear === lastYear
      ? firstYear
      : i18n.t('scoreDetails.source.years', { firstYear, lastYear });
  return `${name}, ${years}`;
}

/** Returns one sentence for each limitation of `dataset.source`. */
export function listSourceLimitations(
  regionCode: RegionCode,
  dataset: Pick<DatasetSummary, 'source' | 'areaNames'>,
): string[] {
  const { coversWholeRegion, omitsMotorways, severityDetail } = dataset.source;
  const limitations: string[] = [];
  if (!coversWholeRegion) {
    const region = getRegionName(regionCode);
    const area = formatAreaName(regionCode, dataset);
    const key = area === region ? 'partOfRegion' : 'area';
    limitations.push(i18n.t(`scoreDetails.source.${key}`, { area, region }));
  }
  if (omitsMotorways) {
    limitations.push(i18n.t('scoreDetails.source.omitsMotorways'));
  }
  if (severityDetail !== 'full') {
    limitations.push(i18n.t(`scoreDetails.source.${severityDetail}`));
  }
  return limitations;
}
