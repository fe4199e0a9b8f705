import { getDestinationPoint, type TrackPoint } from '@scoring';
import { TEST_ORIGIN } from '@scoring/testing/builders';

import { preserveCorners } from './cornerPreservation';
import { SAMPLING_BY_MODE } from './thresholds';

/** Creates positions 15 s apart from rows of `[northM, eastM, bearingDeg]`. */
function createPositions(...rows: [number, number, number][]): TrackPoint[] {
  return rows.map(([northM, eastM, bearingDeg], index) => ({
    ...getDestinationPoint(
      getDestinationPoint(TEST_ORIGIN, 0, northM),
      90,
      eastM,
    ),
    ts: index * 15_000,
    speedMps: 10,
    accuracyM: 5,
    bearingDeg,
  }));
}

describe('preserveCorners', () => {
  it('replaces a collinear point with the position after a corner', () => {
    const positions = createPositions(
      [0, 0, 0],
      [150, 0, 0],
      [160, 70, 90],
      [330, 100, 0],
    );
    const [start, straight, crossStreet, end] = positions;

    const points = preserveCorners(
      [start, straight, end],
      positions,
      SAMPLING_BY_MODE.saver,
    );

    expect(points).toEqual([start, crossStreet, end]);
  });

  it('keeps every point of a straight track', () => {
    const positions = createPositions(
      [0, 0, 0],
      [150, 0, 0],
      [300, 0, 0],
      [450, 0, 0],
    );

    expect(
      preserveCorners(positions, positions, SAMPLING_BY_MODE.saver),
    ).toEqual(positions);
  });
});
