import type { LatLon } from '@scoring';

import { type Point, rotateClockwise } from '../localFrame';

/** `SACRAMENTO_ORIGIN` is the junction of 10th St and J St. */
export const SACRAMENTO_ORIGIN: LatLon = { lat: 38.5802, lon: -121.4923 };

const GRID_TILT_DEG = 18.8;
const COLUMN_PITCH_M = 122.5;
const ROW_PITCH_M = 128;
const ORIGIN_COLUMN = 10;
const ORIGIN_ROW = getRow('J');

/** Maps `letter` A to row 1; Broadway replaces Y as row 25. */
export function getRow(letter: string): number {
  return letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
}

/** `column` is the numbered street and `row` the lettered one; both may be fractional. */
export function getGridPoint(column: number, row: number): Point {
  return rotateClockwise(
    [
      (column - ORIGIN_COLUMN) * COLUMN_PITCH_M,
      (ORIGIN_ROW - row) * ROW_PITCH_M,
    ],
    GRID_TILT_DEG,
  );
}
