import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is set and the screen is focused, Android's back button calls it instead of leaving. */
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
