import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import { type LatLon, RADIANS_PER_DEGREE } from '../../../../scoring';
import type { ValhallaEngine } from './valhalla-engine';

/** The lowest zoom at which Valhalla draws every road class. */
const ZOOM = 14;
const TILES_PER_AXIS = 2 ** ZOOM;
const EDGE_ATTRIBUTES = [
  'edge.id',
  'edge.length',
  'edge.speed_forward',
  'edge.speed_backward',
];

/** A Web Mercator map tile; not one of the graph's own tiles. */
export interface MapTile {
  x: number;
  y: number;
}

export interface GraphEdge {
  /** One entry for each direction of travel; `id` is a Valhalla graph id. */
  directions: { id: number; speedKph: number }[];
  lengthM: number;
  roadClass: number;
  /** The part inside the map tile and a margin of at least 37 m. */
  points: LatLon[];
}

export function getMapTileAt({ lat, lon }: LatLon): MapTile {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: Math.floor(((lon + 180) / 360) * TILES_PER_AXIS),
    y: Math.floor(((1 - mercatorY / Math.PI) / 2) * TILES_PER_AXIS),
  };
}

/** Valhalla's vector tiles are its only bulk listing of edges with their ids. */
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
  return Array.from({ length: layer.length }, (_, index) =>
    convertFeature(layer.feature(index), mapTile),
  );
}

function convertFeature(
  feature: VectorTileFeature,
  { x, y }: MapTile,
): GraphEdge {
  const properties = feature.properties as Record<string, number>;
  const geometry = feature.toGeoJSON(x, y, ZOOM).geometry as {
    coordinates: number[][];
  };
  return {
    directions: ['fwd', 'bwd']
      .map((direction) => ({
        id: properties[`edge_id:${direction}`],
        speedKph: properties[`speed:${direction}`],
      }))
      .filter(({ speedKph }) => speedKph > 0),
    lengthM: properties.length,
    roadClass: properties.road_class,
    points: geometry.coordinates.map(([lon, lat]) => ({ lat, lon })),
  };
}
