import type { PatternKind } from './patternKinds';

export interface LatLon {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export type RiskBand = 'low' | 'moderate' | 'high';

/** `CrashCounts` holds the crash counts by highest injury severity. */
export interface CrashCounts {
  fatal: number;
  serious: number;
  slight: number;
}

/** `HotspotPattern` is a kind of crash that is over-represented at a hotspot. */
export interface HotspotPattern {
  kind: PatternKind;
  /** `crashCount` is the number of the hotspot's crashes that are of this `kind`. */
  crashCount: number;
  /**
   * `shareRatio` is the share of this `kind` at the hotspot divided by its share in the whole
   * dataset.
   */
  shareRatio: number;
}

export interface Hotspot extends LatLon, CrashCounts {
  id: string;
  regionCode: string;
  periodYears: number;
  weight: number;
  roadNames: string[];
  /**
   * `patterns` is ordered by descending `crashCount`, and is undefined when the hotspot has no
   * pattern.
   */
  patterns?: HotspotPattern[];
  /**
   * `motorwayAxisDeg` is the bearing, 0 to 179, of the motorway that the hotspot's street runs
   * under, over or beside, if any. A drive along that motorway does not pass the hotspot.
   */
  motorwayAxisDeg?: number;
}

/** `CoveragePolygon` is a GeoJSON MultiPolygon, whose positions are `[lon, lat]`. */
export interface CoveragePolygon {
  type: 'MultiPolygon';
  coordinates: number[][][][];
}

/**
 * `OmittedMotorways` holds the motorways of a dataset that has no motorway crashes. Positions are
 * `[lon, lat]`.
 */
export interface OmittedMotorways {
  /** `outline` is the `coveragePolygon` before the motorway corridors were subtracted. */
  outline: CoveragePolygon;
  /** `lines` holds the carriageways and slip roads, each in its direction of travel. */
  lines: number[][][];
  /** `entrances` holds the positions at which a vehicle can enter `lines`. */
  entrances: number[][];
  /** `exits` holds the positions at which a vehicle can leave `lines`. */
  exits: number[][];
}

export interface RegionArea {
  coveragePolygon: CoveragePolygon;
  /**
   * Without `omittedMotorways`, a street inside a motorway corridor of `coveragePolygon` is
   * uncovered.
   */
  omittedMotorways?: OmittedMotorways | null;
}

export interface ScoringRegion extends RegionArea {
  regionCode: string;
  eRef: number;
  /** `hotspots` can be any superset of the region's hotspots that lie along the route. */
  hotspots: Hotspot[];
}

export interface TrackPoint extends LatLon {
  /** `ts` is Unix time in milliseconds. */
  ts: number;
  speedMps: number;
  accuracyM: number;
  bearingDeg: number | null;
}

export interface HotspotPass {
  hotspot: Hotspot;
  /** `offsetM` is the distance from the start of the route to the closest approach of this pass. */
  offsetM: number;
}

interface TimedHotspotPass extends HotspotPass {
  /** `passedAt` is Unix time in milliseconds. */
  passedAt: number;
}

/** `PathRange` is a part of a path, as distances from its start. */
export interface PathRange {
  startM: number;
  endM: number;
}

/** `IndexRange` is a part of a path, as indexes of its points. */
export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

export interface RiskStretch extends PathRange {
  roadName: string | null;
}

export type UnscoredReason =
  'tooShort' | 'outsideCoverage' | 'omittedMotorway' | 'mostlyGaps';

interface RouteMeasures {
  distanceM: number;
  /** `coveredShare` is the share of the length, 0 to 1, for which crash data exists. */
  coveredShare: number;
  /** `motorwayShare` is the share of the length, 0 to 1, on motorways that the crash data omits. */
  motorwayShare: number;
  /** `passes` holds one entry per pass, ordered by `offsetM`; a hotspot can repeat. */
  passes: HotspotPass[];
  stretches: RiskStretch[];
}

export interface ScoredRoute extends RouteMeasures {
  status: 'scored';
  score: number;
  band: RiskBand;
  /** `regionCode` is the region with the longest share of the route. */
  regionCode: string;
  /** `eRef` is the reference exposure of `regionCode`. */
  eRef: number;
  totalWeight: number;
  /** `exposure` is the hotspot weight per kilometer. */
  exposure: number;
  /** `relativeExposure` is the score before rounding and capping, divided by 100. */
  relativeExposure: number;
  /** `profile` holds the relative exposure of each equal-length section, from start to end. */
  profile: number[];
}

export interface UnscoredRoute extends RouteMeasures {
  status: 'unscored';
  reason: UnscoredReason;
}

export type RouteScore = ScoredRoute | UnscoredRoute;

export interface ScoredTrack extends ScoredRoute {
  passes: TimedHotspotPass[];
}

interface UnscoredTrack extends UnscoredRoute {
  passes: TimedHotspotPass[];
}

export type TrackScore = ScoredTrack | UnscoredTrack;
