import { Grid } from './grid';
import { SEARCH_MARGIN_M } from './matching';
import { listSearchBoxes } from './searchBoxes';
import { subdividePath } from './subdivision';
import type { Bounds, LatLon } from './types';

/**
 * `STORAGE_GRID` has cells of about 550 m by 700 to 1,000 m, whose ids fit a 32-bit integer. SQLite
 * and PostgreSQL store these ids: changing the grid needs a migration.
 */
const STORAGE_GRID = new Grid(200, 100);

export function getCellId(point: LatLon): number {
  return STORAGE_GRID.getCellId(point);
}

/** Returns the distinct ids of the cells within `SEARCH_MARGIN_M` of `points`. */
export function listCellIdsAlong(points: readonly LatLon[]): number[] {
  const boxes = listSearchBoxes(subdividePath(points), SEARCH_MARGIN_M);
  return [...new Set(boxes.flatMap(listCellIdsIn))];
}

export function listCellIdsIn(bounds: Bounds): number[] {
  return STORAGE_GRID.listCellIds(bounds);
}
