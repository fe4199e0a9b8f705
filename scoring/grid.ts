import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './geodesy';
import type { LatLon } from './types';

/** No region lies beyond this latitude, where a metre spans unboundedly many columns. */
const MAX_INDEXED_LAT = 85;

/** A latitude-longitude grid whose cells are numbered row by row from the south-west. */
export class Grid {
  private readonly columnCount: number;

  constructor(
    private readonly rowsPerDegree: number,
    private readonly columnsPerDegree: number,
  ) {
    this.columnCount = 360 * columnsPerDegree + 1;
  }

  getCellId({ lat, lon }: LatLon): number {
    return this.getRow(lat) * this.columnCount + this.getColumn(lon);
  }

  /**
   * Visits every cell within `marginM` of a short segment. Segments near a pole
   * or across the antimeridian, where no region lies, have no cells.
   */
  visitCellsNearSegment(
    start: LatLon,
    end: LatLon,
    marginM: number,
    visitCell: (cellId: number) => void,
  ): void {
    const isPolar = Math.abs(start.lat) > MAX_INDEXED_LAT;
    if (isPolar || Math.abs(end.lon - start.lon) > 180) return;

    const latMargin = marginM / METRES_PER_DEGREE;
    const lonMargin = latMargin / Math.cos(start.lat * RADIANS_PER_DEGREE);
    const southRow = this.getRow(Math.min(start.lat, end.lat) - latMargin);
    const northRow = this.getRow(Math.max(start.lat, end.lat) + latMargin);
    const westColumn = this.getColumn(Math.min(start.lon, end.lon) - lonMargin);
    const eastColumn = this.getColumn(Math.max(start.lon, end.lon) + lonMargin);
    for (let row = southRow; row <= northRow; row++) {
      for (let column = westColumn; column <= eastColumn; column++) {
        visitCell(row * this.columnCount + column);
      }
    }
  }

  /** The first and last cell id of each row between two opposite corners. */
  listCellIdRanges(southWest: LatLon, northEast: LatLon): [number, number][] {
    const westColumn = this.getColumn(southWest.lon);
    const eastColumn = this.getColumn(northEast.lon);
    const northRow = this.getRow(northEast.lat);
    const ranges: [number, number][] = [];
    for (let row = this.getRow(southWest.lat); row <= northRow; row++) {
      const rowStart = row * this.columnCount;
      ranges.push([rowStart + westColumn, rowStart + eastColumn]);
    }
    return ranges;
  }

  private getRow(lat: number): number {
    return Math.floor((lat + 90) * this.rowsPerDegree);
  }

  private getColumn(lon: number): number {
    return Math.floor((lon + 180) * this.columnsPerDegree);
  }
}
