import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type {
  MapComponent,
  MapLine,
  MapMarker,
  MapPadding,
  MapPolygon,
  MapProps,
} from '@/platform/map';
import { useTheme } from '@/theme';
import type { LatLon } from '@scoring';

import { LabelText } from './LabelText';
import { projectPosition, unprojectPoint, type Vector } from './mercator';
import { LineOverlay, MarkerOverlay, PolygonOverlay } from './overlays';
import { placeLabels } from './placeLabels';
import { TileLayer } from './TileLayer';
import { useMapGestures } from './useMapGestures';
import { useTiles } from './useTiles';
import { useViewport } from './useViewport';
import {
  fromPixel,
  getBounds,
  NO_PADDING,
  listVisibleTiles,
  toPixel,
  type Viewport,
} from './viewport';

/**
 * `BOUNDS_DEBOUNCE_MS` debounces `onBoundsChange`, which native maps call only after a movement
 * ends.
 */
const BOUNDS_DEBOUNCE_MS = 120;

interface MapContentProps {
  basemapUrl: string;
  viewport: Viewport;
  padding: MapPadding;
  polygons?: MapPolygon[];
  lines?: MapLine[];
  markers?: MapMarker[];
}

function MapContent({
  basemapUrl,
  viewport,
  padding,
  polygons = [],
  lines = [],
  markers = [],
}: MapContentProps): ReactElement {
  const { tiles, isLoading } = useTiles(basemapUrl, listVisibleTiles(viewport));
  const getPixel = (position: LatLon): Vector =>
    toPixel(viewport, projectPosition(position));
  const linePixels = lines.map((line) => line.points.map(getPixel));
  const markerPixels = markers.map((marker) => getPixel(marker.position));
  const labels = placeLabels(
    tiles.flatMap((tile) => tile.labels),
    viewport,
    padding,
    [...linePixels.flat(), ...markerPixels],
  );

  return (
    <div aria-busy={isLoading} data-testid='map-content'>
      {tiles.map((tile) => (
        <TileLayer key={tile.url} tile={tile} viewport={viewport} />
      ))}
      <svg
        aria-hidden
        width={viewport.width}
        height={viewport.height}
        style={{ position: 'absolute' }}
      >
        {polygons.map((polygon) => (
          <PolygonOverlay
            key={polygon.id}
            polygon={polygon}
            pixelRings={polygon.rings.map((ring) => ring.map(getPixel))}
          />
        ))}
        {labels.map((label) => (
          <LabelText key={label.text} label={label} />
        ))}
        {lines.map((line, index) => (
          <LineOverlay key={line.id} line={line} pixels={linePixels[index]} />
        ))}
      </svg>
      {markers.map((marker, index) => (
        <MarkerOverlay
          key={marker.id}
          marker={marker}
          pixel={markerPixels[index]}
        />
      ))}
    </div>
  );
}

/** Creates the browser preview's map component; `basemapUrl` is the tile server's base URL. */
export function createSvgMap(basemapUrl: string): MapComponent {
  return function SvgMap(props: MapProps): ReactElement {
    const { camera, padding = NO_PADDING, isInteractive = true } = props;
    const elementRef = useRef<HTMLDivElement>(null);
    const colors = useTheme().colors.map;
    const [viewport, updateViewport] = useViewport(elementRef, camera, padding);
    const gestureHandlers = useMapGestures(
      (update) => {
        updateViewport(update);
        props.onGesture?.();
      },
      (pixel) => {
        if (viewport)
          props.onLongPress?.(unprojectPoint(fromPixel(viewport, pixel)));
      },
    );

    const reportBounds = useEffectEvent((settled: Viewport) =>
      props.onBoundsChange?.(getBounds(settled, padding)),
    );
    useEffect(() => {
      if (!viewport) return;
      const timer = setTimeout(
        () => reportBounds(viewport),
        BOUNDS_DEBOUNCE_MS,
      );
      return () => clearTimeout(timer);
    }, [viewport]);

    return (
      <div
        ref={elementRef}
        role='group'
        aria-label={props.accessibilityLabel}
        {...(isInteractive && gestureHandlers)}
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'clip',
          background: colors.land,
          userSelect: 'none',
          touchAction: isInteractive ? 'none' : 'auto',
        }}
      >
        {viewport && (
          <MapContent
            basemapUrl={basemapUrl}
            viewport={viewport}
            // For a `follow` camera, `padding.top` only offsets the center and must not hide
            // labels.
            padding={
              camera.kind === 'follow' ? { ...padding, top: 0 } : padding
            }
            polygons={props.polygons}
            lines={props.lines}
            markers={props.markers}
          />
        )}
      </div>
    );
  };
}
