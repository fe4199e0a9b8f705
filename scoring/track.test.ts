import { getDistanceM } from './geodesy';
import {
  createHotspot,
  createHotspotNearRoute,
  createRegion,
  createRoute,
  createStraightRoute,
  createTrack,
  requireScored,
  TEST_START_TIME,
} from './testing/builders';
import { buildTrackPath, scoreTrack } from './track';
import type { TrackPoint } from './types';

const ROUTE = createStraightRoute({ lengthM: 4000 });

/**
 * Creates a track along `ROUTE` at 10 m/s and 50 m spacing, without the points between `startM` and
 * `endM`.
 */
function createTrackWithoutFixes(startM: number, endM: number): TrackPoint[] {
  return createTrack(ROUTE).filter(
    (_, index) => index * 50 <= startM || index * 50 >= endM,
  );
}

describe('gaps', () => {
  it.each([
    [301, 61, 1],
    [301, 60, 0],
    [299, 61, 0],
  ])('counts %d m in %d s as %d gaps', (lengthM, intervalS, expectedCount) => {
    const track = createTrack(createStraightRoute({ lengthM }), {
      speedMps: lengthM / intervalS,
      intervalS,
    });

    expect(buildTrackPath(track).gaps).toHaveLength(expectedCount);
  });

  it('classifies the segment from the parked position as a gap', () => {
    const [first, ...rest] = createTrackWithoutFixes(0, 150);
    const parked = { ...first, speedMps: 0, accuracyM: 0, bearingDeg: null };

    expect(buildTrackPath([parked, ...rest]).gaps).toEqual([
      { startM: 0, endM: expect.closeTo(150) },
    ]);
  });

  it('matches no hotspot inside a gap', () => {
    const hotspots = [createHotspotNearRoute(ROUTE, { alongM: 1500 })];

    const result = scoreTrack(createTrackWithoutFixes(1000, 2000), [
      createRegion({ hotspots }),
    ]);

    expect(requireScored(result).passes).toEqual([]);
  });

  it('counts a gap in the distance but not in the exposure', () => {
    const hotspots = [
      createHotspotNearRoute(ROUTE, { alongM: 3000, weight: 1.5 }),
    ];

    const result = scoreTrack(createTrackWithoutFixes(1000, 2000), [
      createRegion({ hotspots }),
    ]);

    expect(result).toMatchObject({
      distanceM: expect.closeTo(4000),
      exposure: expect.closeTo(0.5),
      score: 50,
    });
  });

  it.each([
    [3000, { status: 'scored' }],
    [3050, { status: 'unscored', reason: 'mostlyGaps' }],
  ])('with a gap from 1,000 to %d m of 4 km returns %j', (endM, expected) => {
    const track = createTrackWithoutFixes(1000, endM);

    expect(scoreTrack(track, [createRegion()])).toMatchObject(expected);
  });
});

describe('corner restoration', () => {
  function createTurn(turnDeg: number) {
    const route = createRoute([
      [0, 375],
      [turnDeg, 375],
    ]);
    return { corner: route[1], track: createTrack(route, { intervalS: 15 }) };
  }

  it.each([90, -90, 50, 120])('restores a turn of %d degrees', (turnDeg) => {
    const { corner, track } = createTurn(turnDeg);

    const { points, distanceM } = buildTrackPath(track);

    expect(getDistanceM(points[3], corner)).toBeLessThan(0.1);
    expect(distanceM).toBeCloseTo(750, 0);
  });

  it('matches the hotspot at a restored corner', () => {
    const { corner, track } = createTurn(90);
    const hotspots = [createHotspot(corner)];

    const result = scoreTrack(track, [createRegion({ hotspots })]);

    expect(requireScored(result).passes).toHaveLength(1);
  });

  it('restores a turn next to a stop from the bearing of the preceding segment', () => {
    const { corner, track } = createTurn(60);
    track[2] = { ...track[2], speedMps: 0, bearingDeg: null };

    const { points } = buildTrackPath(track);

    expect(getDistanceM(points[3], corner)).toBeLessThan(0.1);
  });

  it('assumes 90 degrees for a turn before the final stop', () => {
    const { corner, track } = createTurn(90);
    const stop = { ...track[3], speedMps: 0, bearingDeg: null };

    const { points } = buildTrackPath([...track.slice(0, 3), stop]);

    expect(getDistanceM(points[3], corner)).toBeLessThan(0.1);
  });

  it('restores both corners of a move to a parallel street', () => {
    const route = createRoute([
      [0, 185],
      [90, 80],
      [0, 185],
    ]);

    const { points } = buildTrackPath(createTrack(route, { intervalS: 15 }));

    expect(getDistanceM(points[2], route[1])).toBeLessThan(0.1);
    expect(getDistanceM(points[3], route[2])).toBeLessThan(0.1);
  });

  it.each([10, 175])('adds no corner to a turn of %d degrees', (turnDeg) => {
    const { track } = createTurn(turnDeg);

    expect(buildTrackPath(track).points).toHaveLength(track.length);
  });

  it.each<[string, (point: TrackPoint) => Partial<TrackPoint>]>([
    ['the bearings are unknown', () => ({ bearingDeg: null })],
    ['the car is stationary', () => ({ speedMps: 0 })],
    [
      'the corner is too far for the elapsed time',
      ({ ts }) => ({ ts: ts / 5 }),
    ],
    [
      'the bearings intersect behind the car',
      ({ bearingDeg }) => ({ bearingDeg: Number(bearingDeg) + 180 }),
    ],
  ])('adds no corner when %s', (_condition, getOverrides) => {
    const track = createTurn(90).track.map((point) => ({
      ...point,
      ...getOverrides(point),
    }));

    expect(buildTrackPath(track).points).toHaveLength(track.length);
  });
});

describe('scoreTrack', () => {
  it('interpolates the time of a pass', () => {
    const hotspots = [createHotspotNearRoute(ROUTE, { alongM: 1230 })];

    const result = scoreTrack(createTrack(ROUTE), [createRegion({ hotspots })]);

    expect(requireScored(result).passes[0].passedAt).toBe(
      TEST_START_TIME + 123_000,
    );
  });

  it('returns the one-way score for a there-and-back drive with a 2-minute stop', () => {
    const hotspots = [500, 1700, 3200].map((alongM) =>
      createHotspotNearRoute(ROUTE, { alongM, weight: 1 }),
    );
    const outbound = createTrack(ROUTE);
    const inbound = createTrack([...ROUTE].reverse(), {
      startTime: outbound[outbound.length - 1].ts + 120_000,
    });

    const scores = [outbound, [...outbound, ...inbound]].map(
      (track) =>
        requireScored(scoreTrack(track, [createRegion({ hotspots })])).score,
    );

    expect(scores).toEqual([75, 75]);
  });

  it('returns tooShort for an empty track', () => {
    expect(scoreTrack([], [createRegion()])).toMatchObject({
      reason: 'tooShort',
    });
  });
});
