import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';

const NOT_NOW = { name: 'Not now' };

async function openBackgroundStep({ canDeclineBeforePrompt }) {
  const phone = await TestPhone.create(createTestBackend());
  const { systemPermissions } = phone.platform;
  systemPermissions.updateValue({ foreground: 'granted' });
  Object.assign(systemPermissions, {
    canDeclineBeforePrompt,
    promptAnswer: 'denied',
  });
  await renderApp(phone, 'Trips');
  await userEvent.press(
    await screen.findByRole('button', { name: /Automatic trip detection off/ }),
  );
  await screen.findByText('Record drives without lifting a finger');
}

it('discloses background collection and the upload before the background prompt', async () => {
  await openBackgroundStep({ canDeclineBeforePrompt: true });

  expect(
    screen.getByText(/even when the app is closed or not in use.*uploaded/),
  ).toBeOnTheScreen();
});

it('skips one step on a double tap of "Not now"', async () => {
  await openBackgroundStep({ canDeclineBeforePrompt: true });

  await userEvent.press(screen.getByRole('button', NOT_NOW));
  await userEvent.press(screen.getByRole('button', NOT_NOW));

  expect(screen.getByText('Catch drives sooner')).toBeOnTheScreen();
});

describe('without canDeclineBeforePrompt', () => {
  it('renders no "Not now" button before the system prompt', async () => {
    await openBackgroundStep({ canDeclineBeforePrompt: false });

    expect(screen.queryByRole('button', NOT_NOW)).toBeNull();
  });

  it('allows continuing after the prompt is denied', async () => {
    await openBackgroundStep({ canDeclineBeforePrompt: false });

    await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

    expect(
      await screen.findByRole('button', { name: 'Continue without it' }),
    ).toBeOnTheScreen();
  });
});
