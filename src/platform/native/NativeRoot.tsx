import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

interface Props {
  renderApp: (props: {
    fontScale: number;
    onReady: () => void;
  }) => ReactElement;
}

/** Provides the safe-area metrics, `fontScale` and the callback that hides the splash screen. */
export function NativeRoot({ renderApp }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {renderApp({ fontScale, onReady: hideSplashScreen })}
    </SafeAreaProvider>
  );
}
