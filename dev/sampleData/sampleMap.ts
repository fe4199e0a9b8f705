import type { LatLon } from '@scoring';

import type { Point } from './localFrame';

export type RoadClass =
  | 'motorway'
  | 'motorway_link'
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'residential';

export interface Road {
  roadClass: RoadClass;
  name?: string;
  /** `points` is in the direction of travel when `isOneWay` is true. */
  points: Point[];
  isOneWay?: boolean;
}

export interface Area {
  kind: 'park' | 'water';
  name?: string;
  /** `ring` is not closed: its last point differs from its first. */
  ring: Point[];
}

/** `Landmark` is an OSM node for a town, neighborhood, address or point of interest. */
export interface Landmark {
  point: Point;
  tags: Record<string, string>;
}

export interface MapFeatures {
  roads: Road[];
  areas: Area[];
  landmarks: Landmark[];
}

export interface SampleMap extends MapFeatures {
  origin: LatLon;
}

export function mergeFeatures(parts: Partial<MapFeatures>[]): MapFeatures {
  return {
    roads: parts.flatMap((part) => part.roads ?? []),
    areas: parts.flatMap((part) => part.areas ?? []),
    landmarks: parts.flatMap((part) => part.landmarks ?? []),
  };
}

export function isFreeway({ roadClass }: Road): boolean {
  return roadClass === 'motorway' || roadClass === 'motorway_link';
}

/** Returns `x` and `y` in decimeters; points with equal keys become one OSM node. */
export function getNodeKey([x, y]: Point): string {
  return `${Math.round(x * 10)},${Math.round(y * 10)}`;
}
