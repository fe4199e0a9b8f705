import type { SeededRandom } from './SeededRandom';

const MAX_ATTEMPT_COUNT = 20;

export const NAME_PREFIXES =
  `Alder Amber Ash Aspen Bay Birch Bram Briar Brook Cedar Clay Clover Copper Crane
  Dove Elder Elm Fair Fern Finch Fox Glen Hart Haw Hazel Heath Holly Iron Ivy King Lake Lark Laurel Linden
  Maple Marsh Meadow Mill Moss North Oak Pine Quail Raven Red Reed Rose Rush Sage Silver South Spring Stone
  Sun Thorn Vine West Willow Wind Wren`.split(/\s+/);

export const NAME_SUFFIXES =
  'bank bury crest croft dale field ford gate haven hurst mont ridge side view wood'.split(
    ' ',
  );

/** Returns a generator that concatenates one random item of each of `partLists`, retrying on a duplicate. */
export function createNameGenerator(
  partLists: string[][],
  random: SeededRandom,
): () => string {
  const usedNames = new Set<string>();
  const createName = (): string =>
    partLists.map((parts) => random.getItem(parts)).join('');
  return () => {
    let name = createName();
    for (
      let attempt = 1;
      attempt < MAX_ATTEMPT_COUNT && usedNames.has(name);
      attempt++
    )
      name = createName();
    usedNames.add(name);
    return name;
  };
}
