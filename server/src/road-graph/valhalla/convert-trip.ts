import type { Dialect } from '@rules/dialects';
import { decodePolyline } from '@rules/polyline';
import { getDistanceM, type LatLon, METERS_PER_KM } from '@scoring';
import {
  listWaypoints,
  type Maneuver,
  type ManeuverType,
  type NarratedRoute,
  type RouteLeg,
  type RouteQuery,
} from '../road-route';
import { localizeNarration, removeNextCue } from './narration';

const METERS_PER_UNIT = { kilometers: METERS_PER_KM, miles: 1609.344 };

/**
 * `MANEUVER_TYPE_NUMBERS` maps each `ManeuverType` to Valhalla's type numbers. An unlisted number
 * maps to `straight`.
 */
const MANEUVER_TYPE_NUMBERS: [ManeuverType, number[]][] = [
  ['depart', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slightRight', [9, 18]],
  ['right', [10]],
  ['sharpRight', [11]],
  ['uTurn', [12, 13]],
  ['sharpLeft', [14]],
  ['left', [15]],
  ['slightLeft', [16, 19]],
  ['exitRight', [20]],
  ['exitLeft', [21]],
  ['keepRight', [23]],
  ['keepLeft', [24]],
  ['merge', [25, 37, 38]],
  ['roundabout', [26]],
  ['roundaboutExit', [27]],
  ['ferry', [28]],
];

interface ValhallaSummary {
  /** `length` is in the `units` of the trip. */
  length: number;
  /** `time` is the duration at the speeds that the search used. */
  time: number;
  /** `time_plain` is the duration at the base speeds, and is null when recosting fails. */
  time_plain: number | null;
}

interface ValhallaManeuver extends ValhallaSummary {
  type: number;
  instruction: string;
  verbal_transition_alert_instruction?: string;
  verbal_pre_transition_instruction?: string;
  verbal_post_transition_instruction?: string;
  verbal_multi_cue?: boolean;
  street_names?: string[];
  begin_street_names?: string[];
  sign?: Partial<
    Record<'exit_branch_elements' | 'exit_toward_elements', { text: string }[]>
  >;
  roundabout_exit_count?: number;
  begin_shape_index: number;
}

export interface ValhallaTrip {
  legs: {
    shape: string;
    maneuvers: ValhallaManeuver[];
    summary: ValhallaSummary;
  }[];
  units: keyof typeof METERS_PER_UNIT;
}

interface LegContext {
  /** `shapeOffset` is the index of the leg's first point in the route's `points`. */
  shapeOffset: number;
  isLastLeg: boolean;
  language: Dialect | undefined;
  units: ValhallaTrip['units'];
}

/** Joins the legs of `trip` into one route, in which consecutive legs share a point. */
export function convertTrip(
  trip: ValhallaTrip,
  query: RouteQuery,
): NarratedRoute {
  const waypoints = listWaypoints(query);
  let points: LatLon[] = [];
  const legs: RouteLeg[] = [];
  const maneuvers: Maneuver[] = [];
  for (const [legIndex, leg] of trip.legs.entries()) {
    const shapeOffset = Math.max(0, points.length - 1);
    const context = {
      shapeOffset,
      isLastLeg: legIndex === trip.legs.length - 1,
      language: query.language,
      units: trip.units,
    };
    points = points.slice(0, shapeOffset).concat(decodePolyline(leg.shape));
    for (const maneuver of leg.maneuvers)
      maneuvers.push(convertManeuver(maneuver, context));
    const endShapeIndex = points.length - 1;
    legs.push({
      endShapeIndex,
      ...convertSummary(leg.summary, trip.units),
      gapM: Math.round(
        getDistanceM(points[endShapeIndex], waypoints[legIndex + 1]),
      ),
    });
  }
  return {
    points,
    distanceM: legs.reduce((sum, { distanceM }) => sum + distanceM, 0),
    durationS: legs.reduce((sum, { durationS }) => sum + durationS, 0),
    legs,
    maneuvers,
  };
}

function convertManeuver(
  maneuver: ValhallaManeuver,
  { shapeOffset, isLastLeg, language, units }: LegContext,
): Maneuver {
  const type = getManeuverType(maneuver.type);
  const isStop = type === 'arrive' && !isLastLeg;
  // Valhalla narrates the end of every leg as "your destination", which `formatText` replaces when
  // `isStop` is true.
  const formatText = (text = ''): string =>
    localizeNarration(
      isStop ? text.replace('destination', 'stop') : text,
      language,
    );
  const verbalInstruction = formatText(
    maneuver.verbal_pre_transition_instruction,
  );
  return {
    type: isStop ? 'stop' : type,
    instruction: formatText(maneuver.instruction),
    verbalAlert:
      formatText(maneuver.verbal_transition_alert_instruction) || null,
    verbalInstruction: maneuver.verbal_multi_cue
      ? removeNextCue(verbalInstruction)
      : verbalInstruction,
    verbalPost: formatText(maneuver.verbal_post_transition_instruction) || null,
    streetName: findStreetName(maneuver),
    roundaboutExit: maneuver.roundabout_exit_count ?? null,
    ...convertSummary(maneuver, units),
    shapeIndex: shapeOffset + maneuver.begin_shape_index,
  };
}

function getManeuverType(typeNumber: number): ManeuverType {
  const entry = MANEUVER_TYPE_NUMBERS.find(([, numbers]) =>
    numbers.includes(typeNumber),
  );
  return entry?.[0] ?? 'straight';
}

function findStreetName(maneuver: ValhallaManeuver): string | null {
  return (
    maneuver.begin_street_names?.[0] ??
    maneuver.street_names?.[0] ??
    maneuver.sign?.exit_branch_elements?.[0].text ??
    maneuver.sign?.exit_toward_elements?.[0].text ??
    null
  );
}

function convertSummary(
  summary: ValhallaSummary,
  units: ValhallaTrip['units'],
): Record<'distanceM' | 'durationS', number> {
  return {
    distanceM: Math.round(summary.length * METERS_PER_UNIT[units]),
    durationS: Math.round(summary.time_plain ?? summary.time),
  };
}
