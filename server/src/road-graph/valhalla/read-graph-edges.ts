import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import { interpolatePoint, type LatLon, RADIANS_PER_DEGREE } from '@scoring';
import { replaceIndex } from './graph-id';
import type { ValhallaEngine } from './valhalla-engine';

/** The lowest zoom level at which Valhalla's vector tiles contain every road class. */
const ZOOM = 14;
const TILES_PER_AXIS = 2 ** ZOOM;
const LOCATE_RADIUS_M = 10;
const EDGE_ATTRIBUTES = [
  'edge.id',
  'edge.leaves_tile',
  'edge.length',
  'edge.speed_forward',
  'edge.speed_backward',
];

/** A Web Mercator tile at `ZOOM`, as distinct from a Valhalla graph tile. */
export interface MapTile {
  x: number;
  y: number;
}

export interface GraphEdge {
  /** One entry for each direction of travel; `id` is a Valhalla graph id. */
  directions: { id: number; speedKph: number }[];
  lengthM: number;
  /** The geometry, clipped to the map tile plus a margin of at least 37 m. */
  points: LatLon[];
}

type LocateResponse = [
  { edges: { edge_id: { id: number; value: number } }[] | null },
];

export function getMapTileAt({ lat, lon }: LatLon): MapTile {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: Math.floor(((lon + 180) / 360) * TILES_PER_AXIS),
    y: Math.floor(((1 - mercatorY / Math.PI) / 2) * TILES_PER_AXIS),
  };
}

/** Uses the `tile` action, which is Valhalla's only bulk query for edges and their ids. */
export async function readGraphEdges(
  engine: ValhallaEngine,
  mapTile: MapTile,
): Promise<GraphEdge[]> {
  const bytes = await engine.request<Buffer>('tile', {
    tile: { z: ZOOM, ...mapTile },
    generalize: 0,
    filters: { action: 'include', attributes: EDGE_ATTRIBUTES },
    tile_options: { exclude_layers: ['nodes', 'access_restrictions'] },
  });
  const layer = new VectorTile(new PbfReader(bytes)).layers.edges;
  if (!layer) return [];
  const features = Array.from({ length: layer.length }, (_, index) =>
    layer.feature(index),
  );
  return Promise.all(
    features.map((feature) => convertFeature(engine, feature, mapTile)),
  );
}

async function convertFeature(
  engine: ValhallaEngine,
  feature: VectorTileFeature,
  { x, y }: MapTile,
): Promise<GraphEdge> {
  const properties = feature.properties as Record<string, number>;
  const geometry = feature.toGeoJSON(x, y, ZOOM).geometry as {
    coordinates: number[][];
  };
  const points = geometry.coordinates.map(([lon, lat]) => ({ lat, lon }));

  // `feature.id` is the graph id of the forward edge; `edge_id:bwd` is only an index in a graph tile.
  const forwardId = Number(feature.id);
  const backwardIndex = properties['edge_id:bwd'];
  const backwardId = properties.leaves_tile
    ? await locateEdgeId(
        engine,
        interpolatePoint(points[0], points[1], 0.5),
        backwardIndex,
      )
    : replaceIndex(forwardId, backwardIndex);
  const directions = [{ id: forwardId, speedKph: properties['speed:fwd'] }];
  if (backwardId)
    directions.push({ id: backwardId, speedKph: properties['speed:bwd'] });
  return { directions, lengthM: properties.length, points };
}

/** The drivable edge at `point` that has `index` in its graph tile. */
async function locateEdgeId(
  engine: ValhallaEngine,
  point: LatLon,
  index: number,
): Promise<number | undefined> {
  const [{ edges }] = await engine.request<LocateResponse>('locate', {
    locations: [{ ...point, radius: LOCATE_RADIUS_M, minimum_reachability: 0 }],
    costing: 'auto',
    verbose: true,
  });
  return edges?.find(({ edge_id }) => edge_id.id === index)?.edge_id.value;
}
