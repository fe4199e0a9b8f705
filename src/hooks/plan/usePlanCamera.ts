import { useEffect, useMemo, useState } from 'react';

import { decodePolyline } from '@rules/polyline';
import type { LatLon } from '@scoring';

import { getDialect } from '@/i18n';
import type { MapCamera } from '@/platform/map';
import {
  listWaypoints,
  type RouteSearchResult,
} from '@/services/planning/RouteSearch';
import { useGetDeviceLocationQuery } from '@/store/endpoints/plan';
import { useGetRecorderStatusQuery } from '@/store/endpoints/recording';
import { useAppSelector } from '@/store/hooks';
import { createFitCamera } from '@/utils/createFitCamera';

const NEIGHBORHOOD_SPAN_M = 3500;
const GREAT_BRITAIN: MapCamera = {
  kind: 'fit',
  bounds: { south: 50, west: -6.5, north: 58.7, east: 1.8 },
};
const UNITED_STATES: MapCamera = {
  kind: 'fit',
  bounds: { south: 25, west: -124.5, north: 49, east: -67 },
};

function createCamera(
  result: RouteSearchResult | null,
  position: LatLon | null,
): MapCamera {
  if (result)
    return createFitCamera([
      ...listWaypoints(result),
      ...result.routes.flatMap(({ polyline }) => decodePolyline(polyline)),
    ]);
  if (position)
    return { kind: 'center', center: position, spanM: NEIGHBORHOOD_SPAN_M };
  return getDialect() === 'en-GB' ? GREAT_BRITAIN : UNITED_STATES;
}

interface PlanCamera {
  camera: MapCamera;
  position: LatLon | null;
  /**
   * `resetCamera` fits the map to the routes, or centers the map on `position` when there are no
   * routes.
   */
  resetCamera: () => void;
}

export function usePlanCamera(): PlanCamera {
  const result = useAppSelector((state) => state.routeSearch.result);
  const { data, refetch } = useGetDeviceLocationQuery();
  const position = data?.position ?? null;
  const followedPosition = result ? null : position;
  const [resetCount, setResetCount] = useState(0);
  // The map moves when `camera` changes identity; `resetCount` forces a new object.
  const camera = useMemo(
    () => ({ ...createCamera(result, followedPosition), resetCount }),
    [result, followedPosition, resetCount],
  );

  const { isRecording } = useGetRecorderStatusQuery(undefined, {
    selectFromResult: ({ data: status }) => ({
      isRecording: Boolean(status?.drive),
    }),
  });
  // `position` is outdated after a drive, so it is requested again when recording ends.
  useEffect(() => {
    if (!isRecording) void refetch();
  }, [isRecording, refetch]);

  function resetCamera(): void {
    setResetCount(resetCount + 1);
    if (!result) void refetch();
  }

  return { camera, position, resetCamera };
}
