import { Grid } from './grid';
import { SEARCH_MARGIN_M } from './matching';
import { measurePath } from './path';
import type { LatLon } from './types';

/**
 * Cells of about 550 m by 700 to 1,000 m, whose ids fit a 32-bit integer.
 * SQLite and PostgreSQL store these ids: changing the grid needs a migration.
 */
const STORAGE_GRID = new Grid(200, 100);

export function getCellId(point: LatLon): number {
  return STORAGE_GRID.getCellId(point);
}

/** The distinct cells that can hold a hotspot matching the path. */
export function listCellIdsAlong(points: readonly LatLon[]): number[] {
  const { vertices } = measurePath(points);
  const cellIds = new Set<number>();
  const addCellId = (cellId: number) => cellIds.add(cellId);
  for (let index = 0; index < vertices.length; index++) {
    STORAGE_GRID.visitCellsNearSegment(
      vertices[Math.max(0, index - 1)],
      vertices[index],
      SEARCH_MARGIN_M,
      addCellId,
    );
  }
  return [...cellIds];
}

/** Inclusive ranges of the ids of the cells that intersect a bounding box. */
export function listCellIdRanges(
  southWest: LatLon,
  northEast: LatLon,
): [number, number][] {
  return STORAGE_GRID.listCellIdRanges(southWest, northEast);
}
