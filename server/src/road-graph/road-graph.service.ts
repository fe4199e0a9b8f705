import { existsSync } from 'node:fs';

import { Injectable, type OnApplicationShutdown } from '@nestjs/common';

import type { CountryCode } from '@rules/regions';
import {
  expandBounds,
  getBounds,
  MATCH_RADIUS_M,
  type Bounds,
  type LatLon,
} from '@scoring';
import { findCountryAt } from './country';
import { GraphStorage } from './graph-storage';
import { EdgeRiskTable } from './risk/edge-risk-table';
import { type RoadGraph, RoadGraphRepository } from './road-graph.repository';
import { listNearestNames, type NamingPoint } from './road-names';
import { findFastestRoute, type NarratedRoute } from './road-route';
import { type Road, RoadsRepository } from './roads.repository';
import { requestRoutes } from './valhalla/request-routes';
import { PLAIN_SPEED_TYPE } from './valhalla/route-query';
import { ValhallaEngine } from './valhalla/valhalla-engine';
import { EngineUnavailableError } from './valhalla/valhalla-process';

const NAMING_BATCH_SIZE = 2_000;

export interface ServedGraph extends RoadGraph {
  engine: ValhallaEngine;
  riskTable: EdgeRiskTable;
}

@Injectable()
export class RoadGraphService implements OnApplicationShutdown {
  private readonly servedGraphs = new Map<CountryCode, ServedGraph>();

  constructor(
    private readonly graphs: RoadGraphRepository,
    private readonly roads: RoadsRepository,
    private readonly storage: GraphStorage,
  ) {}

  async hasGraph(countryCode: CountryCode): Promise<boolean> {
    return (await this.graphs.findGraph(countryCode)) !== null;
  }

  /** Reads `servedTilesId` on each call, so that the first request after an import uses the new tiles. */
  async findGraphAt(point: LatLon): Promise<ServedGraph | null> {
    const countryCode = findCountryAt(point);
    const graph = countryCode && (await this.graphs.findGraph(countryCode));
    if (!graph) return null;

    const tileDirectory = this.storage.getPath(
      graph.countryCode,
      graph.servedTilesId,
    );
    const currentGraph = this.servedGraphs.get(graph.countryCode);
    if (currentGraph?.servedTilesId === graph.servedTilesId)
      return currentGraph;

    // Valhalla reports a missing `tileDirectory` as an empty graph instead of an error.
    if (!existsSync(tileDirectory)) {
      throw new EngineUnavailableError(
        `${tileDirectory} does not exist; ROUTING_DATA_DIR must be the directory that the imports wrote to`,
      );
    }
    currentGraph?.engine.close();
    const servedGraph = {
      ...graph,
      engine: new ValhallaEngine(tileDirectory),
      riskTable: new EdgeRiskTable(tileDirectory),
    };
    this.servedGraphs.set(graph.countryCode, servedGraph);
    return servedGraph;
  }

  async findEngineAt(point: LatLon): Promise<ValhallaEngine | null> {
    return (await this.findGraphAt(point))?.engine ?? null;
  }

  /** Searches with `PLAIN_SPEED_TYPE`, which has no risk penalty. */
  async findFastestRoute(
    origin: LatLon,
    destination: LatLon,
  ): Promise<NarratedRoute | null> {
    const engine = await this.findEngineAt(origin);
    const routes = engine
      ? await requestRoutes(engine, { origin, destination }, PLAIN_SPEED_TYPE)
      : [];
    return routes.length > 0 ? findFastestRoute(routes) : null;
  }

  /** Yields the drivable ways, except `highway=service`, whose bounding box overlaps `bounds`. */
  streamRoads(countryCode: CountryCode, bounds: Bounds): AsyncIterable<Road> {
    return this.roads.streamRoads(countryCode, bounds);
  }

  /** Returns, for each of `points`, the result of `listNearestNames` on the imported roads. */
  async listRoadNamesAt(
    countryCode: CountryCode,
    points: NamingPoint[],
  ): Promise<string[][]> {
    const roadNames: string[][] = [];
    for (let start = 0; start < points.length; start += NAMING_BATCH_SIZE) {
      const batch = points.slice(start, start + NAMING_BATCH_SIZE);
      const areas = batch.map((point) =>
        expandBounds(getBounds([point]), MATCH_RADIUS_M),
      );
      const roadsByPoint = await this.roads.listNamedRoads(countryCode, areas);
      roadNames.push(
        ...batch.map((point, index) =>
          listNearestNames(point, roadsByPoint[index]),
        ),
      );
    }
    return roadNames;
  }

  /** Frees the tile caches of the Valhalla processes. The next `findGraphAt` creates a new engine. */
  closeEngines(): void {
    for (const { engine } of this.servedGraphs.values()) engine.close();
    this.servedGraphs.clear();
  }

  onApplicationShutdown(): void {
    this.closeEngines();
  }
}
