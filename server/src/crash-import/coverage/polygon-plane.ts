import {
  booleanOpWithPolyTree,
  ClipType,
  EndType,
  FillRule,
  inflatePaths,
  isPositive,
  JoinType,
  type Path64,
  type Paths64,
  type Point64,
  type PolyPath64,
  PolyTree64,
  ramerDouglasPeuckerPaths,
  union,
} from 'clipper2-ts';
import {
  getMetersPerLonDegree,
  METERS_PER_DEGREE,
  type CoveragePolygon,
  type LatLon,
} from '@scoring';

/**
 * `POSITION_SCALE` rounds to five decimal places, which matches the 1 m resolution of
 * `PolygonPlane`.
 */
const POSITION_SCALE = 1e5;

/**
 * `MITER_LIMIT` limits a miter join to twice the offset. Miter joins add fewer vertices than round
 * joins.
 */
const MITER_LIMIT = 2;

/**
 * `PolygonPlane` is an equirectangular plane in whole meters, for Clipper's integer geometry. Lines
 * that are straight in GeoJSON stay straight in it. Shapes follow the non-zero fill rule.
 */
export class PolygonPlane {
  private readonly metersPerLonDegree: number;

  constructor(referenceLat: number) {
    this.metersPerLonDegree = getMetersPerLonDegree(referenceLat);
  }

  projectPoint({ lat, lon }: LatLon): Point64 {
    return {
      x: Math.round(lon * this.metersPerLonDegree),
      y: Math.round(lat * METERS_PER_DEGREE),
    };
  }

  projectLine(points: readonly LatLon[]): Path64 {
    return points.map((point) => this.projectPoint(point));
  }

  /** Accepts the rings of `coordinates` in either orientation, and merges overlapping polygons. */
  projectPolygon({ coordinates }: CoveragePolygon): Paths64 {
    const rings = coordinates.flatMap((polygon) =>
      polygon.map((ring, ringIndex) => {
        const path = ring.map(([lon, lat]) => this.projectPoint({ lat, lon }));
        return isPositive(path) === (ringIndex === 0) ? path : path.reverse();
      }),
    );
    return union(rings, FillRule.Positive);
  }

  /** Converts `path` to GeoJSON positions. */
  unprojectLine(path: Path64): number[][] {
    return path.map(({ x, y }) =>
      [x / this.metersPerLonDegree, y / METERS_PER_DEGREE].map(
        (degrees) => Math.round(degrees * POSITION_SCALE) / POSITION_SCALE,
      ),
    );
  }

  unprojectShape(shape: Paths64): CoveragePolygon {
    const tree = new PolyTree64();
    booleanOpWithPolyTree(ClipType.Union, shape, null, tree, FillRule.NonZero);
    return { type: 'MultiPolygon', coordinates: this.listPolygons(tree) };
  }

  /**
   * Treats the children of `parent` as shells and their children as holes. A hole can contain
   * further shells.
   */
  private listPolygons(parent: PolyPath64): number[][][][] {
    return listChildren(parent).flatMap((shell) => {
      const holes = listChildren(shell);
      const rings = [shell, ...holes].map((node) =>
        this.unprojectRing(node.polygon ?? []),
      );
      return [rings, ...holes.flatMap((hole) => this.listPolygons(hole))];
    });
  }

  private unprojectRing(path: Path64): number[][] {
    return this.unprojectLine([...path, path[0]]);
  }
}

export function bufferShape(shape: Paths64, distanceM: number): Paths64 {
  return inflatePaths(shape, distanceM, JoinType.Square, EndType.Polygon);
}

export function bufferLines(lines: Paths64, distanceM: number): Paths64 {
  return inflatePaths(
    lines,
    distanceM,
    JoinType.Miter,
    EndType.Square,
    MITER_LIMIT,
  );
}

/**
 * Simplifies `shape` by `toleranceM`, then applies a union to repair crossing edges and collapsed
 * rings.
 */
export function simplifyShape(shape: Paths64, toleranceM: number): Paths64 {
  return union(ramerDouglasPeuckerPaths(shape, toleranceM), FillRule.Positive);
}

function listChildren(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}
