import { isInsideRing } from '../../sampleData/planeGeometry';
import type { Vector } from '../mercator';
import { listSeaRings } from './listSeaRings';

/** `DIAGONAL_COAST` runs from northwest to southeast, because `y` increases southward. */
const DIAGONAL_COAST = [
  { x: 0, y: 0 },
  { x: 10, y: 10 },
];

function isSea(coastlines: Vector[][], x: number, y: number): boolean {
  const rings = listSeaRings(coastlines).map((ring) =>
    ring.map((point) => [point.x, point.y] as const),
  );
  return rings.filter((ring) => isInsideRing(ring, [x, y])).length % 2 === 1;
}

describe('listSeaRings', () => {
  it('encloses the area to the right of a coastline', () => {
    expect(isSea([DIAGONAL_COAST], 2, 8)).toBe(true);
    expect(isSea([DIAGONAL_COAST], 8, 2)).toBe(false);
  });

  it('returns a closed coastline as a hole', () => {
    const start = { x: 1, y: 7 };
    const island = [start, { x: 1, y: 9 }, { x: 4, y: 9 }, start];

    expect(isSea([DIAGONAL_COAST, island], 2, 8.5)).toBe(false);
  });

  it('returns no rings for no coastlines', () => {
    expect(listSeaRings([])).toEqual([]);
  });
});
