import { useCallback, useEffect, useState } from 'react';

import { useCommand } from '@/hooks/common/useCommand';
import { useServices } from '@/hooks/common/useServices';
import { useListRegionsQuery } from '@/store/endpoints/hotspots';

import { groupRegions, type RegionSection } from './groupRegions';

interface CoverageState {
  /** Null until the region list has been fetched once. */
  sections: RegionSection[] | null;
  error: unknown;
  query: string;
  setQuery: (query: string) => void;
  refresh: () => void;
}

export function useCoverage(): CoverageState {
  const [query, setQuery] = useState('');
  const { data: regions, error: readError, refetch } = useListRegionsQuery();
  const { hotspotCache } = useServices();
  const { runCommand, error: refreshError } = useCommand();
  const refreshList = useCallback(() => {
    // `refreshError` reports the rejection.
    runCommand(() => hotspotCache.refreshRegionList()).catch(() => {});
  }, [hotspotCache, runCommand]);
  useEffect(refreshList, [refreshList]);

  return {
    sections: regions ? groupRegions(regions, query) : null,
    error: readError ?? refreshError,
    query,
    setQuery,
    refresh: () => {
      void refetch();
      refreshList();
    },
  };
}
