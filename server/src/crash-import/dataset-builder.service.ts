import { Injectable } from '@nestjs/common';
import {
  type CountryCode,
  getRegionCountry,
  type RegionCode,
} from '@rules/regions';
import {
  getPolygonBounds,
  type Bounds,
  type Hotspot,
  type LatLon,
  type ScoringRegion,
} from '@scoring';
import { type CheckName, enforceChecks } from '../file-import/import-check';
import type { ProgressListener } from '../file-import/progress';
import type { RowCounter } from '../file-import/row-counter';
import { RoadGraphService } from '../road-graph/road-graph.service';
import { calibrateERef } from './calibrate-e-ref';
import { clusterCrashes } from './cluster-crashes';
import { assignMotorwayAxes } from './coverage/assign-motorway-axes';
import { buildCoverage } from './coverage/build-coverage';
import type {
  ClassifiedRoad,
  MotorwayAnalysis,
} from './coverage/analyze-motorways';
import type { CrashPeriod } from './crash';
import { describePatternRecords } from './patterns/describe-pattern-records';
import { type CrashFileOptions, readCrashes } from './reading/read-crashes';
import { readHotspots } from './reading/read-hotspots';

const NAMING_BATCH_SIZE = 10_000;

/**
 * `MIN_MAPPED_CRASH_SHARE` is the minimum share of crashes near an imported road. Measured city
 * data exceeds 0.99; the margin tolerates less accurate geocoding.
 */
const MIN_MAPPED_CRASH_SHARE = 0.8;

export interface DatasetOptions {
  files: string[];
  regionCode: RegionCode;
  /** `coverage` is `region`, `hull` or the path of a GeoJSON file. */
  coverage: string;
  /** When `eRef` is undefined, `calibrateERef` computes the value from the road graph. */
  eRef?: number;
  /** Unless `includesMotorways` is true, the import requires roads for the coverage area. */
  includesMotorways?: boolean;
  /** `allowedChecks` holds the values of `--allow`. */
  allowedChecks?: CheckName[];
  onProgress?: ProgressListener;
}

export interface BuiltDataset extends ScoringRegion {
  regionCode: RegionCode;
  motorways: MotorwayAnalysis | null;
  rows: RowCounter;
  notes: string[];
}

/** Builds a `BuiltDataset` from input files and the road graph, without writing to the database. */
@Injectable()
export class DatasetBuilderService {
  constructor(private readonly roadGraph: RoadGraphService) {}

  async buildFromCrashes(
    options: DatasetOptions & CrashFileOptions,
  ): Promise<BuiltDataset & { period: CrashPeriod }> {
    const { regionCode, onProgress } = options;
    const { crashes, period, rows, notes, failedChecks } =
      await readCrashes(options);
    const checkNotes = enforceChecks(failedChecks, options.allowedChecks);
    onProgress?.(`Clustering ${crashes.length} crashes`);
    const hotspots = clusterCrashes(crashes, {
      regionCode,
      periodYears: period.periodYears,
    });
    const dataset = await this.completeDataset(options, hotspots, crashes);
    return {
      ...dataset,
      period,
      rows,
      notes: [
        ...notes,
        ...checkNotes,
        ...describePatternRecords(crashes, options.format),
        ...dataset.notes,
      ],
    };
  }

  async buildFromHotspots(options: DatasetOptions): Promise<BuiltDataset> {
    const { hotspots, rows, eRef, failedChecks } = await readHotspots(
      options.files,
      options.regionCode,
      options.onProgress,
    );
    const checkNotes = enforceChecks(failedChecks, options.allowedChecks);
    const dataset = await this.completeDataset(
      { ...options, eRef: options.eRef ?? eRef },
      hotspots,
      hotspots,
    );
    return { ...dataset, rows, notes: [...checkNotes, ...dataset.notes] };
  }

  /** Adds the coverage, `eRef` and road names to `hotspots`, which were clustered from `crashes`. */
  async completeDataset(
    {
      regionCode,
      coverage,
      eRef: suppliedERef,
      includesMotorways,
      onProgress,
    }: DatasetOptions,
    hotspots: Hotspot[],
    crashes: LatLon[],
  ): Promise<Omit<BuiltDataset, 'rows'>> {
    const countryCode = getRegionCountry(regionCode);
    const hasGraph = await this.roadGraph.hasGraph(countryCode);
    if (!hasGraph && suppliedERef === undefined) {
      throw new Error(
        `cannot calibrate eRef: ${countryCode} has no road graph; run import-roads first or pass --e-ref`,
      );
    }

    onProgress?.('Building the coverage polygon');
    const streamRoads = (bounds: Bounds): AsyncIterable<ClassifiedRoad> =>
      this.roadGraph.streamRoads(countryCode, bounds);
    const { coveragePolygon, omittedMotorways, motorways, mappedCrashShare } =
      await buildCoverage({
        coverage,
        regionCode,
        crashes,
        includesMotorways,
        streamRoads,
      });
    assertMotorwaysAnalyzed(mappedCrashShare, includesMotorways);
    if (motorways && !omittedMotorways) {
      await assignMotorwayAxes(
        hotspots,
        motorways.roads,
        streamRoads(getPolygonBounds(coveragePolygon)),
      );
    }
    const eRef =
      suppliedERef ??
      (await calibrateERef(hotspots, {
        coveragePolygon,
        onProgress,
        findRoute: async (origin, destination) =>
          (await this.roadGraph.findFastestRoute(origin, destination))
            ?.points ?? null,
      }));
    // On a country's graph, the engine of `calibrateERef` retains several GB that later steps need.
    this.roadGraph.closeEngines();
    if (hasGraph)
      await this.assignRoadNames(
        countryCode,
        { hotspots, omittedMotorways },
        onProgress,
      );

    const notes = hotspots.some(({ roadNames }) => roadNames.length > 0)
      ? []
      : [
          'no imported road passes these hotspots, so they are unnamed; run import-roads and import again',
        ];
    return {
      regionCode,
      eRef,
      coveragePolygon,
      omittedMotorways,
      hotspots,
      motorways,
      notes,
    };
  }

  /** Sets `roadNames` only on the `hotspots` that have none. */
  private async assignRoadNames(
    countryCode: CountryCode,
    {
      hotspots,
      omittedMotorways,
    }: Pick<ScoringRegion, 'hotspots' | 'omittedMotorways'>,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const unnamedHotspots = hotspots.filter(
      ({ roadNames }) => roadNames.length === 0,
    );
    for (
      let start = 0;
      start < unnamedHotspots.length;
      start += NAMING_BATCH_SIZE
    ) {
      onProgress?.(`Naming hotspots: ${start} of ${unnamedHotspots.length}`);
      const batch = unnamedHotspots.slice(start, start + NAMING_BATCH_SIZE);
      const roadNames = await this.roadGraph.listRoadNamesAt(
        countryCode,
        batch.map(({ lat, lon, motorwayAxisDeg }) => ({
          lat,
          lon,
          isOnStreet:
            Boolean(omittedMotorways) || motorwayAxisDeg !== undefined,
        })),
      );
      for (const [index, hotspot] of batch.entries())
        hotspot.roadNames = roadNames[index];
    }
  }
}

/** Throws when `mappedCrashShare` is too low to detect omitted motorways, which would otherwise score 0. */
function assertMotorwaysAnalyzed(
  mappedCrashShare: number,
  includesMotorways: boolean | undefined,
): void {
  if (includesMotorways || mappedCrashShare >= MIN_MAPPED_CRASH_SHARE) return;
  const alternative =
    includesMotorways === false
      ? ''
      : ', or pass --includes-motorways if the source records them';
  throw new Error(
    `cannot exclude omitted motorways from the coverage: only ${Math.floor(100 * mappedCrashShare)}% of the crashes lie on imported roads; run import-roads for the whole area first${alternative}`,
  );
}
