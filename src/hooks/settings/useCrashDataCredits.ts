import { getRegionName } from '@rules/regions';

import { useListRegionsQuery } from '@/store/endpoints/hotspots';

interface CrashDataCredit {
  regionName: string;
  credit: string;
}

export function useCrashDataCredits(): CrashDataCredit[] {
  const regions = useListRegionsQuery().data ?? [];
  return regions.flatMap(({ regionCode, listed, stored }) => {
    const source = (stored ?? listed)?.source;
    return source
      ? [{ regionName: getRegionName(regionCode), credit: source.attribution }]
      : [];
  });
}
