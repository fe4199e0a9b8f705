import type { Vector } from '../mercator';
import { type Tile, TILE_EXTENT } from '../tileFormat';
import type { Feature } from '../basemap/basemap';
import { createTileRenderer } from './createTileRenderer';

/** Renders one horizontal road in tile 0/0; `xCoordinates` are in tile units. */
function renderRoad(
  zoom: number,
  xCoordinates: number[],
  overrides: Partial<Feature> = {},
): Tile {
  const scale = TILE_EXTENT * 2 ** zoom;
  const line = xCoordinates.map((x): Vector => ({
    x: x / scale,
    y: 100 / scale,
  }));
  const renderTile = createTileRenderer({
    features: [{ layer: 'minorRoad', lines: [line], ...overrides }],
    labels: [],
  });
  return renderTile({ zoom, column: 0, row: 0 });
}

describe('createTileRenderer', () => {
  it('renders a road that intersects the tile with no vertex inside it', () => {
    expect(renderRoad(14, [-9000, 9000]).paths).toEqual({
      minorRoad: ['M-9000 100l18000 0'],
    });
  });

  it('omits a road outside the tile', () => {
    expect(renderRoad(14, [8000, 9000]).paths).toEqual({});
  });

  it('omits minor roads at zoom 9', () => {
    expect(renderRoad(9, [0, 1000]).paths).toEqual({});
  });

  it('merges vertices that are less than a pixel apart', () => {
    expect(renderRoad(14, [0, 2, 4, 1000]).paths).toEqual({
      minorRoad: ['M0 100l1000 0'],
    });
  });

  it('omits the label of a minor road at zoom 13', () => {
    expect(renderRoad(13, [0, 1000], { name: 'F Street' }).labels).toEqual([]);
  });

  it('labels a minor road at zoom 15', () => {
    expect(
      renderRoad(15, [0, 1000], { name: 'F Street' }).labels,
    ).toMatchObject([{ text: 'F Street' }]);
  });
});
