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

/** Crash counts by highest injury severity. */
export interface CrashCounts {
  fatal: number;
  serious: number;
  slight: number;
}

/** A kind of crash that is over-represented at a hotspot. */
export interface HotspotPattern {
  kind: PatternKind;
  /** Number of the hotspot's crashes that are of this `kind`. */
  crashCount: number;
  /** Share of this `kind` at the hotspot divided by its share in the whole dataset. */
  shareRatio: number;
}

export interface Hotspot extends LatLon, CrashCounts {
  id: string;
  regionCode: string;
  periodYears: number;
  weight: number;
  roadNames: string[];
  /** Ordered by descending `crashCount`; undefined when the hotspot has none. */
  patterns?: HotspotPattern[];
}

/** GeoJSON MultiPolygon; positions are `[lon, lat]`. */
export interface CoveragePolygon {
  type: 'MultiPolygon';
  coordinates: number[][][][];
}

export interface ScoringRegion {
  regionCode: string;
  eRef: number;
  coveragePolygon: CoveragePolygon;
  /** Any superset of the region's hotspots that lie along the route. */
  hotspots: Hotspot[];
}

export interface TrackPoint extends LatLon {
  /** Unix time in milliseconds. */
  ts: number;
  speedMps: number;
  accuracyM: number;
  bearingDeg: number | null;
}

export interface HotspotPass {
  hotspot: Hotspot;
  /** Distance from the start of the route to the first pass. */
  offsetM: number;
}

export interface TimedHotspotPass extends HotspotPass {
  /** Unix time in milliseconds. */
  passedAt: number;
}

/** A part of a path, as distances from its start. */
export interface PathRange {
  startM: number;
  endM: number;
}

export interface RiskStretch extends PathRange {
  roadName: string | null;
}

export type UnscoredReason = 'tooShort' | 'outsideCoverage' | 'mostlyGaps';

interface RouteMeasures {
  distanceM: number;
  /** Share of the length, 0 to 1, that lies inside a coverage polygon. */
  coveredShare: number;
}

export interface ScoredRoute extends RouteMeasures {
  status: 'scored';
  score: number;
  band: RiskBand;
  /** The region with the longest share of the route. */
  regionCode: string;
  /** The reference exposure of `regionCode`. */
  eRef: number;
  totalWeight: number;
  /** Hotspot weight per kilometer. */
  exposure: number;
  /** The score before rounding and capping, divided by 100. */
  relativeExposure: number;
  /** Ordered by `offsetM`. */
  passes: HotspotPass[];
  stretches: RiskStretch[];
  /** Relative exposure of each equal-length section, from start to end. */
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

export type TrackScore = ScoredTrack | UnscoredRoute;
