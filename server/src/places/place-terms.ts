/**
 * Each lexeme of `places.terms` has the form `field:word`, so that a prefix scan reads one field.
 * The field of an address is its house number, which keeps the posting lists of addresses short.
 */
import { LRUCache } from 'lru-cache';

import { listCategoryPhrases } from './categories/categories';
import type { ImportedPlace } from './place';
import {
  abbreviateWord,
  isHouseNumber,
  isRoadType,
  listKeyWords,
  listWordSpans,
  splitWords,
} from './search-words';

export const NAME_FIELD = 'name';
export const CONTEXT_FIELD = 'context';
export const FULL_NAME_FIELD = 'full';
export const PROMINENT_FIELD = 'prominent';
export const JUNCTION_FIELD = 'junction';
const CATEGORY_FIELD = 'category';

/** A place with at least `MIN_PROMINENT_IMPORTANCE` is a candidate regardless of how many nearer places match. */
const MIN_PROMINENT_IMPORTANCE = 0.5;

/**
 * `MAX_TERM_LENGTH` stays within PostgreSQL's lexeme limit of 2,046 bytes, at up to 3 bytes per
 * UTF-16 code unit.
 */
const MAX_TERM_LENGTH = 600;

/** `indexedWordsByText` is a cache, because neighboring places repeat their district, town and street. */
const indexedWordsByText = new LRUCache<string, string[]>({
  max: 10_000,
  memoMethod: (text) => [
    ...new Set(
      splitWords(text).flatMap((word) => [word, abbreviateWord(word)]),
    ),
  ],
});

/** `word` must contain only letters, digits and underscores, because the result is not escaped. */
export function formatTerm(field: string, word: string): string {
  return `'${`${field}:${word}`.slice(0, MAX_TERM_LENGTH)}'`;
}

export function formatCategoryTerm(tag: string): string {
  return formatTerm(CATEGORY_FIELD, splitWords(tag).join('_'));
}

/** Returns the `tsvector` of `place` in input syntax. */
export function formatPlaceTerms(place: ImportedPlace): string {
  return [...new Set(listPlaceTerms(place))].join(' ');
}

/** Returns each word of `texts` and its abbreviation, so that "St" and the prefix "Stre" both match "Street". */
export function listIndexedWords(texts: string[]): string[] {
  const words: string[] = [];
  for (const text of texts) words.push(...indexedWordsByText.memo(text));
  return words;
}

/**
 * The house numbers and road types in `texts` are excluded from concatenation, which halves the
 * terms of an address.
 */
function listConcatenatedWords(texts: string[]): string[] {
  return texts.flatMap((text) =>
    listWordSpans(
      splitWords(text).filter(
        (word) => !isRoadType(word) && !isHouseNumber(word),
      ),
    ).map((span) => span.text),
  );
}

function listPlaceTerms(place: ImportedPlace): string[] {
  const names = [place.name, ...place.aliases];
  const nameWords = [
    ...listIndexedWords(names),
    ...listConcatenatedWords(names),
  ];
  const contextWords = listIndexedWords([
    ...place.context,
    ...place.categoryTags.flatMap(listCategoryPhrases),
  ]);
  if (place.kind === 'junction') {
    return [
      ...formatTerms(JUNCTION_FIELD, nameWords),
      ...formatTerms(CONTEXT_FIELD, contextWords),
    ];
  }
  if (place.kind === 'address') {
    return splitWords(place.name)
      .filter(isHouseNumber)
      .flatMap((houseNumber) =>
        formatTerms(houseNumber, [...nameWords, ...contextWords]),
      );
  }
  return [
    ...formatTerms(NAME_FIELD, nameWords),
    ...formatTerms(CONTEXT_FIELD, contextWords),
    ...formatTerms(FULL_NAME_FIELD, names.flatMap(listFullNameKeys)),
    ...formatTerms(
      PROMINENT_FIELD,
      place.importance >= MIN_PROMINENT_IMPORTANCE ? nameWords : [],
    ),
    ...place.categoryTags.map(formatCategoryTerm),
  ];
}

/**
 * Also returns the key of `name` without a final road type, so that "Market" is a full name of
 * Market Street.
 */
function listFullNameKeys(name: string): string[] {
  const words = listKeyWords(splitWords(name));
  const baseWords = isRoadType(words.at(-1) ?? '') ? words.slice(0, -1) : words;
  return [words.join('_'), baseWords.join('_')].filter(Boolean);
}

function formatTerms(field: string, words: string[]): string[] {
  return words.map((word) => formatTerm(field, word));
}
