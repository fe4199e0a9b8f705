import { expandBounds, getBounds } from './bounds';
import {
  convertPosition,
  getMetersPerLonDegree,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from './geodesy';
import { Grid } from './grid';
import { subdividePath } from './subdivision';
import type { LatLon, OmittedMotorways } from './types';

/** `locateSample` finds every line and ramp end within `MOTORWAY_SEARCH_RADIUS_M`. */
export const MOTORWAY_SEARCH_RADIUS_M = 80;

/**
 * `MIN_DIRECTION_COSINE` excludes a segment that deviates from the sample's direction by more than
 * 35°.
 */
const MIN_DIRECTION_COSINE = Math.cos(35 * RADIANS_PER_DEGREE);

/** `GRID` has cells of about 110 m by 110 to 200 m. */
const GRID = new Grid(1000, 500);

/**
 * Lines are indexed when a sample first enters their `TILE_GRID` cell, so a trip does not index a
 * whole state.
 */
const TILE_GRID = new Grid(20, 20);

interface Cell {
  segments: { start: LatLon; end: LatLon }[];
  entrances: LatLon[];
  exits: LatLon[];
}

/**
 * `MotorwayDistances` holds distances in meters. A distance is `Infinity` when the cell has no
 * feature of that kind.
 */
export interface MotorwayDistances {
  /** `lineM` is the distance to the nearest line that runs in the sample's direction. */
  lineM: number;
  entranceM: number;
  exitM: number;
}

/**
 * `MotorwayIndex` is a grid index of `OmittedMotorways`. Distances are measured on the tangent
 * plane.
 */
export class MotorwayIndex {
  private readonly cells = new Map<number, Cell>();
  private readonly unindexedLinesByTileId = new Map<number, LatLon[][]>();
  private readonly indexedLines = new Set<LatLon[]>();

  constructor({ lines, entrances, exits }: OmittedMotorways) {
    for (const line of lines.map((positions) =>
      positions.map(convertPosition),
    )) {
      for (const tileId of listCellIdsNear(TILE_GRID, line)) {
        const tileLines = this.unindexedLinesByTileId.get(tileId) ?? [];
        tileLines.push(line);
        this.unindexedLinesByTileId.set(tileId, tileLines);
      }
    }
    for (const point of entrances.map(convertPosition)) {
      for (const cell of this.listCellsNear([point]))
        cell.entrances.push(point);
    }
    for (const point of exits.map(convertPosition)) {
      for (const cell of this.listCellsNear([point])) cell.exits.push(point);
    }
  }

  /**
   * Returns the distances from `point`, which moves in the direction from `from` to `to`, or null
   * when the `GRID` cell of `point` has no features.
   */
  locateSample(
    point: LatLon,
    from: LatLon,
    to: LatLon,
  ): MotorwayDistances | null {
    this.indexTile(TILE_GRID.getCellId(point));
    const cell = this.cells.get(GRID.getCellId(point));
    if (!cell) return null;

    const lonScale = getMetersPerLonDegree(point.lat);
    const headingX = (to.lon - from.lon) * lonScale;
    const headingY = (to.lat - from.lat) * METERS_PER_DEGREE;
    const minProjection = MIN_DIRECTION_COSINE * getNorm(headingX, headingY);
    let lineM = Infinity;
    for (const { start, end } of cell.segments) {
      const segmentX = (end.lon - start.lon) * lonScale;
      const segmentY = (end.lat - start.lat) * METERS_PER_DEGREE;
      const lengthM = getNorm(segmentX, segmentY);
      if (segmentX * headingX + segmentY * headingY <= minProjection * lengthM)
        continue;

      const x = (point.lon - start.lon) * lonScale;
      const y = (point.lat - start.lat) * METERS_PER_DEGREE;
      const lineFraction = (x * segmentX + y * segmentY) / (lengthM * lengthM);
      const fraction = Math.max(0, Math.min(1, lineFraction));
      lineM = Math.min(
        lineM,
        getNorm(x - fraction * segmentX, y - fraction * segmentY),
      );
    }

    const getNearestM = (targets: LatLon[]): number =>
      targets.reduce(
        (nearestM, { lat, lon }) =>
          Math.min(
            nearestM,
            getNorm(
              (lon - point.lon) * lonScale,
              (lat - point.lat) * METERS_PER_DEGREE,
            ),
          ),
        Infinity,
      );
    return {
      lineM,
      entranceM: getNearestM(cell.entrances),
      exitM: getNearestM(cell.exits),
    };
  }

  private indexTile(tileId: number): void {
    const lines = this.unindexedLinesByTileId.get(tileId);
    if (!lines) return;
    this.unindexedLinesByTileId.delete(tileId);
    for (const line of lines.filter((item) => !this.indexedLines.has(item))) {
      this.indexedLines.add(line);
      const points = subdividePath(line);
      for (let index = 1; index < points.length; index++) {
        const segment = { start: points[index - 1], end: points[index] };
        for (const cell of this.listCellsNear([segment.start, segment.end]))
          cell.segments.push(segment);
      }
    }
  }

  private listCellsNear(points: LatLon[]): Cell[] {
    return listCellIdsNear(GRID, points).map((cellId) => {
      const cell = this.cells.get(cellId) ?? {
        segments: [],
        entrances: [],
        exits: [],
      };
      this.cells.set(cellId, cell);
      return cell;
    });
  }
}

function listCellIdsNear(grid: Grid, points: LatLon[]): number[] {
  return grid.listCellIds(
    expandBounds(getBounds(points), MOTORWAY_SEARCH_RADIUS_M),
  );
}

function getNorm(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}
