import { getDistanceM, type LatLon } from '@scoring';
import type { PlaceDto } from './dto/place.dto';
import type { Place } from './place';
import type { QueryWord } from './search-terms';
import {
  abbreviateWord,
  isRoadType,
  isStopWord,
  splitWords,
} from './search-words';

const MAX_RESULT_COUNT = 10;

/** Namesakes nearer to each other than this are one place that the map holds twice. */
const DUPLICATE_DISTANCE_M = 150;

/** Each weight is relative to a name that matches the query exactly. */
const IMPORTANCE_WEIGHT = 0.5;
const WEIGHT_PER_TENFOLD_DISTANCE = 0.2;
const PREFIX_MATCH_WEIGHT = 0.7;
const CONTEXT_MATCH_WEIGHT = 0.4;
/** People often leave out "Street" and "The", so their absence from a query costs little. */
const OPTIONAL_WORD_WEIGHT = 0.1;
/** People search for cities from far away, and for shops nearby. */
const DISTANCE_DISCOUNT_AT_FULL_IMPORTANCE = 0.6;

export function rankPlaces(
  candidates: Place[],
  words: QueryWord[],
  near: LatLon | null,
): PlaceDto[] {
  const ranking = candidates
    .map((place) => ({ place, relevance: getRelevance(place, words, near) }))
    .sort(
      (left, right) =>
        right.relevance - left.relevance ||
        left.place.id.localeCompare(right.place.id),
    );

  const results: PlaceDto[] = [];
  for (const { place } of ranking) {
    if (results.length === MAX_RESULT_COUNT) break;
    if (results.some((result) => isDuplicate(result, place))) continue;
    const { id, name, detail, kind, lat, lon } = place;
    results.push({ id, name, detail, kind, lat, lon });
  }
  return results;
}

function getRelevance(
  place: Place,
  words: QueryWord[],
  near: LatLon | null,
): number {
  const distanceKm = near ? getDistanceM(place, near) / 1000 : 0;
  const distanceWeight =
    WEIGHT_PER_TENFOLD_DISTANCE *
    (1 - DISTANCE_DISCOUNT_AT_FULL_IMPORTANCE * place.importance);
  return (
    getNameSimilarity(place.name, words) +
    IMPORTANCE_WEIGHT * place.importance -
    distanceWeight * Math.log10(1 + distanceKm)
  );
}

/** From 0 to 1; 1 when the query and the name have the same words. */
function getNameSimilarity(name: string, words: QueryWord[]): number {
  const unmatchedWords = splitWords(name);
  let matchedWeight = 0;
  for (const word of words) {
    const exactIndex = unmatchedWords.findIndex((nameWord) =>
      isSameWord(nameWord, word),
    );
    const index =
      exactIndex >= 0
        ? exactIndex
        : unmatchedWords.findIndex((nameWord) =>
            nameWord.startsWith(word.spellings[0]),
          );
    if (index < 0) {
      matchedWeight += CONTEXT_MATCH_WEIGHT;
      continue;
    }
    matchedWeight += exactIndex >= 0 ? 1 : PREFIX_MATCH_WEIGHT;
    unmatchedWords.splice(index, 1);
  }
  const unmatchedWeight = unmatchedWords.reduce(
    (sum, word) =>
      sum + (isRoadType(word) || isStopWord(word) ? OPTIONAL_WORD_WEIGHT : 1),
    0,
  );
  return matchedWeight / (words.length + unmatchedWeight);
}

function isSameWord(nameWord: string, { spellings }: QueryWord): boolean {
  return spellings.some(
    (spelling) => abbreviateWord(spelling) === abbreviateWord(nameWord),
  );
}

function isDuplicate(left: PlaceDto, right: PlaceDto): boolean {
  return (
    left.name === right.name &&
    (left.detail === right.detail ||
      getDistanceM(left, right) < DUPLICATE_DISTANCE_M)
  );
}
