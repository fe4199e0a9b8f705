import { getDestinationPoint } from '@scoring';

import {
  applyFavoriteLabel,
  createGpsWaypoint,
  findFavorite,
} from './favorites';

const HOME = {
  name: '12 Oak Street',
  area: 'Midtown',
  lat: 38.57,
  lon: -121.48,
};
const FAVORITES = { homePlace: HOME, workPlace: null };

it.each([
  ['12 Oak Street', 140, 'Home'],
  ['12 Oak Street', 160, '12 Oak Street'],
  ['Your starting point', 20, 'Home'],
  ['Corner Cafe', 80, 'Corner Cafe'],
])(
  'labels "%s" at %d m from homePlace as "%s"',
  (label, distanceM, expectedLabel) => {
    const waypoint = { ...getDestinationPoint(HOME, 90, distanceM), label };

    expect(applyFavoriteLabel(waypoint, FAVORITES).label).toBe(expectedLabel);
  },
);

it.each([
  [140, HOME.name],
  [160, null],
])(
  'returns for a GPS position %d m from homePlace the label %j',
  (distanceM, expectedLabel) => {
    const position = getDestinationPoint(HOME, 90, distanceM);

    expect(createGpsWaypoint(position, FAVORITES).label).toBe(expectedLabel);
  },
);

it('returns the nearer favorite when both are in range', () => {
  const workPlace = { ...HOME, ...getDestinationPoint(HOME, 90, 100) };
  const position = getDestinationPoint(HOME, 90, 70);

  expect(findFavorite(position, { homePlace: HOME, workPlace }).kind).toBe(
    'work',
  );
});
