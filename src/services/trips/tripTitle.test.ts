import { countUnsyncedTrips } from '@dev/testing/countUnsyncedTrips';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import { createRecordedTrip } from '@dev/testing/tripBuilders';

import { getDerivedTitle } from './tripTitle';

const DAY_MS = 86_400_000;
const NO_FAVORITES = { homePlace: null, workPlace: null };
const START = { lat: 51.48, lon: -2.59 };
const END = { lat: 51.449, lon: -2.581 };
const HOME = { ...START, name: '14 Elm Road', area: 'Bristol' };
const WORK = { ...END, name: 'Harbour Clinic', area: 'Bristol' };

function createTrip(startName, endName, overrides = {}) {
  return {
    startedAt: new Date(2026, 0, 5, 8).getTime(),
    endpoints: [
      { ...START, areaName: startName },
      { ...END, areaName: endName },
    ],
    hasAreaNames: true,
    ...overrides,
  };
}

describe('getDerivedTitle', () => {
  it.each([
    ['Bishopston → Temple Meads', createTrip('Bishopston', 'Temple Meads'), {}],
    [
      'Home → Temple Meads',
      createTrip('Bishopston', 'Temple Meads'),
      { homePlace: HOME },
    ],
    [
      'Home → Work',
      createTrip(null, null, { hasAreaNames: false }),
      { homePlace: HOME, workPlace: WORK },
    ],
    [
      'Morning drive',
      createTrip(null, null, { hasAreaNames: false }),
      { homePlace: HOME },
    ],
    [
      'Around St Paul’s & Montpelier',
      createTrip('St Paul’s & Montpelier', 'St Paul’s & Montpelier'),
      {},
    ],
    [
      'Round trip from Home',
      createTrip(null, null, { endpoints: [START, START] }),
      { homePlace: HOME },
    ],
    ['To Bath', createTrip(null, 'Bath'), {}],
    ['From Bath', createTrip('Bath', null), {}],
    ['Morning drive', createTrip(null, null), {}],
    ['Morning drive', createTrip(null, null, { endpoints: null }), {}],
  ])('returns "%s" (case %#)', (expectedTitle, trip, favorites) => {
    expect(getDerivedTitle(trip, { ...NO_FAVORITES, ...favorites })).toBe(
      expectedTitle,
    );
  });
});

describe('area names', () => {
  let backend;
  let phone;

  const listAreaNames = async (client, id) =>
    (await client.getTrip(id)).endpoints.map(({ areaName }) => areaName);
  const countRequests = () =>
    backend.server.requests.filter(({ route }) => route === 'post /area-names')
      .length;

  beforeEach(async () => {
    backend = createTestBackend();
    phone = await TestPhone.create(backend);
  });

  it('are stored for each endpoint on a second device, without an upload', async () => {
    const trip = createRecordedTrip();
    backend.server.findAreaName = ({ lat }) =>
      Math.abs(lat - trip.points[0].lat) < 1e-5 ? 'Midtown' : 'Oak Park';
    await phone.recordTrip(trip);
    await phone.syncNow();
    const secondPhone = await TestPhone.create(backend);

    await secondPhone.syncNow();

    expect(await listAreaNames(secondPhone, trip.id)).toEqual([
      'Midtown',
      'Oak Park',
    ]);
    expect(await countUnsyncedTrips(secondPhone.services)).toBe(0);
  });

  it('are requested once per trip, in batches of 100 trips', async () => {
    for (let count = 0; count < 101; count++)
      await phone.recordTrip(createRecordedTrip({ hasFailed: true }));

    await phone.syncNow();
    await phone.syncNow();

    expect(countRequests()).toBe(2);
  });

  it('are requested again a week after the server returned null', async () => {
    const id = await phone.recordTrip();
    await phone.syncNow();
    backend.server.findAreaName = () => 'Midtown';
    await backend.clock.advanceBy(7 * DAY_MS);

    await phone.syncNow();

    expect(await listAreaNames(phone, id)).toEqual(['Midtown', 'Midtown']);
  });
});
