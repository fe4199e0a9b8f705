import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { LaunchGate } from '@/components/app/LaunchGate';
import { PreferenceProvider } from '@/components/app/PreferenceProvider';
import { ConfirmationProvider } from '@/components/feedback/ConfirmationProvider';
import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { ToastHost } from '@/components/feedback/ToastHost';
import { ServicesContext } from '@/hooks/common/useServices';
import { i18n } from '@/i18n';
import { AppNavigator } from '@/navigators/AppNavigator';
import type { AppServices } from '@/services/createServices';
import { createAppStore } from '@/store/createAppStore';

interface Props {
  services: AppServices;
  /** `fontScale` is the OS text scale factor, where 1 is the default size. */
  fontScale: number;
  /** `onReady` is called once `LaunchGate` can render the first screen. */
  onReady?: () => void;
}

export function App({ services, fontScale, onReady }: Props): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <I18nextProvider i18n={i18n}>
            <PreferenceProvider fontScale={fontScale}>
              <LaunchGate onReady={onReady}>
                <CrashBoundary>
                  <ConfirmationProvider>
                    <AppNavigator />
                  </ConfirmationProvider>
                </CrashBoundary>
                <ToastHost />
              </LaunchGate>
            </PreferenceProvider>
          </I18nextProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
