import { Injectable } from '@nestjs/common';
import { isInBounds } from '@scoring';
import { findCountryAt } from '../road-graph/country';
import { RoadGraphRepository } from '../road-graph/road-graph.repository';
import { RoadGraphService } from '../road-graph/road-graph.service';
import type { MatchSample } from './match-samples';
import { listRoadlessSamples, matchSamples } from './valhalla-matching';

/** A track is `offRoad` when its off-road length exceeds `MAX_OFF_ROAD_RATIO` of its length plus `OFF_ROAD_ALLOWANCE_M`. */
const MAX_OFF_ROAD_RATIO = 0.3;
/** `OFF_ROAD_ALLOWANCE_M` covers a parking lot or one interval of multipath error on a short trip. */
const OFF_ROAD_ALLOWANCE_M = 300;

function sumStepsM(samples: MatchSample[]): number {
  return samples.reduce((sum, { stepM }) => sum + stepM, 0);
}

@Injectable()
export class RoadMatchService {
  constructor(
    private readonly roadGraph: RoadGraphService,
    private readonly graphs: RoadGraphRepository,
  ) {}

  /** The length of `chunks` that lies outside the road graph counts as on-road. */
  async isOffRoad(
    chunks: MatchSample[][],
    isScored: boolean,
  ): Promise<boolean> {
    if (chunks.length === 0) return false;
    const engine = await this.roadGraph.findEngineAt(chunks[0][0]);
    if (!engine) return false;

    let offRoadM = 0;
    const unmatchedSamples: MatchSample[] = [];
    for (const chunk of chunks) {
      const match = await matchSamples(engine, chunk);
      offRoadM += sumStepsM(match.unmatchedSamples) + match.detourM;
      unmatchedSamples.push(...match.unmatchedSamples);
    }
    const maxOffRoadM =
      MAX_OFF_ROAD_RATIO * sumStepsM(chunks.flat()) + OFF_ROAD_ALLOWANCE_M;
    if (offRoadM <= maxOffRoadM) return false;

    const unmappedSamples = await this.listUnmappedSamples(
      await listRoadlessSamples(engine, unmatchedSamples),
      isScored,
    );
    return offRoadM - sumStepsM(unmappedSamples) > maxOffRoadM;
  }

  /**
   * An extract may fill only part of its `bounds`. Samples inside `bounds` therefore count as
   * mapped only when the crash data shows no road there either, as on a ferry route.
   */
  private async listUnmappedSamples(
    roadlessSamples: MatchSample[],
    isScored: boolean,
  ): Promise<MatchSample[]> {
    const countryCode = roadlessSamples[0] && findCountryAt(roadlessSamples[0]);
    if (
      !countryCode ||
      !isScored ||
      roadlessSamples.some(({ hasPass }) => hasPass)
    ) {
      return roadlessSamples;
    }
    const graph = await this.graphs.findGraph(countryCode);
    return roadlessSamples.filter(
      (sample) =>
        !graph?.extracts.some(({ bounds }) => isInBounds(sample, bounds)),
    );
  }
}
