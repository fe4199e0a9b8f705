import type { PlaceKind } from '../dto/place.dto';
import {
  CONTEXT_FIELD,
  formatCategoryTerm,
  formatTerm,
  FULL_NAME_FIELD,
  JUNCTION_FIELD,
  NAME_FIELD,
  PROMINENT_FIELD,
} from '../place-terms';
import {
  abbreviateWord,
  isHouseNumber,
  isRoadType,
  listKeyWords,
} from '../search-words';
import { addOrdinal, type QueryWord } from './query-words';

/** A query of more than `MAX_COMMON_WORD_COUNT` words matches few rows. */
const MAX_COMMON_WORD_COUNT = 2;
const MIN_SELECTIVE_WORD_LENGTH = 4;

/** `indexed` is the `tsquery` for the index scan, and `complete` is the `tsquery` that filters its rows. */
export interface TermQuery {
  indexed: string;
  complete: string;
}

export interface PlaceQueries {
  /** `common` can match a large share of the table; see `buildCandidateSql`. */
  common?: TermQuery;
  /** When `isLocal` is true, `common` matches only within `LOCAL_RADIUS_M`. */
  isLocal?: boolean;
  prominent?: TermQuery;
  /** Each of `selective` matches few enough rows to sort them all by distance. */
  selective: TermQuery[];
}

export function buildCategoryQueries(tags: string[]): PlaceQueries {
  const query = tags.map(formatCategoryTerm).join(' | ');
  return {
    common: { indexed: query, complete: query },
    isLocal: true,
    selective: [],
  };
}

/** `words` must not be empty. `words[0]` must match a name; later words can match the context. */
export function buildNameQueries(
  words: QueryWord[],
  kind?: PlaceKind,
): PlaceQueries {
  const [firstWord, ...laterWords] = words;
  const selective: TermQuery[] = [];
  if (laterWords.length > 0 && isHouseNumber(firstWord.text)) {
    const houseNumbers = firstWord.spellings
      .map(({ text }) => text)
      .filter(isHouseNumber);
    selective.push(buildQuery(laterWords, houseNumbers, houseNumbers));
    if (kind === 'address') return { selective };
  }
  if (laterWords.length > 0 && !kind) {
    selective.push(
      buildQuery(
        words.map(addOrdinal),
        [JUNCTION_FIELD],
        [JUNCTION_FIELD, CONTEXT_FIELD],
      ),
    );
  }
  const fullName = formatTerm(
    FULL_NAME_FIELD,
    listKeyWords(words.map(({ text }) => text)).join('_'),
  );
  selective.push({ indexed: fullName, complete: fullName });
  const laterFields = [NAME_FIELD, CONTEXT_FIELD];
  const name = buildQuery(words, [NAME_FIELD], laterFields);
  const prominent = buildQuery(words, [PROMINENT_FIELD], laterFields);
  return words.length > MAX_COMMON_WORD_COUNT
    ? { prominent, selective: [...selective, name] }
    : { prominent, selective, common: name, isLocal: words.length === 1 };
}

function buildQuery(
  words: QueryWord[],
  firstFields: string[],
  laterFields: string[],
): TermQuery {
  const [firstWord, ...laterWords] = words;
  const formatQuery = (includedWords: QueryWord[]): string =>
    [
      formatClause(firstWord, firstFields),
      ...includedWords.map((word) => formatClause(word, laterFields)),
    ].join(' & ');
  return {
    indexed: formatQuery(selectIndexedWords(firstWord, laterWords)),
    complete: formatQuery(laterWords),
  };
}

/**
 * Returns at most one of `laterWords`, the longest, because intersecting a long posting list costs more
 * than filtering the rows. GIN reads every list under a prefix, so a prefix is used only after a frequent `firstWord`.
 */
function selectIndexedWords(
  firstWord: QueryWord,
  laterWords: QueryWord[],
): QueryWord[] {
  const isFirstWordFrequent = firstWord.spellings.some(
    ({ text }) => !isSelective(text),
  );
  return laterWords
    .filter(
      (word) =>
        isSelective(word.text) && (isFirstWordFrequent || !isPrefix(word)),
    )
    .sort((left, right) => right.text.length - left.text.length)
    .slice(0, 1);
}

function isSelective(word: string): boolean {
  return word.length >= MIN_SELECTIVE_WORD_LENGTH && !isRoadType(word);
}

function isPrefix({ text, spellings }: QueryWord): boolean {
  return spellings.some(
    (spelling) => spelling.matchType === 'prefix' && spelling.text === text,
  );
}

function formatClause({ spellings }: QueryWord, fields: string[]): string {
  const terms = fields.flatMap((field) =>
    spellings.flatMap(({ text, matchType }) =>
      matchType === 'prefix'
        ? `${formatTerm(field, text)}:*`
        : [formatTerm(field, text), formatTerm(field, abbreviateWord(text))],
    ),
  );
  return `(${[...new Set(terms)].join(' | ')})`;
}
