import { StackActions, useNavigation } from '@react-navigation/native';

import type { SavedPlace } from '@rules/preferences';

import { usePreferences } from '@/hooks/common/usePreferences';
import {
  applyFavoriteLabel,
  FAVORITE_KINDS,
  type FavoriteKind,
} from '@/services/planning/favorites';
import type { Itinerary, Waypoint } from '@/services/planning/RouteSearch';

interface Favorite {
  kind: FavoriteKind;
  place: SavedPlace | null;
}

interface FavoritesState {
  favorites: Favorite[];
  editFavorite: (kind: FavoriteKind) => void;
  labelWaypoint: (waypoint: Waypoint) => Waypoint;
  labelItinerary: (itinerary: Itinerary) => Itinerary;
}

export function useFavorites(): FavoritesState {
  const navigation = useNavigation();
  const { preferences } = usePreferences();
  const labelWaypoint = (waypoint: Waypoint): Waypoint =>
    applyFavoriteLabel(waypoint, preferences);
  return {
    favorites: FAVORITE_KINDS.map((kind) => ({
      kind,
      place: preferences[`${kind}Place`],
    })),
    // `navigate` would replace the params of a `PlaceSearch` screen that is already focused.
    editFavorite: (kind) =>
      navigation.dispatch(StackActions.push('PlaceSearch', { kind })),
    labelWaypoint,
    labelItinerary: ({ origin, stops, destination }) => ({
      origin: labelWaypoint(origin),
      stops: stops.map(labelWaypoint),
      destination: labelWaypoint(destination),
    }),
  };
}
