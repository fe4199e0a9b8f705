import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Injectable } from '@nestjs/common';

import { getRegionCountry } from '@rules/regions';
import {
  type Bounds,
  isInBounds,
  isPointCovered,
  type ScoringRegion,
} from '@scoring';
import { clusterCrashes } from '../crash-import/cluster-crashes';
import { DatasetBuilderService } from '../crash-import/dataset-builder.service';
import type { Crash } from '../crash-import/crash';
import type { YearRange } from '../file-import/parse-date';
import {
  type CrashFileOptions,
  type CrashReading,
  readCrashes,
} from '../crash-import/reading/read-crashes';
import { sampleRoutes } from '../crash-import/sample-routes';
import { GraphStorage } from '../road-graph/graph-storage';
import { EdgeRiskTable } from '../road-graph/risk/edge-risk-table';
import type { MatchedCount } from '../road-graph/risk/traffic-flows';
import { writeRiskTiles } from '../road-graph/risk/write-risk-tiles';
import { RoadGraphRepository } from '../road-graph/road-graph.repository';
import { RoadGraphService } from '../road-graph/road-graph.service';
import { TrafficFlowService } from '../road-graph/traffic-flow.service';
import { ValhallaEngine } from '../road-graph/valhalla/valhalla-engine';
import { compareRoutes, type RouteComparison } from './compare-routes';
import { createRouteMeter, type RouteMeter } from './route-meter';

/**
 * `SAMPLED_ROUTES_PER_PAIR` oversamples, because `compareRoutes` returns null for a pair with an
 * uncovered endpoint.
 */
const SAMPLED_ROUTES_PER_PAIR = 1.5;

interface EvaluationOptions extends CrashFileOptions {
  testYears: YearRange;
  /** `bounds` restricts a national file to one city. */
  bounds?: Bounds;
  pairCount: number;
  seed: number;
}

export interface Evaluation {
  region: ScoringRegion;
  testPeriodCrashes: Crash[];
  comparisons: RouteComparison[];
  measureRoute: RouteMeter;
  /** `counts` holds the imported traffic counts inside the coverage of `region`. */
  counts: MatchedCount[];
}

/**
 * `RouteEvaluationService` evaluates on a temporary copy of the base tiles; the served tiles and
 * the database are not modified.
 */
@Injectable()
export class RouteEvaluationService {
  constructor(
    private readonly datasetBuilder: DatasetBuilderService,
    private readonly graphs: RoadGraphRepository,
    private readonly roadGraph: RoadGraphService,
    private readonly storage: GraphStorage,
    private readonly traffic: TrafficFlowService,
  ) {}

  async evaluateRoutes(options: EvaluationOptions): Promise<Evaluation> {
    const { regionCode, years, testYears, pairCount, onProgress } = options;
    if (testYears.firstYear <= years.lastYear) {
      throw new Error(
        `--test-years must begin after ${years.lastYear}, received ${testYears.firstYear}`,
      );
    }
    const countryCode = getRegionCountry(regionCode);
    const graph = await this.graphs.findGraph(countryCode);
    if (!graph)
      throw new Error(
        `${countryCode} has no road graph; run import-roads first`,
      );

    const trainingReading = await readCrashesInBounds(options, years);
    const { crashes: testPeriodCrashes } = await readCrashesInBounds(
      options,
      testYears,
    );
    const region = await this.buildRegion(trainingReading, options);
    const sample = await sampleRoutes({
      crashes: region.hotspots,
      coveragePolygon: region.coveragePolygon,
      findRoute: async (origin, destination) =>
        (await this.roadGraph.findFastestRoute(origin, destination))?.points ??
        null,
      routeCount: Math.ceil(pairCount * SAMPLED_ROUTES_PER_PAIR),
      seed: options.seed,
    });

    const { counts, flows } = await this.traffic.loadFlows(countryCode);

    const tileDirectory = await mkdtemp(join(tmpdir(), 'fairmile-evaluation-'));
    const engine = new ValhallaEngine(tileDirectory);
    try {
      onProgress?.('Writing risk-adjusted speeds');
      await writeRiskTiles(
        this.storage.getPath(countryCode, graph.baseTilesId),
        tileDirectory,
        { regions: [region], flows },
      );
      const riskTable = new EdgeRiskTable(tileDirectory);
      const comparisons: RouteComparison[] = [];
      for (const points of sample) {
        if (comparisons.length === pairCount) break;
        onProgress?.(`Routing: ${comparisons.length} of ${pairCount} pairs`);
        const comparison = await compareRoutes(
          { engine, riskTable },
          { origin: points[0], destination: points[points.length - 1] },
          region,
        );
        if (comparison) comparisons.push(comparison);
      }
      onProgress?.('Locating the crashes of the test years');
      const measureRoute = await engine.runSession((client) =>
        createRouteMeter(
          { client, region, flows },
          testPeriodCrashes,
          countryCode,
        ),
      );
      return {
        region,
        testPeriodCrashes,
        comparisons,
        measureRoute,
        counts: counts.filter((count) =>
          isPointCovered(count, region.coveragePolygon),
        ),
      };
    } finally {
      engine.close();
      await rm(tileDirectory, { recursive: true });
    }
  }

  /** Builds a `ScoringRegion` from `crashes` with the steps of `import-crashes --coverage hull`. */
  private async buildRegion(
    { crashes, period }: CrashReading,
    options: EvaluationOptions,
  ): Promise<ScoringRegion> {
    const hotspots = clusterCrashes(crashes, {
      regionCode: options.regionCode,
      periodYears: period.periodYears,
    });
    return this.datasetBuilder.completeDataset(
      { ...options, coverage: 'hull' },
      hotspots,
      crashes,
    );
  }
}

async function readCrashesInBounds(
  options: EvaluationOptions,
  years: YearRange,
): Promise<CrashReading> {
  const { bounds } = options;
  const reading = await readCrashes({ ...options, years });
  const crashes = reading.crashes.filter(
    (crash) => !bounds || isInBounds(crash, bounds),
  );
  if (crashes.length > 0) return { ...reading, crashes };
  throw new Error(
    `--bounds contains no crash of ${years.firstYear}-${years.lastYear}`,
  );
}
