import { readFileSync } from 'node:fs';

import type { Position } from 'geojson';
import { feature, merge, mesh } from 'topojson-client';
import type {
  GeometryCollection,
  MultiPolygon,
  Polygon,
  Topology,
} from 'topojson-specification';

import type { Basemap, Feature } from '../basemap/basemap';
import { getBox } from '../basemap/box';
import { projectPosition, type Vector } from '../mercator';
import type { MapLabel } from '../tileFormat';

type Atlas = Topology<Record<string, GeometryCollection<{ name: string }>>>;

/** Above `MAX_OUTLINE_ZOOM`, the atlas coastlines visibly misalign with OSM roads. */
const MAX_OUTLINE_ZOOM = 8;
/** `MIN_LAT` excludes Antarctica, because Web Mercator is undefined at the pole. */
const MIN_LAT = -60;
// prettier-ignore
const WORLD_RING = [{ x: 0, y: 0 }, { x: 1, y: 0 }, { x: 1, y: 1 }, { x: 0, y: 1 }];

function readAtlas(moduleName: string): Atlas {
  return JSON.parse(readFileSync(require.resolve(moduleName), 'utf8'));
}

/** Unwraps the longitudes of `positions`, so that a line across the antimeridian stays continuous. */
function projectLine(positions: Position[]): Vector[] {
  let previousLon = positions[0][0];
  const points = positions.map(([lon, lat]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return projectPosition({ lat, lon: previousLon });
  });
  const { minX, maxX } = getBox(points);
  const worldOffset = Math.floor((minX + maxX) / 2);
  return points.map(({ x, y }) => ({ x: x - worldOffset, y }));
}

function createSea(world: Atlas): Feature {
  const countries = world.objects.countries.geometries as (
    Polygon | MultiPolygon
  )[];
  const landRings = merge(world, countries)
    .coordinates.flat()
    .filter(([[, lat]]) => lat > MIN_LAT);
  return {
    layer: 'water',
    lines: [WORLD_RING, ...landRings.map(projectLine)],
    maxZoom: MAX_OUTLINE_ZOOM,
  };
}

function listBorders(atlas: Atlas, objectName: string): Feature[] {
  const { coordinates } = mesh(
    atlas,
    atlas.objects[objectName],
    (first, second) => first !== second,
  );
  return coordinates.map((line) => ({
    layer: 'border',
    lines: [projectLine(line)],
    maxZoom: MAX_OUTLINE_ZOOM,
  }));
}

/** Returns a label for each state in `atlas`, at the center of its ring with the most vertices. */
function listStateNames(atlas: Atlas): MapLabel[] {
  return feature(atlas, atlas.objects.states).features.flatMap(
    ({ geometry, properties }) => {
      if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon')
        return [];
      const rings =
        geometry.type === 'Polygon'
          ? geometry.coordinates
          : geometry.coordinates.flat();
      const [mainland] = rings.sort(
        (first, second) => second.length - first.length,
      );
      const { minX, minY, maxX, maxY } = getBox(projectLine(mainland));
      return {
        kind: 'state',
        text: properties.name,
        angleDeg: 0,
        point: { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
      };
    },
  );
}

/** Reads the low-zoom water, borders and state labels from Natural Earth and US Census Bureau data. */
export function readWorldOutlines(): Basemap {
  const world = readAtlas('world-atlas/countries-50m.json');
  const unitedStates = readAtlas('us-atlas/states-10m.json');
  return {
    features: [
      createSea(world),
      ...listBorders(world, 'countries'),
      ...listBorders(unitedStates, 'states'),
    ],
    labels: listStateNames(unitedStates),
  };
}
