import { useEffect, useMemo, useState } from 'react';

import { decodePolyline } from '@rules/polyline';
import type { LatLon } from '@scoring';

import { createFitCamera } from '@/utils/createFitCamera';
import { useServices } from '@/hooks/common/useServices';
import type { MapCamera } from '@/platform/map';
import type { RouteSearchResult } from '@/services/planning/RouteSearch';
import { useGetDeviceLocationQuery } from '@/store/endpoints/plan';
import { useGetRecorderStatusQuery } from '@/store/endpoints/recording';

const NEIGHBOURHOOD_SPAN_M = 3500;
const GREAT_BRITAIN: MapCamera = {
  kind: 'fit',
  bounds: { south: 50, west: -6.5, north: 58.7, east: 1.8 },
};
const UNITED_STATES: MapCamera = {
  kind: 'fit',
  bounds: { south: 25, west: -124.5, north: 49, east: -67 },
};

function createCamera(
  plan: RouteSearchResult | null,
  position: LatLon | null,
  locale: string,
): MapCamera {
  if (plan)
    return createFitCamera([
      plan.origin,
      plan.destination,
      ...plan.routes.flatMap(({ polyline }) => decodePolyline(polyline)),
    ]);
  if (position)
    return { kind: 'center', center: position, spanM: NEIGHBOURHOOD_SPAN_M };
  return locale.endsWith('-GB') ? GREAT_BRITAIN : UNITED_STATES;
}

interface PlanCamera {
  camera: MapCamera;
  position: LatLon | null;
  /** Returns the map to the routes or, without any, to the phone's position. */
  resetCamera: () => void;
}

export function usePlanCamera(plan: RouteSearchResult | null): PlanCamera {
  const { locale } = useServices().deviceInfo;
  const { data, refetch } = useGetDeviceLocationQuery();
  const position = data?.position ?? null;
  const followedPosition = plan ? null : position;
  const [resetCount, setResetCount] = useState(0);
  // The map moves when the camera's identity changes, which `resetCount` forces.
  const camera = useMemo(
    () => ({ ...createCamera(plan, followedPosition, locale), resetCount }),
    [plan, followedPosition, locale, resetCount],
  );

  const { isRecording } = useGetRecorderStatusQuery(undefined, {
    selectFromResult: (result) => ({
      isRecording: Boolean(result.data?.drive),
    }),
  });
  // A drive ends away from the position that the map last showed.
  useEffect(() => {
    if (!isRecording) void refetch();
  }, [isRecording, refetch]);

  function resetCamera(): void {
    setResetCount(resetCount + 1);
    if (!plan) void refetch();
  }

  return { camera, position, resetCamera };
}
