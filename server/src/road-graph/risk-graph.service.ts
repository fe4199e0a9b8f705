import { Injectable } from '@nestjs/common';

import type { CountryCode } from '@rules/regions';
import type { ScoringRegion } from '@scoring';
import type { Queryable } from '../database/database.service';
import { GraphStorage } from './graph-storage';
import { writeRiskTiles } from './risk/write-risk-tiles';
import { type RoadGraph, RoadGraphRepository } from './road-graph.repository';
import { TrafficFlowService } from './traffic-flow.service';

/** Updates `road_graphs` inside an import's transaction, so that the graph and the imported rows commit atomically. */
@Injectable()
export class RiskGraphService {
  constructor(
    private readonly graphs: RoadGraphRepository,
    private readonly storage: GraphStorage,
    private readonly traffic: TrafficFlowService,
  ) {}

  /** `loadRegions` runs under the country's lock, so it reads the hotspots of every committed import. */
  async rebuildRiskTiles(
    transaction: Queryable,
    countryCode: CountryCode,
    loadRegions: () => Promise<ScoringRegion[]>,
  ): Promise<void> {
    const graph = await this.beginChange(transaction, countryCode);
    if (!graph) return;
    await this.storage.assertEntriesExist(countryCode, [graph.baseTilesId]);
    await this.serveGraph(transaction, graph, await loadRegions());
  }

  /** Locks `countryCode` until `transaction` ends, and returns its current graph. */
  async beginChange(
    transaction: Queryable,
    countryCode: CountryCode,
  ): Promise<RoadGraph | null> {
    await this.graphs.lockGraph(transaction, countryCode);
    const graph = await this.graphs.findGraph(countryCode, transaction);
    await this.storage.removeUnusedEntries(countryCode, graph);
    return graph;
  }

  async serveGraph(
    transaction: Queryable,
    graph: Omit<RoadGraph, 'servedTilesId'>,
    regions: ScoringRegion[],
  ): Promise<void> {
    let servedTilesId = graph.baseTilesId;
    if (regions.length > 0) {
      servedTilesId = await this.storage.createEntryId();
      const { flows } = await this.traffic.loadFlows(
        graph.countryCode,
        transaction,
      );
      await writeRiskTiles(
        this.storage.getPath(graph.countryCode, graph.baseTilesId),
        this.storage.getPath(graph.countryCode, servedTilesId),
        { regions, flows },
      );
    }
    await this.graphs.saveGraph(transaction, { ...graph, servedTilesId });
  }
}
