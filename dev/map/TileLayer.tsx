import { memo, type ReactElement } from 'react';

import { useTheme } from '@/theme';

import {
  AREA_LAYERS,
  LINE_LAYERS,
  type LineLayer,
  TILE_EXTENT,
} from './tileFormat';
import type { LoadedTile } from './useTiles';
import { getZoom, toPixel, type Viewport } from './viewport';

const REFERENCE_ZOOM = 12;
/** `WIDTH_FACTOR_PER_ZOOM_LEVEL` is below 2, so that line widths grow more slowly than the map scale. */
const WIDTH_FACTOR_PER_ZOOM_LEVEL = 1.65;
const LINE_STYLES = {
  border: { color: 'motorway', referenceWidthPx: 1, minWidthPx: 1 },
  minorRoad: { color: 'minorRoad', referenceWidthPx: 1.25, minWidthPx: 0.7 },
  ramp: { color: 'motorway', referenceWidthPx: 1.3, minWidthPx: 0.6 },
  majorRoad: { color: 'majorRoad', referenceWidthPx: 2.6, minWidthPx: 1 },
  motorway: { color: 'motorway', referenceWidthPx: 3.4, minWidthPx: 2.2 },
} as const;

function getLineWidthPx(layer: LineLayer, zoom: number): number {
  const { referenceWidthPx, minWidthPx } = LINE_STYLES[layer];
  return Math.max(
    minWidthPx,
    referenceWidthPx * WIDTH_FACTOR_PER_ZOOM_LEVEL ** (zoom - REFERENCE_ZOOM),
  );
}

interface TileDrawingProps {
  paths: LoadedTile['paths'];
  sizePx: number;
  zoom: number;
}

/** `TileDrawing` is memoized because `paths`, `sizePx` and `zoom` are constant during a pan. */
const TileDrawing = memo(function TileDrawing({
  paths,
  sizePx,
  zoom,
}: TileDrawingProps) {
  const colors = useTheme().colors.map;
  // `canvasSizePx` includes an overlap of 1 px, which prevents subpixel gaps between adjacent
  // tiles.
  const canvasSizePx = Math.ceil(sizePx) + 1;
  const unitsPerPx = TILE_EXTENT / sizePx;

  return (
    <svg
      width={canvasSizePx}
      height={canvasSizePx}
      viewBox={`0 0 ${canvasSizePx * unitsPerPx} ${canvasSizePx * unitsPerPx}`}
      style={{ display: 'block', background: colors.land }}
    >
      {AREA_LAYERS.map((layer) => (
        <g key={layer} fill={colors[layer]} fillRule='evenodd'>
          {paths[layer]?.map((path, index) => (
            <path key={index} d={path} />
          ))}
        </g>
      ))}
      {LINE_LAYERS.map((layer) => (
        <path
          key={layer}
          d={paths[layer]?.join('')}
          fill='none'
          stroke={colors[LINE_STYLES[layer].color]}
          strokeWidth={getLineWidthPx(layer, zoom) * unitsPerPx}
          strokeLinecap='round'
          strokeLinejoin='round'
        />
      ))}
    </svg>
  );
});

interface TileLayerProps {
  tile: LoadedTile;
  viewport: Viewport;
}

export function TileLayer({ tile, viewport }: TileLayerProps): ReactElement {
  const tileCount = 2 ** tile.zoom;
  const corner = toPixel(viewport, {
    x: tile.column / tileCount,
    y: tile.row / tileCount,
  });

  return (
    <div
      aria-hidden
      style={{
        position: 'absolute',
        pointerEvents: 'none',
        transform: `translate(${corner.x}px, ${corner.y}px) rotate(${-viewport.headingDeg}deg)`,
        transformOrigin: '0 0',
        willChange: 'transform',
      }}
    >
      <TileDrawing
        paths={tile.paths}
        sizePx={viewport.worldSizePx / tileCount}
        zoom={getZoom(viewport)}
      />
    </div>
  );
}
