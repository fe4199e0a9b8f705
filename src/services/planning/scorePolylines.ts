import { decodePolyline } from '@rules/polyline';
import { scorePlannedRoute, type RouteScore } from '@scoring';

import type { HotspotCache } from '@/services/hotspots/HotspotCache';

/** Uses no network. Null until every route can be scored, so that none wins by missing data. */
export async function scorePolylines(
  hotspotCache: HotspotCache,
  polylines: string[],
): Promise<RouteScore[] | null> {
  const scores: RouteScore[] = [];
  for (const points of polylines.map(decodePolyline)) {
    const cached = await hotspotCache.loadRegionsAlong(points);
    if (cached.status === 'missing') return null;
    scores.push(scorePlannedRoute(points, cached.regions));
  }
  return scores;
}

export async function downloadRegionsAlongPolylines(
  hotspotCache: HotspotCache,
  polylines: string[],
): Promise<void> {
  for (const points of polylines.map(decodePolyline))
    await hotspotCache.downloadRegionsAlong(points);
}
