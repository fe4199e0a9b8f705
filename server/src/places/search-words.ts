import { toOrdinal, toWords, toWordsOrdinal } from 'number-to-words';
import uspsSuffixes from 'street-types';

/** `MAX_NUMBER_IN_WORDS` exceeds 271, the highest street number in the covered states (New York). */
const MAX_NUMBER_IN_WORDS = 300;

/** `DIGITS_BY_NUMBER_WORDS` maps "nineteenth" to "19th" and "thirty nine" to "39". */
const DIGITS_BY_NUMBER_WORDS = new Map(
  Array.from({ length: MAX_NUMBER_IN_WORDS }, (_, index) => index + 1).flatMap(
    (number) => [
      [toWords(number).replace('-', ' '), String(number)] as const,
      [toWordsOrdinal(number).replace('-', ' '), toOrdinal(number)] as const,
    ],
  ),
);

const MULTIWORD_NUMBER_PATTERN = new RegExp(
  `\\b(${[...DIGITS_BY_NUMBER_WORDS.keys()]
    .filter((text) => text.includes(' '))
    .reverse()
    .join('|')})\\b`,
  'g',
);

/** `ABBREVIATIONS` maps each spelling of a word to the canonical form that the index and queries use. */
const ABBREVIATIONS = new Map([
  ...uspsSuffixes.flatMap(({ suffix, abbrs, standardAbbr }) =>
    [suffix, ...abbrs].map(
      (word) =>
        [word.trim().toLowerCase(), standardAbbr.toLowerCase()] as const,
    ),
  ),
  ...DIGITS_BY_NUMBER_WORDS,
  ...Object.entries({
    close: 'cl',
    doctor: 'dr',
    saint: 'st',
    theatre: 'theater',
    north: 'n',
    east: 'e',
    south: 's',
    west: 'w',
    northeast: 'ne',
    northwest: 'nw',
    southeast: 'se',
    southwest: 'sw',
  }),
]);

const ROAD_TYPES = new Set(
  'aly ave blvd cir cl cres ct dr expy fwy hwy ln pkwy pl rd st ter'.split(' '),
);
const STOP_WORDS = new Set(['and', 'at', 'the', 'of']);

/** Lowercases `text` and removes accents and punctuation: "St. Mary's Café" yields st, marys, cafe. */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(MULTIWORD_NUMBER_PATTERN, abbreviateWord);
  return normalizedText.split(' ').filter(Boolean);
}

export function abbreviateWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** Two names are equal when `listKeyWords` returns the same array for their `words`. */
export function listKeyWords(words: string[]): string[] {
  return words.filter((word) => !isStopWord(word)).map(abbreviateWord);
}

export function isRoadType(word: string): boolean {
  return ROAD_TYPES.has(abbreviateWord(word));
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Returns true when `word` has the form of "12" or "221b", and false for an ordinal such as "24th". */
export function isHouseNumber(word: string): boolean {
  return /^\d{1,9}[a-z]?$/.test(word);
}

export interface WordSpan {
  text: string;
  startIndex: number;
  /** `endIndex` is exclusive. */
  endIndex: number;
}

const MAX_SPAN_WORD_COUNT = 3;

/** Returns each run of up to `MAX_SPAN_WORD_COUNT` adjacent `words`, concatenated, so that "traderjoes" matches "Trader Joe's". */
export function listWordSpans(words: string[]): WordSpan[] {
  const spans: WordSpan[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    const maxEndIndex = Math.min(
      startIndex + MAX_SPAN_WORD_COUNT,
      words.length,
    );
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
      const text = words.slice(startIndex, endIndex).join('');
      spans.push({ text, startIndex, endIndex });
    }
  }
  return spans;
}

/** Returns every string at Damerau-Levenshtein distance 1 from `word`. */
export function listSingleEdits(word: string): string[] {
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2));
    for (const letter of 'abcdefghijklmnopqrstuvwxyz') {
      edits.add(head + letter + tail);
      edits.add(head + letter + tail.slice(1));
    }
  }
  edits.delete(word);
  return [...edits];
}
