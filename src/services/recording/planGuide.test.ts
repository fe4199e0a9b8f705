import { createRouteOption } from '@dev/fakeRouting';
import {
  getDestinationPoint,
  getPointAtOffset,
  measurePath,
  type LatLon,
} from '@scoring';
import {
  createHotspotNearRoute,
  createRegion,
  createRoute,
  TEST_ORIGIN,
} from '@scoring/testing/builders';

import {
  buildPlanGuide,
  locateOnPlan,
  PLAN_START,
  type PlanProgress,
} from './planGuide';

const CORNER_ROUTE = createRoute([
  [0, 1000],
  [90, 500],
]);

function locateAlong(route: LatLon[], positions: LatLon[]): PlanProgress {
  const guide = buildPlanGuide(createRouteOption(route), []);
  return positions.reduce(
    (previous, position) => locateOnPlan(guide, position, previous),
    PLAN_START,
  );
}

function getRoutePoint(route: LatLon[], offsetM: number): LatLon {
  return getPointAtOffset(measurePath(route), offsetM);
}

describe('buildPlanGuide', () => {
  it('sets offsetM on each turn and omits the depart maneuver', () => {
    const maneuvers = (['depart', 'right', 'arrive'] as const).map(
      (type, shapeIndex) => ({
        type,
        shapeIndex,
        instruction: type,
        distanceM: 0,
      }),
    );

    const { turns } = buildPlanGuide(
      { ...createRouteOption(CORNER_ROUTE), maneuvers },
      [],
    );

    expect(turns).toMatchObject([
      { type: 'right', offsetM: expect.closeTo(1000, 0) },
      { type: 'arrive', offsetM: expect.closeTo(1500, 0) },
    ]);
  });

  it('counts the three heaviest hotspots, and any with a fifth of eRef, as major', () => {
    const hotspots = [50, 5, 40, 30, 10, 9].map((slight, index) =>
      createHotspotNearRoute(CORNER_ROUTE, {
        alongM: 100 * (index + 1),
        slight,
      }),
    );

    const guide = buildPlanGuide(createRouteOption(CORNER_ROUTE), [
      createRegion({ eRef: 10, hotspots }),
    ]);

    expect(guide.majorHotspots.map(({ hotspot }) => hotspot.slight)).toEqual([
      50, 40, 30, 10,
    ]);
  });

  it('returns a null score when regions is empty', () => {
    expect(buildPlanGuide(createRouteOption(CORNER_ROUTE), [])).toMatchObject({
      score: null,
      majorHotspots: [],
    });
  });
});

describe('locateOnPlan', () => {
  const onRoute = getRoutePoint(CORNER_ROUTE, 600);

  it.each([
    [55, 'onRoute'],
    [65, 'offRoute'],
  ])('treats %i m beside the route as %s', (offsetM, status) => {
    const progress = locateAlong(CORNER_ROUTE, [
      onRoute,
      getDestinationPoint(onRoute, 270, offsetM),
    ]);

    expect(progress).toEqual({ status, offsetM: expect.closeTo(600, 0) });
  });

  it('returns onRoute at the offset where the position rejoins the route', () => {
    const positions = [
      onRoute,
      getDestinationPoint(onRoute, 90, 300),
      getRoutePoint(CORNER_ROUTE, 1300),
    ];

    expect(locateAlong(CORNER_ROUTE, positions)).toEqual({
      status: 'onRoute',
      offsetM: expect.closeTo(1300, 0),
    });
  });

  it('returns approaching before the first on-route position', () => {
    expect(
      locateAlong(CORNER_ROUTE, [getDestinationPoint(TEST_ORIGIN, 180, 300)])
        .status,
    ).toBe('approaching');
  });

  it('keeps status arrived 200 m from the destination', () => {
    const end = CORNER_ROUTE[2];

    expect(
      locateAlong(CORNER_ROUTE, [end, getDestinationPoint(end, 0, 200)]).status,
    ).toBe('arrived');
  });

  it('matches the return leg of a route that retraces itself', () => {
    const route = createRoute([
      [0, 1000],
      [90, 10],
      [180, 800],
    ]);
    const positions = [200, 400, 600, 800, 1005, 1200].map((offsetM) =>
      getRoutePoint(route, offsetM),
    );
    const nearerToOutboundLane = getDestinationPoint(
      getRoutePoint(route, 1400),
      270,
      8,
    );

    expect(
      locateAlong(route, [...positions, nearerToOutboundLane]).offsetM,
    ).toBeCloseTo(1400, 0);
  });
});
