import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import type { LatLon } from '@scoring';

import { showErrorToast } from '@/hooks/common/toast';
import { useServices } from '@/hooks/common/useServices';
import {
  addRecentPlace,
  clearRecentPlaces,
} from '@/services/planning/recentPlaces';
import { describeError } from '@/i18n/describeError';
import type { Endpoint, EndpointName } from '@/services/planning/RouteSearch';
import type { Place } from '@/services/planning/RoutingService';
import {
  useListRecentPlacesQuery,
  useGetDeviceLocationQuery,
  useSearchPlacesQuery,
} from '@/store/endpoints/plan';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { searchRoutes } from '@/store/slices/routeSearchSlice';

const DEBOUNCE_MS = 200;
const MIN_QUERY_LENGTH = 2;

type SearchResults =
  | { status: 'recent' | 'found'; places: Place[] }
  | { status: 'loading' | 'empty' }
  | { status: 'failed'; message: string; retry: () => void };

export interface PlaceSearch {
  text: string;
  results: SearchResults;
  /** The point that distances are measured from. */
  near: LatLon | null;
  setText: (text: string) => void;
  choosePlace: (place: Place) => void;
  /** Null when the other end is already the current location. */
  chooseCurrentLocation: (() => void) | null;
  clearRecentPlaces: () => void;
}

function useSearchResults(text: string, near: LatLon | null): SearchResults {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const { data: recentPlaces = [] } = useListRecentPlacesQuery();
  const search = useSearchPlacesQuery(
    debouncedText.length >= MIN_QUERY_LENGTH
      ? { text: debouncedText, near }
      : skipToken,
  );

  if (text.length < MIN_QUERY_LENGTH)
    return { status: 'recent', places: recentPlaces };
  const isSettled = debouncedText === text && !search.isFetching;
  if (isSettled && search.error)
    return {
      status: 'failed',
      message: describeError(search.error),
      retry: search.refetch,
    };
  // The previous results stay while the next ones load.
  if (search.data?.length) return { status: 'found', places: search.data };
  return { status: isSettled ? 'empty' : 'loading' };
}

export function usePlaceSearch(endName: EndpointName): PlaceSearch {
  const dispatch = useAppDispatch();
  const services = useServices();
  const navigation = useNavigation();
  const ends = useAppSelector((state) => state.routeSearch.ends);
  const position = useGetDeviceLocationQuery().data?.position ?? null;
  const [text, setText] = useState('');
  const otherEnd = endName === 'origin' ? ends.destination : ends.origin;
  const near = otherEnd && otherEnd !== 'currentLocation' ? otherEnd : position;

  function chooseEnd(end: Endpoint): void {
    void dispatch(searchRoutes({ ...ends, [endName]: end }));
    navigation.goBack();
  }

  function choosePlace(place: Place): void {
    addRecentPlace(services, place).catch(showErrorToast);
    chooseEnd({ label: place.name, lat: place.lat, lon: place.lon });
  }

  return {
    text,
    results: useSearchResults(text.trim(), near),
    near,
    setText,
    choosePlace,
    chooseCurrentLocation:
      otherEnd === 'currentLocation'
        ? null
        : () => chooseEnd('currentLocation'),
    clearRecentPlaces: () =>
      void clearRecentPlaces(services).catch(showErrorToast),
  };
}
