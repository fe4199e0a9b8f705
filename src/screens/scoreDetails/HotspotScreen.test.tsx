import { screen, userEvent } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { renderApp } from '@dev/testing/renderApp';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import {
  createRecordedTrip,
  createTestRegion,
  RISKY_ROUTE,
} from '@dev/testing/tripBuilders';
import { TEST_START_TIME } from '@scoring/testing/builders';

let backend;
let phone;

async function replaceHotspot(overrides) {
  const region = createTestRegion();
  backend.server.addRegion({
    ...region,
    hotspots: [{ ...region.hotspots[0], ...overrides }],
  });
  await phone.services.hotspotCache.refreshRegionList();
  await phone.services.hotspotCache.downloadRegion('US-CA');
}

async function recordNamedTrip(label, overrides = {}) {
  const id = await phone.recordTrip(createRecordedTrip(overrides));
  await phone.services.trips.renameTrip(id, label);
  return id;
}

async function openHotspot() {
  await renderApp(phone, 'Trips');
  await userEvent.press(await screen.findByText('Errand'));
  await userEvent.press(await screen.findByText('Elm St'));
}

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
  await phone.services.hotspotCache.downloadRegion('US-CA');
  await recordNamedTrip('Errand');
});

it("renders the patterns of the stored hotspot offline when the trip's copy has no patterns", async () => {
  await replaceHotspot({
    patterns: [{ kind: 'turnAcrossTraffic', crashCount: 1, shareRatio: 2.4 }],
  });
  phone.faults.setFault('offline');

  await openHotspot();

  expect(await screen.findByText('Cars turning left')).toBeVisible();
  expect(
    screen.getByText('1 of 1 involved a left turn, 2.4 times the usual share'),
  ).toBeVisible();
});

it("omits the dataset years when the stored crash counts differ from the trip's copy", async () => {
  await replaceHotspot({ fatal: 2 });

  await openHotspot();

  expect(await screen.findByText(/from an earlier release/)).toBeVisible();
  expect(screen.getByText('1 injury crash in 5 years')).toBeVisible();
});

it('counts the 30-day passes of non-excluded trips by position when the hotspot id has changed', async () => {
  await replaceHotspot({ id: 'renamed' });
  await recordNamedTrip('School run', {
    route: [...RISKY_ROUTE, RISKY_ROUTE[0]],
  });
  await recordNamedTrip('Old trip', {
    startedAt: TEST_START_TIME - 31 * millisecondsInDay,
  });
  await phone.services.trips.editTrip(await recordNamedTrip('Bus'), {
    isExcluded: true,
  });

  await openHotspot();

  expect(
    await screen.findByText('Passed 3 times in the last 30 days'),
  ).toBeVisible();
  expect(screen.getByText('Mostly on School run')).toBeVisible();
});
