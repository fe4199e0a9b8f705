import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { useListRegionCodesAlongQuery } from '@/store/endpoints/hotspots';
import { getRegionCountry } from '@rules/regions';

import { useRegionSources } from './useRegionSources';

/** Explains a gap in coverage when the crash source along `polyline` omits motorways; otherwise null. */
export function useMotorwayNote(polyline: string | null): string | null {
  const { t } = useTranslation();
  const { currentData: regionCodes = [] } = useListRegionCodesAlongQuery(
    polyline ?? skipToken,
  );
  const region = useRegionSources(regionCodes)?.find(
    ({ source }) => source.omitsMotorways,
  );
  return region
    ? t(`risk.omitsMotorways.${getRegionCountry(region.regionCode)}`)
    : null;
}
