/** Joins `parts` as `3:10 PM · 2.4 mi`, with non-breaking spaces inside each part. */
export function joinMeasures(parts: string[]): string {
  return parts.map((part) => part.replaceAll(' ', '\u00A0')).join(' · ');
}
