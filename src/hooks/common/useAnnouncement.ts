import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Sends `message` to the screen reader whenever it changes on a focused screen.
 * `aria-live` has no effect on iOS.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message && isFocused)
      AccessibilityInfo.announceForAccessibility(message);
  }, [isFocused, message]);
}
