import { decodePolyline } from '@rules/polyline';
import { scorePlannedRoute, type RouteScore } from '@scoring';

import type { HotspotCache } from '@/services/hotspots/HotspotCache';

import type { RouteOption } from './RoutingService';

/**
 * Makes no network request. Resolves to null when a region of any of `routes` is not in
 * `hotspotCache`.
 */
export async function scoreRouteOptions(
  hotspotCache: HotspotCache,
  routes: RouteOption[],
): Promise<RouteScore[] | null> {
  const scores: RouteScore[] = [];
  for (const { polyline, motorwayRanges } of routes) {
    const points = decodePolyline(polyline);
    const cached = await hotspotCache.loadRegionsAlong(points);
    if (cached.status === 'missing') return null;
    scores.push(scorePlannedRoute(points, cached.regions, motorwayRanges));
  }
  return scores;
}

export async function downloadRouteRegions(
  hotspotCache: HotspotCache,
  routes: RouteOption[],
): Promise<void> {
  for (const { polyline } of routes)
    await hotspotCache.downloadRegionsAlong(decodePolyline(polyline));
}
