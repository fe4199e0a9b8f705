export {
  expandBounds,
  getBounds,
  getBoundsCenter,
  getPolygonBounds,
  hasOverlap,
  isInBounds,
} from './bounds';
export {
  getCoveredLengthM,
  getRegionOutline,
  isPointCovered,
} from './coverage';
export {
  getCrashCount,
  getCrashesPerYear,
  getHotspotWeight,
  getRiskBand,
  getTotalWeight,
  MAX_LOW_SCORE,
  MAX_MODERATE_SCORE,
  MAX_SCORE,
  SEVERITY_WEIGHTS,
} from './formula';
export {
  convertPosition,
  createVertex,
  getAxisAngleDeg,
  getBearingDeg,
  getChordLengthM,
  getDestinationPoint,
  getDistanceM,
  getMetersPerLonDegree,
  getTurnDeg,
  interpolatePoint,
  METERS_PER_DEGREE,
  METERS_PER_KM,
  RADIANS_PER_DEGREE,
} from './geodesy';
export {
  findMatchingHotspots,
  listDistinctPasses,
  listHeaviestPasses,
  MATCH_RADIUS_M,
  MAX_AXIS_ANGLE_DEG,
} from './matching';
export { MOTORWAY_SPEED_MPS } from './motorwayInference';
export {
  findLastIndexAtOffset,
  getPathLengthM,
  getPointAtOffset,
  listPointOffsetsM,
  measurePath,
  projectOntoPath,
  projectOntoSegment,
  slicePath,
  type MeasuredPath,
} from './path';
export { PATTERN_KINDS, type PatternKind } from './patternKinds';
export { rescoreTrack } from './rescoreTrack';
export {
  findSaferChoiceIndex,
  isCoverageInsufficient,
  MIN_COVERED_SHARE,
  MIN_SCORED_LENGTH_M,
  scorePlannedRoute,
  scoreRoute,
  SCORING_VERSION,
} from './routeScore';
export { getCellId, listCellIdsAlong, listCellIdsIn } from './storageCells';
export { MAX_PATH_LENGTH_M } from './subdivision';
export { buildTrackPath, scoreTrack, type TrackPath } from './track';
export type * from './types';
export { listWindowExposures } from './windows';
