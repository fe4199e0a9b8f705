import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

import { useTheme } from '@/theme';

import type { MapCamera, MapProps } from '../../map';
import { getCameraExtent, getCameraRegion, toBounds } from './coordinates';
import { createGoogleMapStyle } from './createGoogleMapStyle';
import { NativeLine, NativeMarker } from './overlays';

/** Each marker is a native view or bitmap, and hundreds make panning stutter. */
const MAX_MARKER_COUNT = 60;

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMap(props: MapProps): ReactElement {
  // Android reads the colour scheme, and draws the markers, only once.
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
  /** The camera from which the user has moved away. */
  const abandonedCameraRef = useRef<MapCamera>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const mapStyle = useMemo(() => createGoogleMapStyle(colors), [colors]);
  // Google Maps throws when it is padded or fitted before it is ready and has a size.
  const canMove = isReady && hasLayout;

  // A change of padding keeps the zoom, and on Android it cancels a fit that is under way.
  const { top, right, bottom, left } = padding ?? {};
  useEffect(() => {
    if (canMove && abandonedCameraRef.current !== camera)
      mapRef.current?.fitToCoordinates(getCameraExtent(camera));
  }, [camera, canMove, top, right, bottom, left]);

  // Apple Maps ignores a line's zIndex and stacks lines as they are added.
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
        if (isInteractive) abandonedCameraRef.current = camera;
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
