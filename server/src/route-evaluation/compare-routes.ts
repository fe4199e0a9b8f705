import type { LatLon, ScoringRegion } from '@scoring';
import type { ServedGraph } from '../road-graph/road-graph.service';
import { findFastestRoute } from '../road-graph/road-route';
import {
  PLAIN_SPEED_TYPE,
  type SpeedType,
} from '../road-graph/valhalla/route-query';
import {
  ALL_SPEED_TYPES,
  type Candidate,
  scoreCandidates,
  searchCandidates,
} from '../routes/find-candidates';
import { findTaggedRoute, selectRoutes } from '../routes/select-routes';

export interface RouteComparison {
  /**
   * `fastest` is the first route that the server returns; a search on risk-adjusted speeds may be
   * its source.
   */
  fastest: Candidate;
  /** `plainFastest` is the fastest route of the `PLAIN_SPEED_TYPE` search. */
  plainFastest: Candidate;
  /**
   * `plain` is the route that would be tagged if the only alternatives were those of the
   * `PLAIN_SPEED_TYPE` search.
   */
  plain: Candidate;
  /** `crashAware` is the route that the app tags "Safer choice" among those that the server returns. */
  crashAware: Candidate;
}

/** Selects routes with `region.hotspots` only. Returns null when the fastest route is unscored. */
export async function compareRoutes(
  { engine, riskTable }: Pick<ServedGraph, 'engine' | 'riskTable'>,
  query: Record<'origin' | 'destination', LatLon>,
  region: ScoringRegion,
): Promise<RouteComparison | null> {
  const findCandidates = async (types: SpeedType[]): Promise<Candidate[]> =>
    scoreCandidates(
      await engine.runSession((client) =>
        searchCandidates(client, query, types),
      ),
      [region],
      riskTable,
    );
  const returnedRoutes = selectRoutes(await findCandidates(ALL_SPEED_TYPES));
  const [fastest] = returnedRoutes;
  if (fastest?.score.status !== 'scored') return null;
  const plainCandidates = await findCandidates([PLAIN_SPEED_TYPE]);
  return {
    fastest,
    plainFastest: findFastestRoute(plainCandidates),
    plain:
      findTaggedRoute(selectRoutes([fastest, ...plainCandidates])) ?? fastest,
    crashAware: findTaggedRoute(returnedRoutes) ?? fastest,
  };
}
