import { Injectable, ServiceUnavailableException } from '@nestjs/common';

import { encodePolyline } from '@rules/polyline';
import {
  expandBounds,
  getBounds,
  getDistanceM,
  hasOverlap,
  type LatLon,
} from '@scoring';
import { HotspotsService } from '../hotspots/hotspots.service';
import {
  RoadGraphService,
  type ServedGraph,
} from '../road-graph/road-graph.service';
import {
  listMotorwayRanges,
  listWaypoints,
  type RouteQuery,
} from '../road-graph/road-route';
import { findOffRoadWaypointIndex } from '../road-graph/valhalla/request-routes';
import { MAX_SNAP_DISTANCE_M } from '../road-graph/valhalla/valhalla-config';
import { EngineUnavailableError } from '../road-graph/valhalla/valhalla-process';
import type { RouteFailureDto, RouteListDto } from './dto/route-list.dto';
import type { RouteDto } from './dto/route.dto';
import {
  ALL_SPEED_TYPES,
  type Candidate,
  scoreCandidates,
  searchCandidates,
} from './find-candidates';
import { RouteQueue } from './route-queue';
import { selectRoutes } from './select-routes';
import { findViaRoad } from './via-road';

/**
 * Waypoints within `SAME_PLACE_DISTANCE_M` of the origin, and routes shorter than that, are
 * reported as `samePlace`.
 */
const SAME_PLACE_DISTANCE_M = 20;

@Injectable()
export class RoutesService {
  constructor(
    private readonly roadGraph: RoadGraphService,
    private readonly hotspots: HotspotsService,
    private readonly queue: RouteQueue,
  ) {}

  async findRoutes(query: RouteQuery): Promise<RouteListDto> {
    const isSamePlace = listWaypoints(query).every(
      (point) => getDistanceM(point, query.origin) < SAME_PLACE_DISTANCE_M,
    );
    if (isSamePlace) return createFailure('samePlace');
    try {
      return await this.queue.runTask((signal) =>
        this.searchRoutes(query, signal),
      );
    } catch (error) {
      if (!(error instanceof EngineUnavailableError)) throw error;
      throw new ServiceUnavailableException(error.message);
    }
  }

  private async searchRoutes(
    query: RouteQuery,
    signal: AbortSignal,
  ): Promise<RouteListDto> {
    const graphs = await Promise.all(
      listWaypoints(query).map((point) => this.findGraphContaining(point)),
    );
    const [graph] = graphs;
    if (!graph || graphs.includes(null))
      return createFailure('outsideMap', graphs.indexOf(null));
    if (graphs.some((other) => other?.countryCode !== graph.countryCode))
      return createFailure('notConnected');

    const roadRoutes = await graph.engine.runSession(
      (client) => searchCandidates(client, query, ALL_SPEED_TYPES),
      signal,
    );
    if (roadRoutes.length === 0) {
      const waypointIndex = await graph.engine.runSession(
        (client) => findOffRoadWaypointIndex(client, query),
        signal,
      );
      return waypointIndex < 0
        ? createFailure('notConnected')
        : createFailure('farFromRoad', waypointIndex);
    }
    if (roadRoutes[0].distanceM < SAME_PLACE_DISTANCE_M)
      return createFailure('samePlace');

    const regions = await this.hotspots.loadRegionsAlong(
      ...roadRoutes.map(({ points }) => points),
    );
    const routes = selectRoutes(
      await scoreCandidates(roadRoutes, regions, graph.riskTable),
    );
    return {
      routes: routes.map((route) => createRouteDto(route, routes)),
      failure: null,
    };
  }

  private async findGraphContaining(
    point: LatLon,
  ): Promise<ServedGraph | null> {
    const graph = await this.roadGraph.findGraphAt(point);
    const snapBounds = expandBounds(getBounds([point]), MAX_SNAP_DISTANCE_M);
    const isInsideExtract = graph?.extracts.some(({ bounds }) =>
      hasOverlap(bounds, snapBounds),
    );
    return isInsideExtract ? graph : null;
  }
}

function createFailure(
  reason: RouteFailureDto['reason'],
  waypointIndex: number | null = null,
): RouteListDto {
  return { routes: [], failure: { reason, waypointIndex } };
}

function createRouteDto(route: Candidate, routes: Candidate[]): RouteDto {
  const motorwayRanges = listMotorwayRanges(route);
  return {
    polyline: encodePolyline(route.points),
    distanceM: route.distanceM,
    durationS: route.durationS,
    viaRoad: findViaRoad(route, routes),
    legs: route.legs,
    hasToll: route.edges.some(({ hasToll }) => hasToll),
    hasFerry: route.edges.some(({ isFerry }) => isFerry),
    hasFreeway: motorwayRanges.length > 0,
    motorwayRanges,
    risk: route.risk,
    maneuvers: route.maneuvers,
  };
}
