import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import MapView from 'react-native-maps';

import { useTheme } from '@/theme';

import type { MapCamera, MapProps } from '../../map';
import {
  getCameraExtent,
  getCameraRegion,
  toBounds,
  toNativeCamera,
} from './coordinates';
import { createGoogleMapStyle } from './createGoogleMapStyle';
import { NativeLine, NativeMarker, NativePolygon } from './overlays';
import { useFollowAnimation } from './useFollowAnimation';

/**
 * `MAX_MARKER_COUNT` prevents dropped frames during a pan, because each marker is a native view or
 * bitmap.
 */
const MAX_MARKER_COUNT = 60;

/** `NativeMap` renders Apple Maps on iOS and Google Maps on Android. */
export function NativeMap(props: MapProps): ReactElement {
  // Android reads the color scheme and rasterizes markers once, so `key` remounts the map on a theme change.
  return <ThemedMap key={String(useTheme().isDark)} {...props} />;
}

function ThemedMap({
  camera,
  padding,
  polygons = [],
  lines = [],
  markers = [],
  isInteractive = true,
  accessibilityLabel,
  onLongPress,
  onGesture,
  onBoundsChange,
}: MapProps): ReactElement {
  const { colors, isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  /**
   * `overriddenCameraRef` holds the `camera` that a user gesture has overridden, which is not
   * applied again.
   */
  const overriddenCameraRef = useRef<MapCamera>(null);
  // Android calls `onMapReady` again when it re-creates a map that was covered.
  const [readyCount, setReadyCount] = useState(0);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const mapStyle = useMemo(() => createGoogleMapStyle(colors), [colors]);
  // Google Maps throws when `mapPadding` is set or the camera is fitted before `onMapReady` has
  // fired and `layout` is nonzero.
  const canMove = readyCount > 0 && layout !== null;

  // A `padding` change keeps the zoom and, on Android, cancels a running fit, so the fit is repeated.
  const { top, right, bottom, left } = padding ?? {};
  useEffect(() => {
    if (
      canMove &&
      camera.kind !== 'follow' &&
      overriddenCameraRef.current !== camera
    )
      mapRef.current?.fitToCoordinates(getCameraExtent(camera));
  }, [camera, canMove, readyCount, top, right, bottom, left]);

  useFollowAnimation(canMove ? camera : null, (frame) => {
    if (layout && overriddenCameraRef.current !== camera)
      mapRef.current?.setCamera(toNativeCamera(frame, layout));
  });

  // Apple Maps ignores `zIndex` and draws lines in insertion order, so `stackKey` remounts them on a reorder.
  const stackKey = lines.map(({ id }) => id).join();

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      initialRegion={getCameraRegion(camera)}
      mapPadding={canMove ? padding : undefined}
      customMapStyle={mapStyle}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // Apple Maps ignores the camera's heading unless `rotateEnabled` is set.
      rotateEnabled={camera.kind === 'follow'}
      showsCompass={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setReadyCount((count) => count + 1)}
      onLayout={({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;
        if (width > 0 && height > 0) setLayout(nativeEvent.layout);
      }}
      onTouchMove={() => {
        if (!isInteractive) return;
        overriddenCameraRef.current = camera;
        onGesture?.();
      }}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
      onRegionChangeComplete={(region) => onBoundsChange?.(toBounds(region))}
    >
      {polygons.map((polygon) => (
        <NativePolygon key={polygon.id} polygon={polygon} />
      ))}
      {lines.map((line, index) => (
        <NativeLine key={`${stackKey}-${index}`} line={line} zIndex={index} />
      ))}
      {markers.slice(-MAX_MARKER_COUNT).map((marker, index) => (
        <NativeMarker key={marker.id} marker={marker} zIndex={index} />
      ))}
    </MapView>
  );
}
