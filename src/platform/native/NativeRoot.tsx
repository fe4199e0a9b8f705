import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import type { AppServices } from '@/services/createServices';

import { App } from '../../../App';

/** Gives the app the phone's safe areas, text size and splash screen. */
export function NativeRoot({
  services,
}: {
  services: AppServices;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App
        services={services}
        fontScale={fontScale}
        onReady={hideSplashScreen}
      />
    </SafeAreaProvider>
  );
}
