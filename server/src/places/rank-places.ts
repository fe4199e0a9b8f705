import { getDistanceM, type LatLon, METERS_PER_KM } from '@scoring';
import {
  HERITAGE_STOP_TAG,
  TRAM_STOP_TAG,
} from './categories/common-categories';
import { matchPlace, type PlaceMatch } from './match-place';
import type { Place } from './place';
import type { QueryWord } from './query/query-words';

const MAX_RESULT_COUNT = 10;
/** Two places with the same name within `DUPLICATE_DISTANCE_M` are one place that OSM maps twice. */
const DUPLICATE_DISTANCE_M = 150;
/** Beyond `LOCAL_RADIUS_M`, only a match for which `isUnambiguous` is true is returned. */
export const LOCAL_RADIUS_M = 150_000;
const MIN_LANDMARK_IMPORTANCE = 0.4;
const MIN_TOWN_IMPORTANCE = 0.8;

/**
 * `IMPORTANCE_WEIGHT` and the following weights and penalties are relative to a `similarity` of 1.
 */
const IMPORTANCE_WEIGHT = 0.5;
/** `MINOR_STOP_PENALTY` ranks a stop below the landmark or street after which it is named. */
const MINOR_STOP_PENALTY = 0.5;
const MINOR_STOP_TAGS = [
  TRAM_STOP_TAG,
  HERITAGE_STOP_TAG,
  'amenity/ferry_terminal',
];
const WEIGHT_PER_TENFOLD_DISTANCE = 0.2;
/**
 * `DISTANCE_DISCOUNT_AT_FULL_IMPORTANCE` reduces the distance penalty in proportion to
 * `importance`, since cities are searched from farther away than shops.
 */
const DISTANCE_DISCOUNT_AT_FULL_IMPORTANCE = 0.6;

interface RankedPlace {
  place: Place;
  match: PlaceMatch;
  distanceM: number;
}

/** Sorts `candidates` by descending relevance. */
export function rankPlaces(
  candidates: Place[],
  words: QueryWord[],
  near: LatLon | null,
): RankedPlace[] {
  return candidates
    .map((place) => {
      const rankedPlace = {
        place,
        match: matchPlace(place, words),
        distanceM: near ? getDistanceM(place, near) : 0,
      };
      return { ...rankedPlace, relevance: getRelevance(rankedPlace) };
    })
    .sort(
      (left, right) =>
        right.relevance - left.relevance ||
        left.place.id.localeCompare(right.place.id),
    );
}

function getRelevance({ place, match, distanceM }: RankedPlace): number {
  const distanceWeight =
    WEIGHT_PER_TENFOLD_DISTANCE *
    (1 - DISTANCE_DISCOUNT_AT_FULL_IMPORTANCE * place.importance);
  return (
    match.similarity +
    IMPORTANCE_WEIGHT * place.importance -
    (MINOR_STOP_TAGS.includes(place.category ?? '') ? MINOR_STOP_PENALTY : 0) -
    distanceWeight * Math.log10(1 + distanceM / METERS_PER_KM)
  );
}

/** Returns true when `place` is returned beyond `LOCAL_RADIUS_M`: a postcode, a town or an exact match. */
export function isUnambiguous({ place, match }: RankedPlace): boolean {
  if (place.kind === 'postcode' || place.importance >= MIN_TOWN_IMPORTANCE)
    return true;
  return (
    match.isExact &&
    (match.isComplete ||
      match.hasLocality ||
      place.importance >= MIN_LANDMARK_IMPORTANCE)
  );
}

/** Returns the first `MAX_RESULT_COUNT` of `places` that are not duplicates. */
export function selectResults(places: Place[]): Place[] {
  const results: Place[] = [];
  for (const place of places) {
    if (results.length === MAX_RESULT_COUNT) break;
    if (!results.some((result) => isDuplicate(result, place)))
      results.push(place);
  }
  return results;
}

function isDuplicate(left: Place, right: Place): boolean {
  if (left.name !== right.name || left.kind !== right.kind) return false;
  const hasSameDetail =
    left.category === right.category && left.detail === right.detail;
  return (
    (hasSameDetail && left.name !== '') ||
    getDistanceM(left, right) < DUPLICATE_DISTANCE_M
  );
}
