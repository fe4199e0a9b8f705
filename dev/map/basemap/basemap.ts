import type { Vector } from '../mercator';
import type { Layer, MapLabel } from '../tileFormat';

/** `Feature` is a road, a border or an area, in projected coordinates. */
export interface Feature {
  layer: Layer;
  /** `lines` has one line for a road or border, and the outer and inner rings for an area. */
  lines: Vector[][];
  name?: string;
  maxZoom?: number;
}

export interface Basemap {
  features: Feature[];
  labels: MapLabel[];
}
