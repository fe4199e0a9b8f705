import { rescoreTrack } from './rescoreTrack';
import {
  createBoxPolygon,
  createHotspotNearRoute,
  createRegion,
  createStraightRoute,
  createTrack,
  requireScored,
  TEST_ORIGIN,
} from './testing/builders';
import { scoreTrack } from './track';

it('reproduces the result of a partly covered track across two regions', () => {
  const route = createStraightRoute({ lengthM: 10_000 });
  const track = createTrack(route);
  const borderLat = TEST_ORIGIN.lat + 0.05;
  const previous = requireScored(
    scoreTrack(track, [
      createRegion({
        eRef: 2,
        coveragePolygon: createBoxPolygon({ north: borderLat }),
        hotspots: [createHotspotNearRoute(route, { alongM: 1000, weight: 3 })],
      }),
      createRegion({
        regionCode: 'US-OR',
        eRef: 0.5,
        coveragePolygon: createBoxPolygon({
          south: borderLat,
          north: borderLat + 0.03,
        }),
        hotspots: [
          createHotspotNearRoute(route, {
            alongM: 7000,
            regionCode: 'US-OR',
            weight: 1,
          }),
        ],
      }),
    ]),
  );

  expect(rescoreTrack(track, previous)).toMatchObject({
    score: 35,
    regionCode: 'US-CA',
    coveredShare: previous.coveredShare,
    passes: previous.passes,
  });
});
