import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import {
  createRecordedTrip,
  createTestRegion,
  RISKY_ROUTE,
} from '@dev/testing/tripBuilders';

async function setUpScoredTrip() {
  const backend = createTestBackend();
  const phone = await TestPhone.create(backend);
  await phone.services.hotspotCache.downloadRegion('US-CA');
  await phone.services.trips.renameTrip(await phone.recordTrip(), 'School run');
  return { phone, server: backend.server };
}

async function openScoreDetails(phone: TestPhone): Promise<void> {
  await renderApp(phone, 'Trips');
  await userEvent.press(await screen.findByText('School run'));
  await userEvent.press(await screen.findByText('Why this score?'));
}

it('shows totalWeight and the reference weight for the route length', async () => {
  const { phone } = await setUpScoredTrip();

  await openScoreDetails(phone);

  expect(await screen.findByText('2.0 a year')).toBeVisible();
  expect(screen.getByText('4.0 a year')).toBeVisible();
});

it('shows a note when the trip has an outdated datasetVersion', async () => {
  const { phone, server } = await setUpScoredTrip();
  server.addRegion(createTestRegion({ fatal: 2 }));
  await phone.services.hotspotCache.refreshRegionList();
  await phone.services.hotspotCache.downloadRegion('US-CA');

  await openScoreDetails(phone);

  expect(
    await screen.findByText(/an earlier release of the data/),
  ).toBeVisible();
});

it('adds a hotspot that is passed twice to totalWeight twice, but to the crash count once', async () => {
  const phone = await TestPhone.create(createTestBackend());
  await phone.services.hotspotCache.downloadRegion('US-CA');
  const trip = createRecordedTrip({ route: [...RISKY_ROUTE, RISKY_ROUTE[0]] });
  await phone.services.trips.renameTrip(
    await phone.recordTrip(trip),
    'School run',
  );

  await openScoreDetails(phone);

  expect(await screen.findByText(/^1 crash hotspot in/)).toBeVisible();
  expect(screen.getByText('4.0 a year')).toBeVisible();
  expect(screen.getByText(/counts again each time/)).toBeVisible();
});
