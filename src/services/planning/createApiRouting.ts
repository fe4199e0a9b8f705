import type { LatLon } from '@scoring';

import type { ApiClient } from '@/services/api/ApiClient';

import type { RoutingService } from './RoutingService';

/** Omits properties such as `label`, which the server rejects. */
function pickPosition({ lat, lon }: LatLon): LatLon {
  return { lat, lon };
}

export function createApiRouting(api: ApiClient): RoutingService {
  return {
    async searchPlaces(text, near) {
      // Proxies may log URLs, so `near` is rounded to 0.01° (about 1 km).
      const area = near && {
        lat: Number(near.lat.toFixed(2)),
        lon: Number(near.lon.toFixed(2)),
      };
      const { places } = await api.request('get', '/places', {
        query: { query: text, ...area },
      });
      return places;
    },
    async getRoutes(origin, destination) {
      const { routes } = await api.request('post', '/routes', {
        body: {
          origin: pickPosition(origin),
          destination: pickPosition(destination),
        },
      });
      return routes;
    },
  };
}
