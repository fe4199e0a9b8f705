import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from './useServices';

/**
 * Runs the memoized `effect` when the screen gains focus, and when the app returns to the
 * foreground while the screen is focused.
 */
export function useResumeEffect(effect: () => void): void {
  const { lifecycle } = useServices();
  useFocusEffect(
    useCallback(() => {
      effect();
      return lifecycle.subscribe((isForeground) => isForeground && effect());
    }, [effect, lifecycle]),
  );
}
