import type { Vector } from '../mercator';
import { type Box, getBox } from './box';

const SIDE_COUNT = 4;

/**
 * Returns the clockwise perimeter offset, 0 to 4 from the top left corner, of the point on the
 * `Box` edge that is nearest to `x` and `y`.
 */
function getPerimeterOffset(
  { minX, minY, maxX, maxY }: Box,
  { x, y }: Vector,
): number {
  const [across, down] = [
    (x - minX) / (maxX - minX),
    (y - minY) / (maxY - minY),
  ];
  const distances = [down, 1 - across, 1 - down, across];
  const side = distances.indexOf(Math.min(...distances));
  return side + [across, down, 1 - across, 1 - down][side];
}

function getPerimeterPoint(
  { minX, minY, maxX, maxY }: Box,
  offset: number,
): Vector {
  const fraction = offset % 1;
  const side = Math.floor(offset) % SIDE_COUNT;
  return {
    x: minX + (maxX - minX) * [fraction, 1, 1 - fraction, 0][side],
    y: minY + (maxY - minY) * [0, fraction, 1, 1 - fraction][side],
  };
}

function buildSeaRing(
  first: Vector[],
  remaining: Set<Vector[]>,
  box: Box,
): Vector[] {
  let ring: Vector[] = [];
  let coastline = first;
  while (remaining.delete(coastline)) {
    const exitOffset = getPerimeterOffset(box, coastline[coastline.length - 1]);
    const getPerimeterDistance = (other: Vector[]): number =>
      (getPerimeterOffset(box, other[0]) - exitOffset + SIDE_COUNT) %
      SIDE_COUNT;
    const [next] = [first, ...remaining].sort(
      (a, b) => getPerimeterDistance(a) - getPerimeterDistance(b),
    );
    const entryOffset = exitOffset + getPerimeterDistance(next);

    ring = ring.concat(coastline, getPerimeterPoint(box, exitOffset));
    for (let corner = Math.ceil(exitOffset); corner < entryOffset; corner++)
      ring.push(getPerimeterPoint(box, corner));
    ring.push(getPerimeterPoint(box, entryOffset));
    coastline = next;
  }
  return ring;
}

/**
 * Closes the open `coastlines` clockwise along their bounding box, and converts the closed
 * `coastlines` to holes. An OSM coastline has water on its right, and an extract clips it into open
 * lines.
 */
export function listSeaRings(coastlines: Vector[][]): Vector[][] {
  const islands = coastlines.filter((line) => line[0] === line.at(-1));
  const remaining = new Set(
    coastlines.filter((line) => line[0] !== line.at(-1)),
  );
  const box = getBox(coastlines.flat());
  const seas: Vector[][] = [];
  for (const coastline of remaining)
    seas.push(buildSeaRing(coastline, remaining, box));
  return seas.length > 0 ? [...seas, ...islands] : [];
}
