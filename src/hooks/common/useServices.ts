import { createContext, use } from 'react';

import type { AppServices } from '@/services/createServices';

export const ServicesContext = createContext<AppServices | null>(null);

/** For device services such as the map, haptics and the clock. Data comes from the store. */
export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services)
    throw new Error('useServices requires a ServicesContext provider');
  return services;
}
