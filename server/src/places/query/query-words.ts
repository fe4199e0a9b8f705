import { toOrdinal } from 'number-to-words';

import {
  isHouseNumber,
  isRoadType,
  isStopWord,
  listWordSpans,
  splitWords,
} from '../search-words';

const MAX_WORD_COUNT = 12;
const MIN_SHORTENED_WORD_LENGTH = 3;
/**
 * `NEIGHBORING_NUMBER_OFFSETS` starts with even offsets, because those numbers are on the same side
 * of the street.
 */
const NEIGHBORING_NUMBER_OFFSETS = [-2, 2, -1, 1, -4, 4, -6, 6];

/** `INITIALS_PATTERN` matches a query such as "M&S", whose last letter is not the prefix of a word. */
const INITIALS_PATTERN = /^\s*\p{L} ?& ?\p{L}\s*$/u;

export type MatchType = 'exact' | 'prefix' | 'correction' | 'neighbor';

export interface Spelling {
  text: string;
  matchType: MatchType;
}

/** A `QueryWord` matches a place when any of its `spellings` does. */
export interface QueryWord {
  text: string;
  spellings: Spelling[];
}

/** The last word also matches as a prefix unless `isComplete` is true. */
export function parseWords(
  text: string,
  isComplete = INITIALS_PATTERN.test(text),
): QueryWord[] {
  const allWords = splitWords(text);
  const keyWords = allWords.filter((word) => !isStopWord(word));
  // When `keyWords` is empty, `words` keeps the stop words, because "the" is a prefix of "Theater".
  const words = (keyWords.length > 0 ? keyWords : allWords).slice(
    0,
    MAX_WORD_COUNT,
  );
  // `listConcatenatedWords` indexes no span that contains a house number or a road type.
  const spans = listWordSpans(words).filter(
    ({ startIndex, endIndex }) =>
      endIndex - startIndex === 1 ||
      !words
        .slice(startIndex, endIndex)
        .some((word) => isHouseNumber(word) || isRoadType(word)),
  );
  return words.map((word, index) => {
    const spellings = spans
      .filter(
        ({ startIndex, endIndex }) => startIndex <= index && index < endIndex,
      )
      .flatMap(({ text, endIndex }): Spelling[] => [
        { text, matchType: 'exact' },
        ...(!isComplete && endIndex === words.length
          ? [{ text, matchType: 'prefix' as const }]
          : []),
      ]);
    const queryWord = { text: word, spellings };
    return isRoadType(words[index + 1] ?? '')
      ? addOrdinal(queryWord)
      : queryWord;
  });
}

export function addSpellings(
  word: QueryWord,
  texts: string[],
  matchType: MatchType,
): QueryWord {
  const spellings = texts.map((text) => ({ text, matchType }));
  return { ...word, spellings: [...word.spellings, ...spellings] };
}

/** Adds the ordinal spelling to a numeric `word`, so that "19" matches "19th". */
export function addOrdinal(word: QueryWord): QueryWord {
  return /^\d{1,3}$/.test(word.text)
    ? addSpellings(word, [toOrdinal(word.text)], 'exact')
    : word;
}

export function addNeighboringNumbers(houseNumber: QueryWord): QueryWord {
  const number = parseInt(houseNumber.text, 10);
  const neighbors = [0, ...NEIGHBORING_NUMBER_OFFSETS]
    .map((offset) => number + offset)
    .filter((neighbor) => neighbor > 0);
  return addSpellings(houseNumber, neighbors.map(String), 'neighbor');
}

/** Adds a prefix spelling to `word`, so that "cal" matches in "cal academy". */
export function addPrefix(word: QueryWord): QueryWord {
  const isShortenable =
    word.text.length >= MIN_SHORTENED_WORD_LENGTH &&
    !isHouseNumber(word.text) &&
    !isRoadType(word.text);
  return isShortenable ? addSpellings(word, [word.text], 'prefix') : word;
}
