import american from '@openstreetmap/id-tagging-schema/dist/translations/en.min.json';
import british from '@openstreetmap/id-tagging-schema/dist/translations/en-GB.min.json';

import type { Dialect } from '@rules/dialects';
import type { PlaceCategory } from '../dto/place.dto';
import { listKeyWords, splitWords } from '../search-words';
import { COMMON_CATEGORIES } from './common-categories';

type Presets = Record<string, { name?: string; aliases?: string } | undefined>;

/** The ids of iD's presets are OSM tags in the form `key/value`. */
const PRESETS: Record<Dialect, Presets> = {
  'en-US': american.en.presets.presets,
  'en-GB': british['en-GB'].presets.presets,
};

const SEARCHABLE_PRESET_PATTERN =
  /^(aeroway|amenity|craft|healthcare|leisure|shop|tourism)\/\w+$/;
const CUISINE_PRESET_PATTERN = /^amenity\/(?:restaurant|fast_food)\/(\w+)$/;
/**
 * `PRESET_QUALIFIER_PATTERN` matches the qualifiers in preset names such as "School Grounds" and
 * "Off licence (Alcohol shop)".
 */
const PRESET_QUALIFIER_PATTERN = / Grounds$| \(.*\)/;
/**
 * A query can omit a suffix that matches `GENERIC_SUFFIX_PATTERN`, as in "pizza" for "Pizza
 * Restaurant".
 */
const GENERIC_SUFFIX_PATTERN = / (store|shop|restaurant|fast food)$/i;

const commonCategoriesByTag = new Map(
  COMMON_CATEGORIES.flatMap((category) =>
    category.tags.map((tag) => [tag, category] as const),
  ),
);

function listPresetNames(presetId: string, dialect: Dialect): string[] {
  const { name, aliases } = PRESETS[dialect][presetId] ?? {};
  return [name, ...(aliases?.split('\n') ?? [])].flatMap(
    (text) => text?.replace(PRESET_QUALIFIER_PATTERN, '').split(' / ') ?? [],
  );
}

function listPresetPhrases(presetId: string): string[] {
  return [
    ...listPresetNames(presetId, 'en-US'),
    ...listPresetNames(presetId, 'en-GB'),
  ].flatMap((name) => [name, name.replace(GENERIC_SUFFIX_PATTERN, '')]);
}

/** Returns the queries that denote the category `tag`, in both dialects. */
export function listCategoryPhrases(tag: string): string[] {
  const { labels = [], synonyms } = commonCategoriesByTag.get(tag) ?? {};
  return [
    ...labels.flatMap((label) => label ?? []),
    ...(synonyms?.split(', ') ?? []),
    ...listPresetPhrases(tag),
  ];
}

/** Returns a key for `phrase` that ignores spacing, stop words and a plural "s". */
function getPhraseKey(phrase: string): string {
  return listKeyWords(splitWords(phrase).map(removePluralSuffix)).join('');
}

function removePluralSuffix(word: string): string {
  return word.replace(/(?<=\w{3})s$/, '');
}

function indexTagsByPhrase(): Map<string, Set<string>> {
  const tagsByPhrase = new Map<string, Set<string>>();
  const addPhrases = (tag: string, phrases: string[]): void => {
    for (const key of phrases.map(getPhraseKey))
      tagsByPhrase.set(key, (tagsByPhrase.get(key) ?? new Set()).add(tag));
  };
  for (const tag of commonCategoriesByTag.keys()) {
    if (!tag.startsWith('place/')) addPhrases(tag, listCategoryPhrases(tag));
  }
  for (const presetId of Object.keys(PRESETS['en-US'])) {
    const cuisine = CUISINE_PRESET_PATTERN.exec(presetId)?.[1];
    if (cuisine) addPhrases(`cuisine/${cuisine}`, listPresetPhrases(presetId));
    else if (SEARCHABLE_PRESET_PATTERN.test(presetId))
      addPhrases(presetId, listPresetPhrases(presetId));
  }
  return tagsByPhrase;
}

const tagsByPhrase = indexTagsByPhrase();

/** Returns an empty array when `text` does not denote a category. */
export function findCategoryTags(text: string): string[] {
  return [...(tagsByPhrase.get(getPhraseKey(text)) ?? [])];
}

/** Returns '' for a `tag` with the value `yes`, which has no descriptive label. */
export function getCategoryLabel(tag: string, dialect: Dialect): string {
  const [americanLabel, britishLabel] =
    commonCategoriesByTag.get(tag)?.labels ?? [];
  if (americanLabel) {
    return dialect === 'en-GB'
      ? (britishLabel ?? americanLabel)
      : americanLabel;
  }
  const [, value] = tag.split('/');
  if (value === 'yes') return '';
  const [name = value.replaceAll('_', ' ')] = [
    ...listPresetNames(tag, dialect),
    ...listPresetNames(tag, 'en-US'),
  ];
  return convertToSentenceCase(name);
}

/** Preserves the acronyms in `text`, as in "DIY store". */
function convertToSentenceCase(text: string): string {
  return text
    .replace(/\p{Lu}(?=\p{Ll})/gu, (letter) => letter.toLowerCase())
    .replace(/^\p{L}/u, (letter) => letter.toUpperCase());
}

export function getCategoryGroup(tag: string): PlaceCategory | null {
  const defaultGroup = tag.startsWith('shop/') ? 'shop' : null;
  return commonCategoriesByTag.get(tag)?.group ?? defaultGroup;
}
