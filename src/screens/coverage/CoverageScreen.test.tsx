import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import { createTestRegion } from '@dev/testing/tripBuilders';

async function openCoverage(phone: TestPhone): Promise<void> {
  await renderApp(phone, 'Settings');
  await userEvent.press(await screen.findByText('Coverage'));
}

it('shows the stored regions while offline', async () => {
  const phone = await TestPhone.create(createTestBackend());
  await phone.services.hotspotCache.downloadRegion('US-CA');
  phone.faults.setFault('offline');

  await openCoverage(phone);

  expect(await screen.findByText('Couldn’t check for new data.')).toBeVisible();
  expect(screen.getByText('Sample data, 2020–2024')).toBeVisible();
});

it('loads the regions on a retry after the first attempt failed', async () => {
  const phone = await TestPhone.create(createTestBackend());
  phone.faults.setFault('unavailable');
  await openCoverage(phone);
  await screen.findByText('Couldn’t load the areas');
  phone.faults.setFault('none');

  await userEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText('California')).toBeVisible();
});

it('shows the update button when the listed datasetVersion differs', async () => {
  const backend = createTestBackend();
  const phone = await TestPhone.create(backend);
  await phone.services.hotspotCache.downloadRegion('US-CA');
  backend.server.addRegion(createTestRegion({ fatal: 2 }));
  phone.faults.setRule(({ url }) => (url === '/hotspots' ? 'offline' : 'none'));

  await openCoverage(phone);

  expect(await screen.findByLabelText('Update California')).toBeVisible();
});

it('lists a region when the query matches one of its cityNames', async () => {
  const backend = createTestBackend();
  backend.server.addRegion({
    ...createTestRegion(),
    source: { coversWholeRegion: false },
    areaNames: ['Sacramento'],
    cityNames: ['Sacramento', 'Davis'],
  });
  await openCoverage(await TestPhone.create(backend));

  await userEvent.type(
    await screen.findByLabelText('City, state or country'),
    'davis',
  );

  expect(await screen.findByText('Includes Davis')).toBeVisible();
  expect(screen.getByText('Part of California')).toBeVisible();
});
