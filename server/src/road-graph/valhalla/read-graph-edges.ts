import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import { interpolatePoint, type LatLon, RADIANS_PER_DEGREE } from '@scoring';
import { ROAD_CLASSES, type RoadClass } from '../road-route';
import { replaceIndex } from './graph-id';
import type { ValhallaClient } from './valhalla-process';

/** `ZOOM` is the lowest zoom level at which Valhalla's vector tiles contain every road class. */
const ZOOM = 14;
const TILES_PER_AXIS = 2 ** ZOOM;
const LOCATE_RADIUS_M = 10;
const AUTO_ACCESS_MASK = 1;

/** `RAMP_USE` and the following constants are values of Valhalla's `Use` enum. */
const RAMP_USE = 1;
const FERRY_USES = [41, 42];

const EDGE_ATTRIBUTES = [
  'edge.id',
  'edge.way_id',
  'edge.use',
  'edge.leaves_tile',
  'edge.length',
  'edge.access_forward',
  'edge.access_backward',
  'edge.speed_forward',
  'edge.speed_backward',
];

/** `MapTile` is a Web Mercator tile at `ZOOM`, as distinct from a Valhalla graph tile. */
export interface MapTile {
  x: number;
  y: number;
}

export interface GraphEdge {
  /**
   * `directions` holds one entry for each direction that a car may drive; `id` is a Valhalla graph
   * id.
   */
  directions: { id: number; speedKph: number }[];
  wayId: number;
  roadClass: RoadClass;
  isRamp: boolean;
  lengthM: number;
  /** `points` is the geometry, clipped to the map tile plus a margin of at least 37 m. */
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

/** Returns the drivable road edges. The `tile` action is Valhalla's only bulk query for edges and their ids. */
export async function readGraphEdges(
  client: ValhallaClient,
  mapTile: MapTile,
): Promise<GraphEdge[]> {
  const bytes = await client.request<Buffer>('tile', {
    tile: { z: ZOOM, ...mapTile },
    generalize: 0,
    filters: { action: 'include', attributes: EDGE_ATTRIBUTES },
    tile_options: { exclude_layers: ['nodes', 'access_restrictions'] },
  });
  const layer = new VectorTile(new PbfReader(bytes)).layers.edges;
  if (!layer) return [];
  const roadFeatures = Array.from({ length: layer.length }, (_, index) =>
    layer.feature(index),
  ).filter(({ properties }) => !FERRY_USES.includes(Number(properties.use)));
  const edges = await Promise.all(
    roadFeatures.map((feature) => convertFeature(client, feature, mapTile)),
  );
  // `edgesById` deduplicates an edge that joins two graph tiles, which is listed once for each
  // tile.
  const edgesById = new Map(
    edges
      .filter(({ directions }) => directions.length > 0)
      .map((edge) => [Math.min(...edge.directions.map(({ id }) => id)), edge]),
  );
  return [...edgesById.values()];
}

async function convertFeature(
  client: ValhallaClient,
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
  const directions: GraphEdge['directions'] = [];
  if (properties['access:fwd'] & AUTO_ACCESS_MASK)
    directions.push({ id: forwardId, speedKph: properties['speed:fwd'] });
  if (properties['access:bwd'] & AUTO_ACCESS_MASK) {
    const backwardIndex = properties['edge_id:bwd'];
    const id = properties.leaves_tile
      ? await locateEdgeId(
          client,
          interpolatePoint(points[0], points[1], 0.5),
          { index: backwardIndex, forwardId },
        )
      : replaceIndex(forwardId, backwardIndex);
    if (id) directions.push({ id, speedKph: properties['speed:bwd'] });
  }
  return {
    directions,
    wayId: properties.osm_id,
    roadClass: ROAD_CLASSES[properties.road_class],
    isRamp: properties.use === RAMP_USE,
    lengthM: properties.length,
    points,
  };
}

/** Returns the graph id of the drivable edge at `point` that has `index` in its graph tile and is not `forwardId`. */
async function locateEdgeId(
  client: ValhallaClient,
  point: LatLon,
  { index, forwardId }: Record<'index' | 'forwardId', number>,
): Promise<number | undefined> {
  const [{ edges }] = await client.request<LocateResponse>('locate', {
    locations: [{ ...point, radius: LOCATE_RADIUS_M, minimum_reachability: 0 }],
    costing: 'auto',
    verbose: true,
  });
  return edges?.find(
    ({ edge_id }) => edge_id.id === index && edge_id.value !== forwardId,
  )?.edge_id.value;
}
