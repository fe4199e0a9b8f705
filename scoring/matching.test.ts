import { getDestinationPoint } from './geodesy';
import { findMatchingHotspots, listHeaviestPasses } from './matching';
import {
  createHotspot,
  createHotspotNearRoute,
  createRoute,
  createStraightRoute,
} from './testing/builders';

describe('findMatchingHotspots', () => {
  it.each([
    [29.99, 1],
    [30, 1],
    [-30, 1],
    [30.01, 0],
    [31, 0],
  ])('at %d m from the route finds %d hotspots', (offsetM, expectedCount) => {
    const route = createStraightRoute({ bearingDeg: 40 });
    const hotspot = createHotspotNearRoute(route, { offsetM });

    expect(findMatchingHotspots(route, [hotspot])).toHaveLength(expectedCount);
  });

  it.each([
    [30, 1],
    [31, 0],
  ])('at %d m beyond the end finds %d hotspots', (distanceM, expectedCount) => {
    const route = createStraightRoute();
    const hotspot = createHotspot(getDestinationPoint(route[1], 0, distanceM));

    expect(findMatchingHotspots(route, [hotspot])).toHaveLength(expectedCount);
  });

  it('follows the great circle of a long segment', () => {
    const route = [
      { lat: 60, lon: -2 },
      { lat: 60, lon: 0 },
    ];
    const onParallel = createHotspot({ lat: 60, lon: -1 });
    const onGreatCircle = createHotspot({ lat: 60.0038, lon: -1 });

    const passes = findMatchingHotspots(route, [onParallel, onGreatCircle]);

    expect(passes.map(({ hotspot }) => hotspot)).toEqual([onGreatCircle]);
  });

  it('returns both passes of a there-and-back route', () => {
    const route = createRoute([
      [0, 1000],
      [90, 20],
      [180, 1000],
    ]);
    const hotspot = createHotspotNearRoute(route, { alongM: 300, offsetM: 20 });

    expect(findMatchingHotspots(route, [hotspot])).toEqual([
      { hotspot, offsetM: expect.closeTo(300) },
      { hotspot, offsetM: expect.closeTo(1720) },
    ]);
  });

  it.each([
    [100, 1],
    [100.1, 2],
  ])(
    'for a U-turn %d m beyond the hotspot returns %d passes',
    (distanceM, expectedCount) => {
      const route = createRoute([
        [0, 500 + distanceM],
        [180, 500 + distanceM],
      ]);
      const hotspot = createHotspotNearRoute(route, { alongM: 500 });

      expect(findMatchingHotspots(route, [hotspot])).toHaveLength(
        expectedCount,
      );
    },
  );

  it('returns one pass for 50 laps that stay within 100 m', () => {
    const lap = [
      [0, 60],
      [90, 60],
      [180, 60],
      [270, 60],
    ] as const;
    const route = createRoute(Array(50).fill(lap).flat());

    expect(findMatchingHotspots(route, [createHotspot()])).toHaveLength(1);
  });

  it('locates a pass at the closest approach among short segments', () => {
    const route = createRoute(Array(100).fill([0, 5]));
    const hotspot = createHotspotNearRoute(route, { alongM: 252, offsetM: 5 });

    expect(findMatchingHotspots(route, [hotspot])[0].offsetM).toBeCloseTo(252);
  });

  it('orders passes along the route', () => {
    const route = createStraightRoute();
    const hotspots = [900, 100, 500].map((alongM) =>
      createHotspotNearRoute(route, { alongM }),
    );

    const passes = findMatchingHotspots(route, hotspots);

    expect(passes.map(({ offsetM }) => Math.round(offsetM))).toEqual([
      100, 500, 900,
    ]);
  });

  it('matches across the prime meridian', () => {
    const origin = { lat: 51.48, lon: -0.005 };
    const route = createStraightRoute({ origin, bearingDeg: 90 });
    const hotspot = createHotspot({ lat: 51.4801, lon: 0 });

    expect(findMatchingHotspots(route, [hotspot])).toHaveLength(1);
  });
});

describe('listHeaviestPasses', () => {
  it('returns a repeated hotspot once, at its first pass', () => {
    const hotspot = createHotspot();
    const passes = [100, 900].map((offsetM) => ({ hotspot, offsetM }));

    expect(listHeaviestPasses(passes, 3)).toEqual([passes[0]]);
  });

  it('sorts by descending weight, then by offsetM', () => {
    const passes = [1, 5, 3, 5].map((weight, offsetM) => ({
      hotspot: createHotspot({ weight }),
      offsetM,
    }));

    expect(listHeaviestPasses(passes, 3)).toEqual([
      passes[1],
      passes[3],
      passes[2],
    ]);
  });
});
