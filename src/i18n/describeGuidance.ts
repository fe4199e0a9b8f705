import { enUS } from 'date-fns/locale/en-US';

import type { DistanceUnits } from '@rules/account';
import { METERS_PER_KM, type Hotspot } from '@scoring';

import type { Maneuver, RouteTarget } from '@/services/guidance/GuidedRoute';
import type { ManeuverPrompt } from '@/services/guidance/maneuverPrompts';

import { i18n } from '.';
import { getShortUnit, METERS_PER_MILE, SHORT_UNITS } from './createFormatter';

/** A spoken distance below `limitM` uses the short unit, rounded to a multiple of `step`. */
const SPOKEN_SHORT_UNITS = {
  feet: { step: 100, limitM: 320 },
  yards: { step: 50, limitM: 340 },
  meters: { step: 50, limitM: 925 },
};
/**
 * A distance of at least `MIN_WHOLE_UNIT_COUNT` miles or kilometers is rounded to an integer
 * instead of a multiple of 0.5.
 */
const MIN_WHOLE_UNIT_COUNT = 3;

const MILE_FRACTIONS = ['quarterMile', 'halfMile', 'threeQuarterMile'] as const;
const DIRECTIONS = ['ahead', 'right', 'behind', 'left'] as const;

function describeSpokenDistance(
  distanceM: number,
  units: DistanceUnits,
): string {
  const shortUnit = getShortUnit(units);
  const { step, limitM } = SPOKEN_SHORT_UNITS[shortUnit];
  if (distanceM < limitM) {
    const stepCount = Math.round(
      distanceM / SHORT_UNITS[shortUnit].lengthM / step,
    );
    return i18n.t(`guidance.speech.${shortUnit}`, {
      count: Math.max(1, stepCount) * step,
    });
  }
  const isMetric = shortUnit === 'meters';
  const value = distanceM / (isMetric ? METERS_PER_KM : METERS_PER_MILE);
  const quarterCount = Math.round(value * 4);
  if (!isMetric && quarterCount < 4) {
    return i18n.t(`guidance.speech.${MILE_FRACTIONS[quarterCount - 1]}`);
  }
  const count =
    value < MIN_WHOLE_UNIT_COUNT
      ? Math.round(value * 2) / 2
      : Math.round(value);
  return i18n.t(`guidance.speech.${isMetric ? 'kilometers' : 'miles'}`, {
    count,
  });
}

/**
 * Returns the spoken text of `prompt`. When `departure` is set, its instruction comes first, and an
 * immediate maneuver is phrased by `describeFollower`.
 */
export function describeManeuverPrompt(
  prompt: ManeuverPrompt,
  units: DistanceUnits,
  departure?: Maneuver,
): string {
  const sentences = departure ? [departure.verbalInstruction] : [];
  if (prompt.kind === 'continue') {
    const distance = describeSpokenDistance(prompt.distanceM, units);
    return [
      ...sentences,
      i18n.t('guidance.speech.continue', { distance }),
    ].join(' ');
  }
  const { maneuver, distanceM, followers } = prompt;
  if (distanceM !== null) {
    sentences.push(
      i18n.t('guidance.speech.inDistance', {
        distance: describeSpokenDistance(distanceM, units),
        instruction: getClause(maneuver),
      }),
    );
  } else {
    sentences.push(
      departure ? describeFollower(maneuver) : maneuver.verbalInstruction,
    );
  }
  return [...sentences, ...followers.map(describeFollower)].join(' ');
}

/** Returns the banner text of `maneuver`, which lies on the leg that ends at `target`. */
export function describeManeuverRoad(
  { type, streetName, roundaboutExit, instruction }: Maneuver,
  target: RouteTarget,
): string {
  if (type === 'stop' || type === 'arrive')
    return target.label ?? i18n.t(`guidance.banner.${type}`);
  const exit =
    roundaboutExit &&
    i18n.t('guidance.banner.roundaboutExit', {
      exit: formatOrdinal(roundaboutExit),
    });
  return (
    [exit, streetName].filter(Boolean).join(' · ') ||
    instruction.replace(/\.$/, '')
  );
}

/** `turnDeg` is clockwise from the car's heading. */
export function describeDirection(turnDeg: number): string {
  return i18n.t(
    `guidance.directions.${DIRECTIONS[(Math.round(turnDeg / 90) + 4) % 4]}`,
  );
}

export function describeRouteDirection(turnDeg: number): string {
  return i18n.t('guidance.speech.routeDirection', {
    direction: describeDirection(turnDeg),
  });
}

/** Describes the most frequent pattern of `hotspot`; null when it has none. */
export function describeWhatToWatch({
  patterns,
  regionCode,
}: Hotspot): string | null {
  const kind = patterns?.[0]?.kind;
  if (!kind) return null;
  const turnKey = regionCode === 'GB' ? 'turnRight' : 'turnLeft';
  return i18n.t(
    `guidance.hotspot.watchFor.${kind === 'turnAcrossTraffic' ? turnKey : kind}`,
  );
}

export function describeHotspotWarning(hotspot: Hotspot): string {
  const warning = i18n.t('guidance.speech.hotspot');
  const advice = describeWhatToWatch(hotspot);
  return advice ? `${warning} ${advice}.` : warning;
}

/**
 * Formats `value` as an ordinal without i18next, whose ordinals need `Intl.PluralRules`, which
 * Hermes lacks.
 */
function formatOrdinal(value: number): string {
  return enUS.localize.ordinalNumber(value);
}

function describeFollower(maneuver: Maneuver): string {
  return i18n.t('guidance.speech.then', { instruction: getClause(maneuver) });
}

/** Returns the short narration of `maneuver` with a lower-case initial. */
function getClause({ type, verbalAlert, verbalInstruction }: Maneuver): string {
  const sentence =
    type === 'stop' || type === 'arrive'
      ? i18n.t(`guidance.speech.${type}`)
      : (verbalAlert ?? verbalInstruction);
  return sentence.charAt(0).toLowerCase() + sentence.slice(1);
}
