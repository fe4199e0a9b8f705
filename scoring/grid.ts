import type { Bounds, LatLon } from './types';

const { floor } = Math;

/** `Grid` is a latitude-longitude grid whose cells are numbered row by row from the south-west. */
export class Grid {
  private readonly columnCount: number;

  constructor(
    private readonly rowsPerDegree: number,
    private readonly columnsPerDegree: number,
  ) {
    this.columnCount = 360 * columnsPerDegree + 1;
  }

  getCellId({ lat, lon }: LatLon): number {
    const row = floor((lat + 90) * this.rowsPerDegree);
    const column = floor((lon + 180) * this.columnsPerDegree);
    return row * this.columnCount + column;
  }

  /** Returns the cells that `bounds` intersects, ascending. */
  listCellIds({ south, west, north, east }: Bounds): number[] {
    const northRow = floor((north + 90) * this.rowsPerDegree);
    const westColumn = floor((west + 180) * this.columnsPerDegree);
    const eastColumn = floor((east + 180) * this.columnsPerDegree);
    const cellIds: number[] = [];
    for (
      let row = floor((south + 90) * this.rowsPerDegree);
      row <= northRow;
      row++
    ) {
      for (let column = westColumn; column <= eastColumn; column++) {
        cellIds.push(row * this.columnCount + column);
      }
    }
    return cellIds;
  }
}
