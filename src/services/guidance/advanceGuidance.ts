import type { DistanceUnits } from '@rules/account';
import type { Hotspot } from '@scoring';

import {
  describeHotspotWarning,
  describeManeuverPrompt,
} from '@/i18n/describeGuidance';
import { i18n } from '@/i18n';
import type { LocationFix } from '@/platform/recording';

import {
  estimateMotion,
  isUsableFix,
  MIN_DRIVING_SPEED_MPS,
  type CarMotion,
} from './carMotion';
import { predictOffsetM, predictPosition } from './extrapolation';
import { findManeuverIndex, type GuidedRoute } from './GuidedRoute';
import {
  listHotspotsInCorridor,
  listHotspotsOnRoute,
  type HotspotAhead,
} from './hotspotsAhead';
import { selectHotspotWarning, type LastWarning } from './hotspotWarnings';
import {
  getTimeToFinalPromptS,
  INITIAL_PROMPT_STATE,
  selectManeuverPrompt,
  type PromptContext,
  type PromptState,
} from './maneuverPrompts';
import {
  findRejoinVector,
  INITIAL_REROUTE_STATE,
  selectOffRouteText,
  type RerouteState,
} from './rerouting';
import {
  INITIAL_PROGRESS,
  trackProgress,
  type RouteProgress,
} from './routeProgress';

/**
 * `SPOKEN_CHARACTERS_PER_S` is the default rate of the system voices, for estimating when an
 * utterance ends.
 */
const SPOKEN_CHARACTERS_PER_S = 15;
const MAX_DEPARTURE_OFFSET_M = 30;

export interface Announcement {
  ts: number;
  kind: 'maneuver' | 'hotspot' | 'offRoute' | 'arrival';
  text: string;
  /** `hotspot` is set only for an announcement of the kind `hotspot`. */
  hotspot?: Hotspot;
}

/** `GuidanceState` is serializable, so that guidance continues after a process restart. */
export interface GuidanceState {
  motion: CarMotion | null;
  progress: RouteProgress;
  prompts: PromptState;
  reroute: RerouteState;
  lastWarning: LastWarning | null;
  speechEndTs: number;
}

export const INITIAL_GUIDANCE_STATE: GuidanceState = {
  motion: null,
  progress: INITIAL_PROGRESS,
  prompts: INITIAL_PROMPT_STATE,
  reroute: INITIAL_REROUTE_STATE,
  lastWarning: null,
  speechEndTs: 0,
};

export interface GuidanceContext {
  now: number;
  route: GuidedRoute | null;
  /** `hotspots` holds the major hotspots around the car. */
  hotspots: readonly Hotspot[];
  units: DistanceUnits;
  isOnline: boolean;
  isWarningEnabled: boolean;
}

interface GuidanceStep {
  state: GuidanceState;
  announcement: Announcement | null;
}

/** Applies `fixes`, and selects at most one announcement. With no `fixes`, it extrapolates to `context.now`. */
export function advanceGuidance(
  previous: GuidanceState,
  fixes: readonly LocationFix[],
  context: GuidanceContext,
): GuidanceStep {
  const { route, now } = context;
  let { motion, progress } = previous;
  for (const fix of fixes) {
    if (!isUsableFix(motion, fix)) continue;
    motion = estimateMotion(motion, fix);
    if (route) progress = trackProgress(route, progress, motion);
  }
  const prompts =
    progress.status === 'onRoute' ? previous.prompts : INITIAL_PROMPT_STATE;
  const reroute = updateRerouteState(
    previous.reroute,
    progress,
    context.isOnline,
  );
  const state = { ...previous, motion, progress, prompts, reroute };
  if (!motion) return { state, announcement: null };
  if (!route) return selectWarning(state, motion, context);

  if (progress.targetIndex > previous.progress.targetIndex) {
    return addAnnouncement(state, {
      ts: now,
      kind: 'arrival',
      text: i18n.t('guidance.speech.arrivedAtStop'),
    });
  }
  if (progress.status === 'arrived' && previous.progress.status !== 'arrived') {
    const text = route.maneuvers[route.maneuvers.length - 1].verbalInstruction;
    return addAnnouncement(state, { ts: now, kind: 'arrival', text });
  }
  if (progress.status === 'approaching' && !previous.motion) {
    return addAnnouncement(state, {
      ts: now,
      kind: 'maneuver',
      text: i18n.t('guidance.speech.approaching'),
    });
  }
  if (progress.status === 'onRoute' && !progress.deviation)
    return selectRouteAnnouncement(state, motion, route, context);
  return progress.status === 'offRoute'
    ? selectOffRouteAnnouncement(state, motion, route, context)
    : { state, announcement: null };
}

/** Resets the parts of `state` that refer to the previous route. */
export function restartOnRoute(
  state: GuidanceState,
  route: GuidedRoute | null,
): GuidanceState {
  const { motion, reroute } = state;
  return {
    ...state,
    progress:
      route && motion
        ? trackProgress(route, INITIAL_PROGRESS, motion)
        : INITIAL_PROGRESS,
    prompts: INITIAL_PROMPT_STATE,
    reroute: { ...INITIAL_REROUTE_STATE, lastRequestTs: reroute.lastRequestTs },
  };
}

function addAnnouncement(
  state: GuidanceState,
  announcement: Announcement,
): GuidanceStep {
  const speechEndTs =
    announcement.ts + 1000 * estimateSpeechDurationS(announcement.text);
  return { state: { ...state, speechEndTs }, announcement };
}

function estimateSpeechDurationS(text: string): number {
  return text.length / SPOKEN_CHARACTERS_PER_S;
}

export function listHotspotsAhead(
  progress: RouteProgress,
  motion: CarMotion,
  context: GuidanceContext,
): HotspotAhead[] {
  const { route, hotspots, now } = context;
  const { position, offsetM } = predictPosition(progress, motion, route, now);
  return route && offsetM !== null
    ? listHotspotsOnRoute(hotspots, motion, route, offsetM)
    : listHotspotsInCorridor(hotspots, motion, position);
}

function selectRouteAnnouncement(
  state: GuidanceState,
  motion: CarMotion,
  route: GuidedRoute,
  context: GuidanceContext,
): GuidanceStep {
  const { now, units } = context;
  const { fixIntervalS } = motion;
  const { progress, prompts } = state;
  const offsetM = predictOffsetM(route, progress, now, fixIntervalS);
  const promptContext: PromptContext = {
    route,
    maneuverIndex: findManeuverIndex(route, offsetM, progress.targetIndex),
    offsetM,
    speedMps: motion.speedMps,
    fixIntervalS,
    isSpeaking: isSpeaking(state, now),
  };
  const selected = selectManeuverPrompt(prompts, promptContext);
  if (!selected)
    return selectWarning(
      state,
      motion,
      context,
      getTimeToFinalPromptS(prompts, promptContext),
    );

  const isDeparting =
    prompts.announcedIndex === null &&
    offsetM < MAX_DEPARTURE_OFFSET_M &&
    motion.speedMps < MIN_DRIVING_SPEED_MPS;
  const departure = isDeparting ? route.targets[0].departure : undefined;
  return addAnnouncement(
    { ...state, prompts: selected.state },
    {
      ts: now,
      kind: 'maneuver',
      text: describeManeuverPrompt(selected.prompt, units, departure),
    },
  );
}

function updateRerouteState(
  state: RerouteState,
  { status }: RouteProgress,
  isOnline: boolean,
): RerouteState {
  if (status !== 'offRoute')
    return { ...state, failure: null, announced: 'nothing' };
  if (!isOnline) return { ...state, failure: 'offline' };
  return state.failure === 'offline' ? { ...state, failure: null } : state;
}

function selectOffRouteAnnouncement(
  state: GuidanceState,
  motion: CarMotion,
  route: GuidedRoute,
  context: GuidanceContext,
): GuidanceStep {
  const selected = selectOffRouteText(state.reroute, () =>
    findRejoinVector(route, state.progress, motion),
  );
  if (!selected) return selectWarning(state, motion, context);
  return addAnnouncement(
    { ...state, reroute: selected.state },
    { ts: context.now, kind: 'offRoute', text: selected.text },
  );
}

/** Selects a hotspot warning that ends within `availableS`. */
function selectWarning(
  state: GuidanceState,
  motion: CarMotion,
  context: GuidanceContext,
  availableS = Infinity,
): GuidanceStep {
  const { now, route, isWarningEnabled } = context;
  const hotspot =
    isWarningEnabled &&
    !isSpeaking(state, now) &&
    selectHotspotWarning(state.lastWarning, {
      hotspotsAhead: listHotspotsAhead(state.progress, motion, context),
      motion,
      isOnRoute: route !== null && state.progress.status === 'onRoute',
      now,
    });
  if (!hotspot) return { state, announcement: null };
  const text = describeHotspotWarning(hotspot);
  if (estimateSpeechDurationS(text) > availableS)
    return { state, announcement: null };
  return addAnnouncement(
    { ...state, lastWarning: { hotspotId: hotspot.id, ts: now } },
    { ts: now, kind: 'hotspot', text, hotspot },
  );
}

function isSpeaking({ speechEndTs }: GuidanceState, now: number): boolean {
  // A `speechEndTs` more than 60 s after `now` indicates a change of the system clock.
  return now < speechEndTs && speechEndTs - now < 60_000;
}
