import type { LatLon } from '@scoring';

import { getDialect } from '@/i18n';
import type { ApiClient } from '@/services/api/ApiClient';
import type { PreferenceService } from '@/services/preferences/PreferenceService';

import type { RoutingService } from './RoutingService';

/** Omits properties such as `label`, which the server rejects. */
export function pickPosition({ lat, lon }: LatLon): LatLon {
  return { lat, lon };
}

export function createApiRouting(
  api: ApiClient,
  preferences: PreferenceService,
): RoutingService {
  return {
    async searchPlaces(text, near) {
      const { places } = await api.request('post', '/places/search', {
        body: {
          query: text,
          ...(near && pickPosition(near)),
          language: getDialect(),
        },
      });
      return places;
    },
    async findNearestPlace(position) {
      const { place } = await api.request('post', '/places/nearest', {
        body: pickPosition(position),
      });
      return place;
    },
    async getRoutes(origin, destination, options = {}) {
      const { units } = await preferences.getPreferences();
      return api.request('post', '/routes', {
        body: {
          ...options,
          origin: pickPosition(origin),
          stops: options.stops?.map(pickPosition),
          destination: pickPosition(destination),
          language: getDialect(),
          units: units === 'miles' ? 'miles' : 'kilometers',
        },
      });
    },
  };
}
