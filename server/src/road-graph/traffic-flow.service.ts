import { Injectable } from '@nestjs/common';

import type { CountryCode } from '@rules/regions';
import { expandBounds, getBounds } from '@scoring';
import type { Queryable } from '../database/database.service';
import {
  assignFlows,
  type CountedFlows,
  matchCounts,
  type MatchedCount,
  MAX_COUNT_DISTANCE_M,
  type TrafficCount,
} from './risk/traffic-flows';
import { type Road, RoadsRepository } from './roads.repository';
import { TrafficCountsRepository } from './traffic-counts.repository';

/** An import passes its transaction as `client`, so that its uncommitted roads and counts are read. */
@Injectable()
export class TrafficFlowService {
  constructor(
    private readonly counts: TrafficCountsRepository,
    private readonly roads: RoadsRepository,
  ) {}

  /** Returns the `counts` that lie on an imported road. */
  async matchCounts(
    countryCode: CountryCode,
    counts: TrafficCount[],
    client?: Queryable,
  ): Promise<MatchedCount[]> {
    return matchCounts(
      counts,
      this.streamRoadsNear(countryCode, counts, client),
    );
  }

  /** Returns the imported counts that lie on an imported road, and the `CountedFlows` derived from them. */
  async loadFlows(
    countryCode: CountryCode,
    client?: Queryable,
  ): Promise<{ counts: MatchedCount[]; flows: CountedFlows }> {
    const counts = await this.matchCounts(
      countryCode,
      await this.counts.listCounts(countryCode, client),
      client,
    );
    const roads = this.streamRoadsNear(countryCode, counts, client);
    return { counts, flows: await assignFlows(counts, roads) };
  }

  private async *streamRoadsNear(
    countryCode: CountryCode,
    counts: TrafficCount[],
    client?: Queryable,
  ): AsyncGenerator<Road> {
    if (counts.length === 0) return;
    const bounds = expandBounds(getBounds(counts), MAX_COUNT_DISTANCE_M);
    yield* this.roads.streamRoads(countryCode, bounds, client);
  }
}
