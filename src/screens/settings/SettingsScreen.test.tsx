import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

import { grantConsent } from '@/services/quotes/testing/phoneActions';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create(createTestBackend());
});

it('reports an unsynced rename as an edit, not as a new trip, in the sign-out dialog', async () => {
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

it('renders a download error when GET /export returns 503', async () => {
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

it('states in the deletion dialog that only signed-in phones are cleared', async () => {
  await renderApp(phone, 'Settings');

  await userEvent.press(await screen.findByText('Delete account'));

  expect(
    await screen.findByText('Other signed-in phones stop recording'),
  ).toBeVisible();
  expect(
    screen.getByText(/offline for 90 days.*remove your trips there/),
  ).toBeVisible();
});

it('reports a withdrawal with a lost response as unconfirmed in the sign-out dialog', async () => {
  await grantConsent(phone);
  phone.faults.setFault('lostResponse');
  await phone.services.quoteCommands.withdrawConsent();
  await renderApp(phone, 'Settings');

  await userEvent.press(await screen.findByText('Sign out'));

  expect(
    await screen.findByText(/withdrawal from insurance quotes isn’t confirmed/),
  ).toBeVisible();
});
