import { getDestinationPoint } from '@scoring';
import { TEST_ORIGIN } from '@scoring/testing/builders';

import { findRiskiestJourney, type JourneyTrip } from './findRiskiestJourney';

const OFFICE = getDestinationPoint(TEST_ORIGIN, 0, 5000);
const GYM = getDestinationPoint(TEST_ORIGIN, 90, 5000);

function createTrips(
  count: number,
  overrides: Partial<JourneyTrip> = {},
): JourneyTrip[] {
  return Array.from({ length: count }, () => ({
    id: 'trip',
    label: null,
    startedAt: 0,
    distanceM: 5000,
    durationS: 600,
    score: 60,
    origin: TEST_ORIGIN,
    destination: OFFICE,
    saferAlternative: { score: 40, extraS: 60 },
    ...overrides,
  }));
}

it('ignores a journey made once', () => {
  expect(findRiskiestJourney(createTrips(1))).toBeNull();
});

it.each([
  [350, 2],
  [450, undefined],
])(
  'with ends %d m apart counts %s trips of one journey',
  (distanceM, expectedCount) => {
    const destination = getDestinationPoint(OFFICE, 90, distanceM);
    const trips = [...createTrips(1), ...createTrips(1, { destination })];

    expect(findRiskiestJourney(trips)?.tripCount).toBe(expectedCount);
  },
);

it('prefers a frequent small gain to a rare larger one', () => {
  const trips = [
    ...createTrips(2, { destination: GYM, score: 80 }),
    ...createTrips(5),
  ];

  expect(findRiskiestJourney(trips)?.trip.destination).toBe(OFFICE);
});

it('prefers the longer of two journeys with the same gain', () => {
  const trips = [
    ...createTrips(2),
    ...createTrips(2, { destination: GYM, distanceM: 9000 }),
  ];

  expect(findRiskiestJourney(trips)?.trip.destination).toBe(GYM);
});

it('drops a journey whose last three trips had no safer route', () => {
  const trips = [
    ...createTrips(3, { saferAlternative: null }),
    ...createTrips(9),
  ];

  expect(findRiskiestJourney(trips)).toBeNull();
});
