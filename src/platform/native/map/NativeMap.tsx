import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

import { useTheme } from '@/theme';

import type { MapCamera, MapProps } from '../../map';
import { getCameraExtent, getCameraRegion, toBounds } from './coordinates';
import { createGoogleMapStyle } from './createGoogleMapStyle';
import { NativeLine, NativeMarker } from './overlays';

/** Each marker is a native view or bitmap; hundreds of them drop frames during a pan. */
const MAX_MARKER_COUNT = 60;

/** Renders Apple Maps on iOS and Google Maps on Android. */
export function NativeMap(props: MapProps): ReactElement {
  // Android reads the color scheme and rasterizes markers once, so `key` remounts the map on a theme change.
  return <ThemedMap key={String(useTheme().isDark)} {...props} />;
}

function ThemedMap({
  camera,
  padding,
  lines = [],
  markers = [],
  isInteractive = true,
  accessibilityLabel,
  onLongPress,
  onBoundsChange,
}: MapProps): ReactElement {
  const { colors, isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  /** The `camera` that a user gesture has overridden; it is not applied again. */
  const overriddenCameraRef = useRef<MapCamera>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const mapStyle = useMemo(() => createGoogleMapStyle(colors), [colors]);
  // Google Maps throws on `mapPadding` or a fit before `onMapReady` and a non-zero layout.
  const canMove = isReady && hasLayout;

  // A `padding` change keeps the zoom and, on Android, cancels a running fit, so the fit is repeated.
  const { top, right, bottom, left } = padding ?? {};
  useEffect(() => {
    if (canMove && overriddenCameraRef.current !== camera)
      mapRef.current?.fitToCoordinates(getCameraExtent(camera));
  }, [camera, canMove, top, right, bottom, left]);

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
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setHasLayout(true);
      }}
      onTouchMove={() => {
        if (isInteractive) overriddenCameraRef.current = camera;
      }}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
      onRegionChangeComplete={(region) => onBoundsChange?.(toBounds(region))}
    >
      {lines.map((line, index) => (
        <NativeLine key={`${stackKey}-${index}`} line={line} zIndex={index} />
      ))}
      {markers.slice(-MAX_MARKER_COUNT).map((marker, index) => (
        <NativeMarker key={marker.id} marker={marker} zIndex={index} />
      ))}
    </MapView>
  );
}
