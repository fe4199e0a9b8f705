export { expandBounds, getBounds, getBoundsCenter, hasOverlap } from './bounds';
export { getCoveredLengthM, isPointCovered } from './coverage';
export {
  getHotspotWeight,
  getRiskBand,
  getTotalWeight,
  MAX_LOW_SCORE,
  MAX_MODERATE_SCORE,
  MAX_SCORE,
  SEVERITY_WEIGHTS,
} from './formula';
export {
  getBearingDeg,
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
  listHeaviestPasses,
  MATCH_RADIUS_M,
} from './matching';
export {
  getPathLengthM,
  getPointAtOffset,
  measurePath,
  projectOntoPath,
  slicePath,
  type MeasuredPath,
} from './path';
export { PATTERN_KINDS, type PatternKind } from './patternKinds';
export {
  findSaferChoiceIndex,
  MIN_COVERED_SHARE,
  MIN_SCORED_LENGTH_M,
  scorePlannedRoute,
  scoreRoute,
} from './routeScore';
export { getCellId, listCellIdsAlong, listCellIdsIn } from './storageCells';
export { MAX_PATH_LENGTH_M } from './subdivision';
export { buildTrackPath, scoreTrack, type TrackPath } from './track';
export type * from './types';
export { listWindowExposures } from './windows';
