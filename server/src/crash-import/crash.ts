import {
  type CrashCounts,
  getCrashCount,
  type LatLon,
  type PatternKind,
} from '@scoring';
import type { YearRange } from '../file-import/parse-date';

/** `SEVERITIES` is ordered from most to least severe. */
export const SEVERITIES = ['fatal', 'serious', 'slight'] as const;

export type Severity = (typeof SEVERITIES)[number];

/** `none` is a damage-only crash; `unknown` means that the source does not state whether anyone was injured. */
export const INJURY_LEVELS = [...SEVERITIES, 'none', 'unknown'] as const;

export type InjuryLevel = (typeof INJURY_LEVELS)[number];

/**
 * `PatternFlags` states whether a crash is of each `PatternKind`. A kind is undefined when the
 * files do not record it for that crash.
 */
export type PatternFlags = Partial<Record<PatternKind, boolean>>;

/** `Crash` is an injury crash with valid coordinates. */
export interface Crash extends LatLon {
  severity: Severity;
  patternFlags?: PatternFlags;
}

export interface CrashPeriod extends YearRange {
  /**
   * `periodYears` excludes the years between `firstYear` and `lastYear` that are absent from the
   * files.
   */
  periodYears: number;
}

export function getWorstLevel<Level extends InjuryLevel>(
  a: Level,
  b: Level,
): Level {
  return INJURY_LEVELS.indexOf(a) <= INJURY_LEVELS.indexOf(b) ? a : b;
}

export function countCrashes(hotspots: readonly CrashCounts[]): number {
  return hotspots.reduce((count, hotspot) => count + getCrashCount(hotspot), 0);
}
