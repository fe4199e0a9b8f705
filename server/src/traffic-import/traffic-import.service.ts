import { Injectable } from '@nestjs/common';
import { getRegionCountry, type RegionCode } from '@rules/regions';
import { DatabaseService } from '../database/database.service';
import type { ProgressListener } from '../file-import/progress';
import { HotspotsService } from '../hotspots/hotspots.service';
import { RiskGraphService } from '../road-graph/risk-graph.service';
import {
  type DatedTrafficCount,
  TrafficCountsRepository,
} from '../road-graph/traffic-counts.repository';
import { TrafficFlowService } from '../road-graph/traffic-flow.service';

@Injectable()
export class TrafficImportService {
  constructor(
    private readonly database: DatabaseService,
    private readonly repository: TrafficCountsRepository,
    private readonly hotspots: HotspotsService,
    private readonly riskGraph: RiskGraphService,
    private readonly flows: TrafficFlowService,
  ) {}

  listCounts(regionCode: RegionCode): Promise<DatedTrafficCount[]> {
    return this.repository.listRegionCounts(regionCode);
  }

  /** Returns the number of `counts` that are on an imported road. */
  async countMatches(
    regionCode: RegionCode,
    counts: DatedTrafficCount[],
  ): Promise<number> {
    return (await this.flows.matchCounts(getRegionCountry(regionCode), counts))
      .length;
  }

  /** Replaces the counts of `regionCode` and rebuilds the risk tiles in one transaction. */
  async replaceCounts(
    regionCode: RegionCode,
    counts: DatedTrafficCount[],
    onProgress?: ProgressListener,
  ): Promise<void> {
    const countryCode = getRegionCountry(regionCode);
    await this.database.runInTransaction(async (transaction) => {
      onProgress?.('Saving traffic counts');
      await this.repository.replaceCounts(transaction, regionCode, counts);
      await this.riskGraph.rebuildRiskTiles(transaction, countryCode, () => {
        onProgress?.('Rebuilding risk-adjusted speeds');
        return this.hotspots.loadCountryRegions(countryCode, transaction);
      });
    });
  }
}
