import type { Hotspot } from '@scoring';

import { useFindStoredHotspotQuery } from '@/store/endpoints/hotspots';

import { useRegionSources, type RegionSource } from './useRegionSources';

interface HotspotDetails {
  hotspot: Hotspot;
  /**
   * `dataset` is the dataset that contains `hotspot`, or null while loading and when that dataset
   * is not stored on the device.
   */
  dataset: RegionSource | null;
  /**
   * `isOutdated` is true when the stored dataset has replaced the one that `hotspot` was copied
   * from.
   */
  isOutdated: boolean;
}

/** Prefers the stored hotspot to `copy`, because a trip's copy can predate `patterns`. */
export function useHotspotDetails(copy: Hotspot): HotspotDetails {
  const { currentData: stored } = useFindStoredHotspotQuery(copy);
  const dataset = useRegionSources([copy.regionCode])?.at(0);
  return {
    hotspot: stored ?? copy,
    dataset: (stored && dataset) ?? null,
    isOutdated: stored === null && dataset?.isStored === true,
  };
}
