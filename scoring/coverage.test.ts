import { getCoveredLengthM, isPointCovered } from './coverage';
import { METERS_PER_DEGREE } from './geodesy';
import { measurePath } from './path';
import { createBoxRing } from './testing/builders';
import type { CoveragePolygon } from './types';

function createSquare(min: number, max: number): number[][] {
  return createBoxRing({ south: min, west: min, north: max, east: max });
}

function createPolygon(...coordinates: number[][][][]): CoveragePolygon {
  return { type: 'MultiPolygon', coordinates };
}

describe('isPointCovered', () => {
  it.each([
    ['inside the shell', 1, true],
    ['inside a hole', 2.5, false],
    ['inside two overlapping holes', 3.5, false],
    ['outside the shell', 11, false],
  ])('for a point %s returns %s', (_description, degrees, isExpected) => {
    const polygon = createPolygon([
      createSquare(0, 10),
      createSquare(2, 4),
      createSquare(3, 5).reverse(),
    ]);

    expect(isPointCovered({ lat: degrees, lon: degrees }, polygon)).toBe(
      isExpected,
    );
  });

  it('returns true in the overlap of two shells of opposite orientation', () => {
    const polygon = createPolygon(
      [createSquare(0, 4)],
      [createSquare(2, 6).reverse()],
    );

    expect(isPointCovered({ lat: 3, lon: 3 }, polygon)).toBe(true);
  });

  it('returns true in a shell that is nested in a hole', () => {
    const polygon = createPolygon(
      [createSquare(0, 10), createSquare(2, 8)],
      [createSquare(4, 6)],
    );

    expect(isPointCovered({ lat: 5, lon: 5 }, polygon)).toBe(true);
  });

  it('returns false for an empty polygon', () => {
    expect(isPointCovered({ lat: 0, lon: 0 }, createPolygon())).toBe(false);
  });
});

describe('getCoveredLengthM', () => {
  it('excludes a hole narrower than a segment', () => {
    const hole = createBoxRing({
      south: 0.5001,
      north: 0.5002,
      west: 0.1,
      east: 0.9,
    });
    const path = measurePath([
      { lat: 0.5, lon: 0.5 },
      { lat: 0.501, lon: 0.5 },
    ]);

    expect(
      getCoveredLengthM(path, createPolygon([createSquare(0, 1), hole])),
    ).toBeCloseTo(0.0009 * METERS_PER_DEGREE);
  });

  it('measures a path that enters and leaves exactly through vertices', () => {
    const diamond = [
      [0, 0.01],
      [0.01, 0.02],
      [0, 0.03],
      [-0.01, 0.02],
      [0, 0.01],
    ];
    const path = measurePath(
      [0, 0.01, 0.03, 0.04].map((lat) => ({ lat, lon: 0 })),
    );

    expect(getCoveredLengthM(path, createPolygon([diamond]))).toBeCloseTo(
      0.02 * METERS_PER_DEGREE,
    );
  });
});
