import type { LatLon, TrackPath } from '@scoring';

interface PathSection {
  points: LatLon[];
  isGap: boolean;
}

/**
 * Splits `points` at `gaps` into alternating recorded and gap sections. Adjacent sections share an
 * endpoint.
 */
export function splitAtGaps({ points, gaps }: TrackPath): PathSection[] {
  const gapStartsM = new Set(gaps.map(({ startM }) => startM));
  const sections: PathSection[] = [];
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const isGap = gapStartsM.has(from.offsetM);
    const section = sections.at(-1);
    if (section?.isGap === isGap) section.points.push(points[index]);
    else sections.push({ points: [from, points[index]], isGap });
  }
  return sections;
}
