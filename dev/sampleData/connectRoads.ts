import type { Point } from './localFrame';
import {
  findSegmentCrossing,
  getDistance,
  getLength,
  listIntegers,
  listSegments,
} from './planeGeometry';
import { getNodeKey, isFreeway, type Road } from './sampleMap';

const INDEX_CELL_SIZE_M = 300;
const MIN_DEAD_END_LENGTH_M = 60;

interface Segment {
  road: Road;
  ends: [Point, Point];
  crossings: Point[];
}

export interface RoadNode {
  point: Point;
  roads: Road[];
}

function addToGroup<Item>(
  groups: Map<string, Item[]>,
  key: string,
  item: Item,
): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

function listCellKeys([start, end]: [Point, Point]): string[] {
  const [columns, rows] = [0, 1].map((axis) =>
    listIntegers(
      Math.floor(Math.min(start[axis], end[axis]) / INDEX_CELL_SIZE_M),
      Math.floor(Math.max(start[axis], end[axis]) / INDEX_CELL_SIZE_M),
    ),
  );
  return columns.flatMap((column) => rows.map((row) => `${column},${row}`));
}

function recordCrossings(segments: Segment[]): void {
  const segmentsByCell = new Map<string, Segment[]>();
  for (const segment of segments) {
    for (const cellKey of listCellKeys(segment.ends)) {
      for (const other of segmentsByCell.get(cellKey) ?? []) {
        const crossing =
          other.road !== segment.road &&
          findSegmentCrossing(segment.ends, other.ends);
        if (!crossing) continue;
        segment.crossings.push(crossing);
        other.crossings.push(crossing);
      }
      addToGroup(segmentsByCell, cellKey, segment);
    }
  }
}

function joinSegments(segments: Segment[]): Point[] {
  const points = segments.flatMap(({ ends: [start, end], crossings }) => [
    start,
    ...crossings.sort(
      (first, second) => getDistance(start, first) - getDistance(start, second),
    ),
    end,
  ]);
  return points.filter(
    (point, index) =>
      index === 0 || getNodeKey(point) !== getNodeKey(points[index - 1]),
  );
}

/** Inserts a shared vertex at every intersection of two non-freeway `roads`. */
function addJunctions(roads: Road[]): Road[] {
  const segmentsOfRoads = roads.map((road) =>
    listSegments(road.points).map((ends): Segment => ({
      road,
      ends,
      crossings: [],
    })),
  );
  recordCrossings(
    segmentsOfRoads.flat().filter(({ road }) => !isFreeway(road)),
  );
  return roads.map((road, index) => ({
    ...road,
    points: joinSegments(segmentsOfRoads[index]),
  }));
}

export function indexNodes(roads: Road[]): Map<string, RoadNode> {
  const nodes = new Map<string, RoadNode>();
  for (const road of roads) {
    for (const point of road.points) {
      const key = getNodeKey(point);
      const node = nodes.get(key) ?? { point, roads: [] };
      node.roads.push(road);
      nodes.set(key, node);
    }
  }
  return nodes;
}

/** Removes dead ends shorter than `MIN_DEAD_END_LENGTH_M`, and all one-way dead ends. */
function trimDeadEnds(roads: Road[]): Road[] {
  const nodes = indexNodes(roads);
  return roads.map((road) => {
    const isJunction = road.points.map(
      (point) => nodes.get(getNodeKey(point))?.roads.length !== 1,
    );
    const [first, last] = [
      isJunction.indexOf(true),
      isJunction.lastIndexOf(true),
    ];
    const isTrimmed = (deadEnd: Point[]): boolean =>
      road.isOneWay === true || getLength(deadEnd) < MIN_DEAD_END_LENGTH_M;
    const start = isTrimmed(road.points.slice(0, first + 1)) ? first : 0;
    const end = isTrimmed(road.points.slice(last)) ? last + 1 : undefined;
    return { ...road, points: road.points.slice(start, end) };
  });
}

function listConnectedRoads(roads: Road[]): Road[] {
  const nodes = indexNodes(roads);
  const reached = new Set([roads[0]]);
  // A `Set` iterator also visits the roads that the loop adds to `reached`.
  for (const road of reached) {
    for (const point of road.points) {
      nodes
        .get(getNodeKey(point))
        ?.roads.forEach((other) => reached.add(other));
    }
  }
  return roads.filter((road) => reached.has(road));
}

/** Joins `roads` at their intersections and returns the connected component of `roads[0]`. */
export function connectRoads(roads: Road[]): Road[] {
  const connectedRoads = listConnectedRoads(addJunctions(roads));
  return trimDeadEnds(connectedRoads).filter(({ points }) => points.length > 1);
}
