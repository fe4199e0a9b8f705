import { listCategoryPhrases } from './categories/categories';
import type { Place } from './place';
import type { MatchType, QueryWord, Spelling } from './query/query-words';
import {
  abbreviateWord,
  isRoadType,
  isStopWord,
  listWordSpans,
  splitWords,
  type WordSpan,
} from './search-words';

const MATCH_WEIGHTS: Record<MatchType, number> = {
  exact: 1,
  neighbor: 0.9,
  correction: 0.8,
  prefix: 0.7,
};
const CATEGORY_MATCH_WEIGHT = 0.9;
const DETAIL_MATCH_WEIGHT = 0.5;
const CONTEXT_MATCH_WEIGHT = 0.3;
/** `OPTIONAL_WORD_WEIGHT` is the cost of a name word that queries usually omit, such as "Street". */
const OPTIONAL_WORD_WEIGHT = 0.1;
/** `FIRST_WORD_WEIGHT` is the additional cost of omitting the first word of a name. */
const FIRST_WORD_WEIGHT = 0.5;
const ALIAS_FACTOR = 0.95;

export interface PlaceMatch {
  /** `similarity` is 1 when the query and the name have the same words, and at least 0. */
  similarity: number;
  /** `isExact` is true when no word matched as a prefix or through a correction. */
  isExact: boolean;
  /** `isComplete` is true when the query contains every required word of the name. */
  isComplete: boolean;
  /** `hasLocality` is true when a word that is not in the name occurs in `place.detail`. */
  hasLocality: boolean;
}

/** Returns the best match of `words` against the name and aliases of `place`. */
export function matchPlace(place: Place, words: QueryWord[]): PlaceMatch {
  const categoryWords = collectWords(
    place.category ? listCategoryPhrases(place.category) : [],
  );
  const detailWords = collectWords([place.detail]);
  return [place.name, ...place.aliases]
    .map((name, index) => {
      const match = matchName(name, words, categoryWords, detailWords);
      return index === 0
        ? match
        : { ...match, similarity: match.similarity * ALIAS_FACTOR };
    })
    .reduce((best, match) =>
      match.similarity > best.similarity ? match : best,
    );
}

function collectWords(texts: string[]): Set<string> {
  return new Set(texts.flatMap(splitWords).map(abbreviateWord));
}

function matchName(
  name: string,
  words: QueryWord[],
  categoryWords: Set<string>,
  detailWords: Set<string>,
): PlaceMatch {
  const nameWords = splitWords(name).filter((word) => !isStopWord(word));
  const spans = listWordSpans(nameWords);
  const isMatched = nameWords.map(() => false);
  let matchedWeight = 0;
  let isExact = true;
  let hasLocality = false;
  for (const word of words) {
    const key = abbreviateWord(word.text);
    const spanMatch = findBestSpan(spans, word, isMatched);
    if (spanMatch) {
      const { span, matchType } = spanMatch;
      isMatched.fill(true, span.startIndex, span.endIndex);
      matchedWeight += MATCH_WEIGHTS[matchType];
      isExact &&= matchType === 'exact' || matchType === 'neighbor';
    } else if (categoryWords.has(key)) {
      matchedWeight += CATEGORY_MATCH_WEIGHT;
    } else if (detailWords.has(key)) {
      matchedWeight += DETAIL_MATCH_WEIGHT;
      hasLocality = true;
    } else {
      matchedWeight += CONTEXT_MATCH_WEIGHT;
      isExact = false;
    }
  }
  const unmatchedWords = nameWords.filter((_, index) => !isMatched[index]);
  const requiredCount = unmatchedWords.filter(
    (word) => !isRoadType(word) && !categoryWords.has(abbreviateWord(word)),
  ).length;
  const unmatchedWeight =
    requiredCount +
    (unmatchedWords.length - requiredCount) * OPTIONAL_WORD_WEIGHT +
    (isMatched[0] ? 0 : FIRST_WORD_WEIGHT);
  return {
    similarity: matchedWeight / (words.length + unmatchedWeight),
    isExact,
    isComplete: requiredCount === 0,
    hasLocality,
  };
}

/** Among `spans` of equal `matchType`, prefers the shortest that no earlier word has matched. */
function findBestSpan(
  spans: WordSpan[],
  { text, spellings }: QueryWord,
  isMatched: boolean[],
): { span: WordSpan; matchType: MatchType } | null {
  let best: { span: WordSpan; matchType: MatchType } | null = null;
  for (const spelling of spellings) {
    // `isShared` is true for a spelling that concatenates several query words, each of which can
    // match the same span.
    const isShared =
      spelling.text.length > text.length && spelling.text.includes(text);
    const span = spans.find(
      (candidate) =>
        (isShared || !isMatched[candidate.startIndex]) &&
        isSpanMatch(candidate, spelling),
    );
    if (
      span &&
      (!best ||
        MATCH_WEIGHTS[spelling.matchType] > MATCH_WEIGHTS[best.matchType])
    )
      best = { span, matchType: spelling.matchType };
  }
  return best;
}

function isSpanMatch(span: WordSpan, { text, matchType }: Spelling): boolean {
  return matchType === 'prefix'
    ? span.text.startsWith(text)
    : abbreviateWord(span.text) === abbreviateWord(text);
}
