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
 * `FollowCamera` is a heading-up camera. The map interpolates from the previous camera over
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
  /** `id` must change whenever `content` changes, because native maps render `content` once. */
  id: string;
  position: LatLon;
  content: ReactElement;
  /**
   * `anchor` is the point of `content`, from 0 to 1 on each axis, that is aligned with `position`.
   * The default is the center.
   */
  anchor?: { x: number; y: number };
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** The map fills its parent view. The array order of `lines` and `markers` is their z-order. */
export interface MapProps {
  /** The map moves to `camera` whenever its object identity changes. */
  camera: MapCamera;
  /**
   * `padding` holds the insets that other views cover; `camera` is applied to the remaining area.
   */
  padding?: MapPadding;
  polygons?: MapPolygon[];
  lines?: MapLine[];
  markers?: MapMarker[];
  isInteractive?: boolean;
  accessibilityLabel: string;
  onLongPress?: (position: LatLon) => void;
  /** `onGesture` is called for each movement of a pan or zoom gesture. */
  onGesture?: () => void;
  /**
   * `onBoundsChange` is called with the bounds inside `padding` after each camera movement ends.
   */
  onBoundsChange?: (bounds: MapBounds) => void;
}

export type MapComponent = ComponentType<MapProps>;
