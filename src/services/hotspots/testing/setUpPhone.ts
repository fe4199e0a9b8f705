import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import type { Hotspot } from '@scoring';
import {
  createHotspotNearRoute,
  createRegion,
  createStraightRoute,
} from '@scoring/testing/builders';

import type { VersionedRegion } from '../Dataset';
import type { HotspotCache } from '../HotspotCache';

export const ROUTE = createStraightRoute({ lengthM: 4000 });
export const NEVADA_POINT = { lat: 39.5, lon: -119.8 };

export function createHotspots(count: number, slight = 1): Hotspot[] {
  return Array.from({ length: count }, (_, index) =>
    createHotspotNearRoute(ROUTE, {
      id: `h${index}`,
      alongM: (4000 * index) / count,
      slight,
    }),
  );
}

/** Creates a phone whose server has `US-CA` at `datasetVersion` `v2`, with `pageSize` 2. */
export async function setUpPhone(hotspots = createHotspots(6)) {
  const backend = createTestBackend();
  const { server, clock } = backend;
  server.regions.pageSize = 2;
  server.addRegion(createRegion({ hotspots }));
  const phone = await TestPhone.create(backend);
  return {
    server,
    clock,
    phone,
    cache: phone.services.hotspotCache,
    listPageQueries: () =>
      server.requests
        .filter(({ route }) => route === 'get /hotspots')
        .map(({ query }) => query),
    /** Runs `action` before each request with a `cursor`, and injects the fault that it returns. */
    interceptLaterPages: (action: () => Promise<'offline' | 'none'>) =>
      phone.faults.setRule(({ params }) =>
        params?.cursor ? action() : 'none',
      ),
    countStoredHotspots: async () =>
      (await phone.services.database.selectRows('SELECT 1 FROM hotspots'))
        .length,
  };
}

export async function loadRegion(
  cache: HotspotCache,
): Promise<VersionedRegion> {
  const result = await cache.loadRegionsAlong(ROUTE);
  if (result.status !== 'ready') throw new Error('Expected the status ready');
  return result.regions[0];
}
