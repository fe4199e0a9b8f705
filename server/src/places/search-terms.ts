/**
 * The lexemes of `places.terms`, and the queries on them. Each lexeme is `field:word`, so that a
 * prefix scan reads one field only. Addresses are most of the rows; their field is the house
 * number itself, which keeps every address lookup small.
 */
import type { ImportedPlace } from './place';
import {
  abbreviateWord,
  isRoadType,
  isStopWord,
  splitWords,
} from './search-words';

const NAME_FIELD = 'name';
const CONTEXT_FIELD = 'context';
const FULL_NAME_FIELD = 'full';
const PROMINENT_FIELD = 'prominent';
const JUNCTION_FIELD = 'junction';

/** Places from this importance on are found at any distance, however many nearer ones match. */
const MIN_PROMINENT_IMPORTANCE = 0.6;

/** PostgreSQL refuses a lexeme over 2,046 bytes, and a UTF-16 unit takes up to three. */
const MAX_TERM_LENGTH = 600;

export interface QueryWord {
  /** The typed word first, then its spelling corrections. */
  spellings: string[];
  isPrefix: boolean;
}

/** Two `tsquery` values: `indexed` finds rows through the index, and `complete` filters them. */
export interface TermQuery {
  indexed: string;
  complete: string;
}

export interface PlaceQueries {
  name: TermQuery;
  prominent: TermQuery;
  fullName: TermQuery;
  junction: TermQuery | null;
  address: TermQuery | null;
}

/** The place's `tsvector`, in input syntax. */
export function formatPlaceTerms(place: ImportedPlace): string {
  return [...new Set(listPlaceTerms(place))]
    .map((term) => `'${term}'`)
    .join(' ');
}

/** Both forms of each word, so that "St" and the prefix "Stre" find "Street". */
export function listIndexedWords(texts: string[]): string[] {
  return texts
    .flatMap(splitWords)
    .flatMap((word) => [word, abbreviateWord(word)]);
}

/** The words by which two names compare as equal. */
function listKeyWords(words: string[]): string[] {
  return words.filter((word) => !isStopWord(word)).map(abbreviateWord);
}

function listPlaceTerms(place: ImportedPlace): string[] {
  const names = [place.name, ...place.aliases];
  const nameWords = listIndexedWords(names);
  const contextWords = listIndexedWords(place.context);
  if (place.kind === 'junction') {
    return [
      ...addField(JUNCTION_FIELD, nameWords),
      ...addField(CONTEXT_FIELD, contextWords),
    ];
  }
  if (place.kind === 'address') {
    return [...new Set(nameWords.filter(isHouseNumber))].flatMap(
      (houseNumber) => addField(houseNumber, [...nameWords, ...contextWords]),
    );
  }
  return [
    ...addField(NAME_FIELD, nameWords),
    ...addField(CONTEXT_FIELD, contextWords),
    ...addField(FULL_NAME_FIELD, names.flatMap(listFullNameKeys)),
    ...addField(
      PROMINENT_FIELD,
      place.importance >= MIN_PROMINENT_IMPORTANCE ? nameWords : [],
    ),
  ];
}

/** Also without the road type, so that "Market" finds Market Street behind any number of nearer markets. */
function listFullNameKeys(name: string): string[] {
  const words = listKeyWords(splitWords(name));
  const baseWords = isRoadType(words.at(-1) ?? '') ? words.slice(0, -1) : words;
  return [words.join('_'), baseWords.join('_')].filter(Boolean);
}

function addField(field: string, words: string[]): string[] {
  return words.map((word) => formatTerm(field, word));
}

function formatTerm(field: string, word: string): string {
  return `${field}:${word}`.slice(0, MAX_TERM_LENGTH);
}

/** "12" and "221b", but not "24th". */
export function isHouseNumber(word: string): boolean {
  return /^\d+[a-z]?$/.test(word);
}

/** `words` must not be empty. The first must be in the name; the others may be in the context. */
export function buildPlaceQueries(words: QueryWord[]): PlaceQueries {
  const [firstWord, ...laterWords] = words;
  const typedWords = words.map(({ spellings }) => spellings[0]);
  const fullName = {
    spellings: [listKeyWords(typedWords).join('_')],
    isPrefix: false,
  };
  const laterFields = [NAME_FIELD, CONTEXT_FIELD];
  const hasLaterWords = laterWords.length > 0;
  return {
    name: buildQuery(words, [NAME_FIELD], laterFields),
    prominent: buildQuery(words, [PROMINENT_FIELD], laterFields),
    fullName: buildQuery([fullName], [FULL_NAME_FIELD]),
    junction: hasLaterWords
      ? buildQuery(
          words.map(addOrdinalSpellings),
          [JUNCTION_FIELD],
          [JUNCTION_FIELD, CONTEXT_FIELD],
        )
      : null,
    address:
      hasLaterWords && isHouseNumber(typedWords[0])
        ? buildQuery(laterWords, firstWord.spellings)
        : null,
  };
}

/** Lets "24 & Folsom" find 24th Street. */
function addOrdinalSpellings(word: QueryWord): QueryWord {
  const [typedWord] = word.spellings;
  if (!/^\d+$/.test(typedWord)) return word;
  const ordinals = ['st', 'nd', 'rd', 'th'].map((suffix) => typedWord + suffix);
  return { ...word, spellings: [typedWord, ...ordinals] };
}

function buildQuery(
  words: QueryWord[],
  firstFields: string[],
  laterFields = firstFields,
): TermQuery {
  const clauses = words.map((word, index) =>
    formatClause(word, index === 0 ? firstFields : laterFields),
  );
  // The index must read every row under a prefix, whereas it can skip through those of a whole word.
  const indexedClauses = clauses.filter(
    (_, index) => index === 0 || !words[index].isPrefix,
  );
  return { indexed: indexedClauses.join(' & '), complete: clauses.join(' & ') };
}

/** Words hold only letters and digits, so they need no escaping inside the quotes. */
function formatClause(
  { spellings, isPrefix }: QueryWord,
  fields: string[],
): string {
  const terms = fields.flatMap((field) => [
    ...addField(field, spellings.map(abbreviateWord)).map(
      (term) => `'${term}'`,
    ),
    ...(isPrefix ? [`'${formatTerm(field, spellings[0])}':*`] : []),
  ]);
  return `(${terms.join(' | ')})`;
}
