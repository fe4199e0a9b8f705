import type { Vector } from './mercator';

export const TILE_SIZE_PX = 512;
/** `TILE_EXTENT` is the width of a tile in the coordinates of its paths. */
export const TILE_EXTENT = 4096;
export const MAX_TILE_ZOOM = 17;

/** `AREA_LAYERS` and `LINE_LAYERS` are in ascending z-order. */
export const AREA_LAYERS = ['park', 'water'] as const;
export const LINE_LAYERS = [
  'border',
  'minorRoad',
  'ramp',
  'majorRoad',
  'motorway',
] as const;

export type LineLayer = (typeof LINE_LAYERS)[number];
export type Layer = (typeof AREA_LAYERS)[number] | LineLayer;

/** `LABEL_KINDS` is in descending order of priority for overlapping labels. */
export const LABEL_KINDS = [
  'town',
  'state',
  'neighborhood',
  'majorRoad',
  'minorRoad',
] as const;

export interface MapLabel {
  kind: (typeof LABEL_KINDS)[number];
  text: string;
  point: Vector;
  angleDeg: number;
}

export interface TileAddress {
  zoom: number;
  column: number;
  row: number;
}

export interface Tile {
  /** `paths` holds the SVG path data of each feature. */
  paths: Partial<Record<Layer, string[]>>;
  labels: MapLabel[];
}
