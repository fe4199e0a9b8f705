import {
  getBounds,
  getPathLengthM,
  isPointCovered,
  MATCH_RADIUS_M,
  METERS_PER_KM,
  projectOntoPath,
  type CoveragePolygon,
  type LatLon,
} from '@scoring';
import { PointIndex } from '../../geometry/point-index';

/**
 * `MIN_DENSITY_RATIO` is the motorway-to-street crash density below which motorways are `omitted`.
 * The measured ratio is 0.4 in Bristol and 0.003 in San Francisco.
 */
const MIN_DENSITY_RATIO = 0.1;

/**
 * When `expectedCrashCount` is below `MIN_EXPECTED_CRASH_COUNT`, a low motorway count is not
 * statistically significant.
 */
const MIN_EXPECTED_CRASH_COUNT = 10;

export interface ClassifiedRoad {
  /** `roadClass` is the OpenStreetMap `highway` value. */
  roadClass: string;
  points: LatLon[];
}

export interface MotorwayAnalysis {
  motorwayCrashesPerKm: number;
  streetCrashesPerKm: number;
  inclusion: 'included' | 'omitted' | 'inconclusive';
  /** `roads` holds the carriageways and their slip roads. */
  roads: ClassifiedRoad[];
}

export interface RoadAnalysis {
  /** `mappedCrashShare` is the share of the area's crashes that lie on an imported road. */
  mappedCrashShare: number;
  /** `motorways` is null when the area lacks motorways or streets. */
  motorways: MotorwayAnalysis | null;
}

interface AnalysisInput {
  crashes: readonly LatLon[];
  roads: AsyncIterable<ClassifiedRoad> | Iterable<ClassifiedRoad>;
  area: CoveragePolygon;
  /**
   * `includesMotorways` states whether the source format records motorway crashes, and is undefined
   * when that is unknown.
   */
  includesMotorways?: boolean;
}

/** `RoadCrashCounter` holds the length of a class of roads inside the area, and the crashes on it. */
class RoadCrashCounter {
  lengthKm = 0;
  readonly crashes = new Set<LatLon>();

  constructor(
    private readonly crashIndex: PointIndex<LatLon>,
    private readonly area: CoveragePolygon,
  ) {}

  addRoad(points: LatLon[]): void {
    for (let index = 1; index < points.length; index++) {
      const segment = points.slice(index - 1, index + 1);
      if (segment.some((point) => isPointCovered(point, this.area)))
        this.addSegment(segment);
    }
  }

  private addSegment(segment: LatLon[]): void {
    this.lengthKm += getPathLengthM(segment) / METERS_PER_KM;
    for (const crash of this.crashIndex.listNearBounds(
      getBounds(segment),
      MATCH_RADIUS_M,
    )) {
      if (this.crashes.has(crash)) continue;
      if (projectOntoPath(crash, segment).distanceM <= MATCH_RADIUS_M)
        this.crashes.add(crash);
    }
  }
}

/**
 * Compares the `crashes` per kilometer on the motorways and on the streets of `roads`. A crash that
 * is near both is assigned to the street, since streets pass under and beside motorways.
 */
export async function analyzeMotorways({
  crashes,
  roads,
  area,
  includesMotorways,
}: AnalysisInput): Promise<RoadAnalysis> {
  const crashIndex = new PointIndex(crashes);
  const motorways = new RoadCrashCounter(crashIndex, area);
  const streets = new RoadCrashCounter(crashIndex, area);
  const motorwayRoads: ClassifiedRoad[] = [];
  for await (const { roadClass, points } of roads) {
    if (roadClass === 'motorway') motorways.addRoad(points);
    if (roadClass.startsWith('motorway'))
      motorwayRoads.push({ roadClass, points });
    else streets.addRoad(points);
  }
  const coveredCrashes = crashes.filter((crash) => isPointCovered(crash, area));
  const mappedCrashShare =
    coveredCrashes.filter(
      (crash) => streets.crashes.has(crash) || motorways.crashes.has(crash),
    ).length / coveredCrashes.length;
  if (motorways.lengthKm === 0 || streets.lengthKm === 0) {
    return { mappedCrashShare, motorways: null };
  }

  const motorwayCrashes = [...motorways.crashes].filter(
    (crash) => !streets.crashes.has(crash),
  );
  const motorwayCrashesPerKm = motorwayCrashes.length / motorways.lengthKm;
  const streetCrashesPerKm = streets.crashes.size / streets.lengthKm;
  const inclusion = getInclusion(
    motorwayCrashes.length,
    streetCrashesPerKm * motorways.lengthKm,
    includesMotorways,
  );
  return {
    mappedCrashShare,
    motorways: {
      motorwayCrashesPerKm,
      streetCrashesPerKm,
      inclusion,
      roads: motorwayRoads,
    },
  };
}

function getInclusion(
  crashCount: number,
  expectedCrashCount: number,
  includesMotorways: boolean | undefined,
): MotorwayAnalysis['inclusion'] {
  if (crashCount >= MIN_DENSITY_RATIO * expectedCrashCount) return 'included';
  if (includesMotorways === false) return 'omitted';
  return expectedCrashCount >= MIN_EXPECTED_CRASH_COUNT
    ? 'omitted'
    : 'inconclusive';
}
