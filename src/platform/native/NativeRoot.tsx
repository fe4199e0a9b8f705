import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { AppState, useWindowDimensions } from 'react-native';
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

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppVisible(): boolean {
  return (
    AppState.currentState === 'active' || AppState.currentState === 'inactive'
  );
}

/**
 * Provides the safe-area metrics, `fontScale` and the callback that hides the splash screen.
 * iOS also mounts this component in a background launch, so it waits for `isAppVisible`.
 */
export function NativeRoot({ renderApp }: Props): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const isVisible = useSyncExternalStore(subscribeToAppState, isAppVisible);
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);
  if (!hasBeenVisible) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {renderApp({ fontScale, onReady: hideSplashScreen })}
    </SafeAreaProvider>
  );
}
