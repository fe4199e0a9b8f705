import type { LatLon } from '@scoring';

/** Worst first. */
export const SEVERITIES = ['fatal', 'serious', 'slight'] as const;

export type Severity = (typeof SEVERITIES)[number];

/** `none` is a damage-only crash; `unknown` may or may not have injured anyone. */
export const INJURY_LEVELS = [...SEVERITIES, 'none', 'unknown'] as const;

export type InjuryLevel = (typeof INJURY_LEVELS)[number];

/** A located injury crash. */
export interface Crash extends LatLon {
  severity: Severity;
}

/** Inclusive. */
export interface YearRange {
  firstYear: number;
  lastYear: number;
}

export interface CrashPeriod extends YearRange {
  /** Fewer than the range holds when the files lack a year inside it. */
  periodYears: number;
}

export function getWorstLevel<Level extends InjuryLevel>(
  a: Level,
  b: Level,
): Level {
  return INJURY_LEVELS.indexOf(a) <= INJURY_LEVELS.indexOf(b) ? a : b;
}
