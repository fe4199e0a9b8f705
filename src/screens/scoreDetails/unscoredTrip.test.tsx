import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import { createTestRegion, RISKY_ROUTE } from '@dev/testing/tripBuilders';
import { slicePath } from '@scoring';
import {
  createBoxPolygon,
  createOmittedMotorways,
  TEST_ORIGIN,
} from '@scoring/testing/builders';

/** Records `RISKY_ROUTE` on one device, and opens the synced trip on a second device. */
async function openTripOnSecondPhone(regionOverrides) {
  const backend = createTestBackend();
  backend.server.addRegion({ ...createTestRegion(), ...regionOverrides });
  const phone = await TestPhone.create(backend);
  await phone.services.trips.renameTrip(await phone.recordTrip(), 'Errand');
  await phone.syncNow();
  const secondPhone = await TestPhone.create(backend);
  await secondPhone.syncNow();
  await renderApp(secondPhone, 'Trips');
  await userEvent.press(await screen.findByText('Errand'));
}

it('renders motorwayShare with the covered passes for the reason omittedMotorway', async () => {
  await openTripOnSecondPhone({
    omittedMotorways: createOmittedMotorways(
      slicePath(RISKY_ROUTE, 2400, 4000),
    ),
  });

  expect(
    await screen.findByText('The crash data leaves out freeways'),
  ).toBeVisible();
  expect(screen.getByText(/^4\d% of this trip is on freeways/)).toBeVisible();
  expect(screen.getByText('Elm St')).toBeVisible();
});

it('renders coveredShare with the covered passes for the reason outsideCoverage', async () => {
  await openTripOnSecondPhone({
    coveragePolygon: createBoxPolygon({ north: TEST_ORIGIN.lat + 0.02 }),
  });

  expect(
    await screen.findByText('Risk scoring not available in this area'),
  ).toBeVisible();
  expect(screen.getByText(/crash data for 55% of this trip/)).toBeVisible();
  expect(screen.getByText('Elm St')).toBeVisible();
});
