import type { ComponentType, ReactElement } from 'react';

import type { Bounds, LatLon } from '@scoring';

export type MapBounds = Bounds;

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type MapCamera =
  | { kind: 'fit'; bounds: MapBounds }
  /** `spanM` is the distance across the map's width. */
  | { kind: 'center'; center: LatLon; spanM: number };

export interface MapLine {
  id: string;
  points: LatLon[];
  color: string;
  width: number;
  isDotted?: boolean;
  onPress?: () => void;
}

export interface MapMarker {
  /** Must change whenever `content` changes: native maps render it once. */
  id: string;
  position: LatLon;
  content: ReactElement;
  /** The point of `content`, 0 to 1 on each axis, that lies on `position`. Defaults to the centre. */
  anchor?: { x: number; y: number };
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** The map fills its parent. Later lines and markers are drawn on top. */
export interface MapProps {
  /** The map moves whenever this object's identity changes. */
  camera: MapCamera;
  /** The edges that other views cover; the camera frames the remainder. */
  padding?: MapPadding;
  lines?: MapLine[];
  markers?: MapMarker[];
  isInteractive?: boolean;
  accessibilityLabel: string;
  onLongPress?: (position: LatLon) => void;
  /** Reports the area inside `padding` once the map comes to rest. */
  onBoundsChange?: (bounds: MapBounds) => void;
}

export type MapComponent = ComponentType<MapProps>;
