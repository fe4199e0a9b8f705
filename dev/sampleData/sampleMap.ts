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
  /** In the direction of travel when `isOneWay`. */
  points: Point[];
  isOneWay?: boolean;
}

export interface Area {
  kind: 'park' | 'water';
  name?: string;
  /** Not closed: the last point differs from the first. */
  ring: Point[];
}

/** An OSM node for a town, neighborhood, address or point of interest. */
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

/** Returns the position in decimeters; points with equal keys become one OSM node. */
export function getNodeKey([x, y]: Point): string {
  return `${Math.round(x * 10)},${Math.round(y * 10)}`;
}
