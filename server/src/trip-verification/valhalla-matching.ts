import { METERS_PER_KM } from '@scoring';
import type { ValhallaEngine } from '../road-graph/valhalla/valhalla-engine';
import { ValhallaError } from '../road-graph/valhalla/valhalla-process';
import type { MatchSample } from './match-samples';

const REQUEST_TIMEOUT_MS = 20_000;
const SEARCH_RADIUS_M = 50;
/** `MAX_ROAD_DISTANCE_M` covers the outer lane of a wide road plus a typical position error. */
const MAX_ROAD_DISTANCE_M = 25;
/** A sample with no road within `ROADLESS_RADIUS_M` may be outside the mapped area. */
const ROADLESS_RADIUS_M = 150;

/**
 * `NO_MATCH_ERROR_CODES` holds Valhalla's errors for a trace that is too long, has no candidate
 * edges or has no path.
 */
const NO_MATCH_ERROR_CODES = [154, 171, 172, 442, 443, 444];

/**
 * `COSTING` ignores restrictions and private access, because a track that violates them is still on
 * the road network.
 */
const COSTING = {
  costing: 'auto',
  costing_options: {
    auto: {
      ignore_access: true,
      ignore_oneways: true,
      ignore_restrictions: true,
    },
  },
};

interface TraceResponse {
  edges?: { length: number }[];
  matched_points: {
    distance_from_trace_point?: number;
    end_route_discontinuity?: boolean;
  }[];
}

interface SampleMatch {
  /**
   * `unmatchedSamples` holds the samples that are over `MAX_ROAD_DISTANCE_M` from the matched path,
   * or not connected to it.
   */
  unmatchedSamples: MatchSample[];
  /**
   * `detourM` is the length of the matched samples, multiplied by the share of the matched path
   * that exceeds the length of `samples`.
   */
  detourM: number;
}

/**
 * Matches `samples` to the road graph. In a street grid every point is near a road, so only
 * `detourM` detects a diagonal track.
 */
export async function matchSamples(
  engine: ValhallaEngine,
  samples: MatchSample[],
): Promise<SampleMatch> {
  const trace = await requestTrace(engine, samples);
  if (!trace) return { unmatchedSamples: samples, detourM: 0 };

  const unmatchedSamples: MatchSample[] = [];
  let sampledM = 0;
  let matchedM = 0;
  samples.forEach((sample, index) => {
    const point = trace.matched_points[index];
    sampledM += sample.stepM;
    if (
      (point.distance_from_trace_point ?? Infinity) > MAX_ROAD_DISTANCE_M ||
      point.end_route_discontinuity
    ) {
      unmatchedSamples.push(sample);
    } else {
      matchedM += sample.stepM;
    }
  });
  const pathM = (trace.edges ?? []).reduce(
    (sum, { length }) => sum + length * METERS_PER_KM,
    0,
  );
  const detourRatio = Math.max(0, 1 - sampledM / pathM);
  return { unmatchedSamples, detourM: matchedM * detourRatio };
}

export async function listRoadlessSamples(
  engine: ValhallaEngine,
  samples: MatchSample[],
): Promise<MatchSample[]> {
  if (samples.length === 0) return [];
  const locations = await engine.request<{ edges: unknown[] | null }[]>(
    'locate',
    {
      ...COSTING,
      locations: samples.map(({ lat, lon }) => ({
        lat,
        lon,
        search_cutoff: ROADLESS_RADIUS_M,
        minimum_reachability: 0,
      })),
    },
    AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  );
  return samples.filter((_sample, index) => !locations[index].edges?.length);
}

async function requestTrace(
  engine: ValhallaEngine,
  samples: MatchSample[],
): Promise<TraceResponse | null> {
  try {
    return await engine.request<TraceResponse>(
      'traceAttributes',
      {
        ...COSTING,
        shape: samples.map(({ lat, lon }) => ({ lat, lon })),
        shape_match: 'map_snap',
        trace_options: { search_radius: SEARCH_RADIUS_M },
        filters: {
          action: 'include',
          attributes: [
            'edge.length',
            'matched.distance_from_trace_point',
            'matched.end_route_discontinuity',
          ],
        },
      },
      AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    );
  } catch (error) {
    if (
      error instanceof ValhallaError &&
      NO_MATCH_ERROR_CODES.includes(error.code ?? 0)
    ) {
      return null;
    }
    throw error;
  }
}
