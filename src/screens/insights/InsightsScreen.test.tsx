import { screen, userEvent } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { renderApp } from '@dev/testing/renderApp';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import {
  CLEAR_ROUTE,
  createRecordedTrip,
  RISKY_ROUTE,
} from '@dev/testing/tripBuilders';
import type { LatLon } from '@scoring';

async function renderInsights(
  ...trips: [route: LatLon[], daysAgo: number][]
): Promise<void> {
  const backend = createTestBackend();
  const phone = await TestPhone.create(backend);
  await phone.services.hotspotCache.downloadRegion('US-CA');
  for (const [route, daysAgo] of trips) {
    const startedAt = backend.clock.getTime() - daysAgo * millisecondsInDay;
    await phone.recordTrip(createRecordedTrip({ route, startedAt }));
  }
  phone.faults.setFault('offline');
  await renderApp(phone, 'Insights');
}

it('renders the difference from the previous 30-day average', async () => {
  await renderInsights([RISKY_ROUTE, 40], [CLEAR_ROUTE, 1]);

  expect(await screen.findByText('50 lower than before')).toBeVisible();
});

it('renders a notice when the last 30 days have no scored trip', async () => {
  await renderInsights([RISKY_ROUTE, 40]);

  expect(
    await screen.findByText('No scored drives in the last 30 days'),
  ).toBeVisible();
});

it('sets a summary as the accessibility label of the chart', async () => {
  await renderInsights([RISKY_ROUTE, 2], [CLEAR_ROUTE, 1]);

  expect(
    await screen.findByLabelText(
      /2 trips from .* 0 to 50: 1 low, 1 moderate and 0 high/,
    ),
  ).toBeVisible();
});

it('selects the previous trip with the step button', async () => {
  await renderInsights([RISKY_ROUTE, 2], [CLEAR_ROUTE, 1]);

  await userEvent.press(await screen.findByLabelText('Show the earlier trip'));

  expect(screen.getByLabelText('Risk score 50, Moderate')).toBeVisible();
});
