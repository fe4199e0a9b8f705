import { act, screen, userEvent } from '@testing-library/react-native';

import { ALL_PERMISSIONS_GRANTED } from '@dev/fakes/FakePermissions';
import { renderApp } from '@dev/testing/renderApp';
import {
  createTestBackend,
  TestPhone,
  type TestBackend,
} from '@dev/testing/TestPhone';

async function openTrips(
  backend: TestBackend = createTestBackend(),
): Promise<TestPhone> {
  const phone = await TestPhone.create(backend);
  phone.platform.systemPermissions.updateValue(ALL_PERMISSIONS_GRANTED);
  await renderApp(phone, 'Trips');
  return phone;
}

async function startDrive(): Promise<void> {
  await userEvent.press(
    await screen.findByRole('button', { name: 'Start drive' }),
  );
  await screen.findByRole('button', { name: 'End drive' });
}

it('releases the wake lock when Live drive is minimized', async () => {
  const { platform } = await openTrips();
  await startDrive();
  const wasKeptOn = platform.keepAwake.isScreenKeptOn;

  await userEvent.press(
    screen.getByRole('button', { name: 'Minimize, and keep recording' }),
  );

  expect([wasKeptOn, platform.keepAwake.isScreenKeptOn]).toEqual([true, false]);
});

it('formats an elapsed time of 4,008 s as 1:06:48', async () => {
  const backend = createTestBackend();
  await openTrips(backend);
  await startDrive();

  backend.clock.cancelTimers();
  await backend.clock.advanceBy(4_008_000);

  expect(
    await screen.findByText('1:06:48', {}, { timeout: 10_000 }),
  ).toBeOnTheScreen();
});

it('navigates to the trip when its notification is tapped', async () => {
  const phone = await openTrips();
  const { notifications } = phone.platform;
  await notifications.showNotification({
    id: 'trip',
    title: '',
    body: '',
    tripId: await phone.recordTrip(),
  });

  act(() => notifications.tapLatestNotification());

  expect(
    await screen.findByRole('button', { name: 'Why this score?' }),
  ).toBeOnTheScreen();
});
