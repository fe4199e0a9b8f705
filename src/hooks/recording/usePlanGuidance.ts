import { useState } from 'react';

import type { HotspotPass, LatLon } from '@scoring';

import {
  locateOnPlan,
  PLAN_START,
  type PlanGuide,
  type PlannedTurn,
  type PlanProgress,
} from '@/services/recording/planGuide';
import { useGetPlanGuideQuery } from '@/store/endpoints/recording';

export interface PlanGuidance extends PlanProgress {
  guide: PlanGuide;
  nextTurn: PlannedTurn | undefined;
  hotspotsAhead: HotspotPass[];
}

interface Located {
  position: LatLon | null;
  progress: PlanProgress;
}

/** Null when the drive has no plan. */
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
    nextTurn: guide.turns.find(isAhead),
    hotspotsAhead: guide.majorHotspots.filter(isAhead),
  };
}
