import type { Vector } from '../mercator';
import {
  type Layer,
  type MapLabel,
  type Tile,
  TILE_EXTENT,
  TILE_SIZE_PX,
  type TileAddress,
} from '../tileFormat';
import type { Basemap, Feature } from '../basemap/basemap';
import { getBox, isOverlapping } from '../basemap/box';

const UNITS_PER_PX = TILE_EXTENT / TILE_SIZE_PX;
/**
 * `TILE_MARGIN` extends a tile to include the stroke of a road whose centerline is just outside the
 * tile.
 */
const TILE_MARGIN = 32 * UNITS_PER_PX;
const MIN_VERTEX_SPACING = 1.2 * UNITS_PER_PX;

const MIN_LAYER_ZOOMS: Record<Layer, number> = {
  motorway: 0,
  water: 0,
  border: 0,
  park: 8,
  majorRoad: 8,
  ramp: 10,
  minorRoad: 11,
};
const LABEL_ZOOMS: Record<MapLabel['kind'], { min: number; max: number }> = {
  state: { min: 3, max: 6 },
  town: { min: 3, max: 10 },
  neighborhood: { min: 11, max: 14 },
  majorRoad: { min: 14, max: Infinity },
  minorRoad: { min: 15, max: Infinity },
};

/**
 * Returns the Cohen-Sutherland outcode of `x` and `y`: one bit per tile edge that the point lies
 * outside.
 */
function getOutcode({ x, y }: Vector): number {
  const max = TILE_EXTENT + TILE_MARGIN;
  return (
    +(x < -TILE_MARGIN) |
    (+(x > max) << 1) |
    (+(y < -TILE_MARGIN) << 2) |
    (+(y > max) << 3)
  );
}

/** Formats SVG path data, omitting vertices under `MIN_VERTEX_SPACING` apart or outside the tile. */
function formatLine(points: Vector[]): string {
  let previous = points[0];
  let path = `M${previous.x} ${previous.y}`;
  for (let index = 1; index < points.length; index++) {
    const [point, next] = [points[index], points[index + 1]];
    const isRedundant =
      next &&
      (Math.abs(point.x - previous.x) + Math.abs(point.y - previous.y) <
        MIN_VERTEX_SPACING ||
        getOutcode(previous) & getOutcode(point) & getOutcode(next));
    if (isRedundant) continue;
    path += `l${point.x - previous.x} ${point.y - previous.y}`;
    previous = point;
  }
  return path;
}

/** Returns one candidate label per segment; `placeLabels` selects among them. */
function listRoadLabels({ layer, name, lines: [line] }: Feature): MapLabel[] {
  if (!name || (layer !== 'majorRoad' && layer !== 'minorRoad')) return [];
  return line.slice(1).map((end, index) => {
    const start = line[index];
    const angleDeg =
      (Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI || 0;
    return {
      kind: layer,
      text: name,
      angleDeg,
      point: { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
    };
  });
}

export function createTileRenderer({
  features,
  labels,
}: Basemap): (address: TileAddress) => Tile {
  const boxes = features.map(({ lines }) => getBox(lines.flat()));

  return ({ zoom, column, row }) => {
    const tileCount = 2 ** zoom;
    const margin = TILE_MARGIN / TILE_EXTENT;
    const tileBox = getBox(
      [-margin, 1 + margin].map((offset) => ({
        x: (column + offset) / tileCount,
        y: (row + offset) / tileCount,
      })),
    );
    const toTileUnits = ({ x, y }: Vector): Vector => ({
      x: Math.round((x * tileCount - column) * TILE_EXTENT),
      y: Math.round((y * tileCount - row) * TILE_EXTENT),
    });
    const isLabelVisible = ({ kind, point }: MapLabel): boolean =>
      zoom >= LABEL_ZOOMS[kind].min &&
      zoom <= LABEL_ZOOMS[kind].max &&
      getOutcode(toTileUnits(point)) === 0;

    const visibleFeatures = features.filter(
      ({ layer, maxZoom = Infinity }, index) =>
        isOverlapping(boxes[index], tileBox) &&
        zoom >= MIN_LAYER_ZOOMS[layer] &&
        zoom <= maxZoom,
    );
    const paths: Tile['paths'] = {};
    for (const { layer, lines } of visibleFeatures) {
      (paths[layer] ??= []).push(
        lines.map((line) => formatLine(line.map(toTileUnits))).join(''),
      );
    }
    const roadLabels =
      zoom >= LABEL_ZOOMS.majorRoad.min
        ? visibleFeatures.flatMap(listRoadLabels)
        : [];
    return { paths, labels: [...labels, ...roadLabels].filter(isLabelVisible) };
  };
}
