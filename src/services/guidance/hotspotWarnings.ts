import type { Hotspot } from '@scoring';

import type { CarMotion } from './carMotion';
import type { HotspotAhead } from './hotspotsAhead';

const MIN_WARNING_INTERVAL_MS = 120_000;
const MIN_REPEAT_INTERVAL_MS = 600_000;
const MIN_WARNING_SPEED_MPS = 4;
/**
 * `LEAD_TIME_S` holds the target mean and the minimum of the time from a warning to its hotspot.
 */
const LEAD_TIME_S = { mean: 10, min: 4 };
/**
 * Without a route, a deceleration above `MAX_BRAKING_MPS2` often precedes a turn, so the hotspot
 * may not be passed.
 */
const MAX_BRAKING_MPS2 = 0.8;

export interface LastWarning {
  hotspotId: string;
  ts: number;
}

interface WarningContext {
  hotspotsAhead: HotspotAhead[];
  motion: CarMotion;
  isOnRoute: boolean;
  now: number;
}

/**
 * Returns the hotspot with the highest `weight` for which a warning is due, subject to the rate
 * limits.
 */
export function selectHotspotWarning(
  lastWarning: LastWarning | null,
  { hotspotsAhead, motion, isOnRoute, now }: WarningContext,
): Hotspot | null {
  const elapsedMs = lastWarning ? Math.abs(now - lastWarning.ts) : Infinity;
  if (
    elapsedMs < MIN_WARNING_INTERVAL_MS ||
    motion.speedMps < MIN_WARNING_SPEED_MPS
  )
    return null;
  if (!isOnRoute && motion.accelerationMps2 < -MAX_BRAKING_MPS2) return null;

  // The lead time range up to `maxLeadTimeS` must span at least `fixIntervalS`, or consecutive
  // fixes could skip the range.
  const maxLeadTimeS = Math.max(
    LEAD_TIME_S.mean + motion.fixIntervalS / 2,
    LEAD_TIME_S.min + motion.fixIntervalS,
  );
  const [heaviest] = hotspotsAhead
    .filter(({ hotspot, distanceM }) => {
      const leadTimeS = distanceM / motion.speedMps;
      const isRepeat =
        hotspot.id === lastWarning?.hotspotId &&
        elapsedMs < MIN_REPEAT_INTERVAL_MS;
      return (
        !isRepeat && leadTimeS >= LEAD_TIME_S.min && leadTimeS <= maxLeadTimeS
      );
    })
    .sort((first, second) => second.hotspot.weight - first.hotspot.weight);
  return heaviest?.hotspot ?? null;
}
