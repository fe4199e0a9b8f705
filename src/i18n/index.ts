import { createInstance } from 'i18next';

import type { Dialect } from '@rules/dialects';

import { en } from './en';
import { enGB } from './en-GB';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Services use `i18n` directly; components use `useTranslation`. */
export const i18n = createInstance();

// i18next resolves a key in `en-GB` or `en-US` first, and then in `en`.
void i18n.init({
  lng: 'en-US',
  resources: { en: { translation: en }, 'en-GB': { translation: enGB } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Selects `en-GB` for any `locale` whose region is GB, such as `cy-GB`, and `en-US` otherwise. */
export function selectDialect(locale: string): void {
  const isBritish = locale.split('-').includes('GB');
  void i18n.changeLanguage(isBritish ? 'en-GB' : 'en-US');
}

export function getDialect(): Dialect {
  return i18n.language as Dialect;
}
