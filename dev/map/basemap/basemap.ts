import type { Vector } from '../mercator';
import type { Layer, MapLabel } from '../tileFormat';

/** A road, a border or an area, in projected coordinates. */
export interface Feature {
  layer: Layer;
  /** One line for a road or border; the outer and inner rings for an area. */
  lines: Vector[][];
  name?: string;
  maxZoom?: number;
}

export interface Basemap {
  features: Feature[];
  labels: MapLabel[];
}
