import type { ViewportSize } from '@playwright/test';

import type { PreviewConfig } from '@dev/stack/previewConfig';

export interface PhoneLayout extends Pick<
  PreviewConfig,
  'fontScale' | 'safeAreaInsets'
> {
  viewport: ViewportSize;
}

const STANDARD_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  safeAreaInsets: { top: 24, right: 0, bottom: 0, left: 0 },
};

export const LAYOUTS: Record<string, PhoneLayout | undefined> = {
  standard: { ...STANDARD_PHONE, fontScale: 1 },
  small: { ...SMALL_PHONE, fontScale: 1 },
  'large-text': { ...STANDARD_PHONE, fontScale: 2 },
  'small-large-text': { ...SMALL_PHONE, fontScale: 2 },
};

export function getPhoneLayout(): PhoneLayout {
  const name = process.env.E2E_LAYOUT || 'standard';
  const layout = LAYOUTS[name];
  if (!layout)
    throw new Error(
      `E2E_LAYOUT must be one of ${Object.keys(LAYOUTS).join(', ')}; received ${name}`,
    );
  return layout;
}
