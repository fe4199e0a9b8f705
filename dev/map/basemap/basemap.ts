import type { Vector } from '../mercator';
import type { Layer, MapLabel } from '../tileFormat';

/** A road or an area, in projected coordinates. */
export interface Feature {
  layer: Layer;
  /** One line for a road; the outer and inner rings for an area. */
  lines: Vector[][];
  name?: string;
}

export interface Basemap {
  features: Feature[];
  labels: MapLabel[];
}
