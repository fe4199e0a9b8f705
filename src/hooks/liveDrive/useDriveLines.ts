import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import type { LatLon } from '@scoring';

import type { GuidanceView } from '@/services/guidance/guidanceView';
import { sliceRoute } from '@/services/guidance/GuidedRoute';
import {
  useGetGuidedRouteScoreQuery,
  useGetRecentTrackQuery,
} from '@/store/endpoints/guidance';

/**
 * `farAhead` changes once per `CHUNK_LENGTH_M`, so that a long route is not sent to the map for
 * each fix.
 */
const CHUNK_LENGTH_M = 2000;
const DRIVEN_LENGTH_M = 5000;

interface DriveLines {
  driven: LatLon[];
  ahead: LatLon[];
  farAhead: LatLon[];
  /** `score` is the score of the guided route, and determines the line color. */
  score: number | null;
}

export function useDriveLines({
  navigation,
  position,
}: GuidanceView): DriveLines {
  const route = navigation?.route;
  const offsetM = navigation?.offsetM ?? 0;
  const { data: score = null } = useGetGuidedRouteScoreQuery(
    route?.plan.route ?? skipToken,
  );
  const { data: track = [] } = useGetRecentTrackQuery(
    route ? skipToken : undefined,
  );
  const chunkEndM = (Math.floor(offsetM / CHUNK_LENGTH_M) + 2) * CHUNK_LENGTH_M;
  const farAhead = useMemo(
    () =>
      route && chunkEndM < route.path.lengthM
        ? sliceRoute(route, chunkEndM, route.path.lengthM)
        : [],
    [route, chunkEndM],
  );
  if (!route)
    return { driven: [...track, position], ahead: [], farAhead, score: null };
  const splitM = navigation.status === 'arrived' ? route.path.lengthM : offsetM;
  return {
    driven: sliceRoute(route, splitM - DRIVEN_LENGTH_M, splitM),
    ahead:
      splitM < route.path.lengthM ? sliceRoute(route, splitM, chunkEndM) : [],
    farAhead,
    score,
  };
}
