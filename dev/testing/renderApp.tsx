import { render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../App';
import type { TestPhone } from './TestPhone';

/** Renders the whole app on `phone`, past onboarding, and opens a tab. */
export async function renderApp(
  phone: TestPhone,
  tabName: 'Plan' | 'Trips' | 'Insights' | 'Settings',
): Promise<void> {
  await phone.services.account.finishOnboarding();
  // Waits then count virtual time, whatever the load, and the store's cache timers keep no test alive.
  jest.useFakeTimers();
  render(
    <SafeAreaProvider>
      <App services={phone.services} fontScale={1} />
    </SafeAreaProvider>,
  );
  await userEvent.press(await screen.findByRole('tab', { name: tabName }));
}
