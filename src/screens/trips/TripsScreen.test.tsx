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
  TestPhone,
  type TestBackend,
} from '@dev/testing/TestPhone';
import { createRecordedTrip } from '@dev/testing/tripBuilders';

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
  backend.server.trips.refusedIds.add(await phone.recordTrip());

  await openTripsTab();

  expect(
    await screen.findByRole('button', { name: /Risk score 50.*Couldn’t sync/ }),
  ).toBeOnTheScreen();
});
