import type { DatasetSummary } from '@/services/hotspots/Dataset';
import { useListRegionsQuery } from '@/store/endpoints/hotspots';
import type { RegionCode } from '@rules/regions';

export interface RegionSource extends DatasetSummary {
  regionCode: RegionCode;
  isStored: boolean;
}

/** Returns the stored or listed dataset of each of `regionCodes` that has one; null while loading. */
export function useRegionSources(regionCodes: string[]): RegionSource[] | null {
  const { data: regions, isLoading } = useListRegionsQuery();
  if (isLoading) return null;
  return regionCodes.flatMap((code) => {
    const region = regions?.find(({ regionCode }) => regionCode === code);
    const dataset = region?.stored ?? region?.listed;
    return region && dataset
      ? [
          {
            ...dataset,
            regionCode: region.regionCode,
            isStored: region.stored !== null,
          },
        ]
      : [];
  });
}
