import fc from 'fast-check';

import { getDestinationPoint, getDistanceM } from '@scoring';

import { projectPosition } from './mercator';
import {
  frameCamera,
  fromPixel,
  getBounds,
  listVisibleTiles,
  moveViewport,
  toPixel,
  type Viewport,
} from './viewport';

const SIZE = { width: 400, height: 800 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const CENTER = { lat: 38.57, lon: -121.48 };

function createViewport(spanM = 4000): Viewport {
  return frameCamera(
    { kind: 'center', center: CENTER, spanM },
    SIZE,
    NO_PADDING,
  );
}

describe('frameCamera', () => {
  it('shows spanM across the width of the map', () => {
    const { west, east } = getBounds(createViewport(4000));

    const widthM = getDistanceM(
      { lat: CENTER.lat, lon: west },
      { lat: CENTER.lat, lon: east },
    );

    expect(widthM).toBeCloseTo(4000, -1);
  });

  it('fits bounds into the area inside padding', () => {
    const bounds = { south: 38.5, west: -121.481, north: 38.6, east: -121.479 };

    const viewport = frameCamera({ kind: 'fit', bounds }, SIZE, {
      ...NO_PADDING,
      top: 100,
      bottom: 300,
    });

    const getY = (lat: number): number =>
      toPixel(viewport, projectPosition({ lat, lon: CENTER.lon })).y;
    expect(getY(bounds.north)).toBeCloseTo(100);
    expect(getY(bounds.south)).toBeCloseTo(500);
  });

  it('maps a point along headingDeg to a pixel directly above the center', () => {
    const camera = {
      kind: 'follow',
      center: CENTER,
      spanM: 400,
      headingDeg: 120,
    } as const;

    const viewport = frameCamera(camera, SIZE, NO_PADDING);

    const pointAhead = projectPosition(getDestinationPoint(CENTER, 120, 100));
    expect(toPixel(viewport, pointAhead)).toEqual({
      x: expect.closeTo(200, 0),
      y: expect.closeTo(300, 0),
    });
  });

  it('centers zero-area bounds', () => {
    const bounds = {
      south: CENTER.lat,
      north: CENTER.lat,
      west: CENTER.lon,
      east: CENTER.lon,
    };

    const viewport = frameCamera({ kind: 'fit', bounds }, SIZE, NO_PADDING);

    expect(toPixel(viewport, projectPosition(CENTER))).toEqual({
      x: expect.closeTo(200),
      y: expect.closeTo(400),
    });
  });
});

describe('moveViewport', () => {
  it('maps the point at startPixel to endPixel for any zoomFactor', () => {
    const pixels = fc.record({ x: fc.nat(SIZE.width), y: fc.nat(SIZE.height) });
    const viewport = createViewport();

    fc.assert(
      fc.property(
        pixels,
        pixels,
        fc.integer({ min: -20, max: 20 }),
        (start, end, zoomLevels) => {
          const moved = moveViewport(viewport, start, end, 2 ** zoomLevels);

          expect(toPixel(moved, fromPixel(viewport, start))).toEqual({
            x: expect.closeTo(end.x),
            y: expect.closeTo(end.y),
          });
        },
      ),
      { seed: 1 },
    );
  });
});

describe('listVisibleTiles', () => {
  it('clamps tile indexes to the valid range', () => {
    const viewport = {
      ...SIZE,
      worldSizePx: 1024,
      headingDeg: 0,
      origin: { x: -0.1, y: 0.6 },
    };

    expect(listVisibleTiles(viewport)).toEqual([
      { zoom: 1, column: 0, row: 1 },
    ]);
  });
});
