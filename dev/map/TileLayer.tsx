import type { ReactElement } from 'react';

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
/** Roads widen more slowly than the map grows. */
const WIDTH_FACTOR_PER_ZOOM_LEVEL = 1.65;
const ROAD_WIDTHS_PX: Record<LineLayer, { reference: number; min: number }> = {
  minorRoad: { reference: 1.25, min: 0.7 },
  ramp: { reference: 1.3, min: 0.6 },
  majorRoad: { reference: 2.6, min: 1 },
  motorway: { reference: 3.4, min: 2.2 },
};

function getRoadWidthPx(layer: LineLayer, zoom: number): number {
  const { reference, min } = ROAD_WIDTHS_PX[layer];
  return Math.max(
    min,
    reference * WIDTH_FACTOR_PER_ZOOM_LEVEL ** (zoom - REFERENCE_ZOOM),
  );
}

interface TileLayerProps {
  tile: LoadedTile;
  viewport: Viewport;
}

export function TileLayer({ tile, viewport }: TileLayerProps): ReactElement {
  const colors = useTheme().colors.map;
  const tileCount = 2 ** tile.zoom;
  const corner = toPixel(viewport, {
    x: tile.column / tileCount,
    y: tile.row / tileCount,
  });
  const sizePx = viewport.worldSizePx / tileCount;
  // Whole pixels leave no seam, and a constant size lets a pan move the tile without a repaint.
  const canvasSizePx = Math.ceil(sizePx);
  const unitsPerPx = TILE_EXTENT / sizePx;

  return (
    <svg
      aria-hidden
      width={canvasSizePx}
      height={canvasSizePx}
      viewBox={`0 0 ${canvasSizePx * unitsPerPx} ${canvasSizePx * unitsPerPx}`}
      style={{
        position: 'absolute',
        background: colors.land,
        transform: `translate(${Math.round(corner.x)}px, ${Math.round(corner.y)}px)`,
        willChange: 'transform',
      }}
    >
      {AREA_LAYERS.map((layer) => (
        <g key={layer} fill={colors[layer]} fillRule='evenodd'>
          {tile.paths[layer]?.map((path, index) => (
            <path key={index} d={path} />
          ))}
        </g>
      ))}
      {LINE_LAYERS.map((layer) => (
        <path
          key={layer}
          d={tile.paths[layer]?.join('')}
          fill='none'
          stroke={colors[layer === 'ramp' ? 'motorway' : layer]}
          strokeWidth={getRoadWidthPx(layer, getZoom(viewport)) * unitsPerPx}
          strokeLinecap='round'
          strokeLinejoin='round'
        />
      ))}
    </svg>
  );
}
