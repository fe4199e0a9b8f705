import {
  type Path64,
  type Paths64,
  type Point64,
  ramerDouglasPeuckerPaths,
} from 'clipper2-ts';
import type { CoveragePolygon, OmittedMotorways } from '@scoring';
import type { PolygonPlane } from './polygon-plane';

/**
 * `LINE_TOLERANCE_M` is the simplification tolerance of `OmittedMotorways.lines`, and is less than
 * a lane's width.
 */
const LINE_TOLERANCE_M = 2;

/**
 * Each element of `lines` is an OpenStreetMap way whose points are ordered in the direction of
 * travel.
 */
export function buildOmittedMotorways(
  outline: CoveragePolygon,
  lines: Paths64,
  plane: PolygonPlane,
): OmittedMotorways {
  const reversedLines = lines.map((line) => line.toReversed());
  return {
    outline,
    lines: ramerDouglasPeuckerPaths(lines, LINE_TOLERANCE_M).map((line) =>
      plane.unprojectLine(line),
    ),
    entrances: plane.unprojectLine(listSourcePoints(lines)),
    exits: plane.unprojectLine(listSourcePoints(reversedLines)),
  };
}

/** Returns each first point of `lines` that no element of `lines` leads to. */
function listSourcePoints(lines: Paths64): Path64 {
  const getKey = ({ x, y }: Point64): string => `${x} ${y}`;
  const reachedKeys = new Set(
    lines.flatMap((line) => line.slice(1).map(getKey)),
  );
  return lines
    .map(([first]) => first)
    .filter((point) => !reachedKeys.has(getKey(point)));
}
