/** `turnAcrossTraffic` is a left turn in the US and a right turn in Great Britain. */
export const PATTERN_KINDS = [
  'pedestrian',
  'cyclist',
  'turnAcrossTraffic',
  'rearEnd',
] as const;

export type PatternKind = (typeof PATTERN_KINDS)[number];
