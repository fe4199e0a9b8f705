import { skipToken } from '@reduxjs/toolkit/query';

import type { LatLon } from '@scoring';

import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';
import { describeError } from '@/i18n/describeError';
import type { Place } from '@/services/planning/RoutingService';
import { useSearchPlacesQuery } from '@/store/endpoints/plan';

const DEBOUNCE_MS = 200;
/**
 * The previous query's results stay visible for `MAX_STALE_RESULT_MS`, so that the list does not
 * flicker during typing.
 */
const MAX_STALE_RESULT_MS = 600;
const MIN_QUERY_LENGTH = 2;

export type PlaceResults =
  | { status: 'idle' }
  | { status: 'loading' }
  | { status: 'empty' }
  | { status: 'found'; places: Place[]; isStale: boolean }
  | { status: 'failed'; message: string; retry: () => void };

export function usePlaceResults(
  text: string,
  near: LatLon | null,
): PlaceResults {
  const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);
  const search = useSearchPlacesQuery(
    debouncedText.length >= MIN_QUERY_LENGTH
      ? { text: debouncedText, near }
      : skipToken,
  );
  const isPending = debouncedText !== text || search.isFetching;
  const isOverdue = useDebouncedValue(text, MAX_STALE_RESULT_MS) === text;
  const places = search.data ?? [];

  if (text.length < MIN_QUERY_LENGTH) return { status: 'idle' };
  if (isPending)
    return isOverdue || search.isUninitialized || places.length === 0
      ? { status: 'loading' }
      : { status: 'found', places, isStale: true };
  if (search.error)
    return {
      status: 'failed',
      message: describeError(search.error),
      retry: search.refetch,
    };
  return places.length > 0
    ? { status: 'found', places, isStale: false }
    : { status: 'empty' };
}
