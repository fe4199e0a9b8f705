import {
  expandBounds,
  getBounds,
  getDistanceM,
  type Hotspot,
  type LatLon,
} from '@scoring';

import type { ChangeFeed } from '@/services/ChangeFeed';
import type { HotspotCache } from '@/services/hotspots/HotspotCache';

/** `RADIUS_M` exceeds `RELOAD_DISTANCE_M` plus the longest hotspot lookahead. */
const RADIUS_M = 2200;
const RELOAD_DISTANCE_M = 1000;

/**
 * `NearbyHotspots` caches the major hotspots within `RADIUS_M` of the car, so that a fix causes no
 * hotspot query.
 */
export class NearbyHotspots {
  private loaded: { center: LatLon; hotspots: Hotspot[] } | null = null;

  constructor(
    private readonly hotspotCache: HotspotCache,
    changes: ChangeFeed,
  ) {
    changes.subscribe((topic) => {
      if (topic === 'hotspots') this.loaded = null;
    });
  }

  async listAround(center: LatLon): Promise<Hotspot[]> {
    const { loaded } = this;
    if (loaded && getDistanceM(loaded.center, center) < RELOAD_DISTANCE_M)
      return loaded.hotspots;
    const hotspots = await this.hotspotCache.listMajorHotspots(
      expandBounds(getBounds([center]), RADIUS_M),
    );
    this.loaded = { center, hotspots };
    return hotspots;
  }
}
