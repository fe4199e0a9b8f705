import { isStopWord, splitWords } from '../../places/search-words';
import type { OsmTags } from '../osm/osm-element';

const ALIAS_KEYS = [
  'alt_name',
  'short_name',
  'official_name',
  'loc_name',
  'old_name',
  'name:en',
  'brand',
  'iata',
];
const MAX_INITIAL_COUNT = 5;

export function listTagAliases(tags: OsmTags): string[] {
  return ALIAS_KEYS.flatMap((key) => tags[key]?.split(';') ?? []);
}

/** Returns ["bri"] for "Bristol Royal Infirmary", and an empty array for a `name` of fewer than `minWordCount` words. */
export function listInitials(name: string, minWordCount: number): string[] {
  const words = splitWords(name).filter((word) => !isStopWord(word));
  const hasInitials =
    words.length >= minWordCount && words.length <= MAX_INITIAL_COUNT;
  return hasInitials ? [words.map(([letter]) => letter).join('')] : [];
}

/** Replaces `town.name` in `name` by each of `town.aliases`, as in "SF Zoo", and removes it from the start, as in "Temple Meads". */
export function listTownVariants(
  name: string,
  town: { name: string; aliases: string[] },
): string[] {
  if (!name.includes(town.name)) return [];
  const prefix = `${town.name} `;
  return [
    ...town.aliases.map((alias) => name.replace(town.name, () => alias)),
    ...(name.startsWith(prefix) ? [name.slice(prefix.length)] : []),
  ];
}
