import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create(createTestBackend());
});

it('warns only of the edit at sign-out when a synced trip has an unsynced rename', async () => {
  const tripId = await phone.recordTrip();
  await phone.syncNow();
  phone.faults.setFault('offline');
  await phone.services.trips.renameTrip(tripId, 'Gym');
  await renderApp(phone, 'Settings');

  await userEvent.press(await screen.findByText('Sign out'));

  expect(
    await screen.findByText(
      'Your changes to 1 trip haven’t synced and will be lost. The trip itself is backed up.',
    ),
  ).toBeVisible();
  expect(screen.getByText('Sign out anyway')).toBeVisible();
});

it('reports a failed download, not a failed connection, when the export returns 503', async () => {
  phone.faults.setRule(({ url }) =>
    url === '/export' ? 'unavailable' : 'none',
  );
  await renderApp(phone, 'Settings');

  await userEvent.press(await screen.findByText('Export my data'));

  expect(
    await screen.findByText(
      'Couldn’t download your backup, so the file has only what’s on this phone.',
    ),
  ).toBeOnTheScreen();
});

it('limits the remote erasure of an account deletion to signed-in phones', async () => {
  await renderApp(phone, 'Settings');

  await userEvent.press(await screen.findByText('Delete account'));

  expect(
    await screen.findByText('Other signed-in phones stop recording'),
  ).toBeVisible();
  expect(screen.getByText(/remove your trips there/)).toBeVisible();
});
