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

it('shows the change from the 30 days before', async () => {
  await renderInsights([RISKY_ROUTE, 40], [CLEAR_ROUTE, 1]);

  expect(await screen.findByText('50 lower than before')).toBeVisible();
});

it('says so when no trip is from the last 30 days', async () => {
  await renderInsights([RISKY_ROUTE, 40]);

  expect(
    await screen.findByText('No scored drives in the last 30 days'),
  ).toBeVisible();
});

it('summarises the chart for a screen reader', async () => {
  await renderInsights([RISKY_ROUTE, 2], [CLEAR_ROUTE, 1]);

  expect(
    await screen.findByLabelText(
      /2 trips from .* 0 to 50: 1 low, 1 moderate and 0 high/,
    ),
  ).toBeVisible();
});

it('selects the earlier trip without touching the chart', async () => {
  await renderInsights([RISKY_ROUTE, 2], [CLEAR_ROUTE, 1]);

  await userEvent.press(await screen.findByLabelText('Show the earlier trip'));

  expect(screen.getByLabelText('Risk score 50, Moderate')).toBeVisible();
});
