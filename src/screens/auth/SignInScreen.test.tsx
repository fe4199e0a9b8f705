import { act, screen, userEvent } from '@testing-library/react-native';

import { createResponseError } from '@dev/memoryServer/responses';
import { RouteError } from '@dev/memoryServer/routeTypes';
import { renderApp } from '@dev/testing/renderApp';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create(createTestBackend());
  await renderApp(phone, 'Settings');
  await act(() => phone.services.tokens.expireSession());
});

it('requests confirmation before deleting the local trips of an expired session', async () => {
  await userEvent.press(
    await screen.findByText('Remove my trips from this phone'),
  );

  expect(
    await screen.findByText('Remove your trips from this phone?'),
  ).toBeVisible();
  expect(screen.getByText('Remove trips')).toBeVisible();
});

it('reports that no reset code was sent when the server returns mail_unavailable', async () => {
  phone.faults.setRule((request) => {
    if (request.url !== '/auth/password-reset') return 'none';
    throw createResponseError(request, new RouteError(503, 'mail_unavailable'));
  });
  await userEvent.press(await screen.findByText('Forgot your password?'));

  await userEvent.press(await screen.findByText('Send code'));

  expect(
    await screen.findByText(/isn’t set up to send email, so no code was sent/),
  ).toBeVisible();
  expect(screen.queryByText('Check your email')).toBeNull();
});
