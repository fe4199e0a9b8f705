import { useCallback, useEffect, useState } from 'react';

import { useCommand } from '@/hooks/common/useCommand';
import { useServices } from '@/hooks/common/useServices';
import { useListRegionsQuery } from '@/store/endpoints/hotspots';
import type { RegionCode } from '@rules/regions';

import { groupRegions, type RegionSection } from './groupRegions';

interface CoverageState {
  /** `sections` is null until the region list has been fetched once. */
  sections: RegionSection[] | null;
  error: unknown;
  query: string;
  setQuery: (query: string) => void;
  /**
   * `expandedCode` identifies the region whose map is shown: the last selected region, or else the
   * first region that has data.
   */
  expandedCode: RegionCode | null;
  expandRegion: (regionCode: RegionCode) => void;
  refresh: () => void;
}

export function useCoverage(): CoverageState {
  const [query, setQuery] = useState('');
  const [selectedCode, setSelectedCode] = useState<RegionCode | null>(null);
  const { data: regions, error: readError, refetch } = useListRegionsQuery();
  const { hotspotCache } = useServices();
  const { runCommand, error: refreshError } = useCommand();
  const refreshList = useCallback(() => {
    // `refreshError` reports the rejection.
    runCommand(() => hotspotCache.refreshRegionList()).catch(() => {});
  }, [hotspotCache, runCommand]);
  useEffect(refreshList, [refreshList]);

  const sections = regions ? groupRegions(regions, query) : null;
  const mappedCodes = (sections ?? [])
    .filter(({ kind }) => kind !== 'unavailable')
    .flatMap((section) => section.regions.map(({ regionCode }) => regionCode));

  return {
    sections,
    expandedCode:
      mappedCodes.find((code) => code === selectedCode) ??
      mappedCodes.at(0) ??
      null,
    expandRegion: setSelectedCode,
    error: readError ?? refreshError,
    query,
    setQuery,
    refresh: () => {
      void refetch();
      refreshList();
    },
  };
}
