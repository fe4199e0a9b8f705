import { scoreRoute } from './routeScore';
import {
  createHotspotNearRoute,
  createRegion,
  createStraightRoute,
  requireScored,
} from './testing/builders';
import type { ScoredRoute } from './types';
import { listWindowExposures } from './windows';

const ROUTE = createStraightRoute({ lengthM: 8000 });

/** Scores `ROUTE` with `eRef` 10. */
function scoreWithHotspots(
  ...hotspots: [alongM: number, weight: number, roadNames?: string[]][]
): ScoredRoute {
  const region = createRegion({
    eRef: 10,
    hotspots: hotspots.map(([alongM, weight, roadNames = []]) =>
      createHotspotNearRoute(ROUTE, { alongM, weight, roadNames }),
    ),
  });
  return requireScored(scoreRoute(ROUTE, [region]));
}

describe('high-risk stretches', () => {
  it('returns no stretch when the window exposure equals eRef', () => {
    const result = scoreWithHotspots([1000, 1], [1100, 2], [1200, 7]);

    expect(result.stretches).toEqual([]);
  });

  it('detects a window that is not aligned to whole kilometers', () => {
    expect(scoreWithHotspots([1550, 6], [2540, 6]).stretches).toEqual([
      {
        startM: expect.closeTo(1450),
        endM: expect.closeTo(2640),
        roadName: null,
      },
    ]);
  });

  it('returns no stretch when the hotspots are over 1 km apart', () => {
    expect(scoreWithHotspots([1500, 6], [2510, 6]).stretches).toEqual([]);
  });

  it('merges overlapping windows', () => {
    const result = scoreWithHotspots([1000, 6], [1900, 6], [2800, 6]);

    expect(result.stretches).toHaveLength(1);
  });

  it('returns two stretches for hotspots 5 km apart', () => {
    const result = scoreWithHotspots([1000, 11], [6000, 11]);

    expect(result.stretches).toHaveLength(2);
  });

  it('clamps startM and endM to the route', () => {
    const { stretches, distanceM } = scoreWithHotspots([0, 11], [8000, 11]);

    expect(stretches).toMatchObject([{ startM: 0 }, { endM: distanceM }]);
  });

  it("sets roadName to the most frequent of its hotspots' roadNames", () => {
    const result = scoreWithHotspots(
      [1000, 9, ['6th St']],
      [1200, 1, ['7th St', 'Market St']],
      [1400, 1, ['Market St', '8th St']],
    );

    expect(result.stretches[0].roadName).toBe('Market St');
  });
});

describe('the profile', () => {
  it('adds each weight to the section that contains its offsetM', () => {
    const { profile } = scoreWithHotspots([100, 5], [8000, 10]);

    expect(profile).toEqual([
      expect.closeTo(2),
      ...Array(30).fill(0),
      expect.closeTo(4),
    ]);
  });
});

describe('listWindowExposures', () => {
  it('sums the weight of a 1 km window every 100 m', () => {
    const route = createStraightRoute({ lengthM: 1200 });
    const hotspots = [
      createHotspotNearRoute(route, { alongM: 50, weight: 1 }),
      createHotspotNearRoute(route, { alongM: 1150, weight: 4 }),
    ];

    expect(listWindowExposures(route, hotspots)).toEqual([1, 0, 4]);
  });

  it('returns no window for a route under 1 km', () => {
    const route = createStraightRoute({ lengthM: 999 });

    expect(listWindowExposures(route, [])).toEqual([]);
  });
});
