import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

import { addRecentPlace, listRecentPlaces } from './recentPlaces';

it('moves a repeated place to the front without duplicating it', async () => {
  const { services, routing } = await TestPhone.create(createTestBackend());
  const [first, second] = routing.places;

  for (const place of [first, second, first])
    await addRecentPlace(services, place);

  expect(await listRecentPlaces(services)).toEqual([first, second]);
});

it('reads a place stored by version 1.0 with a null category and area', async () => {
  const { services, routing } = await TestPhone.create(createTestBackend());
  const { category, area, ...storedPlace } = routing.places[0];
  await addRecentPlace(services, storedPlace);

  expect(await listRecentPlaces(services)).toEqual([
    { ...storedPlace, category: null, area: null },
  ]);
});
