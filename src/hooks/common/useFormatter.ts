import { createContext, use } from 'react';

import type { Formatter } from '@/i18n/createFormatter';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter)
    throw new Error('useFormatter requires a FormatterContext provider');
  return formatter;
}
