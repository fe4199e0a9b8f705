import { Injectable } from '@nestjs/common';
import {
  type CountryCode,
  getRegionCountry,
  type RegionCode,
} from '../../../rules/regions';
import type { Hotspot, LatLon, ScoringRegion } from '../../../scoring';
import { RoadGraphService } from '../road-graph/road-graph.service';
import { calibrateERef } from './calibrate-e-ref';
import { clusterCrashes } from './cluster-crashes';
import { buildCoverage } from './coverage/build-coverage';
import type { MotorwaySurvey } from './coverage/survey-motorways';
import type { ProgressListener } from './reading/input-file';
import {
  type CrashFileOptions,
  type CrashReading,
  readCrashes,
} from './reading/read-crashes';
import { readHotspots } from './reading/read-hotspots';
import type { RowTally } from './reading/row-tally';

const NAMING_BATCH_SIZE = 10_000;

export interface DatasetOptions {
  files: string[];
  regionCode: RegionCode;
  /** `region`, `hull` or the path of a GeoJSON file. */
  coverage: string;
  /** Calibrated on the road graph when absent. */
  eRef?: number;
  onProgress?: ProgressListener;
}

export interface BuiltDataset extends ScoringRegion {
  regionCode: RegionCode;
  motorways: MotorwaySurvey | null;
  rows: RowTally;
  notes: string[];
}

/** Turns files into a region's dataset. It reads the road graph and writes nothing. */
@Injectable()
export class DatasetBuilderService {
  constructor(private readonly roadGraph: RoadGraphService) {}

  async buildFromCrashes(
    options: DatasetOptions & CrashFileOptions,
  ): Promise<BuiltDataset & CrashReading> {
    const { regionCode, onProgress } = options;
    const { crashes, period, rows, notes } = await readCrashes(options);
    onProgress?.(`Clustering ${crashes.length} crashes`);
    const hotspots = clusterCrashes(crashes, {
      regionCode,
      periodYears: period.periodYears,
    });
    const dataset = await this.completeDataset(options, hotspots, crashes);
    return {
      ...dataset,
      crashes,
      period,
      rows,
      notes: [...notes, ...dataset.notes],
    };
  }

  async buildFromHotspots(options: DatasetOptions): Promise<BuiltDataset> {
    const { hotspots, rows } = await readHotspots(
      options.files,
      options.regionCode,
      options.onProgress,
    );
    return {
      ...(await this.completeDataset(options, hotspots, hotspots)),
      rows,
    };
  }

  private async completeDataset(
    { regionCode, coverage, eRef: suppliedERef, onProgress }: DatasetOptions,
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
    const { coveragePolygon, motorways } = await buildCoverage({
      coverage,
      regionCode,
      crashes,
      streamRoads: (bounds) => this.roadGraph.streamRoads(countryCode, bounds),
    });
    const eRef =
      suppliedERef ??
      (await calibrateERef(hotspots, {
        coveragePolygon,
        onProgress,
        findRoute: async (origin, destination) =>
          (await this.roadGraph.findFastestRoute(origin, destination))
            ?.points ?? null,
      }));
    if (hasGraph) await this.assignRoadNames(countryCode, hotspots, onProgress);

    const notes = hotspots.some(({ roadNames }) => roadNames.length > 0)
      ? []
      : [
          'no imported road passes these hotspots, so they are unnamed and omitted motorways cannot be detected; run import-roads and import again',
        ];
    return { regionCode, eRef, coveragePolygon, hotspots, motorways, notes };
  }

  /** Keeps the names that a hotspot file supplied. */
  private async assignRoadNames(
    countryCode: CountryCode,
    hotspots: Hotspot[],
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
        batch,
      );
      for (const [index, hotspot] of batch.entries())
        hotspot.roadNames = roadNames[index];
    }
  }
}
