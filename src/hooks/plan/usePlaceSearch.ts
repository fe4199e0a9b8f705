import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { SavedPlace } from '@rules/preferences';
import type { LatLon } from '@scoring';

import { showErrorToast } from '@/hooks/common/toast';
import { useCommand } from '@/hooks/common/useCommand';
import { usePreferences } from '@/hooks/common/usePreferences';
import { useServices } from '@/hooks/common/useServices';
import type { PlaceSearchTarget } from '@/navigators/routes';
import {
  addRecentPlace,
  clearRecentPlaces,
} from '@/services/planning/recentPlaces';
import type { Endpoint, RouteRequest } from '@/services/planning/RouteSearch';
import type { Place } from '@/services/planning/RoutingService';
import { getCurrentPlace } from '@/services/planning/searchRoutes';
import {
  useGetDeviceLocationQuery,
  useListRecentPlacesQuery,
} from '@/store/endpoints/plan';

import { usePlaceResults, type PlaceResults } from './usePlaceResults';
import { useRouteRequest } from './useRouteRequest';

export interface PlaceSearch {
  text: string;
  results: PlaceResults;
  recentPlaces: Place[];
  /** `near` is the reference position of the ranking and of the displayed distances. */
  near: LatLon | null;
  isLocating: boolean;
  setText: (text: string) => void;
  choosePlace: (place: Place) => void;
  chooseFavorite: (place: SavedPlace) => void;
  /** `chooseCurrentLocation` is null when the current location is not a valid value of `target`. */
  chooseCurrentLocation: (() => void) | null;
  /** `removeFavorite` is null unless `target` is a favorite that is set. */
  removeFavorite: (() => void) | null;
  clearRecentPlaces: () => void;
}

/** Returns the waypoint before `target`, or the destination when `target` is the origin. */
function getAdjacentEndpoint(
  { origin, stops, destination }: RouteRequest,
  target: PlaceSearchTarget,
): Endpoint | null {
  if (target.kind === 'origin') return destination;
  if (target.kind === 'stop') return stops[target.index - 1] ?? origin;
  return target.kind === 'destination' ? origin : null;
}

export function usePlaceSearch(target: PlaceSearchTarget): PlaceSearch {
  const services = useServices();
  const navigation = useNavigation();
  const { request, setWaypoint, selectCurrentLocation } = useRouteRequest();
  const { preferences, updatePreferences } = usePreferences();
  const { runCommand, isRunning: isLocating } = useCommand();
  const position = useGetDeviceLocationQuery().data?.position ?? null;
  const { data: recentPlaces = [] } = useListRecentPlacesQuery();
  const [text, setText] = useState('');
  const adjacent = getAdjacentEndpoint(request, target);
  const near = adjacent && adjacent !== 'currentLocation' ? adjacent : position;
  const { kind } = target;
  const favoriteKey =
    kind === 'home' || kind === 'work' ? (`${kind}Place` as const) : null;

  function submitPlace({ name, area, lat, lon }: SavedPlace): void {
    if (target.kind === 'home' || target.kind === 'work')
      updatePreferences({ [`${target.kind}Place`]: { name, area, lat, lon } });
    else setWaypoint(target, { label: name, lat, lon });
    navigation.goBack();
  }

  function choosePlace(place: Place): void {
    if (!favoriteKey) addRecentPlace(services, place).catch(showErrorToast);
    submitPlace({ ...place, area: place.area ?? '' });
  }

  function chooseCurrentLocation(): void {
    if (kind === 'origin' || kind === 'destination') {
      selectCurrentLocation(kind);
      navigation.goBack();
      return;
    }
    runCommand(() => getCurrentPlace(services)).then(
      submitPlace,
      showErrorToast,
    );
  }

  function removeFavorite(): void {
    updatePreferences({ [`${kind}Place`]: null });
    navigation.goBack();
  }

  // With stops, `isCurrentLocationValid` allows a route to start and end at the current location.
  const isCurrentLocationValid = favoriteKey
    ? position !== null
    : kind !== 'stop' &&
      (adjacent !== 'currentLocation' || request.stops.length > 0);
  return {
    text,
    results: usePlaceResults(text.trim(), near),
    recentPlaces,
    near,
    isLocating,
    setText,
    choosePlace,
    chooseFavorite: submitPlace,
    chooseCurrentLocation: isCurrentLocationValid
      ? chooseCurrentLocation
      : null,
    removeFavorite:
      favoriteKey && preferences[favoriteKey] ? removeFavorite : null,
    clearRecentPlaces: () =>
      void clearRecentPlaces(services).catch(showErrorToast),
  };
}
