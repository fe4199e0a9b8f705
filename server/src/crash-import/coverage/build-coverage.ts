import { difference, FillRule, intersect, type Paths64 } from 'clipper2-ts';
import type { RegionCode } from '@rules/regions';
import {
  getPolygonBounds,
  isPointCovered,
  type Bounds,
  type LatLon,
  type RegionArea,
} from '@scoring';
import { AREA_SCHEMA } from '../../geometry/geojson-schemas';
import { readJsonFile } from '../../file-import/input-file';
import { parseWithSchema } from '../../file-import/parse-with-schema';
import { buildCrashHull } from './crash-hull';
import {
  type ClassifiedRoad,
  type RoadAnalysis,
  analyzeMotorways,
} from './analyze-motorways';
import { buildOmittedMotorways } from './omitted-motorways';
import { bufferLines, PolygonPlane, simplifyShape } from './polygon-plane';
import { getRegionBoundary } from './region-boundary';
import { assertCrashesSpanRegion } from './region-span';

/**
 * `GET /regions` returns every polygon; one of `MAX_OUTLINE_VERTEX_COUNT` vertices is about 20 kB
 * compressed.
 */
const MAX_OUTLINE_VERTEX_COUNT = 3_000;
const MIN_TOLERANCE_M = 5;

/**
 * `CORRIDOR_HALF_WIDTH_M` is wider than a carriageway with GPS error, and narrower than the
 * distance to a frontage road.
 */
const CORRIDOR_HALF_WIDTH_M = 20;

interface CoverageInput {
  /** `coverage` is `region`, `hull` or the path of a GeoJSON file. */
  coverage: string;
  regionCode: RegionCode;
  crashes: readonly LatLon[];
  /**
   * `includesMotorways` states whether the source format records motorway crashes, and is undefined
   * when that is unknown.
   */
  includesMotorways?: boolean;
  streamRoads: (
    bounds: Bounds,
  ) => AsyncIterable<ClassifiedRoad> | Iterable<ClassifiedRoad>;
}

export type Coverage = RoadAnalysis & RegionArea;

/** Returns the `Coverage` of the crashes, clipped to the region and excluding omitted motorways. */
export async function buildCoverage(input: CoverageInput): Promise<Coverage> {
  const { coverage, crashes, includesMotorways, streamRoads } = input;
  const plane = new PolygonPlane(crashes[Math.floor(crashes.length / 2)].lat);
  const shape = await buildOutline(input, plane);
  const outline = plane.unprojectShape(shape);
  if (!crashes.some((crash) => isPointCovered(crash, outline))) {
    throw new Error(
      `--coverage ${coverage} contains none of the ${crashes.length} crashes`,
    );
  }

  const analysis = await analyzeMotorways({
    crashes,
    roads: streamRoads(getPolygonBounds(outline)),
    area: outline,
    includesMotorways,
  });
  const { motorways } = analysis;
  if (motorways?.inclusion !== 'omitted')
    return { ...analysis, coveragePolygon: outline };

  const lines = motorways.roads.map(({ points }) => plane.projectLine(points));
  const corridors = simplifyShape(
    bufferLines(lines, CORRIDOR_HALF_WIDTH_M),
    MIN_TOLERANCE_M,
  );
  const coveragePolygon = plane.unprojectShape(
    difference(shape, corridors, FillRule.NonZero),
  );
  const omittedMotorways = buildOmittedMotorways(outline, lines, plane);
  return { ...analysis, coveragePolygon, omittedMotorways };
}

async function buildOutline(
  { coverage, regionCode, crashes }: CoverageInput,
  plane: PolygonPlane,
): Promise<Paths64> {
  const boundary = plane.projectPolygon(getRegionBoundary(regionCode));
  if (coverage === 'region') {
    assertCrashesSpanRegion(crashes, regionCode);
    return boundary;
  }
  const area =
    coverage === 'hull'
      ? buildCrashHull(crashes, plane)
      : plane.projectPolygon(
          await readJsonFile(coverage, (json) =>
            parseWithSchema(AREA_SCHEMA, json),
          ),
        );
  return intersect(limitVertexCount(area), boundary, FillRule.NonZero);
}

function limitVertexCount(shape: Paths64): Paths64 {
  for (let toleranceM = MIN_TOLERANCE_M; ; toleranceM *= 2) {
    const simplified = simplifyShape(shape, toleranceM);
    if (simplified.flat().length <= MAX_OUTLINE_VERTEX_COUNT) return simplified;
  }
}
