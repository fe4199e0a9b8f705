import { getBoundsCenter, type LatLon } from '@scoring';
import { findNearest } from '../../geometry/find-nearest';

/** `CELL_SIZE_DEG` is about 1 km. Ways with the same name in adjacent cells form one `Street`. */
const CELL_SIZE_DEG = 0.01;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

interface StreetWay extends LatLon {
  wayId: number;
  importance: number;
  /** `ref` is the OSM `ref` tag, such as "A38". */
  ref: string | undefined;
}

export interface Street extends StreetWay {
  name: string;
  /** `refs` holds the distinct road numbers of all the street's ways. */
  refs: string[];
}

/** Groups ways by name and adjacency, so that distant streets with the same name stay separate. */
export class StreetCollector {
  private readonly waysByName = new Map<string, StreetWay[]>();

  addWay(name: string, way: StreetWay): void {
    const ways = this.waysByName.get(name);
    if (ways) ways.push(way);
    else this.waysByName.set(name, [way]);
  }

  listWays(name: string): StreetWay[] {
    return this.waysByName.get(name) ?? [];
  }

  /** A `Street` has the position of the way nearest to the center of its group's bounds. */
  *listStreets(): Generator<Street> {
    for (const [name, allWays] of this.waysByName) {
      for (const ways of groupAdjacentWays(allWays)) {
        const centralWay = findNearest(ways, getBoundsCenter(ways));
        const importance = ways.reduce(
          (max, way) => Math.max(max, way.importance),
          0,
        );
        const refs = new Set(ways.flatMap(({ ref }) => ref?.split(';') ?? []));
        yield { ...centralWay, name, importance, refs: [...refs] };
      }
    }
  }
}

function* groupAdjacentWays(ways: StreetWay[]): Generator<StreetWay[]> {
  const waysByCell = new Map<string, StreetWay[]>();
  for (const way of ways) {
    const cellKey = getCellKey(way);
    waysByCell.set(cellKey, [...(waysByCell.get(cellKey) ?? []), way]);
  }
  for (const [cellKey, group] of waysByCell) {
    waysByCell.delete(cellKey);
    // Flood fill: the iterator also visits the ways appended to `group`.
    for (const way of group) {
      for (const neighborKey of listNeighborKeys(way)) {
        group.push(...(waysByCell.get(neighborKey) ?? []));
        waysByCell.delete(neighborKey);
      }
    }
    yield group;
  }
}

function listNeighborKeys(point: LatLon): string[] {
  return NEIGHBOR_OFFSETS.flatMap((rowOffset) =>
    NEIGHBOR_OFFSETS.map((columnOffset) =>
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
