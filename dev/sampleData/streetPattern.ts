import { type Point, rotateClockwise } from './localFrame';
import {
  clipLine,
  listIntegers,
  type PointPredicate,
  translate,
} from './planeGeometry';
import type { Road } from './sampleMap';
import type { SeededRandom } from './SeededRandom';

const BEND_WAVELENGTH_M = 1500;
const VERTEX_SPACING_M = 60;

interface StreetPattern {
  center: Point;
  radiusM: number;
  angleDeg: number;
  blockSizeM: readonly [width: number, height: number];
  /** `bendAmplitudeM` is the amplitude of the sinusoidal deviation from a straight line. */
  bendAmplitudeM: number;
  /** `gapProbability` is the probability that a street is interrupted at a block. */
  gapProbability: number;
  isBuildable: PointPredicate;
  createName: () => string;
}

/**
 * Splits a street at the blocks that `gapProbability` selects, and returns each run of blocks as
 * the indexes of its first and last cross street.
 */
function listRuns(
  blockCount: number,
  gapProbability: number,
  random: SeededRandom,
): [number, number][] {
  const gaps = listIntegers(-blockCount, blockCount).filter(() =>
    random.getBoolean(gapProbability),
  );
  const starts = [-blockCount, ...gaps.map((gap) => gap + 1)];
  return starts
    .map((start, index): [number, number] => [start, gaps[index] ?? blockCount])
    .filter(([start, end]) => start < end);
}

/** Creates a warped grid of residential streets, with a continuous collector road through `center` on each axis. */
export function createStreets(
  pattern: StreetPattern,
  random: SeededRandom,
): Road[] {
  const { center, radiusM, angleDeg, blockSizeM, bendAmplitudeM } = pattern;
  const phase = random.getNumber(0, 2 * Math.PI);
  const getBendM = (offsetM: number): number =>
    bendAmplitudeM *
    Math.sin(phase + (2 * Math.PI * offsetM) / BEND_WAVELENGTH_M);
  const getPoint = (column: number, row: number): Point => {
    const [x, y] = [column * blockSizeM[0], row * blockSizeM[1]];
    return translate(
      center,
      rotateClockwise([x + getBendM(y), y + getBendM(x)], angleDeg),
    );
  };

  function createParallelStreets(
    axis: number,
    getVertex: (along: number, across: number) => Point,
  ): Road[] {
    const blockCount = Math.ceil(radiusM / blockSizeM[axis]);
    const streetCount = Math.ceil(radiusM / blockSizeM[1 - axis]);
    const stepsPerBlock =
      bendAmplitudeM > 0 ? Math.ceil(blockSizeM[axis] / VERTEX_SPACING_M) : 1;

    return listIntegers(-streetCount, streetCount).flatMap((across) => {
      const isCollector = across === 0;
      const parts = listRuns(
        blockCount,
        isCollector ? 0 : pattern.gapProbability,
        random,
      )
        .map(([start, end]) =>
          listIntegers(start * stepsPerBlock, end * stepsPerBlock),
        )
        .map((steps) =>
          steps.map((step) => getVertex(step / stepsPerBlock, across)),
        )
        .flatMap((line) => clipLine(line, pattern.isBuildable));
      if (parts.length === 0) return [];
      const name = pattern.createName();
      return parts.map((points): Road => ({
        roadClass: isCollector ? 'tertiary' : 'residential',
        name,
        points,
      }));
    });
  }

  return [
    ...createParallelStreets(0, getPoint),
    ...createParallelStreets(1, (row, column) => getPoint(column, row)),
  ];
}
