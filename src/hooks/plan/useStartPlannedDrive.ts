import { useStartDrive } from '@/hooks/recording/useStartDrive';
import { getRoutePreference } from '@/services/planning/Plan';
import type { RankedRoute } from '@/services/planning/rankRoutes';
import type { RouteSearchResult } from '@/services/planning/RouteSearch';

import { useFavorites } from './useFavorites';

export function useStartPlannedDrive(
  result: RouteSearchResult,
  selected: RankedRoute,
): { startPlannedDrive: () => void; isStarting: boolean } {
  const { startDrive, isStarting } = useStartDrive();
  const { stops, destination } = useFavorites().labelItinerary(result);
  return {
    startPlannedDrive: () =>
      startDrive({
        route: selected.route,
        stops,
        destination,
        avoid: result.avoid,
        preference: getRoutePreference(result, selected),
      }),
    isStarting,
  };
}
