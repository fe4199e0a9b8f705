import { getDestinationPoint } from '@scoring';
import { TEST_ORIGIN } from '@scoring/testing/builders';

import { listSaferJourneys } from './listSaferJourneys';

const OFFICE = getDestinationPoint(TEST_ORIGIN, 0, 5000);
const GYM = getDestinationPoint(TEST_ORIGIN, 90, 5000);

function createTrips(
  count: number,
  { destination = OFFICE, ...overrides } = {},
) {
  return Array.from({ length: count }, () => ({
    id: 'trip',
    label: null,
    startedAt: 0,
    distanceM: 5000,
    durationS: 600,
    score: 60,
    endpoints: [TEST_ORIGIN, destination],
    saferAltScore: 40,
    ...overrides,
  }));
}

it('omits a journey with one trip', () => {
  expect(listSaferJourneys(createTrips(1))).toEqual([]);
});

it.each([
  [350, 2],
  [450, undefined],
])(
  'with destinations %d m apart returns a tripCount of %s',
  (distanceM, expectedCount) => {
    const destination = getDestinationPoint(OFFICE, 90, distanceM);
    const trips = [...createTrips(1), ...createTrips(1, { destination })];

    expect(listSaferJourneys(trips)[0]?.tripCount).toBe(expectedCount);
  },
);

it('ranks 5 reductions of 20 points above 2 reductions of 40', () => {
  const trips = [
    ...createTrips(2, { destination: GYM, score: 80 }),
    ...createTrips(5),
  ];

  expect(listSaferJourneys(trips)[0]?.trip.endpoints[1]).toBe(OFFICE);
});

it('ranks the longer of two journeys with equal score reductions first', () => {
  const trips = [
    ...createTrips(2),
    ...createTrips(2, { destination: GYM, distanceM: 9000 }),
  ];

  expect(listSaferJourneys(trips)[0]?.trip.endpoints[1]).toBe(GYM);
});

it('omits a journey whose latest 3 trips have no saferAltScore', () => {
  const trips = [...createTrips(3, { saferAltScore: null }), ...createTrips(9)];

  expect(listSaferJourneys(trips)).toEqual([]);
});
