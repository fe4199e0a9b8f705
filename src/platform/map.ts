import type { ComponentType, ReactElement } from 'react';

import type { Bounds, LatLon } from '@scoring';

export type MapBounds = Bounds;

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/**
 * `FollowCamera` is a heading-up camera. The map interpolates from the previous one over
 * `FOLLOW_TRANSITION_MS`.
 */
export interface FollowCamera {
  kind: 'follow';
  center: LatLon;
  spanM: number;
  headingDeg: number;
}

export const FOLLOW_TRANSITION_MS = 1000;

export type MapCamera =
  | FollowCamera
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

export interface MapPolygon {
  id: string;
  /** `rings` holds the outer ring, followed by its holes. */
  rings: LatLon[][];
  fillColor: string;
  strokeColor: string;
}

export interface MapMarker {
  /** Must change whenever `content` changes: native maps render it once. */
  id: string;
  position: LatLon;
  content: ReactElement;
  /**
   * `anchor` is the point of `content`, 0 to 1 on each axis, that is aligned with `position`.
   * Defaults to the center.
   */
  anchor?: { x: number; y: number };
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** The map fills its parent view. The array order of `lines` and `markers` is their z-order. */
export interface MapProps {
  /** The map moves to `camera` whenever its object identity changes. */
  camera: MapCamera;
  /** Insets covered by other views; `camera` is applied to the remaining area. */
  padding?: MapPadding;
  polygons?: MapPolygon[];
  lines?: MapLine[];
  markers?: MapMarker[];
  isInteractive?: boolean;
  accessibilityLabel: string;
  onLongPress?: (position: LatLon) => void;
  /** `onGesture` is called for each movement of a pan or zoom gesture. */
  onGesture?: () => void;
  /** Called with the bounds inside `padding` after each camera movement ends. */
  onBoundsChange?: (bounds: MapBounds) => void;
}

export type MapComponent = ComponentType<MapProps>;
