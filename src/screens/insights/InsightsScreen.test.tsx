import { act, screen, userEvent } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { grantConsent } from '@/services/quotes/testing/phoneActions';
import { renderApp } from '@dev/testing/renderApp';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import {
  CLEAR_ROUTE,
  createRecordedTrip,
  RISKY_ROUTE,
} from '@dev/testing/tripBuilders';
import type { LatLon } from '@scoring';

async function renderInsights(...trips: [route: LatLon[], daysAgo: number][]) {
  const backend = createTestBackend();
  const phone = await TestPhone.create(backend);
  await phone.services.hotspotCache.downloadRegion('US-CA');
  for (const [route, daysAgo] of trips) {
    const startedAt = backend.clock.getTime() - daysAgo * millisecondsInDay;
    await phone.recordTrip(createRecordedTrip({ route, startedAt }));
  }
  phone.faults.setFault('offline');
  await renderApp(phone, 'Insights');
  return { backend, phone };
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

it('recomputes the average when the app resumes 31 days later', async () => {
  const { backend, phone } = await renderInsights([RISKY_ROUTE, 1]);
  await screen.findByText('From 1 scored drive');
  const resumeTime = backend.clock.getTime() + 31 * millisecondsInDay;
  phone.platform.lifecycle.setForeground(false);
  phone.platform.clock.getTime = () => resumeTime;

  await act(async () => phone.platform.lifecycle.setForeground(true));

  expect(
    await screen.findByText('No scored drives in the last 30 days'),
  ).toBeVisible();
});

it('renders the loading state during the first sync', async () => {
  const phone = await TestPhone.create(createTestBackend());
  phone.interruptRequest('get /trips', () => new Promise(() => undefined));

  await renderApp(phone, 'Insights');

  await expect(screen.findByText(/^Your insights start/)).rejects.toThrow();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

it('renders the progress toward MIN_SCORED_TRIP_COUNT when consent is granted', async () => {
  const backend = createTestBackend();
  backend.server.quotes.updateEligibility({ avgScore: 50, tripCount: 3 });
  const phone = await TestPhone.create(backend);
  await grantConsent(phone);

  await renderApp(phone, 'Insights');

  expect(
    await screen.findByText('2 more trips until you can get quotes'),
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
