import { useEffect, useMemo, useState } from 'react';

import type { MapCamera } from '@/platform/map';
import { MIN_DRIVING_SPEED_MPS } from '@/services/guidance/carMotion';
import type { GuidanceView } from '@/services/guidance/guidanceView';
import { sliceRoute } from '@/services/guidance/GuidedRoute';
import { createFitCamera } from '@/utils/createFitCamera';

/** The map's width covers `SPAN_DURATION_S` of travel, within the limits of `SPAN_M`. */
const SPAN_M = { min: 380, max: 1200 };
const SPAN_DURATION_S = 34;
/**
 * While the car is moving, a panned map returns to `follow` after `RECENTER_DELAY_MS` without a
 * gesture.
 */
const RECENTER_DELAY_MS = 12_000;

interface LiveCamera {
  mode: 'follow' | 'overview' | 'panned';
  /** `camera` is null until `view` has a position. */
  camera: MapCamera | null;
  showOverview: () => void;
  recenter: () => void;
  handleGesture: () => void;
}

export function useLiveCamera(view: GuidanceView | null): LiveCamera {
  const [override, setOverride] = useState<{
    mode: 'overview' | 'panned';
    camera: MapCamera;
  } | null>(null);
  const { position, headingDeg, speedMps = 0 } = view ?? {};
  const { lat, lon } = position ?? {};
  const spanM = Math.min(
    SPAN_M.max,
    Math.max(SPAN_M.min, speedMps * SPAN_DURATION_S),
  );
  // Clearing `override` creates a new `camera`, so the map also returns to a stationary car.
  const camera = useMemo<MapCamera | null>(() => {
    if (override) return override.camera;
    if (lat === undefined || lon === undefined) return null;
    return {
      kind: 'follow',
      center: { lat, lon },
      spanM,
      headingDeg: headingDeg ?? 0,
    };
  }, [override, lat, lon, spanM, headingDeg]);

  const isDriving = speedMps >= MIN_DRIVING_SPEED_MPS;
  useEffect(() => {
    if (override?.mode !== 'panned' || !isDriving) return;
    const timer = setTimeout(() => setOverride(null), RECENTER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [override, isDriving]);

  function showOverview(): void {
    if (!view?.navigation) return;
    const { route, offsetM } = view.navigation;
    const points = [
      view.position,
      route.plan.destination,
      ...sliceRoute(route, offsetM, route.path.lengthM),
    ];
    setOverride({ mode: 'overview', camera: createFitCamera(points) });
  }

  return {
    mode: override?.mode ?? 'follow',
    camera,
    showOverview,
    recenter: () => setOverride(null),
    handleGesture: () => {
      if (camera) setOverride({ mode: override?.mode ?? 'panned', camera });
    },
  };
}
