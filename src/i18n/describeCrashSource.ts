import type { CrashSource } from '@/services/hotspots/Dataset';
import {
  getRegionCountry,
  getRegionName,
  type RegionCode,
} from '@rules/regions';

import { i18n } from '.';

/** `DataSF, 2020–2024`. */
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

/** One sentence for each thing that the source leaves out. */
export function listSourceLimitations(
  regionCode: RegionCode,
  { coversWholeRegion, omitsMotorways, severityDetail }: CrashSource,
): string[] {
  const limitations: string[] = [];
  if (!coversWholeRegion) {
    const region = getRegionName(regionCode);
    limitations.push(i18n.t('scoreDetails.source.partOfRegion', { region }));
  }
  if (omitsMotorways) {
    const country = getRegionCountry(regionCode);
    limitations.push(i18n.t(`scoreDetails.source.omitsMotorways.${country}`));
  }
  if (severityDetail !== 'full') {
    limitations.push(i18n.t(`scoreDetails.source.${severityDetail}`));
  }
  return limitations;
}
