import type { Vector } from './mercator';
import { placeLabels } from './placeLabels';
import type { MapLabel } from './tileFormat';

/** With `worldSizePx` 1, projected coordinates equal pixel coordinates. */
const VIEWPORT = {
  width: 400,
  height: 800,
  origin: { x: 0, y: 0 },
  worldSizePx: 1,
  headingDeg: 0,
};
const PADDING = { top: 100, right: 0, bottom: 0, left: 0 };
const CENTER = { x: 200, y: 400 };

function createLabel(overrides: Partial<MapLabel> = {}): MapLabel {
  return {
    kind: 'neighborhood',
    text: 'Midtown',
    point: CENTER,
    angleDeg: 0,
    ...overrides,
  };
}

function listPlacedTexts(
  labels: MapLabel[],
  obstaclePixels: Vector[] = [],
): string[] {
  return placeLabels(labels, VIEWPORT, PADDING, obstaclePixels).map(
    ({ text }) => text,
  );
}

describe('placeLabels', () => {
  it('prioritizes a neighborhood label over an overlapping road label', () => {
    const labels = [
      createLabel({ kind: 'majorRoad', text: 'J Street' }),
      createLabel({ text: 'Midtown' }),
    ];

    expect(listPlacedTexts(labels)).toEqual(['Midtown']);
  });

  it('deduplicates labels by text', () => {
    expect(
      listPlacedTexts([
        createLabel(),
        createLabel({ point: { x: 200, y: 700 } }),
      ]),
    ).toHaveLength(1);
  });

  it('omits a road label that overlaps an obstacle pixel', () => {
    expect(
      listPlacedTexts([createLabel({ kind: 'majorRoad' })], [CENTER]),
    ).toEqual([]);
  });

  it('offsets a neighborhood label by 20 px from an obstacle pixel', () => {
    const [label] = placeLabels([createLabel()], VIEWPORT, PADDING, [CENTER]);

    expect(label.pixel).toEqual({ x: CENTER.x, y: CENTER.y - 20 });
  });

  it('omits a label in the padding', () => {
    expect(
      listPlacedTexts([createLabel({ point: { x: 200, y: 50 } })]),
    ).toEqual([]);
  });
});
