import { HotspotCache } from './HotspotCache';
import type { HotspotDependencies } from './HotspotDownloader';

export interface HotspotServices {
  hotspotCache: HotspotCache;
}

export function createHotspotServices(
  dependencies: HotspotDependencies,
): HotspotServices {
  return { hotspotCache: new HotspotCache(dependencies) };
}
