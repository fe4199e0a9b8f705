import type { ReactElement } from 'react';

import type { MapLine, MapMarker, MapPolygon } from '@/platform/map';

import type { Vector } from './mercator';

const LINE_PRESS_WIDTH_PX = 22;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function formatPoints(pixels: Vector[]): string {
  return pixels.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

export function PolygonOverlay({
  polygon,
  pixelRings,
}: {
  polygon: MapPolygon;
  pixelRings: Vector[][];
}): ReactElement {
  return (
    <path
      data-testid={`map-polygon-${polygon.id}`}
      d={pixelRings.map((ring) => `M${formatPoints(ring)}Z`).join('')}
      fill={polygon.fillColor}
      fillRule='evenodd'
      stroke={polygon.strokeColor}
      strokeWidth={2}
      strokeLinejoin='round'
    />
  );
}

export function LineOverlay({
  line,
  pixels,
}: {
  line: MapLine;
  pixels: Vector[];
}): ReactElement {
  const points = formatPoints(pixels);
  return (
    <g
      data-testid={`map-line-${line.id}`}
      fill='none'
      strokeLinecap='round'
      strokeLinejoin='round'
    >
      <polyline
        points={points}
        stroke={line.color}
        strokeWidth={line.width}
        strokeDasharray={line.isDotted ? `0 ${line.width * 2}` : undefined}
      />
      {line.onPress && (
        <polyline
          points={points}
          strokeWidth={LINE_PRESS_WIDTH_PX}
          pointerEvents='stroke'
          cursor='pointer'
          onClick={line.onPress}
        />
      )}
    </g>
  );
}

export function MarkerOverlay({
  marker,
  pixel,
}: {
  marker: MapMarker;
  pixel: Vector;
}): ReactElement {
  const { anchor = CENTER_ANCHOR, accessibilityLabel, onPress } = marker;
  const labeledRole = onPress ? 'button' : 'img';
  return (
    <div
      data-testid={`map-marker-${marker.id}`}
      role={accessibilityLabel ? labeledRole : undefined}
      aria-label={accessibilityLabel}
      onClick={onPress}
      style={{
        position: 'absolute',
        display: 'flex',
        width: 'max-content',
        cursor: 'pointer',
        pointerEvents: onPress ? 'auto' : 'none',
        transform: `translate(calc(${pixel.x}px - ${anchor.x * 100}%), calc(${pixel.y}px - ${anchor.y * 100}%))`,
      }}
    >
      {marker.content}
    </div>
  );
}
