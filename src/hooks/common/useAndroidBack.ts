import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Overrides Android's back button while `onBack` is set and the screen is focused. */
export function useAndroidBack(onBack: (() => void) | null): void {
  const isActive =
    useIsFocused() && onBack !== null && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
