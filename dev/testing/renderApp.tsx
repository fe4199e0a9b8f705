import { render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../App';
import type { TestPhone } from './TestPhone';

/** Renders `App` with the services of `phone`, skips onboarding, and selects `tabName`. */
export async function renderApp(
  phone: TestPhone,
  tabName: 'Plan' | 'Trips' | 'Insights' | 'Settings',
): Promise<void> {
  await phone.services.account.finishOnboarding();
  // Fake timers make `findBy` timeouts independent of CPU load, and stop RTK Query's cache timers from
  // outliving the test.
  jest.useFakeTimers();
  render(
    <SafeAreaProvider>
      <App services={phone.services} fontScale={1} />
    </SafeAreaProvider>,
  );
  await userEvent.press(await screen.findByRole('tab', { name: tabName }));
}
