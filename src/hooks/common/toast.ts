import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeError } from '@/i18n/describeError';

function announceToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  announceToast('success', message);
}

export function showErrorToast(error: unknown): void {
  announceToast('error', describeError(error));
}
