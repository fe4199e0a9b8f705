import { getBoundsCenter, getDistanceM, type LatLon } from '@scoring';

/** About 1 km. Ways of one name in touching cells are one street. */
const CELL_SIZE_DEG = 0.01;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];

export interface StreetWay extends LatLon {
  wayId: number;
  importance: number;
  /** The road number. */
  ref: string | undefined;
}

export interface Street extends StreetWay {
  name: string;
}

/** Joins the many ways of a street into one search result, and keeps namesakes apart. */
export class StreetCollector {
  private readonly waysByName = new Map<string, StreetWay[]>();

  addWay(name: string, way: StreetWay): void {
    const ways = this.waysByName.get(name);
    if (ways) ways.push(way);
    else this.waysByName.set(name, [way]);
  }

  /** Each street is placed on its most central way. */
  *listStreets(): Generator<Street> {
    for (const [name, allWays] of this.waysByName) {
      for (const ways of groupTouchingWays(allWays)) {
        const centre = getBoundsCenter(ways);
        const centralWay = ways.reduce((nearest, way) =>
          getDistanceM(way, centre) < getDistanceM(nearest, centre)
            ? way
            : nearest,
        );
        const importance = ways.reduce(
          (max, way) => Math.max(max, way.importance),
          0,
        );
        yield { ...centralWay, name, importance };
      }
    }
  }
}

function* groupTouchingWays(ways: StreetWay[]): Generator<StreetWay[]> {
  const waysByCell = new Map<string, StreetWay[]>();
  for (const way of ways) {
    const cellKey = getCellKey(way);
    waysByCell.set(cellKey, [...(waysByCell.get(cellKey) ?? []), way]);
  }
  for (const [cellKey, group] of waysByCell) {
    waysByCell.delete(cellKey);
    // A flood fill: the loop also visits the ways that it appends.
    for (const way of group) {
      for (const neighbourKey of listNeighbourKeys(way)) {
        group.push(...(waysByCell.get(neighbourKey) ?? []));
        waysByCell.delete(neighbourKey);
      }
    }
    yield group;
  }
}

function listNeighbourKeys(point: LatLon): string[] {
  return NEIGHBOUR_OFFSETS.flatMap((rowOffset) =>
    NEIGHBOUR_OFFSETS.map((columnOffset) =>
      getCellKey(point, rowOffset, columnOffset),
    ),
  );
}

function getCellKey(
  { lat, lon }: LatLon,
  rowOffset = 0,
  columnOffset = 0,
): string {
  return `${Math.floor(lat / CELL_SIZE_DEG) + rowOffset},${Math.floor(lon / CELL_SIZE_DEG) + columnOffset}`;
}
