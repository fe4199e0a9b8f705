import type { Vector } from '../mercator';
import { type Box, getBox } from './box';

const SIDE_COUNT = 4;

/** Clockwise from the top left corner, which is 0, to 4; the position is that of the nearest edge point. */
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

function followShore(
  first: Vector[],
  remaining: Set<Vector[]>,
  box: Box,
): Vector[] {
  let ring: Vector[] = [];
  let shore = first;
  while (remaining.delete(shore)) {
    const exitOffset = getPerimeterOffset(box, shore[shore.length - 1]);
    const getGap = (other: Vector[]): number =>
      (getPerimeterOffset(box, other[0]) - exitOffset + SIDE_COUNT) %
      SIDE_COUNT;
    const [next] = [first, ...remaining].sort((a, b) => getGap(a) - getGap(b));
    const entryOffset = exitOffset + getGap(next);

    ring = ring.concat(shore, getPerimeterPoint(box, exitOffset));
    for (let corner = Math.ceil(exitOffset); corner < entryOffset; corner++)
      ring.push(getPerimeterPoint(box, corner));
    ring.push(getPerimeterPoint(box, entryOffset));
    shore = next;
  }
  return ring;
}

/**
 * OSM maps the sea only as coastlines with the water on their right, and an extract cuts them.
 * Closes the cut ones clockwise along their bounding box; islands become holes.
 */
export function listSeaRings(coastlines: Vector[][]): Vector[][] {
  const islands = coastlines.filter((line) => line[0] === line.at(-1));
  const remaining = new Set(
    coastlines.filter((line) => line[0] !== line.at(-1)),
  );
  const box = getBox(coastlines.flat());
  const seas: Vector[][] = [];
  for (const shore of remaining) seas.push(followShore(shore, remaining, box));
  return seas.length > 0 ? [...seas, ...islands] : [];
}
