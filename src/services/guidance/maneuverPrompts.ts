import type { GuidedRoute, RouteManeuver } from './GuidedRoute';

/** `STAGES` holds the prompts of one maneuver, in ascending order of proximity. */
const STAGES = ['none', 'continue', 'early', 'alert', 'final'] as const;
type Stage = (typeof STAGES)[number];

/**
 * `LEAD_TIMES_S` holds the time before a maneuver at which each stage is due, in addition to the
 * fix interval.
 */
const LEAD_TIMES_S = { early: 70, alert: 25, final: 7 };
/** A stage is skipped when the following one is due within `MIN_STAGE_GAP_S`. */
const MIN_STAGE_GAP_S = 8;
/** An unannounced maneuver within `URGENT_LEAD_TIME_S` interrupts the current utterance. */
const URGENT_LEAD_TIME_S = 4.5;
/** A maneuver that follows within `MAX_FOLLOWER_GAP_S` is appended with "then". */
const MAX_FOLLOWER_GAP_S = 10;
/**
 * `followers` includes a second maneuver when it is within `MAX_CLUSTER_LENGTH_M` of the announced
 * maneuver.
 */
const MAX_CLUSTER_LENGTH_M = 60;
/** A prompt with more lead time than `MAX_IMMEDIATE_LEAD_TIME_S` states the distance. */
const MAX_IMMEDIATE_LEAD_TIME_S = 10;

/** A slow or stopped car can accelerate to `MIN_TIMING_SPEED_MPS` before the next fix. */
const MIN_TIMING_SPEED_MPS = 7;
const MIN_TIMING_SPEED_PER_INTERVAL_S = 0.3;
const MIN_EARLY_SPEED_MPS = 18;
const MIN_CONTINUE_DISTANCE_M = 1000;

export interface PromptState {
  maneuverIndex: number;
  /** `stage` is the last stage that was spoken for `maneuverIndex`. */
  stage: Stage;
  /**
   * `announcedIndex` is the highest maneuver index that a final prompt has included; null before
   * the first prompt.
   */
  announcedIndex: number | null;
}

export const INITIAL_PROMPT_STATE: PromptState = {
  maneuverIndex: 0,
  stage: 'none',
  announcedIndex: null,
};

export interface PromptContext {
  route: GuidedRoute;
  maneuverIndex: number;
  offsetM: number;
  speedMps: number;
  fixIntervalS: number;
  isSpeaking: boolean;
}

export type ManeuverPrompt =
  | { kind: 'continue'; distanceM: number }
  | {
      kind: 'turn';
      maneuver: RouteManeuver;
      /** `distanceM` is null when the maneuver is immediate. */
      distanceM: number | null;
      followers: RouteManeuver[];
    };

function isTargetManeuver({ type }: RouteManeuver): boolean {
  return type === 'stop' || type === 'arrive';
}

export function selectManeuverPrompt(
  previous: PromptState,
  context: PromptContext,
): { state: PromptState; prompt: ManeuverPrompt } | null {
  const { route, maneuverIndex, offsetM, fixIntervalS } = context;
  if (maneuverIndex < previous.maneuverIndex) return null;
  const spokenStage =
    maneuverIndex === previous.maneuverIndex ? previous.stage : 'none';
  const stage = getDueStage(context, previous.announcedIndex === null);
  if (STAGES.indexOf(stage) <= STAGES.indexOf(spokenStage)) return null;

  const maneuver = route.maneuvers[maneuverIndex];
  const announcedIndex = previous.announcedIndex ?? -1;
  const isRepeat = announcedIndex >= maneuverIndex;
  const leadTimeS = getLeadTimeS(context, maneuverIndex);
  const isUrgent =
    getLeadTimeS(context, Math.max(maneuverIndex, announcedIndex + 1)) <=
    URGENT_LEAD_TIME_S + fixIntervalS;
  if (isTargetManeuver(maneuver) && (isRepeat || spokenStage === 'alert'))
    return null;
  if (isRepeat && (stage !== 'final' || (leadTimeS < 1 && !isUrgent)))
    return null;
  if (context.isSpeaking && !isUrgent) return null;

  const distanceM = maneuver.offsetM - offsetM;
  const isFinal = stage === 'final';
  const followers = isFinal ? listFollowers(context) : [];
  const isImmediate =
    isFinal &&
    leadTimeS <= MAX_IMMEDIATE_LEAD_TIME_S &&
    !isTargetManeuver(maneuver);
  return {
    state: {
      maneuverIndex,
      stage,
      announcedIndex: isFinal
        ? maneuverIndex + followers.length
        : announcedIndex,
    },
    prompt:
      stage === 'continue'
        ? { kind: 'continue', distanceM }
        : {
            kind: 'turn',
            maneuver,
            distanceM: isImmediate ? null : distanceM,
            followers,
          },
  };
}

/**
 * Returns the time until the `final` stage of the next prompt, which a hotspot warning must not
 * overlap.
 */
export function getTimeToFinalPromptS(
  state: PromptState,
  context: PromptContext,
): number {
  const { maneuverIndex, fixIntervalS } = context;
  const isSpoken =
    state.maneuverIndex === maneuverIndex && state.stage === 'final';
  return (
    getLeadTimeS(context, maneuverIndex + Number(isSpoken)) -
    LEAD_TIMES_S.final -
    fixIntervalS
  );
}

/**
 * Always returns a due stage when `isFirstPrompt` is true, so that a new route is announced
 * immediately.
 */
function getDueStage(context: PromptContext, isFirstPrompt: boolean): Stage {
  const { route, maneuverIndex, offsetM, speedMps, fixIntervalS } = context;
  const leadTimeS = getLeadTimeS(context, maneuverIndex) - fixIntervalS;
  const { early, alert, final } = LEAD_TIMES_S;
  const isFar =
    route.maneuvers[maneuverIndex].offsetM - offsetM >= MIN_CONTINUE_DISTANCE_M;

  if (leadTimeS <= final) return 'final';
  if (leadTimeS <= alert)
    return isFirstPrompt || leadTimeS > final + MIN_STAGE_GAP_S
      ? 'alert'
      : 'none';
  if (isFar && leadTimeS > early + MIN_STAGE_GAP_S) return 'continue';
  if (isFirstPrompt)
    return leadTimeS > alert + MIN_STAGE_GAP_S ? 'early' : 'alert';
  const isEarlyDue =
    speedMps >= MIN_EARLY_SPEED_MPS &&
    leadTimeS <= early &&
    leadTimeS > alert + MIN_STAGE_GAP_S;
  return isEarlyDue ? 'early' : 'none';
}

function getTimingSpeedMps({ speedMps, fixIntervalS }: PromptContext): number {
  return Math.max(
    speedMps,
    MIN_TIMING_SPEED_MPS + MIN_TIMING_SPEED_PER_INTERVAL_S * (fixIntervalS - 1),
  );
}

/** Returns Infinity for an `index` beyond the last maneuver. */
function getLeadTimeS(context: PromptContext, index: number): number {
  const maneuverOffsetM = context.route.maneuvers[index]?.offsetM ?? Infinity;
  return (maneuverOffsetM - context.offsetM) / getTimingSpeedMps(context);
}

function listFollowers(context: PromptContext): RouteManeuver[] {
  const { route, maneuverIndex, fixIntervalS } = context;
  const [maneuver, first, second] = route.maneuvers.slice(
    maneuverIndex,
    maneuverIndex + 3,
  );
  const maxGapM =
    getTimingSpeedMps(context) * (MAX_FOLLOWER_GAP_S + fixIntervalS - 1);
  if (
    isTargetManeuver(maneuver) ||
    first.offsetM - maneuver.endOffsetM > maxGapM
  )
    return [];
  const isCluster =
    !isTargetManeuver(first) &&
    second.offsetM - maneuver.endOffsetM <= MAX_CLUSTER_LENGTH_M;
  return isCluster ? [first, second] : [first];
}
