import { getDistanceM } from './geodesy';
import {
  getPathLengthM,
  measurePath,
  projectOntoPath,
  slicePath,
} from './path';
import {
  createHotspotNearRoute,
  createRoute,
  TEST_ORIGIN,
} from './testing/builders';

const CORNER_ROUTE = createRoute([
  [0, 200],
  [90, 200],
]);

describe('measurePath', () => {
  it.each([
    { lat: NaN, lon: 0 },
    { lat: 91, lon: 0 },
    { lat: 0, lon: -181 },
    { lat: 0, lon: Infinity },
  ])('rejects the point %j with its index in the message', (point) => {
    expect(() => measurePath([TEST_ORIGIN, point])).toThrow('points[1] must');
  });

  it('rejects a path over 10,000 km', () => {
    const points = [TEST_ORIGIN, { lat: -38, lon: 58 }];

    expect(() => measurePath(points)).toThrow('at most 10000000 m');
  });
});

describe('slicePath', () => {
  it('keeps the corner between the offsets', () => {
    const slice = slicePath(CORNER_ROUTE, 150, 320);

    expect(slice[1]).toEqual(CORNER_ROUTE[1]);
    expect(getPathLengthM(slice)).toBeCloseTo(170);
  });

  it('clamps the offsets to the ends', () => {
    expect(slicePath(CORNER_ROUTE, -50, 900)).toEqual(CORNER_ROUTE);
  });
});

describe('projectOntoPath', () => {
  it('returns the offset of the nearest point and the distance to it', () => {
    const target = createHotspotNearRoute(CORNER_ROUTE, {
      alongM: 320,
      offsetM: -45,
    });

    expect(projectOntoPath(target, CORNER_ROUTE)).toMatchObject({
      offsetM: expect.closeTo(320),
      distanceM: expect.closeTo(45),
    });
  });

  it('projects onto a path of one point', () => {
    const [start, target] = CORNER_ROUTE;

    expect(projectOntoPath(target, [start])).toEqual({
      point: start,
      offsetM: 0,
      distanceM: getDistanceM(target, start),
    });
  });
});
