import { createRouteOption } from '@dev/fakeRouting';
import { GpsTrace } from '@dev/simulator/GpsTrace';
import { getDistanceM, getTurnDeg, type LatLon } from '@scoring';
import {
  createRoute,
  TEST_ORIGIN,
  TEST_START_TIME,
} from '@scoring/testing/builders';

import type { LocationFix } from '@/platform/recording';

import {
  advanceGuidance,
  INITIAL_GUIDANCE_STATE,
  type Announcement,
  type GuidanceContext,
  type GuidanceState,
} from '../advanceGuidance';
import { createPlanFromRoute, type DrivePlan } from '../DrivePlan';
import { buildGuidedRoute, type Maneuver } from '../GuidedRoute';

/** The overrides of a `Leg` apply to its first maneuver; null omits that maneuver. */
export type Leg = [
  bearingDeg: number,
  lengthM: number,
  overrides?: Partial<Maneuver> | null,
];

export function listLegPoints(legs: Leg[], origin = TEST_ORIGIN): LatLon[] {
  return createRoute(
    legs.map(([bearingDeg, lengthM]) => [bearingDeg, lengthM]),
    origin,
  );
}

/** Names the road of each leg `Road 1`, `Road 2`, and so on. */
export function createDrivePlan(legs: Leg[], origin = TEST_ORIGIN): DrivePlan {
  const points = listLegPoints(legs, origin);
  const maneuvers = legs.flatMap(([bearingDeg, , overrides], shapeIndex) => {
    if (overrides === null) return [];
    const streetName = `Road ${shapeIndex + 1}`;
    const side =
      shapeIndex > 0 && getTurnDeg(legs[shapeIndex - 1][0], bearingDeg) < 0
        ? 'left'
        : 'right';
    const instruction =
      shapeIndex === 0
        ? `Drive on ${streetName}.`
        : `Turn ${side} onto ${streetName}.`;
    const distanceM = getDistanceM(points[shapeIndex], points[shapeIndex + 1]);
    return {
      type: shapeIndex === 0 ? 'depart' : side,
      instruction,
      streetName,
      distanceM,
      shapeIndex,
      ...overrides,
    } as const;
  });
  const arrival = {
    type: 'arrive',
    instruction: 'You have arrived.',
    distanceM: 0,
    shapeIndex: legs.length,
  } as const;
  return createPlanFromRoute(
    createRouteOption(points, { maneuvers: [...maneuvers, arrival] }),
  );
}

/** Creates one fix per second: one while parked at `TEST_ORIGIN`, then along `legs` at `speedKmh`. */
export function createFixes(legs: Leg[], speedKmh = 36): LocationFix[] {
  return new GpsTrace(TEST_ORIGIN, TEST_START_TIME - 1000)
    .stayParked(1)
    .followPath(listLegPoints(legs), speedKmh).fixes;
}

/** Runs `advanceGuidance` for each of `fixes`; `states` has the state after each one. */
export function runGuidance(
  plan: DrivePlan | null,
  fixes: LocationFix[],
  overrides: Partial<GuidanceContext> = {},
): { states: GuidanceState[]; announcements: Announcement[] } {
  const route = plan && buildGuidedRoute(plan);
  const context = {
    route,
    hotspots: [],
    units: 'kilometres',
    isOnline: true,
    isWarningEnabled: true,
    ...overrides,
  } as const;
  const states: GuidanceState[] = [];
  const announcements: Announcement[] = [];
  for (const fix of fixes) {
    const step = advanceGuidance(
      states.at(-1) ?? INITIAL_GUIDANCE_STATE,
      [fix],
      { ...context, now: fix.ts },
    );
    states.push(step.state);
    if (step.announcement) announcements.push(step.announcement);
  }
  return { states, announcements };
}
