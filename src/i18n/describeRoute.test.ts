import { createRouteOption, createRouteWithStops } from '@dev/fakeRouting';
import { FakeClock } from '@dev/fakes/FakeClock';
import { DETOUR_ROUTE } from '@dev/testing/tripBuilders';

import { createFormatter } from './createFormatter';
import { describeRoute, listRouteMarks, listRouteNotes } from './describeRoute';

const formatter = createFormatter('en-US', 'miles', new FakeClock(0));
const ROUTE = createRouteOption(DETOUR_ROUTE);
const RESULT = {
  avoid: [],
  stops: [],
  destination: { ...DETOUR_ROUTE[2], label: 'Twin Peaks' },
};

it('counts only turns and roundabouts', () => {
  const maneuvers = [
    'depart',
    'left',
    'keepRight',
    'roundabout',
    'roundaboutExit',
    'arrive',
  ].map((type) => ({ type }));

  expect(describeRoute({ viaRoad: 'Castro Street', maneuvers })).toBe(
    'Via Castro St · 2 turns · times without traffic',
  );
});

it('returns marks for hasToll and hasFerry', () => {
  expect(listRouteMarks({ ...ROUTE, hasToll: true, hasFerry: true })).toEqual([
    'Toll',
    'Ferry',
  ]);
});

it('returns no notes for a route without legs or avoidances', () => {
  expect(listRouteNotes(formatter, RESULT, ROUTE)).toEqual([]);
});

it('returns a warning for an avoided feature that the route has', () => {
  const result = { ...RESULT, avoid: ['tolls', 'ferries'] };

  expect(
    listRouteNotes(formatter, result, { ...ROUTE, hasToll: true }),
  ).toEqual([
    { text: 'This route can’t avoid tolls', isWarning: true },
    { text: 'Avoiding ferries', isWarning: false },
  ]);
});

it('returns a warning for the leg whose gapM is at least 200', () => {
  const result = {
    ...RESULT,
    stops: [{ ...DETOUR_ROUTE[1], label: 'School' }],
  };
  const route = createRouteWithStops(DETOUR_ROUTE);
  route.legs[0].gapM = 199;
  route.legs[1].gapM = 640;

  expect(listRouteNotes(formatter, result, route)).toEqual([
    { text: 'The road ends 0.4\u00A0mi from Twin Peaks', isWarning: true },
  ]);
});
