import {
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { Marker, Polygon, Polyline } from 'react-native-maps';

import type { MapLine, MapMarker, MapPolygon } from '../../map';
import { toLatLng } from './coordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function NativePolygon({
  polygon,
}: {
  polygon: MapPolygon;
}): ReactElement {
  const [shell, ...holes] = useMemo(
    () => polygon.rings.map((ring) => ring.map(toLatLng)),
    [polygon.rings],
  );
  return (
    <Polygon
      coordinates={shell}
      holes={holes}
      fillColor={polygon.fillColor}
      strokeColor={polygon.strokeColor}
      strokeWidth={2}
    />
  );
}

export function NativeLine({
  line,
  zIndex,
}: {
  line: MapLine;
  zIndex: number;
}): ReactElement {
  const coordinates = useMemo(() => line.points.map(toLatLng), [line.points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineCap='round'
      lineJoin='round'
      lineDashPattern={line.isDotted ? [1, line.width * 2] : undefined}
      tappable={Boolean(line.onPress)}
      onPress={line.onPress}
      zIndex={zIndex}
    />
  );
}

export function NativeMarker({
  marker,
  zIndex,
}: {
  marker: MapMarker;
  zIndex: number;
}): ReactElement {
  const { anchor = CENTER_ANCHOR } = marker;
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(marker.position)}
      // Google Maps reads `anchor`; Apple Maps reads `centerOffset`, in points.
      anchor={anchor}
      centerOffset={{
        x: (0.5 - anchor.x) * size.width,
        y: (0.5 - anchor.y) * size.height,
      }}
      tracksViewChanges={false}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}
      zIndex={zIndex}
    >
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => {
          setSize(nativeEvent.layout);
          // Android may rasterize the marker before `marker.content` has a layout.
          markerRef.current?.redraw();
        }}
      >
        {marker.content}
      </View>
    </Marker>
  );
}
