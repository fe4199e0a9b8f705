import type { LatLon } from '@scoring';

import type { ApiClient } from '@/services/api/ApiClient';

import type { RoutingService } from './RoutingService';

/** Leaves out a caller's other fields, such as a place's label. */
function pickPosition({ lat, lon }: LatLon): LatLon {
  return { lat, lon };
}

export function createApiRouting(api: ApiClient): RoutingService {
  return {
    async searchPlaces(text, near) {
      // A URL may reach a proxy's log, so it carries the position to about 1 km only.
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
