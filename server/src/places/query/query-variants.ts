import { parsePostcode } from '@rules/postcodes';
import type { PlaceKind } from '../dto/place.dto';
import { isHouseNumber, isRoadType, splitWords } from '../search-words';
import { listQueryForms, type QueryForm } from './address-suffix';
import {
  addNeighboringNumbers,
  parseWords,
  type QueryWord,
} from './query-words';

/** A leading town or district has at most `MAX_AREA_WORD_COUNT` words, as in "San Francisco city hall". */
const MAX_AREA_WORD_COUNT = 2;

export interface QueryVariant extends Omit<QueryForm, 'text'> {
  words: QueryWord[];
  /** When `kind` is set, only places of that kind match. */
  kind?: PlaceKind;
  /** When `isExactOnly` is true, no spelling correction is applied to `words`. */
  isExactOnly?: boolean;
}

type WordVariant = Pick<QueryVariant, 'words' | 'kind' | 'isExactOnly'>;

/** Returns the interpretations of `text`, strictest first. No variant omits the last locality typed. */
export function listQueryVariants(text: string): QueryVariant[] {
  const postcode = parsePostcode(text.trim());
  if (postcode) return listPostcodeVariants(postcode.text);

  const forms = listQueryForms(text);
  const parsedForms = forms.map((form, index) => ({
    ...form,
    // In a form whose suffix was removed (`index` above 0), the last word is parsed as complete.
    words: index > 0 ? parseWords(form.text, true) : parseWords(form.text),
  }));
  const relaxedVariants = [...parsedForms].reverse().flatMap((form) =>
    listRelaxedVariants(form.text, form.words).map((variant) => ({
      ...form,
      ...variant,
    })),
  );
  return [...parsedForms, ...relaxedVariants].filter(
    ({ words }) => words.length > 0,
  );
}

/** Returns variants for `postcode`, then for the other UK postcodes of its sector and its district. */
export function listPostcodeVariants(postcode: string): QueryVariant[] {
  const [outwardCode, inwardCode] = postcode.split(' ');
  const wordLists = [parseWords(postcode, true)];
  if (inwardCode) {
    wordLists.push(
      parseWords(`${outwardCode} ${inwardCode.slice(0, 2)}`),
      parseWords(`${outwardCode} ${inwardCode.slice(0, 1)}`),
      parseWords(outwardCode, true),
    );
  }
  return wordLists.map((words) => ({
    words,
    kind: 'postcode',
    isExactOnly: true,
  }));
}

function listRelaxedVariants(text: string, words: QueryWord[]): WordVariant[] {
  const shortenedWordLists = listShortenedAddresses(text).map((address) =>
    parseWords(address, true),
  );
  const addresses = [words, ...shortenedWordLists].filter(
    (addressWords) =>
      addressWords.length > 1 && isHouseNumber(addressWords[0].text),
  );
  return [
    ...shortenedWordLists.map((shortenedWords) => ({ words: shortenedWords })),
    ...addresses.map(([houseNumber, ...street]): WordVariant => ({
      words: [addNeighboringNumbers(houseNumber), ...street],
      kind: 'address',
    })),
    ...addresses.map(([, ...street]): WordVariant => ({
      words: street,
      kind: 'street',
    })),
    ...(addresses.length === 0 ? listRotations(text) : []).map(
      (rotatedWords) => ({ words: rotatedWords, isExactOnly: true }),
    ),
  ];
}

/**
 * Returns variants of `text` without a building name before the house number, or without a district
 * between the street and the town.
 */
function listShortenedAddresses(text: string): string[] {
  const parts = text.split(',').filter((part) => splitWords(part).length > 0);
  const streetIndex = Math.max(
    0,
    parts.findIndex((part) => isHouseNumber(splitWords(part)[0])),
  );
  const addressParts = parts.slice(streetIndex);
  return [
    ...(streetIndex > 0 ? [addressParts.join()] : []),
    ...(addressParts.length > 2
      ? [`${addressParts[0]},${addressParts.at(-1)}`]
      : []),
  ];
}

/** Moves a leading area name to the end, because `buildNameQueries` matches the first word against names only. */
function listRotations(text: string): QueryWord[][] {
  const words = parseWords(text, true);
  const rotations: QueryWord[][] = [];
  for (
    let count = 1;
    count <= MAX_AREA_WORD_COUNT && count < words.length;
    count++
  ) {
    if (!isRoadType(words[count].text))
      rotations.push([...words.slice(count), ...words.slice(0, count)]);
  }
  return rotations;
}
