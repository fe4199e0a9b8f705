import { findCategoryTags } from '../categories/categories';

const PREPOSITION_PATTERN = /^(in|near|at|by|around|on)$/i;

export interface CategoryQuery {
  tags: string[];
  /** `anchorText` names the place to search around, as in "parking near Oracle Park". It can be empty. */
  anchorText: string;
  /** `isExplicit` is false when the query could also be a name, as "park street" could. */
  isExplicit: boolean;
}

/** Splits `text` after its longest prefix that denotes a category. */
export function parseCategoryQuery(text: string): CategoryQuery | null {
  const words = text.split(/[\s,]+/).filter(Boolean);
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const tags = findCategoryTags(words.slice(0, wordCount).join(' '));
    if (tags.length === 0) continue;
    const hasPreposition = PREPOSITION_PATTERN.test(words[wordCount] ?? '');
    const anchorText = words
      .slice(hasPreposition ? wordCount + 1 : wordCount)
      .join(' ');
    return {
      tags,
      anchorText,
      isExplicit: hasPreposition || anchorText === '',
    };
  }
  return null;
}
