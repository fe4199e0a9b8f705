import type { Point } from './localFrame';
import {
  createCurve,
  findLineCrossing,
  findPointAtOffset,
  insertVertex,
  offsetLine,
} from './planeGeometry';
import type { Road } from './sampleMap';

const CARRIAGEWAY_OFFSET_M = 11;
const RAMP_OFFSET_M = 46;
const RAMP_LENGTH_M = 240;
const CONNECTOR_RADIUS_M = 340;

export interface Freeway {
  name: string;
  centerLine: Point[];
}

function createRamp(points: Point[]): Road {
  return { roadClass: 'motorway_link', isOneWay: true, points };
}

function attachAtOffset(carriageway: Road, offsetM: number): Point | null {
  const point = findPointAtOffset(carriageway.points, offsetM);
  if (point) insertVertex(carriageway.points, point);
  return point;
}

/** Creates the off-ramp to `street` and the on-ramp from it: half of a diamond interchange. */
function createStreetRamps(
  carriageway: Road,
  rampLine: Point[],
  street: Road,
): Road[] {
  const terminal = findLineCrossing(rampLine, street.points);
  const overpass =
    terminal && findLineCrossing(carriageway.points, street.points);
  if (!overpass) return [];

  insertVertex(street.points, terminal.point);
  return [-1, 1].flatMap((direction) => {
    const control = findPointAtOffset(
      rampLine,
      terminal.offsetM + (direction * RAMP_LENGTH_M) / 2,
    );
    const merge = attachAtOffset(
      carriageway,
      overpass.offsetM + direction * RAMP_LENGTH_M,
    );
    if (!control || !merge) return [];
    const entrance = createCurve(terminal.point, control, merge);
    return [createRamp(direction > 0 ? entrance : entrance.reverse())];
  });
}

function createConnectors(source: Road, target: Road): Road[] {
  const sourceCrossing =
    source.name !== target.name &&
    findLineCrossing(source.points, target.points);
  const targetCrossing =
    sourceCrossing && findLineCrossing(target.points, source.points);
  if (!targetCrossing) return [];

  const start = attachAtOffset(
    source,
    sourceCrossing.offsetM - CONNECTOR_RADIUS_M,
  );
  const end = attachAtOffset(
    target,
    targetCrossing.offsetM + CONNECTOR_RADIUS_M,
  );
  return start && end
    ? [createRamp(createCurve(start, sourceCrossing.point, end))]
    : [];
}

/** Creates carriageways and ramps for right-hand traffic. Mutates `exitStreets` to insert the ramp junctions. */
export function createFreewayRoads(
  freeways: Freeway[],
  exitStreets: Road[],
): Road[] {
  const carriageways: Road[] = [];
  const ramps: Road[] = [];
  for (const { name, centerLine } of freeways) {
    for (const line of [centerLine, [...centerLine].reverse()]) {
      const points = offsetLine(line, CARRIAGEWAY_OFFSET_M);
      const carriageway: Road = {
        roadClass: 'motorway',
        name,
        isOneWay: true,
        points,
      };
      const rampLine = offsetLine(line, RAMP_OFFSET_M);
      carriageways.push(carriageway);
      ramps.push(
        ...exitStreets.flatMap((street) =>
          createStreetRamps(carriageway, rampLine, street),
        ),
      );
    }
  }
  const connectors = carriageways.flatMap((source) =>
    carriageways.flatMap((target) => createConnectors(source, target)),
  );
  return [...carriageways, ...ramps, ...connectors];
}
