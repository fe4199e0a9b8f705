import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

import { grantConsent } from '@/services/quotes/testing/phoneActions';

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
      'Your changes to 1 trip haven’t finished syncing and may be lost. The trip itself is backed up.',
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
  expect(
    screen.getByText(/offline for 90 days.*remove your trips there/),
  ).toBeVisible();
});

it('does not claim that a withdrawal with a lost response is unsent at sign-out', async () => {
  await grantConsent(phone);
  phone.faults.setFault('lostResponse');
  await phone.services.quoteCommands.withdrawConsent();
  await renderApp(phone, 'Settings');

  await userEvent.press(await screen.findByText('Sign out'));

  expect(
    await screen.findByText(/withdrawal from insurance quotes isn’t confirmed/),
  ).toBeVisible();
});
