import type { Dialect } from '@rules/dialects';

const FEET_PER_YARD = 3;
const YARD_ROUNDING_STEP = 10;

/**
 * `BRITISH_REPLACEMENTS` replaces the American terms that remain in Valhalla's `en-GB` locale.
 * Street names are capitalized, so no pattern matches them.
 */
const BRITISH_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/\bramp\b/g, 'slip road'],
  [/\bTake exit (?=\d)/, 'Leave at junction '],
  [/\bto take exit (?=\d)/, 'to leave at junction '],
  [/^Move (?=left|right)/, 'Bear '],
];

export function localizeNarration(
  text: string,
  language: Dialect | undefined,
): string {
  if (language !== 'en-GB') return text;
  return BRITISH_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.replace(/\b(\d+) feet\b/, (_match, feet) => formatYards(Number(feet))),
  );
}

/** Removes from `text` the next maneuver's cue, which Valhalla appends when two maneuvers are close. */
export function removeNextCue(text: string): string {
  return text.replace(/ Then,? .*$/, '');
}

function formatYards(feet: number): string {
  const stepCount = Math.round(feet / FEET_PER_YARD / YARD_ROUNDING_STEP);
  return `${Math.max(1, stepCount) * YARD_ROUNDING_STEP} yards`;
}
