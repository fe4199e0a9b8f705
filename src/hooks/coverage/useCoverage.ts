import { useEffect, useState } from 'react';

import {
  useListRegionsQuery,
  useRefreshRegionListMutation,
} from '@/store/endpoints/hotspots';

import { groupRegions, type RegionSection } from './groupRegions';

interface CoverageState {
  /** Null until the phone has a region list. */
  sections: RegionSection[] | null;
  error: unknown;
  query: string;
  setQuery: (query: string) => void;
  refresh: () => void;
}

export function useCoverage(): CoverageState {
  const [query, setQuery] = useState('');
  const { data: regions, error: readError, refetch } = useListRegionsQuery();
  const [refreshList, { error: refreshError }] = useRefreshRegionListMutation();
  useEffect(() => void refreshList(), [refreshList]);

  return {
    sections: regions ? groupRegions(regions, query) : null,
    error: readError ?? refreshError,
    query,
    setQuery,
    refresh: () => {
      void refetch();
      void refreshList();
    },
  };
}
