import { isHouseNumber, type QueryWord } from './search-terms';
import { isStopWord, splitWords } from './search-words';

const MAX_WORD_COUNT = 12;
const NEIGHBOURING_NUMBER_OFFSETS = [0, -2, 2, -1, 1, -4, 4, -6, 6];
const ZIP_EXTENSION = /(?<=\b\d{5})-?\d{4}\b/g;

/** The last word is a prefix, since it may be half typed. */
function parseQuery(text: string): QueryWord[] {
  const allWords = splitWords(text.replace(ZIP_EXTENSION, ''));
  const keyWords = allWords.filter((word) => !isStopWord(word));
  // "The" alone may be the start of "Theatre".
  const words = (keyWords.length > 0 ? keyWords : allWords).slice(
    0,
    MAX_WORD_COUNT,
  );
  return words.map((word, index) => ({
    spellings: [word],
    isPrefix: index === words.length - 1,
  }));
}

/**
 * The query, then ever looser forms of it: a pasted address may end in a state or country that
 * the index lacks, and a house number that the map lacks should still find its neighbours or the street.
 */
export function listQueryVariants(text: string): QueryWord[][] {
  const parts = text.split(',');
  const variants = [parts, parts.slice(0, 2), parts.slice(0, 1)].map((kept) =>
    parseQuery(kept.join(',')),
  );
  const addressVariants = variants.filter(
    (words) => words.length > 1 && isHouseNumber(words[0].spellings[0]),
  );
  const neighbourVariants = addressVariants.map(([houseNumber, ...street]) => [
    addNeighbouringNumbers(houseNumber),
    ...street,
  ]);
  const streetVariants = addressVariants.map((words) => words.slice(1));
  const distinctVariants = new Map(
    [...variants, ...neighbourVariants, ...streetVariants].map((words) => [
      JSON.stringify(words),
      words,
    ]),
  );
  return [...distinctVariants.values()].filter((words) => words.length > 0);
}

function addNeighbouringNumbers({
  spellings: [typedNumber],
}: QueryWord): QueryWord {
  const numbers = NEIGHBOURING_NUMBER_OFFSETS.map(
    (offset) => parseInt(typedNumber, 10) + offset,
  );
  return {
    spellings: [
      typedNumber,
      ...numbers.filter((number) => number > 0).map(String),
    ],
    isPrefix: false,
  };
}
