import { useState } from 'react';

import type { HotspotPass, LatLon } from '@scoring';

import {
  locateOnPlan,
  PLAN_START,
  slicePlan,
  type PlanGuide,
  type PlannedTurn,
  type PlanProgress,
} from '@/services/recording/planGuide';
import { useGetPlanGuideQuery } from '@/store/endpoints/recording';

/** Exceeds the visible span, and bounds the polyline that is rebuilt for each fix. */
const DRAWN_PLAN_LENGTH_M = 10_000;

export interface PlanGuidance extends PlanProgress {
  guide: PlanGuide;
  nextTurn: PlannedTurn | undefined;
  hotspotsAhead: HotspotPass[];
  pointsAhead: LatLon[];
}

interface Located {
  position: LatLon | null;
  progress: PlanProgress;
}

/** Returns null when the drive has no plan. */
export function usePlanGuidance(position: LatLon | null): PlanGuidance | null {
  const { data: guide } = useGetPlanGuideQuery();
  const [located, setLocated] = useState<Located>({
    position: null,
    progress: PLAN_START,
  });
  if (!guide) return null;

  if (position && position !== located.position) {
    setLocated({
      position,
      progress: locateOnPlan(guide, position, located.progress),
    });
  }
  const isAhead = ({ offsetM }: { offsetM: number }): boolean =>
    offsetM > located.progress.offsetM;
  return {
    ...located.progress,
    guide,
    pointsAhead: slicePlan(
      guide,
      located.progress.offsetM,
      DRAWN_PLAN_LENGTH_M,
    ),
    nextTurn: guide.turns.find(isAhead),
    hotspotsAhead: guide.majorHotspots.filter(isAhead),
  };
}
