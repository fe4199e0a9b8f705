import type {
  UserValueKey,
  UserValueStore,
} from '@/services/session/UserValueStore';

import {
  INITIAL_GUIDANCE_STATE,
  restartOnRoute,
  type GuidanceState,
} from './advanceGuidance';
import type { DrivePlan } from './DrivePlan';
import { buildGuidedRoute, type GuidedRoute } from './GuidedRoute';

interface StoredSession {
  driveId: string;
  /** `planKey` identifies the plan to which `state.progress` refers. */
  planKey: string | null;
  state: GuidanceState;
}

export interface Session extends StoredSession {
  route: GuidedRoute | null;
  isRerouting: boolean;
}

const SESSION_KEY: UserValueKey<StoredSession | null> = {
  name: 'guidanceSession',
  defaultValue: null,
};

/** Loads the session without its `route`, which the caller sets through `setPlan`. */
export async function loadSession(
  userValues: UserValueStore,
  driveId: string,
): Promise<Session> {
  const stored = await userValues.getValue(SESSION_KEY);
  const { planKey, state } =
    stored?.driveId === driveId
      ? stored
      : { planKey: null, state: INITIAL_GUIDANCE_STATE };
  return { driveId, planKey, state, route: null, isRerouting: false };
}

export function saveSession(
  userValues: UserValueStore,
  { driveId, planKey, state }: Session,
): Promise<void> {
  return userValues.setValue(SESSION_KEY, { driveId, planKey, state });
}

/** Resolves to false when `SESSION_KEY` had no value. */
export async function deleteSession(
  userValues: UserValueStore,
): Promise<boolean> {
  if (!(await userValues.getValue(SESSION_KEY))) return false;
  await userValues.setValue(SESSION_KEY, null);
  return true;
}

function getPlanKey(plan: DrivePlan | null): string | null {
  return (
    plan &&
    [
      plan.route.distanceM,
      plan.route.durationS,
      plan.route.polyline.length,
      plan.route.polyline.slice(0, 24),
    ].join()
  );
}

/** Retains `state.progress` when `planKey` identifies `plan`. */
export function setPlan(session: Session, plan: DrivePlan | null): void {
  if (getPlanKey(plan) !== session.planKey) startPlan(session, plan);
  else session.route ??= plan && buildGuidedRoute(plan);
}

export function startPlan(session: Session, plan: DrivePlan | null): void {
  session.planKey = getPlanKey(plan);
  session.route = plan && buildGuidedRoute(plan);
  session.state = restartOnRoute(session.state, session.route);
}
