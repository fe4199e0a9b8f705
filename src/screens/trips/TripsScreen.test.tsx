import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import {
  createTestBackend,
  CREDENTIALS,
  TestPhone,
  type TestBackend,
} from '@dev/testing/TestPhone';
import { createRecordedTrip, RISKY_ROUTE } from '@dev/testing/tripBuilders';
import { ALL_PERMISSIONS_GRANTED } from '@dev/fakes/FakePermissions';
import { createStraightRoute, createTrack } from '@scoring/testing/builders';

const TRIP_ROW = { name: /Risk score 50/ };

let backend: TestBackend;
let phone: TestPhone;

function getTripList() {
  return screen.getByTestId('trip-list');
}

async function openTripsTab(): Promise<void> {
  await renderApp(phone, 'Trips');
  await act(() => phone.syncNow());
}

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
});

it('displays a trip from another device after pull-to-refresh', async () => {
  await openTripsTab();
  await screen.findByText(/No drives yet/);
  const otherPhone = await TestPhone.create(backend);
  await otherPhone.recordTrip();
  await otherPhone.syncNow();

  act(() => getTripList().props.refreshControl.props.onRefresh());

  expect(await screen.findByRole('button', TRIP_ROW)).toBeOnTheScreen();
});

it('fetches the next page when endReached fires during a refetch', async () => {
  for (let count = 0; count < 60; count++) {
    await phone.recordTrip(createRecordedTrip({ hasFailed: true }));
  }
  await openTripsTab();
  await waitFor(() => expect(getTripList().props.data).toHaveLength(50));

  act(() => getTripList().props.refreshControl.props.onRefresh());
  fireEvent(getTripList(), 'endReached');

  await waitFor(() => expect(getTripList().props.data).toHaveLength(60));
});

it('deletes a trip through the accessibility action after confirmation', async () => {
  await phone.recordTrip();
  await openTripsTab();

  fireEvent(
    await screen.findByRole('button', TRIP_ROW),
    'accessibilityAction',
    { nativeEvent: { actionName: 'delete' } },
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText(/No drives yet/)).toBeOnTheScreen();
});

it('displays a sync error tag on a trip that the server rejected', async () => {
  backend.server.trips.rejectedIds.add(await phone.recordTrip());

  await openTripsTab();

  expect(
    await screen.findByRole('button', { name: /Risk score 50.*Couldn’t sync/ }),
  ).toBeOnTheScreen();
});

it('titles a trip with the areaName of its endpoints after a sync', async () => {
  backend.server.findAreaName = ({ lat }) =>
    lat < RISKY_ROUTE[0].lat + 0.01 ? 'Midtown' : 'Oak Park';
  await phone.recordTrip();

  await openTripsTab();

  expect(await screen.findByText('Midtown → Oak Park')).toBeOnTheScreen();
});

it('omits distanceM and durationS for a failed trip without movement', async () => {
  await phone.recordTrip(createRecordedTrip({ hasFailed: true, points: [] }));

  await openTripsTab();

  expect(
    await screen.findByRole('button', { name: /Recording failed/ }),
  ).not.toHaveTextContent(/ft|min/);
});

describe('"Was this a drive?"', () => {
  function recordAtSpeed(speedMps, route = RISKY_ROUTE) {
    const points = createTrack(route, { speedMps });
    return phone.recordTrip(
      createRecordedTrip({ points, endedAt: points.at(-1).ts }),
    );
  }

  it.each([
    [/^Yes, /, 'scored'],
    [/^No, /, 'excluded'],
  ])(
    'is removed by the answer %s, which leaves the trip %s',
    async (name, status) => {
      const id = await recordAtSpeed(6);
      await openTripsTab();

      await userEvent.press(await screen.findByRole('button', { name }));

      await waitFor(() =>
        expect(screen.queryByText('Was this a drive?')).toBeNull(),
      );
      expect(await phone.getTrip(id)).toMatchObject({
        status,
        isReviewed: true,
      });
    },
  );

  it('is displayed for a trip that the server verified as offRoad', async () => {
    await phone.recordTrip();
    await phone.syncNow();
    await phone.services.database.runStatement(
      "UPDATE trips SET verification_status = 'offRoad'",
    );

    await renderApp(phone, 'Trips');

    expect(await screen.findByText('Was this a drive?')).toBeOnTheScreen();
  });

  it('is not displayed after Undo of an automatic exclusion', async () => {
    await recordAtSpeed(100, createStraightRoute({ lengthM: 8000 }));
    await openTripsTab();
    await userEvent.press(
      await screen.findByRole('button', { name: /Not a drive/ }),
    );
    await screen.findByText('Too fast to be a drive');

    await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(
      await screen.findByRole('button', { name: 'Why this score?' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Was this a drive?')).toBeNull();
  });
});

it('starts a drive when the notification for a rejected startGps is tapped', async () => {
  const { notifications, systemPermissions } = phone.platform;
  systemPermissions.updateValue(ALL_PERMISSIONS_GRANTED);
  await openTripsTab();
  await notifications.showNotification({
    id: 'gpsRefused',
    title: '',
    body: '',
    tripId: null,
  });

  act(() => notifications.tapLatestNotification());

  expect(
    await screen.findByRole('button', { name: 'End drive' }),
  ).toBeOnTheScreen();
});

describe('the detection banner after a sign-in', () => {
  const BANNER_TEXT = /Automatic trip detection off/;

  beforeEach(async () => {
    phone.platform.systemPermissions.updateValue(ALL_PERMISSIONS_GRANTED);
    await phone.services.account.signOut();
  });

  it('is hidden while the profile request is pending', async () => {
    phone.faults.setRule(({ url }) =>
      url === '/profile' ? new Promise(() => undefined) : 'none',
    );
    await phone.services.account.signIn(CREDENTIALS);

    await renderApp(phone, 'Trips');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  it('is displayed when the profile request fails', async () => {
    phone.faults.setRule(({ url }) =>
      url === '/profile' ? 'offline' : 'none',
    );
    await phone.services.account.signIn(CREDENTIALS);

    await renderApp(phone, 'Trips');

    expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
  });
});
