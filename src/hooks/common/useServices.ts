import { createContext, use } from 'react';

import type { AppServices } from '@/services/createServices';

export const ServicesContext = createContext<AppServices | null>(null);

/** Provides commands and device services. Read data through the store queries, which refetch on `ChangeFeed` topics. */
export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services)
    throw new Error('useServices requires a ServicesContext provider');
  return services;
}
