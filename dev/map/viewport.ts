import { getMetersPerLonDegree, RADIANS_PER_DEGREE } from '@scoring';

import type { MapBounds, MapCamera, MapPadding } from '@/platform/map';

import { getBox } from './basemap/box';
import { projectPosition, unprojectPoint, type Vector } from './mercator';
import { MAX_TILE_ZOOM, TILE_SIZE_PX, type TileAddress } from './tileFormat';

export interface Size {
  width: number;
  height: number;
}

export interface Viewport extends Size {
  /** `origin` is the projected point at the top left corner. */
  origin: Vector;
  /** `worldSizePx` is the pixel width of the projected unit square. */
  worldSizePx: number;
  /** `headingDeg` is the bearing that points to the top of the map. */
  headingDeg: number;
}

const MIN_WORLD_SIZE_PX = TILE_SIZE_PX;
const MAX_WORLD_SIZE_PX = TILE_SIZE_PX * 2 ** MAX_TILE_ZOOM;
/** `MIN_FRAME_SIZE_PX` is the minimum frame size when `padding` covers most of the map. */
const MIN_FRAME_SIZE_PX = 80;

function clampWorldSize(worldSizePx: number): number {
  return Math.min(MAX_WORLD_SIZE_PX, Math.max(MIN_WORLD_SIZE_PX, worldSizePx));
}

function rotateVector({ x, y }: Vector, angleDeg: number): Vector {
  const cos = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sin = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

function alignViewport(
  { width, height, headingDeg = 0 }: Size & { headingDeg?: number },
  worldSizePx: number,
  point: Vector,
  pixel: Vector,
): Viewport {
  const offset = rotateVector(pixel, headingDeg);
  return {
    width,
    height,
    worldSizePx,
    headingDeg,
    origin: {
      x: point.x - offset.x / worldSizePx,
      y: point.y - offset.y / worldSizePx,
    },
  };
}

export function frameCamera(
  camera: MapCamera,
  size: Size,
  padding: MapPadding,
): Viewport {
  const frameWidth = Math.max(
    MIN_FRAME_SIZE_PX,
    size.width - padding.left - padding.right,
  );
  const frameHeight = Math.max(
    MIN_FRAME_SIZE_PX,
    size.height - padding.top - padding.bottom,
  );
  const frameCenter = {
    x: padding.left + frameWidth / 2,
    y: padding.top + frameHeight / 2,
  };

  if (camera.kind !== 'fit') {
    const parallelLengthM = 360 * getMetersPerLonDegree(camera.center.lat);
    const worldSizePx = clampWorldSize(
      (size.width * parallelLengthM) / camera.spanM,
    );
    return alignViewport(
      { ...size, headingDeg: camera.kind === 'follow' ? camera.headingDeg : 0 },
      worldSizePx,
      projectPosition(camera.center),
      frameCenter,
    );
  }

  const { north, west, south, east } = camera.bounds;
  const topLeft = projectPosition({ lat: north, lon: west });
  const bottomRight = projectPosition({ lat: south, lon: east });
  const worldSizePx = clampWorldSize(
    Math.min(
      frameWidth / (bottomRight.x - topLeft.x),
      frameHeight / (bottomRight.y - topLeft.y),
    ),
  );
  const center = {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
  };
  return alignViewport(size, worldSizePx, center, frameCenter);
}

export function toPixel(
  { origin, worldSizePx, headingDeg }: Viewport,
  point: Vector,
): Vector {
  return rotateVector(
    {
      x: (point.x - origin.x) * worldSizePx,
      y: (point.y - origin.y) * worldSizePx,
    },
    -headingDeg,
  );
}

export function fromPixel(
  { origin, worldSizePx, headingDeg }: Viewport,
  pixel: Vector,
): Vector {
  const offset = rotateVector(pixel, headingDeg);
  return {
    x: origin.x + offset.x / worldSizePx,
    y: origin.y + offset.y / worldSizePx,
  };
}

/** Zooms by `zoomFactor` and moves the point under `startPixel` to `endPixel`. */
export function moveViewport(
  viewport: Viewport,
  startPixel: Vector,
  endPixel: Vector,
  zoomFactor: number,
): Viewport {
  const worldSizePx = clampWorldSize(viewport.worldSizePx * zoomFactor);
  return alignViewport(
    viewport,
    worldSizePx,
    fromPixel(viewport, startPixel),
    endPixel,
  );
}

export function getZoom({ worldSizePx }: Viewport): number {
  return Math.log2(worldSizePx / TILE_SIZE_PX);
}

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** Returns the bounds of the area inside `padding`. */
export function getBounds(viewport: Viewport, padding = NO_PADDING): MapBounds {
  const topLeft = unprojectPoint(
    fromPixel(viewport, { x: padding.left, y: padding.top }),
  );
  const bottomRight = unprojectPoint(
    fromPixel(viewport, {
      x: viewport.width - padding.right,
      y: viewport.height - padding.bottom,
    }),
  );
  return {
    north: topLeft.lat,
    west: topLeft.lon,
    south: bottomRight.lat,
    east: bottomRight.lon,
  };
}

export function listVisibleTiles(viewport: Viewport): TileAddress[] {
  const zoom = Math.round(getZoom(viewport));
  const tileCount = 2 ** zoom;
  const toIndex = (coordinate: number): number =>
    Math.min(tileCount - 1, Math.max(0, Math.floor(coordinate * tileCount)));
  const { minX, minY, maxX, maxY } = getBox(
    [0, viewport.width].flatMap((x) =>
      [0, viewport.height].map((y) => fromPixel(viewport, { x, y })),
    ),
  );

  const addresses: TileAddress[] = [];
  for (let row = toIndex(minY); row <= toIndex(maxY); row++) {
    for (let column = toIndex(minX); column <= toIndex(maxX); column++) {
      addresses.push({ zoom, column, row });
    }
  }
  return addresses;
}
